import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { exportCsv, importCsv, readExportedRows } from '../support/collectionFiles.js';
import { logFind, uploadPhotos } from '../support/finds.js';
import { fileReport, resolveReport } from '../support/moderation.js';
import { dropNextReply } from './support/accounts.js';
import { chooseOption, getButton, getTextbox, openTab, pressButton } from './support/controls.js';
import { openCollection } from './support/findForm.js';
import { goOffline, pickPhotos } from './support/phone.js';
import { openPhoneAs } from './support/signIn.js';
import { setUpTestApp } from './support/testApp.js';

const SHEET = 'Name,Serial\nSony PVM-20M2U,0012345\nCommodore 1702,77\n';

const app = setUpTestApp();

/** Opens My Collection of a new user, after `prepare(user)`. */
async function openOwnCollection(prepare) {
  const user = await app.server.signUp();
  await prepare?.(user);
  const page = await openPhoneAs(app, user);
  await openCollection(page);
  return { user, page };
}

function getCard(page, title) {
  return page.getByTestId('collection-card').filter({ hasText: title });
}

async function chooseFile(page, content) {
  await pressButton(page, 'Import a spreadsheet');
  const file = { name: 'sets.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
  await pickPhotos(getButton(page, 'Choose a file'), file);
}

for (const [state, setConnection] of [
  ['online', () => {}],
  ['offline', goOffline],
]) {
  test(`a private set is marked, and found by its serial number ${state}`, async () => {
    const { page } = await openOwnCollection((user) => importCsv(user, SHEET));
    await getCard(page, '1702').waitFor();
    await setConnection(page);

    await getTextbox(page, 'Search your collection').fill('12345');

    await getCard(page, '1702').waitFor({ state: 'detached' });
    await getCard(page, 'PVM-20M2U').getByText('Only me').waitFor();
  });
}

test('a search filters the loaded sets before the server replies', async () => {
  const { page } = await openOwnCollection((user) => importCsv(user, SHEET));
  await getCard(page, '1702').waitFor();
  await page.route(/\/collection\?.*query=pvm/, () => {});

  await getTextbox(page, 'Search your collection').fill('pvm');

  await getCard(page, '1702').waitFor({ state: 'detached' });
  await getCard(page, 'PVM-20M2U').waitFor();
});

test('a waiting draft does not hide that the collection has not loaded', async () => {
  const page = await openPhoneAs(app, await app.server.signUp());
  await goOffline(page);
  await openCollection(page);

  await getButton(page, 'Add a set').click();
  await getTextbox(page, 'Model or description').fill('Attic Zenith');
  await page.getByRole('button', { name: /^Save/ }).click();

  await getCard(page, 'Attic Zenith').waitFor({ state: 'attached' });
  assert.equal(await page.getByTestId('collection-grid').getByText("You're offline").count(), 1);
});

test("a collected set shows its owner's photo first", async () => {
  const logger = await app.server.signUp();
  const set = await logFind(logger, { photos: await uploadPhotos(logger, 1) });
  let photos;
  const { page } = await openOwnCollection(async (user) => {
    photos = await uploadPhotos(user, 1);
    await user.put(`/collection/${set.id}`, { photos });
  });

  assert.match(
    await getCard(page, set.title).locator('img').getAttribute('src'),
    new RegExp(photos[0]),
  );
});

test('a hidden set is marked as no longer public', async () => {
  const set = await logFind(await app.server.signUp());
  const { page } = await openOwnCollection(async (user) => {
    await user.put(`/collection/${set.id}`, {});
    await resolveReport(
      await app.server.signUpModerator(),
      await fileReport(user, 'set', set.id),
      'hide',
    );
  });

  await getCard(page, '').getByText('No longer public').waitFor();
});

test('a set that is added offline waits in the collection', async () => {
  const { page } = await openOwnCollection();
  await page.getByRole('heading', { name: 'No sets yet' }).waitFor();
  await goOffline(page);

  await getButton(page, 'Add a set').first().click();
  await getTextbox(page, 'Model or description').fill('Attic Zenith');
  await page.getByRole('button', { name: /^Save/ }).click();

  await getCard(page, 'Attic Zenith').waitFor({ state: 'attached' });
  assert.equal(await page.getByTestId('collection-grid').getByText('No sets yet').count(), 0);
});

test('My Finds lists what the collector logged', async () => {
  const user = await app.server.signUp();
  await logFind(user, { title: 'Curb Toshiba' });
  const page = await openPhoneAs(app, user);

  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'My Finds' }).click();

  await page.getByTestId('set-row').getByText('Curb Toshiba').waitFor();
});

test('the preview asks about dates, names a bad row and takes a reassigned column', async () => {
  const { user, page } = await openOwnCollection();
  await chooseFile(page, 'Name;Tag;Date\nSony PVM-20M2U;007;03/04/2022\nRCA TV;8;soon');
  await page.getByTestId('import-errors').getByText('Row 3:').waitFor();
  assert.equal(await getButton(page, 'Choose day or month first').isDisabled(), true);

  await chooseOption(page, 'Day first');
  await pressButton(page, 'Tag: Not imported');
  await chooseOption(page, 'Serial number');
  await page.getByTestId('import-row').getByText('Serial 007').waitFor();
  await pressButton(page, 'Import 1 set');

  await getCard(page, 'PVM-20M2U').waitFor();
  const [row] = await readExportedRows(user);
  assert.deepEqual([row['Serial number'], row.Acquired], ['007', '2022-04-03']);
});

test('an import whose reply was lost is retried without duplicates', async () => {
  const { user, page } = await openOwnCollection();
  await chooseFile(page, SHEET);
  await getButton(page, 'Import 2 sets').waitFor();
  await dropNextReply(page, 'POST', '/collection/import');

  await pressButton(page, 'Import 2 sets');
  await page.getByText("We couldn't reach the server").waitFor();
  assert.equal((await readExportedRows(user)).length, 2);
  await pressButton(page, 'Import 2 sets');

  await page.getByText('2 sets imported').waitFor();
  assert.equal((await readExportedRows(user)).length, 2);
});

test('a file that is not UTF-8 says how to save it', async () => {
  const { page } = await openOwnCollection();

  await chooseFile(page, Buffer.from('Name\nRöhre', 'latin1'));

  await page.getByText('choose Save As, then "CSV UTF-8"').waitFor();
});

test('the saved export is what the server sent', async () => {
  const { user, page } = await openOwnCollection((owner) => importCsv(owner, SHEET));
  await getCard(page, '1702').waitFor();

  await pressButton(page, 'Import or export');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Export as CSV' }).click(),
  ]);

  assert.equal(await readFile(await download.path(), 'utf8'), await exportCsv(user));
});
