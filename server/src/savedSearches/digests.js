import { HOUR_MS, MINUTE_MS } from '@scanline-scout/common/durations.js';
import sql from 'sql-template-tag';
import { queryRows } from '../database/query.js';
import { runInTransaction } from '../database/transaction.js';
import { recordNotifications } from '../notifications/recordNotifications.js';
import { buildNewMatchesSource } from './matchQueries.js';

export const DIGEST_CHANNEL = 'waiting_searches';

const PUSH_INTERVAL_MS = 6 * HOUR_MS;
const SEARCH_BATCH_SIZE = 200;

export function buildLastPushTime(searchId) {
  return sql`(SELECT max(pushed_at) FROM notifications WHERE notifications.search_id = ${searchId})`;
}

function lockDueSearches(transaction, now) {
  return queryRows(
    transaction,
    sql`
      WITH due AS MATERIALIZED (
        SELECT search_id AS id FROM waiting_searches WHERE due_at <= ${now}
        ORDER BY due_at, search_id LIMIT ${SEARCH_BATCH_SIZE} FOR UPDATE SKIP LOCKED
      )
      SELECT id, alerts_on AS "alertsOn", ${buildLastPushTime(sql`due.id`)} AS "lastPushedAt",
        EXISTS (
          SELECT FROM notifications JOIN push_deliveries ON notification_id = notifications.id
          WHERE search_id = due.id AND pushed_at IS NULL
        ) AS "hasUndeliveredDigest"
      FROM due JOIN saved_searches USING (id)`,
  );
}

/** The interval counts from the delivery of the last digest, so a late retry shortens nothing. */
function getNextDigestTime({ lastPushedAt, hasUndeliveredDigest }, now) {
  if (hasUndeliveredDigest) {
    return new Date(now.getTime() + MINUTE_MS);
  }
  return lastPushedAt ? new Date(lastPushedAt.getTime() + PUSH_INTERVAL_MS) : now;
}

/** A match that several of `searchIds` share goes to the oldest of them. */
function listWaitingMatches(transaction, searchIds, now) {
  return queryRows(
    transaction,
    sql`
      SELECT DISTINCT ON (waiting.id) waiting.*, searches.id AS "searchId"
      FROM unnest(${searchIds}::bigint[]) AS searches(id), LATERAL (
        SELECT notifications.id, notifications.user_id AS "userId", sets.price_cents, sets.currency
        ${buildNewMatchesSource(sql`searches.id`, now)} AND notifications.awaits_digest
        OFFSET 0
      ) AS waiting
      ORDER BY waiting.id, searches.id`,
  );
}

async function recordDigests(transaction, searchIds, now) {
  const matches = await listWaitingMatches(transaction, searchIds, now);
  const digestsBySearchId = new Map(
    matches.map(({ searchId, userId }) => [searchId, { userId, kind: 'search_digest', searchId }]),
  );
  // A phone that has not received the last digest gets only the new one.
  await transaction.query(sql`
    DELETE FROM push_deliveries WHERE notification_id = ANY(ARRAY(
      SELECT id FROM notifications WHERE search_id = ANY(${[...digestsBySearchId.keys()]}::bigint[])
    ))`);
  const digests = await recordNotifications(transaction, [...digestsBySearchId.values()], now);
  const digestIdsBySearchId = new Map(digests.map(({ searchId, id }) => [searchId, id]));
  const updates = matches.map((match) => ({
    ...match,
    digest_id: digestIdsBySearchId.get(match.searchId),
  }));
  await transaction.query(sql`
    UPDATE notifications SET awaits_digest = false, digest_id = updates.digest_id,
      price_cents = updates.price_cents, currency = updates.currency
    FROM json_to_recordset(${JSON.stringify(updates)})
      AS updates(id bigint, digest_id bigint, price_cents integer, currency text)
    WHERE notifications.id = updates.id`);
}

/** Handles one batch of waiting searches. Returns false when none is due. */
async function queueDigestBatch(transaction, now) {
  const searches = (await lockDueSearches(transaction, now)).map((search) => ({
    ...search,
    dueAt: getNextDigestTime(search, now),
  }));
  if (searches.length === 0) {
    return false;
  }
  const postponed = searches.filter(({ dueAt }) => dueAt > now);
  const due = searches.filter(({ dueAt }) => dueAt <= now);
  await transaction.query(sql`
    WITH dequeued AS (
      DELETE FROM waiting_searches WHERE search_id = ANY(${due.map(({ id }) => id)}::bigint[])
    )
    UPDATE waiting_searches SET due_at = "dueAt"
    FROM json_to_recordset(${JSON.stringify(postponed)}) AS postponed(id bigint, "dueAt" timestamptz)
    WHERE search_id = postponed.id`);
  const alertingIds = due.filter(({ alertsOn }) => alertsOn).map(({ id }) => id);
  await recordDigests(transaction, alertingIds, now);
  return true;
}

/** Records a digest for each search that has waiting matches and no push in the last 6 hours. */
export async function queueDigests({ database, clock }, { signal }) {
  let hasDueSearches = true;
  while (hasDueSearches && !signal.aborted) {
    hasDueSearches = await runInTransaction(database, (transaction) =>
      queueDigestBatch(transaction, clock.now()),
    );
  }
}

/** Queues the matches that were waiting when the search's alert was switched off. */
export async function requeueSearch(transaction, searchId, now) {
  await transaction.query(sql`
    INSERT INTO waiting_searches (search_id, due_at) VALUES (${searchId}, ${now})
    ON CONFLICT DO NOTHING`);
}
