import sql from 'sql-template-tag';
import { queryRows } from '../database/query.js';
import { buildColumnFilterCondition } from '../feed/filterConditions.js';
import { VISIBLE_NOTIFICATIONS } from '../notifications/notificationQueries.js';
import { buildAvailableCondition, buildSurvivingSetJoin } from '../notifications/referencedSets.js';
import { SEARCHES_WITH_FILTER_COLUMNS } from './filterValues.js';

// A candidate is `{userId, setId, searchIds}`: a set, and those of one user's searches that it meets.

const MEETS_FILTERS = buildColumnFilterCondition();
const CANDIDATE_COLUMNS = sql`
  searches.user_id AS "userId", sets.id AS "setId", json_agg(searches.id) AS "searchIds"`;

/** Selects the ids of `setIds` and of the sets that were merged into them. */
function buildMemberIdSelect(setIds) {
  return sql`
    SELECT id, coalesce(merged_into, id) AS surviving_id FROM sets
    WHERE id = ANY(${setIds}::bigint[]) OR merged_into = ANY(${setIds}::bigint[])`;
}

export function buildSetScope(setIds) {
  return sql`
    notifications.set_id = ANY(ARRAY(SELECT id FROM (${buildMemberIdSelect(setIds)}) AS members))`;
}

const STORED_MATCHES = sql`
  FROM notifications
  JOIN (${SEARCHES_WITH_FILTER_COLUMNS}) AS searches ON searches.id = ANY(notifications.search_ids)
  ${buildSurvivingSetJoin(sql`notifications.set_id`)}`;

const DIGEST_JOIN = sql`LEFT JOIN digest_matches ON notification_id = notifications.id`;
const TOLD_PRICE = sql`coalesce(digest_matches.price_cents, notifications.price_cents)`;

/** True for a match that was neither read nor taken by a digest. */
export const AWAITS_DIGEST = sql`(
  notifications.kind = 'search_match' AND notifications.read_at IS NULL
  AND NOT EXISTS (SELECT FROM digest_matches WHERE notification_id = notifications.id OFFSET 0)
)`;

/** True for a row of `notifications` that is a match of the search `searchId`. */
export function buildMatchCondition(searchId) {
  return sql`${searchId} = ANY(notifications.search_ids)`;
}

/** Returns `FROM … WHERE …` for a user's matches that are unopened and still available. */
export function buildNewMatchesSource(userId, now) {
  return sql`${VISIBLE_NOTIFICATIONS}
    AND notifications.user_id = ${userId} AND notifications.search_ids <> '{}'
    AND notifications.opened_at IS NULL AND ${buildAvailableCondition(now)}`;
}

/** Splits the users into ranges that have about `searchCount` alerts each. */
export async function listUserRanges(database, searchCount) {
  const rows = await queryRows(
    database,
    sql`
      SELECT DISTINCT user_id AS id FROM (
        SELECT user_id, row_number() OVER (ORDER BY user_id DESC) - 1 AS search_index
        FROM saved_searches WHERE alerts_on
      ) AS searches
      WHERE search_index % ${searchCount} = 0 ORDER BY user_id`,
  );
  return rows.map(({ id }, index) => ({ afterUserId: rows[index - 1]?.id ?? 0, lastUserId: id }));
}

/** Joins a range of users' searches with `changeIds`. Returns the candidates that a change brought in. */
export function listEnteringCandidates(database, { changeIds, afterUserId, lastUserId, now }) {
  return queryRows(
    database,
    sql`
      WITH searches AS MATERIALIZED (
        ${SEARCHES_WITH_FILTER_COLUMNS}
        WHERE alerts_on AND user_id > ${afterUserId} AND user_id <= ${lastUserId}
      ), changed_sets AS MATERIALIZED (
        SELECT sets.*, set_changes.id AS change_id,
          coalesce(previous ->> 'visibility' = 'private', true) AS is_new,
          jsonb_populate_record(NULL::sets, previous) AS previous_set
        FROM set_changes
        ${buildSurvivingSetJoin(sql`set_changes.set_id`)}
        WHERE set_changes.id = ANY(${changeIds}::bigint[]) AND ${buildAvailableCondition(now)}
      )
      SELECT ${CANDIDATE_COLUMNS}
      FROM searches JOIN changed_sets AS sets ON ${MEETS_FILTERS}
      WHERE change_id > last_known_change_id
        AND (is_new OR (SELECT ${MEETS_FILTERS} FROM (SELECT (previous_set).*) AS sets) IS NOT TRUE)
      GROUP BY searches.user_id, sets.id ORDER BY searches.user_id, sets.id`,
  );
}

/** Returns the stored matches of `setIds` that now cost less than their user was told. */
export function listCheaperCandidates(database, setIds, now) {
  return queryRows(
    database,
    sql`
      SELECT ${CANDIDATE_COLUMNS} ${STORED_MATCHES} ${DIGEST_JOIN}
      WHERE ${buildSetScope(setIds)} AND searches.alerts_on AND ${buildAvailableCondition(now)}
        AND coalesce(sets.price_cents < ${TOLD_PRICE}, sets.price_cents IS NOT NULL)
        AND ${MEETS_FILTERS}
      GROUP BY searches.user_id, sets.id ORDER BY searches.user_id, sets.id`,
  );
}

/**
 * Returns the last match or price drop that each user was told about each set of `candidates`,
 * which are ordered by user. It scans a range of users per set, so a new set costs one lookup.
 */
export function listLastAlerts(database, candidates) {
  const setIds = [...new Set(candidates.map(({ setId }) => setId))];
  return queryRows(
    database,
    sql`
      SELECT DISTINCT ON (surviving_id, user_id) notifications.id, user_id AS "userId",
        surviving_id AS "setId", ${TOLD_PRICE} AS "priceCents",
        coalesce(digest_matches.currency, notifications.currency) AS currency
      FROM (${buildMemberIdSelect(setIds)}) AS members
      CROSS JOIN LATERAL (
        SELECT * FROM notifications
        WHERE set_id = members.id
          AND user_id BETWEEN ${candidates[0].userId} AND ${candidates.at(-1).userId}
        OFFSET 0
      ) AS notifications
      ${DIGEST_JOIN}
      WHERE kind = 'search_match' OR kind = 'price_drop' AND NOT EXISTS (
        SELECT FROM muted_push_kinds WHERE user_id = notifications.user_id AND kind = 'price_drop'
      )
      ORDER BY surviving_id, user_id, created_at DESC, notifications.id DESC`,
  );
}

// The next two statements change rows that requests mark as read. Each is one statement that waits
// for no lock, so it can neither hold a request up nor deadlock with one.

/** Adds searches to stored notifications. Each of `additions` is `{id, searchIds}`. */
export async function addMatchedSearches(database, additions) {
  await database.query(sql`
    WITH locked AS MATERIALIZED (
      SELECT id, "searchIds" FROM notifications
      JOIN json_to_recordset(${JSON.stringify(additions)})
        AS additions(id bigint, "searchIds" bigint[]) USING (id)
      WHERE NOT search_ids @> "searchIds" FOR NO KEY UPDATE OF notifications SKIP LOCKED
    )
    UPDATE notifications
    SET search_ids = ARRAY(SELECT DISTINCT unnest(search_ids || "searchIds"))
    FROM locked WHERE notifications.id = locked.id`);
}

/**
 * Removes from the matches within `scope` the searches that their set no longer meets. A match that
 * has none left, and was neither pushed nor read, is deleted, so its set can enter a search anew.
 */
export async function withdrawMatches(database, scope) {
  await database.query(sql`
    WITH unmet AS MATERIALIZED (
      SELECT notifications.id, array_agg(searches.id) AS unmet_ids ${STORED_MATCHES}
      WHERE ${scope} AND (${MEETS_FILTERS}) IS NOT TRUE GROUP BY notifications.id
    ), locked AS MATERIALIZED (
      SELECT id, search_ids <@ unmet_ids AND ${AWAITS_DIGEST} AS should_delete,
        ARRAY(SELECT unnest(search_ids) EXCEPT SELECT unnest(unmet_ids)) AS remaining_ids
      FROM unmet JOIN notifications USING (id) FOR UPDATE OF notifications SKIP LOCKED
    ), deleted AS (
      DELETE FROM notifications WHERE id = ANY(ARRAY(SELECT id FROM locked WHERE should_delete))
    )
    UPDATE notifications SET search_ids = remaining_ids
    FROM locked WHERE notifications.id = locked.id AND NOT should_delete`);
}
