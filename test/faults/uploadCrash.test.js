import assert from 'node:assert/strict';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { getIncomingDirectory } from '../../server/src/media/photoFiles.js';
import { signUpUser } from '../support/httpClient.js';
import { startPartialUpload, uploadPhoto } from '../support/photos.js';
import { startServerProcess } from '../support/serverProcess.js';
import { createTestDatabase } from '../support/testDatabase.js';
import { waitUntil } from '../support/waitUntil.js';

function waitForIncomingFileCount(mediaDirectory, fileCount) {
  const incomingDirectory = getIncomingDirectory(mediaDirectory);
  return waitUntil(async () => (await readdir(incomingDirectory)).length === fileCount);
}

test('a server killed mid-upload keeps the photo that it acknowledged', async (context) => {
  const database = await createTestDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'scanline-scout-media-'));
  const environment = { DATABASE_URL: database.url, MEDIA_DIR: mediaDirectory };
  let server;
  context.after(async () => {
    await server?.stop();
    await database.drop();
    await rm(mediaDirectory, { recursive: true });
  });
  server = await startServerProcess(environment);
  const user = await signUpUser(server.url);
  const key = await uploadPhoto(user);
  await waitForIncomingFileCount(mediaDirectory, 0);
  startPartialUpload(server.url, user);
  await waitForIncomingFileCount(mediaDirectory, 1);

  await server.stop('SIGKILL');
  server = await startServerProcess(environment);

  assert.equal((await server.guest.get(`/media/${key}`)).status, 200);
});
