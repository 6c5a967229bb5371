import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR_MS } from '@scanline-scout/common/durations.js';
import { logFind, uploadPhotos } from '../../support/finds.js';
import { fileReport, resolveReport } from '../../support/moderation.js';
import { startTestServer } from '../../support/testServer.js';

const PUBLIC_URL = 'https://scout.example';
const PHOTO_URL = 'https://marketplace.example/photo.jpg';

const server = await startTestServer({ environment: { PUBLIC_URL } });
after(() => server.close());

async function readPage(setId, client = server.guest) {
  const { status, headers, body } = await client.get(`/s/${setId}`);
  const html = body.toString();
  const tags = html.matchAll(/<meta property="og:(\w+)" content="([^"]*)">/g);
  const openGraph = Object.fromEntries(Array.from(tags, ([, name, value]) => [name, value]));
  return { status, headers, html, openGraph };
}

async function addAuction() {
  const auctionEndsAt = new Date(server.clock.now().getTime() + HOUR_MS).toISOString();
  const [setId] = await server.addListings([{ auctionEndsAt, priceCents: 99 }]);
  return setId;
}

test("a listing's preview has its photo, price, facts and town", async () => {
  const title = 'Sanyo 27 inch CRT TV with component';
  const [setId] = await server.addListings([
    { title, photos: [PHOTO_URL], priceCents: 8000, shipsTo: ['US'], shippingCents: 14500 },
  ]);

  const { openGraph } = await readPage(setId);

  assert.deepEqual(
    [openGraph.title, openGraph.image, openGraph.url],
    [title, PHOTO_URL, `${PUBLIC_URL}/s/${setId}`],
  );
  assert.match(openGraph.description, /^\$80 \+ \$145 shipping · 27″ · .*Component · Chicago, IL$/);
});

test("the page may load a marketplace's photo", async () => {
  const [setId] = await server.addListings([{ photos: [PHOTO_URL] }]);

  const { headers, html } = await readPage(setId);

  assert.ok(html.includes(`<img src="${PHOTO_URL}"`));
  assert.match(headers.get('content-security-policy'), /img-src 'self' https:/);
});

test("a find's preview has the absolute address of its photo", async () => {
  const user = await server.signUp();
  const find = await logFind(user, { photos: await uploadPhotos(user, 1) });

  const { openGraph } = await readPage(find.id);

  assert.equal(openGraph.image, `${PUBLIC_URL}/media/${find.photos[0]}`);
});

test("an auction's price is called a bid", async () => {
  const { openGraph } = await readPage(await addAuction());

  assert.match(openGraph.description, /^\$0\.99 \(current bid\)/);
});

test('an ended auction shows its ending in place of a price', async () => {
  const setId = await addAuction();
  server.clock.advanceBy(HOUR_MS);

  assert.match((await readPage(setId)).openGraph.description, /^Ended · /);
});

test("a collector's words stay text in the tags and the page", async () => {
  const find = await logFind(await server.signUp(), { title: '"><script>alert(1)</script>' });

  const { html, openGraph } = await readPage(find.id);

  assert.equal(openGraph.title, '&quot;&gt;&lt;script&gt;alert(1)&lt;/script&gt;');
  assert.doesNotMatch(html, /<script/);
});

test('a private set answers like a missing one, even to its owner', async () => {
  const owner = await server.signUp();
  const find = await logFind(owner, { kind: 'bought', isPrivate: true });

  const { status, html } = await readPage(find.id, owner);

  assert.deepEqual([status, html], [404, (await readPage('999999')).html]);
});

test('a hidden set answers like a missing one, even to its logger', async () => {
  const [logger, moderator] = [await server.signUp(), await server.signUpModerator()];
  const find = await logFind(logger);
  await resolveReport(moderator, await fileReport(moderator, 'set', find.id), 'hide');

  const { status, html } = await readPage(find.id, logger);

  assert.deepEqual([status, html], [404, (await readPage('999999')).html]);
});
