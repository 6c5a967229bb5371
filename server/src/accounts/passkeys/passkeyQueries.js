import sql from 'sql-template-tag';
import { queryFirstRow, queryRows } from '../../database/query.js';

export function listPasskeys(database, userId) {
  return queryRows(
    database,
    sql`
      SELECT id, credential_id AS "credentialId", is_synced AS "isSynced",
        created_at AS "createdAt", last_used_at AS "lastUsedAt"
      FROM passkeys WHERE user_id = ${userId} ORDER BY id DESC`,
  );
}

export function findPasskey(database, credentialId) {
  return queryFirstRow(
    database,
    sql`
      SELECT id, user_id AS "userId", public_key AS "publicKey",
        signature_count AS "signatureCount"
      FROM passkeys WHERE credential_id = ${credentialId}`,
  );
}

/** Returns false when `credential` is already registered, to this user or another. */
export async function insertPasskey(database, { userId, credential, isSynced, now }) {
  const { rowCount } = await database.query(sql`
    INSERT INTO passkeys (user_id, credential_id, public_key, signature_count, is_synced, created_at)
    VALUES (${userId}, ${credential.id}, ${Buffer.from(credential.publicKey)},
      ${credential.counter}, ${isSynced}, ${now})
    ON CONFLICT DO NOTHING`);
  return rowCount === 1;
}

export async function recordPasskeyUse(database, { passkeyId, signatureCount, now }) {
  await database.query(sql`
    UPDATE passkeys SET signature_count = ${signatureCount}, last_used_at = ${now}
    WHERE id = ${passkeyId}`);
}

/** Returns false when the passkey belongs to another user. An absent one counts as deleted. */
export async function deletePasskey(database, { passkeyId, userId }) {
  await database.query(sql`DELETE FROM passkeys WHERE id = ${passkeyId} AND user_id = ${userId}`);
  return (
    (await queryFirstRow(database, sql`SELECT FROM passkeys WHERE id = ${passkeyId}`)) === null
  );
}
