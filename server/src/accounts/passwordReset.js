import { randomInt } from 'node:crypto';
import { MINUTE_MS } from '@scanline-scout/common/durations.js';
import {
  RESET_CODE_LENGTH,
  RESET_CODE_LIFETIME_MINUTES,
} from '@scanline-scout/common/schemas/accounts.js';
import { runInTransaction } from '../database/transaction.js';
import { ApiError } from '../http/apiError.js';
import { ACCOUNT_LIMITS } from './rateLimits.js';
import { claimResetAttempt, consumeResetCode, replaceResetCode } from './resetCodeQueries.js';
import { hashSecret, verifySecret } from './secretHashing.js';
import { deleteUserSessions } from './sessions.js';
import { startSession } from './signIn.js';
import { findUserByLogin, updatePasswordHash } from './userQueries.js';

function generateResetCode() {
  return String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(RESET_CODE_LENGTH, '0');
}

function buildResetMail(user, code) {
  return {
    to: user.email,
    subject: 'Your Scanline Scout reset code',
    text: [
      `Your code is ${code}`,
      `Enter it in the app within ${RESET_CODE_LIFETIME_MINUTES} minutes to choose a new password for ${user.username}.`,
      "If you didn't ask for it, ignore this email. Your password hasn't changed.",
    ].join('\n\n'),
  };
}

function createInvalidCodeError() {
  const message = 'That code is wrong or has expired. Check it, or send a new one.';
  return new ApiError(401, 'invalid_code', message, { code: message });
}

/** Mails a code when `email` has an account. The caller cannot tell whether it has one. */
export async function sendResetCode({ database, clock, logger, mailer, rateLimiter }, email) {
  if (!mailer) {
    const message = "This server isn't set up to send email, so passwords can't be reset yet.";
    throw new ApiError(503, 'mail_unavailable', message);
  }
  await rateLimiter.countAttempt(ACCOUNT_LIMITS.resetRequest, email);
  const code = generateResetCode();
  const codeHash = await hashSecret(code);
  const user = await findUserByLogin(database, email);
  if (!user) {
    return;
  }
  const expiresAt = new Date(clock.now().getTime() + RESET_CODE_LIFETIME_MINUTES * MINUTE_MS);
  await replaceResetCode(database, { userId: user.id, codeHash, expiresAt });
  // Not awaited: the SMTP server's latency or failure would reveal that the account exists.
  mailer.sendMail(buildResetMail(user, code)).catch((error) => {
    logger.error({ err: error, userId: user.id }, 'Sending the reset code failed');
  });
}

/** Changes the password, ends every existing session and returns a new `{token, user}`. */
export async function resetPassword(services, { email, code, password }) {
  const { database, clock, rateLimiter, realtime } = services;
  const resetCode = await claimResetAttempt(database, email, clock.now());
  if (!(await verifySecret(code, resetCode?.codeHash))) {
    throw createInvalidCodeError();
  }
  const { userId } = resetCode;
  const passwordHash = await hashSecret(password);
  const endedSessionIds = await runInTransaction(database, async (transaction) => {
    await updatePasswordHash(transaction, userId, passwordHash);
    if (!(await consumeResetCode(transaction, resetCode))) {
      throw createInvalidCodeError();
    }
    return deleteUserSessions(transaction, userId);
  });
  for (const sessionId of endedSessionIds) {
    realtime.disconnectSession(sessionId);
  }
  await rateLimiter.clearAttempts(ACCOUNT_LIMITS.signIn, userId);
  return startSession(services, userId);
}
