import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runInTransaction } from '../../../server/src/database/transaction.js';
import { moveFindRecords } from '../../../server/src/finds/mergeFinds.js';
import { logFind, readCollection, readPoints, readSet, uploadPhotos } from '../../support/finds.js';
import { otherUser, server, setUpCollectors, user } from './collectors.js';

setUpCollectors();

function mergeSets(fromSet, toSet) {
  return runInTransaction(server.database, async (transaction) => {
    const ids = { fromSetId: fromSet.id, toSetId: toSet.id };
    await moveFindRecords(transaction, { ...ids, now: server.clock.now() });
    await transaction.query('UPDATE sets SET merged_into = $1 WHERE id = $2', [
      toSet.id,
      fromSet.id,
    ]);
  });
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

  await assert.rejects(mergeSets(first, second), { code: 'different_collections' });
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

  assert.deepEqual(await readSet(otherUser, survivor.id), survivor);
  assert.equal(await readPoints(user), 0);
});

test('deleting the surviving find keeps the merged one', async () => {
  const { survivor, merged } = await mergeOwnFindIntoOther();

  await otherUser.delete(`/sets/${survivor.id}`);

  assert.deepEqual((await readSet(user, merged.id)).ownFind.photos, merged.photos);
});
