import { AxiosError } from 'axios';
import { apiClient } from '../../../app/service/apiClient.js';
import { MARKETPLACES } from './sets.js';

const DEFAULT_ROUTES = {
  'GET /config': () => ({ marketplaces: MARKETPLACES, publicUrl: 'https://scout.test' }),
  'GET /sets': () => createPage([]),
};

export function createPage(items, nextPage = null) {
  return { items, nextPage };
}

/** Throw this from a route to answer with `status`. */
export class HttpError extends Error {
  constructor(status, message, headers) {
    super(message);
    this.status = status;
    this.headers = headers;
  }
}

function rejectUnknownRoute() {
  throw new HttpError(404, "We couldn't find that.");
}

/**
 * Answers `apiClient` from `routes`, which maps "GET /sets" to `(requestConfig) => body`.
 * The server's clock runs `serverClockOffsetMs` ahead of the device's.
 */
export function installFakeApi(routes, serverClockOffsetMs = 0) {
  apiClient.defaults.adapter = async (config) => {
    const routeKey = `${config.method.toUpperCase()} ${config.url}`;
    const handleRequest = routes[routeKey] ?? DEFAULT_ROUTES[routeKey] ?? rejectUnknownRoute;
    const headers = { 'x-server-time': new Date(Date.now() + serverClockOffsetMs).toISOString() };
    try {
      return { status: 200, data: await handleRequest(config), headers, config };
    } catch ({ status = 500, message, headers: errorHeaders }) {
      throw new AxiosError(message, undefined, config, null, {
        status,
        data: { message },
        headers: { ...headers, ...errorHeaders },
      });
    }
  };
}
