import { runInClientTransaction } from '../database/transaction.js';
import { splitIntoBatches } from '../listings/batches.js';
import { readLastSuccessAt, updateLastSuccessAt } from '../listings/marketplaceQueries.js';
import { saveObservations } from '../listings/saveObservations.js';
import { createGeocoder } from '../places/geocodeLocations.js';
import { loadTitleReader } from '../titles/loadTitleReader.js';
import { addMisses, withdrawRefutedMisses } from './absences.js';
import { compareListings, savePresence } from './compareListings.js';
import { fetchListings } from './fetchListings.js';
import { lookUpListings } from './lookUpListings.js';
import { planLookups } from './planLookups.js';
import { queueDuplicates } from './queueDuplicates.js';
import { readTitles } from './readTitles.js';
import { findRelists, linkRelists } from './relists.js';
import { countChanges, createRunSummary } from './runSummary.js';
import { listSearches, saveSearches } from './searchQueries.js';

/** Each batch commits with its sets, so a merge waits for one at most, and a crash loses no more. */
async function storeObservations(run, observations) {
  // A relist is stored before its predecessor's ending, so that their set stays live throughout.
  const newFirst = [...observations.values()].sort(
    (first, second) => Boolean(first.stored) - Boolean(second.stored),
  );
  for (const batch of splitIntoBatches(newFirst)) {
    run.signal?.throwIfAborted();
    await runInClientTransaction(run.connection, async (transaction) => {
      const changes = await saveObservations(transaction, batch, run);
      await queueDuplicates(
        transaction,
        changes.map(({ after }) => after.setId),
        run.now,
      );
      countChanges(run.summary, changes);
    });
  }
}

/** Runs one cycle of one marketplace on `connection`, and returns its summary. */
export async function ingestListings(services, { adapter, connection, budget, signal, isRepeat }) {
  const { clock, logger } = services;
  const marketplace = adapter.name;
  const storedSearches = await listSearches(connection, marketplace);
  const fetched = await fetchListings(adapter, {
    storedSearches,
    signal,
    budget,
    now: clock.now(),
  });

  // The context that every later step takes as `run`.
  const run = {
    connection,
    logger,
    adapter,
    marketplace,
    budget,
    signal,
    isRepeat,
    now: clock.now(),
    summary: createRunSummary(fetched),
    previousSuccessAt: await readLastSuccessAt(connection, marketplace),
    titleReader: await loadTitleReader(connection),
    geocodeLocations: createGeocoder(connection),
  };

  const comparison = await compareListings(run, fetched);
  const { observations } = comparison;
  await savePresence(run, comparison);
  await readTitles(run, observations);
  const absences = addMisses(run, comparison, fetched.searches);
  const relists = await findRelists(run, observations, absences);
  if (adapter.fetchDetail) {
    const externalIds = await planLookups(run, { observations, absences, relists });
    await lookUpListings(run, externalIds, observations);
    withdrawRefutedMisses(run, observations, absences);
  }
  await linkRelists(run, relists, observations);

  await storeObservations(run, observations);
  // The sweeps move on only now, so that the retry of a crashed run reads the same pages.
  await runInClientTransaction(connection, async (transaction) => {
    await saveSearches(transaction, marketplace, fetched.searches);
    await updateLastSuccessAt(transaction, marketplace, run.now);
  });
  return run.summary;
}
