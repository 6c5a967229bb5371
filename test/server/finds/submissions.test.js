import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  buildFind,
  listEventKinds,
  listLoggedSetIds,
  logFind,
  logSighting,
  readCollection,
  readPoints,
  readSet,
  uploadPhotos,
} from '../../support/finds.js';
import { otherUser, server, setUpCollectors, user } from './collectors.js';

setUpCollectors();

describe('a repeated request', () => {
  test('eight simultaneous copies give one set, one collection item and one point', async () => {
    const find = buildFind({ kind: 'bought', photos: await uploadPhotos(user, 2) });

    const sets = await Promise.all(Array.from({ length: 8 }, () => logFind(user, find)));

    assert.deepEqual([...new Set(sets.map((set) => set.id))], await listLoggedSetIds(server, user));
    assert.equal((await readCollection(user)).count, 1);
    assert.equal(await readPoints(user), 1);
  });

  test('two users may use the same client id', async () => {
    const first = await logFind(user, { clientId: 'a' });
    const second = await logFind(otherUser, { clientId: 'a' });

    assert.notEqual(first.id, second.id);
  });

  test('it does not undo a later edit', async () => {
    const { id } = await logFind(user, { clientId: 'a' });
    await user.patch(`/sets/${id}`, { title: 'Edited' });

    assert.equal((await logFind(user, { clientId: 'a' })).title, 'Edited');
  });

  test('it does not bring back a deleted find', async () => {
    const { id } = await logFind(user, { clientId: 'a' });
    await user.delete(`/sets/${id}`);

    const { status } = await user.post('/sets', buildFind({ clientId: 'a' }));

    assert.equal(status, 410);
    assert.deepEqual(await listLoggedSetIds(server, user), []);
  });

  test('it adds one sighting', async () => {
    const { id } = await logFind(otherUser);
    const sighting = { clientId: 'a', photos: await uploadPhotos(user, 1) };

    await Promise.all([logSighting(user, id, sighting), logSighting(user, id, sighting)]);

    assert.deepEqual(listEventKinds(await readSet(user, id)), ['logged', 'logged']);
  });

  test('it does not return a sold set to the collection', async () => {
    const { id } = await logFind(otherUser);
    await user.put(`/collection/${id}`, { clientId: 'a' });
    await user.post(`/collection/${id}/sale`);

    await user.put(`/collection/${id}`, { clientId: 'a' });

    assert.equal((await readCollection(user)).count, 0);
  });

  test("a find's client id cannot be used for a sighting", async () => {
    const { id } = await logFind(user, { clientId: 'a' });

    assert.equal((await user.post(`/sets/${id}/sightings`, { clientId: 'a' })).status, 409);
  });
});

describe('a revision', () => {
  test('a higher one edits the same set', async () => {
    const [first, second, third] = await uploadPhotos(user, 3);
    const { id } = await logFind(user, { clientId: 'a', photos: [first, second] });

    const set = await logFind(user, { clientId: 'a', revision: 2, photos: [third, first] });

    assert.deepEqual([set.id, set.photos], [id, [third, first]]);
    assert.equal(await readPoints(user), 1);
  });

  test('a lower one that arrives late changes nothing', async () => {
    await logFind(user, { clientId: 'a', revision: 2, title: 'Second' });

    const set = await logFind(user, { clientId: 'a', revision: 1, title: 'First' });

    assert.equal(set.title, 'Second');
  });

  test('it can correct a sighting', async () => {
    const { id } = await logFind(otherUser);
    await logSighting(user, id, { clientId: 'a', sighting: 'gone' });

    const set = await logSighting(user, id, {
      clientId: 'a',
      revision: 2,
      sighting: 'still_there',
    });

    assert.deepEqual([set.status, set.events.length], ['spotted', 2]);
  });

  test('it can correct a price paid', async () => {
    const { id } = await logFind(otherUser);
    const item = { clientId: 'a', onlyIfAbsent: true, pricePaidCents: 100 };
    await user.put(`/collection/${id}`, item);

    await user.put(`/collection/${id}`, { ...item, revision: 2, pricePaidCents: 900 });

    assert.equal((await readSet(user, id)).collectionItem.pricePaidCents, 900);
  });
});

describe('a withdrawal', () => {
  test('it deletes a find and takes back its point', async () => {
    await logFind(user, { clientId: 'a' });

    await user.delete('/submissions/a');

    assert.deepEqual(await listLoggedSetIds(server, user), []);
    assert.equal(await readPoints(user), 0);
  });

  test('it refuses a request that arrives after it', async () => {
    await user.delete('/submissions/a');

    assert.equal((await user.post('/sets', buildFind({ clientId: 'a' }))).status, 410);
  });

  test('it undoes a sighting', async () => {
    const { id } = await logFind(otherUser);
    await logSighting(user, id, { clientId: 'a', sighting: 'gone' });

    await user.delete('/submissions/a');

    const set = await readSet(user, id);
    assert.deepEqual([set.status, set.events.length], ['spotted', 1]);
  });

  test('it undoes an addition to the collection', async () => {
    const { id } = await logFind(otherUser);
    await user.put(`/collection/${id}`, { clientId: 'a' });

    await user.delete('/submissions/a');

    assert.equal((await readCollection(user)).count, 0);
  });

  test('it keeps a collection item that the submission only changed', async () => {
    const { id } = await logFind(user, { kind: 'bought' });
    await user.put(`/collection/${id}`, { clientId: 'a', pricePaidCents: 100 });

    await user.delete('/submissions/a');

    assert.equal((await readCollection(user)).count, 1);
  });

  test("it cannot reach another user's find", async () => {
    const { id } = await logFind(user, { clientId: 'a' });

    await otherUser.delete('/submissions/a');

    assert.deepEqual(await listLoggedSetIds(server, user), [id]);
  });
});
