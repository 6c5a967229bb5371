import { MINUTE_MS } from '@scanline-scout/common/durations.js';
import sql from 'sql-template-tag';
import { queryRows } from '../database/query.js';
import { runInTransaction } from '../database/transaction.js';
import { refreshSets } from '../sets/refreshSets.js';
import { splitIntoBatches } from './batches.js';

// Every server registers its marketplaces each minute. This allows for a restart.
export const SUSPEND_AFTER_MS = 3 * MINUTE_MS;

async function refreshMarketplaceSets({ database, clock }, { name, isEnabled }, signal) {
  const sets = await queryRows(
    database,
    sql`
      SELECT id FROM sets
      WHERE (NOT is_expired OR is_suspended)
        AND id IN (SELECT set_id FROM listings WHERE marketplace = ${name})`,
  );
  for (const setIds of splitIntoBatches(sets.map((set) => set.id))) {
    if (signal?.aborted) {
      return;
    }
    await runInTransaction(database, (transaction) =>
      refreshSets(transaction, setIds, { now: clock.now(), isSilent: true }),
    );
  }
  await database.query(
    sql`UPDATE marketplaces SET needs_refresh = false WHERE name = ${name} AND is_enabled = ${isEnabled}`,
  );
}

/**
 * Suspends the sets of each marketplace that no running server names, and restores those of one
 * that is named again. Nothing is ended.
 */
export async function suspendMarketplaces(services, { signal } = {}) {
  const { database, clock, adapters } = services;
  await database.query(sql`
    UPDATE marketplaces SET is_enabled = false, needs_refresh = true
    WHERE is_enabled AND named_at < ${new Date(clock.now() - SUSPEND_AFTER_MS)}
      AND name <> ALL(${adapters.map((adapter) => adapter.name)})`);
  const marketplaces = await queryRows(
    database,
    sql`SELECT name, is_enabled AS "isEnabled" FROM marketplaces WHERE needs_refresh`,
  );
  for (const marketplace of marketplaces) {
    await refreshMarketplaceSets(services, marketplace, signal);
  }
}
