import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildFind,
  listEventKinds,
  logFind,
  readCollection,
  readPoints,
  readSet,
  readVisibility,
  uploadPhotos,
} from '../../support/finds.js';
import { otherUser, server, setUpCollectors, user } from './collectors.js';

setUpCollectors();

const PRIVATE_FIND = { kind: 'bought', isPrivate: true, title: 'Secret Sony PVM-20M2U' };
const ITEM_DETAILS = {
  serialNumber: '00SERIAL',
  manufacturedOn: '1998-03',
  itemCondition: 'Scuffed',
  hours: 43_217,
  repairNotes: 'Recapped',
};

test('a private set appears in no reply to anyone else', async () => {
  const { id, modelId } = await logFind(user, PRIVATE_FIND);
  const paths = [
    '/sets',
    '/sets?query=secret',
    `/sets/${id}`,
    `/models/${modelId}/sets`,
    `/s/${id}`,
  ];

  for (const path of paths) {
    const { body } = await otherUser.get(path);
    assert.doesNotMatch(
      Buffer.isBuffer(body) ? String(body) : JSON.stringify(body),
      /Secret/,
      path,
    );
  }
});

test('nobody else can write to a private set', async () => {
  const { id } = await logFind(user, PRIVATE_FIND);

  const replies = [
    await otherUser.put(`/collection/${id}`),
    await otherUser.put(`/favorites/${id}`),
    await otherUser.put(`/sets/${id}/model`, { modelId: null }),
    await otherUser.post(`/sets/${id}/sightings`),
    await otherUser.post(`/sets/${id}/comments`, { body: 'Nice' }),
    await otherUser.post('/reports', { targetType: 'set', targetId: id, reason: 'Spam' }),
    await otherUser.patch(`/sets/${id}`, { title: 'Mine' }),
    await otherUser.delete(`/sets/${id}`),
  ];

  assert.deepEqual(
    replies.map((reply) => reply.status),
    Array(8).fill(404),
  );
});

test('a private set needs no place and earns no point', async () => {
  await logFind(user, { ...PRIVATE_FIND, location: undefined });

  assert.deepEqual([(await readCollection(user)).count, await readPoints(user)], [1, 0]);
});

test('a set without a place cannot become public', async () => {
  const { id } = await logFind(user, { ...PRIVATE_FIND, location: undefined });

  const { body } = await user.put(`/collection/${id}`, { isPrivate: false });

  assert.deepEqual(Object.keys(body.fields), ['location']);
});

test('a spotted find cannot be private', async () => {
  const { body } = await user.post('/sets', buildFind({ isPrivate: true }));

  assert.deepEqual(Object.keys(body.fields), ['isPrivate']);
});

test('making a set public shows it and earns its point', async () => {
  const { id } = await logFind(user, { ...PRIVATE_FIND, title: 'unveiled' });

  const { body: set } = await user.patch(`/sets/${id}`, { isPrivate: false });

  assert.equal((await readVisibility(server.guest, set)).isInFeed, true);
  assert.deepEqual([set.status, await readPoints(user)], ['owned', 1]);
});

test('making its item private hides a find and takes back its point', async () => {
  const { id } = await logFind(user, { kind: 'bought' });

  await user.put(`/collection/${id}`, { isPrivate: true });

  assert.deepEqual(
    [(await server.guest.get(`/sets/${id}`)).status, await readPoints(user)],
    [404, 0],
  );
});

test("another owner of a set that became private sees none of its logger's data", async () => {
  const photos = await uploadPhotos(user, 1);
  const { id } = await logFind(user, { kind: 'bought', notes: 'In my attic', photos });
  await otherUser.put(`/collection/${id}`, { pricePaidCents: 900 });

  await user.patch(`/sets/${id}`, { isPrivate: true });

  const set = await readSet(otherUser, id);
  assert.equal(set.collectionItem.pricePaidCents, 900);
  assert.doesNotMatch(
    JSON.stringify(set),
    new RegExp(`attic|Chicago|${photos[0]}|${user.username}`),
  );
});

test("a private purchase of a listing is not in the listing's public history", async () => {
  const [setId] = await server.addListings([{}]);

  await user.put(`/collection/${setId}`, { isPrivate: true });

  assert.deepEqual(listEventKinds(await readSet(otherUser, setId)), ['listed']);
});

test("only the owner sees an item's details", async () => {
  const { id, collectionItem } = await logFind(user, { kind: 'bought', ...ITEM_DETAILS });

  assert.deepEqual(collectionItem, { ...collectionItem, ...ITEM_DETAILS });
  assert.doesNotMatch(
    JSON.stringify(await readSet(otherUser, id)),
    /SERIAL|1998-03|Scuffed|43217\b|Recapped/,
  );
});

test('two homes in one town get the same pin with town precision', async () => {
  const logAt = (lat, lng) =>
    logFind(user, { kind: 'bought', location: { lat, lng, precision: 'town' } });

  const [first, second] = [await logAt(41.305, -105.57), await logAt(41.322, -105.6)];

  assert.deepEqual([first.lat, first.lng, first.locality], [second.lat, second.lng, 'Laramie, WY']);
});

test('deleting the account deletes a private set and its photos', async () => {
  const photos = await uploadPhotos(user, 1);
  const { id } = await logFind(user, { ...PRIVATE_FIND, photos });

  await user.delete('/me', { password: user.password });

  const { rowCount } = await server.database.query('SELECT FROM sets WHERE id = $1', [id]);
  assert.deepEqual([rowCount, (await server.guest.get(`/media/${photos[0]}`)).status], [0, 404]);
});
