import { MISS_COUNT_TO_END, getFeedCutoff, hasEnded } from '@scanline-scout/common/lifecycle.js';
import sql from 'sql-template-tag';
import { queryRows } from '../database/query.js';
import { visitInTimeSlices } from '../listings/batches.js';
import { validateSearchResult } from './validateListing.js';

/** Listings that ended without a lookup and are still in the Feed, and auctions just over. */
function listUncheckedEndings({ transaction, marketplace, now }, limit) {
  return queryRows(
    transaction,
    sql`
      SELECT external_id AS "externalId" FROM listings
      WHERE marketplace = ${marketplace} AND (
        (needs_lookup AND ended_at > ${getFeedCutoff(now)})
        OR (status = 'active' AND auction_ends_at <= ${now})
      )
      ORDER BY ended_at DESC, id LIMIT ${limit}`,
  );
}

/** A failed lookup sets `looked_up_at` too, so that it cannot block the head of this queue. */
function listDetailBacklog({ transaction, marketplace }, limit) {
  return queryRows(
    transaction,
    sql`
      SELECT external_id AS "externalId" FROM listings
      WHERE marketplace = ${marketplace} AND needs_lookup AND ended_at IS NULL
      ORDER BY looked_up_at NULLS FIRST, id LIMIT ${limit}`,
  );
}

/** Returns the first `limit` new or changed results among `observations` that are live CRT sets. */
async function listLiveSets({ titleReader, now }, observations, limit) {
  const liveSets = [];
  await visitInTimeSlices(observations.values(), (observation) => {
    if (liveSets.length < limit && observation.rawListing) {
      const { searchResult } = validateSearchResult(observation.rawListing, titleReader);
      if (
        searchResult &&
        (searchResult.state ?? 'live') === 'live' &&
        !hasEnded(searchResult, now)
      ) {
        liveSets.push(observation);
      }
    }
  });
  return liveSets;
}

function interleaveQueues(queues, roundCount) {
  return Array.from({ length: roundCount }, (_, index) => queues.map((queue) => queue[index]))
    .flat()
    .filter(Boolean);
}

/**
 * Returns the external ids to look up with the rest of the budget. Listings at their last miss
 * come first. The other queues share what remains in turns, so that none of them starves.
 */
export async function planLookups(run, { observations, absentListings }) {
  const { budget, absentPresence, now } = run;
  const limit = budget.getRemainingCount();
  const missedListings = absentPresence === 'missed' ? absentListings : [];
  const omittedListings = absentPresence === 'omitted' ? absentListings : [];

  const sharedQueues = [
    await listUncheckedEndings(run, limit),
    await listLiveSets(run, observations, limit),
    await listDetailBacklog(run, limit),
    omittedListings.toSorted(
      (first, second) => (first.uncheckedSince ?? now) - (second.uncheckedSince ?? now),
    ),
  ];
  const listings = [
    ...missedListings.filter(({ missCount }) => missCount + 1 >= MISS_COUNT_TO_END).slice(0, limit),
    ...interleaveQueues(sharedQueues, limit),
  ];
  return [...new Set(listings.map((listing) => listing.externalId))].slice(0, limit);
}
