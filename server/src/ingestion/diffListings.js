import sql from 'sql-template-tag';
import { queryRows } from '../database/query.js';
import { visitInTimeSlices } from '../listings/batches.js';
import { indexByExternalId } from './fetchListings.js';
import { hashListing } from './hashListing.js';
import { incrementCount } from './runSummary.js';

const CURSOR_PAGE_SIZE = 1000;

/** Visits the listings that are live or that the previous fetch returned. */
async function visitTrackedListings({ transaction, marketplace }, visitListing) {
  // The last three columns are NULL for most rows, and a NULL costs nothing to parse.
  await transaction.query(sql`
    DECLARE tracked_listings NO SCROLL CURSOR FOR
    SELECT external_id AS "externalId", content_hash AS "contentHash", ended_at AS "endedAt",
      nullif(miss_count, 0) AS "missCount",
      CASE WHEN last_seen_at IS NOT NULL THEN greatest(last_seen_at, looked_up_at) END AS "uncheckedSince"
    FROM listings
    WHERE marketplace = ${marketplace} AND (status = 'active' OR last_seen_at IS NULL)`);
  const fetchPage = () => queryRows(transaction, `FETCH ${CURSOR_PAGE_SIZE} FROM tracked_listings`);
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
export async function diffListings(run, rawListings) {
  const { summary, absentPresence } = run;
  const unmatchedListings = await indexByExternalId(rawListings, (_rawListing, reason) =>
    incrementCount(summary.rejections, reason),
  );
  const observations = new Map();
  const absentListings = [];

  await visitTrackedListings(
    run,
    ({ externalId, contentHash, endedAt, missCount, uncheckedSince }) => {
      const rawListing = unmatchedListings.get(externalId);
      const wasInPreviousFetch = uncheckedSince === null;
      summary.liveCount += endedAt === null ? 1 : 0;

      if (!rawListing) {
        if (endedAt === null) {
          absentListings.push({ externalId, missCount: missCount ?? 0, uncheckedSince });
        }
        if (wasInPreviousFetch || absentPresence === 'missed') {
          observations.set(externalId, { externalId, presence: absentPresence });
        }
      } else if (hashListing(rawListing) === contentHash) {
        unmatchedListings.delete(externalId);
        if (!wasInPreviousFetch) {
          observations.set(externalId, { externalId, presence: 'seen' });
        }
      }
    },
  );

  await visitInTimeSlices(unmatchedListings, ([externalId, rawListing]) => {
    const contentHash = hashListing(rawListing);
    observations.set(externalId, { externalId, presence: 'seen', rawListing, contentHash });
  });
  return { observations, absentListings };
}
