import pLimit from 'p-limit';
import { endAuctions } from '../listings/endAuctions.js';
import { registerMarketplace } from '../listings/marketplaceQueries.js';
import { rereadListings } from '../listings/rereadListings.js';
import { suspendMarketplaces } from '../listings/suspendMarketplaces.js';
import { runIngestion } from './runIngestion.js';
import { listSlotStatuses } from './runQueries.js';
import { isRunDue } from './schedule.js';

// Each run holds a PostgreSQL connection, and there can be dozens of shops.
const MAX_CONCURRENT_RUN_COUNT = 8;

async function registerMarketplaces({ database, clock, adapters }) {
  for (const adapter of adapters) {
    await registerMarketplace(database, adapter, clock.now());
  }
}

async function ingestMarketplace(services, adapter, signal) {
  const { database, clock, logger } = services;
  try {
    // The run checks again under its lock. This check saves it a connection on most ticks.
    if (isRunDue(await listSlotStatuses(database, adapter, clock.now()))) {
      await runIngestion(services, adapter, { signal });
    }
  } catch (error) {
    if (signal?.aborted) {
      logger.info({ marketplace: adapter.name }, 'Ingestion aborted by shutdown');
    } else {
      logger.error({ err: error, marketplace: adapter.name }, 'Ingestion failed');
    }
  }
}

function createIngestionJob(name, includesAdapter) {
  async function ingestMarketplaces(services, { signal } = {}) {
    const adapters = services.adapters.filter(includesAdapter);
    await pLimit(MAX_CONCURRENT_RUN_COUNT).map(adapters, (adapter) =>
      ingestMarketplace(services, adapter, signal),
    );
  }
  return { name, run: ingestMarketplaces, runsOnEveryServer: true };
}

export const ingestionJobs = [
  { name: 'register-marketplaces', run: registerMarketplaces, runsOnEveryServer: true },
  { name: 'suspend-marketplaces', run: suspendMarketplaces },
  { name: 'reread-listings', run: rereadListings },
  createIngestionJob('ingest-marketplaces', (adapter) => !adapter.intervalMinutes),
  // A job never overlaps itself, and dozens of slow shops can take longer than a 15-minute slot.
  createIngestionJob('ingest-shops', (adapter) => adapter.intervalMinutes),
  { name: 'end-auctions', run: endAuctions },
];
