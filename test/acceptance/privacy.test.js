import assert from 'node:assert/strict';
import { test } from 'node:test';
import { logFind, readSet } from '../support/finds.js';
import { getButton, getTextbox, openTab, pressButton } from './support/controls.js';
import { getSetCard, readOfflineCache, waitForOfflineCache } from './support/feed.js';
import { PORTLAND_POSITION, WITH_GPS, chooseOwnerAction } from './support/findForm.js';
import { goOffline, goOnline, restartApp } from './support/phone.js';
import { openPhoneAs, signIn, signOut } from './support/signIn.js';
import { setUpTestApp } from './support/testApp.js';

const DENVER_LOCATION = { lat: 39.73915, lng: -104.98472 };
const PORTLAND_LOCATION = { lat: PORTLAND_POSITION.latitude, lng: PORTLAND_POSITION.longitude };

const app = setUpTestApp();

/** Logs a find at `DENVER_LOCATION`, and waits until its logger's phone has saved the detail. */
async function cacheOwnFind(title) {
  const user = await app.server.signUp();
  const { id: setId } = await logFind(user, { title, location: DENVER_LOCATION });
  const page = await openPhoneAs(app, user);
  await getSetCard(page, title).getByText(title).click();
  await waitForOfflineCache(page, '"ownFind":{');
  return { page, user, setId };
}

test("the offline cache omits a find's exact position", async () => {
  const { page } = await cacheOwnFind('Console TV in a garage');

  assert.equal((await readOfflineCache(page)).includes(String(DENVER_LOCATION.lat)), false);
});

test('an edit made from the offline cache keeps the exact position', async () => {
  const title = 'Portable TV at a yard sale';
  const { page, user, setId } = await cacheOwnFind(title);
  await goOffline(page);
  await restartApp(page);
  await getSetCard(page, title).getByText(title).click();

  await chooseOwnerAction(page, 'Edit find');
  await getTextbox(page, 'Notes').fill('Powers on');
  await pressButton(page, 'Save changes');
  await page.getByText('Saved as a draft').waitFor();
  await goOnline(page);
  await page.getByTestId('set-detail').getByText('Powers on').waitFor();

  assert.deepEqual((await readSet(user, setId)).ownFind.location, DENVER_LOCATION);
});

test("a cached map pin does not show its logger's private fields to the next account", async () => {
  const logger = await app.server.signUp();
  await logFind(logger, { location: PORTLAND_LOCATION });
  const page = await openPhoneAs(app, logger, WITH_GPS);
  await getButton(page, /^Location:/).waitFor();
  await openTab(page, 'Map');
  await pressButton(page, 'Show 1 set');
  await page.getByTestId('set-row').waitFor();

  await signOut(page);
  await signIn(page, await app.server.signUp());
  await getButton(page, /^Location:/).waitFor();
  await openTab(page, 'Map');
  await pressButton(page, 'Show 1 set');
  await page.getByTestId('set-row').waitFor();
  await goOffline(page);
  await page.getByTestId('set-row').click();
  await page.getByTestId('set-summary').waitFor();

  assert.equal(await page.getByRole('heading', { name: 'Your find' }).count(), 0);
});

test("the Feed's origin is looked up with the rounded position", async () => {
  const page = await app.openPhone({ ...WITH_GPS, path: 'about:blank' });

  const [request] = await Promise.all([page.waitForRequest('**/places/nearest*'), page.goto('/')]);

  assert.equal(new URL(request.url()).search, '?lat=43.66&lng=-70.26');
});
