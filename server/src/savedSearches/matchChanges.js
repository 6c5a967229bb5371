import pLimit from 'p-limit';
import sql from 'sql-template-tag';
import { runInTransaction } from '../database/transaction.js';
import { recordNotifications } from '../notifications/recordNotifications.js';
import { DIGEST_CHANNEL } from './digests.js';
import { refreshFilterValues } from './filterValues.js';
import {
  buildSetScope,
  insertMatches,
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
async function recordMatches(transaction, candidates, { setsById, now }) {
  const lastAlerts = await listLastAlerts(transaction, candidates);
  const alertsByPair = new Map(lastAlerts.map((alert) => [getPairKey(alert), alert]));
  const notifications = candidates.flatMap(({ userId, setId }) => {
    const set = setsById.get(setId);
    const lastAlert = alertsByPair.get(getPairKey({ userId, setId }));
    const previousPriceCents = lastAlert && getUndercutPrice(set, lastAlert);
    if (lastAlert && previousPriceCents === null) {
      return [];
    }
    const data = { previousPriceCents };
    return { userId, kind: 'search_match', setId, actorId: set.loggedBy, data };
  });
  for (const alert of await recordNotifications(transaction, notifications, now)) {
    alertsByPair.set(getPairKey(alert), alert);
  }

  const matches = candidates.flatMap((candidate) => {
    const notificationId = alertsByPair.get(getPairKey(candidate))?.id;
    return notificationId
      ? [...new Set(candidate.searchIds)].map((searchId) => ({ searchId, notificationId }))
      : [];
  });
  await insertMatches(transaction, matches, { mayExist: lastAlerts.length > 0, now });
  await transaction.query(sql`SELECT pg_notify(${DIGEST_CHANNEL}, '')`);
}

async function recordCandidates({ database, clock }, allCandidates, setsById) {
  // A set that was merged during this run has queued a change of its own.
  const candidates = allCandidates.filter(({ setId }) => setsById.has(setId));
  for (let index = 0; index < candidates.length; index += CANDIDATES_PER_TRANSACTION) {
    const batch = candidates.slice(index, index + CANDIDATES_PER_TRANSACTION);
    await runInTransaction(database, (transaction) =>
      recordMatches(transaction, batch, { setsById, now: clock.now() }),
    );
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
  await runInTransaction(database, (transaction) =>
    withdrawMatches(transaction, buildSetScope(setIds)),
  );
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
