import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import {
  buildCsvForm,
  exportCsv,
  importCsv,
  postCsv,
  readExportedRows,
} from '../../support/collectionFiles.js';
import { startTestServer } from '../../support/testServer.js';

const HEADER = 'Brand,Model,Serial,Paid,Bought,Notes';
const PVM_ROW = 'Sony,PVM-20M2U,0012345,$325,2022-10-23,Bright';
const SHEET = `${HEADER}\n${PVM_ROW}\nCommodore,1702,,,,\nCommodore,1702,,,,\n`;

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.close());

async function signUpAndImport(content = SHEET) {
  const user = await server.signUp();
  await importCsv(user, content);
  return user;
}

async function listCollection(user, query) {
  return (await user.get('/collection', query && { query })).body.items;
}

test('imported sets are private, linked to their models and hold their values', async () => {
  const user = await signUpAndImport();

  const [set] = await listCollection(user, 'PVM');
  const { title, modelNumber, isPrivate, serialNumber, pricePaidCents, acquiredOn } = set;
  assert.deepEqual(
    [title, modelNumber, isPrivate, serialNumber, pricePaidCents, acquiredOn],
    ['Sony PVM-20M2U', 'PVM-20M2U', true, '0012345', 32_500, '2022-10-23'],
  );
});

test('a number that the catalog lacks links to an unconfirmed model', async () => {
  const user = await signUpAndImport('Name,Model\nSony Trinitron,KV-32S10');

  const [set] = await listCollection(user);
  assert.deepEqual([set.modelNumber, set.screenSizeIn], ['KV-32S10', 32]);
});

test('a word of the imported notes finds its set', async () => {
  const sets = await listCollection(await signUpAndImport(), 'bright');

  assert.deepEqual(
    sets.map((set) => set.title),
    ['Sony PVM-20M2U'],
  );
});

test('nobody else sees an imported set', async () => {
  const [set] = await listCollection(await signUpAndImport());

  assert.equal((await server.guest.get(`/sets/${set.id}`)).status, 404);
  assert.deepEqual((await server.guest.get('/sets')).body.items, []);
  assert.deepEqual(await readExportedRows(await server.signUp()), []);
});

test('an import earns no points', async () => {
  const user = await signUpAndImport();

  assert.equal((await user.get('/me')).body.points, 0);
});

test('two rows of one model stay two', async () => {
  assert.equal((await listCollection(await signUpAndImport(), '1702')).length, 2);
});

test('a bare dryRun previews and stores nothing', async () => {
  const user = await server.signUp();

  const { body } = await user.post('/collection/import?dryRun', buildCsvForm(SHEET));

  assert.deepEqual([body.newCount, body.newRows[0].modelName], [3, 'Sony PVM-20M2U']);
  assert.deepEqual(await listCollection(user), []);
});

test('a column can be reassigned', async () => {
  const user = await server.signUp();

  await importCsv(user, `${HEADER}\n${PVM_ROW}`, { columns: 'brand,modelNumber,,,,repairNotes' });

  const [{ repairNotes, serialNumber }] = await listCollection(user);
  assert.deepEqual([repairNotes, serialNumber], ['Bright', null]);
});

test('a bad row is named and the rest load', async () => {
  const user = await server.signUp();

  const { errors } = await importCsv(user, `${HEADER}\nRCA,,,lots,,\n${PVM_ROW}`);

  assert.deepEqual(errors, [{ rowNumber: 2, message: 'Price paid "lots" isn\'t a price.' }]);
  assert.equal((await listCollection(user)).length, 1);
});

test('dates that read both ways are imported only with an answer', async () => {
  const user = await server.signUp();
  const content = 'Name,Date\nZenith TV,03/04/2022';

  const preview = await importCsv(user, content, { dryRun: true });
  const refusal = await postCsv(user, content);
  await importCsv(user, content, { acquiredOrder: 'mdy' });

  assert.deepEqual(preview.dateQuestions, [
    { field: 'acquiredOn', example: '03/04/2022', order: null },
  ]);
  assert.equal(refusal.body.error, 'ambiguous_dates');
  assert.deepEqual(
    (await listCollection(user)).map((set) => set.acquiredOn),
    ['2022-03-04'],
  );
});

for (const [description, getContent, options] of [
  ['the same file', () => SHEET],
  ['the same file with other columns', () => SHEET, { columns: 'notes,title' }],
  ['the file after a spreadsheet dropped leading zeros', () => SHEET.replace('0012345', '12345')],
  ['the file with an edited note', () => SHEET.replace('Bright', 'Dim')],
  ["one's own export", exportCsv],
]) {
  test(`importing ${description} adds and changes nothing`, async () => {
    const user = await signUpAndImport();
    const exportBefore = await exportCsv(user);

    const { newCount, knownCount } = await importCsv(user, await getContent(user), options);

    assert.deepEqual([newCount, knownCount], [0, 3]);
    assert.equal(await exportCsv(user), exportBefore);
  });
}

for (const [description, changeSet] of [
  [
    'edited',
    (user, setId) => user.patch(`/sets/${setId}`, { title: 'Big one', serialNumber: '9' }),
  ],
  ['sold', (user, setId) => user.post(`/collection/${setId}/sale`, {})],
]) {
  test(`a set that was ${description} in the app is not imported again`, async () => {
    const user = await signUpAndImport();
    const olderExport = await exportCsv(user);
    const [set] = await listCollection(user, 'PVM');
    assert.ok((await changeSet(user, set.id)).status < 300);

    assert.equal((await importCsv(user, SHEET)).newCount, 0);
    assert.equal((await importCsv(user, olderExport)).newCount, 0);
  });
}

test('a third equal row adds one set', async () => {
  const user = await signUpAndImport();

  assert.equal((await importCsv(user, `${SHEET}Commodore,1702,,,,`)).newCount, 1);
});

test('a copied row of an export with another serial number is a new set', async () => {
  const user = await signUpAndImport(`${HEADER}\n${PVM_ROW}`);
  const [header, row] = (await exportCsv(user)).split('\r\n');

  const { newRows } = await importCsv(
    user,
    [header, row.replace('0012345', '777'), row].join('\n'),
  );

  assert.deepEqual(
    newRows.map((newRow) => newRow.serialNumber),
    ['777'],
  );
});

test('a retry that overlaps the first request adds each set once', async () => {
  const user = await server.signUp();

  await Promise.all([importCsv(user, SHEET), importCsv(user, SHEET)]);

  assert.equal((await listCollection(user)).length, 3);
});

test('2,000 rows load', async () => {
  const rows = Array.from({ length: 2000 }, (_, index) => `Sony,PVM-14L2,${index + 1}`);

  const user = await signUpAndImport([HEADER, ...rows].join('\n'));

  assert.equal((await user.get('/collection')).body.count, 2000);
});

test('a file above the size limit is refused', async () => {
  const { status, body } = await postCsv(await server.signUp(), 'TV\n'.repeat(2_000_000));

  assert.deepEqual([status, body.message], [413, 'A file can be up to 5 MB.']);
});
