import assert from 'node:assert/strict';
import { test } from 'node:test';
import { waitUntil } from '../support/waitUntil.js';
import { getSetCard } from './support/feed.js';
import { setUpTestApp } from './support/testApp.js';

const SET_COUNT = 1000;
// The render window holds about 60 cards, and more while the heights of new rows are estimates.
const MAX_MOUNTED_CARD_COUNT = 150;
const SCROLL_TIMEOUT_MS = 600_000;
const OLDEST_TITLE = 'Commodore 1702 CRT monitor';

const app = setUpTestApp();

test('the number of mounted cards stays bounded while scrolling through 1,000 sets', async (context) => {
  await app.server.addListings([{ title: OLDEST_TITLE }]);
  await app.server.addListings(Array(SET_COUNT - 1).fill({}));
  const page = await app.openPhone();
  const mountedCounts = [];

  await waitUntil(
    async () => {
      await page.getByTestId('set-grid').evaluate((grid) => {
        grid.scrollTop = grid.scrollHeight;
      });
      mountedCounts.push(await page.getByTestId('set-card').count());
      return getSetCard(page, OLDEST_TITLE).isVisible();
    },
    { timeoutMs: SCROLL_TIMEOUT_MS },
  );

  const peakCount = Math.max(...mountedCounts);
  context.diagnostic(`Peak mounted card count: ${peakCount}`);
  assert.ok(peakCount <= MAX_MOUNTED_CARD_COUNT, `peakCount=${peakCount}`);
});
