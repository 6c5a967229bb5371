import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@scanline-scout/common/durations.js';
import {
  listEventKinds,
  logFind,
  readCollection,
  readSet,
  readVisibility,
  uploadPhotos,
} from '../../support/finds.js';
import { findQueueItem, flagDuplicate, mergeSets, postAction } from '../../support/moderation.js';
import { setUpModeration } from './support.js';

const fixture = setUpModeration();

const PORTLAND = { country: 'US', postalCode: '04101' };

/** Applies `changes` to the listing `index` from the end of eBay's answer, and ingests it. */
async function updateListing(index, changes) {
  Object.assign(fixture.server.marketplaces.ebay.answer.listings.at(index), changes);
  await fixture.server.advanceClock(15 * MINUTE_MS);
}

test('a set ships while any of its live listings does', async () => {
  const { server, moderator } = fixture;
  const [pickupId, shippingId] = await server.addListings([{ shipsTo: [] }, { shipsTo: ['US'] }]);

  await mergeSets(moderator, shippingId, pickupId);

  const { items } = (await server.guest.get('/sets', { ...PORTLAND, shipsToMe: true })).body;
  assert.deepEqual(
    items.map((set) => set.id),
    [pickupId],
  );
  const { listings } = await readSet(server.guest, pickupId);
  assert.deepEqual(
    listings.map((listing) => listing.shipsTo),
    [[], ['US']],
  );
});

test('a set follows its live listing when the other ends', async () => {
  const { server, moderator } = fixture;
  const liveListing = { title: 'Magnavox CRT television', location: PORTLAND };
  const [survivorId, liveId] = await server.addListings([{}, liveListing]);
  await mergeSets(moderator, liveId, survivorId);

  await updateListing(-2, { state: 'ended' });

  const set = await readSet(server.guest, survivorId);
  assert.deepEqual([set.title, set.locality], [liveListing.title, 'Portland, ME']);
  assert.equal((await readVisibility(server.guest, set)).isInFeed, true);
});

test('an ended auction that proves sold after a merge has one ending', async () => {
  const { server, moderator } = fixture;
  const auctionEndsAt = new Date(server.clock.now().getTime() + HOUR_MS).toISOString();
  const [auctionId] = await server.addListings([{ auctionEndsAt }]);
  await server.advanceClock(2 * HOUR_MS);
  const [newerId] = await server.addListings([{ title: 'Sharp CRT TV' }]);
  await mergeSets(moderator, auctionId, newerId);

  await updateListing(-2, { state: 'sold' });

  assert.deepEqual(listEventKinds(await readSet(server.guest, newerId)), [
    'listed',
    'sold',
    'listed',
  ]);
});

test('a bought find that is merged with its long-ended listing stays as it was', async () => {
  const { server, moderator, author, setId } = fixture;
  await updateListing(-1, { state: 'sold' });
  await server.advanceClock(5 * DAY_MS);
  const find = await logFind(author, {
    kind: 'bought',
    title: 'prized',
    photos: await uploadPhotos(author, 1),
  });

  await mergeSets(moderator, find.id, setId);

  const set = await readSet(server.guest, find.id);
  assert.deepEqual([set.status, set.photos, set.logger], ['owned', find.photos, find.logger]);
  assert.deepEqual(await readVisibility(server.guest, set), { isInFeed: true, isOnMap: true });
});

describe('in either direction', () => {
  const describeSet = ({ title, locality, photos }) => ({ title, locality, photos });

  for (const isReversed of [false, true]) {
    const mergePair = (first, second) =>
      mergeSets(fixture.moderator, ...(isReversed ? [second.id, first.id] : [first.id, second.id]));

    test(`the owner's record wins (isReversed=${isReversed})`, async () => {
      const { author, reporter } = fixture;
      const spotted = await logFind(reporter, {
        location: PORTLAND,
        photos: await uploadPhotos(reporter, 1),
      });
      const owned = await logFind(author, {
        kind: 'bought',
        title: 'Mine',
        photos: await uploadPhotos(author, 1),
      });

      await mergePair(owned, spotted);

      assert.deepEqual(describeSet(await readSet(reporter, spotted.id)), describeSet(owned));
    });

    test(`else the oldest with photos wins (isReversed=${isReversed})`, async () => {
      const { author, reporter } = fixture;
      const bare = await logFind(reporter, { location: PORTLAND });
      const pictured = await logFind(author, {
        title: 'Zenith',
        photos: await uploadPhotos(author, 1),
      });

      await mergePair(pictured, bare);

      assert.deepEqual(describeSet(await readSet(reporter, bare.id)), describeSet(pictured));
    });
  }
});

test('the queue shows the result before the merge', async () => {
  const { author, reporter, moderator } = fixture;
  const owned = await logFind(author, {
    kind: 'bought',
    title: 'Mine',
    photos: await uploadPhotos(author, 1),
  });
  const report = await flagDuplicate(reporter, owned.id, (await logFind(reporter)).id);

  const { result } = (await findQueueItem(moderator, report)).mergePreview;

  assert.deepEqual([result.title, result.photos, result.status], ['Mine', owned.photos, 'owned']);
});

test('an owner of both sets keeps both purchases', async () => {
  const { author, moderator } = fixture;
  const first = await logFind(author, { kind: 'bought', pricePaidCents: 32_500 });
  const second = await logFind(author, { kind: 'bought', pricePaidCents: 39_000 });

  await mergeSets(moderator, second.id, first.id);

  const { pricePaidCents, otherPurchases } = (await readSet(author, first.id)).collectionItem;
  assert.deepEqual([pricePaidCents, otherPurchases[0].pricePaidCents], [32_500, 39_000]);
  assert.equal((await readCollection(author)).totals[0].totalCents, 71_500);
});

test('removing the item of two merged finds leaves the set spotted', async () => {
  const { author, reporter, moderator } = fixture;
  const finds = [await logFind(reporter), await logFind(reporter)];
  await Promise.all(finds.map(({ id }) => author.put(`/collection/${id}`)));
  await mergeSets(moderator, finds[1].id, finds[0].id);

  await author.delete(`/collection/${finds[0].id}`);

  const set = await readSet(author, finds[0].id);
  assert.deepEqual([set.status, listEventKinds(set)], ['spotted', ['logged', 'logged']]);
});

test("a merge and the deletion of its logger's account both succeed", async () => {
  const { server, reporter, moderator } = fixture;
  for (let attempt = 0; attempt < 15; attempt += 1) {
    const logger = await server.signUp();
    const [original, duplicate] = [
      await logFind(reporter),
      await logFind(logger, { kind: 'bought' }),
    ];
    const report = await flagDuplicate(logger, duplicate.id, original.id);

    const replies = await Promise.all([
      postAction(moderator, report, 'merge'),
      logger.delete('/me'),
    ]);

    assert.deepEqual(
      replies.map((reply) => reply.status),
      [204, 204],
    );
  }
});

test('"Only me" covers both of a logger\'s merged finds', async () => {
  const { server, author, moderator } = fixture;
  const spotted = await logFind(author);
  const bought = await logFind(author, { kind: 'bought' });
  await mergeSets(moderator, bought.id, spotted.id);

  await author.patch(`/sets/${spotted.id}`, { kind: 'bought', isPrivate: true });

  assert.equal((await server.guest.get(`/sets/${spotted.id}`)).status, 404);
});

test("a correction of a merged set's model survives a further merge", async () => {
  const { server, author, reporter, moderator } = fixture;
  const [wrongModel, model] = (await server.guest.get('/models', { query: 'PVM' })).body.items;
  const leading = await logFind(author, { modelId: wrongModel.id });
  const survivor = await logFind(reporter);
  await mergeSets(moderator, leading.id, survivor.id);
  await author.patch(`/sets/${survivor.id}`, { modelId: model.id });

  await mergeSets(moderator, (await logFind(reporter)).id, survivor.id);

  assert.equal((await readSet(server.guest, survivor.id)).modelId, model.id);
});
