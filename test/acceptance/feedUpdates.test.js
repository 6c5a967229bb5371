import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '@scanline-scout/common/durations.js';
import { PAGE_SIZE } from '@scanline-scout/common/limits.js';
import { waitUntil } from '../support/waitUntil.js';
import { getButton } from './support/controls.js';
import { getSetCard } from './support/feed.js';
import { setUpTestApp } from './support/testApp.js';

const app = setUpTestApp();

/** Opens the Feed with a fake clock, so that a test can skip to the next poll. */
async function openFeed() {
  const page = await app.openPhone({ path: 'about:blank' });
  await page.clock.install();
  await page.goto('/');
  await page.getByTestId('set-card').first().waitFor();
  return page;
}

async function addListingToOpenFeed(title) {
  await app.server.addListings([{}]);
  const page = await openFeed();
  await app.server.addListings([{ title }]);
  await page.clock.fastForward(MINUTE_MS);
  const newSetsButton = getButton(page, '1 new set');
  await newSetsButton.waitFor();
  return { card: getSetCard(page, title), newSetsButton };
}

test('the open Feed announces a new listing without inserting its card', async () => {
  const { card } = await addListingToOpenFeed('Commodore 1702 CRT monitor');

  assert.equal(await card.count(), 0);
});

test('pressing the announcement replaces it with the new card', async () => {
  const { card, newSetsButton } = await addListingToOpenFeed('Toshiba 14AF43 CRT TV');

  await newSetsButton.click();

  await card.waitFor();
  assert.equal(await newSetsButton.count(), 0);
});

test('an extended auction on a later page turns live again without a refresh', async () => {
  const title = 'JVC TM-H150CG CRT monitor';
  const endTime = app.server.clock.now().getTime() + 25 * MINUTE_MS;
  await app.server.addListings([{ title, auctionEndsAt: new Date(endTime).toISOString() }]);
  const auction = app.server.marketplaces.ebay.answer.listings.at(-1);
  await app.server.addListings(Array(PAGE_SIZE).fill({}));
  const page = await openFeed();
  const card = getSetCard(page, title);
  const endedTag = card.getByText('Ended', { exact: true });
  await waitUntil(async () => {
    await page.getByTestId('set-card').last().scrollIntoViewIfNeeded();
    return endedTag.isVisible();
  });

  auction.auctionEndsAt = new Date(endTime + 4 * HOUR_MS).toISOString();
  await app.server.advanceClock(15 * MINUTE_MS);
  await page.clock.fastForward(MINUTE_MS);

  await endedTag.waitFor({ state: 'detached' });
  assert.match(await card.innerText(), /3h \d+m/);
});
