import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@scanline-scout/common/durations.js';
import { pressButton } from './support/controls.js';
import { getSetCard, waitForOfflineCache } from './support/feed.js';
import { goOffline, restartApp } from './support/phone.js';
import { openSignedInPhone } from './support/signIn.js';
import { setUpTestApp } from './support/testApp.js';

// Only a set's detail has this field.
const DETAIL_FIELD = 'eventsNextPage';

const app = setUpTestApp();

async function openSetOffline(page, title) {
  await goOffline(page);
  await restartApp(page);
  await getSetCard(page, title).getByText(title).click();
  await page.getByTestId('set-detail').waitFor();
}

test('a set that was opened shows its history after an offline restart', async () => {
  const title = 'Sony PVM-14M2U CRT monitor';
  const [setId] = await app.server.addListings([{ title }]);
  const page = await app.openPhone({ path: `/sets/${setId}` });
  await waitForOfflineCache(page, DETAIL_FIELD);

  await openSetOffline(page, title);

  assert.match(await page.getByTestId('set-detail').innerText(), /Listed on/);
});

test('a favorite that was never opened shows its history after an offline restart', async () => {
  const title = 'Commodore 1702 CRT monitor';
  await app.server.addListings([{ title }]);
  const { page } = await openSignedInPhone(app);
  await pressButton(page, `Add to favorites: ${title}`);
  await waitForOfflineCache(page, DETAIL_FIELD);

  await openSetOffline(page, title);

  assert.match(await page.getByTestId('set-detail').innerText(), /Listed on/);
});

test("a saved detail shows the card's newer price", async () => {
  const title = 'Toshiba 14AF43 CRT TV';
  const [setId] = await app.server.addListings([{ title, priceCents: 10_000 }]);
  const page = await app.openPhone({ path: `/sets/${setId}` });
  await waitForOfflineCache(page, DETAIL_FIELD);
  app.server.marketplaces.ebay.answer.listings.at(-1).priceCents = 77_700;
  await app.server.advanceClock(15 * MINUTE_MS);
  await restartApp(page);
  await waitForOfflineCache(page, '"priceCents":77700');

  await openSetOffline(page, title);

  assert.match(await page.getByTestId('set-summary').innerText(), /\$777/);
});
