import assert from 'node:assert/strict';
import { deriveSet } from '../../../server/src/sets/deriveSet.js';
import { readSetRecords } from '../../../server/src/sets/recordQueries.js';
import { resolveModels } from '../../../server/src/sets/resolveModels.js';

const INFINITIES = { infinity: Infinity, '-infinity': -Infinity };

async function assertSetsAreDerived({ server: { database }, setIds }) {
  const { rows } = await database.query('SELECT * FROM sets WHERE id = ANY($1)', [setIds]);
  for (const records of await resolveModels(database, await readSetRecords(database, setIds))) {
    const { searchTokens, ...derived } = deriveSet(records) ?? {};
    for (const id of records.memberIds) {
      const row = rows.find((stored) => stored.id === id);
      assert.equal(row !== undefined, searchTokens !== undefined, `Set ${id} exists`);
      assert.equal(row?.merged_into ?? id, records.setId);
      for (const [property, value] of Object.entries(derived)) {
        const column = property.replace(/[A-Z]/g, '_$&').toLowerCase();
        assert.deepEqual(row[column], INFINITIES[value] ?? value, `Set ${id}, column ${column}`);
      }
    }
  }
}

async function assertNothingIsLost({ server: { database }, entries, users }) {
  const photos = entries.map((entry) => entry.photo).filter(Boolean);
  const storedPhotos = await database.query(
    "SELECT FROM photos WHERE key = ANY($1) AND status IN ('attached', 'hidden')",
    [photos],
  );
  assert.equal(storedPhotos.rowCount, photos.length, 'A photo was lost');

  for (const user of users) {
    const { rows } = await database.query(
      `SELECT id AS "eventId", price_paid_cents AS cents, sale_id IS NULL AS "isHeld"
       FROM purchases JOIN collection_items ON purchase_id = id WHERE purchases.user_id = $1 ORDER BY id`,
      [user.id],
    );
    const listPrices = (purchases) => purchases.map(({ eventId, cents }) => [eventId, cents]);
    const expected = entries.filter(
      ({ type, userId }) => type === 'purchase' && userId === user.id,
    );
    assert.deepEqual(listPrices(rows), listPrices(expected));

    const { totals } = (await user.get('/collection')).body;
    const heldCents = rows.filter((row) => row.isHeld).reduce((sum, row) => sum + row.cents, 0);
    assert.equal(totals[0]?.totalCents ?? 0, heldCents);
  }
}

async function assertNothingHiddenIsPublic({ server, setIds, actions }) {
  const paths = ['/sets', ...setIds.map((id) => `/sets/${id}`)];
  const replies = await Promise.all(paths.map((path) => server.guest.get(path)));
  assert.deepEqual(
    replies.filter((reply) => reply.status >= 500),
    [],
  );
  const publicText = JSON.stringify(replies.map((reply) => reply.body));
  for (const { hiddenSetId, hiddenTexts = [] } of actions) {
    assert.deepEqual(
      hiddenTexts.filter((text) => publicText.includes(text)),
      [],
    );
    if (hiddenSetId) {
      assert.equal(replies[paths.indexOf(`/sets/${hiddenSetId}`)].status, 404);
      assert.ok(!replies[0].body.items.some((set) => set.id === hiddenSetId));
    }
  }
}

export async function assertInvariants(state) {
  await assertSetsAreDerived(state);
  await assertNothingIsLost(state);
  await assertNothingHiddenIsPublic(state);
}
