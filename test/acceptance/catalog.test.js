import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '@scanline-scout/common/durations.js';
import { findModelByNumber } from '../server/models/support.js';
import { restartApp } from './support/phone.js';
import { openTab, submitSignIn } from './support/signIn.js';
import { setUpTestApp } from './support/testApp.js';

const testApp = setUpTestApp();

function pressButton(page, name) {
  return page.getByRole('button', { name, exact: typeof name === 'string' }).click();
}

function fillField(page, name, text) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

function waitForSpec(page, text) {
  return page.getByTestId('model-overview').getByText(text, { exact: true }).waitFor();
}

async function openEditForm(modelNumber) {
  const editor = await testApp.server.signUp();
  const model = await findModelByNumber(testApp.server, modelNumber);
  const page = await testApp.openPhone({ path: `/models/${model.id}` });
  await pressButton(page, 'Edit');
  await submitSignIn(page, editor);
  return { page, model };
}

async function openModelPicker(title) {
  const [setId] = await testApp.server.addListings([{ title }]);
  const page = await testApp.openPhone({ path: `/sets/${setId}` });
  await pressButton(page, 'Link a model');
  await submitSignIn(page, await testApp.server.signUp());
  return page;
}

test('acceptance 7: an edited tube type is listed as a revision and earns 5 points after 48 h', async () => {
  const { page } = await openEditForm('PVM-20M2U');

  await fillField(page, 'Tube type', 'Trinitron, P22 phosphor');
  await pressButton(page, 'Save changes');
  await page.getByLabel('Tube type: from Trinitron to Trinitron, P22 phosphor').waitFor();

  await testApp.server.advanceClock(48 * HOUR_MS);
  await restartApp(page);
  await openTab(page, 'Profile');
  await page.getByLabel('Points: 5', { exact: true }).waitFor();
});

test('a guest finds a model by a loosely typed number and sees its sets', async () => {
  await testApp.server.addListings([{ title: 'Sony PVM-14M4U from an edit suite' }]);
  const page = await testApp.openPhone();
  await openTab(page, 'Profile');
  await pressButton(page, /Catalog/);

  await fillField(page, 'Search the catalog', 'pvm14m4');
  await pressButton(page, /Sony PVM-14M4U/);

  await waitForSpec(page, 'HR Trinitron');
  await page.getByTestId('set-row').getByText('Sony PVM-14M4U from an edit suite').waitFor();
});

test("an editor is shown another editor's change before replacing it", async () => {
  const { page, model } = await openEditForm('PVM-14L5');
  await fillField(page, 'Tube type', 'Second value');
  const otherEditor = await testApp.server.signUp();
  await otherEditor.put(`/models/${model.id}`, { tubeType: 'First value', notes: 'Kept note' });

  await pressButton(page, 'Save changes');
  await page.getByText('Someone else just changed this to “First value”.').waitFor();
  await pressButton(page, 'Save changes');

  await waitForSpec(page, 'Second value');
  await waitForSpec(page, 'Kept note');
});

test('an author reverts their edit', async () => {
  const { page } = await openEditForm('PVM-20L5');
  await fillField(page, 'Screen size', '21');
  await pressButton(page, 'Save changes');

  await pressButton(page, 'Revert');
  await pressButton(page, 'Revert edit');

  await page.getByText('Reverted', { exact: true }).waitFor();
  await waitForSpec(page, '20"');
});

test('a duplicate model number is refused beside the field, and the typed text stays', async () => {
  const { page } = await openEditForm('PVM-14L2');

  await fillField(page, 'Model number', 'pvm 20l2');
  await pressButton(page, 'Save changes');

  await page.getByText('Sony PVM-20L2 is already in the catalog.').waitFor();
  assert.equal(await page.getByRole('textbox', { name: 'Model number' }).inputValue(), 'pvm 20l2');
});

test('a collector links a set to a model', async () => {
  const page = await openModelPicker('Commodore CRT monitor, label missing');

  await pressButton(page, /Commodore 1702/);

  await page.getByTestId('set-detail').getByText('Composite, Luma/chroma').waitFor();
});

test('a model added from a set is linked to that set', async () => {
  const page = await openModelPicker('Zenith tube TV');

  await pressButton(page, 'Add a model');
  await fillField(page, 'Model number', 'SJ1325W');
  await fillField(page, 'Other inputs', 'Twin lead');
  await pressButton(page, 'Add to catalog');

  await page.getByTestId('set-detail').getByText('Twin lead').waitFor();
});
