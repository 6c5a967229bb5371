import { keywordField } from '@scanline-scout/common/schemas/fields.js';
import { filtersSchema } from '@scanline-scout/common/schemas/filters.js';
import { cursorField } from '../http/pagination.js';
import { createIdParamsSchema } from '../http/validation.js';
import { resolveFilterOrigin } from '../places/placeLookup.js';
import { addFavorite } from './addFavorite.js';
import {
  FAVORITE_SORTS,
  deleteFavorite,
  listFavoriteIds,
  readFavoritePage,
} from './favoriteQueries.js';

export function registerFavoriteRoutes(app, { database, clock }) {
  const params = createIdParamsSchema('setId');
  const querystring = filtersSchema.keys({
    page: cursorField,
    sort: keywordField
      .valid(...Object.keys(FAVORITE_SORTS))
      .empty('')
      .default('newest')
      .label('Sort'),
  });

  async function resolveViewer({ user, query }) {
    const origin = await resolveFilterOrigin(database, query);
    return { userId: user.id, origin, now: clock.now() };
  }

  app.get('/favorites', { schema: { querystring } }, async (request) =>
    readFavoritePage(database, {
      ...(await resolveViewer(request)),
      sort: request.query.sort,
      cursor: request.query.page,
    }),
  );

  app.get('/favorites/ids', async (request) => ({
    items: await listFavoriteIds(database, request.user.id),
    nextPage: null,
  }));

  app.put('/favorites/:setId', { schema: { params, querystring } }, async (request) =>
    addFavorite(database, { ...(await resolveViewer(request)), setId: request.params.setId }),
  );

  app.delete('/favorites/:setId', { schema: { params } }, async (request, reply) => {
    await deleteFavorite(database, { userId: request.user.id, setId: request.params.setId });
    return reply.code(204).send();
  });
}
