import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { resolveChanges } from '../../../server/src/finds/resolveChanges.js';
import { logFind, readCollection, readSet, uploadPhotos } from '../../support/finds.js';
import { otherUser, server, setUpCollectors, user } from './collectors.js';

setUpCollectors();

const PURCHASE = { kind: 'bought', pricePaidCents: 4000, currency: 'USD', date: '2020-05-01' };

async function editFind(setId, changes) {
  return (await user.patch(`/sets/${setId}`, changes)).body;
}

describe('an edit from an old screen', () => {
  test('keeps a field that it did not change', async () => {
    const { id, title } = await logFind(user, PURCHASE);
    await editFind(id, { pricePaidCents: 5500 });

    const set = await editFind(id, {
      title: 'Zenith',
      pricePaidCents: 4000,
      expected: { title, pricePaidCents: 4000 },
    });

    assert.deepEqual([set.title, set.collectionItem.pricePaidCents], ['Zenith', 5500]);
  });

  test('merges its photo additions and removals', async () => {
    const [removed, addedElsewhere, added] = await uploadPhotos(user, 3);
    const { id } = await logFind(user, { photos: [removed] });
    await editFind(id, { photos: [removed, addedElsewhere] });

    const set = await editFind(id, { photos: [added], expected: { photos: [removed] } });

    assert.deepEqual(set.photos, [added, addedElsewhere]);
  });

  test('is told the stored value of a field that both changed', async () => {
    const { id } = await logFind(user, PURCHASE);
    await user.put(`/collection/${id}`, { pricePaidCents: 5500 });

    const { body } = await user.put(`/collection/${id}`, {
      pricePaidCents: 6000,
      expected: { pricePaidCents: 4000 },
    });

    assert.deepEqual(
      [body.error, body.conflicts],
      ['edit_conflict', { pricePaidCents: 5500, currency: 'USD' }],
    );
  });

  test('saves nothing when one field conflicts', async () => {
    const { id, title } = await logFind(user);
    const stored = await editFind(id, { notes: 'Dim' });

    await editFind(id, { title: 'Zenith', notes: 'Bright', expected: { title, notes: null } });

    assert.deepEqual(await readSet(user, id), stored);
  });

  test("keeps someone else's model link", async () => {
    const { id, title } = await logFind(user);
    const [model] = (await server.guest.get('/models')).body.items;
    await otherUser.put(`/sets/${id}/model`, { modelId: model.id });

    const set = await editFind(id, {
      title: 'Zenith',
      modelId: null,
      expected: { title, modelId: null },
    });

    assert.equal(set.modelId, model.id);
  });

  test('does not bring back a sold item', async () => {
    const { id } = await logFind(user, PURCHASE);
    await user.post(`/collection/${id}/sale`);

    const { body } = await user.put(`/collection/${id}`, {
      notes: 'Dim',
      expected: { notes: null },
    });

    assert.equal(body.error, 'not_in_collection');
  });
});

test('a late retry of an edit does not repeat it', async () => {
  const { id } = await logFind(user);
  const edit = { clientId: 'edit', notes: 'Dim', expected: { notes: null } };
  await editFind(id, edit);
  await editFind(id, { notes: null });

  assert.equal((await editFind(id, edit)).ownFind.notes, null);
});

test('a removed model stays removed, although the title names it', async () => {
  const { id } = await logFind(user, { title: 'Sony PVM-20M2U' });
  await editFind(id, { modelId: null });

  assert.equal((await editFind(id, { title: 'Sony PVM-20M2U clone' })).modelId, null);
});

describe('switching to spotted and back', () => {
  test("keeps the purchase's date and price", async () => {
    const { id } = await logFind(user, PURCHASE);
    await user.put(`/collection/${id}`, { date: '2019-01-01' });
    await editFind(id, { kind: 'spotted' });

    const { collectionItem } = await editFind(id, { kind: 'bought' });

    assert.deepEqual(
      [collectionItem.acquiredOn, collectionItem.pricePaidCents],
      ['2019-01-01', 4000],
    );
  });

  test('keeps a sold set sold', async () => {
    const { id } = await logFind(user, PURCHASE);
    await user.post(`/collection/${id}/sale`);

    const statuses = [
      (await editFind(id, { kind: 'spotted' })).status,
      (await editFind(id, { kind: 'bought' })).status,
    ];

    assert.deepEqual([...statuses, (await readCollection(user)).count], ['sold', 'sold', 0]);
  });

  test('loses the purchase only when asked to delete it', async () => {
    const { id } = await logFind(user, PURCHASE);
    await editFind(id, { kind: 'spotted', deletePurchase: true });

    assert.equal((await editFind(id, { kind: 'bought' })).collectionItem.pricePaidCents, null);
  });
});

test('a photo survives a merge of two edits unless one of them removed it', () => {
  const base = ['a', 'b', 'c', 'd'];
  const property = fc.property(
    fc.shuffledSubarray([...base, 'e', 'f']),
    fc.shuffledSubarray([...base, 'g', 'h']),
    (stored, requested) => {
      const { photos = stored } = resolveChanges(
        { photos: stored },
        { photos: requested, expected: { photos: base } },
      );

      const isRemoved = (key) =>
        base.includes(key) && !(stored.includes(key) && requested.includes(key));
      const expected = [...new Set([...stored, ...requested])].filter((key) => !isRemoved(key));
      assert.deepEqual(photos.toSorted(), expected.toSorted());
    },
  );
  fc.assert(property, { seed: 15, numRuns: 500 });
});
