import { Joi } from '@scanline-scout/common/schemas/fields.js';
import {
  clientIdField,
  findChangesSchema,
  newFindSchema,
  sightingSchema,
} from '@scanline-scout/common/schemas/finds.js';
import { acquisitionHandler } from '../collection/collectionWrites.js';
import { createIdParamsSchema } from '../http/validation.js';
import { loadTitleReader } from '../titles/loadTitleReader.js';
import { deleteOwnFinds, findHandler, lockOwnFind, updateFind } from './findWrites.js';
import { sightingHandler } from './sightings.js';
import { applySubmission, withdrawSubmission } from './submissions.js';
import { runUserWrite, writeAndReadSet } from './userWrite.js';

const SUBMISSION_HANDLERS = [findHandler, sightingHandler, acquisitionHandler];

export function registerFindRoutes(app, services) {
  const params = createIdParamsSchema('id');

  app.post('/sets', { schema: { body: newFindSchema } }, async (request, reply) => {
    const titleReader = await loadTitleReader(services.database);
    const set = await writeAndReadSet(services, request.user, (context) =>
      applySubmission({ ...context, titleReader }, findHandler, request.body),
    );
    return reply.code(201).send(set);
  });

  app.patch('/sets/:id', { schema: { params, body: findChangesSchema } }, async (request) => {
    const titleReader = await loadTitleReader(services.database);
    return writeAndReadSet(services, request.user, async (context) => {
      const find = await lockOwnFind(context, { setId: request.params.id });
      await updateFind({ ...context, titleReader }, find, request.body);
      return find.setId;
    });
  });

  app.delete('/sets/:id', { schema: { params } }, async (request, reply) => {
    await runUserWrite(services, request.user, (context) =>
      deleteOwnFinds(context, request.params.id),
    );
    return reply.code(204).send();
  });

  app.post(
    '/sets/:id/sightings',
    { schema: { params, body: sightingSchema } },
    async (request, reply) => {
      const set = await writeAndReadSet(services, request.user, (context) =>
        applySubmission(context, sightingHandler, { ...request.body, setId: request.params.id }),
      );
      return reply.code(201).send(set);
    },
  );

  app.delete(
    '/submissions/:clientId',
    { schema: { params: Joi.object({ clientId: clientIdField.required() }) } },
    async (request, reply) => {
      await runUserWrite(services, request.user, (context) =>
        withdrawSubmission(context, SUBMISSION_HANDLERS, request.params.clientId),
      );
      return reply.code(204).send();
    },
  );
}
