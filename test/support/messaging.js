import assert from 'node:assert/strict';
import { io } from 'socket.io-client';

const ACK_TIMEOUT_MS = 30_000;

/**
 * Connects a socket with `token`. Returns `{socket, send(payload), listEvents(name)}`, where `send`
 * resolves to the ack of `message:send`. Rejects when the server refuses the connection.
 */
export async function connectClient(serverUrl, token) {
  const socket = io(serverUrl, {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  const events = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  await new Promise((resolve, reject) => {
    socket.once('connect', resolve).once('connect_error', reject);
  });
  return {
    socket,
    send: (payload) => socket.timeout(ACK_TIMEOUT_MS).emitWithAck('message:send', payload),
    listEvents: (name) =>
      events.filter((event) => event.name === name).map(({ payload }) => payload),
  };
}

export async function startConversation(user, otherUser) {
  const { status, body } = await user.post('/conversations', { userId: otherUser.id });
  assert.equal(status, 200, JSON.stringify(body));
  return body.id;
}

/** Sends `body` over a temporary socket of `sender`, and returns the stored message. */
export async function sendMessage(serverUrl, { sender, recipient, body }) {
  const conversationId = await startConversation(sender, recipient);
  const client = await connectClient(serverUrl, sender.token);
  const ack = await client.send({ conversationId, body });
  client.socket.disconnect();
  assert.ok(ack.id, `message:send failed: ${JSON.stringify(ack)}`);
  return ack;
}

/** Returns the bodies of a conversation's first page, oldest first. */
export async function listMessageBodies(user, conversationId) {
  const { body } = await user.get(`/conversations/${conversationId}/messages`);
  return body.items.map((message) => message.body).reverse();
}

/** Inserts "Message 1" to "Message <count>", all at one time, without the rate limit. */
export async function insertMessages(server, { sender, recipient, count }) {
  const conversationId = await startConversation(sender, recipient);
  await server.database.query(
    `WITH conversation AS (UPDATE conversations SET last_message_at = $4 WHERE id = $1)
     INSERT INTO messages (conversation_id, sender_id, recipient_id, created_at, body)
     SELECT $1, $2, $3, $4, 'Message ' || number FROM generate_series(1, $5) AS number`,
    [conversationId, sender.id, recipient.id, server.clock.now(), count],
  );
  return conversationId;
}
