import { getFeedCutoff } from '@scanline-scout/common/lifecycle.js';
import sql from 'sql-template-tag';

/** Drops expired sets from the Feed's indexes. Queries already exclude them by the clock. */
async function expireEndedSets({ database, clock }) {
  await database.query(sql`
    UPDATE sets SET expired_ended_at = ended_at
    WHERE id IN (
      SELECT id FROM sets WHERE in_feed AND ended_at <= ${getFeedCutoff(clock.now())}
      FOR NO KEY UPDATE SKIP LOCKED
    )`);
}

async function deleteOldWatermarks({ database }) {
  await database.query(sql`
    DELETE FROM set_id_watermarks WHERE set_id < (SELECT max(set_id) FROM set_id_watermarks)`);
}

export const setJobs = [
  { name: 'expire-ended-sets', run: expireEndedSets },
  { name: 'delete-old-watermarks', run: deleteOldWatermarks },
];
