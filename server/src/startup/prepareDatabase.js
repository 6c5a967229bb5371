import { fileURLToPath } from 'node:url';
import { runner as runMigrations } from 'node-pg-migrate';
import sql from 'sql-template-tag';
import { refreshOutdatedSets } from '../models/refreshOutdatedSets.js';
import { loadStarterCatalog } from '../models/starterCatalog.js';
import { OperatorError } from '../operatorError.js';
import { loadBundledPlaces } from '../places/loadBundledPlaces.js';
import { runInTransaction } from '../database/transaction.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const START_UP_REFRESH_MS = 15_000;

const BUNDLED_DATASETS = [
  { name: 'places', load: loadBundledPlaces },
  { name: 'starter-catalog-2', load: loadStarterCatalog },
];

async function migrateSchema({ database, logger }) {
  const client = await database.connect().catch((error) => {
    throw new OperatorError(
      `Cannot connect to PostgreSQL (${error.message || error.code}). Check DATABASE_URL.`,
    );
  });
  try {
    await runMigrations({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      advisoryLockMode: 'wait',
      // A failed upgrade leaves a database that the previous release can still open.
      singleTransaction: true,
      log: (message) => logger.debug(message),
    });
  } finally {
    client.release();
  }
}

async function loadDatasetOnce({ database, clock, logger }, { name, load }) {
  await runInTransaction(database, async (transaction) => {
    // A second server blocks on this insert until the first has committed the data.
    const { rowCount } = await transaction.query(
      sql`INSERT INTO loaded_datasets (name) VALUES (${name}) ON CONFLICT DO NOTHING`,
    );
    if (rowCount === 1) {
      logger.info({ dataset: name }, 'Loading bundled data');
      await load(transaction, clock.now());
    }
  });
}

/** Applies pending migrations and loads the bundled data. Safe to run from several servers. */
export async function prepareDatabase(services) {
  await migrateSchema(services);
  for (const dataset of BUNDLED_DATASETS) {
    await loadDatasetOnce(services, dataset);
  }
  // A job continues with the older sets of a large database.
  await refreshOutdatedSets(services, { signal: AbortSignal.timeout(START_UP_REFRESH_MS) });
}
