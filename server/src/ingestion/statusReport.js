import { summarizeLiveListings } from '../listings/listingQueries.js';
import { listMarketplaces, readLastSuccessAt } from '../listings/marketplaceQueries.js';
import { findProblem } from './findProblem.js';
import {
  buildSearchRow,
  buildSummaryRows,
  buildWarningRows,
  formatCounts,
  formatSection,
  formatTime,
} from './formatReports.js';
import { countLastDayRequests, findLatestRun, listLastDayRuns } from './runQueries.js';
import { incrementCount } from './runSummary.js';
import { isOverdue } from './schedule.js';
import { listSearches } from './searchQueries.js';

const MAX_WARNING_COUNT = 3;

function describeHealth(adapter, latestRun, now) {
  if (!adapter) {
    return 'not in MARKETPLACES or SHOPS_FILE';
  }
  if (!latestRun) {
    return 'not run yet';
  }
  if (isOverdue(adapter, latestRun.startedAt, now)) {
    return 'overdue, check that a server is running';
  }
  return latestRun.status === 'succeeded' ? 'healthy' : latestRun.status;
}

function buildLatestRunRows({ status, startedAt, summary, error }) {
  return [
    ['Last run', `${formatTime(startedAt)}, ${status}`],
    ...(error ? [['Error', error]] : []),
    ...(summary ? buildSummaryRows(summary) : []),
  ];
}

async function buildMarketplaceSection({ database, clock, adapters }, name) {
  const now = clock.now();
  const adapter = adapters.find((candidate) => candidate.name === name);
  const latestRun = await findLatestRun(database, name);
  const lastSuccessAt = await readLastSuccessAt(database, name);
  const { liveCount, backlogCount, oldestSeenAt } = await summarizeLiveListings(database, name);
  const requestCount = await countLastDayRequests(database, name, now);
  const recentRuns = await listLastDayRuns(database, name, now);
  const searches = await listSearches(database, name);
  const problem =
    adapter && latestRun && findProblem({ recentRuns, latestRun, searches, oldestSeenAt }, now);
  const runCounts = {};
  recentRuns.forEach((run) => incrementCount(runCounts, run.status));

  const text = formatSection(`${name}: ${problem ?? describeHealth(adapter, latestRun, now)}`, [
    ...recentRuns.flatMap(buildWarningRows).slice(0, MAX_WARNING_COUNT),
    [
      'Live listings',
      adapter?.fetchDetail ? `${liveCount} (${backlogCount} awaiting details)` : liveCount,
    ],
    ['Runs, 24 h', formatCounts(runCounts)],
    ['Quota, 24 h', adapter ? `${requestCount} of ${adapter.dailyQuota} requests` : 'unused'],
    ['Last success', lastSuccessAt ? formatTime(lastSuccessAt) : 'never'],
    ...(latestRun ? buildLatestRunRows(latestRun) : []),
    ...searches.map((search) => buildSearchRow(search, now)),
  ]);
  return { text, hasProblem: Boolean(problem) };
}

/**
 * Describes every marketplace that is in settings or has been. Returns `{text, hasProblem}`, where
 * a problem is a configured marketplace that is failing or too far behind.
 */
export async function buildStatusReport(services) {
  const marketplaces = [...services.adapters, ...(await listMarketplaces(services.database))];
  const sections = [];
  for (const name of new Set(marketplaces.map((marketplace) => marketplace.name))) {
    sections.push(await buildMarketplaceSection(services, name));
  }
  return {
    text:
      sections.map((section) => section.text).join('\n\n') ||
      'No marketplace is configured. Set MARKETPLACES.',
    hasProblem: sections.some((section) => section.hasProblem),
  };
}
