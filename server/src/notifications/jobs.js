import { DAY_MS } from '@scanline-scout/common/durations.js';
import sql from 'sql-template-tag';
import { DELIVERY_CHANNEL } from './recordNotifications.js';
import { sendDuePushes } from './sendPushes.js';

const RETENTION_MS = 90 * DAY_MS;
const DELETE_BATCH_SIZE = 1000;

async function deleteOldNotifications({ database, clock }, { signal }) {
  const cutoff = new Date(clock.now() - RETENTION_MS);
  let rowCount = DELETE_BATCH_SIZE;
  while (rowCount === DELETE_BATCH_SIZE && !signal.aborted) {
    ({ rowCount } = await database.query(sql`
      DELETE FROM notifications WHERE id = ANY(ARRAY(
        SELECT id FROM notifications WHERE created_at < ${cutoff}
        ORDER BY created_at LIMIT ${DELETE_BATCH_SIZE} FOR UPDATE SKIP LOCKED
      ))`));
  }
}

export const notificationJobs = [
  { name: 'send-pushes', run: sendDuePushes, channel: DELIVERY_CHANNEL },
  { name: 'delete-old-notifications', run: deleteOldNotifications },
];
