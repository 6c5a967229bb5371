import { after, before, test } from 'node:test';
import fc from 'fast-check';
import { startTestServer } from '../../support/testServer.js';
import { assertInvariants } from './invariants.js';
import { OPERATIONS } from './operations.js';

const USER_COUNT = 3;
// The faults of interest need several merges, so those are drawn more often.
const OPERATION_NAMES = [
  ...Object.keys(OPERATIONS),
  'log',
  'buy',
  'merge',
  'merge',
  'merge',
  'undo',
];

const stepArbitrary = fc.record({
  name: fc.constantFrom(...OPERATION_NAMES),
  numbers: fc.array(fc.nat(9999), { minLength: 5, maxLength: 5 }),
});

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.close());

async function runStep(state, { name, numbers }) {
  const pickItem = (items, index) => items[numbers[index] % items.length];
  const user = pickItem(state.users, 0);
  const entry = pickItem(state.entries, 1);
  await OPERATIONS[entry ? name : 'log'](state, {
    user,
    entry,
    author: state.users.find(({ id }) => id === entry?.userId),
    setId: pickItem(state.setIds, 2),
    otherSetId: pickItem(state.setIds, 3),
    number: numbers[4],
  });
}

test('no sequence of actions leaves a set stale, loses a record or reveals a hidden one', async () => {
  const steps = fc.array(stepArbitrary, { minLength: 30, maxLength: 30 });
  const property = fc.asyncProperty(steps, async (sequence) => {
    server.marketplaces.ebay.answer.listings = [];
    await server.database.query('TRUNCATE rate_limits');
    const users = await Promise.all(Array.from({ length: USER_COUNT }, () => server.signUp()));
    const moderator = await server.signUpModerator();
    const state = { server, users, moderator, setIds: [], entries: [], actions: [] };
    await OPERATIONS.list(state, { number: 100 });
    for (const step of sequence) {
      await runStep(state, step);
      await assertInvariants(state);
    }
  });
  await fc.assert(property, { seed: 14, numRuns: 12, unbiased: true, endOnFailure: true });
});
