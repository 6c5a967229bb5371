import { closeServices, composeServices, loadEnvironment } from './compose.js';
import { createServer } from './src/createServer.js';
import { createPool } from './src/database/pool.js';
import { prepareDatabase } from './src/database/prepareDatabase.js';
import { closeServer } from './src/http/closeServer.js';
import { startScheduler } from './src/jobs/scheduler.js';
import { OperatorError, exitWithError } from './src/operatorError.js';

const SHUTDOWN_TIMEOUT_MS = 20_000;
const REQUEST_QUERY_TIMEOUT_MS = 25_000;

/** The listeners stay, because on Ctrl-C both the terminal and npm send SIGINT. */
function waitForShutdownSignal() {
  return new Promise((resolve) => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });
}

async function runServer() {
  const services = await composeServices(loadEnvironment());
  const { settings, logger } = services;
  await prepareDatabase(services);

  const shutdownSignal = waitForShutdownSignal();
  // `services.database` has no query timeout, because a migration can take any length of time.
  const requestPool = createPool({
    databaseUrl: settings.databaseUrl,
    logger,
    queryTimeoutMs: REQUEST_QUERY_TIMEOUT_MS,
  });
  const app = await createServer({ ...services, database: requestPool });
  await app.listen({ host: settings.host, port: settings.port }).catch((error) => {
    throw new OperatorError(`${error.message}. Check HOST and PORT.`);
  });
  const scheduler = startScheduler(services);

  const signal = await shutdownSignal;
  logger.info({ signal }, 'Shutting down');
  setTimeout(() => {
    exitWithError(new OperatorError(`Shutdown timed out after ${SHUTDOWN_TIMEOUT_MS} ms.`));
  }, SHUTDOWN_TIMEOUT_MS).unref();
  await Promise.all([closeServer(app), scheduler.stop()]);
  await requestPool.end();
  await closeServices(services);
}

await runServer().catch(exitWithError);
