import { MINUTE_MS } from '@scanline-scout/common/durations.js';
import sql from 'sql-template-tag';

export const CHALLENGE_LIFETIME_MS = 5 * MINUTE_MS;

/** `userId` is the registering user, or null for a sign-in. */
export async function insertChallenge(database, { challenge, userId, now }) {
  await database.query(sql`
    INSERT INTO passkey_challenges (challenge, user_id, expires_at)
    VALUES (${challenge}, ${userId}, ${new Date(now.getTime() + CHALLENGE_LIFETIME_MS)})`);
}

/** Deletes `challenge`, and returns whether it was unexpired and issued to `userId`. */
export async function consumeChallenge(database, { challenge, userId, now }) {
  const { rowCount } = await database.query(sql`
    DELETE FROM passkey_challenges
    WHERE challenge = ${challenge} AND user_id IS NOT DISTINCT FROM ${userId}
      AND expires_at > ${now}`);
  return rowCount === 1;
}

export async function deleteExpiredChallenges(database, now) {
  await database.query(sql`DELETE FROM passkey_challenges WHERE expires_at <= ${now}`);
}

export async function deleteUserChallenges(database, userId) {
  await database.query(sql`DELETE FROM passkey_challenges WHERE user_id = ${userId}`);
}
