import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readPhotoWidths, readSet } from '../support/finds.js';
import { chooseOption, getButton, getTextbox, pressButton } from './support/controls.js';
import {
  WITH_GPS,
  addPhotos,
  getDraftsBanner,
  openLogFind,
  saveFind,
  waitForText,
} from './support/findForm.js';
import { restartApp } from './support/phone.js';
import { openSignedInPhone, submitSignIn } from './support/signIn.js';
import { setUpTestApp } from './support/testApp.js';

const app = setUpTestApp();

async function enterLink(page, url) {
  await pressButton(page, 'Log Find');
  await chooseOption(page, 'Online');
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate((text) => navigator.clipboard.writeText(text), `Look at this: ${url}`);
  await pressButton(page, 'Paste');
  await getTextbox(page, 'Town').fill('Portland, ME');
}

test('a photo and a place are enough for a free curb find', async () => {
  const { page, user } = await openSignedInPhone(app, WITH_GPS);
  await pressButton(page, 'Log Find');
  await addPhotos(page, [600]);
  await chooseOption(page, 'Curb');

  const set = await readSet(user, await saveFind(page));

  assert.deepEqual([set.venue, set.priceCents], ['curb', 0]);
});

test("adding a photo clears the title's error", async () => {
  const { page } = await openSignedInPhone(app, WITH_GPS);
  await pressButton(page, 'Log Find');
  await pressButton(page, 'Save find');
  await waitForText(page, 'Add a photo, choose a model');

  await addPhotos(page, [600]);

  await page.getByText('Add a photo, choose a model').waitFor({ state: 'detached' });
});

test('a form that the app was killed in is offered at launch, with its text and photos', async () => {
  const { page, user } = await openSignedInPhone(app, WITH_GPS);
  await openLogFind(page, 'Half typed');
  await addPhotos(page, [600, 700]);

  await restartApp(page);
  await pressButton(page, 'Continue');
  const set = await readSet(user, await saveFind(page));

  assert.equal(set.title, 'Half typed');
  assert.deepEqual(await readPhotoWidths(user, set.photos), [600, 700]);
});

test('a form that is not continued at launch waits under Drafts', async () => {
  const { page } = await openSignedInPhone(app);
  await openLogFind(page, 'Half typed');
  await restartApp(page);

  await pressButton(page, 'Later');
  await getDraftsBanner(page).click();

  await page.getByTestId('draft-row').getByText('Half typed').waitFor();
});

test('a discarded form is not stored', async () => {
  const { page } = await openSignedInPhone(app);
  await openLogFind(page, 'Only a microwave');

  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');
  await getButton(page, 'Save find').waitFor({ state: 'detached' });

  assert.doesNotMatch(await page.evaluate(() => JSON.stringify(localStorage)), /Only a microwave/);
});

test('a pasted link is saved without its tracking parameters', async () => {
  const { page, user } = await openSignedInPhone(app);
  await enterLink(page, 'https://m.facebook.com/marketplace/item/111/?mibextid=abc');

  const set = await readSet(user, await saveFind(page));

  assert.match(set.url, /facebook\.com\/marketplace\/item\/111\/?$/);
});

test('a link to an unknown site returns to the form, until it is corrected', async () => {
  const { page } = await openSignedInPhone(app);
  await enterLink(page, 'https://example.com/tv');
  await pressButton(page, 'Save find');
  await waitForText(page, 'Saved as a draft, but not uploaded.');

  await getTextbox(page, 'Link').fill('https://offerup.com/item/detail/222');

  await page.getByText('Saved as a draft, but not uploaded.').waitFor({ state: 'detached' });
  await saveFind(page);
});

test('a link that a guest shares to the app fills the form after sign-in', async () => {
  const url = 'https://offerup.co/AbC123';
  const text = encodeURIComponent(`Check out this item on OfferUp. ${url}`);
  const page = await app.openPhone({ path: `/share?text=${text}` });

  await pressButton(page, 'Sign in');
  await submitSignIn(page, await app.server.signUp());

  assert.equal(await getTextbox(page, 'Link').inputValue(), url);
});
