import { createHttpClient } from '../core/httpClient.js';
import { createInvalidResponseError, isNotFoundError } from '../core/marketplaceError.js';
import { fetchSearchPages, removeDuplicateListings } from '../core/pagination.js';
import { removeCrossPosts } from './crossPosts.js';
import { normalizePost, readState } from './normalize.js';
import { readSettings } from './settings.js';

const PAGE_SIZE = 100;
const MAX_RESULT_COUNT = 1000;
// The API answers 429 above 2 requests per second.
const MIN_REQUEST_INTERVAL_MS = 600;

function readApiError({ error }) {
  return error ? { message: error } : null;
}

export function createAdapter(environment, httpOptions = {}) {
  const { baseUrl, apiKey, centers, radiusMeters, queries } = readSettings(environment);
  const httpClient = createHttpClient({
    baseUrl,
    readApiError,
    secrets: [apiKey],
    minIntervalMs: MIN_REQUEST_INTERVAL_MS,
    ...httpOptions,
  });

  function requestWithKey(path, query, context) {
    const url = httpClient.buildUrl(path, { ...query, api_key: apiKey });
    return httpClient.requestJson({ url }, context);
  }

  async function fetchPage({ center, query, page }, context) {
    const parameters = {
      search: query,
      types: 'offer',
      sources: 'trashnothing,open_archive_groups',
      latitude: center.lat,
      longitude: center.lng,
      radius: radiusMeters,
      sort_by: 'date',
      per_page: PAGE_SIZE,
      page,
    };
    const body = await requestWithKey('/posts/search', parameters, context);
    if (!Array.isArray(body.posts)) {
      throw createInvalidResponseError('Trash Nothing search response has no posts array');
    }
    const hasNextPage = page < body.num_pages && page * PAGE_SIZE < MAX_RESULT_COUNT;
    return {
      items: body.posts.map((post) => ({ post, country: center.country })),
      nextCursor: hasNextPage ? { center, query, page: page + 1 } : null,
      isTruncated: body.num_posts >= MAX_RESULT_COUNT,
    };
  }

  async function fetchListings(context) {
    const { items, complete } = await fetchSearchPages({
      firstCursors: queries.flatMap((query) =>
        centers.map((center) => ({ center, query, page: 1 })),
      ),
      fetchPage: (cursor) => fetchPage(cursor, context),
      budget: context.budget,
    });
    const listings = removeCrossPosts(items).map(({ post, country }) =>
      normalizePost(post, country, Date.now()),
    );
    return { listings: removeDuplicateListings(listings), complete };
  }

  /** Returns only the state: a search result already has every other field. */
  async function fetchDetail(externalId, context) {
    let post;
    try {
      post = await requestWithKey(`/posts/${encodeURIComponent(externalId)}`, {}, context);
    } catch (error) {
      // 403 means that the post is no longer public. An invalid key gets 401.
      if (isNotFoundError(error) || error.statusCode === 403) {
        return { externalId, state: 'ended' };
      }
      throw error;
    }
    if (!post.post_id) {
      throw createInvalidResponseError(`Trash Nothing post ${externalId} has no post_id`);
    }
    return { externalId, state: readState(post, Date.now()) };
  }

  return {
    name: 'trashnothing',
    label: 'Trash Nothing',
    attribution: 'Free offers come from Trash Nothing (trashnothing.com).',
    // Trash Nothing publishes no daily quota. This one allows 100 requests per cycle.
    dailyQuota: 9600,
    fetchListings,
    fetchDetail,
  };
}
