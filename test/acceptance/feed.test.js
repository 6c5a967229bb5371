import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { DAY_MS, HOUR_MS } from '@scanline-scout/common/durations.js';
import Fastify from 'fastify';
import { renderPhoto } from '../../dev/samples/photos/renderPhoto.js';
import { getButton, pressButton } from './support/controls.js';
import { getSetCard, waitForOfflineCache } from './support/feed.js';
import { goOffline, restartApp } from './support/phone.js';
import { setUpTestApp } from './support/testApp.js';

const app = setUpTestApp();
const photoServer = Fastify({ forceCloseConnections: true });
let photoUrl;

before(async () => {
  const photo = await renderPhoto({ design: 'broadcast', brand: 'Sony', seed: 1 });
  photoServer.get('/photo.jpg', (_request, reply) => reply.type('image/jpeg').send(photo));
  photoUrl = `${await photoServer.listen({ host: '127.0.0.1', port: 0 })}/photo.jpg`;
});

after(() => photoServer.close());

/** Caches a Feed with `listings`, then relaunches the app offline `elapsedMs` later. */
async function relaunchOffline(listings, elapsedMs = 0) {
  await app.server.addListings(listings);
  const page = await app.openPhone();
  await waitForOfflineCache(page, listings[0].title);
  await goOffline(page);
  await page.clock.setSystemTime(Date.now() + elapsedMs);
  await restartApp(page);
  await getSetCard(page, listings[0].title).waitFor();
  return page;
}

test('acceptance 1: a guest sees listings with photo, price and marketplace, and no sign-in prompt', async () => {
  const title = 'Sony PVM-20M2U CRT monitor';
  await app.server.addListings([{ title, priceCents: 62500, photos: [photoUrl] }], 'reverb');

  const page = await app.openPhone();

  const card = getSetCard(page, title);
  await card.getByText('Reverb', { exact: true }).waitFor();
  const photoWidth = await card.locator('img').evaluate(async (image) => {
    await image.decode();
    return image.naturalWidth;
  });
  assert.ok(photoWidth > 0);
  assert.match(await card.innerText(), /\$625/);
  assert.equal(await page.getByText(/sign in/i).count(), 0);
});

test('acceptance 5: an ended auction is marked, then leaves the Feed after 24 hours', async () => {
  const auction = {
    title: 'JVC TM-H150CG CRT monitor',
    auctionEndsAt: app.getServerTimeAfter(HOUR_MS),
  };
  const liveListing = { title: 'Toshiba 14AF43 CRT TV' };
  await app.server.addListings([auction, liveListing]);
  await app.server.advanceClock(HOUR_MS);
  const page = await app.openPhone();
  await getSetCard(page, auction.title).getByText('Ended', { exact: true }).waitFor();

  await app.server.advanceClock(DAY_MS);
  await restartApp(page);

  await getSetCard(page, liveListing.title).getByText('1d ago').waitFor();
  assert.equal(await getSetCard(page, auction.title).count(), 0);
});

test('the cached Feed shows under the Offline banner after a restart', async () => {
  const page = await relaunchOffline([{ title: 'Commodore 1702 CRT monitor' }]);

  assert.ok(await page.getByText('Offline', { exact: true }).isVisible());
});

test('a day-old cache marks a finished auction as ended', async () => {
  const auction = {
    title: 'Ikegami TM20-90RH CRT monitor',
    auctionEndsAt: app.getServerTimeAfter(2 * HOUR_MS),
  };

  const page = await relaunchOffline([auction], DAY_MS);

  assert.match(await getSetCard(page, auction.title).innerText(), /Ended/);
});

test('a two-day-old cache omits an auction that ended more than 24 hours ago', async () => {
  const auction = {
    title: 'Sharp 13N-M100 CRT TV',
    auctionEndsAt: app.getServerTimeAfter(2 * HOUR_MS),
  };

  const page = await relaunchOffline([{ title: 'Zenith System 3 CRT TV' }, auction], 2 * DAY_MS);

  assert.equal(await getSetCard(page, auction.title).count(), 0);
});

test('Set Detail shows a price drop in the history', async () => {
  const title = 'Panasonic CT-27SL14 CRT TV';
  await app.server.addListings([{ title, priceCents: 25000 }]);
  app.server.marketplaces.ebay.answer.listings.at(-1).priceCents = 21000;
  await app.server.advanceClock(HOUR_MS);
  const page = await app.openPhone();

  await getSetCard(page, title).click();

  await page.getByText('Price dropped').waitFor();
  assert.match(await page.getByTestId('set-detail').innerText(), /\$250 → \$210/);
});

test('the full-screen viewer pages to the last photo', async () => {
  const [setId] = await app.server.addListings([{ photos: [photoUrl, `${photoUrl}?back`] }]);
  const page = await app.openPhone({ path: `/sets/${setId}` });
  await pressButton(page, 'Open photo 1 of 2');
  const nextButton = getButton(page, 'Next photo');

  await nextButton.click();

  await page.getByText('2 of 2').waitFor();
  assert.ok(await nextButton.isDisabled());
});
