import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import {
  escapeFormulas,
  unescapeFormulas,
} from '../../../server/src/collectionFiles/formulaEscapes.js';
import { exportCsv, importCsv, readExportedRows } from '../../support/collectionFiles.js';
import { startTestServer } from '../../support/testServer.js';

const FIND = {
  kind: 'bought',
  isPrivate: true,
  title: 'Sony PVM-20M2U, "the big one"',
  date: '2022-10-03',
  pricePaidCents: 125_000,
  currency: 'EUR',
  serialNumber: '0012345',
  manufacturedOn: '1998-03',
  itemCondition: 'Schön',
  hours: 0,
  repairNotes: '- Recapped\n- New flyback',
  notes: 'From a studio; heavy',
};

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.close());

async function signUpOwner(overrides) {
  const user = await server.signUp();
  const { status } = await user.post('/sets', { ...FIND, ...overrides });
  assert.equal(status, 201);
  return user;
}

test('an export holds every field of a set', async () => {
  assert.deepEqual(await readExportedRows(await signUpOwner()), [
    {
      Name: FIND.title,
      Brand: 'Sony',
      Model: 'PVM-20M2U',
      'Serial number': '0012345',
      Manufactured: '1998-03',
      Condition: 'Schön',
      Hours: '0',
      Acquired: '2022-10-03',
      'Price paid': '1250.00',
      Currency: 'EUR',
      Repairs: "'- Recapped\n'- New flyback",
      Notes: FIND.notes,
    },
  ]);
});

for (const currency of ['EUR', 'JPY', 'KWD']) {
  test(`an export in ${currency} gives another account the same collection`, async () => {
    const [owner, otherUser] = [await signUpOwner({ currency }), await server.signUp()];

    await importCsv(otherUser, await exportCsv(owner));

    assert.deepEqual(await readExportedRows(otherUser), await readExportedRows(owner));
  });
}

test('an export of a collected listing imports as nothing new', async () => {
  const user = await server.signUp();
  const [setId] = await server.addListings([{ title: 'Sony Trinitron CRT TV' }]);
  await user.put(`/collection/${setId}`, {});

  const { newCount, knownCount } = await importCsv(user, await exportCsv(user));

  assert.deepEqual([newCount, knownCount], [0, 1]);
});

test('a sold set is not exported', async () => {
  const user = await signUpOwner();
  const [set] = (await user.get('/collection')).body.items;

  await user.post(`/collection/${set.id}/sale`, {});

  assert.deepEqual(await readExportedRows(user), []);
});

test('no exported cell starts a formula, whichever separator a spreadsheet assumes', async () => {
  const user = await signUpOwner({
    title: '=HYPERLINK("x")',
    serialNumber: '+1',
    itemCondition: '@SUM(A1)',
    notes: 'fine;=1+1\t-2\n=3,=4;"=5"',
  });

  assert.doesNotMatch(await exportCsv(user), /(^|[,;\t\n])"*[=+\-@]/);
});

test('escaping formulas is reversible', () => {
  const text = fc.string({ unit: fc.constantFrom(...`=+-@'" ,;\na`) });
  fc.assert(
    fc.property(text, (value) => unescapeFormulas(escapeFormulas(value)) === value),
    { seed: 19, numRuns: 2000 },
  );
});
