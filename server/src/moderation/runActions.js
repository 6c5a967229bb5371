import { SOCKET_EVENTS } from '@scanline-scout/common/schemas/conversations.js';
import { publishMessage } from '../conversations/messageEvents.js';
import { runInTransaction } from '../database/transaction.js';
import { ApiError, createNotFoundError } from '../http/apiError.js';
import { recordNotifications } from '../notifications/recordNotifications.js';
import { dismissActionReports, findReport } from '../reports/reportQueries.js';
import { lockAllSets } from '../sets/setLocks.js';
import { findLogItem, insertLogItem, markActionUndone } from './actionLog.js';
import { ACTIONS } from './actions.js';
import { buildQueueItems } from './queueItems.js';

/** Runs `operation(context)` alone: it can close several reports and regroup sets. */
async function runModeration(services, moderator, operation) {
  const { database, clock, realtime } = services;
  const result = await runInTransaction(database, async (transaction) => {
    await lockAllSets(transaction);
    return operation({ transaction, moderator, now: clock.now() });
  });
  if (result?.bannedUserId) {
    realtime.disconnectUser(result.bannedUserId);
  }
  if (result?.changedMessage) {
    await publishMessage(services, SOCKET_EVENTS.messageUpdate, result.changedMessage);
  }
}

async function notifyAuthors({ transaction, moderator, now }, queueItem, action) {
  const { targetType, target, duplicateOf, author } = queueItem;
  const notifications = [...new Set([author?.id, duplicateOf?.loggedBy])].map((userId) => ({
    userId,
    kind: 'moderation',
    actorId: moderator.id,
    setId: targetType === 'set' ? target.id : target.setId,
    data: {
      action,
      targetType,
      modelId: targetType === 'revision' ? target.modelId : undefined,
      conversationId: target.conversationId,
    },
  }));
  await recordNotifications(transaction, notifications, now);
}

/** Applies `action` to the open report `reportId`. The moderator's own retry changes nothing. */
export function resolveReport(services, { reportId, action, moderator }) {
  return runModeration(services, moderator, async (context) => {
    const { transaction, now } = context;
    const report = await findReport(transaction, reportId);
    if (!report) {
      throw createNotFoundError('report');
    }
    if (report.status !== 'open') {
      const logItem = await findLogItem(transaction, report.actionId);
      if (logItem?.action === action && logItem.moderator?.id === moderator.id) {
        return null;
      }
      throw new ApiError(409, 'already_resolved', 'This report has already been resolved.');
    }
    const [queueItem] = await buildQueueItems(transaction, [report], now);
    if (!queueItem.actions.includes(action)) {
      throw new ApiError(409, 'action_unavailable', "That action doesn't apply to this report.");
    }

    if (action !== 'dismiss' && queueItem.target) {
      await notifyAuthors(context, queueItem, action);
    }
    const actionId = await insertLogItem(context, queueItem, action);
    return ACTIONS[action].apply({ ...context, actionId }, queueItem);
  });
}

/** Undoes a hide, a ban or a merge. Repeating it changes nothing. */
export function undoAction(services, { actionId, moderator }) {
  return runModeration(services, moderator, async (baseContext) => {
    const context = { ...baseContext, actionId };
    const logItem = await findLogItem(context.transaction, actionId);
    if (!logItem) {
      throw createNotFoundError('action');
    }
    const { undo } = ACTIONS[logItem.action];
    if (!undo) {
      throw new ApiError(409, 'action_unavailable', "That action can't be undone.");
    }
    if (logItem.undoneAt) {
      return null;
    }
    await markActionUndone(context);
    return undo(context, logItem, await dismissActionReports(context));
  });
}
