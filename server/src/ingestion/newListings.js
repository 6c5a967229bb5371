import { buildListingsInsert } from '../listings/listingQueries.js';
import { EMPTY_LISTING, reconcileListing } from '../listings/reconcileListing.js';
import { allocateSetIds, refreshSets } from '../sets/refreshSets.js';

/** A future `listedAt` would pin the set to the top of the Feed. */
function getListedAt({ listedAt }, { endedAt }, now) {
  return new Date(Math.min(listedAt ?? now, endedAt ?? now));
}

/** Returns the rows of new listings. It does not use the run's transaction. */
export async function prepareNewListings(run, observations) {
  if (observations.length === 0) {
    return [];
  }
  const { database, marketplace, now } = run;
  const setIds = await allocateSetIds(database, observations.length);
  const places = await run.geocodeLocations(
    observations.map(({ searchResult, detail }) => detail?.location ?? searchResult.location),
  );
  return observations.map((observation, index) => {
    const { externalId, searchResult } = observation;
    const { fields } = reconcileListing(EMPTY_LISTING, observation, run);
    return {
      setId: setIds[index],
      marketplace,
      externalId,
      listedAt: getListedAt(searchResult, fields, now),
      firstSeenAt: now,
      initialPriceCents: fields.priceCents,
      initialCurrency: fields.currency,
      initialIsBid: fields.auctionEndsAt !== null,
      ...fields,
      ...places[index],
    };
  });
}

/** Writes the result of `prepareNewListings`. Returns the ids of the sets to check for duplicates. */
export async function insertNewListings({ transaction, summary, now }, listings) {
  if (listings.length === 0) {
    return [];
  }
  const setIds = listings.map((listing) => listing.setId);
  await transaction.query(buildListingsInsert(listings));
  await refreshSets(transaction, setIds, { now });
  summary.newCount += listings.length;
  summary.endedCount += listings.filter((listing) => listing.status !== 'active').length;
  return setIds;
}
