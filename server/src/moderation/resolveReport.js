import { SOCKET_EVENTS } from '@scanline-scout/common/schemas/conversations.js';
import sql from 'sql-template-tag';
import { publishMessage } from '../conversations/messageEvents.js';
import { runInTransaction } from '../database/transaction.js';
import { ApiError, createNotFoundError } from '../http/apiError.js';
import { findReport } from '../reports/reportQueries.js';
import { ACTION_HANDLERS } from './actions.js';
import { buildQueueItems } from './queueItems.js';

async function applyAction(context, { reportId, action }) {
  const { transaction, now } = context;
  // One action can close several reports, so moderators' actions run one at a time.
  await transaction.query(sql`SELECT pg_advisory_xact_lock(hashtext('moderation'))`);

  const report = await findReport(transaction, reportId);
  if (!report) {
    throw createNotFoundError('report');
  }
  if (report.status !== 'open') {
    throw new ApiError(409, 'already_resolved', 'This report has already been resolved.');
  }
  const [queueItem] = await buildQueueItems(transaction, [report], now);
  if (!queueItem.actions.includes(action)) {
    throw new ApiError(409, 'action_unavailable', "That action doesn't apply to this report.");
  }
  return ACTION_HANDLERS[action](context, queueItem);
}

/** Applies `action` to the open report `reportId`, as `moderator`. */
export async function resolveReport(services, { reportId, action, moderator }) {
  const { database, clock, realtime } = services;
  const result = await runInTransaction(database, (transaction) =>
    applyAction({ transaction, moderator, now: clock.now() }, { reportId, action }),
  );
  if (result?.bannedUserId) {
    realtime.disconnectUser(result.bannedUserId);
  }
  if (result?.hiddenMessage) {
    await publishMessage(services, SOCKET_EVENTS.messageUpdate, result.hiddenMessage);
  }
}
