import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { readdir, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, test } from 'node:test';
import { DAY_MS, HOUR_MS } from '@scanline-scout/common/durations.js';
import sql from 'sql-template-tag';
import { runInTransaction } from '../../../server/src/database/transaction.js';
import { attachPhotos, deleteReleasedPhotos } from '../../../server/src/media/attachments.js';
import { getIncomingDirectory } from '../../../server/src/media/photoFiles.js';
import { releasePhotos, updatePhotoVisibility } from '../../../server/src/media/photoQueries.js';
import { uploadPhoto } from '../../support/photos.js';
import { startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
after(() => server.close());
const { database, services } = server;
const { mediaDirectory } = services.settings;
const user = await server.signUp();

function attachKeys(keys, userId = user.id) {
  return runInTransaction(database, (transaction) => attachPhotos(transaction, { keys, userId }));
}

async function uploadAttachedPhoto(uploader = user) {
  const key = await uploadPhoto(uploader);
  await attachKeys([key], uploader.id);
  return key;
}

async function assertRefusedFields(keys, expectedFields) {
  await assert.rejects(attachKeys(keys), (error) => {
    assert.equal(error.code, 'unknown_photo');
    assert.deepEqual(Object.keys(error.fields), expectedFields);
    return true;
  });
}

async function getPhotoStatus(key) {
  return (await server.guest.get(`/media/${key}`)).status;
}

async function countPhotoFiles(key) {
  const filePaths = await readdir(mediaDirectory, { recursive: true });
  return filePaths.filter((filePath) => filePath.includes(key)).length;
}

async function createIncomingFile(ageMs) {
  const filePath = path.join(getIncomingDirectory(mediaDirectory), `age-${ageMs}.jpg`);
  const modifiedAt = new Date(Date.now() - ageMs);
  await writeFile(filePath, 'partial upload');
  await utimes(filePath, modifiedAt, modifiedAt);
  return filePath;
}

test('an unknown key is refused by its index', async () => {
  await assertRefusedFields([await uploadPhoto(user), '0'.repeat(32)], ['photos.1']);
});

test("another user's upload cannot be attached", async () => {
  await assertRefusedFields([await uploadPhoto(await server.signUp())], ['photos.0']);
});

test('an attached photo cannot be attached again', async () => {
  await assertRefusedFields([await uploadAttachedPhoto()], ['photos.0']);
});

test('a repeated key is refused', async () => {
  const key = await uploadPhoto(user);
  await assertRefusedFields([key, key], ['photos.1']);
});

test('an unattached upload is kept for 23 hours', async () => {
  const key = await uploadPhoto(user);
  await server.advanceClock(23 * HOUR_MS);
  assert.equal(await getPhotoStatus(key), 200);
});

test('an unattached upload is deleted after a day', async () => {
  const key = await uploadPhoto(user);
  await server.advanceClock(DAY_MS);
  assert.equal(await getPhotoStatus(key), 404);
  assert.equal(await countPhotoFiles(key), 0);
});

test("an attached photo outlives its uploader's account", async () => {
  const uploader = await server.signUp();
  const key = await uploadAttachedPhoto(uploader);
  await database.query(sql`DELETE FROM users WHERE id = ${uploader.id}`);
  await server.advanceClock(2 * DAY_MS);
  assert.equal(await getPhotoStatus(key), 200);
});

test('a released photo is no longer served', async () => {
  const key = await uploadAttachedPhoto();
  await releasePhotos(database, [key]);
  assert.equal(await getPhotoStatus(key), 404);
});

test('every size of a released photo is deleted', async () => {
  const key = await uploadAttachedPhoto();
  assert.equal(await countPhotoFiles(key), 3);
  await releasePhotos(database, [key]);
  await deleteReleasedPhotos(services);
  assert.equal(await countPhotoFiles(key), 0);
});

test('a hidden photo is served only to its uploader, and is not cached', async () => {
  const key = await uploadAttachedPhoto();
  await updatePhotoVisibility(database, [{ key, isHidden: true }]);

  const clients = [user, await server.signUp(), server.guest];
  const replies = await Promise.all(clients.map((client) => client.get(`/media/${key}`)));

  assert.deepEqual(
    replies.map((reply) => reply.status),
    [200, 404, 404],
  );
  assert.equal(replies[0].headers.get('cache-control'), 'private, no-store');
});

test('an incoming file left by a crash is deleted', async () => {
  const filePath = await createIncomingFile(2 * HOUR_MS);
  await server.advanceClock(0);
  assert.equal(existsSync(filePath), false);
});

test('the incoming file of a running upload is kept', async () => {
  const filePath = await createIncomingFile(0);
  await server.advanceClock(DAY_MS);
  assert.equal(existsSync(filePath), true);
});
