import assert from 'node:assert/strict';
import { rm, utimes } from 'node:fs/promises';
import { test } from 'node:test';
import { DAY_MS } from '@scanline-scout/common/durations.js';
import {
  buildFind,
  listLoggedSetIds,
  logFind,
  readPhotoWidths,
  readSet,
} from '../support/finds.js';
import { createHttpClient, signUpUser } from '../support/httpClient.js';
import { buildPhotoForm, createPhoto, startPartialUpload, uploadPhoto } from '../support/photos.js';
import { runWithTableLocked, waitForBlockedWrite } from './support/backends.js';
import { createDeployment } from './support/deployment.js';
import { waitForIncomingFiles } from './support/incomingFiles.js';
import { waitForLogEntry } from './support/serverState.js';

const PHOTO_WIDTH = 80;
const photoBytes = await createPhoto({ width: PHOTO_WIDTH });

async function startServerWithUser(context, processOptions) {
  const deployment = await createDeployment(context);
  const server = await deployment.startServer({}, processOptions);
  return { ...deployment, server, user: await signUpUser(server.url) };
}

test('an acknowledged find keeps its photo when the server is killed mid-upload', async (context) => {
  const { server, user, mediaDirectory, startServer } = await startServerWithUser(context);
  const { id } = await logFind(user, { photos: [await uploadPhoto(user, photoBytes)] });
  await waitForIncomingFiles(mediaDirectory, 0);
  startPartialUpload(server.url, user);
  await waitForIncomingFiles(mediaDirectory, 1);

  await server.stop('SIGKILL');
  const { guest } = await startServer();

  const { photos } = await readSet(guest, id);
  assert.deepEqual(await readPhotoWidths(guest, photos), [PHOTO_WIDTH]);
});

test('a find whose server is killed mid-transaction is stored once by the retry', async (context) => {
  const { server, user, database, startServer } = await startServerWithUser(context);
  const find = buildFind({ kind: 'bought', photos: [await uploadPhoto(user)] });
  await runWithTableLocked(database, 'collection_items', async () => {
    const rejection = assert.rejects(user.post('/sets', find));
    await waitForBlockedWrite(database, 'collection_items');
    await server.stop('SIGKILL');
    await rejection;
  });

  const { url } = await startServer();
  const { body: set } = await createHttpClient(url, user.token).post('/sets', find);

  assert.deepEqual(set.photos, find.photos);
  assert.deepEqual(await listLoggedSetIds({ database }, user), [set.id]);
});

test('the partial file of a server killed mid-upload is deleted later', async (context) => {
  const { server, user, mediaDirectory, startServer } = await startServerWithUser(context);
  startPartialUpload(server.url, user);
  const [filePath] = await waitForIncomingFiles(mediaDirectory, 1);
  await server.stop('SIGKILL');
  const yesterday = new Date(Date.now() - DAY_MS);
  await utimes(filePath, yesterday, yesterday);

  await startServer();

  assert.ok(await waitForIncomingFiles(mediaDirectory, 0));
});

// A file size limit fails a write partway, as a full volume does, and needs no root.
test('when a write fails partway through an upload', async (context) => {
  const { server, user, mediaDirectory } = await startServerWithUser(context, {
    maxFileBytes: 256 * 1024,
  });
  const largePhoto = Buffer.concat([photoBytes, Buffer.alloc(8_000_000)]);
  const { status, body } = await user.post('/media', buildPhotoForm(largePhoto));

  await context.test('the upload answers 503', () => {
    assert.deepEqual([status, body.error], [503, 'media_unavailable']);
  });

  await context.test('the partial file is deleted', async () => {
    assert.ok(await waitForIncomingFiles(mediaDirectory, 0));
  });

  await context.test('the log names the file system error', async () => {
    assert.equal((await waitForLogEntry(server, 'Request failed')).err.code, 'EFBIG');
  });

  await context.test('an upload that fits succeeds', async () => {
    assert.ok(await uploadPhoto(user));
  });
});

test('a find without photos is stored while the media directory is missing', async (context) => {
  const { user, mediaDirectory } = await startServerWithUser(context);
  await rm(mediaDirectory, { recursive: true });
  assert.equal((await user.post('/media', buildPhotoForm(photoBytes))).status, 503);

  assert.equal((await user.post('/sets', buildFind())).status, 201);
});
