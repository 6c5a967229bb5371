import { MINUTE_MS } from '@scanline-scout/common/durations.js';
import { apiClient } from './apiClient.js';
import { PERSISTED_QUERY_OPTIONS } from './queryClient.js';

const FILE_TIMEOUT_MS = 2 * MINUTE_MS;
const BYTE_ORDER_MARK = '\ufeff';

function createPageFetcher(path, params) {
  return async ({ page, signal }) => {
    const { data } = await apiClient.get(path, { params: { ...params, page }, signal });
    return data;
  };
}

/** Options for `usePagedQuery`. Only the whole collection is kept for offline use. */
export function getCollectionQueryOptions(query) {
  const fetchPage = createPageFetcher('/collection', { query });
  return query
    ? { queryKey: ['me', 'collection', 'search', query], fetchPage }
    : { queryKey: ['me', 'collection'], fetchPage, ...PERSISTED_QUERY_OPTIONS };
}

export const OWN_FINDS_QUERY_OPTIONS = {
  queryKey: ['me', 'finds'],
  fetchPage: createPageFetcher('/finds'),
  ...PERSISTED_QUERY_OPTIONS,
};

export async function saveCollectionItem(setId, item, config) {
  const { data } = await apiClient.put(`/collection/${setId}`, item, config);
  return data;
}

export async function removeFromCollection(setId) {
  await apiClient.delete(`/collection/${setId}`);
}

export async function recordSale(setId, date) {
  await apiClient.post(`/collection/${setId}/sale`, { date });
}

export async function fetchCollectionCsv() {
  const { data } = await apiClient.get('/collection/export', { timeout: FILE_TIMEOUT_MS });
  // Decoding the reply may drop the mark that tells Excel the encoding.
  return BYTE_ORDER_MARK + data.replace(BYTE_ORDER_MARK, '');
}

/** Sends `file`, a result of `documents.pickCsvFile`, with the import options `params`. */
export async function sendCollectionFile(file, params) {
  const form = new FormData();
  form.append('file', file.part);
  const { data } = await apiClient.post('/collection/import', form, {
    params,
    timeout: FILE_TIMEOUT_MS,
  });
  return data;
}
