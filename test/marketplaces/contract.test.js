import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { inspect } from 'node:util';
import { MAX_ATTEMPT_COUNT } from '../../marketplaces/core/httpClient.js';
import { ebayFixture } from './fixtures/ebay.js';
import { gsaFixture } from './fixtures/gsa.js';
import { reverbFixture } from './fixtures/reverb.js';
import { trashNothingFixture } from './fixtures/trashNothing.js';
import {
  createJsonHandler,
  createRedirectHandler,
  createSequenceHandler,
  sendJson,
  startLocalServer,
} from './support/localServer.js';
import { assertProvesNoAbsence, createContext, startAdapter } from './support/startAdapter.js';

// GSA serves one file, so it has no paging, no valid empty response and no detail request.
const SEARCH_FIXTURES = [reverbFixture, ebayFixture, trashNothingFixture];
const ALL_FIXTURES = [...SEARCH_FIXTURES, gsaFixture];
const NEXT_LINK_FIXTURES = [reverbFixture, ebayFixture];

function listExternalIds({ listings }) {
  return listings.map((listing) => listing.externalId);
}

function renameKeys(item) {
  return Object.fromEntries(Object.entries(item).map(([key, value]) => [`${key}V2`, value]));
}

/** Serves `pageCount` pages. Each holds one item whose id is the page number. */
function createPagingHandler(fixture, pageCount) {
  return ({ url }, response) => {
    const pageNumber = fixture.getPageNumber(url);
    const paging = { pageNumber, pageCount, linkOrigin: url.origin };
    sendJson(response, fixture.buildPage([fixture.buildItem(pageNumber)], paging));
  };
}

for (const fixture of ALL_FIXTURES) {
  const { buildItem, buildPage, buildErrorBody, getExternalId } = fixture;
  const validPage = buildPage([buildItem(1)]);

  async function fetchListings(t, handleRequest, httpOptions) {
    const { adapter } = await startAdapter(t, fixture, handleRequest, { httpOptions });
    return adapter.fetchListings(createContext());
  }

  describe(`${fixture.name} contract`, () => {
    test('states its name, label, attribution and daily quota', async (t) => {
      const { adapter } = await startAdapter(t, fixture, createJsonHandler(validPage));
      assert.equal(adapter.name, fixture.name);
      assert.ok(adapter.attribution.includes(adapter.label));
      assert.ok(adapter.dailyQuota >= 96);
    });

    test('returns a single page as complete', async (t) => {
      const result = await fetchListings(t, createJsonHandler(validPage));
      assert.deepEqual(listExternalIds(result), [getExternalId(1)]);
      assert.equal(result.complete, true);
    });

    test('returns a repeated item once', async (t) => {
      const page = buildPage([buildItem(1), buildItem(1)]);
      const result = await fetchListings(t, createJsonHandler(page));
      assert.deepEqual(listExternalIds(result), [getExternalId(1)]);
    });

    test('returns valid items next to malformed ones', async (t) => {
      const page = buildPage([null, 'text', {}, buildItem(1)]);
      const result = await fetchListings(t, createJsonHandler(page));
      assert.deepEqual(listExternalIds(result), [null, null, null, getExternalId(1)]);
    });

    test('proves no absence when some items have renamed keys', async (t) => {
      const page = buildPage([buildItem(1), renameKeys(buildItem(2))]);
      const { adapter } = await startAdapter(t, fixture, createJsonHandler(page));
      await assertProvesNoAbsence(adapter);
    });

    test('proves no absence when the response has renamed keys', async (t) => {
      const { adapter } = await startAdapter(t, fixture, createJsonHandler(renameKeys(validPage)));
      await assertProvesNoAbsence(adapter);
    });

    test('drops seller identity', async (t) => {
      const result = await fetchListings(t, createJsonHandler(validPage));
      assert.ok(JSON.stringify(validPage).includes(fixture.sellerIdentity));
      assert.ok(!JSON.stringify(result).includes(fixture.sellerIdentity));
    });

    test('fails on 401 with the reason that the marketplace gives', async (t) => {
      const handler = createJsonHandler(buildErrorBody('Key revoked'), 401);
      await assert.rejects(fetchListings(t, handler), { statusCode: 401, message: /Key revoked/ });
    });

    test('keeps credentials out of an error that echoes the request', async (t) => {
      const echoRequest = ({ url, headers }, response) => {
        const credential = headers.authorization ?? headers['x-api-key'];
        const echo = credential ?? url.search.slice(url.search.indexOf('api_key'));
        sendJson(response, buildErrorBody(echo), 400);
      };
      const error = await fetchListings(t, echoRequest).catch((reason) => reason);
      const loggedText = inspect(error, { depth: null, showHidden: true });
      assert.match(error.message, /\[redacted]/);
      assert.ok(fixture.secrets.every((secret) => !loggedText.includes(secret)));
    });

    for (const statusCode of [429, 500, 503]) {
      const errorHandler = createJsonHandler(buildErrorBody('Try again'), statusCode);

      test(`recovers from one ${statusCode}`, async (t) => {
        const handler = createSequenceHandler(errorHandler, createJsonHandler(validPage));
        assert.deepEqual(listExternalIds(await fetchListings(t, handler)), [getExternalId(1)]);
      });

      test(`fails after ${MAX_ATTEMPT_COUNT} attempts on a lasting ${statusCode}`, async (t) => {
        const { adapter, requests } = await startAdapter(t, fixture, errorHandler);
        await assert.rejects(adapter.fetchListings(createContext()), { statusCode });
        assert.equal(requests.length, MAX_ATTEMPT_COUNT);
      });
    }

    test('sends no request during a long Retry-After', async (t) => {
      const handler = createJsonHandler(buildErrorBody('Quota'), 429, { 'retry-after': '3600' });
      const { adapter, requests } = await startAdapter(t, fixture, handler);
      await assert.rejects(adapter.fetchListings(createContext()), { code: 'rate_limited' });
      await assert.rejects(adapter.fetchListings(createContext()), { code: 'rate_limited' });
      assert.equal(requests.length, 1);
    });

    test('times out when the server never responds', async (t) => {
      await assert.rejects(
        fetchListings(t, () => {}, { timeoutMs: 30 }),
        { code: 'timeout' },
      );
    });

    test('times out when the body stalls', async (t) => {
      const stallBody = (_request, response) => response.write('{');
      await assert.rejects(fetchListings(t, stallBody, { timeoutMs: 30 }), { code: 'timeout' });
    });

    test('stops when the signal aborts', async (t) => {
      const controller = new AbortController();
      const { adapter, requests } = await startAdapter(t, fixture, () => controller.abort());
      const context = { ...createContext(), signal: controller.signal };
      await assert.rejects(adapter.fetchListings(context), { name: 'AbortError' });
      assert.equal(requests.length, 1);
    });

    test('fails when the connection closes in the body', async (t) => {
      const closeEarly = (_request, response) => response.write('{"a', () => response.destroy());
      await assert.rejects(fetchListings(t, closeEarly), { code: 'network_error' });
    });

    for (const [description, bodyText] of [
      ['truncated JSON', JSON.stringify(validPage).slice(0, -10)],
      ['HTML', '<!doctype html><title>Maintenance</title>'],
      ['an empty body', ''],
      ['JSON null', 'null'],
      ['an object with no results key', '{}'],
    ]) {
      test(`fails on ${description} under HTTP 200`, async (t) => {
        const sendText = (_request, response) => response.end(bodyText);
        await assert.rejects(fetchListings(t, sendText), { code: 'invalid_response' });
      });
    }

    test('fails on an error body under HTTP 200', async (t) => {
      const handler = createJsonHandler(buildErrorBody('Too many requests'));
      await assert.rejects(fetchListings(t, handler), { code: 'api_error' });
    });

    test('fails on a body over the size limit', async (t) => {
      const handler = createJsonHandler({ ...validPage, padding: 'x'.repeat(10_000) });
      await assert.rejects(fetchListings(t, handler, { maxBodyBytes: 10_000 }), {
        code: 'body_too_large',
      });
    });
  });
}

for (const fixture of SEARCH_FIXTURES) {
  const { buildPage, buildErrorBody, getExternalId } = fixture;

  describe(`${fixture.name} search contract`, () => {
    test('reads every page', async (t) => {
      const { adapter } = await startAdapter(t, fixture, createPagingHandler(fixture, 3));
      const result = await adapter.fetchListings(createContext());
      assert.deepEqual(listExternalIds(result), [1, 2, 3].map(getExternalId));
      assert.equal(result.complete, true);
    });

    test('returns an empty search as complete', async (t) => {
      const { adapter } = await startAdapter(t, fixture, createJsonHandler(buildPage([])));
      const result = await adapter.fetchListings(createContext());
      assert.deepEqual([result.listings, result.complete], [[], true]);
    });

    for (const total of [null, undefined, 'many', -1, 40]) {
      test(`proves no absence with no items and a total of ${total}`, async (t) => {
        const page = { ...buildPage([]), [fixture.itemsKey]: [], [fixture.totalKey]: total };
        const { adapter } = await startAdapter(t, fixture, createJsonHandler(page));
        await assertProvesNoAbsence(adapter);
      });
    }

    test('proves no absence when the pages of a total of 1,200 stop at 1,000', async (t) => {
      const { pageSize, totalKey, buildItem } = fixture;
      const { adapter } = await startAdapter(t, fixture, ({ url }, response) => {
        const pageNumber = fixture.getPageNumber(url);
        const items = Array.from({ length: pageSize }, (_, index) =>
          buildItem(pageNumber * pageSize + index),
        );
        const paging = { pageNumber, pageCount: 1000 / pageSize, linkOrigin: url.origin };
        sendJson(response, { ...buildPage(items, paging), [totalKey]: 1200 });
      });
      await assertProvesNoAbsence(adapter);
    });

    test('proves no absence when a later page says that the search has no matches', async (t) => {
      const handler = createSequenceHandler(
        createPagingHandler(fixture, 3),
        createJsonHandler(buildPage([])),
      );
      const { adapter } = await startAdapter(t, fixture, handler);
      await assertProvesNoAbsence(adapter);
    });

    test('proves no absence when the only page is cut short', async (t) => {
      const page = { ...buildPage([fixture.buildItem(1)]), [fixture.totalKey]: 40 };
      const { adapter } = await startAdapter(t, fixture, createJsonHandler(page));
      await assertProvesNoAbsence(adapter);
    });

    test('keeps the earlier pages and reports the error when a later page fails', async (t) => {
      const handler = createSequenceHandler(
        createPagingHandler(fixture, 2),
        createJsonHandler(buildErrorBody('Outage'), 500),
      );
      const { adapter } = await startAdapter(t, fixture, handler);
      const result = await adapter.fetchListings(createContext());
      assert.deepEqual([listExternalIds(result), result.complete], [[getExternalId(1)], false]);
      assert.match(result.searches[0].error, /HTTP 500/);
    });

    test('stops incomplete with part of the budget left for details', async (t) => {
      const { adapter } = await startAdapter(t, fixture, createPagingHandler(fixture, 9));
      const context = createContext(7);
      const result = await adapter.fetchListings(context);
      assert.equal(result.complete, false);
      assert.equal(context.budget.getRemainingCount(), 1);
    });

    test('refuses a redirect to another origin', async (t) => {
      const otherServer = await startLocalServer(t, createJsonHandler(buildPage([])));
      const { adapter } = await startAdapter(t, fixture, createRedirectHandler(otherServer.origin));
      await assert.rejects(adapter.fetchListings(createContext()), { code: 'redirect_refused' });
      assert.equal(otherServer.requests.length, 0);
    });

    test('reports a detail that answers 404 as ended', async (t) => {
      const { adapter } = await startAdapter(t, fixture, createJsonHandler({}, 404));
      const detail = await adapter.fetchDetail('7', createContext());
      assert.deepEqual(detail, { externalId: '7', state: 'ended' });
    });

    for (const statusCode of [200, 403, 404]) {
      test(`reports no state for a detail that answers an HTML page under ${statusCode}`, async (t) => {
        const { adapter } = await startAdapter(t, fixture, (_request, response) =>
          response.writeHead(statusCode).end('<!doctype html><title>Just a moment</title>'),
        );
        await assert.rejects(adapter.fetchDetail('7', createContext()), {
          name: 'MarketplaceError',
        });
      });
    }

    test('reports no state for a detail that answers 500', async (t) => {
      const { adapter } = await startAdapter(t, fixture, createJsonHandler({}, 500));
      await assert.rejects(adapter.fetchDetail('7', createContext()), { statusCode: 500 });
    });

    test('reports no state for a detail of an unknown shape', async (t) => {
      const { adapter } = await startAdapter(t, fixture, createJsonHandler({}));
      await assert.rejects(adapter.fetchDetail('7', createContext()), { code: 'invalid_response' });
    });

    test('requests no detail once the budget is exhausted', async (t) => {
      const { adapter, requests } = await startAdapter(t, fixture, createJsonHandler({}));
      await assert.rejects(adapter.fetchDetail('7', createContext(0)), {
        name: 'BudgetExhaustedError',
      });
      assert.equal(requests.length, 0);
    });
  });
}

for (const fixture of NEXT_LINK_FIXTURES) {
  test(`${fixture.name} stops incomplete at a next link on another origin`, async (t) => {
    const otherServer = await startLocalServer(t, createJsonHandler(fixture.buildPage([])));
    const paging = { pageCount: 2, linkOrigin: otherServer.origin };
    const page = fixture.buildPage([fixture.buildItem(1)], paging);
    const { adapter } = await startAdapter(t, fixture, createJsonHandler(page));

    const result = await adapter.fetchListings(createContext());

    assert.deepEqual(listExternalIds(result), [fixture.getExternalId(1)]);
    assert.equal(result.complete, false);
    assert.equal(otherServer.requests.length, 0);
  });
}
