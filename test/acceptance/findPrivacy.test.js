import assert from 'node:assert/strict';
import { test } from 'node:test';
import { logFind, readSet, uploadPhotos } from '../support/finds.js';
import { fileReport, resolveReport } from '../support/moderation.js';
import { chooseOption, getButton, getTextbox, pressButton } from './support/controls.js';
import { openCollection, openLogFind, saveFind, waitForText } from './support/findForm.js';
import { openSignedInPhone } from './support/signIn.js';
import { setUpTestApp } from './support/testApp.js';

const AT_HOME = {
  permissions: ['geolocation'],
  geolocation: { latitude: 43.681, longitude: -70.289 },
};
const ROUNDED_HOME = [43.68, -70.29];

const app = setUpTestApp();

function getPrivacySwitch(page) {
  return page.getByRole('switch', { name: 'Only me' });
}

async function readPublicStatus(setId) {
  return (await app.server.guest.get(`/sets/${setId}`)).status;
}

async function openBoughtFormAtHome() {
  const { page } = await openSignedInPhone(app, AT_HOME);
  await openLogFind(page, 'BVM in the den');
  await chooseOption(page, 'Bought');
  await getButton(page, 'Update to where I am now').waitFor();
  return page;
}

async function saveAndReadPin(page) {
  const { lat, lng } = await readSet(app.server.guest, await saveFind(page));
  return [lat, lng];
}

test('a set bought and logged at home is not pinned near the home', async () => {
  assert.notDeepEqual(await saveAndReadPin(await openBoughtFormAtHome()), ROUNDED_HOME);
});

test('the owner can choose a rough pin', async () => {
  const page = await openBoughtFormAtHome();

  await chooseOption(page, 'Show a rough pin');

  assert.deepEqual(await saveAndReadPin(page), ROUNDED_HOME);
});

test('a set added from My Collection is private, needs no place and keeps its details', async () => {
  const { page } = await openSignedInPhone(app);
  await openCollection(page);
  // The empty state repeats the header's button once the collection has loaded.
  await getButton(page, 'Add a set').first().click();
  await getTextbox(page, 'Model or description').fill('BVM in the den');
  await pressButton(page, 'Add private details');
  await getTextbox(page, 'Serial number').fill('0020417');
  await getTextbox(page, 'Month made').fill('3/1998');
  await getTextbox(page, 'Hours').fill('12400');

  const setId = await saveFind(page);

  for (const text of ['0020417', 'March 1998', '12,400']) {
    await waitForText(page.getByTestId('owner-card'), text);
  }
  assert.equal(await readPublicStatus(setId), 404);
});

test('a stored set is made private with one switch', async () => {
  const { page, user } = await openSignedInPhone(app);
  const { id } = await logFind(user, { kind: 'bought' });
  await page.goto(`/sets/${id}`);

  await getPrivacySwitch(page).click();
  await waitForText(page, 'Nobody else sees this set.');

  assert.equal(await readPublicStatus(id), 404);
});

test('a private set with no place asks for one before it is published', async () => {
  const { page, user } = await openSignedInPhone(app);
  const { id } = await logFind(user, { kind: 'bought', isPrivate: true, location: undefined });
  await page.goto(`/sets/${id}`);

  await getPrivacySwitch(page).click();
  await pressButton(page, 'Save changes');
  await waitForText(page, 'Enter a postal code');
  await getTextbox(page, 'Postal code').fill('60614');
  await pressButton(page, 'Save changes');
  await waitForText(page, 'Changes saved.');

  assert.equal(await readPublicStatus(id), 200);
});

test('a hidden set tells its owner that it is no longer public, and keeps its photo', async () => {
  const { page, user } = await openSignedInPhone(app);
  const photos = await uploadPhotos(user, 1);
  const { id } = await logFind(user, { kind: 'bought', pricePaidCents: 4000, photos });
  const moderator = await app.server.signUpModerator();
  await resolveReport(moderator, await fileReport(moderator, 'set', id), 'hide');

  await page.goto(`/sets/${id}`);

  await waitForText(page, 'This set is no longer public');
  await waitForText(page, 'Paid $40');
  await page.locator('img[src^="data:image/jpeg"]').first().waitFor({ state: 'attached' });
});
