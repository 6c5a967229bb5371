import { QUERY_CACHE_KEY } from '../../../app/service/queryPersistence.js';

export function getSetCard(page, title) {
  return page.getByTestId('set-card').filter({ hasText: title, visible: true });
}

/** Returns the JSON text of the offline cache, or null before its first write. */
export function readOfflineCache(page) {
  return page.evaluate((key) => localStorage.getItem(key), QUERY_CACHE_KEY);
}

/** Waits until the offline cache, whose writes are throttled, contains `text`. */
export async function waitForOfflineCache(page, text) {
  await page.waitForFunction(
    ([key, expectedText]) => localStorage.getItem(key)?.includes(expectedText),
    [QUERY_CACHE_KEY, text],
  );
}
