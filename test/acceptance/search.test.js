import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { waitUntil } from '../support/waitUntil.js';
import { chooseOption, getTextbox, pressButton, waitForHeading } from './support/controls.js';
import { applyFilters, openFiltersWithPostalCode, waitForFeed } from './support/filters.js';
import { restartApp } from './support/phone.js';
import { openPhoneAs, openSignedInPhone, submitSignIn } from './support/signIn.js';
import { setUpTestApp } from './support/testApp.js';

const app = setUpTestApp();

function buildListing(title, postalCode, priceCents = 10_000) {
  return { title, location: { country: 'US', postalCode }, priceCents };
}

// Oldest first. Distances from 60614: 60201 is 9 mi, 60435 is 35 mi and 53202 is 79 mi.
const NEAR_MATCH = buildListing('Sony KV-27S42 CRT TV', '60201');
const FAR_MATCH = buildListing('JVC AV-27D201 CRT TV', '53202');
const UNKNOWN_FACTS = buildListing('Zenith woodgrain CRT TV', '60435');
const EXPENSIVE = buildListing('Sony PVM-20M2U CRT monitor', '60201', 90_000);
const SMALL = buildListing('Toshiba 14AF43 CRT TV', '60201');

function getSuggestions(page) {
  return page.getByTestId('search-suggestions');
}

describe('search', () => {
  before(() => app.server.addListings([NEAR_MATCH, FAR_MATCH, UNKNOWN_FACTS, EXPENSIVE, SMALL]));

  test('a hunt by size, inputs, 240p, distance and price is ordered and saved', async () => {
    const { page, user } = await openSignedInPhone(app);
    const sheet = await openFiltersWithPostalCode(page, '60614');
    await chooseOption(sheet, '100 mi');
    for (const name of ['20″ to 27″', 'Component', 'S-Video']) {
      await sheet.getByRole('checkbox', { name }).click();
    }
    await chooseOption(sheet, 'Shows 240p');
    await getTextbox(sheet, 'Max price').fill('150');
    await applyFilters(sheet);
    await pressButton(page, 'Sort: Newest');
    await pressButton(page, 'Nearest');
    await waitUntil(async () => {
      const [firstCardText] = await waitForFeed(page, [NEAR_MATCH, FAR_MATCH]);
      return firstCardText.includes(NEAR_MATCH.title);
    });
    await pressButton(page, 'Save this search');
    await getTextbox(page, 'Name').fill('Living room');
    await pressButton(page, 'Save');

    const search = await waitUntil(async () => (await user.get('/saved-searches')).body.items[0]);
    assert.deepEqual(search.filters, {
      country: 'US',
      postalCode: '60614',
      radiusMi: 100,
      sizeMin: 20,
      sizeMax: 27,
      inputs: ['Component', 'S-Video'],
      scanTypes: ['15khz', 'multiformat'],
      priceMax: 150,
      currency: 'USD',
      sort: 'nearest',
    });
  });

  test('"1 more might match" shows the set that lacks the fact, and counts it', async () => {
    const page = await app.openPhone();
    const sheet = await openFiltersWithPostalCode(page, '60614');
    await sheet.getByRole('checkbox', { name: 'Up to 14″' }).click();
    await applyFilters(sheet);
    await pressButton(page, '1 more might match');

    await waitForFeed(page, [SMALL, UNKNOWN_FACTS]);
    await page.getByTestId('filter-row').getByText('2 sets').waitFor();
  });

  test('nearest first asks for a place when there is none', async () => {
    const page = await app.openPhone();
    await pressButton(page, 'Sort: Newest');
    await pressButton(page, 'Nearest');
    const sheet = page.getByRole('dialog', { name: 'Nearest to where?' });
    await getTextbox(sheet, 'Postal code').click();
    await page.keyboard.insertText('60435');
    await applyFilters(sheet);

    const [firstCardText] = await waitForFeed(page, [UNKNOWN_FACTS, NEAR_MATCH, EXPENSIVE, SMALL]);
    assert.ok(firstCardText.includes(UNKNOWN_FACTS.title));
  });

  test('a misspelled word is corrected with one tap', async () => {
    const page = await app.openPhone();
    await getTextbox(page, 'Search sets').fill('trinatron');
    await pressButton(page, 'Did you mean trinitron?');

    await waitForFeed(page, [NEAR_MATCH, EXPENSIVE]);
  });

  test('a suggested model replaces the typed text with a filter', async () => {
    const page = await app.openPhone();
    await getTextbox(page, 'Search sets').fill('27s42');
    await pressButton(getSuggestions(page), 'Sony KV-27S42, Model');

    await page.getByRole('button', { name: 'Remove Sony KV-27S42' }).waitFor();
    await waitForFeed(page, [NEAR_MATCH]);
    assert.equal(await getTextbox(page, 'Search sets').inputValue(), '');
  });

  test('the focused field offers a recent search after a restart', async () => {
    const page = await app.openPhone();
    await getTextbox(page, 'Search sets').fill('woodgrain');
    await page.keyboard.press('Enter');
    await waitForFeed(page, [UNKNOWN_FACTS]);
    await restartApp(page);
    await getTextbox(page, 'Search sets').fill('');
    await pressButton(getSuggestions(page), 'woodgrain');

    assert.equal(await getTextbox(page, 'Search sets').inputValue(), 'woodgrain');
  });

  test('the Catalog is one tap from the Feed', async () => {
    const page = await app.openPhone();
    await pressButton(page, 'Catalog');

    await waitForHeading(page, 'Catalog');
  });

  test('Favorites opens from the Feed once a guest has signed in', async () => {
    const page = await app.openPhone();
    await pressButton(page, 'Favorites');
    await submitSignIn(page, await app.server.signUp());

    await page.getByRole('heading', { name: 'Favorites', exact: true }).waitFor();
  });

  test('the focused field offers a saved search with its new count', async () => {
    const user = await app.server.signUp();
    const filters = { query: 'commodore' };
    await user.post('/saved-searches', { name: 'Commodores', filters, alertsOn: true });
    const listing = buildListing('Commodore 1702 CRT monitor', '60201');
    await app.server.addListings([listing]);
    const page = await openPhoneAs(app, user);
    await getTextbox(page, 'Search sets').click();
    await pressButton(getSuggestions(page), 'Commodores, 1 new');

    await waitForFeed(page, [listing]);
  });
});
