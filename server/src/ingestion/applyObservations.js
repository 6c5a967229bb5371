import { splitIntoBatches, visitInTimeSlices } from '../listings/batches.js';
import { findListingKeys } from '../listings/listingQueries.js';
import { insertNewListings, prepareNewListings } from './newListings.js';
import { queueDuplicates } from './queueDuplicates.js';
import { incrementCount } from './runSummary.js';
import { updateStoredListings } from './storedListings.js';
import { validateSearchResult } from './validateListing.js';

function validateAndCount({ titleReader, summary }, rawListing) {
  const validation = validateSearchResult(rawListing, titleReader);
  if (validation.rejectionReason) {
    incrementCount(summary.rejections, validation.rejectionReason);
  } else {
    validation.cleanedFields.forEach((name) => incrementCount(summary.cleanings, name));
  }
  return validation;
}

/** Reads through the pool, so that it can overlap with the transaction's writes. */
async function prepareBatch(run, observations) {
  const externalIds = observations.map((observation) => observation.externalId);
  const storedKeys = await findListingKeys(run.database, run.marketplace, externalIds);
  const newObservations = [];
  const storedObservations = [];

  await visitInTimeSlices(observations, (observation) => {
    const validation = observation.rawListing && validateAndCount(run, observation.rawListing);
    const key = storedKeys.get(observation.externalId);
    const validatedObservation = { key, ...observation, ...validation };
    if (key) {
      storedObservations.push(validatedObservation);
    } else if (validatedObservation.searchResult) {
      newObservations.push(validatedObservation);
    }
  });
  return { newListings: await prepareNewListings(run, newObservations), storedObservations };
}

async function writeBatch(run, { newListings, storedObservations }) {
  return [
    ...(await insertNewListings(run, newListings)),
    ...(await updateStoredListings(run, storedObservations)),
  ];
}

/** Writes `observations` in the run's transaction. Each batch is prepared while the last is written. */
export async function applyObservations(run, observations) {
  const duplicateCandidateIds = [];
  let pendingWrite = Promise.resolve([]);
  for (const batch of splitIntoBatches(observations)) {
    const pendingPreparation = prepareBatch(run, batch);
    // Both settle before either throws: a write that outlived the rollback would autocommit.
    await Promise.allSettled([pendingWrite, pendingPreparation]);
    duplicateCandidateIds.push(...(await pendingWrite));
    run.signal?.throwIfAborted();
    pendingWrite = writeBatch(run, await pendingPreparation);
  }
  duplicateCandidateIds.push(...(await pendingWrite));
  await queueDuplicates(run.transaction, duplicateCandidateIds, run.now);
}
