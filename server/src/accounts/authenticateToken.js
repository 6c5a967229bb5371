import { findSession, findSessionEndReason } from './sessions.js';

const ENDING_MESSAGES = {
  signed_out: "You've been signed out.",
  expired: "You've been signed out because your session expired.",
  password_changed: "You've been signed out because your password was changed.",
  banned: "You've been signed out because a moderator banned this account.",
  account_deleted: 'Your account has been deleted.',
};

/** Returns `{session}` for a valid `token`, else `{ending: {reason, message}}`. */
export async function authenticateToken({ database, clock }, token) {
  const session = await findSession(database, token, clock.now());
  if (session) {
    return { session };
  }
  const reason = (await findSessionEndReason(database, token)) ?? 'expired';
  return { ending: { reason, message: ENDING_MESSAGES[reason] } };
}
