/** Answered as `{error: code, message, fields}`. Users see `message` and the values of `fields`. */
export class ApiError extends Error {
  name = 'ApiError';
  headers = {};

  constructor(statusCode, code, message, fields) {
    super(message);
    this.statusCode = statusCode;
    this.code = code;
    this.fields = fields;
  }
}

export function createFieldError(field, message, code = 'invalid_input') {
  return new ApiError(400, code, message, { [field]: message });
}

export function createUnauthorizedError() {
  return new ApiError(401, 'unauthorized', 'Sign in to continue.');
}

export function createForbiddenError() {
  return new ApiError(403, 'forbidden', "You're not allowed to do that.");
}

export function createNotFoundError(noun) {
  return new ApiError(404, 'not_found', `We couldn't find that ${noun}.`);
}

/** `conflicts` maps each field that someone else changed to its stored value. */
export function createEditConflictError(conflicts) {
  const message = 'Someone else changed this while you were editing.';
  const fields = Object.fromEntries(Object.keys(conflicts).map((field) => [field, message]));
  return Object.assign(new ApiError(409, 'edit_conflict', message, fields), { conflicts });
}
