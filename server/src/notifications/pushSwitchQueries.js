import { PUSH_KINDS } from '@scanline-scout/common/schemas/notifications.js';
import sql from 'sql-template-tag';
import { queryRows } from '../database/query.js';

/** Returns whether each of `PUSH_KINDS` is on for the user. */
export async function readPushSwitches(database, userId) {
  const rows = await queryRows(
    database,
    sql`SELECT kind FROM muted_push_kinds WHERE user_id = ${userId}`,
  );
  const mutedKinds = rows.map((row) => row.kind);
  return Object.fromEntries(PUSH_KINDS.map((kind) => [kind, !mutedKinds.includes(kind)]));
}

export async function updatePushSwitches(database, userId, changes) {
  const listKinds = (isOn) => PUSH_KINDS.filter((kind) => changes[kind] === isOn);
  await database.query(sql`
    WITH unmuted AS (
      DELETE FROM muted_push_kinds WHERE user_id = ${userId} AND kind = ANY(${listKinds(true)})
    )
    INSERT INTO muted_push_kinds (user_id, kind)
    SELECT ${userId}, unnest(${listKinds(false)}::text[]) ON CONFLICT DO NOTHING`);
}
