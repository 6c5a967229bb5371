import { runInTransaction } from '../database/transaction.js';
import { readProfile } from './profile.js';
import { ACCOUNT_LIMITS } from './rateLimits.js';
import { createTakenError } from './signIn.js';
import { findUserByLogin, lockUser, updateEmail } from './userQueries.js';
import { consumeCode, deleteUnusedCodes } from './verificationCodeQueries.js';
import { createInvalidCodeError, sendCodeToNewAddress, verifyCode } from './verificationCodes.js';

const UNIQUE_VIOLATION = '23505';

/** The notice omits the new address, because a mistyped previous one can belong to a stranger. */
function notifyPreviousAddress({ mailer, logger }, { id: userId, email, username }) {
  const mail = {
    to: email,
    subject: 'Your Scanline Scout email address was changed',
    text: [
      `The account ${username} no longer uses this email address.`,
      "If it's your account and you didn't do this, sign in, then change your password and your address.",
    ].join('\n\n'),
  };
  mailer.sendMail(mail).catch((error) => {
    logger.error({ err: error, userId }, 'Sending the email change notice failed');
  });
}

export async function requestEmailChange(services, { user, email, clientId }) {
  await services.rateLimiter.countAttempt(ACCOUNT_LIMITS.emailChange, user.id);
  if (await findUserByLogin(services.database, email)) {
    throw createTakenError('email');
  }
  await sendCodeToNewAddress(services, { user, email, clientId });
}

/** Moves the account to the address that received `code`, and returns the profile. */
export async function confirmEmailChange(services, { userId, code }) {
  const { database } = services;
  const storedCode = await verifyCode(services, { userId, purpose: 'email_change', code });
  if (!storedCode) {
    throw createInvalidCodeError(400);
  }
  const previousProfile = await readProfile(database, userId);
  const isChanged = await runInTransaction(database, async (transaction) => {
    await lockUser(transaction, userId);
    if (!(await consumeCode(transaction, storedCode))) {
      return false;
    }
    await updateEmail(transaction, userId, storedCode.email).catch((error) => {
      throw error.code === UNIQUE_VIOLATION ? createTakenError('email') : error;
    });
    await deleteUnusedCodes(transaction, userId);
    return true;
  });
  if (isChanged) {
    notifyPreviousAddress(services, previousProfile);
  }
  const profile = await readProfile(database, userId);
  if (profile.email !== storedCode.email) {
    throw createInvalidCodeError(400);
  }
  return profile;
}
