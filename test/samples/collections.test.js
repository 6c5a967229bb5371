import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { exportCsv, importCsv, readExportedRows } from '../support/collectionFiles.js';
import { startTestServer } from '../support/testServer.js';

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.close());

async function importInventory(fileName) {
  const content = readFileSync(path.join(process.env.SAMPLES_DIR, 'collections', fileName));
  const user = await server.signUp();
  const { errors } = await importCsv(user, content);
  assert.deepEqual(errors, []);
  return { user, content, rows: await readExportedRows(user) };
}

for (const [fileName, rowCount, minLinkCount] of [
  ['mal-monitors.csv', 25, 17],
  ['mal-television-sets.csv', 10, 9],
  ['mal-hardware-monitors.csv', 38, 27],
]) {
  test(`every row of ${fileName} loads, and most link to a model`, async (context) => {
    const { rows } = await importInventory(fileName);

    const linkCount = rows.filter((row) => row.Model !== '').length;
    context.diagnostic(`${linkCount} of ${rows.length} linked`);
    assert.equal(rows.length, rowCount);
    assert.ok(linkCount >= minLinkCount, `linkCount is ${linkCount}`);
  });

  test(`${fileName} and its export import again without a change`, async () => {
    const { user, content, rows } = await importInventory(fileName);

    await importCsv(user, content);
    await importCsv(user, await exportCsv(user));

    assert.deepEqual(await readExportedRows(user), rows);
  });
}

test('serial numbers keep their leading zeros', async () => {
  const { rows } = await importInventory('mal-monitors.csv');

  assert.equal(rows.filter((row) => /^0\d+$/.test(row['Serial number'])).length, 2);
});

test('accession numbers and test dates are not dates of purchase', async () => {
  const { rows } = await importInventory('mal-television-sets.csv');

  assert.deepEqual(
    rows.filter((row) => row.Acquired !== ''),
    [],
  );
});

test('a list price is not a price paid', async () => {
  const { rows } = await importInventory('mal-hardware-monitors.csv');

  assert.deepEqual(
    rows.filter((row) => row['Price paid'] !== ''),
    [],
  );
});

test('a model that is listed twice gives two sets', async () => {
  const { rows } = await importInventory('mal-hardware-monitors.csv');

  assert.equal(rows.filter((row) => row.Model === '1084S-P').length, 2);
});
