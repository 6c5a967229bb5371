import { ApiError } from '../http/apiError.js';
import { ACCOUNT_LIMITS } from './rateLimits.js';
import { readProfile } from './profile.js';
import { hashSecret, verifySecret } from './secretHashing.js';
import { createSession } from './sessions.js';
import { findUserByLogin, insertUser } from './userQueries.js';

const TAKEN_MESSAGES = {
  email: 'An account with this email already exists.',
  username: 'That username is taken.',
};

/** Returns `{token, user}` for a user who has proved their identity. Throws a 401 after a ban. */
export async function startSession({ database, clock }, userId) {
  const user = await readProfile(database, userId);
  if (user.bannedAt) {
    throw new ApiError(401, 'banned', 'This account has been banned by a moderator.');
  }
  return { token: await createSession(database, userId, clock.now()), user };
}

export async function signUp(services, { email, username, password }) {
  const { database, clock } = services;
  const passwordHash = await hashSecret(password);
  const userId = await insertUser(database, { email, username, passwordHash, now: clock.now() });
  if (!userId) {
    const field = (await findUserByLogin(database, email)) ? 'email' : 'username';
    const message = TAKEN_MESSAGES[field];
    throw new ApiError(409, `${field}_taken`, message, { [field]: message });
  }
  return startSession(services, userId);
}

export async function signInWithPassword(services, { login, password }) {
  const { database, rateLimiter } = services;
  const user = await findUserByLogin(database, login);
  const accountKey = user?.id ?? `unknown:${login}`;
  // Counting before the verification also limits concurrent guesses.
  await rateLimiter.countAttempt(ACCOUNT_LIMITS.signIn, accountKey);
  if (!(await verifySecret(password, user?.passwordHash))) {
    throw new ApiError(401, 'invalid_credentials', 'Incorrect email, username or password.');
  }
  await rateLimiter.clearAttempts(ACCOUNT_LIMITS.signIn, accountKey);
  return startSession(services, user.id);
}
