import sql from 'sql-template-tag';
import { queryFirstRow, queryRows } from '../database/query.js';
import { groupByKey } from '../groupByKey.js';
import { PUSH_TTL_SECONDS } from '../push/deliveryLimits.js';
import {
  NOTIFICATION_COLUMNS,
  VISIBLE_NOTIFICATIONS,
  hasRequiredSet,
} from './notificationQueries.js';
import { attachSets, buildAvailableCondition } from './referencedSets.js';

// 1, 2, 4 … 32 minutes.
const RETRY_DELAY = sql`interval '1 minute' * 2 ^ least(attempt_count, 5)`;
const CLAIM_BATCH_SIZE = 200;
const LISTED_MATCH_COUNT = 3;

// The first message of a burst that is still unread, unless it has a notification of its own.
// Ordered by id alone, it would be planned as a scan of all messages.
const FIRST_UNREAD_MESSAGE = sql`(
  SELECT CASE WHEN unread.id = notified.id OR NOT EXISTS (
    SELECT FROM notifications AS others WHERE others.message_id = unread.id
  ) THEN json_build_object('conversationId', conversation_id::text, 'body', unread.body) END
  FROM messages AS notified JOIN messages AS unread USING (conversation_id, recipient_id)
  WHERE notified.id = notifications.message_id AND unread.id >= notified.id
    AND unread.read_at IS NULL AND unread.hidden_at IS NULL
  ORDER BY unread.created_at, unread.id LIMIT 1
)`;

/** The claim schedules the retry, so neither a failure nor a crash needs a further write. */
export function claimDueDeliveries(database, now) {
  return queryRows(
    database,
    sql`
      WITH due AS MATERIALIZED (
        SELECT id FROM push_deliveries WHERE next_attempt_at <= ${now}
        ORDER BY next_attempt_at, id LIMIT ${CLAIM_BATCH_SIZE} FOR UPDATE SKIP LOCKED
      ), claimed AS (
        UPDATE push_deliveries
        SET next_attempt_at = ${now}::timestamptz + ${RETRY_DELAY}, attempt_count = attempt_count + 1
        WHERE id = ANY(ARRAY(SELECT id FROM due))
        RETURNING *
      )
      SELECT id, notification_id AS "notificationId", device_id AS "deviceId",
        (SELECT registration FROM devices WHERE devices.id = device_id)
      FROM claimed ORDER BY id`,
  );
}

/** Returns the newest matches of each digest that are still unread and available, with their count. */
function readDigestMatches(database, digestIds, now) {
  return queryRows(
    database,
    sql`
      SELECT digests.id AS "digestId", listed.*
      FROM unnest(${digestIds}::bigint[]) AS digests(id), LATERAL (
        SELECT *, count(*) OVER ()::integer AS "matchCount" FROM (
          SELECT DISTINCT ON (sets.id) notifications.id, sets.id AS "setId", notifications.data
          ${VISIBLE_NOTIFICATIONS}
            AND notifications.id = ANY(ARRAY(
              SELECT notification_id FROM digest_matches WHERE digest_id = digests.id
            ))
            AND notifications.read_at IS NULL AND ${buildAvailableCondition(now)}
          ORDER BY sets.id, notifications.id
        ) AS matches
        ORDER BY id DESC LIMIT ${LISTED_MATCH_COUNT}
      ) AS listed`,
  );
}

function readUnreadNotifications(database, notificationIds, now) {
  return queryRows(
    database,
    sql`
      SELECT ${NOTIFICATION_COLUMNS}, ${FIRST_UNREAD_MESSAGE} AS message
      ${VISIBLE_NOTIFICATIONS} AND notifications.id = ANY(${notificationIds}::bigint[])
        AND notifications.read_at IS NULL
        AND notifications.created_at > ${now}::timestamptz - make_interval(secs => ${PUSH_TTL_SECONDS})
        AND (
          notifications.kind NOT IN ('price_drop', 'auction_ending')
          OR ${buildAvailableCondition(now)}
        )
        AND (SELECT alerts_on FROM saved_searches WHERE id = notifications.search_id) IS NOT FALSE
        AND NOT EXISTS (
          SELECT FROM muted_push_kinds AS muted
          WHERE muted.user_id = notifications.user_id AND muted.kind = CASE notifications.kind
            WHEN 'search_digest' THEN 'search_match' ELSE notifications.kind
          END
        )`,
  );
}

/** Returns a Map of those among `notificationIds` that are still worth a push, as they now read. */
export async function readPushableNotifications(database, notificationIds, now) {
  const rows = await readUnreadNotifications(database, notificationIds, now);
  const digestIds = rows.filter(({ kind }) => kind === 'search_digest').map(({ id }) => id);
  const matchRows = digestIds.length > 0 ? await readDigestMatches(database, digestIds, now) : [];
  const matchesByDigestId = groupByKey(
    (await attachSets(database, matchRows, now)).filter(hasRequiredSet),
    (match) => match.digestId,
  );
  const notifications = (await attachSets(database, rows, now))
    .filter(hasRequiredSet)
    .filter(({ kind, message }) => kind !== 'message' || message)
    .map((notification) => ({ ...notification, matches: matchesByDigestId.get(notification.id) }))
    .filter(({ kind, matches }) => kind !== 'search_digest' || matches);
  return new Map(notifications.map((notification) => [notification.id, notification]));
}

/** Removes `deliveries` from the queue. Those that a gateway accepted have a `pushedAt`. */
export async function finishDeliveries(database, deliveries) {
  if (deliveries.length === 0) {
    return;
  }
  await database.query(sql`
    WITH finished AS (
      DELETE FROM push_deliveries
      USING json_to_recordset(${JSON.stringify(deliveries)}) AS input(id bigint, "pushedAt" timestamptz)
      WHERE push_deliveries.id = input.id
      RETURNING notification_id, "pushedAt"
    )
    UPDATE notifications SET pushed_at = "pushedAt" FROM finished
    WHERE id = notification_id AND kind = 'search_digest' AND "pushedAt" IS NOT NULL`);
}

/** Returns when the next delivery is due, or null when none is queued. */
export async function findNextAttemptTime(database) {
  const row = await queryFirstRow(database, sql`SELECT min(next_attempt_at) FROM push_deliveries`);
  return row.min;
}
