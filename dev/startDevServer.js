import { fileURLToPath } from 'node:url';
import { MINUTE_MS } from '@scanline-scout/common/durations.js';
import pLimit from 'p-limit';
import { createServer } from '../server/src/createServer.js';
import { createPool } from '../server/src/database/pool.js';
import { prepareDatabase } from '../server/src/startup/prepareDatabase.js';
import { createLogger } from '../server/src/logger.js';
import { OperatorError } from '../server/src/operatorError.js';
import { readSettings } from '../server/src/settings.js';
import { registerControlRoutes } from './controlRoutes.js';
import {
  createDatabase,
  getConfiguredDatabaseName,
  getDatabaseUrl,
  hasDatabase,
} from './databases.js';
import { createSampleMarketplaces, loadClock } from './devServices.js';
import { claimDatabase } from './devState.js';
import { createOutbox } from './outbox.js';
import { startPreview } from './preview/startPreview.js';
import { runAllJobs } from './runAllJobs.js';
import { renderFirstThumbnails } from './samples/photoCache.js';
import { formatPhotoUrl, registerPhotoRoutes } from './samples/photoRoutes.js';
import { seedDatabase } from './samples/seedDatabase.js';

const DEFAULT_DATABASE_NAME = 'scanline_scout_dev';
const DEFAULT_MEDIA_DIRECTORY = fileURLToPath(new URL('.data/media', import.meta.url));
const DEFAULT_PREVIEW_PORT = 8080;
const PORT_ERROR_CODES = ['EADDRINUSE', 'EACCES', 'ERR_SOCKET_BAD_PORT'];

function throwListenError(error, variableName) {
  throw PORT_ERROR_CODES.includes(error.code)
    ? new OperatorError(`${error.message}. Set ${variableName} to a free port.`)
    : error;
}

async function ensureDatabase(databaseName) {
  if (!(await hasDatabase(databaseName))) {
    await createDatabase(databaseName);
  }
  return getDatabaseUrl(databaseName);
}

/**
 * Starts the real server with stand-ins for everything outside it, and the browser preview.
 * `environment` holds the settings. Resolves once the database is seeded.
 */
export async function startDevServer({
  environment,
  databaseName = getConfiguredDatabaseName() ?? DEFAULT_DATABASE_NAME,
  shouldWatch,
  onMail,
}) {
  const databaseUrl = await ensureDatabase(databaseName);
  const logger = createLogger(environment.LOG_LEVEL || 'warn');
  const database = createPool({ databaseUrl, logger });
  await claimDatabase(database);
  const clock = await loadClock(database);
  await Promise.all([
    prepareDatabase({ database, logger, clock }),
    renderFirstThumbnails(clock.now()),
  ]);

  // Either port may be 0, and each server needs the other's address.
  let apiUrl = null;
  const preview = await startPreview({
    port: Number(environment.PREVIEW_PORT || DEFAULT_PREVIEW_PORT),
    getApiUrl: () => apiUrl,
    shouldWatch,
  }).catch((error) => throwListenError(error, 'PREVIEW_PORT'));

  const settings = readSettings({
    ...environment,
    DATABASE_URL: databaseUrl,
    MEDIA_DIR: environment.MEDIA_DIR || DEFAULT_MEDIA_DIRECTORY,
    PUBLIC_URL: preview.url,
  });
  const outbox = createOutbox({ onMail });
  const getPhotoUrl = (photo) => formatPhotoUrl(apiUrl, photo);
  const adapters = createSampleMarketplaces({ database, clock, getPhotoUrl });
  const { mailer, pushSender } = outbox;
  const services = { settings, logger, database, clock, adapters, mailer, pushSender };
  const runExclusively = pLimit(1);
  const runDueJobs = () => runExclusively(() => runAllJobs(services));

  const app = await createServer(services);
  // Requests wait for the seeding, which needs the port for its photo URLs.
  let seeding = null;
  app.addHook('onRequest', async () => {
    await seeding;
  });
  registerControlRoutes(app, { services, outbox, runExclusively });
  registerPhotoRoutes(app);
  await app.listen({ host: '127.0.0.1', port: settings.port }).catch(async (error) => {
    await preview.close();
    throwListenError(error, 'PORT');
  });
  apiUrl = `http://localhost:${app.server.address().port}`;

  seeding = seedDatabase(services, getPhotoUrl).then(runDueJobs);
  await seeding;
  const jobTimer = setInterval(() => {
    runDueJobs().catch((error) => logger.error({ err: error }, 'Job run failed'));
  }, MINUTE_MS);

  async function close() {
    clearInterval(jobTimer);
    await preview.close();
    await app.close();
    await runExclusively(() => database.end());
  }

  return { apiUrl, previewUrl: preview.url, services, close };
}
