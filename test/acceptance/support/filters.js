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
