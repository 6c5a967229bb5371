import { HOUR_MS } from '@scanline-scout/common/durations.js';
import { reportSchema } from '@scanline-scout/common/schemas/reports.js';
import { createReport } from './createReport.js';

export const REPORT_RATE_LIMIT = { name: 'reports', limit: 40, windowMs: HOUR_MS };

export function registerReportRoutes(app, { database, clock, rateLimiter }) {
  app.post('/reports', { schema: { body: reportSchema } }, async (request, reply) => {
    const reporterId = request.user.id;
    await rateLimiter.countAttempt(REPORT_RATE_LIMIT, reporterId);
    const report = await createReport(database, request.body, { reporterId, now: clock.now() });
    return reply.code(201).send(report);
  });
}
