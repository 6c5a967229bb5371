import { runInTransaction } from '../database/transaction.js';
import { ApiError } from '../http/apiError.js';
import { ACCOUNT_LIMITS } from './rateLimits.js';
import { readProfile } from './profile.js';
import { hashSecret, verifySecret } from './secretHashing.js';
import { createSession } from './sessions.js';
import { findUserByLogin, insertUser, lockUser } from './userQueries.js';

const TAKEN_MESSAGES = {
  email: 'An account with this email already exists.',
  username: 'That username is taken.',
};

/** `field` is 'email' or 'username'. */
export function createTakenError(field) {
  const message = TAKEN_MESSAGES[field];
  return new ApiError(409, `${field}_taken`, message, { [field]: message });
}

export function createInvalidCredentialsError() {
  return new ApiError(401, 'invalid_credentials', 'Incorrect email, username or password.');
}

/** Returns the user with `login` and `password`, else null. Failures count against their limit. */
export async function verifyPassword({ database, rateLimiter }, { login, password }) {
  const user = await findUserByLogin(database, login);
  const accountKey = user?.id ?? `unknown:${login}`;
  // Counting before the verification also limits concurrent guesses.
  await rateLimiter.countAttempt(ACCOUNT_LIMITS.signIn, accountKey);
  if (!(await verifySecret(password, user?.passwordHash))) {
    return null;
  }
  await rateLimiter.clearAttempts(ACCOUNT_LIMITS.signIn, accountKey);
  return user;
}

/**
 * Returns `{token, user}` for a user who has proved their identity. Throws a 401 after a ban, or when
 * the optional `passwordHash` was replaced during its verification: the session would outlive a reset.
 */
export function startSession({ database, clock }, { id: userId, passwordHash }) {
  return runInTransaction(database, async (transaction) => {
    const lockedUser = await lockUser(transaction, userId);
    if (passwordHash && passwordHash !== lockedUser?.passwordHash) {
      throw createInvalidCredentialsError();
    }
    const user = await readProfile(transaction, userId);
    if (user.bannedAt) {
      throw new ApiError(401, 'banned', 'This account has been banned by a moderator.');
    }
    return { token: await createSession(transaction, userId, clock.now()), user };
  });
}

export async function signUp(services, { email, username, password }) {
  const { database, clock } = services;
  const passwordHash = await hashSecret(password);
  const userId = await insertUser(database, { email, username, passwordHash, now: clock.now() });
  if (userId) {
    return startSession(services, { id: userId, passwordHash });
  }
  const existingUser = await findUserByLogin(database, email);
  // A retry has the existing account's email, username and password.
  const verifiedUser =
    existingUser?.username === username &&
    (await verifyPassword(services, { login: email, password }));
  if (!verifiedUser) {
    throw createTakenError(existingUser ? 'email' : 'username');
  }
  return startSession(services, verifiedUser);
}

export async function signInWithPassword(services, credentials) {
  const user = await verifyPassword(services, credentials);
  if (!user) {
    throw createInvalidCredentialsError();
  }
  return startSession(services, user);
}
