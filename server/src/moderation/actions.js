import { banUser, unbanUser } from '../accounts/userQueries.js';
import { mergeSets, unmergeSets } from '../merges/mergeSets.js';
import { revertRevision } from '../models/revertRevision.js';
import { awardPoints, revokePoints } from '../points/ledger.js';
import {
  closeConfirmedDuplicateReports,
  closeReport,
  closeSetReports,
  closeTargetReports,
} from '../reports/reportQueries.js';
import { updateTargetVisibility } from './targetVisibility.js';

// `context` is `{transaction, moderator, actionId, now}`. `apply` takes a queue item, and also closes
// the other reports that it resolves. `undo` takes a log item and the reports that it closed. Either
// may return `{changedMessage, bannedUserId}`, which are published to sockets after the commit.

const MERGE_POINTS_REASON = 'duplicate_flag_confirmed';

async function hideTarget(context, { targetType, target }) {
  await (targetType === 'set'
    ? closeSetReports(context, target.id)
    : closeTargetReports(context, targetType, target.id));
  return updateTargetVisibility(context, { targetType, targetId: target.id, isHidden: true });
}

function unhideTarget(context, { targetType, targetId }) {
  return updateTargetVisibility(context, { targetType, targetId, isHidden: false });
}

async function revertTarget(context, { target }) {
  const { transaction, moderator, now } = context;
  await revertRevision(transaction, { revisionId: target.id, user: moderator, now });
  await closeTargetReports(context, 'revision', target.id);
}

async function dismissReport(context, report) {
  await closeReport(context, report.id, 'dismissed');
}

/** A ban closes the report, so it also hides the reported content. */
async function banAuthor(context, report) {
  const { transaction, now } = context;
  const bannedUserId = report.author.id;
  const hideResult = report.actions.includes('hide') ? await hideTarget(context, report) : null;
  await banUser(transaction, bannedUserId, now);
  await closeReport(context, report.id, 'actioned');
  await closeTargetReports(context, 'user', bannedUserId);
  return { ...hideResult, bannedUserId };
}

async function unbanAuthor(context, logItem) {
  if (logItem.author) {
    await unbanUser(context.transaction, logItem.author.id);
  }
  return logItem.hidesTarget ? unhideTarget(context, logItem) : null;
}

async function mergeReportedSets(context, { target, duplicateOf }) {
  const { transaction, now } = context;
  const setId = await mergeSets(context, { duplicate: target, original: duplicateOf });
  const confirmedReports = await closeConfirmedDuplicateReports(context, setId);

  // Keyed by reporter: flagging the pair from both of its sets is rewarded once.
  const awardsByReporter = new Map(
    confirmedReports
      .filter((report) => report.reporterId)
      .map(({ id, reporterId }) => [reporterId, { userId: reporterId, refId: id }]),
  );
  const awards = [...awardsByReporter.values()];
  await awardPoints(transaction, { reason: MERGE_POINTS_REASON, awards, now });
}

async function undoMerge(context, _logItem, reports) {
  await unmergeSets(context);
  for (const report of reports) {
    await revokePoints(context.transaction, { reason: MERGE_POINTS_REASON, refId: report.id });
  }
}

export const ACTIONS = {
  dismiss: { apply: dismissReport },
  hide: { apply: hideTarget, undo: unhideTarget },
  revert: { apply: revertTarget },
  ban: { apply: banAuthor, undo: unbanAuthor },
  merge: { apply: mergeReportedSets, undo: undoMerge },
};
