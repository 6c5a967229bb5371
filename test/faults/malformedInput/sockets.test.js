import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { SOCKET_EVENTS } from '@scanline-scout/common/schemas/conversations.js';
import { signUpUser } from '../../support/httpClient.js';
import { connectClient, startConversation } from '../../support/messaging.js';
import { waitUntil } from '../../support/waitUntil.js';
import { createDeployment } from '../support/deployment.js';
import { assertCleanShutdown, listLoggedErrors } from '../support/serverState.js';
import { formatMutation, listBodyMutations, serializeBody } from './mutations.js';

const DEEP_ARRAY = '['.repeat(20_000) + ']'.repeat(20_000);
const MALFORMED_TOKENS = [undefined, null, 1, true, [], {}, '', '\0', '\ud800', 'a'.repeat(50_000)];

// Socket.IO packets: a type (0 connect, 2 event, 3 ack, 4 error, 5 binary event), then JSON.
const MALFORMED_PACKETS = [
  '',
  '9',
  '0',
  '0null',
  '0/unknown,{}',
  `0{"token":${DEEP_ARRAY}}`,
  '2',
  '2[',
  '2[]',
  '2{}',
  '2[null]',
  '2[{"toString":1}]',
  '2["message:send"]',
  `2["message:send"${',0'.repeat(30_000)}]`,
  '399[]',
  '4{}',
  '51-["message:send",{"_placeholder":true,"num":"length"}]',
  '59999999999-["message:send"]',
  Buffer.from([0, 255]),
  ...[
    ...Object.values(SOCKET_EVENTS),
    'error',
    'disconnect',
    'newListener',
    'resync',
    '__proto__',
  ].map((eventName) => `2["${eventName}",null]`),
];

/** Sends `payloadJson` verbatim, as the client library could not serialize it, and returns the ack. */
function sendRawMessage({ io: { engine } }, payloadJson) {
  return new Promise((resolve, reject) => {
    engine.once('close', (reason) => reject(new Error(`Socket closed (reason=${reason})`)));
    engine.on('message', function readAck(packet) {
      if (packet.startsWith('30[')) {
        engine.off('message', readAck);
        resolve(JSON.parse(packet.slice(2))[0]);
      }
    });
    const eventArguments = [`"${SOCKET_EVENTS.messageSend}"`, payloadJson].filter(Boolean);
    engine.send(`20[${eventArguments}]`);
  });
}

test('given malformed socket input', { timeout: 180_000 }, async (context) => {
  const deployment = await createDeployment(context);
  const server = await deployment.startServer();

  async function connectSender(user) {
    const conversationId = await startConversation(user, await signUpUser(server.url));
    const buildPayload = () => ({ conversationId, body: 'Hello', clientId: randomUUID() });
    return { ...(await connectClient(server.url, user.token)), buildPayload };
  }

  await context.test('a handshake with a malformed token is refused', async () => {
    for (const token of MALFORMED_TOKENS) {
      await assert.rejects(connectClient(server.url, token), { message: 'unauthorized' });
    }
  });

  const usersByRole = {
    collector: await signUpUser(server.url),
    moderator: await deployment.signUpModerator(server),
  };
  for (const [role, user] of Object.entries(usersByRole)) {
    await context.test(`a ${role}'s message:send is stored or clearly refused`, async () => {
      const { socket, buildPayload } = await connectSender(user);
      for (const mutation of listBodyMutations(buildPayload())) {
        const ack = await sendRawMessage(socket, serializeBody(buildPayload(), mutation));
        assert.ok(
          ack.id || ['invalid_input', 'not_found'].includes(ack.error),
          `${formatMutation(mutation)}: ${JSON.stringify(ack)}`,
        );
      }
    });
  }

  await context.test('a binary message body is refused', async () => {
    const { send, buildPayload } = await connectSender(await signUpUser(server.url));
    const ack = await send({ ...buildPayload(), body: Buffer.from('Hello') });
    assert.equal(ack.error, 'invalid_input');
  });

  await context.test('an oversized packet closes its socket', async () => {
    const { socket, buildPayload } = await connectSender(await signUpUser(server.url));
    socket.emit(SOCKET_EVENTS.messageSend, { ...buildPayload(), body: 'a'.repeat(70_000) });
    assert.ok(await waitUntil(() => socket.disconnected));
  });

  await context.test("a malformed packet does not affect another user's socket", async () => {
    const otherClient = await connectSender(await signUpUser(server.url));
    for (const packet of MALFORMED_PACKETS) {
      const { socket, send } = await connectClient(server.url, usersByRole.collector.token);
      socket.io.engine.send(packet);
      // Settles after the server has processed `packet`: with an ack, or because it closed the socket.
      await send({}).catch(() => assert.ok(socket.disconnected));
      socket.disconnect();
    }
    assert.ok((await otherClient.send(otherClient.buildPayload())).id);
  });

  await context.test('the server logs no error', () => {
    assert.deepEqual(listLoggedErrors(server), []);
  });

  await context.test('the server shuts down cleanly', () => assertCleanShutdown(server));
});
