import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@scanline-scout/common/durations.js';
import { logFind } from '../../support/finds.js';
import { fileReport, resolveReport } from '../../support/moderation.js';
import { waitUntil } from '../../support/waitUntil.js';
import { setUpConversation } from './support.js';

const SPOT = { lat: 41.921873, lng: -87.653219 };
const SPOT_PATTERN = /921873|653219/;

const chat = setUpConversation();

function sendSpot(set) {
  return chat.send(undefined, { setId: set.id, isExactSpot: true });
}

async function readLastMessage() {
  return (await chat.recipient.get(`${chat.path}/messages`)).body.items[0];
}

async function hideTarget(targetType, { id }) {
  const report = await fileReport(chat.recipient, targetType, id);
  await resolveReport(await chat.server.signUpModerator(), report, 'hide');
}

test("a message about a set carries its card, in the socket's event and in the thread", async () => {
  const find = await logFind(chat.recipient);
  await chat.send('Which corner?', { setId: find.id });

  const event = await waitUntil(() => chat.recipient.listEvents('message:new')[0]);
  assert.equal(event.set.title, find.title);
  assert.deepEqual(await readLastMessage(), event);
});

test("a stranger's private set is not attached", async () => {
  const find = await logFind(await chat.server.signUp(), { kind: 'bought', isPrivate: true });
  const { body, setId, set } = await chat.send('Nice', { setId: find.id });
  assert.deepEqual([body, setId, set], ['Nice', null, null]);
});

test('the card of a set that was hidden is withheld', async () => {
  const find = await logFind(chat.sender);
  await chat.send('Look', { setId: find.id });
  await hideTarget('set', find);
  assert.equal((await readLastMessage()).set, null);
});

test('only the logger is offered the exact spot, until it is sent', async () => {
  const readOffer = async (user) => (await user.get(chat.path)).body.unsentSpotSet;
  const { id, title } = await logFind(chat.sender, { location: SPOT });
  await chat.recipient.send({ conversationId: chat.conversationId, body: 'Where?', setId: id });
  assert.deepEqual(await readOffer(chat.sender), { id, title });
  assert.equal(await readOffer(chat.recipient), null);

  await sendSpot({ id });

  assert.equal(await readOffer(chat.sender), null);
});

test('the exact spot reaches its recipient, and no public view, push or moderator', async () => {
  const { server, recipient } = chat;
  await recipient.post('/devices', { platform: 'ios', token: 'ab'.repeat(32) });
  const find = await logFind(chat.sender, { location: SPOT });
  await fileReport(recipient, 'message', (await sendSpot(find)).id);
  await server.advanceClock(MINUTE_MS);

  const { spot, ...otherFields } = await readLastMessage();
  assert.deepEqual(spot, SPOT);
  assert.equal(server.outbox.pushes.at(-1).body, "Here's the exact spot.");
  const views = [
    otherFields,
    server.outbox.pushes,
    await recipient.get(`/sets/${find.id}`),
    await recipient.get('/notifications'),
    await (await server.signUpModerator()).get('/moderation/reports'),
  ];
  assert.doesNotMatch(JSON.stringify(views), SPOT_PATTERN);
});

test('moving a find does not disclose its new position in an earlier message', async () => {
  const find = await logFind(chat.sender, { location: SPOT });
  await sendSpot(find);
  await chat.sender.patch(`/sets/${find.id}`, { location: { lat: 41.5, lng: -87.5 } });
  assert.deepEqual((await readLastMessage()).spot, SPOT);
});

test('a hidden message loses its card and its spot', async () => {
  await hideTarget('message', await sendSpot(await logFind(chat.sender, { location: SPOT })));
  const { set, spot } = await readLastMessage();
  assert.deepEqual([set, spot], [null, null]);
});

for (const [description, createFind] of Object.entries({
  "another collector's find": () => logFind(chat.recipient, { location: SPOT }),
  'a bought find': () => logFind(chat.sender, { kind: 'bought', location: SPOT }),
  'a find with only a postal code': () => logFind(chat.sender),
  'a find at a suggested town': () =>
    logFind(chat.sender, { location: { ...SPOT, place: 'Chicago, IL', country: 'US' } }),
  'a set that does not exist': () => ({ id: '999999' }),
})) {
  test(`the exact spot of ${description} is refused`, async () => {
    assert.equal((await sendSpot(await createFind())).error, 'no_exact_spot');
  });
}
