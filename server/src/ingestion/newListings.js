import sql from 'sql-template-tag';
import { runInNextTurn, visitInTimeSlices } from '../listings/batches.js';
import {
  buildEndingEvent,
  buildEventsInsert,
  buildListedEvent,
} from '../listings/listingEvents.js';
import { allocateListingKeys, buildListingsInsert } from '../listings/listingQueries.js';
import { EMPTY_LISTING, reconcileListing } from '../listings/reconcileListing.js';
import { buildSearchTokens } from '../sets/searchText.js';
import { buildSetsInsert } from './setWrites.js';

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

async function buildRows(run, observations) {
  const { database, marketplace, now } = run;
  const keys = await allocateListingKeys(database, observations.length);
  const places = await run.geocodeLocations(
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

/**
 * Returns the `sets` of new listings, and the one `statement` that inserts them with their listings,
 * events and alert candidates. It does not use the run's transaction.
 */
export async function prepareNewListings(run, observations) {
  if (observations.length === 0) {
    return { sets: [] };
  }
  const { sets, listings, events } = await buildRows(run, observations);
  // Each builder serializes a whole batch, so each gets its own turn of the event loop.
  const setsInsert = await runInNextTurn(() => buildSetsInsert(sets, run));
  const listingsInsert = await runInNextTurn(() => buildListingsInsert(listings));
  const eventsInsert = await runInNextTurn(() => buildEventsInsert(events));
  const statement = sql`
    WITH new_sets AS (${setsInsert} RETURNING id, status),
      new_listings AS (${listingsInsert}),
      new_events AS (${eventsInsert})
    INSERT INTO alert_candidates (set_id, queued_at)
    SELECT id, ${run.now} FROM new_sets WHERE status = 'active'`;
  return { sets, statement };
}

/** Writes the result of `prepareNewListings`. Returns the ids of the sets to check for duplicates. */
export async function insertNewListings({ transaction, summary }, { sets, statement }) {
  if (sets.length === 0) {
    return [];
  }
  await transaction.query(statement);
  summary.newCount += sets.length;
  summary.endedCount += sets.filter((set) => set.status !== 'active').length;
  return sets.filter((set) => set.modelId).map((set) => set.id);
}
