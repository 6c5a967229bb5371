import { MINUTE_MS, SECOND_MS } from '@scanline-scout/common/durations.js';
import { closeServices } from './compose.js';
import { createServer } from './src/createServer.js';
import { createPool } from './src/database/pool.js';
import { prepareDatabase } from './src/startup/prepareDatabase.js';
import { assertNoSampleData } from './src/deployment/sampleDataCheck.js';
import { closeServer } from './src/http/closeServer.js';
import { JOBS } from './src/jobs/jobList.js';
import { startScheduler } from './src/jobs/scheduler.js';
import { OperatorError, exitWithError } from './src/operatorError.js';

const SHUTDOWN_TIMEOUT_MS = 20 * SECOND_MS;

/** The listeners stay, because on Ctrl-C both the terminal and npm send SIGINT. */
function waitForShutdownSignal() {
  return new Promise((resolve) => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });
}

/** Serves requests and runs jobs until a signal asks for a shutdown. */
export async function runServer(
  services,
  { tickIntervalMs = MINUTE_MS, queryTimeoutMs = 25 * SECOND_MS, socketHeartbeatMs } = {},
) {
  const { settings, logger } = services;
  await prepareDatabase(services);
  await assertNoSampleData(services.database);

  const shutdownSignal = waitForShutdownSignal();
  // `services.database` has no query timeout, because a migration can take any length of time.
  const requestPool = createPool({ databaseUrl: settings.databaseUrl, logger, queryTimeoutMs });
  const app = await createServer({ ...services, database: requestPool, socketHeartbeatMs });
  await app.listen({ host: settings.host, port: settings.port }).catch((error) => {
    throw new OperatorError(`${error.message}. Check HOST and PORT.`);
  });
  const scheduler = startScheduler(services, { jobs: JOBS, tickIntervalMs });

  const signal = await shutdownSignal;
  logger.info({ signal }, 'Shutting down');
  setTimeout(() => {
    exitWithError(new OperatorError(`Shutdown timed out after ${SHUTDOWN_TIMEOUT_MS} ms.`));
  }, SHUTDOWN_TIMEOUT_MS).unref();
  await Promise.all([closeServer(app), scheduler.stop()]);
  await requestPool.end();
  await closeServices(services);
}
