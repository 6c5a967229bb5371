import { moderationActionSchema } from '@scanline-scout/common/schemas/reports.js';
import { pageQuerySchema } from '../http/pagination.js';
import { createIdParamsSchema } from '../http/validation.js';
import { readOpenReportPage } from '../reports/reportQueries.js';
import { buildQueueItems } from './queueItems.js';
import { resolveReport } from './resolveReport.js';

export function registerModerationRoutes(app, services) {
  const { database, clock } = services;
  const config = { access: 'moderator' };

  app.get(
    '/moderation/reports',
    { config, schema: { querystring: pageQuerySchema } },
    async (request) => {
      const { items, nextPage } = await readOpenReportPage(database, request.query.page);
      return { items: await buildQueueItems(database, items, clock.now()), nextPage };
    },
  );

  app.post(
    '/moderation/reports/:id/actions',
    { config, schema: { params: createIdParamsSchema('id'), body: moderationActionSchema } },
    async (request, reply) => {
      await resolveReport(services, {
        reportId: request.params.id,
        action: request.body.action,
        moderator: request.user,
      });
      return reply.code(204).send();
    },
  );
}
