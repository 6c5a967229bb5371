import { hash } from 'node:crypto';
import sql, { raw } from 'sql-template-tag';
import { queryRows } from '../database/query.js';
import { visitInTimeSlices } from '../listings/batches.js';

const CURSOR_PAGE_SIZE = 1000;

function hashListing(rawListing) {
  return hash('sha1', JSON.stringify(rawListing), 'base64url');
}

/** Visits the listings that are live or that the previous fetch returned. */
async function visitTrackedListings({ transaction, marketplace }, visitListing) {
  await transaction.query(sql`
    DECLARE tracked_listings NO SCROLL CURSOR FOR
    SELECT external_id AS "externalId", content_hash AS "contentHash", status = 'active' AS "isLive",
      miss_count AS "missCount",
      CASE WHEN last_seen_at IS NOT NULL THEN greatest(last_seen_at, looked_up_at) END AS "uncheckedSince"
    FROM listings
    WHERE marketplace = ${marketplace} AND (status = 'active' OR last_seen_at IS NULL)`);
  const fetchPage = () =>
    queryRows(transaction, sql`FETCH ${raw(String(CURSOR_PAGE_SIZE))} FROM tracked_listings`);
  let page = await fetchPage();
  while (page.length > 0) {
    [page] = await Promise.all([fetchPage(), visitInTimeSlices(page, visitListing)]);
  }
  await transaction.query('CLOSE tracked_listings');
}

/**
 * Compares a fetch with the stored listings by hash, so that an unchanged listing costs no
 * validation and no write. Returns `observations`, by external id, for the listings that need a
 * write, and `absentListings`, the live ones that the fetch did not return.
 */
export async function diffListings(run, rawListingsById) {
  const { summary, absentPresence } = run;
  const observations = new Map();
  const unchangedIds = new Set();
  const absentListings = [];

  await visitTrackedListings(run, (tracked) => {
    const { externalId, isLive } = tracked;
    const rawListing = rawListingsById.get(externalId);
    const wasInPreviousFetch = tracked.uncheckedSince === null;
    summary.liveCount += isLive ? 1 : 0;

    if (!rawListing) {
      if (isLive) {
        absentListings.push(tracked);
      }
      if (wasInPreviousFetch || absentPresence === 'missed') {
        observations.set(externalId, { externalId, presence: absentPresence });
      }
    } else if (hashListing(rawListing) === tracked.contentHash) {
      unchangedIds.add(externalId);
      if (!wasInPreviousFetch) {
        observations.set(externalId, { externalId, presence: 'seen' });
      }
    }
  });

  await visitInTimeSlices(rawListingsById, ([externalId, rawListing]) => {
    if (!unchangedIds.has(externalId)) {
      const contentHash = hashListing(rawListing);
      observations.set(externalId, { externalId, presence: 'seen', rawListing, contentHash });
    }
  });
  return { observations, absentListings };
}
