import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@scanline-scout/common/durations.js';
import { PAGE_SIZE } from '@scanline-scout/common/limits.js';
import { waitUntil } from '../support/waitUntil.js';
import { getButton, getTextbox, pressButton } from './support/controls.js';
import { getSetCard } from './support/feed.js';
import { getDraftsBanner, openLogFind } from './support/findForm.js';
import { goOffline, goOnline } from './support/phone.js';
import { openSignedInPhone } from './support/signIn.js';
import { setUpTestApp } from './support/testApp.js';

const app = setUpTestApp();

/** Opens the Feed with a fake clock, so that a test can skip to the next poll. */
async function openFeed() {
  const page = await app.openPhone({ path: 'about:blank', hasTouch: true });
  await page.clock.install();
  await page.goto('/');
  await page.getByTestId('set-card').first().waitFor();
  return page;
}

/** Puts a finger on the Feed and leaves it there. */
async function touchFeed(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: 100, y: 600 }],
  });
}

async function setAppVisibility(page, visibilityState) {
  await page.evaluate((value) => {
    const { document } = globalThis;
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
  }, visibilityState);
}

async function scrollToElement(locator) {
  await waitUntil(async () => {
    await locator
      .page()
      .getByTestId('set-grid')
      .evaluate((grid) => grid.scrollBy(0, 600));
    return locator.isVisible();
  });
  await locator.scrollIntoViewIfNeeded();
}

/** Opens the Feed at a $90 card on its second page. Returns the card and its marketplace listing. */
async function openFeedAtLaterPage(title) {
  await app.server.addListings([{ title, priceCents: 9000 }]);
  const listing = app.server.marketplaces.ebay.answer.listings.at(-1);
  await app.server.addListings(Array(PAGE_SIZE).fill({}));
  const page = await openFeed();
  const card = getSetCard(page, title);
  await scrollToElement(card);
  return { page, card, listing };
}

async function addListingToOpenFeed(title, overrides) {
  await app.server.addListings(Array(PAGE_SIZE + 1).fill({}));
  const page = await openFeed();
  await app.server.addListings([{ title, ...overrides }]);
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
  await scrollToElement(endedTag);

  auction.auctionEndsAt = new Date(endTime + 4 * HOUR_MS).toISOString();
  await app.server.advanceClock(15 * MINUTE_MS);
  await page.clock.fastForward(MINUTE_MS);

  await endedTag.waitFor({ state: 'detached' });
  assert.match(await card.innerText(), /3h \d+m/);
});

test('a listing that is fetched days after it was posted is announced, and shown on top', async () => {
  const title = 'Ikegami TM20-17R CRT monitor';
  const { card, newSetsButton } = await addListingToOpenFeed(title, {
    listedAt: app.getServerTimeAfter(-3 * DAY_MS),
  });

  await newSetsButton.click();

  await card.waitFor();
  assert.match(await card.page().getByTestId('set-card').first().innerText(), /New[^]*Ikegami/);
});

test('a card on a later page takes a new price in place, within two requests', async () => {
  const { page, card, listing } = await openFeedAtLaterPage('Sharp Linytron CRT TV');
  listing.priceCents = 25000;
  await app.server.advanceClock(15 * MINUTE_MS);
  const expectedBox = await card.boundingBox();
  const requestedPaths = [];
  page.on('request', (request) => requestedPaths.push(new URL(request.url()).pathname));

  await page.clock.fastForward(MINUTE_MS);

  await card.getByText('$250').waitFor();
  assert.deepEqual(await card.boundingBox(), expectedBox);
  assert.ok(
    requestedPaths.filter((path) => path.includes('/sets')).length <= 2,
    String(requestedPaths),
  );
});

test('a card on a later page shows what Set Detail has just loaded', async () => {
  const title = 'Magnavox Odyssey CRT TV';
  const { page, card, listing } = await openFeedAtLaterPage(title);
  listing.priceCents = 4000;
  await app.server.advanceClock(15 * MINUTE_MS);

  await card.getByText(title).click();
  await page.getByTestId('set-summary').getByText('$40').waitFor();
  await getButton(page, 'Back').click();

  assert.match(await card.innerText(), /\$40/);
});

test('a price drop leaves a card with a shipping cost at its height', async () => {
  const title = 'Sony BVM-D24E1WU CRT monitor';
  await app.server.addListings([
    { title, priceCents: 1450050, shippingCents: 24500, shipsTo: ['US'] },
  ]);
  const page = await openFeed();
  const card = getSetCard(page, title);
  const expectedBox = await card.boundingBox();
  app.server.marketplaces.ebay.answer.listings.at(-1).priceCents = 1225075;
  await app.server.advanceClock(15 * MINUTE_MS);

  await page.clock.fastForward(MINUTE_MS);

  await card.getByText('$12,250.75').waitFor();
  assert.deepEqual(await card.boundingBox(), expectedBox);
});

test('a touch during the reload of an old Feed turns its new set into an announcement', async () => {
  const title = 'Panasonic CT-27SX12 CRT TV';
  await app.server.addListings(Array(PAGE_SIZE + 1).fill({}));
  const page = await openFeed();
  await setAppVisibility(page, 'hidden');
  await app.server.addListings([{ title }]);
  await page.clock.fastForward(HOUR_MS);
  const isFeedUrl = (url) => new URL(url).pathname.endsWith('/sets');
  let reloadRoute;
  await page.route(isFeedUrl, (route) => {
    reloadRoute = route;
  });
  await setAppVisibility(page, 'visible');
  await waitUntil(() => reloadRoute);

  await touchFeed(page);
  await getButton(page, '1 new set').waitFor();
  await reloadRoute.continue();

  assert.equal(await getSetCard(page, title).count(), 0);
});

test('a find that uploads while the Feed is touched is announced without a reload', async () => {
  const title = 'Curbside Trinitron';
  await app.server.addListings(Array(PAGE_SIZE + 1).fill({}));
  const { page } = await openSignedInPhone(app, { hasTouch: true });
  await goOffline(page);
  await openLogFind(page, title);
  await getTextbox(page, 'Postal code').fill('60614');
  await pressButton(page, 'Save find');
  await getDraftsBanner(page).waitFor();
  await touchFeed(page);

  await goOnline(page);

  await getButton(page, '1 new set').waitFor();
  assert.equal(await getSetCard(page, title).count(), 0);
});

test('a notice is shown for as long as the poll fails, and moves no card', async () => {
  await app.server.addListings([{}]);
  const page = await openFeed();
  const card = page.getByTestId('set-card').first();
  const notice = page.getByText("Can't update. These sets may have changed.");
  const expectedBox = await card.boundingBox();
  await page.route('**/sets/current*', (route) => route.fulfill({ status: 502 }), { times: 1 });

  await page.clock.fastForward(MINUTE_MS);
  await notice.waitFor();

  assert.deepEqual(await card.boundingBox(), expectedBox);
  await page.clock.fastForward(MINUTE_MS);
  await notice.waitFor({ state: 'detached' });
});
