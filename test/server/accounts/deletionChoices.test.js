import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { logFind, logSighting, readSet } from '../../support/finds.js';
import { sendMessage } from '../../support/messaging.js';
import { fileReport, postComment } from '../../support/moderation.js';
import { uploadPhoto } from '../../support/photos.js';
import { startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
after(() => server.close());

const getPhotoStatus = async (key) => (await server.guest.get(`/media/${key}`)).status;
const deleteWithContent = (user) => user.delete('/me', { deleteContent: true });

async function readQueueText() {
  const moderator = await server.signUpModerator();
  return JSON.stringify((await moderator.get('/moderation/reports')).body);
}

test("a private set's photo is deleted by default", async () => {
  const user = await server.signUp();
  const photoKey = await uploadPhoto(user);
  await logFind(user, { kind: 'bought', isPrivate: true, photos: [photoKey] });

  await user.delete('/me');

  assert.equal(await getPhotoStatus(photoKey), 404);
});

test("deleteContent deletes a find's photos and keeps its set", async () => {
  const user = await server.signUp();
  const photoKey = await uploadPhoto(user);
  const { id: setId } = await logFind(user, { photos: [photoKey] });

  await deleteWithContent(user);

  assert.equal(await getPhotoStatus(photoKey), 404);
  assert.deepEqual((await readSet(server.guest, setId)).photos, []);
});

test("deleteContent deletes a sighting's photos and keeps the logger's", async () => {
  const [user, logger] = [await server.signUp(), await server.signUp()];
  const [ownKey, loggerKey] = [await uploadPhoto(user), await uploadPhoto(logger)];
  const { id: setId } = await logFind(logger, { photos: [loggerKey] });
  await logSighting(user, setId, { sighting: 'still_there', photos: [ownKey] });

  await deleteWithContent(user);

  assert.deepEqual([await getPhotoStatus(ownKey), await getPhotoStatus(loggerKey)], [404, 200]);
});

test("deleteContent deletes the user's comments and keeps another's on their find", async () => {
  const [user, otherUser] = [await server.signUp(), await server.signUp()];
  const { id: setId } = await logFind(user);
  await postComment(user, setId);
  const otherComment = await postComment(otherUser, setId);

  await deleteWithContent(user);

  const { items } = (await server.guest.get(`/sets/${setId}/comments`)).body;
  assert.deepEqual(
    items.map(({ id }) => id),
    [otherComment.id],
  );
});

test('a reported comment stays in its report', async () => {
  const [user, reporter] = [await server.signUp(), await server.signUp()];
  const { id: setId } = await logFind(reporter);
  const comment = await user.post(`/sets/${setId}/comments`, { body: 'A rude comment' });
  await fileReport(reporter, 'comment', comment.body.id);

  await deleteWithContent(user);

  assert.match(await readQueueText(), /A rude comment/);
});

test('a reported message stays in its report', async () => {
  const [sender, recipient] = [await server.signUp(), await server.signUp()];
  const message = await sendMessage(server.url, { sender, recipient, body: 'A rude message' });
  await fileReport(recipient, 'message', message.id);

  await sender.delete('/me');

  assert.match(await readQueueText(), /A rude message/);
});
