import { Joi, latitudeField, longitudeField } from '@scanline-scout/common/schemas/fields.js';
import { SORTS, filtersSchema } from '@scanline-scout/common/schemas/filters.js';
import { createFieldError } from '../http/apiError.js';
import { resolveFilterOrigin } from '../places/placeLookup.js';
import { listFeedBrands } from './brandQueries.js';
import { readFeedPage } from './feedQueries.js';
import { readFeedWatermark, registerFeedUpdateRoutes } from './feedUpdates.js';
import { parseCellId } from './mapCells.js';
import { readMapClusters } from './mapQueries.js';
import { feedCursorField } from './sortOrders.js';

const MAX_PAGE_NUMBER = 10_000;
const PAGE_MESSAGE = `Page must be a number from 1 to ${MAX_PAGE_NUMBER}, or a nextPage value.`;

const feedQuerySchema = filtersSchema.keys({
  page: Joi.alternatives(Joi.number().integer().min(1).max(MAX_PAGE_NUMBER), feedCursorField)
    .empty('')
    .messages({ 'alternatives.match': PAGE_MESSAGE, 'alternatives.types': PAGE_MESSAGE }),
  cluster: Joi.string().custom(
    (cellId, helpers) => parseCellId(cellId) ?? helpers.message('Cluster is not valid.'),
  ),
});

const mapQuerySchema = filtersSchema.keys({
  west: longitudeField.required().label('West'),
  east: longitudeField.required().label('East'),
  south: latitudeField.required().label('South'),
  north: latitudeField
    .min(Joi.ref('south'))
    .required()
    .label('North')
    .messages({ 'number.min': 'North must not be less than south.' }),
});

export function registerFeedRoutes(app, { database, clock }) {
  const config = { access: 'public' };

  const resolveSearch = async (request, filters) => ({
    filters,
    origin: await resolveFilterOrigin(database, filters),
    viewerId: request.user?.id,
    now: clock.now(),
  });

  const resolveSortedSearch = async (request, filters) => {
    const search = await resolveSearch(request, filters);
    if (SORTS[filters.sort]?.needsOrigin && !search.origin) {
      throw createFieldError('sort', 'Choose a place to sort by distance.');
    }
    return search;
  };

  app.get('/sets', { config, schema: { querystring: feedQuerySchema } }, async (request) => {
    const { page, cluster, ...filters } = request.query;
    const [search, watermark] = await Promise.all([
      resolveSortedSearch(request, filters),
      page ? undefined : readFeedWatermark(database, clock.now()),
    ]);
    return { ...(await readFeedPage(database, { ...search, cell: cluster }, page)), watermark };
  });

  registerFeedUpdateRoutes(app, { database, resolveSearch: resolveSortedSearch });

  app.get('/map', { config, schema: { querystring: mapQuerySchema } }, async (request) => {
    const { west, south, east, north, ...filters } = request.query;
    const search = await resolveSearch(request, filters);
    const viewport = { west, south, east, north };
    return { clusters: await readMapClusters(database, { ...search, viewport }) };
  });

  app.get('/brands', { config }, async () => ({
    items: await listFeedBrands(database),
    nextPage: null,
  }));
}
