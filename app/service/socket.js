import { SECOND_MS } from '@scanline-scout/common/durations.js';
import { SOCKET_EVENTS } from '@scanline-scout/common/schemas/conversations.js';
import { io } from 'socket.io-client';
import { ApiError } from './apiClient.js';

const ACK_TIMEOUT_MS = 10 * SECOND_MS;
const MAX_RECONNECT_DELAY_MS = 10 * SECOND_MS;

/**
 * Connects to the server at `baseUrl`, and reconnects with backoff until `disconnect()` is called.
 * `onSessionEnd` fires when the server refuses or revokes `token`. Returns `{socket, disconnect}`.
 */
export function connectSocket({ baseUrl, token, onSessionEnd }) {
  // Socket.IO would read a path in the URL as a namespace.
  const { origin, pathname } = new URL(baseUrl);
  const socket = io(origin, {
    path: `${pathname.replace(/\/$/, '')}/socket.io`,
    auth: { token },
    transports: ['websocket'],
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
    forceNew: true,
  });
  let retryTimer;

  socket.on('connect_error', (error) => {
    if (error.message === 'unauthorized') {
      onSessionEnd();
    } else if (!socket.active) {
      // Socket.IO does not retry a handshake that the server rejected, as in a database outage.
      retryTimer = setTimeout(() => socket.connect(), MAX_RECONNECT_DELAY_MS);
    }
  });
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') {
      onSessionEnd();
    }
  });

  function disconnect() {
    clearTimeout(retryTimer);
    socket.disconnect();
  }

  return { socket, disconnect };
}

/** Sends `{conversationId, body, clientId}`. Returns the stored message or throws an ApiError. */
export async function emitMessage(socket, payload) {
  let ack;
  try {
    ack = await socket.timeout(ACK_TIMEOUT_MS).emitWithAck(SOCKET_EVENTS.messageSend, payload);
  } catch {
    const message = 'Not sent. Check your connection.';
    throw new ApiError({ status: 0, code: 'unreachable', message });
  }
  if (ack.error) {
    throw new ApiError({ code: ack.error, message: ack.message });
  }
  return ack;
}
