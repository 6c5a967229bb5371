import { HOUR_MS } from '@scanline-scout/common/durations.js';
import { MAX_QUERY_LENGTH } from '@scanline-scout/common/limits.js';
import { Joi, idField, singleLineTextField } from '@scanline-scout/common/schemas/fields.js';
import { modelChangesSchema, newModelSchema } from '@scanline-scout/common/schemas/models.js';
import { runInTransaction } from '../database/transaction.js';
import { pageQuerySchema } from '../http/pagination.js';
import { createIdParamsSchema } from '../http/validation.js';
import { createModel, editModel } from './editModel.js';
import { readModel } from './modelQueries.js';
import { readModelSetsPage } from './modelSets.js';
import { revertRevision } from './revertRevision.js';
import { readRevisionPage } from './revisionQueries.js';
import { searchModels } from './searchModels.js';
import { linkSetToModel } from './setLinks.js';

const EDIT_RATE_LIMIT = { name: 'model-edit', limit: 60, windowMs: HOUR_MS };
const LINK_RATE_LIMIT = { name: 'set-link', limit: 120, windowMs: HOUR_MS };
const MAX_PAGE_NUMBER = 10_000;

const searchQuerySchema = Joi.object({
  query: singleLineTextField.max(MAX_QUERY_LENGTH).empty('').default('').label('Search text'),
  page: Joi.number().integer().min(1).max(MAX_PAGE_NUMBER).empty('').default(1).label('Page'),
});
const editSchema = modelChangesSchema.keys({
  expected: Joi.object().default({}).label('Expected values'),
});
const linkSchema = Joi.object({ modelId: idField.allow(null).required().label('Model') });

async function readModelDetail(database, modelId) {
  const model = await readModel(database, modelId);
  const { items, nextPage } = await readRevisionPage(database, { modelId });
  return { ...model, revisions: items, revisionsNextPage: nextPage };
}

export function registerModelRoutes(app, { database, clock, rateLimiter }) {
  const config = { access: 'public' };
  const params = createIdParamsSchema('id');

  app.get('/models', { config, schema: { querystring: searchQuerySchema } }, (request) =>
    searchModels(database, request.query),
  );

  app.get('/models/:id', { config, schema: { params } }, (request) =>
    readModelDetail(database, request.params.id),
  );

  app.get(
    '/models/:id/revisions',
    { config, schema: { params, querystring: pageQuerySchema } },
    async (request) => {
      const model = await readModel(database, request.params.id);
      return readRevisionPage(database, { modelId: model.id, cursor: request.query.page });
    },
  );

  app.post('/models', { schema: { body: newModelSchema } }, async ({ body, user }, reply) => {
    await rateLimiter.countAttempt(EDIT_RATE_LIMIT, user.id);
    const modelId = await runInTransaction(database, (transaction) =>
      createModel(transaction, { fields: body, userId: user.id, now: clock.now() }),
    );
    reply.code(201);
    return readModelDetail(database, modelId);
  });

  app.put('/models/:id', { schema: { params, body: editSchema } }, async (request) => {
    const { expected, ...fields } = request.body;
    const modelId = request.params.id;
    const userId = request.user.id;
    await rateLimiter.countAttempt(EDIT_RATE_LIMIT, userId);
    await runInTransaction(database, (transaction) =>
      editModel(transaction, { modelId, fields, expected, userId, now: clock.now() }),
    );
    return readModelDetail(database, modelId);
  });

  app.post('/revisions/:id/revert', { schema: { params } }, async (request, reply) => {
    const { user } = request;
    await runInTransaction(database, (transaction) =>
      revertRevision(transaction, { revisionId: request.params.id, user, now: clock.now() }),
    );
    return reply.code(204).send();
  });

  app.put('/sets/:id/model', { schema: { params, body: linkSchema } }, async (request) => {
    const { user } = request;
    const { modelId } = request.body;
    await rateLimiter.countAttempt(LINK_RATE_LIMIT, user.id);
    return runInTransaction(database, (transaction) =>
      linkSetToModel(transaction, { setId: request.params.id, modelId, user, now: clock.now() }),
    );
  });

  app.get(
    '/models/:id/sets',
    {
      config: { access: 'public' },
      schema: { params: createIdParamsSchema('id'), querystring: pageQuerySchema },
    },
    (request) =>
      readModelSetsPage(database, {
        modelId: request.params.id,
        cursor: request.query.page,
        now: clock.now(),
      }),
  );
}
