import sql from 'sql-template-tag';
import { queryFirstRow, queryRows } from '../database/query.js';
import { runInTransaction } from '../database/transaction.js';
import { refreshSets } from '../sets/refreshSets.js';
import { splitIntoBatches } from './batches.js';

/** Takes the marketplace's run lock until `transaction` ends. Returns false if another holds it. */
export async function acquireRunLock(transaction, marketplace) {
  // The transaction idles while the adapter fetches. The limit frees the lock of a frozen server.
  await transaction.query("SET LOCAL idle_in_transaction_session_timeout = '10min'");
  const { isAcquired } = await queryFirstRow(
    transaction,
    sql`SELECT pg_try_advisory_xact_lock(hashtext('ingestion'), hashtext(${marketplace})) AS "isAcquired"`,
  );
  return isAcquired;
}

async function setMarketplaceEnabled(transaction, name, { isEnabled, now }) {
  await transaction.query(
    sql`UPDATE marketplaces SET is_enabled = ${isEnabled} WHERE name = ${name}`,
  );
  const rows = await queryRows(
    transaction,
    sql`
      SELECT id FROM sets
      WHERE (in_feed OR is_suspended OR status = 'active')
        AND id IN (SELECT set_id FROM listings WHERE marketplace = ${name})
      ORDER BY id`,
  );
  for (const batch of splitIntoBatches(rows)) {
    await refreshSets(
      transaction,
      batch.map((row) => row.id),
      { now, isSilent: true },
    );
  }
}

export function listMarketplaces(database) {
  return queryRows(
    database,
    sql`SELECT name, label, attribution, is_enabled AS "isEnabled" FROM marketplaces ORDER BY name`,
  );
}

/** Stores the marketplaces of `adapters`, and returns their suspended sets to the Feed. */
export async function enableMarketplaces({ database, adapters, clock }) {
  const marketplaces = await listMarketplaces(database);
  for (const { name, label, attribution } of adapters) {
    const stored = marketplaces.find((marketplace) => marketplace.name === name);
    if (stored?.label !== label || stored.attribution !== attribution) {
      await database.query(sql`
        INSERT INTO marketplaces (name, label, attribution) VALUES (${name}, ${label}, ${attribution})
        ON CONFLICT (name) DO UPDATE SET label = excluded.label, attribution = excluded.attribution`);
    }
    if (stored && !stored.isEnabled) {
      await runInTransaction(database, (transaction) =>
        setMarketplaceEnabled(transaction, name, { isEnabled: true, now: clock.now() }),
      );
    }
  }
}

/** Suspends the sets of every marketplace that is not among `adapters`. Nothing is ended. */
export async function disableOtherMarketplaces({ database, adapters, clock }) {
  for (const { name, isEnabled } of await listMarketplaces(database)) {
    if (isEnabled && !adapters.some((adapter) => adapter.name === name)) {
      await runInTransaction(database, async (transaction) => {
        // A server with the old settings may be inserting sets. The next tick suspends those too.
        if (await acquireRunLock(transaction, name)) {
          await setMarketplaceEnabled(transaction, name, { isEnabled: false, now: clock.now() });
        }
      });
    }
  }
}

export async function readLastSuccessAt(database, name) {
  const row = await queryFirstRow(
    database,
    sql`SELECT last_success_at AS "lastSuccessAt" FROM marketplaces WHERE name = ${name}`,
  );
  return row?.lastSuccessAt ?? null;
}

export async function updateLastSuccessAt(transaction, name, now) {
  await transaction.query(
    sql`UPDATE marketplaces SET last_success_at = ${now} WHERE name = ${name}`,
  );
}
