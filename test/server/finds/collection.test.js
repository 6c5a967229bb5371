import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY_MS } from '@scanline-scout/common/durations.js';
import {
  assertSetRestored,
  findEvent,
  listEventKinds,
  logFind,
  readCollection,
  readSet,
  readVisibility,
  uploadPhotos,
} from '../../support/finds.js';
import { otherUser, server, setUpCollectors, user } from './collectors.js';

setUpCollectors();

function logPurchase(pricePaidCents, currency) {
  return logFind(user, { kind: 'bought', pricePaidCents, currency });
}

describe('the list', () => {
  test("the owner's photos come before the set's", async () => {
    const find = await logFind(otherUser, { photos: await uploadPhotos(otherUser, 1) });
    const photos = await uploadPhotos(user, 1);

    await user.put(`/collection/${find.id}`, { photos });

    assert.deepEqual((await readCollection(user)).items[0].photos, [...photos, ...find.photos]);
  });

  for (const query of ['rohren', 'pvm 20m2u', 'SONY 0042', 'recapped']) {
    test(`a search for "${query}" finds only its set`, async () => {
      const details = { serialNumber: '00-42', repairNotes: 'Recapped' };
      const set = await logFind(user, {
        kind: 'bought',
        title: 'Sony PVM-20M2U Röhrenmonitor',
        ...details,
      });
      await logPurchase(100, 'USD');

      const { items } = (await user.get('/collection', { query })).body;

      assert.deepEqual(
        items.map((item) => item.id),
        [set.id],
      );
    });
  }

  test('totals are per currency, and a set without a price still counts', async () => {
    await logPurchase(12_550, 'USD');
    await logPurchase(4000, 'USD');
    await logPurchase(30_000, 'JPY');
    await logPurchase(null);

    const { count, totals } = await readCollection(user);

    assert.equal(count, 4);
    assert.deepEqual(totals, [
      { currency: 'USD', totalCents: 16_550 },
      { currency: 'JPY', totalCents: 30_000 },
    ]);
  });

  test('the count and totals cover every page', async () => {
    for (let index = 0; index < 31; index += 1) {
      await logPurchase(100_000_000, 'USD');
    }

    const firstPage = await readCollection(user);
    const secondPage = (await user.get('/collection', { page: firstPage.nextPage })).body;

    const setIds = [...firstPage.items, ...secondPage.items].map((set) => set.id);
    assert.deepEqual([firstPage.count, setIds.length, new Set(setIds).size], [31, 31, 31]);
    assert.equal(firstPage.totals[0].totalCents, 3_100_000_000);
  });
});

describe('adding', () => {
  test('it needs no body, and repeating it changes nothing', async () => {
    const { id } = await logFind(otherUser);

    const first = await user.put(`/collection/${id}`);
    const second = await user.put(`/collection/${id}`);

    assert.deepEqual(listEventKinds(first.body), ['logged', 'acquired']);
    assert.deepEqual(second.body, first.body);
  });

  test('its photos belong to its entry, and it publishes no place', async () => {
    const { id, lat } = await logFind(otherUser);
    const entry = { date: '2026-05-01', photos: await uploadPhotos(user, 1) };

    await user.put(`/collection/${id}`, { ...entry, location: { postalCode: '04101' } });

    const set = await readSet(server.guest, id);
    assert.deepEqual(findEvent(set, 'purchase').data, entry);
    assert.deepEqual([set.lat, set.photos], [lat, []]);
  });

  test('a new price keeps the currency', async () => {
    const { id } = await logPurchase(100, 'EUR');

    await user.put(`/collection/${id}`, { pricePaidCents: 900 });

    assert.deepEqual((await readCollection(user)).totals, [{ currency: 'EUR', totalCents: 900 }]);
  });

  test('onlyIfAbsent refuses to overwrite an item', async () => {
    const { id } = await logPurchase(100, 'USD');

    const reply = await user.put(`/collection/${id}`, { onlyIfAbsent: true, pricePaidCents: null });

    assert.equal(reply.body.error, 'already_in_collection');
  });

  test('it does not end a marketplace listing', async () => {
    const [setId] = await server.addListings([{}]);

    assert.equal((await user.put(`/collection/${setId}`)).body.status, 'active');
  });

  test('it does not take a set from its owner, even when followed by a sale', async () => {
    const { id } = await logPurchase(100, 'USD');

    await otherUser.put(`/collection/${id}`);
    await otherUser.post(`/collection/${id}/sale`);

    const set = await readSet(user, id);
    assert.deepEqual([set.status, set.collectionItem.pricePaidCents], ['owned', 100]);
  });
});

describe('removing', () => {
  test('it undoes "Add to collection"', async () => {
    const { id } = await logFind(otherUser);
    const original = await readSet(user, id);
    await user.put(`/collection/${id}`, { notes: 'Added by mistake' });

    await user.delete(`/collection/${id}`);

    await assertSetRestored(user, original);
  });

  test('a bought find is then neither in a collection nor spotted', async () => {
    const { id } = await logPurchase(100, 'USD');

    await user.delete(`/collection/${id}`);

    const set = await readSet(user, id);
    assert.deepEqual([set.status, set.collectionItem], ['ended', null]);
    assert.deepEqual(listEventKinds(set), ['logged']);
  });

  test('a bought find that is added again is acquired once', async () => {
    const { id } = await logPurchase(100, 'USD');
    await user.delete(`/collection/${id}`);

    const { body: set } = await user.put(`/collection/${id}`);

    assert.deepEqual(listEventKinds(set), ['logged', 'acquired']);
  });
});

describe('selling', () => {
  test('a retry answers with the sold set', async () => {
    const { id } = await logPurchase(100, 'USD');
    const first = await user.post(`/collection/${id}/sale`);

    assert.deepEqual((await user.post(`/collection/${id}/sale`)).body, first.body);
  });

  test('it writes sold and removes the item', async () => {
    const { id } = await logPurchase(100, 'USD');

    const { body: set } = await user.post(`/collection/${id}/sale`);

    assert.deepEqual([set.status, set.collectionItem], ['sold', null]);
    assert.deepEqual(listEventKinds(set), ['logged', 'acquired', 'sold']);
  });

  test('the find leaves the Feed and the Map 24 hours later', async () => {
    const set = await logFind(user, { kind: 'bought', title: 'resold' });
    await user.post(`/collection/${set.id}/sale`);
    assert.deepEqual(await readVisibility(user, set), { isInFeed: true, isOnMap: true });

    await server.advanceClock(DAY_MS);

    assert.deepEqual(await readVisibility(user, set), { isInFeed: false, isOnMap: false });
  });

  test('the buyer can continue the history', async () => {
    const { id } = await logPurchase(100, 'USD');
    await user.post(`/collection/${id}/sale`);

    const { body: set } = await otherUser.put(`/collection/${id}`);

    assert.deepEqual([set.status, set.endedAt], ['owned', null]);
  });

  test('it does not end a marketplace listing', async () => {
    const [setId] = await server.addListings([{}]);
    await user.put(`/collection/${setId}`);

    assert.equal((await user.post(`/collection/${setId}/sale`)).body.status, 'active');
  });

  test("another collector's set cannot be sold", async () => {
    const { id } = await logPurchase(100, 'USD');

    assert.equal((await otherUser.post(`/collection/${id}/sale`)).status, 404);
  });
});
