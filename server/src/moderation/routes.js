import { moderationActionSchema } from '@scanline-scout/common/schemas/reports.js';
import { runInSnapshot } from '../database/transaction.js';
import { pageQuerySchema } from '../http/pagination.js';
import { createIdParamsSchema } from '../http/validation.js';
import { readOpenReportPage } from '../reports/reportQueries.js';
import { readLogPage } from './actionLog.js';
import { addMergePreviews, buildQueueItems } from './queueItems.js';
import { resolveReport, undoAction } from './runActions.js';

export function registerModerationRoutes(app, services) {
  const { database, clock } = services;
  const config = { access: 'moderator' };
  const params = createIdParamsSchema('id');
  const pagedOptions = { config, schema: { querystring: pageQuerySchema } };

  app.get('/moderation/reports', pagedOptions, (request) =>
    runInSnapshot(database, async (snapshot) => {
      const now = clock.now();
      const { items: reports, nextPage } = await readOpenReportPage(snapshot, request.query.page);
      const items = await buildQueueItems(snapshot, reports, now);
      return { items: await addMergePreviews(snapshot, items, now), nextPage };
    }),
  );

  app.post(
    '/moderation/reports/:id/actions',
    { config, schema: { params, body: moderationActionSchema } },
    async (request, reply) => {
      await resolveReport(services, {
        reportId: request.params.id,
        action: request.body.action,
        moderator: request.user,
      });
      return reply.code(204).send();
    },
  );

  app.get('/moderation/actions', pagedOptions, (request) =>
    runInSnapshot(database, (snapshot) =>
      readLogPage(snapshot, { cursor: request.query.page, now: clock.now() }),
    ),
  );

  app.post(
    '/moderation/actions/:id/undo',
    { config, schema: { params } },
    async (request, reply) => {
      await undoAction(services, { actionId: request.params.id, moderator: request.user });
      return reply.code(204).send();
    },
  );
}
