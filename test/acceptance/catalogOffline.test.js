import assert from 'node:assert/strict';
import { test } from 'node:test';
import { waitUntil } from '../support/waitUntil.js';
import { openCatalog, waitForSavedCatalog } from './support/catalog.js';
import { getButton, getTextbox, pressButton } from './support/controls.js';
import { WITH_GPS, getDraftsBanner, openLogFind } from './support/findForm.js';
import { goOffline, goOnline, restartApp } from './support/phone.js';
import { openSignedInPhone } from './support/signIn.js';
import { setUpTestApp } from './support/testApp.js';

const app = setUpTestApp();

/** Uses only the Feed while online, then relaunches into the Catalog after `cutConnection`. */
async function searchWithoutSignal(text, cutConnection = goOffline) {
  const page = await app.openPhone();
  await waitForSavedCatalog(page);
  await cutConnection(page);
  await restartApp(page);
  await openCatalog(page);
  await getTextbox(page, 'Search the catalog').fill(text);
  return page;
}

test("offline, a near match opens that model's specs", async () => {
  const page = await searchWithoutSignal('KV-27FS100L');
  await page.getByRole('heading', { name: 'Near matches' }).waitFor();

  await pressButton(page, /Sony KV-27FS100/);

  await page.getByTestId('model-overview').getByText('FD Trinitron', { exact: true }).waitFor();
});

test('offline, an unknown number gets its decoded guess', async () => {
  const page = await searchWithoutSignal('kv36hs510');

  await page.getByTestId('model-guess').getByText('Television · 36″ · Upscales').waitFor();
});

test('a search that the server does not answer is answered from the saved catalog', async () => {
  const stallSearches = (page) => page.route(/\/models\?/, () => {});
  const page = await searchWithoutSignal('pvm20m2', stallSearches);

  await getButton(page, /Sony PVM-20M2U/).waitFor({ timeout: 10_000 });
});

test('a model that is chosen offline in Log Find is linked once the find is uploaded', async () => {
  const { page, user } = await openSignedInPhone(app, WITH_GPS);
  await waitForSavedCatalog(page);
  await goOffline(page);

  await openLogFind(page, 'Big silver KV-27FS100L by the road');
  await pressButton(page, 'Sony KV-27FS100');
  await pressButton(page, 'Save find');
  await getDraftsBanner(page).waitFor();
  await goOnline(page);

  const find = await waitUntil(async () => (await user.get('/finds')).body.items[0]);
  assert.equal(find.modelNumber, 'KV-27FS100');
});
