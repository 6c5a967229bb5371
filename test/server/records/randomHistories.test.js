import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import { startTestServer } from '../../support/testServer.js';
import { assertInvariants } from './invariants.js';
import { OPERATIONS } from './operations.js';

const USER_COUNT = 2;
// The faults of interest need merged sets, so every sequence starts with some.
const FIRST_OPERATION_NAMES = ['log', 'log', 'log', 'merge', 'merge'];
const OPERATION_NAMES = [...Object.keys(OPERATIONS), 'sight', 'buy', 'merge', 'hideFind', 'undo'];
const STEP_COUNT = FIRST_OPERATION_NAMES.length + OPERATION_NAMES.length;
const SEQUENCE_COUNT = 4;

// These operations apply to one type of entry.
const ENTRY_TYPES = {
  sell: 'purchase',
  switchPrivacy: 'purchase',
  switchKind: 'find',
  hideFind: 'find',
  deleteFind: 'find',
  editNotes: 'sighting',
};

const orderArbitrary = fc.shuffledSubarray(OPERATION_NAMES, { minLength: OPERATION_NAMES.length });
const numbersArbitrary = fc.array(fc.array(fc.nat(9999), { minLength: 5, maxLength: 5 }), {
  minLength: STEP_COUNT,
  maxLength: STEP_COUNT,
});

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.close());

/** Reads each entry's `setId`, because a purchase moves to the set of the find that takes it up. */
async function updateEntrySetIds({ entries }) {
  const { rows } = await server.database.query(
    `SELECT id, set_id FROM finds UNION ALL SELECT id, set_id FROM sightings
     UNION ALL SELECT id, set_id FROM purchases`,
  );
  for (const entry of entries) {
    entry.setId = rows.find(({ id }) => id === entry.eventId)?.set_id;
    assert.ok(entry.setId, `The ${entry.type} ${entry.eventId} was lost`);
  }
}

async function runStep(state, { name, numbers }) {
  const pickItem = (items, index) => items[numbers[index] % items.length];
  const entry = pickItem(
    state.entries.filter(({ type }) => type === (ENTRY_TYPES[name] ?? type)),
    1,
  );
  const setId = pickItem(state.setIds, 2);
  await OPERATIONS[entry ? name : 'log'](state, {
    user: pickItem(state.users, 0),
    entry,
    author: state.users.find(({ id }) => id === entry?.userId),
    setId,
    otherSetId: pickItem(
      state.setIds.filter((id) => id !== setId),
      3,
    ),
    number: numbers[4],
  });
  await updateEntrySetIds(state);
}

test('no sequence of actions leaves a set stale, loses a record or reveals a hidden one', async () => {
  const moderator = await server.signUpModerator();
  const property = fc.asyncProperty(orderArbitrary, numbersArbitrary, async (names, numbers) => {
    server.marketplaces.ebay.answer.listings = [];
    await server.database.query('TRUNCATE rate_limits');
    const users = await Promise.all(Array.from({ length: USER_COUNT }, () => server.signUp()));
    const state = { server, users, moderator, setIds: [], entries: [], actions: [] };
    await OPERATIONS.list(state, { number: 100 });
    for (const [index, name] of [...FIRST_OPERATION_NAMES, ...names].entries()) {
      await runStep(state, { name, numbers: numbers[index] });
      await assertInvariants(state);
    }
  });
  await fc.assert(property, {
    seed: 14,
    numRuns: SEQUENCE_COUNT,
    unbiased: true,
    endOnFailure: true,
  });
});
