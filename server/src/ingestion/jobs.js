import { endAuctions } from '../listings/endAuctions.js';
import { disableOtherMarketplaces, enableMarketplaces } from '../listings/marketplaceQueries.js';
import { runIngestion } from './runIngestion.js';
import { listSlotStatuses } from './runQueries.js';
import { isRunDue } from './schedule.js';

async function ingestMarketplace(services, adapter, signal) {
  const { database, clock, logger } = services;
  try {
    // The run checks again under its lock. This check saves it a connection on most ticks.
    if (isRunDue(await listSlotStatuses(database, adapter.name, clock.now()))) {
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

/** Applies the marketplaces in settings, then runs those that are due, concurrently. */
async function ingestMarketplaces(services, { signal } = {}) {
  const { adapters } = services;
  await enableMarketplaces(services);
  await disableOtherMarketplaces(services);
  await Promise.all(adapters.map((adapter) => ingestMarketplace(services, adapter, signal)));
}

export const ingestionJobs = [
  { name: 'ingest-marketplaces', run: ingestMarketplaces },
  { name: 'end-auctions', run: endAuctions },
];
