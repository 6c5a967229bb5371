import { visitInTimeSlices } from '../listings/batches.js';
import {
  buildEndingEvent,
  buildListedEvent,
  insertListingEvents,
} from '../listings/listingEvents.js';
import { allocateListingKeys, insertListings } from '../listings/listingQueries.js';
import { EMPTY_LISTING, reconcileListing } from '../listings/reconcileListing.js';
import { buildSearchTokens } from '../sets/searchText.js';
import { insertSets } from './setWrites.js';

/** A future `listedAt` would pin the set to the top of the Feed. */
function getListedAt({ listedAt }, { endedAt }, now) {
  return new Date(Math.min(listedAt ?? now, endedAt ?? now));
}

function buildSet(listing, { titleReading, place, listedAt }) {
  const { brand, type, model } = titleReading;
  const { title } = listing;
  return {
    id: listing.setId,
    listingId: listing.id,
    title,
    brand,
    type,
    modelId: model?.id,
    searchTokens: buildSearchTokens({ title, brand, modelNumber: model?.modelNumber }),
    priceCents: listing.priceCents,
    currency: listing.currency,
    shipsTo: listing.shipsTo,
    status: listing.status,
    auctionEndsAt: listing.auctionEndsAt,
    endedAt: listing.endedAt,
    listedAt,
    ...place,
  };
}

/** Builds the `{sets, listings, events}` of new listings. It does not use the run's transaction. */
export async function buildNewRows(run, observations) {
  const { database, marketplace, now } = run;
  const keys = await allocateListingKeys(database, observations.length);
  const places = await run.findPlaces(
    observations.map(({ searchResult, detail }) => detail?.location ?? searchResult.location),
  );
  const rows = { sets: [], listings: [], events: [] };

  await visitInTimeSlices(observations.entries(), ([index, observation]) => {
    const { externalId, searchResult, titleReading } = observation;
    const { fields } = reconcileListing(EMPTY_LISTING, observation, run);
    const { id, setId } = keys[index];
    const listing = { id, setId, marketplace, externalId, ...fields };
    const listedAt = getListedAt(searchResult, listing, now);
    rows.listings.push(listing);
    rows.sets.push(buildSet(listing, { titleReading, place: places[index], listedAt }));
    rows.events.push(buildListedEvent(listing, listedAt));
    if (listing.status !== 'active') {
      rows.events.push(buildEndingEvent(listing, listedAt));
    }
  });
  return rows;
}

/** Writes the result of `buildNewRows`. Returns the ids of the sets to check for duplicates. */
export async function insertNewRows(run, { sets, listings, events }) {
  if (sets.length === 0) {
    return [];
  }
  const { transaction, summary } = run;
  await insertSets(transaction, sets, run);
  await insertListings(transaction, listings);
  await insertListingEvents(transaction, events);
  summary.newCount += sets.length;
  summary.endedCount += sets.filter((set) => set.status !== 'active').length;
  return sets.filter((set) => set.modelId).map((set) => set.id);
}
