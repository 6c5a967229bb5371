import { HOUR_MS } from '@scanline-scout/common/durations.js';
import {
  SOCKET_EVENTS,
  conversationSchema,
  readReceiptSchema,
} from '@scanline-scout/common/schemas/conversations.js';
import { createFieldError } from '../http/apiError.js';
import { pageQuerySchema } from '../http/pagination.js';
import { createIdParamsSchema } from '../http/validation.js';
import { readConversation, readInboxPage, upsertConversation } from './conversationQueries.js';
import { findUnsentSpotSet } from './exactSpotQueries.js';
import { publishMessage } from './messageEvents.js';
import { countUnreadMessages, markMessagesRead, readMessagePage } from './messageQueries.js';
import { registerSocketHandlers } from './socketHandlers.js';

const CONVERSATION_RATE_LIMIT = { name: 'conversations', limit: 120, windowMs: HOUR_MS };

function registerInboxRoutes(app, { database, rateLimiter }) {
  app.get('/conversations', { schema: { querystring: pageQuerySchema } }, (request) =>
    readInboxPage(database, { userId: request.user.id, cursor: request.query.page }),
  );

  app.get('/conversations/unread', async (request) => ({
    unreadCount: await countUnreadMessages(database, request.user.id),
  }));

  app.post('/conversations', { schema: { body: conversationSchema } }, async (request) => {
    const userId = request.user.id;
    const otherUserId = request.body.userId;
    if (otherUserId === userId) {
      throw createFieldError('userId', "You can't message yourself.");
    }
    await rateLimiter.countAttempt(CONVERSATION_RATE_LIMIT, userId);
    const conversationId = await upsertConversation(database, { userId, otherUserId });
    return readConversation(database, { conversationId, userId });
  });
}

function registerThreadRoutes(app, services) {
  const { database, clock } = services;
  const params = createIdParamsSchema('id');

  function readOwnConversation(request) {
    return readConversation(database, {
      conversationId: request.params.id,
      userId: request.user.id,
    });
  }

  app.get('/conversations/:id', { schema: { params } }, async (request) => ({
    ...(await readOwnConversation(request)),
    unsentSpotSet: await findUnsentSpotSet(database, {
      conversationId: request.params.id,
      userId: request.user.id,
    }),
  }));

  app.get(
    '/conversations/:id/messages',
    { schema: { params, querystring: pageQuerySchema } },
    async (request) => {
      const { id: conversationId } = await readOwnConversation(request);
      return readMessagePage(database, {
        conversationId,
        cursor: request.query.page,
        now: clock.now(),
      });
    },
  );

  app.post(
    '/conversations/:id/read',
    { schema: { params, body: readReceiptSchema } },
    async (request, reply) => {
      const { id: conversationId } = await readOwnConversation(request);
      const lastReadMessage = await markMessagesRead(database, {
        conversationId,
        recipientId: request.user.id,
        lastMessageId: request.body.lastMessageId,
        now: clock.now(),
      });
      if (lastReadMessage) {
        await publishMessage(services, SOCKET_EVENTS.messageUpdate, lastReadMessage);
      }
      return reply.code(204).send();
    },
  );
}

export function registerConversationRoutes(app, services) {
  registerInboxRoutes(app, services);
  registerThreadRoutes(app, services);
  services.realtime.addConnectionListener((socket) => registerSocketHandlers(socket, services));
}
