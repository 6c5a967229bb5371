import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { waitUntil } from '../support/waitUntil.js';
import { chooseOption, getButton, getTextbox, pressButton } from './support/controls.js';
import {
  applyFilters,
  chooseCountry,
  openFilters,
  openFiltersWithPostalCode,
  waitForFeed,
} from './support/filters.js';
import { goOffline, restartApp } from './support/phone.js';
import { submitSignIn } from './support/signIn.js';
import { setUpTestApp } from './support/testApp.js';

const app = setUpTestApp();

function buildListing(title, postalCode, overrides) {
  return { title, location: { country: 'US', postalCode }, ...overrides };
}

// Distances from 60614: Evanston 9 mi, Joliet 35 mi, Milwaukee 79 mi, Denver about 915 mi.
const EVANSTON = buildListing('Sony PVM-20M2U CRT monitor', '60201', { priceCents: 125_000 });
const JOLIET = buildListing('Toshiba 20AF44 CRT TV', '60435');
const MILWAUKEE = buildListing('Commodore 1702 CRT monitor', '53202');
const DENVER_SHIPS = buildListing('JVC AV-27D201 CRT TV', '80205', { shipsTo: ['US'] });
const DENVER_PICKUP = buildListing('Zenith woodgrain CRT TV', '80205');
const ALL_LISTINGS = [EVANSTON, JOLIET, MILWAUKEE, DENVER_SHIPS, DENVER_PICKUP];

async function submitRefusedFilters(sheet) {
  await pressButton(sheet, 'Apply');
  return sheet.getByRole('alert').innerText();
}

describe('filters', () => {
  before(() => app.server.addListings(ALL_LISTINGS));

  test('acceptance 3: with a 25 mi radius, every card shows at most 25 mi', async () => {
    const page = await app.openPhone();
    const sheet = await openFiltersWithPostalCode(page, '60614');
    await chooseOption(sheet, '25 mi');
    await applyFilters(sheet);

    const [cardText] = await waitForFeed(page, [EVANSTON]);
    assert.match(cardText, /^~?9 mi$/m);
  });

  test('acceptance 4: "ships to me" adds a far set that ships, but no far pickup', async () => {
    const page = await app.openPhone();
    const sheet = await openFiltersWithPostalCode(page, '60614');
    await sheet.getByRole('switch', { name: 'Ships to me' }).click();
    await applyFilters(sheet);

    await waitForFeed(page, [EVANSTON, JOLIET, DENVER_SHIPS]);
  });

  test('acceptance 12: "00000X" shows a validation error and applies nothing', async () => {
    const page = await app.openPhone();
    const sheet = await openFiltersWithPostalCode(page, '00000X');
    await sheet.getByRole('checkbox', { name: 'Sony' }).click();

    assert.equal(await submitRefusedFilters(sheet), 'Enter a valid postal code, like 60614.');
    await pressButton(sheet, 'Close');
    await getButton(page, 'Set location').waitFor();
    await waitForFeed(page, ALL_LISTINGS);
  });

  test('an unknown postal code is explained', async () => {
    const sheet = await openFiltersWithPostalCode(await app.openPhone(), '00000');

    assert.equal(await submitRefusedFilters(sheet), "We couldn't find that postal code.");
  });

  test('a country without postal codes asks for a town', async () => {
    const sheet = await openFiltersWithPostalCode(await app.openPhone(), '60614');
    await chooseCountry(sheet, 'UK', 'United Kingdom');

    await getTextbox(sheet, 'Town').waitFor();
    assert.equal(await getTextbox(sheet, 'Postal code').count(), 0);
  });

  test('the country picker finds "USA"', async () => {
    const sheet = await openFilters(await app.openPhone({ locale: 'de-DE' }));
    await chooseCountry(sheet, 'USA', 'United States');

    await getTextbox(sheet, 'Postal code').waitFor();
  });

  test('a name that several towns share is refused until one is chosen', async () => {
    const sheet = await openFilters(await app.openPhone());
    await pressButton(sheet, 'Use a town');
    await getTextbox(sheet, 'Town').fill('Evanston');
    assert.match(await submitRefusedFilters(sheet), /^Several towns have that name/);

    await pressButton(sheet, 'Evanston, IL');
    await applyFilters(sheet);
    await waitForFeed(sheet.page(), [EVANSTON, JOLIET]);
  });

  for (const [fieldName, text] of [
    ['Postal code', '00000'],
    ['Max price', 'cheap'],
  ]) {
    test(`an error in "${fieldName}" scrolls into view`, async () => {
      const page = await app.openPhone({ viewport: { width: 320, height: 568 } });
      const sheet = await openFilters(page);
      await getTextbox(sheet, fieldName).fill(text);
      await sheet.getByRole('switch', { name: 'Not for parts' }).click();
      await submitRefusedFilters(sheet);

      await waitUntil(() =>
        sheet.getByRole('alert').evaluate((alert) => {
          const { x, y } = alert.getBoundingClientRect();
          return document.elementFromPoint(x + 1, y + 1) === alert;
        }),
      );
    });
  }

  test('a new postal code fails visibly while offline', async () => {
    const page = await app.openPhone();
    const sheet = await openFiltersWithPostalCode(page, '60614');
    await goOffline(page);

    assert.match(await submitRefusedFilters(sheet), /connection/);
  });

  test('the right end of the distance slider is any distance', async () => {
    const sheet = await openFiltersWithPostalCode(await app.openPhone(), '60614');
    const slider = sheet.getByRole('slider', { name: 'Distance' });
    const { width, height } = await slider.boundingBox();
    await slider.click({ position: { x: width - 2, y: height / 2 } });

    await sheet.getByText('Any distance').waitFor();
  });

  test('a price typed with separators filters the Feed', async () => {
    const page = await app.openPhone();
    const sheet = await openFilters(page);
    await getTextbox(sheet, 'Min price').fill('$1,250.00');
    await applyFilters(sheet);

    await waitForFeed(page, [EVANSTON]);
  });

  test('the type picker filters the Feed', async () => {
    const page = await app.openPhone();
    const sheet = await openFilters(page);
    await sheet.getByRole('combobox', { name: 'Type' }).selectOption('Computer monitor');
    await applyFilters(sheet);

    await waitForFeed(page, [MILWAUKEE]);
  });

  test('no pill repeats the type tile or the search field', async () => {
    const page = await app.openPhone();
    await chooseOption(page, 'PVM/BVM');
    await getTextbox(page, 'Search sets').fill('crt');
    await page.keyboard.press('Enter');
    await waitForFeed(page, [EVANSTON]);

    assert.equal(await getButton(page.getByTestId('filter-row'), /^Remove/).count(), 0);
  });

  test('removing a pill turns its filter off', async () => {
    const page = await app.openPhone();
    await applyFilters(await openFiltersWithPostalCode(page, '60614'));
    await pressButton(page, 'Remove Within 50 mi');

    await waitForFeed(page, ALL_LISTINGS);
  });

  test('with three filters, the first card starts in the top 30% of the screen', async () => {
    const page = await app.openPhone();
    const sheet = await openFiltersWithPostalCode(page, '60614');
    await sheet.getByRole('checkbox', { name: 'Sony' }).click();
    await getTextbox(sheet, 'Max price').fill('2000');
    await applyFilters(sheet);
    await waitForFeed(page, [EVANSTON]);

    const { y } = await page.getByTestId('set-card').boundingBox();
    assert.ok(y / page.viewportSize().height < 0.3, `y=${y}`);
  });

  test('filters survive a restart', async () => {
    const page = await app.openPhone();
    await applyFilters(await openFiltersWithPostalCode(page, '53202-1234'));
    await restartApp(page);

    await waitForFeed(page, [MILWAUKEE]);
  });

  test('typing in the search row finds a model without its hyphen', async () => {
    const page = await app.openPhone();
    await getTextbox(page, 'Search sets').pressSequentially('sony pvm20m2');

    await waitForFeed(page, [EVANSTON]);
  });

  test('an empty result offers a wider radius', async () => {
    const page = await app.openPhone();
    await applyFilters(await openFiltersWithPostalCode(page, '60614'));
    await chooseOption(page, 'Computer');
    await pressButton(page, 'Widen to 100 mi');

    await waitForFeed(page, [MILWAUKEE]);
  });

  test('clearing an empty result also empties the search row', async () => {
    const page = await app.openPhone();
    const searchField = getTextbox(page, 'Search sets');
    await searchField.fill('betamax');
    await pressButton(page, 'Clear filters');

    await waitForFeed(page, ALL_LISTINGS);
    assert.equal(await searchField.inputValue(), '');
  });

  test('granted location prefills the nearest postal code', async () => {
    const page = await app.openPhone({
      permissions: ['geolocation'],
      geolocation: { latitude: 43.04, longitude: -87.91 },
    });

    await waitForFeed(page, [MILWAUKEE]);
  });

  test("a guest's search is saved after signing in", async () => {
    const user = await app.server.signUp();
    const page = await app.openPhone();
    const sheet = await openFilters(page);
    await sheet.getByRole('checkbox', { name: 'JVC' }).click();
    await pressButton(sheet, 'Save search');
    await submitSignIn(page, user);
    await getTextbox(page, 'Name').fill('D-Series');
    await pressButton(page, 'Save');

    const savedSearch = await waitUntil(
      async () => (await user.get('/saved-searches')).body.items[0],
    );
    assert.deepEqual(savedSearch.filters.brands, ['JVC']);
  });
});
