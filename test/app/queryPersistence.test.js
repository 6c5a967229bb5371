import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { PERSISTED_QUERY_OPTIONS, createQueryClient } from '../../app/service/queryClient.js';
import {
  MAX_QUERIES_PER_RESOURCE,
  QUERY_CACHE_KEY,
  createPersistOptions,
} from '../../app/service/queryPersistence.js';
import { removePrivateQueries } from '../../app/service/session/privateQueries.js';
import { createMemoryStorage } from './support/memoryStorage.js';
import { createSet } from './support/sets.js';

const FAVORITES_KEY = ['me', 'favorites'];
const SEARCH_COUNT = 100;
// The title's characters take three bytes each, so a limit counted in characters would fail.
const LARGE_PAGE = {
  items: Array(30).fill(createSet({ title: 'テ'.repeat(200) })),
  nextPage: 'cursor',
};

function cachePages(queryClient, queryKey, pageCount = 1) {
  return queryClient.prefetchInfiniteQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey,
    queryFn: () => LARGE_PAGE,
    initialPageParam: null,
    getNextPageParam: (page) => page.nextPage,
    pages: pageCount,
  });
}

function cacheSetDetail(queryClient, setId, queryFn) {
  return queryClient.prefetchQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: ['set', setId],
    queryFn,
    staleTime: 0,
  });
}

async function cacheManySearches(queryClient) {
  for (let index = 0; index < SEARCH_COUNT; index += 1) {
    await cachePages(queryClient, ['sets', { query: `search ${index}` }]);
  }
}

async function saveCache(queryClient) {
  const storage = createMemoryStorage();
  await persistQueryClientSave({ queryClient, ...createPersistOptions(storage) });
  return storage;
}

async function saveAndRestoreCache(queryClient) {
  const restoredClient = createQueryClient();
  const storage = await saveCache(queryClient);
  await persistQueryClientRestore({
    queryClient: restoredClient,
    ...createPersistOptions(storage),
  });
  return restoredClient;
}

test('the saved cache stays under 1 MB after many searches', async () => {
  const queryClient = createQueryClient();
  await cacheManySearches(queryClient);

  const storage = await saveCache(queryClient);

  const byteCount = Buffer.byteLength(await storage.getItem(QUERY_CACHE_KEY));
  assert.ok(byteCount > 500_000 && byteCount < 1_000_000, `byteCount=${byteCount}`);
});

test('newer searches do not evict the favorites', async () => {
  const queryClient = createQueryClient();
  await cachePages(queryClient, FAVORITES_KEY);
  queryClient.setQueryData(FAVORITES_KEY, (data) => data, { updatedAt: 1 });
  await cacheManySearches(queryClient);

  const restoredClient = await saveAndRestoreCache(queryClient);

  assert.deepEqual(restoredClient.getQueryData(FAVORITES_KEY).pages, [LARGE_PAGE]);
});

test('only the first page of a list is saved', async () => {
  const queryClient = createQueryClient();
  await cachePages(queryClient, ['sets'], 3);

  const restoredClient = await saveAndRestoreCache(queryClient);

  assert.equal(restoredClient.getQueryData(['sets']).pages.length, 1);
});

test('a failed refetch keeps the last good page saved', async () => {
  const queryClient = createQueryClient();
  await cachePages(queryClient, ['sets']);
  await queryClient.prefetchInfiniteQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: ['sets'],
    queryFn: () => Promise.reject(new Error('Connection refused')),
    staleTime: 0,
  });

  const restoredClient = await saveAndRestoreCache(queryClient);

  assert.deepEqual(restoredClient.getQueryData(['sets']).pages, [LARGE_PAGE]);
});

test('a list that is not opened survives a second restart', async () => {
  const queryClient = createQueryClient();
  await cachePages(queryClient, FAVORITES_KEY);

  const restoredClient = await saveAndRestoreCache(await saveAndRestoreCache(queryClient));

  assert.deepEqual(restoredClient.getQueryData(FAVORITES_KEY).pages, [LARGE_PAGE]);
});

test('the number of saved set details is limited', async () => {
  const queryClient = createQueryClient();
  for (let index = 0; index <= MAX_QUERIES_PER_RESOURCE; index += 1) {
    await cacheSetDetail(queryClient, String(index), () => createSet());
  }

  const restoredClient = await saveAndRestoreCache(queryClient);

  assert.equal(restoredClient.getQueryCache().getAll().length, MAX_QUERIES_PER_RESOURCE);
});

test('a set that the server has removed is not saved', async () => {
  const queryClient = createQueryClient();
  await cacheSetDetail(queryClient, '1', () => createSet());
  await cacheSetDetail(queryClient, '1', () => Promise.reject({ status: 404 }));

  const restoredClient = await saveAndRestoreCache(queryClient);

  assert.equal(restoredClient.getQueryData(['set', '1']), undefined);
});

for (const privateField of ['ownFind', 'collectionItem']) {
  test(`a guest's launch drops a saved set that has ${privateField}`, async () => {
    const queryClient = createQueryClient();
    await cacheSetDetail(queryClient, '1', () => createSet({ [privateField]: {} }));
    const restoredClient = await saveAndRestoreCache(queryClient);

    removePrivateQueries(restoredClient);

    assert.equal(restoredClient.getQueryData(['set', '1']), undefined);
  });
}

test('a query without meta.persist is not saved', async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(['me', 'messages'], ['private']);

  const restoredClient = await saveAndRestoreCache(queryClient);

  assert.equal(restoredClient.getQueryData(['me', 'messages']), undefined);
});
