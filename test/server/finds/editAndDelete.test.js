import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { describe, test } from 'node:test';
import {
  listEventKinds,
  logFind,
  logSighting,
  readCollection,
  readPoints,
  readSet,
  readVisibility,
  uploadPhotos,
} from '../../support/finds.js';
import { otherUser, server, setUpCollectors, user } from './collectors.js';

setUpCollectors();

async function editFind(setId, changes) {
  return (await user.patch(`/sets/${setId}`, changes)).body;
}

async function hasPhotoFiles(key) {
  const paths = await readdir(server.services.settings.mediaDirectory, { recursive: true });
  return paths.some((path) => path.includes(key));
}

async function linkAnyModel(linkingUser, setId) {
  const [model] = (await server.guest.get('/models')).body.items;
  await linkingUser.put(`/sets/${setId}/model`, { modelId: model.id });
}

describe('editing', () => {
  test('omitted fields keep their values', async () => {
    const original = await logFind(user, {
      kind: 'bought',
      notes: 'Works',
      pricePaidCents: 500,
      currency: 'EUR',
      photos: await uploadPhotos(user, 1),
    });

    assert.deepEqual(await editFind(original.id, {}), original);
  });

  test('search finds the new title', async () => {
    const { id } = await logFind(user);

    const set = await editFind(id, { title: 'Predicta' });

    assert.equal((await readVisibility(server.guest, set)).isInFeed, true);
  });

  test('an unchanged title does not restore a model that was unlinked', async () => {
    const { id, title } = await logFind(user, { title: 'Sony PVM-20M2U lookalike' });
    await user.put(`/sets/${id}/model`, { modelId: null });

    const set = await editFind(id, { title, modelId: null, notes: 'No badge' });

    assert.equal(set.modelId, null);
  });

  test('a new place replaces the old one in the history too', async () => {
    const { id } = await logFind(user);

    const set = await editFind(id, { location: { postalCode: '04101' } });

    assert.equal(set.locality, 'Portland, ME');
    assert.doesNotMatch(JSON.stringify(set), /Chicago/);
  });

  test('empty notes remove the notes', async () => {
    const { id } = await logFind(user, { notes: 'Behind 12 Elm Street' });

    assert.doesNotMatch(JSON.stringify(await editFind(id, { notes: '' })), /Elm/);
  });

  test('a new date applies to both events and the collection item', async () => {
    const { id } = await logFind(user, { kind: 'bought' });

    const { events, collectionItem } = await editFind(id, { date: '2019-06-30' });

    const dates = [...events.map((event) => event.data.date), collectionItem.acquiredOn];
    assert.deepEqual(dates, Array(3).fill('2019-06-30'));
  });

  test('a removed photo loses its files', async () => {
    const [kept, removed] = await uploadPhotos(user, 2);
    const { id } = await logFind(user, { photos: [kept, removed] });

    await editFind(id, { photos: [kept] });

    assert.deepEqual([await hasPhotoFiles(kept), await hasPhotoFiles(removed)], [true, false]);
  });

  test('an unknown photo is named by its index among all photos', async () => {
    const photos = await uploadPhotos(user, 2);
    const { id } = await logFind(user, { photos });

    const { fields } = await editFind(id, { photos: [...photos, 'expired'] });

    assert.deepEqual(Object.keys(fields), ['photos.2']);
  });

  test('a spotted find can become a bought one', async () => {
    const { id } = await logFind(user);

    const set = await editFind(id, { kind: 'bought', pricePaidCents: 700 });

    assert.deepEqual([set.status, set.collectionItem.pricePaidCents], ['owned', 700]);
  });

  test('a bought find can become a spotted one', async () => {
    const { id } = await logFind(user, { kind: 'bought' });

    const set = await editFind(id, { kind: 'spotted' });

    assert.deepEqual([set.status, set.collectionItem], ['spotted', null]);
    assert.deepEqual(listEventKinds(set), ['logged']);
  });

  test('a sold find stays sold', async () => {
    const { id } = await logFind(user, { kind: 'bought' });
    await user.post(`/collection/${id}/sale`);

    const set = await editFind(id, { kind: 'bought', pricePaidCents: 700 });

    assert.deepEqual([set.status, set.collectionItem], ['sold', null]);
  });

  test('only the logger may edit', async () => {
    const { id } = await logFind(otherUser);

    assert.equal((await user.patch(`/sets/${id}`, { title: 'Mine' })).status, 403);
  });
});

describe('deleting', () => {
  test('it removes the set, its collection item and its point', async () => {
    const { id } = await logFind(user, { kind: 'bought' });

    await user.delete(`/sets/${id}`);

    assert.equal((await user.get(`/sets/${id}`)).status, 404);
    assert.equal((await readCollection(user)).count, 0);
    assert.equal(await readPoints(user), 0);
  });

  test("it removes the find's photo files, but not those of another's sighting", async () => {
    const [findPhoto] = await uploadPhotos(user, 1);
    const [sightingPhoto] = await uploadPhotos(otherUser, 1);
    const { id } = await logFind(user, { photos: [findPhoto] });
    await logSighting(otherUser, id, { photos: [sightingPhoto] });

    await user.delete(`/sets/${id}`);

    assert.equal(await hasPhotoFiles(findPhoto), false);
    assert.equal(await hasPhotoFiles(sightingPhoto), true);
  });

  test('a find that earned no point costs none', async () => {
    await Promise.all(Array.from({ length: 10 }, () => logFind(user)));
    const { id } = await logFind(user);

    await user.delete(`/sets/${id}`);

    assert.equal(await readPoints(user), 10);
  });

  test("it takes back the logger's points for linking the find", async () => {
    const { id } = await logFind(user);
    await linkAnyModel(user, id);
    assert.equal(await readPoints(user), 3);

    await user.delete(`/sets/${id}`);

    assert.equal(await readPoints(user), 0);
  });

  test('another collector keeps the points for linking the find', async () => {
    const { id } = await logFind(user);
    await linkAnyModel(otherUser, id);

    await user.delete(`/sets/${id}`);

    assert.equal(await readPoints(otherUser), 2);
  });

  test('a retry succeeds', async () => {
    const { id } = await logFind(user);
    await user.delete(`/sets/${id}`);

    assert.equal((await user.delete(`/sets/${id}`)).status, 204);
  });

  test('the logger is told beforehand what would stay', async () => {
    const { id } = await logFind(user, { kind: 'bought' });
    await otherUser.put(`/collection/${id}`);
    await otherUser.post(`/sets/${id}/comments`, { body: 'Mine now' });

    const { deletion } = (await readSet(user, id)).ownFind;

    assert.deepEqual(deletion, {
      keepsSet: true,
      hasPurchase: true,
      otherEntryCount: 1,
      commentCount: 1,
    });
  });

  test('only the logger may delete', async () => {
    const { id } = await logFind(otherUser);

    assert.equal((await user.delete(`/sets/${id}`)).status, 403);
  });
});

describe("deleting a find that is in another collector's collection", () => {
  async function deleteCollectedFind() {
    const { id } = await logFind(user, { photos: await uploadPhotos(user, 1) });
    await otherUser.put(`/collection/${id}`, { pricePaidCents: 2500 });
    await user.delete(`/sets/${id}`);
    return id;
  }

  test('their collection item stays', async () => {
    const setId = await deleteCollectedFind();

    const [item] = (await readCollection(otherUser)).items;
    assert.deepEqual([item.id, item.pricePaidCents], [setId, 2500]);
  });

  test("the logger's name, place, photos and entry go", async () => {
    const set = await readSet(server.guest, await deleteCollectedFind());

    assert.deepEqual([set.logger, set.lat, set.locality, set.photos], [null, null, null, []]);
    assert.deepEqual(listEventKinds(set), ['acquired']);
  });

  test('it leaves no blank card in the Feed', async () => {
    const set = await readSet(server.guest, await deleteCollectedFind());

    assert.equal((await readVisibility(server.guest, set)).isInFeed, false);
  });

  test('a removal by a user who does not have the set deletes nothing', async () => {
    const setId = await deleteCollectedFind();
    await otherUser.post(`/collection/${setId}/sale`);

    await user.delete(`/collection/${setId}`);

    assert.equal((await server.guest.get(`/sets/${setId}`)).status, 200);
  });

  test('the set goes when they remove it too', async () => {
    const setId = await deleteCollectedFind();

    await otherUser.delete(`/collection/${setId}`);

    assert.equal((await server.guest.get(`/sets/${setId}`)).status, 404);
  });
});
