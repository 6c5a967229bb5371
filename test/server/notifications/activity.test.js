import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { DAY_MS } from '@scanline-scout/common/durations.js';
import { setUpAlerts } from '../../support/alerts.js';
import { logFind, logSighting } from '../../support/finds.js';
import { connectClient } from '../../support/messaging.js';
import { editModel, fileReport, postComment, resolveReport } from '../../support/moderation.js';
import { waitUntil } from '../../support/waitUntil.js';

const alerts = setUpAlerts();
const { listActivity, listPushes, readUnreadCount } = alerts;
let server;
let user;
let stranger;
let find;
beforeEach(async () => {
  ({ server, user } = alerts);
  stranger = await server.signUp();
  find = await logFind(user);
});

async function moderate(targetType, targetId, action = 'hide') {
  const moderator = await server.signUpModerator();
  await resolveReport(moderator, await fileReport(moderator, targetType, targetId), action);
  await server.advanceClock(0);
}

async function listTitles() {
  return (await listActivity()).map(({ title }) => title);
}

test("a comment on one's find is listed and pushed, and opens the set", async () => {
  await postComment(stranger, find.id, 'Which corner?');
  await server.advanceClock(0);

  const [{ kind, setId, readAt, title, body, url }] = await listActivity();
  assert.deepEqual([kind, setId, readAt], ['comment', find.id, null]);
  assert.deepEqual(
    [title, body, url],
    [`${stranger.username} commented on your find`, 'Which corner?', `scanlinescout://s/${setId}`],
  );
  assert.deepEqual(listPushes('title'), [title]);
});

test("a sighting of one's find says what was seen", async () => {
  await logSighting(stranger, find.id, { sighting: 'gone' });
  assert.deepEqual(await listTitles(), [`${stranger.username} says your find is gone`]);
});

test("a stranger's purchase of one's find is a sighting", async () => {
  await stranger.put(`/collection/${find.id}`, {});
  assert.deepEqual(await listTitles(), [`${stranger.username} took your find`]);
});

test('a sighting that is undone leaves Activity', async () => {
  const { events } = await logSighting(stranger, find.id, { sighting: 'gone' });
  await stranger.delete(`/entries/${events.find((event) => event.entryType === 'sighting').id}`);
  assert.deepEqual(await listActivity(), []);
});

test("one's own comment and sighting notify nobody", async () => {
  await postComment(user, find.id);
  await logSighting(user, find.id, { sighting: 'still_there' });
  assert.deepEqual(await listActivity(), []);
});

test('blocking a person withdraws what they caused from Activity, the badge and the queue', async () => {
  await postComment(stranger, find.id);
  await user.put(`/blocks/${stranger.id}`);
  await server.advanceClock(0);
  assert.deepEqual([await listActivity(), await readUnreadCount(), listPushes('url')], [[], 0, []]);
});

test('a comment that a moderator hides leaves Activity', async () => {
  await moderate('comment', (await postComment(stranger, find.id)).id);
  assert.deepEqual(await listActivity(), []);
});

test("hiding one's find is the only thing then told about it, and names no moderator", async () => {
  await postComment(stranger, find.id);
  await moderate('set', find.id);
  assert.deepEqual(
    (await listActivity()).map(({ title, actor }) => ({ title, actor })),
    [{ title: 'A moderator hid your find', actor: null }],
  );
  assert.deepEqual(listPushes('url'), [`scanlinescout://s/${find.id}`]);
});

test("reverting one's catalog edit opens the model", async () => {
  const { model, revision } = await editModel(user, 'PVM-20M2U', { notes: 'Buy my cables.' });
  await moderate('revision', revision.id, 'revert');
  assert.deepEqual(await listTitles(), ['A moderator reverted your catalog edit']);
  assert.deepEqual(listPushes('url'), [`scanlinescout://models/${model.id}`]);
});

test('reading clears the count up to the given notification', async () => {
  await postComment(stranger, find.id, 'First');
  const [{ id: lastNotificationId }] = await listActivity();
  await postComment(stranger, find.id, 'Second');

  const { body } = await user.post('/notifications/read', { lastNotificationId });

  assert.deepEqual(body, { unreadCount: 1 });
});

test("a user can neither list nor read another user's notifications", async () => {
  await postComment(stranger, find.id);
  const [{ id: lastNotificationId }] = await listActivity();
  await stranger.post('/notifications/read', { lastNotificationId });
  await stranger.post('/notifications/read', { setId: find.id });
  assert.deepEqual((await stranger.get('/notifications')).body.items, []);
  assert.equal(await readUnreadCount(), 1);
});

test('paging gives each notification once', async () => {
  await alerts.saveSearch();
  const setIds = await server.addListings(Array(45).fill({}));
  const { body: firstPage } = await user.get('/notifications');
  const { body: lastPage } = await user.get('/notifications', { page: firstPage.nextPage });
  const listedIds = [...firstPage.items, ...lastPage.items].map(({ setId }) => setId);
  assert.deepEqual(listedIds.sort(), setIds.sort());
});

test("a new notification is announced on its user's socket only", async () => {
  const client = await connectClient(server.url, user.token);
  const strangerClient = await connectClient(server.url, stranger.token);
  await postComment(stranger, find.id);
  await waitUntil(() => client.listEvents('activity:new').length === 1);
  assert.deepEqual(strangerClient.listEvents('activity:new'), []);
});

test('a notification is deleted after 90 days', async () => {
  await postComment(stranger, find.id);
  await server.advanceClock(90 * DAY_MS + 1);
  assert.equal((await server.database.query('SELECT FROM notifications')).rowCount, 0);
});
