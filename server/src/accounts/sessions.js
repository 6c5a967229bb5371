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
    INSERT INTO sessions (token_hash, user_id, last_used_at, authenticated_at)
    VALUES (${hashToken(token)}, ${userId}, ${now}, ${now})`);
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

export async function markSessionAuthenticated(database, sessionId, now) {
  await database.query(sql`UPDATE sessions SET authenticated_at = ${now} WHERE id = ${sessionId}`);
}

export async function isSessionAuthenticatedSince(database, sessionId, cutoff) {
  const row = await queryFirstRow(
    database,
    sql`SELECT FROM sessions WHERE id = ${sessionId} AND authenticated_at >= ${cutoff}`,
  );
  return row !== null;
}

/** Deletes the sessions that match `condition`, records `reason`, and returns their ids. */
async function endSessions(database, condition, { reason, now }) {
  const rows = await queryRows(
    database,
    sql`
      WITH ended AS (DELETE FROM sessions WHERE ${condition} RETURNING id, token_hash),
      recorded AS (
        INSERT INTO session_endings (token_hash, reason, ended_at)
        SELECT token_hash, ${reason}, ${now} FROM ended
      )
      SELECT id FROM ended`,
  );
  return rows.map((row) => row.id);
}

export async function signOutSession(database, sessionId, now) {
  await endSessions(database, sql`id = ${sessionId}`, { reason: 'signed_out', now });
}

/** Ends every session of `userId` except `keptSessionId`, and returns their ids. */
export function endUserSessions(database, { userId, keptSessionId = null, reason, now }) {
  const condition = sql`user_id = ${userId} AND id IS DISTINCT FROM ${keptSessionId}`;
  return endSessions(database, condition, { reason, now });
}

export async function insertSessionEnding(database, { token, reason, now }) {
  await database.query(sql`
    INSERT INTO session_endings (token_hash, reason, ended_at)
    VALUES (${hashToken(token)}, ${reason}, ${now}) ON CONFLICT DO NOTHING`);
}

export async function findSessionEndReason(database, token) {
  const row = await queryFirstRow(
    database,
    sql`SELECT reason FROM session_endings WHERE token_hash = ${hashToken(token)}`,
  );
  return row?.reason ?? null;
}

/** An ending is kept for as long as its session could have stayed idle. */
export async function deleteExpiredSessions(database, now) {
  const cutoff = new Date(now - SESSION_IDLE_TIMEOUT_MS);
  await database.query(sql`DELETE FROM sessions WHERE last_used_at <= ${cutoff}`);
  await database.query(sql`DELETE FROM session_endings WHERE ended_at <= ${cutoff}`);
}
