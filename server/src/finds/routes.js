import { MAX_QUERY_LENGTH } from '@scanline-scout/common/limits.js';
import { Joi, singleLineTextField } from '@scanline-scout/common/schemas/fields.js';
import {
  acquisitionSchema,
  clientIdField,
  entryChangesSchema,
  findChangesSchema,
  newFindSchema,
  saleSchema,
  sightingSchema,
} from '@scanline-scout/common/schemas/finds.js';
import { pageQuerySchema } from '../http/pagination.js';
import { createIdParamsSchema } from '../http/validation.js';
import { readCollectionPage, readCollectionSummary } from './collectionQueries.js';
import { recordSale, removeFromCollection } from './collectionWrites.js';
import { deleteOwnFinds } from './deleteFind.js';
import { editFind } from './editFind.js';
import { deleteEntry, editEntry } from './entries.js';
import { readLoggedSetPage } from './loggedSets.js';
import {
  acquisitionHandler,
  applySubmission,
  createEditHandler,
  findHandler,
  sightingHandler,
  withdrawSubmission,
} from './submissions.js';
import { runUserWrite } from './userWrite.js';

const collectionQuerySchema = pageQuerySchema.keys({
  query: singleLineTextField.max(MAX_QUERY_LENGTH).allow('').label('Search'),
});

const findEditHandler = createEditHandler((context, input) =>
  editFind(context, { setId: input.setId }, input),
);

export function registerFindRoutes(app, services) {
  const { database, clock, readSetDetail } = services;
  const idParams = createIdParamsSchema('id');
  const setIdParams = createIdParamsSchema('setId');
  const eventIdParams = createIdParamsSchema('eventId');

  /** Returns a route handler that submits the body to `handler` and answers with the set. */
  const createWriteRoute =
    (handler, statusCode = 200) =>
    async ({ user, params, body }, reply) => {
      const input = { ...body, setId: params.id, ...params };
      const { setId, isKnownLink } = await runUserWrite(services, user, (context) =>
        applySubmission(context, handler, input),
      );
      const set = await readSetDetail(database, { setId, viewerId: user.id, now: clock.now() });
      return isKnownLink ? { ...set, isKnownLink } : reply.code(statusCode).send(set);
    };

  const createDeleteRoute =
    (remove, parameterName) =>
    async ({ user, params }, reply) => {
      await runUserWrite(services, user, (context) => remove(context, params[parameterName]));
      return reply.code(204).send();
    };

  app.get('/finds', { schema: { querystring: pageQuerySchema } }, ({ user, query }) =>
    readLoggedSetPage(database, { userId: user.id, cursor: query.page, now: clock.now() }),
  );
  app.post('/sets', { schema: { body: newFindSchema } }, createWriteRoute(findHandler, 201));
  app.patch(
    '/sets/:id',
    { schema: { params: idParams, body: findChangesSchema } },
    createWriteRoute(findEditHandler),
  );
  app.delete(
    '/sets/:id',
    { schema: { params: idParams } },
    createDeleteRoute(deleteOwnFinds, 'id'),
  );
  app.post(
    '/sets/:id/sightings',
    { schema: { params: idParams, body: sightingSchema } },
    createWriteRoute(sightingHandler, 201),
  );

  app.patch(
    '/entries/:eventId',
    { schema: { params: eventIdParams, body: entryChangesSchema } },
    createWriteRoute(createEditHandler(editEntry)),
  );
  app.delete(
    '/entries/:eventId',
    { schema: { params: eventIdParams } },
    createDeleteRoute(deleteEntry, 'eventId'),
  );
  app.delete(
    '/submissions/:clientId',
    { schema: { params: Joi.object({ clientId: clientIdField.required() }) } },
    createDeleteRoute(withdrawSubmission, 'clientId'),
  );

  app.get('/collection', { schema: { querystring: collectionQuerySchema } }, async (request) => {
    const userId = request.user.id;
    const { page: cursor, query } = request.query;
    const page = await readCollectionPage(database, { userId, cursor, query, now: clock.now() });
    return { ...page, ...(await readCollectionSummary(database, userId)) };
  });
  app.put(
    '/collection/:setId',
    { schema: { params: setIdParams, body: acquisitionSchema } },
    createWriteRoute(acquisitionHandler),
  );
  app.delete(
    '/collection/:setId',
    { schema: { params: setIdParams } },
    createDeleteRoute(removeFromCollection, 'setId'),
  );
  app.post(
    '/collection/:setId/sale',
    { schema: { params: setIdParams, body: saleSchema } },
    createWriteRoute(createEditHandler(recordSale)),
  );
}
