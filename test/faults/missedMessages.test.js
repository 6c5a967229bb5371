import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { signUpUser } from '../support/httpClient.js';
import { connectClient, sendMessage, startConversation } from '../support/messaging.js';
import { waitUntil } from '../support/waitUntil.js';
import { createDeployment } from './support/deployment.js';
import { followThread } from './support/threadClient.js';

const MESSAGE_BODY = 'Is the PVM still available?';
const SERVER_OPTIONS = { timing: { socketHeartbeatMs: 500, queryTimeoutMs: 2000 } };

/** Opens a conversation whose members use different servers. */
async function connectRecipient(context, { senderServer, recipientServer }) {
  const sender = await signUpUser(senderServer.url);
  const recipient = await signUpUser(recipientServer.url);
  const conversationId = await startConversation(sender, recipient);
  const receivedBodies = await followThread(context, {
    server: recipientServer,
    user: recipient,
    conversationId,
  });
  const waitForMessage = (body) => waitUntil(() => receivedBodies.has(body));
  return { sender, recipient, conversationId, waitForMessage };
}

async function startServers(context) {
  const deployment = await createDeployment(context);
  const [healthyServer, faultyServer] = await Promise.all([
    deployment.startServer({}, SERVER_OPTIONS),
    deployment.startRelayedServer({}, SERVER_OPTIONS),
  ]);
  return { healthyServer, faultyServer };
}

describe('a connected recipient gets a message', { concurrency: 2 }, () => {
  test("sent while its server's connections were stalled", async (context) => {
    const { healthyServer, faultyServer } = await startServers(context);
    const { sender, recipient, waitForMessage } = await connectRecipient(context, {
      senderServer: healthyServer,
      recipientServer: faultyServer,
    });

    faultyServer.relay.stallConnections();
    await sendMessage(healthyServer.url, { sender, recipient, body: MESSAGE_BODY });

    assert.ok(await waitForMessage(MESSAGE_BODY));
  });

  test("sent during its server's outage", async (context) => {
    const { healthyServer, faultyServer } = await startServers(context);
    const { sender, recipient, waitForMessage } = await connectRecipient(context, {
      senderServer: healthyServer,
      recipientServer: faultyServer,
    });

    faultyServer.relay.startOutage();
    await sendMessage(healthyServer.url, { sender, recipient, body: MESSAGE_BODY });
    faultyServer.relay.endOutage();

    assert.ok(await waitForMessage(MESSAGE_BODY));
  });

  test("that the sender's server stored but could not publish", async (context) => {
    const { healthyServer, faultyServer } = await startServers(context);
    const { sender, recipient, conversationId, waitForMessage } = await connectRecipient(context, {
      senderServer: faultyServer,
      recipientServer: healthyServer,
    });
    const { socket } = await connectClient(faultyServer.url, sender.token);

    // Only the notification for the recipient contains the name of that user's room.
    faultyServer.relay.startOutageAt(`user:${recipient.id}`);
    socket.emit('message:send', { conversationId, body: MESSAGE_BODY });
    await waitUntil(() => !faultyServer.relay.isAvailable());
    faultyServer.relay.endOutage();

    assert.ok(await waitForMessage(MESSAGE_BODY));
  });
});
