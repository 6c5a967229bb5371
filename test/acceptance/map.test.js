import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { DAY_MS, HOUR_MS } from '@scanline-scout/common/durations.js';
import {
  chooseOption,
  getButton,
  getTextbox,
  openTab,
  pressButton,
  waitForHeading,
} from './support/controls.js';
import { applyFilters, getFiltersSheet, openFiltersWithPostalCode } from './support/filters.js';
import { restartApp } from './support/phone.js';
import { submitSignIn } from './support/signIn.js';
import { setUpTestApp } from './support/testApp.js';

const app = setUpTestApp();

const CHICAGO = { lat: 41.9, lng: -87.7 };
const DENVER = { lat: 39.74, lng: -104.99 };
const SEATTLE = { lat: 47.61, lng: -122.33 };
const HONOLULU = { lat: 21.31, lng: -157.86 };

function buildListing(title, point) {
  return { title, location: { country: 'US', ...point } };
}

async function openMapAt({ lat, lng }) {
  const geolocation = { latitude: lat, longitude: lng };
  const page = await app.openPhone({ permissions: ['geolocation'], geolocation });
  await getButton(page, /^Location:/).waitFor();
  await openTab(page, 'Map');
  return page;
}

describe('map', () => {
  before(() =>
    app.server.addListings([
      buildListing('Sony PVM-20M2U CRT monitor', CHICAGO),
      buildListing('Toshiba 20AF44 CRT TV', { ...CHICAGO, lng: CHICAGO.lng - 0.02 }),
      buildListing('JVC AV-27D201 CRT TV', DENVER),
      buildListing('Zenith woodgrain CRT TV', DENVER),
      buildListing('Commodore 1702 CRT monitor', SEATTLE),
    ]),
  );

  test('a pin opens its mini card, and then Set Detail', async () => {
    const page = await openMapAt(SEATTLE);
    await pressButton(page, 'Show 1 set');
    await page.getByTestId('set-row').click();

    await waitForHeading(page, 'Commodore 1702 CRT monitor');
  });

  test('a cluster zooms in until its sets separate', async () => {
    const page = await openMapAt(CHICAGO);
    await pressButton(page, 'Zoom in on 2 sets');

    await getButton(page, 'Show 1 set').nth(1).waitFor();
  });

  test('sets on one point open as a list', async () => {
    const page = await openMapAt(DENVER);
    await pressButton(page, 'Show 2 sets');
    await page.getByTestId('set-row').first().waitFor();

    assert.equal(await page.getByTestId('set-row').count(), 2);
  });

  test('the back button closes the mini card', async () => {
    const page = await openMapAt(SEATTLE);
    await pressButton(page, 'Show 1 set');
    await page.getByTestId('set-row').waitFor();
    await page.keyboard.press('Escape');

    await page.getByTestId('set-row').waitFor({ state: 'detached' });
  });

  test('a search filters the pins', async () => {
    const page = await openMapAt(DENVER);
    await getTextbox(page, 'Search sets').fill('zenith');

    await page.getByText('1 set in this area').waitFor();
  });

  test('without location permission, the map centers on the saved postal code', async () => {
    const page = await app.openPhone();
    const sheet = await openFiltersWithPostalCode(page, '98103');
    await chooseOption(sheet, 'Any');
    await applyFilters(sheet);
    await openTab(page, 'Map');

    await page.getByText('1 set in this area').waitFor();
  });

  test('without any location, the map asks for a postal code and moves to it', async () => {
    const page = await app.openPhone();
    await openTab(page, 'Map');
    await page.getByText('5 sets in this area').waitFor();
    await pressButton(page, 'Enter postal code');
    const sheet = getFiltersSheet(page);
    await getTextbox(sheet, 'Postal code').fill('80205');
    await chooseOption(sheet, 'Any');
    await applyFilters(sheet);

    await page.getByText('2 sets in this area').waitFor();
  });

  test("signing in to favorite a pin's set leaves the map on that pin", async () => {
    const user = await app.server.signUp();
    await user.patch('/me', { homePostalCode: '60614' });
    const page = await app.openPhone();
    await openTab(page, 'Map');
    await pressButton(page, 'Show 1 set');
    await page.getByTestId('set-row').click();
    await pressButton(page, /to favorites/i);
    await submitSignIn(page, user);
    await pressButton(page, 'Back');

    await page
      .getByTestId('set-row')
      .getByText(/1,7\d\d mi/)
      .waitFor();
    await page.getByText('5 sets in this area').waitFor();
  });

  test('acceptance 5: an auction is off the Map 24 hours after it ends', async () => {
    const auctionEndsAt = app.getServerTimeAfter(HOUR_MS);
    await app.server.addListings([
      { ...buildListing('Sony KV-27S42 CRT TV', HONOLULU), auctionEndsAt },
    ]);
    const page = await openMapAt(HONOLULU);
    await getButton(page, 'Show 1 set').waitFor();

    await app.server.advanceClock(HOUR_MS);
    await app.server.advanceClock(DAY_MS);
    await restartApp(page);
    await openTab(page, 'Map');

    await page.getByText('No sets here').waitFor();
  });
});
