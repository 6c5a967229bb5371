import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { readCollectionSummary } from '../../../server/src/finds/collectionQueries.js';
import { deriveSet } from '../../../server/src/sets/deriveSet.js';
import { readSetRecords } from '../../../server/src/sets/recordQueries.js';
import { resolveModels } from '../../../server/src/sets/resolveModels.js';
import { listTexts } from './operations.js';

const INFINITIES = { infinity: Infinity, '-infinity': -Infinity };

async function assertSetsAreDerived({ server: { database }, setIds }, recordGroups) {
  const { rows } = await database.query('SELECT * FROM sets WHERE id = ANY($1)', [setIds]);
  for (const records of await resolveModels(database, recordGroups)) {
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
      `SELECT id AS "eventId", price_paid_cents AS cents, sale_id IS NULL AND NOT is_dormant AS "isHeld"
       FROM purchases JOIN collection_items ON purchase_id = id WHERE purchases.user_id = $1 ORDER BY id`,
      [user.id],
    );
    const indexPrices = (purchases) =>
      new Map(purchases.map(({ eventId, cents }) => [eventId, cents]));
    const expected = entries.filter(
      ({ type, userId }) => type === 'purchase' && userId === user.id,
    );
    assert.deepEqual(indexPrices(rows), indexPrices(expected));

    const { totals } = await readCollectionSummary(database, user.id);
    const heldCents = rows.filter((row) => row.isHeld).reduce((sum, row) => sum + row.cents, 0);
    assert.equal(totals[0]?.totalCents ?? 0, heldCents);
  }
}

/** Returns the Feed's `items`, and the detail of those `sets` among `setIds` that a guest can open. */
async function readPublicView({ guest }, setIds) {
  const paths = ['/sets', ...setIds.map((id) => `/sets/${id}`)];
  const [feed, ...replies] = await Promise.all(paths.map((path) => guest.get(path)));
  const openReplies = replies.filter(({ status }) => status !== 404);
  [feed, ...openReplies].forEach(({ status }) => assert.equal(status, 200));
  return { items: feed.body.items, sets: openReplies.map(({ body }) => body) };
}

function assertNothingHiddenIsPublic({ entries, actions }, recordGroups, { items, sets }) {
  const publicText = JSON.stringify([items, sets]);
  const secretTexts = [
    ...actions.flatMap(({ hiddenTexts = [] }) => hiddenTexts),
    ...entries.filter(({ isPrivate }) => isPrivate).flatMap(listTexts),
  ];
  assert.deepEqual(
    secretTexts.filter((text) => publicText.includes(text)),
    [],
  );
  const hiddenSetIds = recordGroups
    .filter(({ memberIds }) => actions.some(({ hiddenSetId }) => memberIds.includes(hiddenSetId)))
    .map(({ setId }) => setId);
  assert.deepEqual(
    [...items, ...sets].filter(({ id }) => hiddenSetIds.includes(id)),
    [],
  );
}

/** Unlike `assertSetsAreDerived`, this does not trust `deriveSet`. */
function assertStatusMatchesHistory({ source, status, events, eventsNextPage }) {
  const hasEntry = (type) => events.some(({ entryType }) => entryType === type);
  if (source === 'community' && !eventsNextPage && !hasEntry('sale')) {
    assert.notEqual(status, 'sold');
    assert.equal(status === 'owned', hasEntry('purchase'));
  }
}

/** A set's detail is requested only when its records are not among `state.checkedRecords`. */
export async function assertInvariants(state) {
  const { server, setIds, checkedRecords = [] } = state;
  const recordGroups = await readSetRecords(server.database, setIds);
  await assertSetsAreDerived(state, recordGroups);
  await assertNothingIsLost(state);

  const changedSetIds = recordGroups
    .filter((records) => !checkedRecords.some((checked) => isDeepStrictEqual(checked, records)))
    .map(({ setId }) => setId);
  state.checkedRecords = recordGroups;
  if (changedSetIds.length > 0) {
    const publicView = await readPublicView(server, changedSetIds);
    assertNothingHiddenIsPublic(state, recordGroups, publicView);
    publicView.sets.forEach(assertStatusMatchesHistory);
  }
}
