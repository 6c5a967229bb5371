import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  listLoggedSetIds,
  logFind,
  readPhotoWidths,
  readPoints,
  readSet,
  uploadPhotos,
} from '../support/finds.js';
import {
  chooseOption,
  getButton,
  getTextbox,
  pressButton,
  waitForHeading,
} from './support/controls.js';
import {
  PORTLAND_POSITION,
  WITH_GPS,
  addPhotos,
  chooseOwnerAction,
  getDraftsBanner,
  openCollection,
  openLogFind,
  saveFind,
  waitForText,
} from './support/findForm.js';
import { goOffline, goOnline, restartApp } from './support/phone.js';
import { openSignedInPhone, submitSignIn } from './support/signIn.js';
import { setUpTestApp } from './support/testApp.js';

const app = setUpTestApp();

async function readOnlyFind(user) {
  const setIds = await listLoggedSetIds(app.server, user);
  assert.equal(setIds.length, 1);
  return readSet(user, setIds[0]);
}

async function saveOfflineDraft(page, { title, postalCode }) {
  await goOffline(page);
  await openLogFind(page, title);
  await getTextbox(page, 'Postal code').fill(postalCode);
  await pressButton(page, 'Save find');
  await getDraftsBanner(page).click();
}

test('acceptance 6: a bought find shows its photos and events, joins the collection and earns a point', async () => {
  const { page, user } = await openSignedInPhone(app);

  await openLogFind(page, 'Thrift store Trinitron');
  await chooseOption(page, 'Bought');
  await addPhotos(page, [600, 700]);
  await getTextbox(page, 'Postal code').fill('60614');
  await waitForText(page, 'Chicago, IL');
  await getTextbox(page, 'Price paid').fill('$1,250.00');
  await saveFind(page);

  await waitForText(page, `Logged by ${user.username}`);
  await waitForText(page, `Acquired by ${user.username}`);
  const { photos } = await readOnlyFind(user);
  assert.deepEqual(await readPhotoWidths(user, photos), [600, 700]);
  for (const key of photos) {
    await page
      .getByTestId('set-detail')
      .locator(`img[src$="${key}"]`)
      .waitFor({ state: 'attached' });
  }
  await pressButton(page, 'Back');
  await openCollection(page);
  await page.getByTestId('collection-card').getByText('Thrift store Trinitron').waitFor();
  await page.getByTestId('collection-summary').getByText('$1,250').waitFor();
  assert.equal(await readPoints(user), 1);
});

test('acceptance 10: a find logged in airplane mode is a draft, and uploads on reconnect', async () => {
  const { page, user } = await openSignedInPhone(app, WITH_GPS);
  await goOffline(page);

  await openLogFind(page, 'Console TV on the curb');
  await addPhotos(page, [600]);
  await pressButton(page, 'Save find');
  await waitForText(page, 'Saved as a draft');
  await restartApp(page);
  await getDraftsBanner(page).waitFor();
  await page.context().setGeolocation({ latitude: 41.9, longitude: -87.6 });
  await goOnline(page);

  const card = page.getByTestId('set-card').filter({ hasText: 'Console TV on the curb' });
  await card.getByText('Spotted').waitFor();
  await getDraftsBanner(page).waitFor({ state: 'detached' });
  const { ownFind, photos } = await readOnlyFind(user);
  assert.equal(ownFind.location.lat, PORTLAND_POSITION.latitude);
  assert.deepEqual(await readPhotoWidths(user, photos), [600]);
});

test('a photo can be removed', async () => {
  const { page, user } = await openSignedInPhone(app, WITH_GPS);
  await openLogFind(page, 'Three angles');
  await addPhotos(page, [600, 700, 800]);

  await pressButton(page, 'Remove photo 2');
  await saveFind(page);

  const { photos } = await readOnlyFind(user);
  assert.deepEqual(await readPhotoWidths(user, photos), [600, 800]);
});

test('a photo can be made the cover', async () => {
  const { page, user } = await openSignedInPhone(app, WITH_GPS);
  await openLogFind(page, 'Three angles');
  await addPhotos(page, [600, 700, 800]);

  await pressButton(page, 'Photo 3');
  await pressButton(page, 'Use as cover');
  await saveFind(page);

  const { photos } = await readOnlyFind(user);
  assert.deepEqual(await readPhotoWidths(user, photos), [800, 600, 700]);
});

test('a model can be chosen from suggestions', async () => {
  const { page, user } = await openSignedInPhone(app, WITH_GPS);
  await openLogFind(page, 'pvm20m2');

  await pressButton(page, 'Sony PVM-20M2U');
  await saveFind(page);

  assert.equal((await readOnlyFind(user)).modelNumber, 'PVM-20M2U');
});

test('a town can be chosen from suggestions', async () => {
  const { page, user } = await openSignedInPhone(app);
  await openLogFind(page, 'Console TV');
  await chooseOption(page, 'Town');
  await getTextbox(page, 'Town').fill('portl');

  await pressButton(page, 'Portland, OR');
  await saveFind(page);

  assert.equal((await readOnlyFind(user)).locality, 'Portland, OR');
});

test('a refused location permission is explained, and a typed place still saves', async () => {
  const { page } = await openSignedInPhone(app);
  await openLogFind(page, 'No permission');

  await chooseOption(page, 'My location');

  await waitForText(page, 'Location is off');
  await getButton(page, 'Open Settings').waitFor();
  await getTextbox(page, 'Postal code').fill('60614');
  await saveFind(page);
});

test('a find that the server refuses returns to the form with its input', async () => {
  const { page, user } = await openSignedInPhone(app);
  await openLogFind(page, 'Mistyped town');
  await addPhotos(page, [600]);
  await chooseOption(page, 'Town');
  await getTextbox(page, 'Town').fill('Nowheresville');

  await pressButton(page, 'Save find');
  await waitForText(page, "not uploaded. We couldn't find that town.");
  await getTextbox(page, 'Town').fill('Portland, ME');
  await saveFind(page);

  const set = await readOnlyFind(user);
  assert.deepEqual([set.title, set.photos.length], ['Mistyped town', 1]);
});

test('a refused draft says why, and can be corrected', async () => {
  const { page, user } = await openSignedInPhone(app);
  await saveOfflineDraft(page, { title: 'Mistyped code', postalCode: '00000' });
  await goOnline(page);

  await page.getByTestId('draft-row').getByText("We couldn't find that postal code.").waitFor();
  await pressButton(page, 'Edit');
  await waitForText(page, 'Saved as a draft, but not uploaded.');
  await getTextbox(page, 'Postal code').fill('04101');
  await saveFind(page);

  assert.equal((await readOnlyFind(user)).locality, 'Portland, ME');
});

test('a draft can be discarded', async () => {
  const { page } = await openSignedInPhone(app);
  await saveOfflineDraft(page, { title: 'Only a microwave', postalCode: '60614' });

  await pressButton(page, 'Discard');
  await pressButton(page, 'Discard draft');

  await waitForHeading(page, 'No drafts');
});

test('an expired session opens Sign-in, and the find then uploads', async () => {
  const { page, user } = await openSignedInPhone(app, WITH_GPS);
  await openLogFind(page, 'Logged while signed out');
  await addPhotos(page, [600, 700]);
  await app.server.database.query('DELETE FROM sessions WHERE user_id = $1', [user.id]);

  await pressButton(page, 'Save find');
  await submitSignIn(page, user);

  await page.getByTestId('set-summary').waitFor();
  assert.equal((await readOnlyFind(user)).photos.length, 2);
});

test('leaving a form with input asks first', async () => {
  const { page } = await openSignedInPhone(app);
  await openLogFind(page, 'Half typed');

  await pressButton(page, 'Back');
  await pressButton(page, 'Keep editing');

  assert.equal(await getTextbox(page, 'Model or description').inputValue(), 'Half typed');
});

test('a guest signs in to report a find gone', async () => {
  const set = await logFind(await app.server.signUp());
  const user = await app.server.signUp();
  const page = await app.openPhone({ path: `/sets/${set.id}` });

  await pressButton(page, 'Log sighting');
  await submitSignIn(page, user);
  await chooseOption(page, 'Gone');
  await pressButton(page, 'Save sighting');

  await waitForText(page, `Reported gone by ${user.username}`);
});

test('a set is added to the collection with its price', async () => {
  const set = await logFind(await app.server.signUp(), { kind: 'bought' });
  const { page } = await openSignedInPhone(app);
  await page.goto(`/sets/${set.id}`);

  await pressButton(page, 'Add to collection');
  await getTextbox(page, 'Price paid').fill('1.250,00 €');
  await pressButton(page, 'Save to collection');

  await waitForText(page, 'Paid €1,250');
});

test('a set is sold from the collection', async () => {
  const set = await logFind(await app.server.signUp());
  const { page, user } = await openSignedInPhone(app);
  await user.put(`/collection/${set.id}`, {});
  await openCollection(page);

  await pressButton(page, `Options for ${set.title}`);
  await pressButton(page, 'I sold it');
  await pressButton(page, 'Mark as sold');

  await waitForHeading(page, 'No sets yet');
  assert.equal((await readSet(user, set.id)).status, 'sold');
});

test('the logger edits a find', async () => {
  const { page, user } = await openSignedInPhone(app);
  const photos = await uploadPhotos(user, 2);
  const { id } = await logFind(user, { kind: 'bought', pricePaidCents: 4050, photos });
  await page.goto(`/sets/${id}`);

  await chooseOwnerAction(page, 'Edit find');
  await getTextbox(page, 'Model or description').fill('Recapped console');
  await pressButton(page, 'Remove photo 1');
  await pressButton(page, 'Save changes');

  await page.getByTestId('set-summary').getByText('Recapped console').waitFor();
  const set = await readOnlyFind(user);
  assert.deepEqual([set.photos, set.collectionItem.pricePaidCents], [[photos[1]], 4050]);
});

test('the logger deletes a find', async () => {
  const { page, user } = await openSignedInPhone(app, WITH_GPS);
  await openLogFind(page, 'Logged by mistake');
  await saveFind(page);

  await chooseOwnerAction(page, 'Delete find');
  await pressButton(page, 'Delete');

  await page.getByTestId('set-detail').waitFor({ state: 'detached' });
  await page.getByText('Logged by mistake').waitFor({ state: 'detached' });
  assert.deepEqual(await listLoggedSetIds(app.server, user), []);
});

test('a form that only filled in the place by itself closes without asking', async () => {
  const { page } = await openSignedInPhone(app, WITH_GPS);
  await pressButton(page, 'Log Find');
  await getButton(page, 'Update to where I am now').waitFor();

  await pressButton(page, 'Back');

  await page.getByText('Save find').waitFor({ state: 'detached' });
});
