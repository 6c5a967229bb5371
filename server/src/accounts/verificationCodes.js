import { randomInt } from 'node:crypto';
import { MINUTE_MS } from '@scanline-scout/common/durations.js';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@scanline-scout/common/schemas/accounts.js';
import { ApiError } from '../http/apiError.js';
import { ACCOUNT_LIMITS } from './rateLimits.js';
import { hashSecret, verifySecret } from './secretHashing.js';
import { findUserByLogin } from './userQueries.js';
import { claimCodeAttempt, deleteCode, replaceCode } from './verificationCodeQueries.js';

const MAIL_TEXTS = {
  password_reset: { noun: 'reset code', action: 'choose a new password for' },
  email_change: { noun: 'confirmation code', action: 'make this the email address of' },
  account_deletion: { noun: 'deletion code', action: 'permanently delete the account' },
};

function buildCodeMail({ purpose, email, username, code }) {
  const { noun, action } = MAIL_TEXTS[purpose];
  return {
    to: email,
    subject: `Your Scanline Scout ${noun}`,
    text: [
      `Your code is ${code}`,
      `Enter it within ${CODE_LIFETIME_MINUTES} minutes to ${action} ${username}.`,
      "If you didn't ask for it, ignore this email. Nothing has changed.",
    ].join('\n\n'),
  };
}

export function createInvalidCodeError(statusCode) {
  const message = 'That code is wrong or has expired. Check it, or send a new one.';
  return new ApiError(statusCode, 'invalid_code', message, { code: message });
}

/** Counts one code against the limit of the recipient `email`, and returns `{code, codeHash}`. */
async function generateCode({ mailer, rateLimiter }, email) {
  if (!mailer) {
    const message = "This server isn't set up to send email, so it can't send you a code yet.";
    throw new ApiError(503, 'mail_unavailable', message);
  }
  await rateLimiter.countAttempt(ACCOUNT_LIMITS.codeRequest, email);
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  return { code, codeHash: await hashSecret(code) };
}

function storeCode({ database, clock }, codeRequest) {
  const now = clock.now();
  const expiresAt = new Date(now.getTime() + CODE_LIFETIME_MINUTES * MINUTE_MS);
  return replaceCode(database, { ...codeRequest, expiresAt, now });
}

async function mailCode({ database, mailer }, codeRequest) {
  try {
    await mailer.sendMail(buildCodeMail(codeRequest));
  } catch (error) {
    // A retry with the same `clientId` would otherwise send nothing.
    await deleteCode(database, codeRequest);
    throw error;
  }
}

/** Mails a code when `email` has an account. The caller cannot tell whether it has one. */
export async function sendCodeToAccount(services, { purpose, email, clientId }) {
  const generatedCode = await generateCode(services, email);
  const user = await findUserByLogin(services.database, email);
  if (!user) {
    return;
  }
  const { id: userId, username } = user;
  const codeRequest = { purpose, email, clientId, userId, username, ...generatedCode };
  if (await storeCode(services, codeRequest)) {
    // Not awaited: the SMTP server's latency or failure would reveal that the account exists.
    mailCode(services, codeRequest).catch((error) => {
      services.logger.error(
        { err: error, userId },
        `Sending the ${MAIL_TEXTS[purpose].noun} failed`,
      );
    });
  }
}

/** Mails a code to the address that the signed-in `user` wants to change to. */
export async function sendCodeToNewAddress(services, { user, email, clientId }) {
  const codeRequest = {
    purpose: 'email_change',
    email,
    clientId,
    userId: user.id,
    username: user.username,
    ...(await generateCode(services, email)),
  };
  if (await storeCode(services, codeRequest)) {
    await mailCode(services, codeRequest).catch((cause) => {
      const message = "We couldn't send a code to that address. Check it and try again.";
      throw Object.assign(new ApiError(503, 'mail_failed', message), { cause });
    });
  }
}

/** Returns the stored code, used or not, when `code` matches it. `userId` may be undefined. */
export async function verifyCode({ database, clock }, { userId, purpose, code }) {
  const storedCode = await claimCodeAttempt(database, { userId, purpose, now: clock.now() });
  return (await verifySecret(code, storedCode?.codeHash)) ? storedCode : null;
}
