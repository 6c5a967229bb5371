import { getFeedCutoff } from '@scanline-scout/common/lifecycle.js';
import sql from 'sql-template-tag';
import { queryRows } from '../database/query.js';
import { REFRESH_BATCH_SIZE, refreshInBatches } from './refreshInBatches.js';

/** Drops expired sets from the Feed's indexes. Queries already exclude them by the clock. */
function expireEndedSets(services, { signal } = {}) {
  const statement = sql`
    SELECT id FROM sets WHERE in_feed AND ends_at <= ${getFeedCutoff(services.clock.now())}
    LIMIT ${REFRESH_BATCH_SIZE}`;
  return refreshInBatches(services, {
    signal,
    claimBatch: (transaction) => queryRows(transaction, statement),
  });
}

export const setJobs = [{ name: 'expire-ended-sets', run: expireEndedSets }];
