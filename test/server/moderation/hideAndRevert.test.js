import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '@scanline-scout/common/durations.js';
import { connectClient, listMessageBodies } from '../../support/messaging.js';
import { editModel, fileReport, findQueueItem, postComment } from '../../support/moderation.js';
import { uploadPhoto } from '../../support/photos.js';
import { waitUntil } from '../../support/waitUntil.js';
import { readInbox, readUnreadCount } from '../conversations/support.js';
import { logFind, readPoints, readVisibility } from '../../support/finds.js';
import { setUpModeration } from './support.js';

const fixture = setUpModeration();

/** Returns those of `paths` whose reply to `client` contains `text`. */
async function listPathsContaining(client, paths, text) {
  const replies = await Promise.all(paths.map((path) => client.get(path)));
  const contents = replies.map(({ body }) => (Buffer.isBuffer(body) ? body : JSON.stringify(body)));
  return paths.filter((_path, index) => contents[index].includes(text));
}

test('a hidden comment leaves every reply', async () => {
  const { author, setId } = fixture;
  const comment = await postComment(author, setId, 'Offensive comment');
  const paths = [`/sets/${setId}`, `/sets/${setId}/events`, `/sets/${setId}/comments`];
  assert.deepEqual(await listPathsContaining(author, paths, comment.body), paths);

  await fixture.reportAndResolve('comment', comment.id, 'hide');

  assert.deepEqual(await listPathsContaining(author, paths, comment.body), []);
});

test("hiding a target closes other users' reports on it", async () => {
  const { author, moderator, server, setId } = fixture;
  const comment = await postComment(author, setId);
  const otherReport = await fileReport(await server.signUp(), 'comment', comment.id);

  await fixture.reportAndResolve('comment', comment.id, 'hide');

  assert.equal(await findQueueItem(moderator, otherReport), undefined);
});

test('a hidden set leaves every public reply', async () => {
  const { author, reporter } = fixture;
  const set = await logFind(author, { kind: 'bought', title: 'Offensive Sony PVM-14M2U' });
  await reporter.put(`/favorites/${set.id}`);
  const paths = [
    '/sets',
    '/sets?query=offensive',
    `/sets/${set.id}`,
    `/models/${set.modelId}/sets`,
    `/s/${set.id}`,
    '/favorites',
  ];
  assert.deepEqual(await listPathsContaining(reporter, paths, set.title), paths);

  await fixture.reportAndResolve('set', set.id, 'hide');

  assert.deepEqual(await listPathsContaining(reporter, paths, set.title), []);
  assert.deepEqual(await readVisibility(author, set), { isInFeed: false, isOnMap: false });
});

test("a hidden set's photos, history and comments are no longer served", async () => {
  const { author, server } = fixture;
  const photoKey = await uploadPhoto(author);
  const set = await logFind(author, { photos: [photoKey] });

  await fixture.reportAndResolve('set', set.id, 'hide');

  for (const path of [`/media/${photoKey}`, `/sets/${set.id}/events`, `/sets/${set.id}/comments`]) {
    assert.equal((await server.guest.get(path)).status, 404, path);
  }
});

test('a hidden listing stays hidden when a later fetch changes it', async () => {
  const { server, setId } = fixture;
  await fixture.reportAndResolve('set', setId, 'hide');

  server.marketplaces.ebay.answer.listings.at(-1).priceCents = 5000;
  await server.advanceClock(HOUR_MS);

  assert.equal((await server.guest.get(`/sets/${setId}`)).status, 404);
  assert.deepEqual((await server.guest.get('/sets', { priceMax: 50 })).body.items, []);
});

test('a hidden message loses its body for both members', async () => {
  const message = await fixture.sendToReporter('Offensive message');

  await fixture.reportAndResolve('message', message.id, 'hide');

  for (const member of [fixture.author, fixture.reporter]) {
    assert.deepEqual(await listMessageBodies(member, message.conversationId), [null]);
    assert.equal((await readInbox(member))[0].lastMessage.body, null);
  }
});

test('a hidden message no longer counts as unread', async () => {
  const message = await fixture.sendToReporter('Offensive message');

  await fixture.reportAndResolve('message', message.id, 'hide');

  assert.equal(await readUnreadCount(fixture.reporter), 0);
});

test('a connected member is told that a message was hidden', async () => {
  const { set, ...message } = await fixture.sendToReporter('Offensive message');
  const client = await connectClient(fixture.server.url, fixture.reporter.token);

  await fixture.reportAndResolve('message', message.id, 'hide');

  const update = await waitUntil(() => client.listEvents('message:update')[0]);
  assert.deepEqual(update, { ...message, body: null });
});

test('a hidden revision leaves every reply', async () => {
  const { author, server } = fixture;
  const { model, revision } = await editModel(author, 'PVM-20L5', { tubeType: 'Offensive' });
  const paths = [`/models/${model.id}`, `/models/${model.id}/revisions`, '/models?query=PVM-20L5'];
  assert.deepEqual(await listPathsContaining(server.guest, paths, 'Offensive'), paths);

  await fixture.reportAndResolve('revision', revision.id, 'hide');

  assert.deepEqual(await listPathsContaining(server.guest, paths, 'Offensive'), []);
});

test("a hidden revision's text also leaves the edit that replaced it", async () => {
  const { author, reporter, server } = fixture;
  const { model, revision } = await editModel(author, 'PVM-14L5', { tubeType: 'Offensive' });
  await editModel(reporter, 'PVM-14L5', { tubeType: 'Aperture grille' });

  await fixture.reportAndResolve('revision', revision.id, 'hide');

  const paths = [`/models/${model.id}`, `/models/${model.id}/revisions`];
  assert.deepEqual(await listPathsContaining(server.guest, paths, 'Offensive'), []);
});

test('reverting restores the field and keeps the revision in the history', async () => {
  const { author } = fixture;
  const { model, revision } = await editModel(author, 'PVM-20M2U', { tubeType: 'Cardboard' });

  await fixture.reportAndResolve('revision', revision.id, 'revert');

  const { body } = await author.get(`/models/${model.id}`);
  assert.equal(body.tubeType, model.tubeType);
  assert.equal(body.revisions.find(({ id }) => id === revision.id).status, 'reverted');
});

test("reverting removes the edit's points", async () => {
  const { author, server } = fixture;
  const { revision } = await editModel(author, 'PVM-20M4U', { tubeType: 'Cardboard' });
  await server.advanceClock(49 * HOUR_MS);
  assert.equal(await readPoints(author), 5);

  await fixture.reportAndResolve('revision', revision.id, 'revert');

  assert.equal(await readPoints(author), 0);
});
