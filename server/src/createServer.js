import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import { MINUTE_MS } from '@scanline-scout/common/durations.js';
import Fastify from 'fastify';
import { registerAccountDeletionRoutes } from './accountDeletion/routes.js';
import { authenticateToken } from './accounts/authenticateToken.js';
import { registerAccountRoutes } from './accounts/routes.js';
import { registerCollectionFileRoutes } from './collectionFiles/routes.js';
import { registerCommentRoutes } from './comments/routes.js';
import { registerConversationRoutes } from './conversations/routes.js';
import { registerDeploymentRoutes } from './deployment/routes.js';
import { registerFavoriteRoutes } from './favorites/routes.js';
import { registerFeedRoutes } from './feed/routes.js';
import { registerFindRoutes } from './finds/routes.js';
import { registerAccessControl } from './http/access.js';
import { registerErrorHandlers, sendError } from './http/errorHandling.js';
import { registerLoadShedding } from './http/loadShedding.js';
import { createRateLimiter } from './http/rateLimiter.js';
import { registerValidation } from './http/validation.js';
import { registerIngestionRoutes } from './ingestion/routes.js';
import { registerMediaRoutes } from './media/routes.js';
import { registerModelRoutes } from './models/routes.js';
import { registerModerationRoutes } from './moderation/routes.js';
import { registerNotificationRoutes } from './notifications/routes.js';
import { registerPlaceRoutes } from './places/routes.js';
import { registerPushRoutes } from './push/routes.js';
import { createRealtime } from './realtime/createRealtime.js';
import { registerReportRoutes } from './reports/routes.js';
import { registerSavedSearchRoutes } from './savedSearches/routes.js';
import { registerSetDetailRoutes } from './setDetail/routes.js';
import { readSetDetail } from './setDetail/setDetail.js';

const MAX_JSON_BODY_BYTES = 64 * 1024;
// Up to a page of sets, one call compresses a reply sooner than a stream is set up and drained.
const MAX_SYNC_COMPRESSION_BYTES = 64 * 1024;
// Long enough to receive a photo over a weak mobile connection.
const REQUEST_TIMEOUT_MS = 5 * MINUTE_MS;

const ROUTE_REGISTRARS = [
  registerAccountDeletionRoutes,
  registerAccountRoutes,
  registerCollectionFileRoutes,
  registerCommentRoutes,
  registerConversationRoutes,
  registerDeploymentRoutes,
  registerFavoriteRoutes,
  registerFeedRoutes,
  registerFindRoutes,
  registerIngestionRoutes,
  registerMediaRoutes,
  registerModelRoutes,
  registerModerationRoutes,
  registerNotificationRoutes,
  registerPlaceRoutes,
  registerPushRoutes,
  registerReportRoutes,
  registerSavedSearchRoutes,
  registerSetDetailRoutes,
];

/**
 * Builds the HTTP and socket server from `services`: `{settings, logger, database, clock, adapters,
 * mailer, pushSender}`. Routes also receive `rateLimiter`, `realtime` and `readSetDetail`, which
 * lower layers answer their writes with.
 */
export async function createServer(services) {
  const { settings, logger, clock } = services;
  const app = Fastify({
    loggerInstance: logger,
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendError,
    return503OnClosing: false,
  });

  await registerLoadShedding(app, services);
  await app.register(helmet);
  await app.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    syncThreshold: MAX_SYNC_COMPRESSION_BYTES,
  });
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('x-server-time', clock.now().toISOString());
  });
  registerErrorHandlers(app);
  registerValidation(app);
  registerAccessControl(app, services, authenticateToken);

  const routeServices = {
    ...services,
    rateLimiter: createRateLimiter(services.database),
    realtime: createRealtime(app, services),
    readSetDetail,
  };
  for (const registerRoutes of ROUTE_REGISTRARS) {
    // A scope per feature keeps its plugins and body parsers away from other routes.
    await app.register(async (scope) => registerRoutes(scope, routeServices));
  }
  return app;
}
