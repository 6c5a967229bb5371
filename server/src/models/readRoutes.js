import { SET_TYPES } from '@scanline-scout/common/enums.js';
import { MAX_BRAND_LENGTH, MAX_QUERY_LENGTH } from '@scanline-scout/common/limits.js';
import { Joi, keywordField, singleLineTextField } from '@scanline-scout/common/schemas/fields.js';
import { filtersSchema } from '@scanline-scout/common/schemas/filters.js';
import { cursorField, pageQuerySchema } from '../http/pagination.js';
import { createIdParamsSchema } from '../http/validation.js';
import { resolveFilterOrigin } from '../places/placeLookup.js';
import { readModelDetail, readVisibleModel } from './modelDetail.js';
import { SET_GROUPS, listModelPrices, readModelSetsPage } from './modelSets.js';
import { readRevisionPage } from './revisionQueries.js';
import { searchModels } from './searchModels.js';
import { createManifestReader, readSnapshotPart } from './snapshotQueries.js';

const MAX_PAGE_NUMBER = 10_000;

const searchQuerySchema = Joi.object({
  query: singleLineTextField.max(MAX_QUERY_LENGTH).empty('').default('').label('Search text'),
  type: keywordField
    .valid(...SET_TYPES)
    .empty('')
    .label('Type'),
  brand: singleLineTextField.max(MAX_BRAND_LENGTH).empty('').label('Brand'),
  isConfirmed: Joi.boolean().empty('').label('Confirmed'),
  page: Joi.number().integer().min(1).max(MAX_PAGE_NUMBER).empty('').default(1).label('Page'),
});
const setsQuerySchema = filtersSchema.keys({
  page: cursorField,
  group: keywordField
    .valid(...SET_GROUPS)
    .empty('')
    .label('Group'),
});

export function registerModelReadRoutes(app, { database, clock }) {
  const config = { access: 'public' };
  const params = createIdParamsSchema('id');
  const readManifest = createManifestReader({ database, clock });
  const getReadContext = ({ user }) => ({ viewerId: user?.id ?? null, now: clock.now() });
  const resolveModelId = async (request) =>
    (await readVisibleModel(database, request.params.id, getReadContext(request))).id;

  app.get('/models', { config, schema: { querystring: searchQuerySchema } }, (request) =>
    searchModels(database, request.query, getReadContext(request)),
  );

  app.get('/models/snapshot', { config }, () => readManifest());

  app.get('/models/snapshot/:id', { config, schema: { params } }, (request) =>
    readSnapshotPart(database, request.params.id),
  );

  app.get('/models/:id', { config, schema: { params } }, (request) =>
    readModelDetail(database, request.params.id, getReadContext(request)),
  );

  app.get(
    '/models/:id/revisions',
    { config, schema: { params, querystring: pageQuerySchema } },
    async (request) => {
      const modelId = await resolveModelId(request);
      return readRevisionPage(database, { modelId, cursor: request.query.page });
    },
  );

  app.get(
    '/models/:id/sets',
    { config, schema: { params, querystring: setsQuerySchema } },
    async (request) => {
      const { group, page: cursor } = request.query;
      const modelId = await resolveModelId(request);
      const origin = await resolveFilterOrigin(database, request.query);
      return readModelSetsPage(
        database,
        { modelId, group, cursor, origin },
        getReadContext(request),
      );
    },
  );

  app.get('/models/:id/prices', { config, schema: { params } }, async (request) => ({
    items: await listModelPrices(database, await resolveModelId(request), getReadContext(request)),
  }));
}
