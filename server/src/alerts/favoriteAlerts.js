import sql from 'sql-template-tag';
import { queryRows } from '../database/query.js';
import { runInTransaction } from '../database/transaction.js';
import { recordNotifications } from '../notifications/recordNotifications.js';
import { buildAvailableCondition } from '../notifications/referencedSets.js';
import { buildMemberSetIds } from '../sets/setQueries.js';

const REMINDER_LEAD = sql`interval '1 hour'`;
// An auction with only a date can close at any hour of that day, so its reminder comes that morning.
const DATE_ONLY_REMINDER_LEAD = sql`interval '18 hours'`;
// An auction that late bids extend is announced once.
const REMINDER_INTERVAL = sql`interval '20 hours'`;

const MEMBER_SET_IDS = buildMemberSetIds(sql`sets.id`);
const FAVORITED_SETS = sql`sets JOIN favorites ON favorites.set_id = ANY(${MEMBER_SET_IDS})`;

function buildEarlierAlertsSource(kind) {
  return sql`
    FROM notifications
    WHERE notifications.set_id = ANY(${MEMBER_SET_IDS})
      AND notifications.user_id = favorites.user_id AND notifications.kind = ${kind}`;
}

/** A lower bid, as on a relisted auction, is not a lower price. */
function hasPriceDropped({ priceCents, currency, isAuction, previous }) {
  return (
    !isAuction &&
    priceCents !== null &&
    currency === previous.currency &&
    priceCents < previous.priceCents
  );
}

async function recordSelectedNotifications(database, statement, now) {
  const notifications = await queryRows(database, statement);
  if (notifications.length > 0) {
    await runInTransaction(database, (transaction) =>
      recordNotifications(transaction, notifications, now),
    );
  }
}

export function recordPriceDrops({ database, clock }, changedSets) {
  const drops = JSON.stringify(changedSets.filter(hasPriceDropped));
  const statement = sql`
    SELECT DISTINCT favorites.user_id AS "userId", 'price_drop' AS kind, sets.id AS "setId",
      sets.logged_by AS "actorId",
      jsonb_build_object('previousPriceCents', previous -> 'priceCents') AS data
    FROM ${FAVORITED_SETS}
    JOIN json_to_recordset(${drops}) AS drops(id bigint, previous jsonb, "changedAt" timestamptz)
      ON drops.id = sets.id
    WHERE favorites.created_at <= "changedAt" AND sets.price_cents IS DISTINCT FROM (
      SELECT price_cents ${buildEarlierAlertsSource('price_drop')}
      ORDER BY created_at DESC, id DESC LIMIT 1
    )`;
  return recordSelectedNotifications(database, statement, clock.now());
}

export function recordAuctionReminders({ database, clock }) {
  const now = clock.now();
  const statement = sql`
    SELECT DISTINCT favorites.user_id AS "userId", 'auction_ending' AS kind, sets.id AS "setId"
    FROM ${FAVORITED_SETS} JOIN listings ON listings.id = sets.listing_id
    WHERE ${buildAvailableCondition(now)}
      AND sets.auction_ends_at = sets.ends_at AND sets.ends_at < 'infinity'
      AND sets.ends_at BETWEEN ${now} AND ${now}::timestamptz + ${DATE_ONLY_REMINDER_LEAD}
      AND (listings.ends_on_date_only OR sets.ends_at <= ${now}::timestamptz + ${REMINDER_LEAD})
      AND NOT EXISTS (
        SELECT ${buildEarlierAlertsSource('auction_ending')}
          AND notifications.created_at > ${now}::timestamptz - ${REMINDER_INTERVAL}
      )`;
  return recordSelectedNotifications(database, statement, now);
}
