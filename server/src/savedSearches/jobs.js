import { HOUR_MS } from '@scanline-scout/common/durations.js';
import sql from 'sql-template-tag';
import { DIGEST_CHANNEL, queueDigests } from './digests.js';

// Long enough for the matcher to finish with the search, and for a request to be retried.
const DELETED_RETENTION_MS = HOUR_MS;

async function purgeDeletedSearches({ database, clock }) {
  const cutoff = new Date(clock.now() - DELETED_RETENTION_MS);
  await database.query(sql`DELETE FROM saved_searches WHERE deleted_at < ${cutoff}`);
}

export const savedSearchJobs = [
  { name: 'queue-search-digests', run: queueDigests, channel: DIGEST_CHANNEL },
  { name: 'purge-deleted-searches', run: purgeDeletedSearches },
];
