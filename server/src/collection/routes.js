import { acquisitionSchema, saleSchema } from '@scanline-scout/common/schemas/finds.js';
import { applySubmission } from '../finds/submissions.js';
import { runUserWrite, writeAndReadSet } from '../finds/userWrite.js';
import { pageQuerySchema } from '../http/pagination.js';
import { createIdParamsSchema } from '../http/validation.js';
import { readCollectionPage, readCollectionSummary } from './collectionQueries.js';
import { acquisitionHandler, recordSale, removeFromCollection } from './collectionWrites.js';

export function registerCollectionRoutes(app, services) {
  const { database, clock } = services;
  const params = createIdParamsSchema('setId');

  app.get('/collection', { schema: { querystring: pageQuerySchema } }, async (request) => {
    const userId = request.user.id;
    const cursor = request.query.page;
    const page = await readCollectionPage(database, { userId, cursor, now: clock.now() });
    return { ...page, ...(await readCollectionSummary(database, userId)) };
  });

  app.put('/collection/:setId', { schema: { params, body: acquisitionSchema } }, (request) =>
    writeAndReadSet(services, request.user, (context) =>
      applySubmission(context, acquisitionHandler, { ...request.body, ...request.params }),
    ),
  );

  app.delete('/collection/:setId', { schema: { params } }, async (request, reply) => {
    await runUserWrite(services, request.user, (context) =>
      removeFromCollection(context, request.params),
    );
    return reply.code(204).send();
  });

  app.post('/collection/:setId/sale', { schema: { params, body: saleSchema } }, (request) =>
    writeAndReadSet(services, request.user, (context) =>
      recordSale(context, { ...request.body, ...request.params }),
    ),
  );
}
