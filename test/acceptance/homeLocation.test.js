import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { waitUntil } from '../support/waitUntil.js';
import { getButton, getTextbox, openTab, pressButton } from './support/controls.js';
import { getSetCard, readOfflineCache, waitForOfflineCache } from './support/feed.js';
import {
  applyFilters,
  openFilters,
  openFiltersWithPostalCode,
  waitForFeed,
} from './support/filters.js';
import { restartApp } from './support/phone.js';
import { openPhoneAs, signIn, signOut, submitSignIn } from './support/signIn.js';
import { setUpTestApp } from './support/testApp.js';

const app = setUpTestApp();

const EVANSTON = {
  title: 'Sony PVM-20M2U CRT monitor',
  location: { country: 'US', postalCode: '60201' },
};
const DENVER = { title: 'JVC AV-27D201 CRT TV', location: { country: 'US', postalCode: '80205' } };
const POTSDAM = { title: 'Grundig Röhrenfernseher', location: { country: 'DE', city: 'Potsdam' } };
const ALL_LISTINGS = [EVANSTON, DENVER, POTSDAM];

async function signUpInChicago() {
  const user = await app.server.signUp();
  await user.patch('/me', { homePostalCode: '60614' });
  return user;
}

/** Opens the phone of a user whose home is Chicago, on a search around Denver. */
async function openPhoneAwayFromHome(user) {
  const page = await openPhoneAs(app, user ?? (await signUpInChicago()));
  const sheet = await openFiltersWithPostalCode(page, '80205');
  await sheet.getByRole('radio', { name: '25 mi' }).click();
  await applyFilters(sheet);
  await waitForFeed(page, [DENVER]);
  return page;
}

function waitForDistance(page, listing, pattern) {
  return getSetCard(page, listing.title).getByText(pattern).waitFor();
}

describe('home', () => {
  before(() => app.server.addListings(ALL_LISTINGS));

  test('the first-run card takes a town, and distances follow in kilometers', async () => {
    const page = await app.openPhone({ locale: 'de-DE' });
    await pressButton(page, 'Enter town');
    await getTextbox(page, 'Town').fill('berl');
    await pressButton(page, 'Berlin');
    await pressButton(page, 'Save');

    await waitForDistance(page, POTSDAM, '~27 km');
    await waitForFeed(page, ALL_LISTINGS);
  });

  test("the first-run card takes the phone's position, rounded, as the profile's home", async () => {
    const user = await app.server.signUp();
    const geolocation = { latitude: 53.480951, longitude: -2.237432 };
    const page = await openPhoneAs(app, user, { geolocation });
    await page.context().grantPermissions(['geolocation']);
    await pressButton(page, 'Use my location');
    await getButton(page, 'Location: Manchester, England').waitFor();

    const { homeCountry, homeLat, homeLng } = (await user.get('/me')).body;
    assert.deepEqual([homeCountry, homeLat, homeLng], ['GB', 53.48, -2.24]);
  });

  test('a dismissed first-run card stays away', async () => {
    const page = await app.openPhone();
    await pressButton(page, 'Dismiss');
    await restartApp(page);
    await waitForFeed(page, ALL_LISTINGS);

    assert.equal(await page.getByText('Where are you?').count(), 0);
  });

  test('the switch in Profile changes the unit of distance', async () => {
    const page = await openPhoneAs(app, await signUpInChicago());
    await openTab(page, 'Profile');
    await page.getByRole('switch', { name: 'Metric units' }).click();
    await openTab(page, 'Feed');

    await waitForDistance(page, EVANSTON, '15 km');
  });

  test('Reset returns to the home', async () => {
    const page = await openPhoneAwayFromHome();
    await pressButton(page, 'Reset filters');

    await waitForDistance(page, EVANSTON, /^9 mi$/);
  });

  test('"Use my home" keeps the other filters', async () => {
    const page = await openPhoneAwayFromHome();
    const sheet = await openFilters(page);
    await pressButton(sheet, 'Use my home');
    await applyFilters(sheet);

    await waitForFeed(page, [EVANSTON]);
  });

  test('saving the same home again moves the search there', async () => {
    const page = await openPhoneAwayFromHome();
    await openTab(page, 'Profile');
    await pressButton(page, /^Home location/);
    await pressButton(page, 'Save');
    await openTab(page, 'Feed');

    await waitForFeed(page, [EVANSTON]);
  });

  test('a saved search without a place shows distances from the home', async () => {
    const user = await signUpInChicago();
    await user.post('/saved-searches', { name: 'Any PVM', filters: { query: 'pvm' } });
    const page = await openPhoneAwayFromHome(user);
    await openTab(page, 'Profile');
    await pressButton(page, /^Saved Searches/);
    await page.getByText('Any PVM').click();

    await waitForDistance(page, EVANSTON, /^9 mi$/);
  });

  test("the next account gets none of the last one's search and places", async () => {
    const page = await openPhoneAwayFromHome();
    await getTextbox(page, 'Search sets').fill('jvc');
    await waitForOfflineCache(page, '"query":"jvc"');
    await signOut(page);
    await signIn(page, await app.server.signUp());

    await getButton(page, 'Set location').waitFor();
    await waitForFeed(page, ALL_LISTINGS);
    await waitUntil(async () => !/60614|"query":"jvc"/.test(await readOfflineCache(page)));
  });

  test('signing in to favorite a distant set leaves it where it is on the screen', async () => {
    await app.server.addListings(Array.from({ length: 34 }, () => ({})));
    const page = await app.openPhone();
    const card = getSetCard(page, DENVER.title);
    await waitUntil(async () => {
      await page.getByTestId('set-grid').evaluate((grid) => grid.scrollBy(0, 600));
      return card.count();
    });
    await pressButton(card, /favorites/i);
    await submitSignIn(page, await signUpInChicago());

    await waitForDistance(page, DENVER, /^91\d mi$/);
    const { y } = await card.boundingBox();
    assert.ok(y > 0 && y < page.viewportSize().height, `y=${y}`);
  });
});
