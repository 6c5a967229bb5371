import { isSameFieldValue } from '@scanline-scout/common/modelFields.js';
import { traceChange } from './changeTracing.js';

// `history` is all revisions of one model, hidden ones included, newest first.

function splitHistory(history, revisionId) {
  const index = history.findIndex((revision) => revision.id === revisionId);
  return {
    laterRevisions: history.slice(0, index),
    revision: history[index],
    olderRevisions: history.slice(index + 1),
  };
}

/** Lists the `[field, change]` entries of `revision` that no later live revision has changed. */
function listUncoveredChanges({ revision, laterRevisions }) {
  return Object.entries(revision.diff).filter(
    ([field]) => !laterRevisions.some(({ status, diff }) => status === 'live' && field in diff),
  );
}

/** Skips values that came from revisions which were reverted while a later edit covered them. */
function findRestoredValue(field, value, olderRevisions) {
  let restoredValue = value;
  for (const { status, diff } of olderRevisions.filter((revision) => field in revision.diff)) {
    if (status === 'live') {
      return diff[field].to;
    }
    if (isSameFieldValue(diff[field].to, restoredValue)) {
      restoredValue = diff[field].from;
    }
  }
  return restoredValue;
}

/** Returns the changes that undo `revisionId`. A field keeps the value of a later live revision. */
export function buildRevertChanges(history, revisionId) {
  const parts = splitHistory(history, revisionId);
  return Object.fromEntries(
    listUncoveredChanges(parts).map(([field, { from }]) => [
      field,
      findRestoredValue(field, from, parts.olderRevisions),
    ]),
  );
}

/** Returns the value that the newest live revision gave each of `fields`, where there is one. */
export function buildLatestValues(history, fields) {
  const findValue = (field) =>
    history.find(({ status, diff }) => status === 'live' && field in diff)?.diff[field].to;
  return Object.fromEntries(
    fields.map((field) => [field, findValue(field)]).filter(([, value]) => value !== undefined),
  );
}

/**
 * An edit that kept hidden text shows it on both sides until it is struck, and so is not credited
 * with it. An edit that removed the text does not show it.
 */
function redactChange(change, hiddenChange, isStruck) {
  const { fragments, struckValue } = traceChange(hiddenChange, change.to);
  if (fragments.length > 0 && !isStruck) {
    return change;
  }
  return {
    from: traceChange(hiddenChange, change.from).struckValue,
    to: fragments.length > 0 ? struckValue : change.to,
  };
}

/** Returns `history` with each public `diff` derived again from `originalDiff`. */
export function redactHistory(history) {
  const revisions = history.map((revision) => ({
    ...revision,
    diff: { ...revision.originalDiff },
  }));
  for (const hidden of revisions.filter((revision) => revision.isHidden)) {
    let isStruck = false;
    for (const { id, diff } of splitHistory(revisions, hidden.id).laterRevisions) {
      isStruck ||= id === hidden.struckThroughId;
      for (const field of Object.keys(diff).filter((name) => name in hidden.originalDiff)) {
        diff[field] = redactChange(diff[field], hidden.originalDiff[field], isStruck);
      }
    }
  }
  return revisions;
}

/** True when every field that `revision` changed has its previous value again in `model`. */
export function isChangedBack(revision, model) {
  return Object.entries(revision.originalDiff).every(([field, { from }]) =>
    isSameFieldValue(from, model[field]),
  );
}

function isChangeInEffect(change, value) {
  return (
    isSameFieldValue(change.to, value) ||
    (!isSameFieldValue(change.from, value) && traceChange(change, value).fragments.length > 0)
  );
}

/**
 * True when `model` still holds something that `revisionId` contributed. Returning to a value that
 * the same author has set or replaced before contributes nothing.
 */
export function hasContribution(history, revisionId, model) {
  const { revision, olderRevisions } = splitHistory(history, revisionId);
  const ownDiffs = olderRevisions
    .filter(({ userId, status }) => userId === revision.userId && status === 'live')
    .map(({ originalDiff }) => originalDiff);
  return Object.entries(revision.originalDiff).some(([field, change]) => {
    const ownValues = ownDiffs.flatMap((diff) => Object.values(diff[field] ?? {}));
    return (
      !ownValues.some((value) => isSameFieldValue(value, change.to)) &&
      isChangeInEffect(change, model[field])
    );
  });
}
