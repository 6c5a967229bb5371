import assert from 'node:assert/strict';
import { afterEach, beforeEach, describe, test } from 'node:test';
import { createQueryClient } from '../../app/service/queryClient.js';
import { getSetKey } from '../../app/service/setCache.js';
import { cacheSet, getFeedKey, removeCachedSet } from '../../app/service/sets.js';
import { createSet, createSetDetail } from './support/sets.js';

const FEED_KEY = getFeedKey({});
const FAVORITES_KEY = ['me', 'favorites'];
const COLLECTION_KEY = ['me', 'collection'];
const DETAIL_KEY = getSetKey('1');

let queryClient;

beforeEach(() => {
  queryClient = createQueryClient();
});
afterEach(() => queryClient.clear());

function createPages(set) {
  return {
    pages: [{ items: [createSet({ id: '2' })] }, { items: [set] }],
    pageParams: [null, 'a'],
  };
}

function storeCard(queryKey, overrides) {
  queryClient.setQueryData(queryKey, createPages(createSet(overrides)));
}

function readCard(queryKey) {
  return queryClient.getQueryData(queryKey).pages[1].items[0];
}

function fetchData(queryKey, data) {
  return queryClient.fetchQuery({ queryKey, queryFn: () => data, staleTime: 0 });
}

describe("a write's reply", () => {
  test('reaches every list, on any page', () => {
    const queryKeys = [FEED_KEY, FAVORITES_KEY, COLLECTION_KEY, ['sets', 'model', '7']];
    queryKeys.forEach((queryKey) => storeCard(queryKey));

    cacheSet(queryClient, createSetDetail({ priceCents: 5500, version: 2 }));

    assert.deepEqual(
      queryKeys.map((queryKey) => readCard(queryKey).priceCents),
      [5500, 5500, 5500, 5500],
    );
  });

  test('is saved for offline use although its set was never opened', () => {
    cacheSet(queryClient, createSetDetail());

    assert.equal(queryClient.getQueryCache().find({ queryKey: DETAIL_KEY }).meta.persist, true);
  });

  test('reaches a detail that is cached under the id of a merged set', () => {
    queryClient.setQueryData(getSetKey('9'), createSetDetail());

    cacheSet(queryClient, createSetDetail({ title: 'Corrected' }));

    assert.equal(queryClient.getQueryData(getSetKey('9')).title, 'Corrected');
  });

  test('removes the photos after the second from the detail', () => {
    queryClient.setQueryData(DETAIL_KEY, createSetDetail({ photos: ['a', 'b', 'c'] }));

    cacheSet(queryClient, createSetDetail({ photos: ['a', 'b'] }));

    assert.deepEqual(queryClient.getQueryData(DETAIL_KEY).photos, ['a', 'b']);
  });

  test('adds no private field to a public list', () => {
    storeCard(FEED_KEY);

    cacheSet(queryClient, createSetDetail({ ownFind: { location: { lat: 41.92345 } } }));

    assert.equal('ownFind' in readCard(FEED_KEY), false);
  });

  test("keeps a list's distance, which the reply lacks", () => {
    storeCard(FEED_KEY, { distanceMi: 12 });

    cacheSet(queryClient, createSetDetail());

    assert.equal(readCard(FEED_KEY).distanceMi, 12);
  });

  test("keeps the owner's own photos in My Collection", () => {
    storeCard(COLLECTION_KEY, { photos: ['own'] });

    cacheSet(queryClient, createSetDetail({ photos: ['seller'] }));

    assert.deepEqual(readCard(COLLECTION_KEY).photos, ['own']);
  });

  test('marks a set that became private as removed in public lists only', () => {
    storeCard(FEED_KEY);
    storeCard(COLLECTION_KEY);

    cacheSet(queryClient, createSetDetail({ visibility: 'private', version: 2 }));

    assert.deepEqual(
      [readCard(FEED_KEY).isRemoved, readCard(COLLECTION_KEY).isRemoved],
      [true, undefined],
    );
  });

  test('leaves an invalidated list invalidated', async () => {
    storeCard(FEED_KEY);
    await queryClient.invalidateQueries({ queryKey: FEED_KEY });

    cacheSet(queryClient, createSetDetail({ title: 'Corrected' }));

    assert.equal(queryClient.getQueryState(FEED_KEY).isInvalidated, true);
  });

  test('outlasts an older detail that was in flight', async () => {
    const slowReply = new Promise((resolve) => setImmediate(resolve, createSetDetail()));
    const fetching = queryClient.prefetchQuery({ queryKey: DETAIL_KEY, queryFn: () => slowReply });

    cacheSet(queryClient, createSetDetail({ priceCents: 5500, version: 2 }));
    await Promise.all([fetching, slowReply]);

    assert.equal(queryClient.getQueryData(DETAIL_KEY).priceCents, 5500);
  });

  test('corrects an older list that arrives after it', async () => {
    cacheSet(queryClient, createSetDetail({ priceCents: 5500, version: 2 }));

    await fetchData(FEED_KEY, createPages(createSet()));

    assert.equal(readCard(FEED_KEY).priceCents, 5500);
  });

  test('does not replace a newer version', () => {
    cacheSet(queryClient, createSetDetail({ priceCents: 5500, version: 3 }));

    cacheSet(queryClient, createSetDetail({ priceCents: 4000, version: 2 }));

    assert.equal(queryClient.getQueryData(DETAIL_KEY).priceCents, 5500);
  });
});

describe("a read's reply", () => {
  test('for a detail updates a card past the first page', async () => {
    storeCard(FEED_KEY);

    await fetchData(DETAIL_KEY, createSetDetail({ status: 'sold', version: 2 }));

    assert.equal(readCard(FEED_KEY).status, 'sold');
  });

  test("for a list updates the detail, and keeps the detail's further photos", async () => {
    queryClient.setQueryData(DETAIL_KEY, createSetDetail({ photos: ['a', 'b', 'c'] }));

    await fetchData(FEED_KEY, createPages(createSet({ priceCents: 8000, photos: ['a', 'b'] })));

    const { priceCents, photos } = queryClient.getQueryData(DETAIL_KEY);
    assert.deepEqual([priceCents, photos], [8000, ['a', 'b', 'c']]);
  });

  test("with another model drops the detail's old model", async () => {
    queryClient.setQueryData(DETAIL_KEY, createSetDetail({ modelId: '7', model: { id: '7' } }));

    await fetchData(FEED_KEY, createPages(createSet({ modelId: '8' })));

    const { modelId, model } = queryClient.getQueryData(DETAIL_KEY);
    assert.deepEqual([modelId, model], ['8', undefined]);
  });
});

test('a deleted set leaves its lists and loses its detail', () => {
  storeCard(FEED_KEY);
  cacheSet(queryClient, createSetDetail());

  removeCachedSet(queryClient, '1');

  assert.deepEqual(
    [readCard(FEED_KEY), queryClient.getQueryData(DETAIL_KEY)],
    [undefined, undefined],
  );
});
