import { readNonNegativeInteger } from '../core/fields.js';
import { createHttpClient } from '../core/httpClient.js';
import { createInvalidResponseError, isNotFoundError } from '../core/marketplaceError.js';
import { sweepSearches } from '../core/sweepSearches.js';
import { findCrossPostIds } from './crossPosts.js';
import { normalizePost, readState } from './normalize.js';
import { readSettings } from './settings.js';

const PAGE_SIZE = 100;
const MAX_RESULT_COUNT = 1000;
// The API answers 429 above 2 requests per second.
const MIN_REQUEST_INTERVAL_MS = 600;
// 403 means that the post is no longer public. An invalid key gets 401.
const REMOVED_POST_STATUS_CODES = [403, 404, 410];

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

  async function fetchPosts({ center, query }, page, context) {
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
    if (!Array.isArray(body.posts) || readNonNegativeInteger(body.num_posts) === null) {
      throw createInvalidResponseError('Trash Nothing search response lacks posts or num_posts');
    }
    return body;
  }

  async function fetchListings(context) {
    const posts = [];
    async function fetchPage(search, { cursor }) {
      const page = cursor ?? 1;
      const body = await fetchPosts(search, page, context);
      posts.push(...body.posts);
      const hasNextPage = page < body.num_pages && page * PAGE_SIZE < MAX_RESULT_COUNT;
      const endsEarly = !hasNextPage && (page - 1) * PAGE_SIZE + body.posts.length < body.num_posts;
      return {
        listings: body.posts.map((post) => normalizePost(post, search.center.country, Date.now())),
        matchCount: body.num_posts,
        nextCursor: hasNextPage ? page + 1 : null,
        isTruncated: endsEarly || body.num_posts >= MAX_RESULT_COUNT,
      };
    }
    const searches = queries.flatMap((query) =>
      centers.map((center) => ({ key: `${query} at ${center.lat},${center.lng}`, center, query })),
    );
    const { listings, ...progress } = await sweepSearches({ searches, fetchPage }, context);
    const crossPostIds = findCrossPostIds(posts);
    return {
      listings: listings.filter(({ externalId }) => !crossPostIds.has(externalId)),
      ...progress,
    };
  }

  /** Returns only the state: a search result already has every other field. */
  async function fetchDetail(externalId, context) {
    let post;
    try {
      post = await requestWithKey(`/posts/${encodeURIComponent(externalId)}`, {}, context);
    } catch (error) {
      if (isNotFoundError(error, REMOVED_POST_STATUS_CODES)) {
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
