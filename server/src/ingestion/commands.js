import { OperatorError } from '../operatorError.js';
import { buildDryRunReport } from './dryRunReport.js';
import {
  buildSearchRow,
  buildSummaryRows,
  buildWarningRows,
  formatSection,
} from './formatReports.js';
import { runIngestion } from './runIngestion.js';
import { listSearches } from './searchQueries.js';
import { buildStatusReport } from './statusReport.js';

async function runForcedIngestion(services, adapter) {
  // The server would suspend the listings of a marketplace that is not in settings.
  if (!adapter) {
    throw new OperatorError('it is not in MARKETPLACES or SHOPS_FILE. Add it, or pass --dry-run.');
  }
  const startedAt = services.clock.now();
  const summary = await runIngestion(services, adapter, { isForced: true });
  if (!summary) {
    throw new OperatorError('another run is in progress.');
  }
  const searches = await listSearches(services.database, adapter.name);
  const outcome = summary.failedSearchCount > 0 ? 'some searches failed' : 'succeeded';
  return formatSection(`${adapter.name}: ${outcome}`, [
    ...buildWarningRows({ summary, startedAt }),
    ...buildSummaryRows(summary),
    ...searches.map((search) => buildSearchRow(search, services.clock.now())),
  ]);
}

async function printIngestionReport(services, { positionals, flags }) {
  const name = positionals[0].trim().toLowerCase();
  const adapter = services.adapters.find((candidate) => candidate.name === name);
  try {
    const report = flags['dry-run']
      ? await buildDryRunReport(services, adapter ?? (await services.loadAdapter(name)))
      : await runForcedIngestion(services, adapter);
    console.log(report);
  } catch (error) {
    throw new OperatorError(`Cannot ingest ${name}: ${error.message}`, { cause: error });
  }
}

async function printStatusReport(services) {
  const { text, hasProblem } = await buildStatusReport(services);
  console.log(text);
  if (hasProblem) {
    process.exitCode = 1;
  }
}

export const ingestionCommands = [
  {
    name: 'status',
    parameters: [],
    description: "Show each marketplace's health",
    run: printStatusReport,
  },
  {
    name: 'ingest',
    parameters: ['NAME'],
    flags: ['dry-run'],
    description: 'Fetch a marketplace now, or only show what would be kept',
    run: printIngestionReport,
  },
];
