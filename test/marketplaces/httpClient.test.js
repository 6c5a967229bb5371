import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { DAY_MS } from '@scanline-scout/common/durations.js';
import { createHttpClient } from '../../marketplaces/core/httpClient.js';
import { parseRetryAfterMs } from '../../marketplaces/core/rateLimiter.js';
import {
  createJsonHandler,
  createRedirectHandler,
  createSequenceHandler,
  startLocalServer,
} from './support/localServer.js';
import { createContext, NO_DELAY_HTTP_OPTIONS } from './support/startAdapter.js';

// Delays are checked only against a lower bound, which a slow machine cannot violate.
const TIMER_TOLERANCE_MS = 20;

async function startClient(t, handleRequest, httpOptions) {
  const { origin, requests } = await startLocalServer(t, handleRequest);
  const client = createHttpClient({
    baseUrl: origin,
    readApiError: (body) => body.error,
    ...NO_DELAY_HTTP_OPTIONS,
    ...httpOptions,
  });
  const getItems = (context = createContext()) =>
    client.requestJson({ url: client.buildUrl('/items', { key: 'value' }) }, context);
  return { getItems, requests };
}

const NOW_MS = Date.parse('2026-03-01T12:00:00Z');
for (const [header, expectedMs] of [
  ['120', 120_000],
  ['Sun, 01 Mar 2026 12:00:30 GMT', 30_000],
  ['Sun, 01 Mar 2026 11:00:00 GMT', 0],
  ['99999999999999999999', DAY_MS],
  ['soon', 0],
  [null, 0],
]) {
  test(`Retry-After ${header} is a delay of ${expectedMs} ms`, () => {
    assert.equal(parseRetryAfterMs(header, NOW_MS), expectedMs);
  });
}

test('a retry waits for Retry-After', async (t) => {
  const handler = createSequenceHandler(
    createJsonHandler({}, 429, { 'retry-after': '1' }),
    createJsonHandler({}),
  );
  const { getItems } = await startClient(t, handler);
  const startMs = Date.now();
  await getItems();
  assert.ok(Date.now() - startMs >= 1000 - TIMER_TOLERANCE_MS);
});

test('concurrent requests are spaced by minIntervalMs', async (t) => {
  const { getItems } = await startClient(t, createJsonHandler({}), { minIntervalMs: 150 });
  const startMs = Date.now();
  await Promise.all([getItems(), getItems(), getItems()]);
  assert.ok(Date.now() - startMs >= 300 - TIMER_TOLERANCE_MS);
});

test('every attempt spends budget', async (t) => {
  const { getItems, requests } = await startClient(t, createJsonHandler({}, 500));
  const context = createContext();
  await assert.rejects(getItems(context));
  assert.equal(context.budget.getSpentCount(), requests.length);
});

test('a failure that exhausts the budget is reported as that failure', async (t) => {
  const { getItems } = await startClient(t, createJsonHandler({}, 500));
  await assert.rejects(getItems(createContext(1)), { statusCode: 500 });
});

test('a client error is not retried', async (t) => {
  const { getItems, requests } = await startClient(t, createJsonHandler({}, 400));
  await assert.rejects(getItems());
  assert.equal(requests.length, 1);
});

test('an error message has the path and the API text, without query or NUL', async (t) => {
  const body = { error: { code: 7, message: 'Bad\u0000\nrequest' } };
  const { getItems } = await startClient(t, createJsonHandler(body, 400));
  await assert.rejects(getItems(), { message: 'GET /items failed: HTTP 400: 7: Bad request' });
});

test('the size limit applies to the decompressed body', async (t) => {
  const compressedBody = gzipSync(JSON.stringify({ padding: 'x'.repeat(100_000) }));
  const sendGzip = (_request, response) =>
    response.writeHead(200, { 'content-encoding': 'gzip' }).end(compressedBody);
  const { getItems } = await startClient(t, sendGzip, { maxBodyBytes: 10_000 });
  await assert.rejects(getItems(), { code: 'body_too_large' });
});

test('a body with a byte order mark parses', async (t) => {
  const { getItems } = await startClient(t, (_request, response) => response.end('\ufeff{"a":1}'));
  assert.deepEqual(await getItems(), { a: 1 });
});

test('a redirect on the configured origin is followed', async (t) => {
  const handler = createSequenceHandler(createRedirectHandler('/moved'), createJsonHandler({}));
  const { getItems, requests } = await startClient(t, handler);
  await getItems();
  assert.equal(requests[1].url.pathname, '/moved');
});

test('a redirect loop fails', async (t) => {
  const { getItems } = await startClient(t, createRedirectHandler('/items'));
  await assert.rejects(getItems(), { code: 'redirect_refused' });
});

test('allowsCrossOriginRedirect permits no other URL scheme', async (t) => {
  const handler = createRedirectHandler('data:application/json,{}');
  const { getItems } = await startClient(t, handler, { allowsCrossOriginRedirect: true });
  await assert.rejects(getItems(), { code: 'redirect_refused' });
});

test('resolveLink rejects links that only resemble the configured origin', () => {
  const client = createHttpClient({ baseUrl: 'https://api.example/v1' });
  const links = [
    'https://api.example.other.example/v1',
    'https://api.example@other.example/v1',
    'https://api.example:8443/v1',
    'http://api.example/v1',
    '//other.example/v1',
    'https://',
    42,
  ];
  assert.deepEqual(links.filter(client.resolveLink), []);
});
