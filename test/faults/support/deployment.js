import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { updateRole } from '../../../server/src/accounts/userQueries.js';
import { createPool } from '../../../server/src/database/pool.js';
import { createLogger } from '../../../server/src/logger.js';
import { signUpUser } from '../../support/httpClient.js';
import { startServerProcess } from '../../support/serverProcess.js';
import { createTestDatabase } from '../../support/testDatabase.js';
import { startDatabaseRelay } from './databaseRelay.js';

/** Creates a database and a media directory for server processes. All end with the test `context`. */
export async function createDeployment(context, { createDatabase = createTestDatabase } = {}) {
  const testDatabase = await createDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'scanline-scout-media-'));
  const environment = { DATABASE_URL: testDatabase.url, MEDIA_DIR: mediaDirectory };
  const database = createPool({
    databaseUrl: testDatabase.url,
    logger: createLogger('silent'),
    maxConnections: 2,
  });
  const servers = [];
  context.after(async () => {
    await Promise.all(servers.map((server) => server.stop('SIGKILL')));
    await database.end();
    await testDatabase.drop();
    await rm(mediaDirectory, { recursive: true, force: true });
  });

  async function startServer(overrides, options) {
    const server = await startServerProcess({ ...environment, ...overrides }, options);
    servers.push(server);
    return server;
  }

  /** Starts a server whose database connections pass through its `relay`. */
  async function startRelayedServer(overrides, options) {
    const relay = await startDatabaseRelay(testDatabase.url);
    context.after(() => relay.close());
    return { ...(await startServer({ DATABASE_URL: relay.url, ...overrides }, options)), relay };
  }

  async function signUpModerator(server) {
    const moderator = await signUpUser(server.url);
    await updateRole(database, moderator.id, 'moderator');
    return moderator;
  }

  return {
    environment,
    database,
    mediaDirectory,
    startServer,
    startRelayedServer,
    signUpModerator,
  };
}
