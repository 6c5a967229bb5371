import { hasMassVanish } from './runSummary.js';

/** Formats `{wanted: 1, flat_panel: 2}` as "3 (flat_panel 2, wanted 1)". */
export function formatCounts(counts) {
  const entries = Object.entries(counts).sort(([, first], [, second]) => second - first);
  const total = entries.reduce((sum, [, count]) => sum + count, 0);
  const breakdown = entries.map(([name, count]) => `${name} ${count}`).join(', ');
  return total === 0 ? '0' : `${total} (${breakdown})`;
}

export function formatTime(time) {
  return `${time.toISOString().slice(0, 16).replace('T', ' ')} UTC`;
}

/** Formats a heading above `rows`, which are `[label, value]` pairs. */
export function formatSection(heading, rows) {
  return [heading, ...rows.map(([label, value]) => `  ${label.padEnd(15)}${value}`)].join('\n');
}

export function buildSummaryRows(summary) {
  const { fetchedCount, newCount, changedCount, endedCount, revivedCount } = summary;
  return [
    ['Fetched', `${fetchedCount} (${summary.isComplete ? 'complete' : 'capped'})`],
    [
      'Listings',
      `${newCount} new, ${changedCount} changed, ${endedCount} ended, ${revivedCount} revived`,
    ],
    ['Rejected', formatCounts(summary.rejections)],
    ['Cleaned', formatCounts(summary.cleanings)],
    ['Lookups', `${summary.lookupCount} (${summary.failedLookupCount} failed)`],
  ];
}

export function buildWarningRows({ summary, startedAt }) {
  if (!summary || !hasMassVanish(summary)) {
    return [];
  }
  const { vanishedCount, liveCount } = summary;
  return [
    [
      'Warning',
      `${vanishedCount} of ${liveCount} listings vanished at once at ${formatTime(startedAt)}`,
    ],
  ];
}
