import { QUERY_CACHE_KEY } from '../../../app/service/queryPersistence.js';

export function getSetCard(page, title) {
  return page.getByTestId('set-card').filter({ hasText: title, visible: true });
}

/** Waits until the offline cache, whose writes are throttled, contains `text`. */
export async function waitForOfflineCache(page, text) {
  await page.waitForFunction(
    ([key, expectedText]) => localStorage.getItem(key)?.includes(expectedText),
    [QUERY_CACHE_KEY, text],
  );
}
