import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '@scanline-scout/common/durations.js';
import { addModel, editModel, findModelByNumber } from '../server/models/support.js';
import { logFind } from '../support/finds.js';
import { fileReport, resolveReport } from '../support/moderation.js';
import { openCatalog } from './support/catalog.js';
import { chooseOption, getButton, getTextbox, openTab, pressButton } from './support/controls.js';
import { restartApp } from './support/phone.js';
import { openPhoneAs, submitSignIn } from './support/signIn.js';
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

async function reportCoveredSpam() {
  const [moderator, vandal] = [await app.server.signUpModerator(), await app.server.signUp()];
  const model = await addModel(moderator);
  const revision = await editModel(vandal, model, { notes: 'Visit spam.example.' });
  await editModel(moderator, model, { notes: 'Visit spam.example. It has one speaker.' });
  return { moderator, model, report: await fileReport(moderator, 'revision', revision.id) };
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
  const page = await openCatalog(await app.openPhone());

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

  await page
    .getByTestId('set-detail')
    .getByText(/Twin lead/)
    .first()
    .waitFor();
});

test('the Catalog is browsed by brand and type', async () => {
  const page = await openCatalog(await app.openPhone());

  await page.getByRole('checkbox', { name: 'Computer' }).click();
  await pressButton(page, 'Brand');
  await chooseOption(page, 'Sony');

  await getButton(page, /Sony GDM-FW900/).waitFor();
  assert.equal(await getButton(page, /Apple|Sony (PVM|BVM)/).count(), 0);
});

test('"Add this model" keeps what was typed', async () => {
  const page = await openCatalog(await app.openPhone());
  await getTextbox(page, 'Search the catalog').fill('b&o Beocenter 9');

  await pressButton(page, 'Add this model');
  await submitSignIn(page, await app.server.signUp());

  assert.equal(await getTextbox(page, 'Brand').inputValue(), 'Bang & Olufsen');
  assert.equal(await getTextbox(page, 'Model number').inputValue(), 'Beocenter 9');
});

test('a collector fills in a model that came from a listing', async () => {
  await app.server.addListings([{ title: 'Sony KV-36HS510 CRT TV' }]);
  const page = await openCatalog(await app.openPhone());
  await pressButton(page.getByTestId('models-to-fill-in'), /KV-36HS510.*1 for sale/);
  const overview = page.getByTestId('model-overview');
  await overview.getByText('36″From the model number').waitFor();

  await pressButton(page, 'Edit');
  await submitSignIn(page, await app.server.signUp());
  await getTextbox(page, 'Weight (lb)').fill('230');
  await pressButton(page, 'Save changes');

  await waitForSpec(page, '230 lb');
  assert.equal(await overview.getByText(/Unconfirmed/).count(), 0);
});

test('"Want this" saves an alert for the model at any distance', async () => {
  const collector = await app.server.signUp();
  const model = await findModelByNumber(app.server, 'PVM-20M4U');
  const page = await app.openPhone({ path: `/models/${model.id}` });

  await pressButton(page, 'Want this');
  await submitSignIn(page, collector);
  await getButton(page, 'Wanted').waitFor();

  const [{ filters, alertsOn }] = (await collector.get('/saved-searches')).body.items;
  assert.deepEqual([filters.modelId, filters.postalCode, alertsOn], [model.id, undefined, true]);
});

test('a revert that no longer fits offers an edit', async () => {
  const { page } = await openEditForm('PVM-14M2U');
  await getTextbox(page, 'Model number').fill('PVM-14M2X');
  await pressButton(page, 'Save changes');
  await waitForSpec(page, 'PVM-14M2X');
  await addModel(await app.server.signUp(), { brand: 'Sony', modelNumber: 'PVM-14M2U' });

  await pressButton(page, 'Revert');
  await pressButton(page, 'Revert edit');
  await pressButton(page, 'Edit model');

  assert.equal(await getTextbox(page, 'Model number').inputValue(), 'PVM-14M2X');
});

test('hiding an edit in the queue shows what a later edit kept of it', async () => {
  const { moderator } = await reportCoveredSpam();
  const page = await openPhoneAs(app, moderator);
  await openTab(page, 'Profile');
  await pressButton(page, /Moderation Queue/);

  await pressButton(page, 'Hide');
  await pressButton(page.getByRole('dialog'), /^Hide/);

  await page.getByText('Striking it leaves “It has one speaker.”').waitFor();
});

test('a moderator strikes what is left of a hidden edit', async () => {
  const { moderator, model, report } = await reportCoveredSpam();
  await resolveReport(moderator, report, 'hide');
  const page = await openPhoneAs(app, moderator);
  await page.goto(`/models/${model.id}`);

  await pressButton(page, 'Review');
  await pressButton(page, 'Strike from model and history');

  await waitForSpec(page, 'It has one speaker.');
  await page.getByText('spam.example').first().waitFor({ state: 'detached' });
});

test('a moderator merges a model into another', async () => {
  const moderator = await app.server.signUpModerator();
  const [duplicate, survivor] = [await addModel(moderator), await addModel(moderator)];
  const page = await openPhoneAs(app, moderator);
  await page.goto(`/models/${duplicate.id}`);

  await pressButton(page, 'Merge into another model');
  await pressButton(page, new RegExp(survivor.modelNumber));
  await pressButton(page, 'Merge models');

  await waitForSpec(page, survivor.modelNumber);
  await page.getByText(`Merged in Zenith ${duplicate.modelNumber}`).waitFor();
});

for (const [viewer, openPhone] of [
  ['a guest', () => app.openPhone()],
  ['another collector', async () => openPhoneAs(app, await app.server.signUp())],
]) {
  test(`${viewer} is not offered "Wrong model?" on a find whose logger chose the model`, async () => {
    const model = await findModelByNumber(app.server, 'PVM-20M4U');
    const find = await logFind(await app.server.signUp(), { modelId: model.id });
    const page = await openPhone();

    await page.goto(`/sets/${find.id}`);

    await page.getByText(/800 TV lines/).waitFor();
    assert.equal(await getButton(page, 'Wrong model?').count(), 0);
  });
}
