import sql, { raw } from 'sql-template-tag';
import { buildNotBlockedCondition } from '../accounts/blockConditions.js';
import { queryRows } from '../database/query.js';
import { PAGE_QUERY_LIMIT, buildCursorClause } from '../http/pagination.js';
import { IS_SET_VISIBLE, buildMemberSetIds, readSetPage } from '../sets/setQueries.js';

// `readContext` is `{viewerId, now}`.

const MAX_PRICE_COUNT = 200;

/**
 * An unconfirmed model is in the catalog only while a public set refers to it. Without OFFSET 0, the
 * planner scans every set to build a hash table.
 */
export const IS_MODEL_LISTED = sql`
  models.removed_at IS NULL AND models.merged_into IS NULL AND (
    is_confirmed OR EXISTS (SELECT FROM sets WHERE model_id = models.id AND ${IS_SET_VISIBLE} OFFSET 0)
  )`;

/** A live listing of a marketplace that is switched off is in no group. */
const GROUP_CONDITIONS = {
  for_sale: (now) => sql`available_until > ${now}`,
  past: (now) => sql`ends_at <= ${now} AND available_until <= ${now} AND sets.status <> 'owned'`,
  owned: () => sql`sets.status = 'owned'`,
};
export const SET_GROUPS = Object.keys(GROUP_CONDITIONS);

/** `modelId` is a value or a column. */
function buildSetCondition(modelId, { group, viewerId, now }) {
  return sql`
    sets.model_id = ${modelId} AND ${IS_SET_VISIBLE} AND ${GROUP_CONDITIONS[group]?.(now) ?? true}
    AND ${buildNotBlockedCondition(viewerId, sql`sets.logged_by`)}`;
}

export function buildForSaleCount(modelId, readContext) {
  const condition = buildSetCondition(modelId, { ...readContext, group: 'for_sale' });
  return sql`(SELECT count(*)::integer FROM sets WHERE ${condition})`;
}

/** Adds `forSaleCount`, and the `photo` and `thumbnailUrl` of its newest set, to each of `models`. */
export async function addSetSummaries(database, models, readContext) {
  const summaries = await queryRows(
    database,
    sql`
      SELECT ${buildForSaleCount(sql`input.id`, readContext)} AS "forSaleCount", cover.*
      FROM unnest(${models.map((model) => model.id)}::bigint[]) WITH ORDINALITY AS input(id)
      LEFT JOIN LATERAL (
        SELECT (listings.photos || sets.photos)[1] AS photo, thumbnail_url AS "thumbnailUrl"
        FROM sets LEFT JOIN listings ON listings.id = sets.listing_id
        WHERE ${buildSetCondition(sql`input.id`, readContext)}
          AND listings.photos || sets.photos <> '{}'
        ORDER BY sets.listed_at DESC, sets.id DESC LIMIT 1
      ) AS cover ON true
      ORDER BY ordinality`,
  );
  return models.map((model, index) => ({ ...model, ...summaries[index] }));
}

/** Returns one page of a model's sets: those of `group`, or else all. */
export async function readModelSetsPage(database, { modelId, group, cursor, origin }, readContext) {
  const [timeColumn, timeKey] =
    group === 'past' ? [sql`ends_at`, 'endedAt'] : [sql`listed_at`, 'listedAt'];
  const rows = await queryRows(
    database,
    sql`
      SELECT id, ${timeColumn} AS "${raw(timeKey)}" FROM sets
      WHERE ${buildSetCondition(modelId, { ...readContext, group })}
        ${buildCursorClause(cursor, timeColumn, sql`id`)}
      ORDER BY ${timeColumn} DESC, id DESC LIMIT ${PAGE_QUERY_LIMIT}`,
  );
  return readSetPage(database, rows, { timeKey, origin, ...readContext });
}

/** Lists one price for each sold or ended set of a model, newest first: its sale, or else its last. */
export function listModelPrices(database, modelId, readContext) {
  // A bid that did not end in a sale is neither a sale nor an asking price. A starting bid is one.
  return queryRows(
    database,
    sql`
      SELECT sets.id AS "setId", price.* FROM sets, LATERAL (
        SELECT price_cents AS "priceCents", currency, ended_at AS at, true AS "isSale"
        FROM listings WHERE set_id = ANY(${buildMemberSetIds(sql`sets.id`)}) AND status = 'sold'
        UNION ALL
        SELECT sets.price_cents, sets.currency, ends_at, false
        WHERE sets.auction_ends_at IS NULL OR EXISTS (
          SELECT FROM listings WHERE id = sets.listing_id AND bid_count = 0 AND price_cents > 0
        )
        ORDER BY "isSale" DESC, at DESC LIMIT 1
      ) AS price
      WHERE ${buildSetCondition(modelId, { ...readContext, group: 'past' })}
        AND "priceCents" IS NOT NULL AND NOT is_lot AND condition IS DISTINCT FROM 'for_parts'
      ORDER BY ends_at DESC, sets.id DESC LIMIT ${MAX_PRICE_COUNT}`,
  );
}
