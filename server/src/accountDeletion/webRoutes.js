import { randomUUID } from 'node:crypto';
import formBody from '@fastify/formbody';
import {
  codeRequestSchema,
  webAccountDeletionSchema,
} from '@scanline-scout/common/schemas/accounts.js';
import { ADDRESS_LIMITS, createAuthRouteOptions } from '../accounts/rateLimits.js';
import { findSessionEndReason, insertSessionEnding } from '../accounts/sessions.js';
import { createInvalidCredentialsError, verifyPassword } from '../accounts/signIn.js';
import { findUserByLogin } from '../accounts/userQueries.js';
import {
  createInvalidCodeError,
  sendCodeToAccount,
  verifyCode,
} from '../accounts/verificationCodes.js';
import { convertToApiError } from '../http/errorHandling.js';
import { sendWebPage } from '../http/webPage.js';
import { deleteAccount } from './deleteAccount.js';
import { DELETED_PAGE, buildCodeFormPage, buildPasswordFormPage } from './pages.js';

const purpose = 'account_deletion';

/** Returns the user whom the form's `password` or mailed `code` identifies. */
async function authenticateForm(services, { login, password, code }) {
  if (password) {
    const user = await verifyPassword(services, { login, password });
    if (!user) {
      throw createInvalidCredentialsError();
    }
    return user;
  }
  const user = await findUserByLogin(services.database, login);
  if (!(await verifyCode(services, { userId: user?.id, purpose, code }))) {
    throw createInvalidCodeError(401);
  }
  return user;
}

async function submitDeletionForm(services, form) {
  const { database, clock } = services;
  // The form has no session, so this token identifies a resubmission after a lost reply.
  const token = `${form.clientId ?? randomUUID()}:${form.login}`;
  const isRetry =
    (await findSessionEndReason(database, token)) && !(await findUserByLogin(database, form.login));
  if (isRetry) {
    return;
  }
  const user = await authenticateForm(services, form);
  await insertSessionEnding(database, { token, reason: 'account_deleted', now: clock.now() });
  await deleteAccount(services, { userId: user.id, shouldDeleteContent: form.deleteContent });
}

/** Shows the submitted form again, below the reason for its failure. */
function sendErrorPage(error, request, reply) {
  const { statusCode, headers, message } = convertToApiError(error);
  if (statusCode >= 500) {
    request.log.error({ err: error }, 'Request failed');
  }
  const { login, code, deleteContent } = request.body ?? {};
  const buildPage = code === undefined ? buildPasswordFormPage : buildCodeFormPage;
  const page = buildPage({
    login: typeof login === 'string' ? login : '',
    deleteContent,
    errorMessage: message,
  });
  return sendWebPage(reply.code(statusCode).headers(headers), page);
}

/** The pages on which a person deletes their account without the app. */
export async function registerWebRoutes(app, services) {
  const { rateLimiter } = services;
  await app.register(formBody);
  app.setErrorHandler(sendErrorPage);

  app.get('/delete-account', { config: { access: 'public' } }, (_request, reply) =>
    sendWebPage(reply, buildPasswordFormPage({ login: '' })),
  );

  app.post(
    '/delete-account',
    createAuthRouteOptions(rateLimiter, ADDRESS_LIMITS.signIn, { body: webAccountDeletionSchema }),
    async (request, reply) => {
      await submitDeletionForm(services, request.body);
      return sendWebPage(reply, DELETED_PAGE);
    },
  );

  app.post(
    '/delete-account-code',
    createAuthRouteOptions(rateLimiter, ADDRESS_LIMITS.reset, { body: codeRequestSchema }),
    async ({ body }, reply) => {
      await sendCodeToAccount(services, { ...body, purpose });
      return sendWebPage(reply, buildCodeFormPage({ login: body.email }));
    },
  );
}
