import { createFieldError } from '../http/apiError.js';
import { pageQuerySchema } from '../http/pagination.js';
import { createIdParamsSchema } from '../http/validation.js';
import {
  deleteBlock,
  insertBlock,
  listBlockedUserIds,
  readBlockedUserPage,
} from './blockQueries.js';

export function registerBlockRoutes(app, { database, clock }) {
  const schema = { params: createIdParamsSchema('userId') };

  app.get('/blocks/ids', async (request) => ({
    userIds: await listBlockedUserIds(database, request.user.id),
  }));

  app.get('/blocks', { schema: { querystring: pageQuerySchema } }, (request) =>
    readBlockedUserPage(database, { blockerId: request.user.id, cursor: request.query.page }),
  );

  app.put('/blocks/:userId', { schema }, async (request, reply) => {
    const blockerId = request.user.id;
    const blockedId = request.params.userId;
    if (blockedId === blockerId) {
      throw createFieldError('userId', "You can't block yourself.");
    }
    await insertBlock(database, { blockerId, blockedId, now: clock.now() });
    return reply.code(204).send();
  });

  app.delete('/blocks/:userId', { schema }, async (request, reply) => {
    await deleteBlock(database, { blockerId: request.user.id, blockedId: request.params.userId });
    return reply.code(204).send();
  });
}
