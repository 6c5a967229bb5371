import {
  newSavedSearchSchema,
  savedSearchChangesSchema,
} from '@scanline-scout/common/schemas/savedSearches.js';
import { pageQuerySchema } from '../http/pagination.js';
import { createIdParamsSchema } from '../http/validation.js';
import { createSearch, editSearch } from './saveSearch.js';
import {
  deleteOwnSearch,
  markMatchesSeen,
  readOwnSearch,
  readSearchPage,
} from './searchQueries.js';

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
    await markMatchesSeen(database, getScope(request));
    return readOwnSearch(database, getScope(request));
  });

  app.delete('/saved-searches/:id', { schema: { params } }, async (request, reply) => {
    await deleteOwnSearch(database, getScope(request));
    return reply.code(204).send();
  });
}
