import { readLastSuccessAt, updateLastSuccessAt } from '../listings/marketplaceQueries.js';
import { loadTitleReader } from '../titles/loadTitleReader.js';
import { applyObservations } from './applyObservations.js';
import { diffListings } from './diffListings.js';
import { fetchListings, indexByExternalId } from './fetchListings.js';
import { lookUpListings } from './lookUpListings.js';
import { createPlaceFinder } from './placeFinder.js';
import { planLookups } from './planLookups.js';
import { createRunSummary, incrementCount } from './runSummary.js';

async function addLookups(run, diff, rawListingsById) {
  const externalIds = await planLookups(run, diff);
  for (const [externalId, detail] of await lookUpListings(run, externalIds, rawListingsById)) {
    const presence = rawListingsById.has(externalId) ? 'seen' : run.absentPresence;
    const observation = diff.observations.get(externalId) ?? { externalId, presence };
    diff.observations.set(externalId, { ...observation, isLookedUp: true, detail });
  }
}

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
    findPlaces: createPlaceFinder(database),
  };

  const rawListingsById = await indexByExternalId(rawListings, (_rawListing, reason) =>
    incrementCount(summary.rejections, reason),
  );
  const diff = await diffListings(run, rawListingsById);
  if (adapter.fetchDetail) {
    await addLookups(run, diff, rawListingsById);
  }
  await applyObservations(run, [...diff.observations.values()]);
  await updateLastSuccessAt(transaction, marketplace, run.now);
  return summary;
}
