import { previewMerge } from '../merges/mergeSets.js';
import { getTargetText, loadTargets } from '../reports/reportTargets.js';

function listAvailableActions({ targetType, target, duplicateOfSetId, duplicateOf, canBanAuthor }) {
  if (duplicateOfSetId) {
    return target && duplicateOf ? ['dismiss', 'merge'] : ['dismiss'];
  }
  const actions = ['dismiss'];
  if (targetType === 'revision' && target?.status === 'live') {
    actions.push('revert');
  }
  if (targetType !== 'user' && target) {
    actions.push('hide');
  }
  if (canBanAuthor) {
    actions.push('ban');
  }
  return actions;
}

/** Adds `target`, `duplicateOf`, `hasTargetChanged` and the available `actions` to each of `reports`. */
export async function buildQueueItems(database, reports, now) {
  const getTarget = await loadTargets(database, reports, { now });
  return reports.map((report) => {
    const item = {
      ...report,
      target: getTarget(report.targetType, report.targetId),
      duplicateOf: getTarget(report.targetType, report.duplicateOfSetId),
    };
    const currentText = item.target && getTargetText(item.targetType, item.target);
    const hasTargetChanged = report.reportedText !== null && report.reportedText !== currentText;
    return { ...item, hasTargetChanged, actions: listAvailableActions(item) };
  });
}

/** Adds `mergePreview` to each of `items`, which is null unless the item can be merged. */
export async function addMergePreviews(database, items, now) {
  const previewedItems = [];
  for (const item of items) {
    const sets = { duplicate: item.target, original: item.duplicateOf };
    const mergePreview = item.actions.includes('merge')
      ? await previewMerge(database, { ...sets, now })
      : null;
    previewedItems.push({ ...item, mergePreview });
  }
  return previewedItems;
}
