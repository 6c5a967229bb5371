import sql from 'sql-template-tag';
import { queryFirstRow } from '../database/query.js';

const MAX_ATTEMPT_COUNT = 5;

export async function replaceResetCode(database, { userId, codeHash, expiresAt }) {
  await database.query(sql`
    INSERT INTO reset_codes (user_id, code_hash, expires_at)
    VALUES (${userId}, ${codeHash}, ${expiresAt})
    ON CONFLICT (user_id) DO UPDATE
    SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, attempt_count = 0`);
}

/** Counts one attempt. Returns `{userId, codeHash}`, or null when `email` has no usable code. */
export function claimResetAttempt(database, email, now) {
  return queryFirstRow(
    database,
    sql`
      UPDATE reset_codes SET attempt_count = attempt_count + 1
      WHERE user_id = (SELECT id FROM users WHERE email = ${email})
        AND expires_at > ${now} AND attempt_count < ${MAX_ATTEMPT_COUNT}
      RETURNING user_id AS "userId", code_hash AS "codeHash"`,
  );
}

/** Returns false when a concurrent request has already used or replaced the code. */
export async function consumeResetCode(database, { userId, codeHash }) {
  const { rowCount } = await database.query(
    sql`DELETE FROM reset_codes WHERE user_id = ${userId} AND code_hash = ${codeHash}`,
  );
  return rowCount === 1;
}

export async function deleteExpiredResetCodes(database, now) {
  await database.query(sql`DELETE FROM reset_codes WHERE expires_at <= ${now}`);
}
