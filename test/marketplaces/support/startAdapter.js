import assert from 'node:assert/strict';
import { createRequestBudget } from '@scanline-scout/common/requestBudget.js';
import { MarketplaceError } from '../../../marketplaces/core/marketplaceError.js';
import { sendJson, startLocalServer } from './localServer.js';

export const NO_DELAY_HTTP_OPTIONS = { retryDelayMs: 0, minIntervalMs: 0 };

export function createContext(requestLimit = 100) {
  return { signal: new AbortController().signal, budget: createRequestBudget(requestLimit) };
}

/** Asserts that a fetch fails, or finishes no sweep that would count a listing as missed. */
export async function assertProvesNoAbsence(adapter) {
  const result = await adapter.fetchListings(createContext()).catch((error) => error);
  if (!(result instanceof MarketplaceError)) {
    assert.equal(result.complete, false);
    assert.ok(!result.searches?.some((search) => search.finishedSweep?.isComplete));
  }
}

/**
 * Creates the adapter of `fixture` against a local server. The fixture's token endpoint, if it has
 * one, is answered here. `handleRequest` and the returned `requests` get every other request.
 */
export async function startAdapter(t, fixture, handleRequest, { environment, httpOptions } = {}) {
  const requests = [];
  const { origin } = await startLocalServer(t, (request, response) => {
    if (request.url.pathname === fixture.tokenPath) {
      sendJson(response, fixture.tokenBody);
      return;
    }
    requests.push(request);
    handleRequest(request, response);
  });
  const adapter = fixture.createAdapter(
    { ...fixture.buildEnvironment(origin), ...environment },
    { ...NO_DELAY_HTTP_OPTIONS, ...httpOptions },
  );
  return { adapter, requests };
}
