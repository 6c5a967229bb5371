import sql from 'sql-template-tag';
import { queryFirstRow } from '../database/query.js';

const MAX_ATTEMPT_COUNT = 5;

/** Returns false, and changes nothing, when the same `clientId` has stored a code that still works. */
export async function replaceCode(
  database,
  { userId, purpose, email, codeHash, clientId = null, expiresAt, now },
) {
  const { rowCount } = await database.query(sql`
    INSERT INTO verification_codes AS codes
      (user_id, purpose, email, code_hash, client_id, expires_at)
    VALUES (${userId}, ${purpose}, ${email}, ${codeHash}, ${clientId}, ${expiresAt})
    ON CONFLICT (user_id, purpose) DO UPDATE
    SET email = excluded.email, code_hash = excluded.code_hash, client_id = excluded.client_id,
      expires_at = excluded.expires_at, attempt_count = 0, is_used = false
    WHERE (
      codes.client_id = excluded.client_id AND codes.email = excluded.email AND NOT codes.is_used
      AND codes.expires_at > ${now} AND codes.attempt_count < ${MAX_ATTEMPT_COUNT}
    ) IS NOT TRUE`);
  return rowCount === 1;
}

/** Counts one attempt. Returns the stored code, or null when there is no usable one. */
export function claimCodeAttempt(database, { userId, purpose, now }) {
  return queryFirstRow(
    database,
    sql`
      UPDATE verification_codes SET attempt_count = attempt_count + 1
      WHERE user_id = ${userId} AND purpose = ${purpose}
        AND expires_at > ${now} AND attempt_count < ${MAX_ATTEMPT_COUNT}
      RETURNING user_id AS "userId", purpose, email, code_hash AS "codeHash"`,
  );
}

/** Returns false when another request has already used or replaced the code. */
export async function consumeCode(database, { userId, purpose, codeHash }) {
  const { rowCount } = await database.query(sql`
    UPDATE verification_codes SET is_used = true, attempt_count = 0
    WHERE user_id = ${userId} AND purpose = ${purpose} AND code_hash = ${codeHash} AND NOT is_used`);
  return rowCount === 1;
}

export async function deleteCode(database, { userId, codeHash }) {
  await database.query(
    sql`DELETE FROM verification_codes WHERE user_id = ${userId} AND code_hash = ${codeHash}`,
  );
}

export async function deleteUnusedCodes(database, userId) {
  await database.query(
    sql`DELETE FROM verification_codes WHERE user_id = ${userId} AND NOT is_used`,
  );
}

export async function deleteExpiredCodes(database, now) {
  await database.query(sql`DELETE FROM verification_codes WHERE expires_at <= ${now}`);
}
