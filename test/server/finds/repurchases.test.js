import assert from 'node:assert/strict';
import { test } from 'node:test';
import { logFind, readCollection, readSet } from '../../support/finds.js';
import { server, setUpCollectors, user } from './collectors.js';

setUpCollectors();

async function logRepurchasedFind(overrides) {
  const { id } = await logFind(user, { kind: 'bought', pricePaidCents: 4000, ...overrides });
  await user.post(`/collection/${id}/sale`);
  await user.put(`/collection/${id}`, { pricePaidCents: 9000 });
  return id;
}

test('a second draft can restore the purchase that an earlier draft made', async () => {
  const { id } = await logFind(user);
  await user.put(`/collection/${id}`, { clientId: 'first', pricePaidCents: 4000 });
  await user.patch(`/sets/${id}`, { kind: 'bought' });
  await user.patch(`/sets/${id}`, { kind: 'spotted' });

  const { body } = await user.put(`/collection/${id}`, { clientId: 'second' });

  assert.equal(body.collectionItem.pricePaidCents, 4000);
});

test("an edit of a repurchased find changes the current purchase's price", async () => {
  const id = await logRepurchasedFind();

  await user.patch(`/sets/${id}`, { pricePaidCents: 9500, expected: { pricePaidCents: 9000 } });

  assert.equal((await readSet(user, id)).collectionItem.pricePaidCents, 9500);
});

test('a repurchased find leaves the collection when it becomes spotted', async () => {
  const id = await logRepurchasedFind();

  await user.patch(`/sets/${id}`, { kind: 'spotted' });

  assert.equal((await readCollection(user)).count, 0);
});

test('switching a repurchased find back to bought restores the current purchase', async () => {
  const id = await logRepurchasedFind();
  await user.patch(`/sets/${id}`, { kind: 'spotted' });

  const { body } = await user.patch(`/sets/${id}`, { kind: 'bought' });

  assert.equal(body.collectionItem.pricePaidCents, 9000);
});

test('a repurchased private find is owned once it is public', async () => {
  const id = await logRepurchasedFind({ isPrivate: true });

  await user.patch(`/sets/${id}`, { isPrivate: false });

  assert.equal((await readSet(server.guest, id)).status, 'owned');
});

test('an undated earlier purchase does not stop a set from becoming public', async () => {
  const id = await logRepurchasedFind({ isPrivate: true });
  await server.database.query('UPDATE purchases SET date = NULL WHERE set_id = $1', [id]);

  const { body } = await user.put(`/collection/${id}`, { isPrivate: false });

  assert.equal(body.visibility, 'public');
});
