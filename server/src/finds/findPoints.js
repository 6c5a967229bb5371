import { DAY_MS } from '@scanline-scout/common/durations.js';
import sql from 'sql-template-tag';
import { queryFirstRow } from '../database/query.js';
import { awardPoints, revokePoints } from '../points/ledger.js';

const REASON = 'find_logged';
const MAX_REWARDED_FINDS_PER_DAY = 10;

/** Counts over the last 24 hours, so that the limit holds for a day in any time zone. */
export async function awardFindPoint({ transaction, user, now }, find) {
  const { rewardedCount } = await queryFirstRow(
    transaction,
    sql`
      SELECT count(*)::integer AS "rewardedCount" FROM point_entries
      WHERE user_id = ${user.id} AND reason = ${REASON} AND at > ${new Date(now - DAY_MS)}`,
  );
  if (rewardedCount < MAX_REWARDED_FINDS_PER_DAY) {
    const awards = [{ userId: user.id, refId: find.setId }];
    await awardPoints(transaction, { reason: REASON, awards, now });
  }
}

/** Includes the logger's own link points, or logging, linking and deleting would pay every time. */
export async function revokeFindPoints({ transaction, user }, find) {
  await revokePoints(transaction, { reason: REASON, refId: find.setId });
  await revokePoints(transaction, { reason: 'set_link', refId: find.setId, userId: user.id });
}
