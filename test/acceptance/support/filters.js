import { waitUntil } from '../../support/waitUntil.js';
import { getButton, getTextbox, pressButton } from './controls.js';

export function getFiltersSheet(page) {
  return page.getByRole('dialog', { name: 'Filters' });
}

/** Opens the Filters sheet from the Feed or the Map, and returns it once it is on screen. */
export async function openFilters(page) {
  await pressButton(page, /^Filters/);
  const sheet = getFiltersSheet(page);
  const applyButton = await getButton(sheet, 'Apply').elementHandle();
  await page.waitForFunction(
    (button) => button.getBoundingClientRect().bottom <= window.innerHeight,
    applyButton,
  );
  await applyButton.waitForElementState('stable');
  return sheet;
}

export async function openFiltersWithPostalCode(page, postalCode) {
  const sheet = await openFilters(page);
  await getTextbox(sheet, 'Postal code').fill(postalCode);
  return sheet;
}

export async function applyFilters(sheet) {
  await pressButton(sheet, 'Apply');
  await sheet.page().getByRole('button', { name: 'Apply' }).waitFor({ state: 'detached' });
}

export async function chooseCountry(scope, searchText, countryName = searchText) {
  const page = scope.page?.() ?? scope;
  await pressButton(scope, /^Country/);
  await getTextbox(page, 'Search countries').fill(searchText);
  const picker = page.getByRole('dialog', { name: 'Choose a country' });
  await picker.getByText(countryName, { exact: true }).click();
  await picker.waitFor({ state: 'detached' });
}

/** Waits until the Feed shows exactly `expectedListings`, and returns the cards' texts. */
export function waitForFeed(page, expectedListings) {
  return waitUntil(async () => {
    const cardTexts = await page.getByTestId('set-card').allInnerTexts();
    const hasEveryListing = expectedListings.every(({ title }) =>
      cardTexts.some((text) => text.includes(title)),
    );
    return cardTexts.length === expectedListings.length && hasEveryListing && cardTexts;
  });
}
