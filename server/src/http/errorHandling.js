import { isForeignKeyViolation, isTransientDatabaseError } from '../database/errors.js';
import { ApiError, createNotFoundError } from './apiError.js';

/** Maps any thrown error to an ApiError that reveals nothing about the server. */
export function convertToApiError(error) {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.statusCode === 413) {
    return new ApiError(413, 'too_large', 'That is too large to send.');
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new ApiError(error.statusCode, 'bad_request', "We couldn't read that request.");
  }
  // The referenced row was deleted between the route's check and its write.
  if (isForeignKeyViolation(error)) {
    return createNotFoundError('item');
  }
  if (isTransientDatabaseError(error)) {
    return new ApiError(503, 'unavailable', 'The service is unavailable. Try again in a moment.');
  }
  return new ApiError(500, 'internal', 'Something went wrong on our side. Try again.');
}

export function sendError(error, request, reply) {
  const { statusCode, headers, code, message, fields, conflicts } = convertToApiError(error);
  if (statusCode >= 500) {
    // An ApiError's own message is written for users. Its cause is what the operator needs.
    const loggedError = error instanceof ApiError ? (error.cause ?? error) : error;
    request.log.error({ err: loggedError }, 'Request failed');
  }
  return reply.code(statusCode).headers(headers).send({ error: code, message, fields, conflicts });
}

export function registerErrorHandlers(app) {
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(async () => {
    throw createNotFoundError('page');
  });
}
