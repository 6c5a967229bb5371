import { MINUTE_MS } from '@scanline-scout/common/durations.js';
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

export function formatAge(time, now) {
  const minutes = Math.round((now - time) / MINUTE_MS);
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

export function formatFetchedCount(fetchedCount, isComplete) {
  return `${fetchedCount} (${isComplete ? 'complete' : 'partial'})`;
}

function formatCoverage({ matchCount, readCount, sweep }) {
  const count = readCount ?? sweep?.readCount ?? 0;
  if (matchCount == null) {
    return `${count} read`;
  }
  const percent = count >= matchCount ? 100 : Math.floor((100 * count) / matchCount);
  return `coverage ${percent}% (${count} of ${matchCount})`;
}

export function buildSearchRow(search, now) {
  const facts = [
    formatCoverage(search),
    search.sweptAt ? `swept ${formatAge(search.sweptAt, now)} ago` : 'no full sweep yet',
    search.isTruncated && 'the latest sweep was cut short',
    search.error && `failing: ${search.error}`,
  ];
  return ['Search', `${search.key}: ${facts.filter(Boolean).join(', ')}`];
}

export function buildSummaryRows(summary) {
  const {
    fetchedCount,
    newCount,
    relistCount = 0,
    changedCount,
    endedCount,
    revivedCount,
  } = summary;
  return [
    ['Fetched', formatFetchedCount(fetchedCount, summary.isComplete)],
    [
      'Listings',
      `${newCount} new (${relistCount} relisted), ${changedCount} changed, ${endedCount} ended, ${revivedCount} revived`,
    ],
    ['Rejected', formatCounts(summary.rejections)],
    ['Cleaned', formatCounts(summary.cleanings)],
    ['Lookups', `${summary.lookupCount} (${summary.failedLookupCount} failed)`],
  ];
}

export function buildWarningRows({ summary, startedAt }) {
  const { vanishedCount, liveCount, refutedMissCount } = summary ?? {};
  const time = formatTime(startedAt);
  if (refutedMissCount > 0) {
    return [
      [
        'Warning',
        `${refutedMissCount} listings vanished at once at ${time}, but a sample was live`,
      ],
    ];
  }
  return summary && hasMassVanish(summary)
    ? [['Warning', `${vanishedCount} of ${liveCount} listings vanished at once at ${time}`]]
    : [];
}
