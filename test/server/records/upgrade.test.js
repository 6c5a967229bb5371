import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { readSet } from '../../support/finds.js';
import { startUpgradedServer } from '../upgrade/upgradedServer.js';

// Ana owns listing 13, her bought find 20 and the find 22. These are release 1.0.0's statements
// for merging the other two into the listing, which kept one of her three items.
const server = await startUpgradedServer({
  additionalSql: `
    UPDATE set_events SET set_id = 13 WHERE set_id IN (20, 22);
    UPDATE set_events SET data = data || '{"notes": "Carried it home"}' WHERE id = 40;
    UPDATE finds SET set_id = 13 WHERE set_id IN (20, 22);
    DELETE FROM collection_items WHERE set_id IN (20, 22);
    UPDATE sets SET merged_into = 13 WHERE id IN (20, 22);`,
});
after(() => server.close());

const set = await readSet(server.getClient('ana'), '20');

test('a bought find that was merged into another set is upgraded', () => {
  assert.deepEqual([set.id, set.ownFind.kind], ['13', 'bought']);
});

test("the item that a merge kept is still the owner's item", () => {
  assert.equal(set.collectionItem.pricePaidCents, 5500);
});

test('the notes of an item that a merge dropped stay in the history', () => {
  assert.ok(set.events.some(({ data }) => data.notes === 'Carried it home'));
});
