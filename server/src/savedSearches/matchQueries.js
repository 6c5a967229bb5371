import sql, { empty } from 'sql-template-tag';
import { queryRows } from '../database/query.js';
import { buildColumnFilterCondition } from '../feed/filterConditions.js';
import { VISIBLE_NOTIFICATIONS } from '../notifications/notificationQueries.js';
import { buildAvailableCondition, buildSurvivingSetJoin } from '../notifications/referencedSets.js';
import { SEARCHES_WITH_FILTER_COLUMNS } from './filterValues.js';

// A candidate is `{userId, setId, searchIds}`: a set, and those of one user's searches that it meets.

const MEETS_FILTERS = buildColumnFilterCondition();
const CANDIDATE_COLUMNS = sql`
  searches.user_id AS "userId", sets.id AS "setId", json_agg(searches.id::text) AS "searchIds"`;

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
  FROM saved_search_matches AS matches
  JOIN notifications ON notifications.id = matches.notification_id
  JOIN (${SEARCHES_WITH_FILTER_COLUMNS}) AS searches ON searches.id = matches.search_id
  ${buildSurvivingSetJoin(sql`notifications.set_id`)}`;

/** True for a row of `notifications` that is a match of the search `searchId`. */
export function buildMatchCondition(searchId) {
  return sql`notifications.id = ANY(ARRAY(
    SELECT notification_id FROM saved_search_matches AS matches WHERE matches.search_id = ${searchId}
  ))`;
}

/** Returns `FROM … WHERE …` for the matches of a search that are unopened and still available. */
export function buildNewMatchesSource(searchId, now) {
  return sql`${VISIBLE_NOTIFICATIONS} AND ${buildMatchCondition(searchId)}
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
      SELECT ${CANDIDATE_COLUMNS} ${STORED_MATCHES}
      WHERE ${buildSetScope(setIds)} AND searches.alerts_on AND ${buildAvailableCondition(now)}
        AND coalesce(sets.price_cents < notifications.price_cents, sets.price_cents IS NOT NULL)
        AND ${MEETS_FILTERS}
      GROUP BY searches.user_id, sets.id ORDER BY searches.user_id, sets.id`,
  );
}

/** Returns the last match or price drop that each candidate's user was told about its set. */
export function listLastAlerts(database, candidates) {
  const userIds = candidates.map(({ userId }) => userId);
  const setIds = candidates.map(({ setId }) => setId);
  return queryRows(
    database,
    sql`
      WITH members AS MATERIALIZED (
        SELECT surviving_id, array_agg(id) AS ids
        FROM (${buildMemberIdSelect([...new Set(setIds)])}) AS members GROUP BY surviving_id
      )
      SELECT candidates.*, last_alert.*
      FROM unnest(${userIds}::bigint[], ${setIds}::bigint[]) AS candidates("userId", "setId")
      JOIN members ON surviving_id = "setId"
      CROSS JOIN LATERAL (
        SELECT id, price_cents AS "priceCents", currency FROM notifications
        WHERE set_id = ANY(members.ids) AND user_id = "userId" AND (
          kind = 'search_match' OR kind = 'price_drop' AND NOT EXISTS (
            SELECT FROM muted_push_kinds WHERE user_id = "userId" AND kind = 'price_drop'
          )
        )
        ORDER BY created_at DESC, id DESC LIMIT 1
      ) AS last_alert`,
  );
}

/**
 * Stores `matches`, each `{searchId, notificationId}`, and queues the searches that have a phone.
 * ON CONFLICT slows every row, so it applies only when some of them `mayExist`.
 */
export async function insertMatches(transaction, matches, { mayExist, now }) {
  await transaction.query(sql`
    WITH inserted AS (
      INSERT INTO saved_search_matches (search_id, notification_id)
      SELECT * FROM unnest(
        ${matches.map(({ searchId }) => searchId)}::bigint[],
        ${matches.map(({ notificationId }) => notificationId)}::bigint[]
      )
      ${mayExist ? sql`ON CONFLICT DO NOTHING` : empty} RETURNING search_id
    )
    INSERT INTO waiting_searches (search_id, due_at)
    SELECT id, ${now} FROM saved_searches
    WHERE id = ANY(ARRAY(SELECT search_id FROM inserted))
      AND EXISTS (SELECT FROM devices WHERE devices.user_id = saved_searches.user_id OFFSET 0)
    -- The row lock keeps a digest from dequeuing the search before it can see these matches.
    ON CONFLICT (search_id) DO UPDATE SET due_at = waiting_searches.due_at WHERE false`);
}

/**
 * Deletes the matches within `scope` whose set no longer meets their search. One that was neither
 * pushed nor read goes altogether, so its set can enter the search anew.
 */
export async function withdrawMatches(transaction, scope) {
  const withdrawn = await queryRows(
    transaction,
    sql`
      DELETE FROM saved_search_matches
      WHERE (search_id, notification_id) IN (
        SELECT matches.search_id, matches.notification_id ${STORED_MATCHES}
        WHERE ${scope} AND (${MEETS_FILTERS}) IS NOT TRUE
        FOR UPDATE OF matches SKIP LOCKED
      )
      RETURNING notification_id AS id`,
  );
  await transaction.query(sql`
    DELETE FROM notifications
    WHERE id = ANY(${withdrawn.map(({ id }) => id)}::bigint[]) AND awaits_digest
      AND NOT EXISTS (SELECT FROM saved_search_matches WHERE notification_id = notifications.id)`);
}
