import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  assertSetRestored,
  findEvent,
  listEventKinds,
  logFind,
  logSighting,
  readCollection,
  readSet,
  uploadPhotos,
} from '../../support/finds.js';
import { mergeSets } from '../../support/moderation.js';
import { otherUser, server, setUpCollectors, user } from './collectors.js';

setUpCollectors();

async function reportGone(overrides) {
  const find = await logFind(otherUser);
  const set = await logSighting(user, find.id, { sighting: 'gone', ...overrides });
  return { find, path: `/entries/${findEvent(set, 'sighting').id}` };
}

describe('a sighting', () => {
  test('can be corrected by its author', async () => {
    const { path } = await reportGone({ notes: 'Behind the bins' });

    const { body: set } = await user.patch(path, { sighting: 'still_there' });

    assert.deepEqual(
      [set.status, findEvent(set, 'sighting').data.notes],
      ['spotted', 'Behind the bins'],
    );
  });

  test('can be deleted by its author', async () => {
    const { find, path } = await reportGone({ photos: await uploadPhotos(user, 1) });

    await user.delete(path);

    await assertSetRestored(otherUser, find);
  });

  test('cannot be changed by the logger', async () => {
    const { path } = await reportGone();

    const replies = [await otherUser.patch(path, { notes: 'No' }), await otherUser.delete(path)];

    assert.deepEqual(
      replies.map((reply) => reply.status),
      [403, 403],
    );
  });

  test('is not brought back by a late retry after its deletion', async () => {
    const { find, path } = await reportGone({ clientId: 'gone' });
    await user.delete(path);

    const { status } = await user.post(`/sets/${find.id}/sightings`, {
      clientId: 'gone',
      revision: 2,
    });

    assert.equal(status, 410);
  });
});

test('undoing a sale restores the item with its price', async () => {
  const find = await logFind(user, { kind: 'bought', pricePaidCents: 32_500 });
  const { ownSale } = (await user.post(`/collection/${find.id}/sale`)).body;

  await user.delete(`/entries/${ownSale.eventId}`);

  await assertSetRestored(user, find);
});

describe("a stranger's claim on a find", () => {
  async function claimAndSell() {
    const { id } = await logFind(user);
    await otherUser.put(`/collection/${id}`);
    await otherUser.post(`/collection/${id}/sale`);
    return readSet(user, id);
  }

  for (const entryType of ['purchase', 'sale']) {
    test(`is rejected whole through its ${entryType}`, async () => {
      const claimed = await claimAndSell();

      await user.delete(`/entries/${findEvent(claimed, entryType).id}`);

      const set = await readSet(server.guest, claimed.id);
      assert.deepEqual([set.status, listEventKinds(set)], ['spotted', ['logged']]);
    });
  }

  test("stays in the stranger's collection once rejected", async () => {
    const { id } = await logFind(user);
    const { body } = await otherUser.put(`/collection/${id}`, { pricePaidCents: 500 });

    await user.delete(`/entries/${body.collectionItem.eventId}`);

    assert.equal((await readCollection(otherUser)).totals[0].totalCents, 500);
  });

  test('cannot be rejected by a third person', async () => {
    const event = findEvent(await claimAndSell(), 'purchase');
    const thirdUser = await server.signUp();

    assert.equal((await thirdUser.delete(`/entries/${event.id}`)).status, 403);
  });
});

test("the logger of a merged duplicate cannot reject the owner's purchase", async () => {
  const duplicate = await logFind(otherUser);
  const owned = await logFind(user, { kind: 'bought' });
  await mergeSets(await server.signUpModerator(), owned.id, duplicate.id);

  assert.equal((await otherUser.delete(`/entries/${owned.collectionItem.eventId}`)).status, 403);
});

test('History is in date order through all its pages', async () => {
  const { id } = await logFind(user, { date: '2020-01-01' });
  const dates = Array.from({ length: 35 }, (_, index) => `${1990 + ((index * 11) % 35)}-06-01`);
  for (const date of dates) {
    await logSighting(otherUser, id, { date });
  }

  const { events, eventsNextPage } = await readSet(server.guest, id);
  const { items } = (await server.guest.get(`/sets/${id}/events`, { page: eventsNextPage })).body;

  assert.deepEqual(
    [...events, ...items].map((event) => event.data.date),
    [...dates, '2020-01-01'].sort().reverse(),
  );
});

test('My Finds lists finds and sightings with a note, newest first', async () => {
  const own = await logFind(user);
  const [noted, tapped] = [await logFind(otherUser), await logFind(otherUser)];
  await logSighting(user, noted.id, { notes: 'Screen is cracked' });
  await logSighting(user, tapped.id, { sighting: 'still_there' });

  const { items } = (await user.get('/finds')).body;

  assert.deepEqual(
    items.map((set) => set.id),
    [noted.id, own.id],
  );
});

test("Set Detail leaves out a blocked logger's notes", async () => {
  const { id } = await logFind(otherUser, { notes: 'Unwelcome words' });

  await user.put(`/blocks/${otherUser.id}`);

  assert.doesNotMatch(JSON.stringify(await readSet(user, id)), /Unwelcome/);
});
