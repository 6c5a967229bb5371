import { runInTransaction } from '../database/transaction.js';
import { listPasskeys } from './passkeys/passkeyQueries.js';
import { ACCOUNT_LIMITS } from './rateLimits.js';
import { createWrongPasswordError } from './reauthentication.js';
import { hashSecret } from './secretHashing.js';
import { endUserSessions } from './sessions.js';
import { startSession, verifyPassword } from './signIn.js';
import { findUserByLogin, lockUser, updatePasswordHash } from './userQueries.js';
import { consumeCode, deleteUnusedCodes } from './verificationCodeQueries.js';
import { createInvalidCodeError, verifyCode } from './verificationCodes.js';

/**
 * Stores `password` and ends every session except `keptSessionId`. Returns false, and changes
 * nothing, when `resetCode` is given and has been used.
 */
async function replacePassword(services, { userId, password, resetCode, keptSessionId }) {
  const { database, clock, rateLimiter, realtime } = services;
  const passwordHash = await hashSecret(password);
  const endedSessionIds = await runInTransaction(database, async (transaction) => {
    await lockUser(transaction, userId);
    if (resetCode && !(await consumeCode(transaction, resetCode))) {
      return null;
    }
    await updatePasswordHash(transaction, userId, passwordHash);
    await deleteUnusedCodes(transaction, userId);
    const ending = { userId, keptSessionId, reason: 'password_changed', now: clock.now() };
    return endUserSessions(transaction, ending);
  });
  if (!endedSessionIds) {
    return false;
  }
  for (const sessionId of endedSessionIds) {
    realtime.disconnectSession(sessionId);
  }
  await rateLimiter.clearAttempts(ACCOUNT_LIMITS.signIn, userId);
  return true;
}

/** Changes the password, ends every existing session and returns `{token, user, passkeyCount}`. */
export async function resetPassword(services, { email, code, password }) {
  const user = await findUserByLogin(services.database, email);
  const userId = user?.id;
  const resetCode = await verifyCode(services, { userId, purpose: 'password_reset', code });
  if (!resetCode) {
    throw createInvalidCodeError(401);
  }
  const isReplaced = await replacePassword(services, { userId, password, resetCode });
  // A retry has a used code and the current password.
  if (!isReplaced && !(await verifyPassword(services, { login: email, password }))) {
    throw createInvalidCodeError(401);
  }
  const session = await startSession(services, userId);
  return { ...session, passkeyCount: (await listPasskeys(services.database, userId)).length };
}

export async function changePassword(services, { user, sessionId, password, newPassword }) {
  const login = user.username;
  if (await verifyPassword(services, { login, password })) {
    const change = { userId: user.id, password: newPassword, keptSessionId: sessionId };
    await replacePassword(services, change);
    return;
  }
  const isRetry = await verifyPassword(services, { login, password: newPassword });
  if (!isRetry) {
    throw createWrongPasswordError();
  }
}
