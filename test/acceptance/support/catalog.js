import { openTab, pressButton } from './controls.js';

/** Opens the Catalog and returns `page`. The tab bar must be visible. */
export async function openCatalog(page) {
  await openTab(page, 'Profile');
  await pressButton(page, /Catalog/);
  return page;
}

/** Waits until the app has stored its first whole copy of the catalog. */
export function waitForSavedCatalog(page) {
  return page.waitForFunction(
    "Object.keys(localStorage).some((key) => key.endsWith('catalog:manifest'))",
  );
}
