import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '@scanline-scout/common/durations.js';
import { findModelByNumber } from '../server/models/support.js';
import { getTextbox, openTab, pressButton } from './support/controls.js';
import { restartApp } from './support/phone.js';
import { submitSignIn } from './support/signIn.js';
import { setUpTestApp } from './support/testApp.js';

const app = setUpTestApp();

function waitForSpec(page, text) {
  return page.getByTestId('model-overview').getByText(text, { exact: true }).waitFor();
}

async function openEditForm(modelNumber) {
  const editor = await app.server.signUp();
  const model = await findModelByNumber(app.server, modelNumber);
  const page = await app.openPhone({ path: `/models/${model.id}` });
  await pressButton(page, 'Edit');
  await submitSignIn(page, editor);
  return { page, model };
}

async function openModelPicker(title) {
  const [setId] = await app.server.addListings([{ title }]);
  const page = await app.openPhone({ path: `/sets/${setId}` });
  await pressButton(page, 'Link a model');
  await submitSignIn(page, await app.server.signUp());
  return page;
}

test('acceptance 7: an edited tube type is listed as a revision and earns 5 points after 48 h', async () => {
  const { page } = await openEditForm('PVM-20M2U');

  await getTextbox(page, 'Tube type').fill('Trinitron, P22 phosphor');
  await pressButton(page, 'Save changes');
  await page.getByLabel('Tube type: from Trinitron to Trinitron, P22 phosphor').waitFor();

  await app.server.advanceClock(48 * HOUR_MS);
  await restartApp(page);
  await openTab(page, 'Profile');
  await page.getByLabel('Points: 5', { exact: true }).waitFor();
});

test('a guest finds a model by a loosely typed number and sees its sets', async () => {
  await app.server.addListings([{ title: 'Sony PVM-14M4U from an edit suite' }]);
  const page = await app.openPhone();
  await openTab(page, 'Profile');
  await pressButton(page, /Catalog/);

  await getTextbox(page, 'Search the catalog').fill('pvm14m4');
  await pressButton(page, /Sony PVM-14M4U/);

  await waitForSpec(page, 'HR Trinitron');
  await page.getByTestId('set-row').getByText('Sony PVM-14M4U from an edit suite').waitFor();
});

test("an editor is shown another editor's change before replacing it", async () => {
  const { page, model } = await openEditForm('PVM-14L5');
  await getTextbox(page, 'Tube type').fill('Second value');
  const otherEditor = await app.server.signUp();
  await otherEditor.put(`/models/${model.id}`, { tubeType: 'First value', notes: 'Kept note' });

  await pressButton(page, 'Save changes');
  await page.getByText('Someone else just changed this to “First value”.').waitFor();
  await pressButton(page, 'Save changes');

  await waitForSpec(page, 'Second value');
  await waitForSpec(page, 'Kept note');
});

test('an author reverts their edit', async () => {
  const { page } = await openEditForm('PVM-20L5');
  await getTextbox(page, 'Screen size').fill('21');
  await pressButton(page, 'Save changes');

  await pressButton(page, 'Revert');
  await pressButton(page, 'Revert edit');

  await page.getByText('Reverted', { exact: true }).waitFor();
  await waitForSpec(page, '20″');
});

test('a duplicate model number is refused beside the field, and the typed text stays', async () => {
  const { page } = await openEditForm('PVM-14L2');

  await getTextbox(page, 'Model number').fill('pvm 20l2');
  await pressButton(page, 'Save changes');

  await page.getByText('Sony PVM-20L2 is already in the catalog.').waitFor();
  assert.equal(await getTextbox(page, 'Model number').inputValue(), 'pvm 20l2');
});

test('a collector links a set to a model', async () => {
  const page = await openModelPicker('Commodore CRT monitor, label missing');

  await pressButton(page, /Commodore 1702/);

  await page.getByTestId('set-detail').getByText('Composite, Luma/chroma').waitFor();
});

test('a model added from a set is linked to that set', async () => {
  const page = await openModelPicker('Zenith tube TV');

  await pressButton(page, 'Add a model');
  await getTextbox(page, 'Model number').fill('SJ1325W');
  await getTextbox(page, 'Other inputs').fill('Twin lead');
  await pressButton(page, 'Add to catalog');

  await page.getByTestId('set-detail').getByText('Twin lead').waitFor();
});
