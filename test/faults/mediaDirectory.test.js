import assert from 'node:assert/strict';
import fileSystem, { mkdir, readdir, rename, rm, rmdir } from 'node:fs/promises';
import { syncBuiltinESMExports } from 'node:module';
import path from 'node:path';
import { after, test } from 'node:test';
import sql from 'sql-template-tag';
import { createServer } from '../../server/src/createServer.js';
import { deleteReleasedPhotos } from '../../server/src/media/attachments.js';
import { releasePhotos } from '../../server/src/media/photoQueries.js';
import { logFind } from '../support/finds.js';
import { createHttpClient } from '../support/httpClient.js';
import { buildPhotoForm, createPhoto, startPartialUpload, uploadPhoto } from '../support/photos.js';
import { startTestServer } from '../support/testServer.js';
import { waitForIncomingFiles } from './support/incomingFiles.js';

const server = await startTestServer();
after(() => server.close());
const { mediaDirectory } = server.services.settings;
const user = await server.signUp();
// Larger than the socket buffers, so that the failure occurs while the client is still sending.
const photoForm = buildPhotoForm(Buffer.concat([await createPhoto(), Buffer.alloc(8_000_000)]));

/** Runs `operation` while an empty directory, like a bare mount point, replaces the media. */
async function runWhileUnmounted(operation) {
  await rename(mediaDirectory, `${mediaDirectory}-volume`);
  await mkdir(mediaDirectory);
  try {
    return await operation();
  } finally {
    await rmdir(mediaDirectory);
    await rename(`${mediaDirectory}-volume`, mediaDirectory);
  }
}

/** Runs `operation` while `writeFile` fails with ENOSPC. Filling a real volume would need root. */
async function runWhileFull(context, operation) {
  const writeFileMock = context.mock.method(fileSystem, 'writeFile', async () => {
    throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  });
  syncBuiltinESMExports();
  try {
    return await operation();
  } finally {
    writeFileMock.mock.restore();
    syncBuiltinESMExports();
  }
}

/** Starts another server on the same database and `MEDIA_DIR`, and returns a client of `user`. */
async function startSecondServer(context) {
  const app = await createServer(server.services);
  context.after(() => app.close());
  return createHttpClient(await app.listen({ host: '127.0.0.1', port: 0 }), user.token);
}

/** Leaves the directory and the database as a release without the marker file did. */
async function removeMarker() {
  const { rows } = await server.database.query(
    'UPDATE media_directory SET is_marked = false RETURNING id',
  );
  await rm(path.join(mediaDirectory, 'photos', `database-${rows[0].id}`));
}

test('a server started before its volume is mounted writes nothing until it is', async (context) => {
  const client = await runWhileUnmounted(async () => {
    const earlyClient = await startSecondServer(context);
    assert.equal((await earlyClient.post('/media', photoForm)).status, 503);
    assert.deepEqual(await readdir(mediaDirectory), []);
    return earlyClient;
  });

  assert.ok(await uploadPhoto(client));
});

test('an upgrade marks only the directory that holds the stored photos', async (context) => {
  await logFind(user, { photos: [await uploadPhoto(user)] });
  await removeMarker();

  await runWhileUnmounted(async () => {
    const client = await startSecondServer(context);
    assert.equal((await client.post('/media', photoForm)).status, 503);
  });

  assert.ok(await uploadPhoto(user));
});

test('an aborted upload leaves no incoming file', async () => {
  const request = startPartialUpload(server.url, user);
  await waitForIncomingFiles(mediaDirectory, 1);

  request.destroy();

  assert.ok(await waitForIncomingFiles(mediaDirectory, 0));
});

test('an upload to an unmounted volume answers 503', async () => {
  const { status, body } = await runWhileUnmounted(() => user.post('/media', photoForm));
  assert.deepEqual([status, body.error], [503, 'media_unavailable']);
});

test('a photo on an unmounted volume answers a 503 that is not cached', async () => {
  const key = await uploadPhoto(user);
  const { status, headers } = await runWhileUnmounted(() => user.get(`/media/${key}`));
  assert.equal(status, 503);
  assert.doesNotMatch(headers.get('cache-control') ?? '', /max-age/);
});

test('uploads work again once the volume is mounted', async () => {
  await runWhileUnmounted(() => user.post('/media', photoForm));
  const { status } = await user.get(`/media/${await uploadPhoto(user)}`);
  assert.equal(status, 200);
});

test('a photo released while the volume is unmounted is deleted once it is mounted', async () => {
  const key = await uploadPhoto(user);
  await releasePhotos(server.database, [key]);
  await runWhileUnmounted(() => deleteReleasedPhotos(server.services));

  await server.advanceClock(0);

  const filePaths = await readdir(mediaDirectory, { recursive: true });
  assert.ok(!filePaths.some((filePath) => filePath.includes(key)));
});

test('an upload to a full volume answers 503', async (context) => {
  const { status, body } = await runWhileFull(context, () => user.post('/media', photoForm));
  assert.deepEqual([status, body.error], [503, 'media_unavailable']);
});

test('a failed write does not count toward the quota', async (context) => {
  const uploader = await server.signUp();
  await runWhileFull(context, () => uploader.post('/media', photoForm));
  const { rowCount } = await server.database.query(sql`
    SELECT FROM photos WHERE uploaded_by = ${uploader.id} AND status = 'unattached'`);
  assert.equal(rowCount, 0);
});
