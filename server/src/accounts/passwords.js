import { runInTransaction } from '../database/transaction.js';
import { deleteUserChallenges } from './passkeys/challengeQueries.js';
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
 * Stores `password`, ends every session except `keptSessionId`, and returns `{id, passwordHash}`.
 * Returns null, and changes nothing, unless `isAuthorized(transaction, lockedUser)` resolves to true.
 */
async function replacePassword(services, { userId, password, isAuthorized, keptSessionId }) {
  const { database, clock, rateLimiter, realtime } = services;
  const passwordHash = await hashSecret(password);
  const endedSessionIds = await runInTransaction(database, async (transaction) => {
    const lockedUser = await lockUser(transaction, userId);
    if (!lockedUser || !(await isAuthorized(transaction, lockedUser))) {
      return null;
    }
    await updatePasswordHash(transaction, userId, passwordHash);
    await deleteUnusedCodes(transaction, userId);
    // A passkey whose registration is in flight would otherwise arrive after the user's review.
    await deleteUserChallenges(transaction, userId);
    const ending = { userId, keptSessionId, reason: 'password_changed', now: clock.now() };
    return endUserSessions(transaction, ending);
  });
  if (!endedSessionIds) {
    return null;
  }
  for (const sessionId of endedSessionIds) {
    realtime.disconnectSession(sessionId);
  }
  await rateLimiter.clearAttempts(ACCOUNT_LIMITS.signIn, userId);
  return { id: userId, passwordHash };
}

/** Changes the password, ends every existing session and returns `{token, user, passkeyCount}`. */
export async function resetPassword(services, { email, code, password }) {
  const user = await findUserByLogin(services.database, email);
  const userId = user?.id;
  const resetCode = await verifyCode(services, { userId, purpose: 'password_reset', code });
  if (!resetCode) {
    throw createInvalidCodeError(401);
  }
  const isAuthorized = (transaction) => consumeCode(transaction, resetCode);
  const verifiedUser =
    (await replacePassword(services, { userId, password, isAuthorized })) ??
    // A retry has a used code and the current password.
    (await verifyPassword(services, { login: user.username, password }));
  if (!verifiedUser) {
    throw createInvalidCodeError(401);
  }
  const session = await startSession(services, verifiedUser);
  return { ...session, passkeyCount: (await listPasskeys(services.database, userId)).length };
}

export async function changePassword(services, { user, sessionId, password, newPassword }) {
  const login = user.username;
  const verifiedUser = await verifyPassword(services, { login, password });
  const change = {
    userId: user.id,
    password: newPassword,
    keptSessionId: sessionId,
    // A reset can commit while `password` is being verified.
    isAuthorized: (_transaction, { passwordHash }) => passwordHash === verifiedUser.passwordHash,
  };
  if (verifiedUser && (await replacePassword(services, change))) {
    return;
  }
  const isRetry = await verifyPassword(services, { login, password: newPassword });
  if (!isRetry) {
    throw createWrongPasswordError();
  }
}
