import { createForbiddenError, createUnauthorizedError } from './apiError.js';

function readBearerToken(request) {
  return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
}

/**
 * Sets `request.user` and `request.sessionId`, and enforces each route's `config.access`: 'public',
 * 'moderator', or by default any signed-in user. `app.routeTable` lists what was registered.
 * A route that ends its own session names the reason in `config.sessionEndReason`, and a retry of it
 * answers 204. `authenticateToken(services, token)` resolves to `{session}` or `{ending}`.
 */
export function registerAccessControl(app, services, authenticateToken) {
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
    const { session, ending } = token ? await authenticateToken(services, token) : {};
    if (session) {
      request.user = session.user;
      request.sessionId = session.id;
      // The phone's HTTP cache would keep private responses on disk after a sign-out.
      reply.header('cache-control', 'no-store');
    }

    const { access, sessionEndReason } = request.routeOptions.config;
    if (access === 'public' || request.is404) {
      return;
    }
    if (ending) {
      const { reason, message } = ending;
      return reason === sessionEndReason
        ? reply.code(204).send()
        : reply.code(401).send({ error: 'unauthorized', message, reason });
    }
    if (!session) {
      throw createUnauthorizedError();
    }
    if (access === 'moderator' && session.user.role !== 'moderator') {
      throw createForbiddenError();
    }
  });
}
