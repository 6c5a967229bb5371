import { HOUR_MS } from '@scanline-scout/common/durations.js';
import { Joi, idField } from '@scanline-scout/common/schemas/fields.js';
import { modelChangesSchema, newModelSchema } from '@scanline-scout/common/schemas/models.js';
import { runInTransaction } from '../database/transaction.js';
import { createIdParamsSchema } from '../http/validation.js';
import { createModel, editModel } from './editModel.js';
import { mergeModels } from './mergeModels.js';
import { readModelDetail, readVisibleModel } from './modelDetail.js';
import { findModel } from './modelQueries.js';
import { registerModelReadRoutes } from './readRoutes.js';
import { listRemnants, strikeRemnants } from './remnants.js';
import { revertRevision } from './revertRevision.js';
import { linkSetToModel } from './setLinks.js';

const EDIT_RATE_LIMIT = { name: 'model-edit', limit: 60, windowMs: HOUR_MS };
const LINK_RATE_LIMIT = { name: 'set-link', limit: 120, windowMs: HOUR_MS };

const editSchema = modelChangesSchema.keys({
  expected: Joi.object().default({}).label('Expected values'),
});
const linkSchema = Joi.object({ modelId: idField.allow(null).required().label('Model') });
const mergeSchema = Joi.object({ intoModelId: idField.required().label('The other model') });

export function registerModelRoutes(app, services) {
  const { database, clock, rateLimiter } = services;
  const params = createIdParamsSchema('id');
  const config = { access: 'moderator' };
  const getReadContext = (user) => ({ viewerId: user.id, now: clock.now() });
  const runWrite = (write, options) =>
    runInTransaction(database, (transaction) =>
      write(transaction, { ...options, now: clock.now() }),
    );

  registerModelReadRoutes(app, services);

  app.post('/models', { schema: { body: newModelSchema } }, async ({ body, user }, reply) => {
    await rateLimiter.countAttempt(EDIT_RATE_LIMIT, user.id);
    const modelId = await runWrite(createModel, { fields: body, user });
    reply.code(201);
    return readModelDetail(database, modelId, getReadContext(user));
  });

  app.put('/models/:id', { schema: { params, body: editSchema } }, async (request) => {
    const { user } = request;
    const { expected, ...fields } = request.body;
    await rateLimiter.countAttempt(EDIT_RATE_LIMIT, user.id);
    const { id: modelId } = await readVisibleModel(
      database,
      request.params.id,
      getReadContext(user),
    );
    await runWrite(editModel, { modelId, fields, expected, user });
    return readModelDetail(database, modelId, getReadContext(user));
  });

  app.post('/revisions/:id/revert', { schema: { params } }, async (request, reply) => {
    await runWrite(revertRevision, { revisionId: request.params.id, user: request.user });
    return reply.code(204).send();
  });

  app.put('/sets/:id/model', { schema: { params, body: linkSchema } }, async (request) => {
    const { user, body } = request;
    await rateLimiter.countAttempt(LINK_RATE_LIMIT, user.id);
    return runWrite(linkSetToModel, { setId: request.params.id, modelId: body.modelId, user });
  });

  app.post(
    '/models/:id/merge',
    { config, schema: { params, body: mergeSchema } },
    async (request) => {
      const { user, body } = request;
      await runWrite(mergeModels, {
        modelId: request.params.id,
        intoModelId: body.intoModelId,
        user,
      });
      return readModelDetail(database, body.intoModelId, getReadContext(user));
    },
  );

  app.get('/models/:id/remnants', { config, schema: { params } }, async (request) => {
    // Hiding the revision that added a model removes the model, which leaves nothing.
    const model = await findModel(database, request.params.id);
    return { items: model ? await listRemnants(database, model) : [] };
  });

  app.post('/revisions/:id/strike', { config, schema: { params } }, async (request, reply) => {
    await runWrite(strikeRemnants, { revisionId: request.params.id, user: request.user });
    return reply.code(204).send();
  });
}
