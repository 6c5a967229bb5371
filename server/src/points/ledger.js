import sql, { empty } from 'sql-template-tag';
import { queryRows } from '../database/query.js';

const AMOUNT_BY_REASON = {
  model_edit: 5,
  set_link: 2,
  duplicate_flag_confirmed: 3,
  find_logged: 1,
};

/** Credits each `{userId, refId}` of `awards`. A `reason` and `refId` pair is credited only once. */
export async function awardPoints(database, { reason, awards, now }) {
  await database.query(sql`
    WITH entries AS (
      INSERT INTO point_entries (user_id, ref_id, amount, reason, at)
      SELECT "userId", "refId", ${AMOUNT_BY_REASON[reason]}, ${reason}, ${now}
      FROM json_to_recordset(${JSON.stringify(awards)}) AS award("userId" bigint, "refId" bigint)
      ON CONFLICT DO NOTHING
      RETURNING user_id, amount
    )
    UPDATE users SET points = points + totals.amount
    FROM (SELECT user_id, sum(amount) AS amount FROM entries GROUP BY user_id) AS totals
    WHERE users.id = totals.user_id`);
}

/** Removes the entry for `reason` and `refId`. With `userId`, only if that user earned it. */
export async function revokePoints(database, { reason, refId, userId }) {
  await database.query(sql`
    WITH entry AS (
      DELETE FROM point_entries WHERE reason = ${reason} AND ref_id = ${refId}
        ${userId ? sql`AND user_id = ${userId}` : empty}
      RETURNING user_id, amount
    )
    UPDATE users SET points = points - entry.amount FROM entry WHERE users.id = entry.user_id`);
}

/** Lists `{userId, refId}` for those of `refIds` that have been credited for `reason`. */
export function listAwards(database, { reason, refIds }) {
  return queryRows(
    database,
    sql`
      SELECT user_id AS "userId", ref_id AS "refId" FROM point_entries
      WHERE reason = ${reason} AND ref_id = ANY(${refIds}::bigint[])`,
  );
}

/** Makes `awards` the only entries for `reason` and `refIds`. */
export async function replaceAwards(transaction, { reason, refIds, awards, now }) {
  const entries = await listAwards(transaction, { reason, refIds });
  const userIds = [...entries, ...awards].map(({ userId }) => userId);
  if (userIds.length === 0) {
    return;
  }
  // In id order, so that two users who take points from each other cannot deadlock.
  await transaction.query(
    sql`SELECT FROM users WHERE id = ANY(${userIds}::bigint[]) ORDER BY id FOR NO KEY UPDATE`,
  );
  const userIdsByRefId = new Map(awards.map(({ refId, userId }) => [refId, userId]));
  for (const { refId, userId } of entries) {
    if (userIdsByRefId.get(refId) !== userId) {
      await revokePoints(transaction, { reason, refId });
    }
  }
  await awardPoints(transaction, { reason, awards, now });
}
