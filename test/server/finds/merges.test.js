import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '@scanline-scout/common/durations.js';
import {
  assertSetRestored,
  logFind,
  logSighting,
  readCollection,
  readPoints,
  readSet,
  uploadPhotos,
} from '../../support/finds.js';
import { flagDuplicate, postAction } from '../../support/moderation.js';
import { otherUser, server, setUpCollectors, user } from './collectors.js';

setUpCollectors();

async function mergeSets(duplicate, original) {
  const moderator = await server.signUpModerator();
  const report = await flagDuplicate(moderator, duplicate.id, original.id);
  return postAction(moderator, report, 'merge');
}

async function mergeOwnFindIntoOther(overrides) {
  const survivor = await logFind(otherUser, { photos: await uploadPhotos(otherUser, 1) });
  const merged = await logFind(user, { photos: await uploadPhotos(user, 2), ...overrides });
  await mergeSets(merged, survivor);
  return { survivor, merged };
}

test("a merged find's photos move to its entry", async () => {
  const { survivor, merged } = await mergeOwnFindIntoOther();

  const set = await readSet(server.guest, survivor.id);

  assert.deepEqual([set.photos, set.events[0].data.photos], [survivor.photos, merged.photos]);
});

test('a collection item moves to the surviving set, which becomes owned', async () => {
  const { survivor } = await mergeOwnFindIntoOther({ kind: 'bought', pricePaidCents: 300 });

  const [item] = (await readCollection(user)).items;

  assert.deepEqual([item.id, item.status, item.pricePaidCents], [survivor.id, 'owned', 300]);
});

test('an owner of both sets keeps one item, with the known price', async () => {
  const survivor = await logFind(user, { kind: 'bought' });

  await mergeSets(await logFind(user, { kind: 'bought', pricePaidCents: 300 }), survivor);

  const { count, totals } = await readCollection(user);
  assert.deepEqual([count, totals[0].totalCents], [1, 300]);
});

test('sets in two different collections cannot be merged', async () => {
  const first = await logFind(user, { kind: 'bought' });
  const second = await logFind(otherUser, { kind: 'bought' });

  assert.equal((await mergeSets(first, second)).body.error, 'different_collections');
});

test('a retry of a merged find answers with the surviving set', async () => {
  const { survivor } = await mergeOwnFindIntoOther({ clientId: 'a' });

  assert.equal((await logFind(user, { clientId: 'a' })).id, survivor.id);
});

test('editing a merged find changes only its entry', async () => {
  const { survivor } = await mergeOwnFindIntoOther();
  const changes = { title: 'Mine', notes: 'Dim', photos: [], location: { postalCode: '04101' } };

  const { body: set } = await user.patch(`/sets/${survivor.id}`, changes);

  assert.deepEqual(
    [set.title, set.photos, set.lat],
    [survivor.title, survivor.photos, survivor.lat],
  );
  assert.equal(set.events[0].data.notes, 'Dim');
});

test('deleting a merged find leaves the other find as it was', async () => {
  const { survivor } = await mergeOwnFindIntoOther({ kind: 'bought' });

  await user.delete(`/sets/${survivor.id}`);

  await assertSetRestored(otherUser, survivor);
  assert.equal(await readPoints(user), 0);
});

test('deleting the surviving find restores the merged one, under both ids', async () => {
  const { survivor, merged } = await mergeOwnFindIntoOther({ title: 'Zenith TV in an alley' });

  await otherUser.delete(`/sets/${survivor.id}`);

  for (const { id } of [merged, survivor]) {
    const { title, photos, logger } = await readSet(server.guest, id);
    assert.deepEqual([title, photos, logger], [merged.title, merged.photos, merged.logger]);
  }
});

test('a restored find has the place that was entered while it was merged', async () => {
  const { survivor, merged } = await mergeOwnFindIntoOther();
  await user.patch(`/sets/${survivor.id}`, { location: { postalCode: '04101' } });

  await otherUser.delete(`/sets/${survivor.id}`);

  assert.equal((await readSet(server.guest, merged.id)).locality, 'Portland, ME');
});

test("deleting the surviving find restores a deleted account's merged find", async () => {
  const { survivor, merged } = await mergeOwnFindIntoOther();
  await user.delete('/me');

  await otherUser.delete(`/sets/${survivor.id}`);

  const set = await readSet(server.guest, merged.id);
  assert.deepEqual([set.photos, set.logger], [merged.photos, null]);
});

test("deleting a find also deletes its logger's merged duplicate", async () => {
  const original = await logFind(user);
  const duplicate = await logFind(user);
  await mergeSets(duplicate, original);

  await user.delete(`/sets/${original.id}`);

  assert.equal((await server.guest.get(`/sets/${duplicate.id}`)).status, 404);
});

test('a find survives a merge with a set whose find was deleted', async () => {
  const original = await logFind(otherUser);
  await user.put(`/collection/${original.id}`);
  await otherUser.delete(`/sets/${original.id}`);
  const duplicate = await logFind(user);

  await mergeSets(duplicate, original);

  assert.equal((await readSet(server.guest, original.id)).id, duplicate.id);
});

test('a merged find that is newer than a "gone" report keeps the set spotted', async () => {
  const original = await logFind(otherUser);
  await logSighting(otherUser, original.id, { sighting: 'gone' });
  server.clock.advanceBy(HOUR_MS);

  await mergeSets(await logFind(user), original);

  assert.equal((await readSet(server.guest, original.id)).status, 'spotted');
});

test("a spotted find can become a bought one after a merge with its logger's purchase", async () => {
  const original = await logFind(user);
  await mergeSets(await logFind(user, { kind: 'bought', pricePaidCents: 300 }), original);

  const { body: set } = await user.patch(`/sets/${original.id}`, { kind: 'bought' });

  assert.deepEqual([set.ownFind.kind, set.collectionItem.pricePaidCents], ['bought', 300]);
});
