import { createRequestBudget } from '@scanline-scout/common/requestBudget.js';
import { sendJson, startLocalServer } from './localServer.js';

export const NO_DELAY_HTTP_OPTIONS = { retryDelayMs: 0, minIntervalMs: 0 };

export function createContext(requestLimit = 100) {
  return { signal: new AbortController().signal, budget: createRequestBudget(requestLimit) };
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
