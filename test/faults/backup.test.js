import assert from 'node:assert/strict';
import { execFile, spawnSync } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { queryFirstRow } from '../../server/src/database/query.js';
import { logFind, readSet } from '../support/finds.js';
import { createHttpClient, signUpUser } from '../support/httpClient.js';
import { listMessageBodies, sendMessage } from '../support/messaging.js';
import { uploadPhoto } from '../support/photos.js';
import { createEmptyDatabase } from '../support/testDatabase.js';
import { createDeployment } from './support/deployment.js';
import { assertEveryJobSucceeds } from './support/serverState.js';

const deploymentPage = await readFile(new URL('../../docs/deployment.md', import.meta.url), 'utf8');

/** Runs the first shell block under `heading` of the deployment page. */
async function runDocumentedCommands(heading, environment) {
  const [, script] = new RegExp(`^#+ ${heading}$.*?^\`\`\`sh$(.*?)^\`\`\``, 'ms').exec(
    deploymentPage,
  );
  await promisify(execFile)('sh', ['-euc', script], { env: { ...process.env, ...environment } });
}

/** `pg_dump` refuses a server of a later major version. */
async function hasCompatiblePgDump(database) {
  const { stdout } = spawnSync('pg_dump', ['--version'], { encoding: 'utf8' });
  const clientVersion = Number(/\d+/.exec(stdout)?.[0]);
  const { server_version: serverVersion } = await queryFirstRow(database, 'SHOW server_version');
  return clientVersion >= Number.parseInt(serverVersion, 10);
}

test('a backup of a running server, restored as docs/deployment.md says', async (context) => {
  const original = await createDeployment(context);
  if (!(await hasCompatiblePgDump(original.database))) {
    context.skip("PATH has no pg_dump of the server's PostgreSQL version or later");
    return;
  }
  const scratchDirectory = await mkdtemp(path.join(tmpdir(), 'scanline-scout-backup-'));
  context.after(() => rm(scratchDirectory, { recursive: true }));
  const backupEnvironment = { BACKUP_DIR: path.join(scratchDirectory, 'nightly backup') };

  const originalServer = await original.startServer();
  const user = await signUpUser(originalServer.url);
  const photoKey = await uploadPhoto(user);
  const set = await logFind(user, { kind: 'bought', photos: [photoKey] });
  const message = await sendMessage(originalServer.url, {
    sender: await signUpUser(originalServer.url),
    recipient: user,
    body: 'Nice find',
  });
  await runDocumentedCommands('Backup', { ...original.environment, ...backupEnvironment });

  const restored = await createDeployment(context, { createDatabase: createEmptyDatabase });
  await runDocumentedCommands('Restore', { ...restored.environment, ...backupEnvironment });
  const restoredServer = await restored.startServer({ LOG_LEVEL: 'debug' });
  const restoredUser = createHttpClient(restoredServer.url, user.token);

  await context.test('serves the same set to the same session', async () => {
    assert.deepEqual(await readSet(restoredUser, set.id), await readSet(user, set.id));
  });

  await context.test('serves the same photo in every size', async () => {
    for (const size of ['full', 'card', 'pin']) {
      const { body: expectedBytes } = await user.get(`/media/${photoKey}`, { size });
      const { status, body } = await restoredUser.get(`/media/${photoKey}`, { size });
      assert.deepEqual([status, body], [200, expectedBytes]);
    }
  });

  await context.test('keeps messages', async () => {
    assert.deepEqual(await listMessageBodies(restoredUser, message.conversationId), [message.body]);
  });

  await context.test('accepts a new find with a photo', async () => {
    const newSet = await logFind(restoredUser, { photos: [await uploadPhoto(restoredUser)] });
    assert.notEqual(newSet.id, set.id);
  });

  await context.test('runs every job', () => assertEveryJobSucceeds(restoredServer));
});
