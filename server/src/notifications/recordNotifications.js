import { SECOND_MS } from '@scanline-scout/common/durations.js';
import { ACTIVITY_EVENT, ACTIVITY_KINDS } from '@scanline-scout/common/schemas/notifications.js';
import sql from 'sql-template-tag';
import { buildNotBlockedCondition } from '../accounts/blockConditions.js';
import { queryRows } from '../database/query.js';
import { emitOnCommit } from '../realtime/commitEvents.js';
import { IS_SET_VISIBLE } from '../sets/setQueries.js';
import { buildSurvivingSetJoin } from './referencedSets.js';

export const DELIVERY_CHANNEL = 'push_deliveries';

// An open thread marks a message as read within this time, which cancels its push.
export const MESSAGE_PUSH_DELAY_MS = 3 * SECOND_MS;

function insertNotifications(transaction, notifications, now) {
  const setIds = [...new Set(notifications.map(({ setId }) => setId))];
  return queryRows(
    transaction,
    sql`
      WITH notified_sets AS MATERIALIZED (
        SELECT requested.id, sets.price_cents, sets.currency, (${IS_SET_VISIBLE}) AS is_visible
        FROM unnest(${setIds}::bigint[]) AS requested(id) ${buildSurvivingSetJoin(sql`requested.id`)}
      )
      INSERT INTO notifications (user_id, kind, set_id, actor_id, comment_id, sighting_id,
        purchase_id, message_id, search_id, search_ids, data, price_cents, currency, created_at)
      SELECT "userId", input.kind, "setId",
        -- A moderator stays anonymous, and cannot be blocked.
        CASE WHEN input.kind <> 'moderation' THEN "actorId" END,
        "commentId", "sightingId", "purchaseId", "messageId", "searchId",
        coalesce("searchIds", '{}'), coalesce(input.data, '{}'), sets.price_cents, sets.currency, ${now}
      FROM jsonb_to_recordset(${JSON.stringify(notifications)}) AS input(
        "userId" bigint, kind text, "setId" bigint, "actorId" bigint, "commentId" bigint,
        "sightingId" bigint, "purchaseId" bigint, "messageId" bigint, "searchId" bigint,
        "searchIds" bigint[], data jsonb
      )
      LEFT JOIN notified_sets AS sets ON sets.id = "setId"
      WHERE "userId" IS NOT NULL AND "userId" IS DISTINCT FROM "actorId" AND (
        input.kind = 'moderation' OR (
          ("setId" IS NULL OR sets.is_visible)
          AND ${buildNotBlockedCondition(sql`"userId"`, sql`"actorId"`)}
        )
      )
      RETURNING id, kind, user_id AS "userId", search_id AS "searchId"`,
  );
}

async function queueDeliveries(transaction, notificationIds, now) {
  const messagePushTime = new Date(now.getTime() + MESSAGE_PUSH_DELAY_MS);
  await transaction.query(sql`
    WITH queued AS (
      INSERT INTO push_deliveries (notification_id, device_id, next_attempt_at)
      SELECT notifications.id, devices.id,
        CASE kind WHEN 'message' THEN ${messagePushTime}::timestamptz ELSE ${now} END
      FROM notifications JOIN devices USING (user_id)
      WHERE notifications.id = ANY(${notificationIds}::bigint[])
      ORDER BY notifications.id, devices.id
      -- Skips a device that a sign-out is deleting.
      FOR KEY SHARE OF devices
      RETURNING id
    )
    SELECT pg_notify(${DELIVERY_CHANNEL}, '') WHERE EXISTS (SELECT FROM queued)`);
}

/**
 * Stores `notifications` and queues their pushes. Each is `{userId, kind}` with any of `setId`,
 * `actorId`, `commentId`, `sightingId`, `purchaseId`, `messageId`, `searchId`, `searchIds` and
 * `data`. Those to the actor, from a blocked actor or about a set that is not public are dropped.
 * Returns the rest.
 */
export async function recordNotifications(transaction, notifications, now) {
  if (notifications.length === 0) {
    return [];
  }
  const stored = await insertNotifications(transaction, notifications, now);
  // A match is pushed as part of its search's next digest.
  const pushedIds = stored.filter(({ kind }) => kind !== 'search_match').map(({ id }) => id);
  if (pushedIds.length > 0) {
    await queueDeliveries(transaction, pushedIds, now);
  }
  const listed = stored.filter(({ kind }) => ACTIVITY_KINDS.includes(kind));
  await emitOnCommit(transaction, ACTIVITY_EVENT, [...new Set(listed.map(({ userId }) => userId))]);
  return stored;
}
