import sql from 'sql-template-tag';
import { buildNotBlockedCondition } from '../accounts/blockConditions.js';
import { buildUserSummary } from '../accounts/userSummary.js';
import { queryRows } from '../database/query.js';
import { PAGE_QUERY_LIMIT, buildCursorClause } from '../http/pagination.js';

/** Maps each of `userIds` that `viewerId` has not blocked to their `{id, username}`. */
export async function readAuthors(database, { userIds, viewerId }) {
  if (userIds.length === 0) {
    return new Map();
  }
  const users = await queryRows(
    database,
    sql`
      SELECT id, username FROM users
      WHERE id = ANY(${userIds}::bigint[]) AND ${buildNotBlockedCondition(viewerId, sql`users.id`)}`,
  );
  return new Map(users.map((user) => [user.id, user]));
}

/** Reads the newest events after `cursor` that are not entries. `sortAt` is their sort time. */
export function readListingAndCommentEvents(database, { memberIds, viewerId, cursor }) {
  const isMember = sql`set_id = ANY(${memberIds}::bigint[])`;
  // A marketplace can report an end before the start. An ending sorts after its final bid.
  const endedAt = sql`greatest(ended_at, listed_at)`;
  return queryRows(
    database,
    sql`
      WITH events (id, kind, data, user_id, at, sort_at) AS (
        SELECT listed_event_id, 'listed', jsonb_build_object('listingId', listings.id::text,
            'marketplace', marketplace, 'priceCents', initial_price_cents,
            'currency', initial_currency, 'isBid', initial_is_bid
          ), NULL::bigint, listed_at, listed_at
        FROM listings WHERE ${isMember}
        UNION ALL
        SELECT price_changes.id, 'price_changed', jsonb_build_object('listingId', listings.id::text,
            'marketplace', marketplace, 'fromCents', from_cents, 'toCents', to_cents,
            'currency', price_changes.currency, 'isBid', is_bid
          ), NULL, at, at
        FROM listings JOIN price_changes ON listing_id = listings.id WHERE ${isMember}
        UNION ALL
        SELECT ending_event_id, status, jsonb_build_object('listingId', listings.id::text,
            'marketplace', marketplace, 'priceCents', price_cents, 'currency', currency
          ), NULL, ${endedAt}, ${endedAt} + interval '1 ms'
        FROM listings WHERE ${isMember} AND status <> 'active'
        UNION ALL (
          SELECT event_id, 'comment', jsonb_build_object('commentId', id::text, 'body', body),
            user_id, created_at, created_at
          FROM comments
          WHERE ${isMember} AND hidden_at IS NULL
            AND ${buildNotBlockedCondition(viewerId, sql`comments.user_id`)}
            ${buildCursorClause(cursor, sql`created_at`, sql`event_id`)}
          ORDER BY created_at DESC, event_id DESC LIMIT ${PAGE_QUERY_LIMIT}
        )
      )
      SELECT id, kind, data, user_id AS "userId", ${buildUserSummary(sql`user_id`)} AS "user", at,
        sort_at AS "sortAt"
      FROM events WHERE TRUE ${buildCursorClause(cursor, sql`sort_at`, sql`id`)}
      ORDER BY sort_at DESC, id DESC LIMIT ${PAGE_QUERY_LIMIT}`,
  );
}
