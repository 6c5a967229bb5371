import { hash } from 'node:crypto';
import { splitIntoBatches } from '../listings/batches.js';
import { findListings, listTrackedListings } from '../listings/listingQueries.js';
import { markListingsSeen, markListingsUnseen } from '../listings/listingWrites.js';
import { visitInTimeSlices } from '../visitInTimeSlices.js';
import { indexByExternalId } from './fetchListings.js';
import { incrementCount } from './runSummary.js';

/** Maps the external id of every live, lately seen or just fetched listing to its state. */
async function readStoredListings({ connection, marketplace }, fetchedIds) {
  const trackedListings = await listTrackedListings(connection, marketplace);
  const listingsById = new Map(trackedListings.map((listing) => [listing.externalId, listing]));
  const untrackedIds = fetchedIds.filter((externalId) => !listingsById.has(externalId));
  return new Map([...listingsById, ...(await findListings(connection, marketplace, untrackedIds))]);
}

/**
 * Compares a fetch with the stored listings by hash, so that an unchanged one is not read again.
 * - `observations`, by external id: the results that are new or changed, or may revive a listing.
 * - `reappearedListings`: unchanged live ones that the previous run, or this search, did not return.
 * - `absentListings`: those that the fetch did not return.
 */
export async function compareListings(run, { rawListings, searchKeysById }) {
  const rawListingsById = await indexByExternalId(rawListings, (_rawListing, reason) =>
    incrementCount(run.summary.rejections, reason),
  );
  const storedListingsById = await readStoredListings(run, [...rawListingsById.keys()]);
  const observations = new Map();
  const reappearedListings = [];

  await visitInTimeSlices(rawListingsById, ([externalId, rawListing]) => {
    const stored = storedListingsById.get(externalId);
    const contentHash = hash('sha1', JSON.stringify(rawListing), 'base64url');
    const storedKeys = stored?.searchKeys ?? [];
    const searchKeys = [...new Set([...storedKeys, ...(searchKeysById.get(externalId) ?? [])])];
    const hasReappeared = stored?.lastSeenAt !== null || searchKeys.length > storedKeys.length;

    if (contentHash !== stored?.contentHash) {
      observations.set(externalId, {
        externalId,
        stored,
        presence: 'seen',
        searchKeys,
        rawListing,
        contentHash,
      });
    } else if (hasReappeared && stored.isActive) {
      reappearedListings.push({ id: stored.id, searchKeys });
    } else if (hasReappeared) {
      observations.set(externalId, { externalId, stored, presence: 'seen', searchKeys });
    }
  });

  const storedListings = [...storedListingsById.values()];
  run.summary.liveCount = storedListings.filter((listing) => listing.isActive).length;
  const absentListings = storedListings.filter(
    ({ externalId }) => !rawListingsById.has(externalId),
  );
  return { observations, reappearedListings, absentListings };
}

/** Records which listings the run saw. One that it sees every time is never written. */
export async function savePresence(run, { reappearedListings, absentListings }) {
  const { connection, previousSuccessAt, now } = run;
  for (const batch of splitIntoBatches(reappearedListings)) {
    await markListingsSeen(connection, batch);
  }
  const newlyAbsentIds = absentListings.filter(({ lastSeenAt }) => !lastSeenAt).map(({ id }) => id);
  for (const batch of splitIntoBatches(newlyAbsentIds)) {
    await markListingsUnseen(connection, batch, previousSuccessAt ?? now);
  }
}
