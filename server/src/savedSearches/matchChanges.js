import pLimit from 'p-limit';
import { runInTransaction } from '../database/transaction.js';
import { recordNotifications } from '../notifications/recordNotifications.js';
import { queueSearches } from './digests.js';
import { refreshFilterValues } from './filterValues.js';
import {
  addMatchedSearches,
  buildSetScope,
  listCheaperCandidates,
  listEnteringCandidates,
  listLastAlerts,
  listUserRanges,
  withdrawMatches,
} from './matchQueries.js';

// One statement compares this many sets and searches, so the first matches are stored early.
const PAIRS_PER_STATEMENT = 250_000;
// Ranges share no user, so they cannot store the same match.
const CONCURRENT_RANGE_COUNT = 3;
const CANDIDATES_PER_TRANSACTION = 2000;
// Matches that a crash loses are found again: their changes are dequeued by a later, durable commit.
const UNFLUSHED_COMMIT = { beginStatement: 'BEGIN; SET LOCAL synchronous_commit = off' };

function getPairKey({ userId, setId }) {
  return `${userId}:${setId}`;
}

/** Returns the price of `lastAlert` when `set` has fallen a fifth or more below it, or else null. */
function getUndercutPrice(set, lastAlert) {
  const { priceCents, currency } = lastAlert.priceCents === null ? set.previous : lastAlert;
  const isComparable = priceCents > 0 && set.priceCents !== null && set.currency === currency;
  return isComparable && set.priceCents * 5 <= priceCents * 4 ? priceCents : null;
}

/** A user is told of a set once, whichever searches it meets, and then only when its price falls. */
async function recordMatches({ database, clock }, candidates, setsById) {
  const lastAlerts = await listLastAlerts(database, candidates);
  const alertsByPair = new Map(lastAlerts.map((alert) => [getPairKey(alert), alert]));
  const notifications = [];
  const additions = [];
  for (const candidate of candidates) {
    const set = setsById.get(candidate.setId);
    const lastAlert = alertsByPair.get(getPairKey(candidate));
    const previousPriceCents = lastAlert && getUndercutPrice(set, lastAlert);
    if (lastAlert && previousPriceCents === null) {
      additions.push({ id: lastAlert.id, searchIds: candidate.searchIds });
    } else {
      const data = lastAlert && { previousPriceCents };
      notifications.push({ ...candidate, kind: 'search_match', actorId: set.loggedBy, data });
    }
  }

  if (additions.length > 0) {
    await addMatchedSearches(database, additions);
  }
  const searchIds = new Set(candidates.flatMap((candidate) => candidate.searchIds));
  const storeMatches = async (transaction) => {
    await recordNotifications(transaction, notifications, clock.now());
    await queueSearches(transaction, [...searchIds], clock.now());
  };
  await runInTransaction(database, storeMatches, UNFLUSHED_COMMIT);
}

async function recordCandidates(services, allCandidates, setsById) {
  // A set that was merged during this run has queued a change of its own.
  const candidates = allCandidates.filter(({ setId }) => setsById.has(setId));
  for (let index = 0; index < candidates.length; index += CANDIDATES_PER_TRANSACTION) {
    const batch = candidates.slice(index, index + CANDIDATES_PER_TRANSACTION);
    await recordMatches(services, batch, setsById);
  }
}

/**
 * Matches the changes `changeIds` against every search. The joins take no locks and the writes are
 * short, so no request waits for them. Repeating a run stores nothing twice.
 */
export async function matchChanges(services, { changeIds, changedSets, signal }) {
  const { database, clock } = services;
  const setsById = new Map(changedSets.map((set) => [set.id, set]));
  const setIds = [...setsById.keys()];
  await refreshFilterValues(database);
  await withdrawMatches(database, buildSetScope(setIds));
  const cheaperCandidates = await listCheaperCandidates(database, setIds, clock.now());
  await recordCandidates(services, cheaperCandidates, setsById);

  const searchCount = Math.ceil(PAIRS_PER_STATEMENT / changeIds.length);
  const limitRanges = pLimit(CONCURRENT_RANGE_COUNT);
  const runs = (await listUserRanges(database, searchCount)).map((range) =>
    limitRanges(async () => {
      if (!signal.aborted) {
        const scope = { ...range, changeIds, now: clock.now() };
        await recordCandidates(services, await listEnteringCandidates(database, scope), setsById);
      }
    }),
  );
  // A failure must not end the job, and so release its lock, while other ranges are being written.
  await Promise.allSettled(runs);
  await Promise.all(runs);
}
