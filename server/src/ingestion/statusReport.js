import { countLiveListings } from '../listings/listingQueries.js';
import { listMarketplaces, readLastSuccessAt } from '../listings/marketplaceQueries.js';
import {
  buildSummaryRows,
  buildWarningRows,
  formatCounts,
  formatSection,
  formatTime,
} from './formatReports.js';
import { countLastDayRequests, findLatestRun, listLastDayRuns } from './runQueries.js';
import { incrementCount } from './runSummary.js';
import { SLOT_MS } from './schedule.js';

const OVERDUE_AFTER_MS = 2 * SLOT_MS;
const HEALTH_BY_RUN_STATUS = {
  running: 'running',
  succeeded: 'healthy',
  failed: 'failing',
  interrupted: 'interrupted',
};

function describeHealth(adapter, latestRun, now) {
  if (!adapter) {
    return 'not in MARKETPLACES';
  }
  if (!latestRun) {
    return 'not run yet';
  }
  const isOverdue = now - latestRun.startedAt > OVERDUE_AFTER_MS;
  return isOverdue
    ? 'overdue, check that a server is running'
    : HEALTH_BY_RUN_STATUS[latestRun.status];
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
  const { liveCount, backlogCount } = await countLiveListings(database, name);
  const requestCount = await countLastDayRequests(database, name, now);
  const recentRuns = await listLastDayRuns(database, name, now);
  const runCounts = {};
  recentRuns.forEach((run) => incrementCount(runCounts, run.status));

  return formatSection(`${name}: ${describeHealth(adapter, latestRun, now)}`, [
    ...recentRuns.flatMap(buildWarningRows),
    [
      'Live listings',
      adapter?.fetchDetail ? `${liveCount} (${backlogCount} awaiting details)` : liveCount,
    ],
    ['Runs, 24 h', formatCounts(runCounts)],
    ['Quota, 24 h', adapter ? `${requestCount} of ${adapter.dailyQuota} requests` : 'unused'],
    ['Last success', lastSuccessAt ? formatTime(lastSuccessAt) : 'never'],
    ...(latestRun ? buildLatestRunRows(latestRun) : []),
  ]);
}

/** Describes the health of every marketplace that is in settings or has been. */
export async function buildStatusReport(services) {
  const marketplaces = [...services.adapters, ...(await listMarketplaces(services.database))];
  const sections = [];
  for (const name of new Set(marketplaces.map((marketplace) => marketplace.name))) {
    sections.push(await buildMarketplaceSection(services, name));
  }
  return sections.join('\n\n') || 'No marketplace is configured. Set MARKETPLACES.';
}
