import { groupByKey } from '../groupByKey.js';
import { readReportTargets } from '../reports/reportTargets.js';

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

/** Returns a Map of targets for each target type in `reports`. Sets include the other sets. */
async function readTargetsByType(database, reports, now) {
  const targetsByType = {};
  for (const [targetType, group] of groupByKey(reports, (report) => report.targetType)) {
    const targetIds = group
      .flatMap((report) => [report.targetId, report.duplicateOfSetId])
      .filter(Boolean);
    targetsByType[targetType] = await readReportTargets(database, { targetType, targetIds, now });
  }
  return targetsByType;
}

/** Adds `target`, `duplicateOf` and the available `actions` to each of `reports`. */
export async function buildQueueItems(database, reports, now) {
  const targetsByType = await readTargetsByType(database, reports, now);
  return reports.map((report) => {
    const targets = targetsByType[report.targetType];
    const item = {
      ...report,
      target: targets.get(report.targetId) ?? null,
      duplicateOf: targets.get(report.duplicateOfSetId) ?? null,
    };
    return { ...item, actions: listAvailableActions(item) };
  });
}
