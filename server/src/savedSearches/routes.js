import {
  newSavedSearchSchema,
  savedSearchChangesSchema,
} from '@scanline-scout/common/schemas/savedSearches.js';
import { pageQuerySchema } from '../http/pagination.js';
import { createIdParamsSchema } from '../http/validation.js';
import { markNotificationsOpened } from '../notifications/notificationQueries.js';
import { buildMatchCondition } from './matchQueries.js';
import { createSearch, deleteSearch, editSearch } from './saveSearch.js';
import { readOwnSearch, readSearchPage } from './searchQueries.js';

export function registerSavedSearchRoutes(app, { database, clock }) {
  const params = createIdParamsSchema('id');

  function getScope(request) {
    return { searchId: request.params.id, userId: request.user.id, now: clock.now() };
  }

  app.get('/saved-searches', { schema: { querystring: pageQuerySchema } }, (request) =>
    readSearchPage(database, { ...getScope(request), cursor: request.query.page }),
  );

  app.post(
    '/saved-searches',
    { schema: { body: newSavedSearchSchema } },
    async (request, reply) => {
      const search = await createSearch(database, { ...request.body, ...getScope(request) });
      return reply.code(201).send(search);
    },
  );

  app.get('/saved-searches/:id', { schema: { params } }, (request) =>
    readOwnSearch(database, getScope(request)),
  );

  app.patch(
    '/saved-searches/:id',
    { schema: { params, body: savedSearchChangesSchema } },
    (request) => editSearch(database, { ...getScope(request), changes: request.body }),
  );

  app.post('/saved-searches/:id/seen', { schema: { params } }, async (request) => {
    const condition = buildMatchCondition(request.params.id);
    await markNotificationsOpened(database, { ...getScope(request), condition });
    return readOwnSearch(database, getScope(request));
  });

  app.delete('/saved-searches/:id', { schema: { params } }, async (request, reply) => {
    await deleteSearch(database, getScope(request));
    return reply.code(204).send();
  });
}
