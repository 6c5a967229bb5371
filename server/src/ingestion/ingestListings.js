import { readLastSuccessAt, updateLastSuccessAt } from '../listings/marketplaceQueries.js';
import { createGeocoder } from '../places/geocodeLocations.js';
import { loadTitleReader } from '../titles/loadTitleReader.js';
import { applyObservations } from './applyObservations.js';
import { diffListings } from './diffListings.js';
import { fetchListings } from './fetchListings.js';
import { lookUpListings } from './lookUpListings.js';
import { planLookups } from './planLookups.js';
import { createRunSummary } from './runSummary.js';

/** Fetches one marketplace, writes the differences in `transaction`, and returns the summary. */
export async function ingestListings(services, { adapter, transaction, budget, signal, isRepeat }) {
  const { database, clock, logger } = services;
  const marketplace = adapter.name;
  const { rawListings, isComplete } = await fetchListings(adapter, { signal, budget });
  const summary = createRunSummary({ fetchedCount: rawListings.length, isComplete });

  // The context that every later step takes as `run`.
  const run = {
    database,
    transaction,
    logger,
    adapter,
    marketplace,
    budget,
    signal,
    summary,
    now: clock.now(),
    absentPresence: isComplete && !isRepeat ? 'missed' : 'omitted',
    previousSuccessAt: await readLastSuccessAt(transaction, marketplace),
    titleReader: await loadTitleReader(transaction),
    geocodeLocations: createGeocoder(database),
  };

  const diff = await diffListings(run, rawListings);
  if (adapter.fetchDetail) {
    await lookUpListings(run, await planLookups(run, diff), diff.observations);
  }
  await applyObservations(run, [...diff.observations.values()]);
  await updateLastSuccessAt(transaction, marketplace, run.now);
  return summary;
}
