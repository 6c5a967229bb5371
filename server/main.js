import { once } from 'node:events';
import { closeServices, composeServices, loadEnvironment } from './compose.js';
import { createServer } from './src/createServer.js';
import { prepareDatabase } from './src/database/prepareDatabase.js';
import { startScheduler } from './src/jobs/scheduler.js';
import { OperatorError, exitWithError } from './src/operatorError.js';

const SHUTDOWN_TIMEOUT_MS = 20_000;

async function runServer() {
  const services = await composeServices(loadEnvironment());
  const { settings, logger } = services;
  await prepareDatabase(services);

  const shutdownSignal = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  const app = await createServer(services);
  await app.listen({ host: settings.host, port: settings.port }).catch((error) => {
    throw new OperatorError(`${error.message}. Check HOST and PORT.`);
  });
  const scheduler = await startScheduler(services);

  const [signal] = await shutdownSignal;
  logger.info({ signal }, 'Shutting down');
  setTimeout(() => {
    exitWithError(new OperatorError(`Shutdown timed out after ${SHUTDOWN_TIMEOUT_MS} ms.`));
  }, SHUTDOWN_TIMEOUT_MS).unref();
  await Promise.all([app.close(), scheduler.stop()]);
  await closeServices(services);
}

await runServer().catch(exitWithError);
