import { once } from 'node:events';
import { SOCKET_EVENTS } from '@scanline-scout/common/schemas/conversations.js';
import { connectSocket } from '../../../app/service/socket.js';

/**
 * Follows a conversation with the app's own socket. Like the app, it fetches the thread only after
 * a reconnection. Returns the set of received message bodies, which grows until `context` ends.
 */
export async function followThread(context, { server, user, conversationId }) {
  const receivedBodies = new Set();
  const { socket, disconnect } = connectSocket({
    baseUrl: server.url,
    token: user.token,
    onSessionEnd: () => {},
  });
  context.after(disconnect);
  await once(socket, 'connect');

  socket.on(SOCKET_EVENTS.messageNew, (message) => receivedBodies.add(message.body));
  socket.on('connect', async () => {
    // The request fails when the server is unavailable again, or stopped by the test's cleanup.
    const reply = await user.get(`/conversations/${conversationId}/messages`).catch(() => null);
    reply?.body.items?.forEach((message) => receivedBodies.add(message.body));
  });
  return receivedBodies;
}
