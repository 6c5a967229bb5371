import { ACTIVITY_KINDS, MAX_UNREAD_COUNT } from '@scanline-scout/common/schemas/notifications.js';
import sql, { empty } from 'sql-template-tag';
import { buildNotBlockedCondition } from '../accounts/blockConditions.js';
import { buildUserSummary } from '../accounts/userSummary.js';
import { queryFirstRow, queryRows } from '../database/query.js';
import { PAGE_QUERY_LIMIT, buildCursorClause, buildPage } from '../http/pagination.js';
import { IS_SET_VISIBLE } from '../sets/setQueries.js';
import { describeNotification } from './describeNotification.js';
import { attachSets, buildSurvivingSetJoin } from './referencedSets.js';

/** `FROM … WHERE …` without the notifications whose subject was hidden or whose actor was blocked. */
export const VISIBLE_NOTIFICATIONS = sql`
  FROM notifications
  ${buildSurvivingSetJoin(sql`notifications.set_id`)}
  LEFT JOIN comments ON comments.id = notifications.comment_id
  LEFT JOIN sightings ON sightings.id = notifications.sighting_id
  LEFT JOIN purchases ON purchases.id = notifications.purchase_id
  WHERE (notifications.set_id IS NULL OR notifications.kind = 'moderation' OR (${IS_SET_VISIBLE}))
    AND coalesce(comments.hidden_at, sightings.hidden_at, purchases.hidden_at) IS NULL
    AND purchases.is_private IS NOT TRUE
    AND ${buildNotBlockedCondition(sql`notifications.user_id`, sql`notifications.actor_id`)}`;

export const NOTIFICATION_COLUMNS = sql`
  notifications.id, notifications.kind, sets.id AS "setId", notifications.data,
  ${buildUserSummary(sql`notifications.actor_id`)} AS actor,
  comments.body AS "commentBody", notifications.search_id AS "searchId", (
    SELECT name FROM saved_searches
    WHERE deleted_at IS NULL AND id = ANY(notifications.search_id || notifications.search_ids)
    ORDER BY id LIMIT 1
  ) AS "searchName"`;

/** False when the set was hidden between the query for `notification` and `attachSets`. */
export function hasRequiredSet({ kind, setId, set }) {
  return set !== null || setId === null || kind === 'moderation';
}

function buildActivitySource(userId) {
  return sql`${VISIBLE_NOTIFICATIONS}
    AND notifications.user_id = ${userId} AND notifications.kind = ANY(${ACTIVITY_KINDS})`;
}

export async function readActivityPage(database, { userId, cursor, now }) {
  const rows = await queryRows(
    database,
    sql`
      SELECT ${NOTIFICATION_COLUMNS}, notifications.created_at AS "createdAt",
        notifications.read_at AS "readAt"
      ${buildActivitySource(userId)}
        ${buildCursorClause(cursor, sql`notifications.created_at`, sql`notifications.id`)}
      ORDER BY notifications.created_at DESC, notifications.id DESC LIMIT ${PAGE_QUERY_LIMIT}`,
  );
  const { items, nextPage } = buildPage(rows, 'createdAt');
  const notifications = await attachSets(database, items, now);
  return {
    items: notifications.filter(hasRequiredSet).map((notification) => {
      const { id, kind, setId, createdAt, readAt, actor, set } = notification;
      const description = describeNotification(notification, now);
      return { id, kind, setId, createdAt, readAt, ...description, actor, set };
    }),
    nextPage,
  };
}

export async function countUnreadActivity(database, userId) {
  const { count } = await queryFirstRow(
    database,
    sql`
      SELECT count(*)::integer FROM (
        SELECT ${buildActivitySource(userId)} AND notifications.read_at IS NULL
        LIMIT ${MAX_UNREAD_COUNT}
      ) AS unread`,
  );
  return count;
}

/** Marks the user's Activity as read, up to `lastNotificationId` if given. */
export async function markActivityRead(database, { userId, lastNotificationId, now }) {
  const boundClause = lastNotificationId
    ? sql`AND (created_at, id) <= (
        SELECT created_at, id FROM notifications
        WHERE id = ${lastNotificationId} AND user_id = ${userId}
      )`
    : empty;
  await database.query(sql`
    UPDATE notifications SET read_at = ${now}
    WHERE user_id = ${userId} AND read_at IS NULL AND kind = ANY(${ACTIVITY_KINDS}) ${boundClause}`);
}

/** Marks the user's notifications that meet `condition` as read, and their matches as not new. */
export async function markNotificationsOpened(database, { userId, condition, now }) {
  await database.query(sql`
    UPDATE notifications
    SET opened_at = ${now}, read_at = coalesce(read_at, ${now})
    WHERE user_id = ${userId} AND opened_at IS NULL AND ${condition}`);
}

export function markSetOpened(database, { userId, setId, now }) {
  // A set's screen does not say what a moderator did.
  const condition = sql`
    kind <> 'moderation'
    AND set_id IN (SELECT id FROM sets WHERE id = ${setId} OR merged_into = ${setId})`;
  return markNotificationsOpened(database, { userId, condition, now });
}
