import { HOUR_MS, MINUTE_MS } from '@scanline-scout/common/durations.js';
import sql from 'sql-template-tag';
import { queryRows } from '../database/query.js';
import { runInTransaction } from '../database/transaction.js';
import { recordNotifications } from '../notifications/recordNotifications.js';
import { AWAITS_DIGEST, buildNewMatchesSource } from './matchQueries.js';

export const DIGEST_CHANNEL = 'waiting_searches';

const PUSH_INTERVAL_MS = 6 * HOUR_MS;
const SEARCH_BATCH_SIZE = 200;

export function buildLastPushTime(searchId) {
  return sql`(SELECT max(pushed_at) FROM notifications WHERE notifications.search_id = ${searchId})`;
}

/** A search whose alert is off stays queued, so switching it on writes nothing that this job locks. */
function lockDueSearches(transaction, now) {
  return queryRows(
    transaction,
    sql`
      WITH due AS MATERIALIZED (
        SELECT search_id AS id FROM waiting_searches
        WHERE due_at <= ${now} AND (SELECT alerts_on FROM saved_searches WHERE id = search_id)
        ORDER BY due_at, search_id LIMIT ${SEARCH_BATCH_SIZE} FOR UPDATE SKIP LOCKED
      )
      SELECT id, user_id AS "userId", ${buildLastPushTime(sql`due.id`)} AS "lastPushedAt",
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

/** A match that several of `searches` share goes to the oldest of them. */
function listWaitingMatches(transaction, searches, now) {
  return queryRows(
    transaction,
    sql`
      SELECT waiting.*, "userId"
      FROM (
        SELECT "userId", array_agg(id) AS ids
        FROM json_to_recordset(${JSON.stringify(searches)}) AS searches(id bigint, "userId" bigint)
        GROUP BY "userId"
      ) AS searches, LATERAL (
        SELECT notifications.id, sets.price_cents AS "priceCents", sets.currency, (
          SELECT min(id) FROM unnest(notifications.search_ids) AS id WHERE id = ANY(searches.ids)
        ) AS "searchId"
        ${buildNewMatchesSource(sql`"userId"`, now)}
          AND notifications.search_ids && searches.ids AND ${AWAITS_DIGEST}
        -- Skips a match that is being withdrawn.
        OFFSET 0 FOR KEY SHARE OF notifications
      ) AS waiting
      ORDER BY waiting.id`,
  );
}

async function recordDigests(transaction, searches, now) {
  const matches = await listWaitingMatches(transaction, searches, now);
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
  const digestMatches = matches.map((match) => ({
    ...match,
    digestId: digestIdsBySearchId.get(match.searchId),
  }));
  await transaction.query(sql`
    INSERT INTO digest_matches (notification_id, digest_id, price_cents, currency)
    SELECT * FROM jsonb_to_recordset(${JSON.stringify(digestMatches)})
      AS input(id bigint, "digestId" bigint, "priceCents" integer, currency text)`);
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
  await recordDigests(transaction, due, now);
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

/** Queues for a digest those of `searchIds` whose user has a phone. */
export async function queueSearches(transaction, searchIds, now) {
  await transaction.query(sql`
    WITH queued AS (
      INSERT INTO waiting_searches (search_id, due_at)
      SELECT id, ${now} FROM saved_searches
      WHERE id = ANY(${searchIds}::bigint[])
        AND EXISTS (SELECT FROM devices WHERE devices.user_id = saved_searches.user_id OFFSET 0)
      -- The row lock keeps a digest from dequeuing the search before it can see its new matches.
      ON CONFLICT (search_id) DO UPDATE SET due_at = waiting_searches.due_at WHERE false
    )
    SELECT pg_notify(${DIGEST_CHANNEL}, '')`);
}
