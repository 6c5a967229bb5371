import { createHash, randomBytes } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@scanline-scout/common/durations.js';
import sql from 'sql-template-tag';
import { queryFirstRow, queryRows } from '../database/query.js';

const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;
// Bounds how often reading a session also writes it.
const LAST_USED_RESOLUTION_MS = HOUR_MS;

function hashToken(token) {
  return createHash('sha256').update(token).digest();
}

/** Returns the new session's token. Only its hash is stored. */
export async function createSession(database, userId, now) {
  const token = randomBytes(32).toString('base64url');
  await database.query(sql`
    INSERT INTO sessions (token_hash, user_id, last_used_at)
    VALUES (${hashToken(token)}, ${userId}, ${now})`);
  return token;
}

/** Returns `{id, user}` for a valid `token`, else null. */
export async function findSession(database, token, now) {
  const row = await queryFirstRow(
    database,
    sql`
      SELECT sessions.id AS "sessionId", last_used_at AS "lastUsedAt",
        users.id, username, role, home_country AS "homeCountry"
      FROM sessions JOIN users ON users.id = sessions.user_id
      WHERE token_hash = ${hashToken(token)} AND banned_at IS NULL
        AND last_used_at > ${new Date(now - SESSION_IDLE_TIMEOUT_MS)}`,
  );
  if (!row) {
    return null;
  }
  const { sessionId, lastUsedAt, ...user } = row;
  if (now - lastUsedAt >= LAST_USED_RESOLUTION_MS) {
    await database.query(sql`UPDATE sessions SET last_used_at = ${now} WHERE id = ${sessionId}`);
  }
  return { id: sessionId, user };
}

export async function deleteSession(database, sessionId) {
  await database.query(sql`DELETE FROM sessions WHERE id = ${sessionId}`);
}

/** Returns the ids of the deleted sessions. */
export async function deleteUserSessions(database, userId) {
  const rows = await queryRows(
    database,
    sql`DELETE FROM sessions WHERE user_id = ${userId} RETURNING id`,
  );
  return rows.map((row) => row.id);
}

export async function deleteExpiredSessions(database, now) {
  await database.query(
    sql`DELETE FROM sessions WHERE last_used_at <= ${new Date(now - SESSION_IDLE_TIMEOUT_MS)}`,
  );
}
