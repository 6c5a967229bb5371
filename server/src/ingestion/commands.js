import { enableMarketplaces } from '../listings/marketplaceQueries.js';
import { OperatorError } from '../operatorError.js';
import { buildDryRunReport } from './dryRunReport.js';
import { buildSummaryRows, buildWarningRows, formatSection } from './formatReports.js';
import { runIngestion } from './runIngestion.js';
import { buildStatusReport } from './statusReport.js';

async function runForcedIngestion(services, name) {
  const { database, clock, adapters } = services;
  const adapter = adapters.find((candidate) => candidate.name === name);
  // The server would suspend the listings of a marketplace that is not in settings.
  if (!adapter) {
    throw new OperatorError('it is not in MARKETPLACES. Add it, or pass --dry-run.');
  }
  await enableMarketplaces(database, [adapter]);
  const startedAt = clock.now();
  const summary = await runIngestion(services, adapter, { isForced: true });
  if (!summary) {
    throw new OperatorError('another run is in progress.');
  }
  return formatSection(`${name}: succeeded`, [
    ...buildWarningRows({ summary, startedAt }),
    ...buildSummaryRows(summary),
  ]);
}

async function printIngestionReport(services, { positionals, flags }) {
  const name = positionals[0].trim().toLowerCase();
  try {
    const report = flags['dry-run']
      ? await buildDryRunReport(services, await services.loadAdapter(name))
      : await runForcedIngestion(services, name);
    console.log(report);
  } catch (error) {
    throw new OperatorError(`Cannot ingest ${name}: ${error.message}`, { cause: error });
  }
}

async function printStatusReport(services) {
  console.log(await buildStatusReport(services));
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
