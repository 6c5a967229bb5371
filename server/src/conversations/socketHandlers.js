import { SOCKET_EVENTS, messageSchema } from '@scanline-scout/common/schemas/conversations.js';
import pLimit from 'p-limit';
import { findSession } from '../accounts/sessions.js';
import { createUnauthorizedError } from '../http/apiError.js';
import { convertToApiError } from '../http/errorHandling.js';
import { compileValidator } from '../http/validation.js';
import { MESSAGE_RATE_LIMIT, sendMessage } from './sendMessage.js';

// Bounds a socket's memory. Events beyond it would exceed the rate limit anyway.
const MAX_QUEUED_EVENT_COUNT = MESSAGE_RATE_LIMIT.limit;
const QUEUE_FULL_ACK = { error: 'rate_limited', message: 'Too many messages at once. Try again.' };

const validateMessage = compileValidator(messageSchema);

/** Resolves to the ack of a `message:send` event: the message, or the API's error shape. */
async function handleMessageSend(services, socket, payload) {
  const { database, clock, logger } = services;
  try {
    // A socket can outlive the session that it connected with.
    const session = await findSession(database, socket.handshake.auth.token, clock.now());
    if (!session) {
      throw createUnauthorizedError();
    }
    return await sendMessage(services, { ...validateMessage(payload), senderId: session.user.id });
  } catch (error) {
    const { statusCode, code, message, fields } = convertToApiError(error);
    if (statusCode >= 500) {
      logger.error({ err: error }, 'Socket event message:send failed');
    }
    return { error: code, message, fields };
  }
}

export function registerSocketHandlers(socket, services) {
  // One event at a time, so that messages are stored in the order in which they were sent.
  const runInOrder = pLimit(1);

  socket.on(SOCKET_EVENTS.messageSend, async (...eventArguments) => {
    const [payload] = eventArguments;
    const ack =
      runInOrder.pendingCount < MAX_QUEUED_EVENT_COUNT
        ? await runInOrder(() => handleMessageSend(services, socket, payload))
        : QUEUE_FULL_ACK;
    // Socket.IO appends the callback only when the client asks for an ack.
    const sendAck = eventArguments.at(-1);
    if (typeof sendAck === 'function') {
      sendAck(ack);
    }
  });
}
