import { findSession } from './sessions.js';

/** Returns `{session}`, whose `session` is null for a refused `token`. */
export async function authenticateToken({ database, clock }, token) {
  return { session: await findSession(database, token, clock.now()) };
}
