import { createNotFoundError } from '../http/apiError.js';

export function registerIngestionRoutes(app, { adapters }) {
  // A signature covers the exact bytes of the body, so it is not parsed.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, async (_request, rawBody) => rawBody);

  app.route({
    method: ['GET', 'POST'],
    url: '/webhooks/:marketplace',
    config: { access: 'public' },
    async handler({ params, method, query, headers, body: rawBody = Buffer.alloc(0) }, reply) {
      const adapter = adapters.find(({ name }) => name === params.marketplace);
      if (!adapter?.handleWebhook) {
        throw createNotFoundError('webhook');
      }
      const { statusCode, body } = await adapter.handleWebhook({ method, query, headers, rawBody });
      return reply.code(statusCode).send(body);
    },
  });
}
