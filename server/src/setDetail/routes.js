import { filtersSchema } from '@scanline-scout/common/schemas/filters.js';
import { pageQuerySchema } from '../http/pagination.js';
import { createIdParamsSchema } from '../http/validation.js';
import { resolveFilterOrigin } from '../places/placeLookup.js';
import { readSetDetail, readSetHistory } from './setDetail.js';

export function registerSetDetailRoutes(app, { database, clock }) {
  const config = { access: 'public' };
  const params = createIdParamsSchema('id');

  app.get(
    '/sets/:id',
    { config, schema: { params, querystring: filtersSchema } },
    async (request) =>
      readSetDetail(database, {
        setId: request.params.id,
        viewerId: request.user?.id,
        origin: await resolveFilterOrigin(database, request.query),
        now: clock.now(),
      }),
  );

  const pagedOptions = { config, schema: { params, querystring: pageQuerySchema } };

  app.get('/sets/:id/events', pagedOptions, ({ user, params, query }) =>
    readSetHistory(database, { setId: params.id, viewerId: user?.id, cursor: query.page }),
  );
}
