import sql from 'sql-template-tag';
import { deleteUserSessions } from '../accounts/sessions.js';
import { banUser } from '../accounts/userQueries.js';
import { hideComment } from '../comments/commentQueries.js';
import { hideMessage } from '../conversations/messageQueries.js';
import { hideEntry } from '../finds/entries.js';
import { refreshSetStatus } from '../finds/setStatus.js';
import { hideSetPhotos } from '../media/photoQueries.js';
import { revertRevision } from '../models/revertRevision.js';
import { awardPoints } from '../points/ledger.js';
import {
  closeConfirmedDuplicateReports,
  closeReport,
  closeSetReports,
  closeTargetReports,
} from '../reports/reportQueries.js';
import { lockSet } from '../sets/setQueries.js';
import { mergeSets } from './mergeSets.js';

// An action takes a `context`, `{transaction, moderator, now}`, and a queue item. It also closes
// the other reports that it resolves. It may return `{hiddenMessage, bannedUserId}`, which the
// caller publishes to sockets after the commit.

async function hideReportedComment(context, comment) {
  await hideComment(context.transaction, { commentId: comment.id, now: context.now });
  await closeTargetReports(context, 'comment', comment.id);
}

async function hideReportedMessage(context, message) {
  const { transaction, now } = context;
  const hiddenMessage = await hideMessage(transaction, { messageId: message.id, now });
  await closeTargetReports(context, 'message', message.id);
  return { hiddenMessage };
}

async function hideReportedSet(context, set) {
  const { transaction, now } = context;
  await transaction.query(sql`UPDATE sets SET hidden_at = ${now} WHERE id = ${set.id}`);
  await hideSetPhotos(transaction, set.id);
  await closeSetReports(context, set.id);
}

async function hideReportedEntry(context, entry) {
  const { transaction, now } = context;
  const setId = await lockSet(transaction, entry.setId);
  await hideEntry(transaction, { eventId: entry.id, now });
  await refreshSetStatus(context, setId);
  await closeTargetReports(context, 'entry', entry.id);
}

async function revertReportedRevision(context, revision, { shouldHide }) {
  const { transaction, moderator, now } = context;
  await revertRevision(transaction, { revisionId: revision.id, user: moderator, now, shouldHide });
  await closeTargetReports(context, 'revision', revision.id);
}

const HIDE_HANDLERS = {
  comment: hideReportedComment,
  message: hideReportedMessage,
  set: hideReportedSet,
  entry: hideReportedEntry,
  revision: (context, revision) => revertReportedRevision(context, revision, { shouldHide: true }),
};

function hideTarget(context, { targetType, target }) {
  return HIDE_HANDLERS[targetType](context, target);
}

function revertTarget(context, { target }) {
  return revertReportedRevision(context, target, { shouldHide: false });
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
  await deleteUserSessions(transaction, bannedUserId);
  await closeReport(context, report.id, 'actioned');
  await closeTargetReports(context, 'user', bannedUserId);
  return { ...hideResult, bannedUserId };
}

async function mergeReportedSets(context, { target, duplicateOf }) {
  const { transaction, now } = context;
  const setId = await mergeSets(transaction, { duplicate: target, original: duplicateOf, now });
  const confirmedReports = await closeConfirmedDuplicateReports(context, setId);

  // Keyed by reporter: flagging the pair from both of its sets is rewarded once.
  const awardsByReporter = new Map(
    confirmedReports
      .filter((report) => report.reporterId)
      .map(({ id, reporterId }) => [reporterId, { userId: reporterId, refId: id }]),
  );
  const awards = [...awardsByReporter.values()];
  await awardPoints(transaction, { reason: 'duplicate_flag_confirmed', awards, now });
}

export const ACTION_HANDLERS = {
  dismiss: dismissReport,
  hide: hideTarget,
  revert: revertTarget,
  ban: banAuthor,
  merge: mergeReportedSets,
};
