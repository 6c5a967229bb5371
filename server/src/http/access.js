import { findSession } from '../accounts/sessions.js';
import { createForbiddenError, createUnauthorizedError } from './apiError.js';

function readBearerToken(request) {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

/**
 * Sets `request.user` and `request.sessionId`, and enforces each route's `config.access`: 'public',
 * 'moderator', or by default any signed-in user. `app.routeTable` lists what was registered.
 */
export function registerAccessControl(app, { database, clock }) {
  app.decorateRequest('user', null);
  app.decorateRequest('sessionId', null);
  app.decorate('routeTable', []);

  app.addHook('onRoute', ({ method, url, config, schema }) => {
    for (const singleMethod of [method].flat()) {
      app.routeTable.push({ method: singleMethod, url, access: config?.access ?? 'user', schema });
    }
  });

  app.addHook('onRequest', async (request, reply) => {
    const token = readBearerToken(request);
    const session = token ? await findSession(database, token, clock.now()) : null;
    if (session) {
      request.user = session.user;
      request.sessionId = session.id;
      // The phone's HTTP cache would keep private responses on disk after a sign-out.
      reply.header('cache-control', 'no-store');
    }

    const { access } = request.routeOptions.config;
    if (access === 'public' || request.is404) {
      return;
    }
    if (!session) {
      throw createUnauthorizedError();
    }
    if (access === 'moderator' && session.user.role !== 'moderator') {
      throw createForbiddenError();
    }
  });
}
