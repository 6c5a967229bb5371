import sql from 'sql-template-tag';
import { queryRows } from '../database/query.js';
import { buildAvailableCondition, buildSurvivingSetJoin } from '../notifications/referencedSets.js';
import { matchChanges } from '../savedSearches/matchChanges.js';
import { recordPriceDrops } from './favoriteAlerts.js';

const CHANGE_BATCH_SIZE = 250;

async function listOldestChangeIds(database) {
  const changes = await queryRows(
    database,
    sql`SELECT id FROM set_changes ORDER BY id LIMIT ${CHANGE_BATCH_SIZE}`,
  );
  return changes.map(({ id }) => id);
}

/** Reads the available sets of `changeIds`, with their price before the first of those changes. */
function readChangedSets(database, changeIds, now) {
  return queryRows(
    database,
    sql`
      SELECT DISTINCT ON (sets.id) sets.id, sets.price_cents AS "priceCents", sets.currency,
        sets.auction_ends_at IS NOT NULL AS "isAuction", sets.logged_by AS "loggedBy",
        queued_at AS "changedAt",
        json_build_object('priceCents', previous -> 'price_cents', 'currency', previous -> 'currency')
          AS previous
      FROM set_changes
      ${buildSurvivingSetJoin(sql`set_changes.set_id`)}
      WHERE set_changes.id = ANY(${changeIds}::bigint[]) AND ${buildAvailableCondition(now)}
      ORDER BY sets.id, set_changes.id`,
  );
}

/** Empties the queue of set changes. An interrupted batch stays queued and is safe to repeat. */
export async function processSetChanges(services, { signal }) {
  const { database, clock } = services;
  let changeIds = await listOldestChangeIds(database);
  while (changeIds.length > 0) {
    const changedSets = await readChangedSets(database, changeIds, clock.now());
    if (changedSets.length > 0) {
      // Favorites come first, so that a search does not announce the same price again.
      await recordPriceDrops(services, changedSets);
      await matchChanges(services, { changeIds, changedSets, signal });
    }
    if (signal.aborted) {
      return;
    }
    await database.query(sql`DELETE FROM set_changes WHERE id = ANY(${changeIds}::bigint[])`);
    changeIds = await listOldestChangeIds(database);
  }
}
