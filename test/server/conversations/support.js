import { after, before, beforeEach } from 'node:test';
import { connectClient, startConversation } from '../../support/messaging.js';
import { startTestServer } from '../../support/testServer.js';

/**
 * Registers hooks that give each test two new connected users, `sender` and `recipient`, and their
 * empty conversation. Returns the fixture, whose `send(body, extraFields)` resolves to the ack.
 */
export function setUpConversation() {
  const fixture = {
    async signUpAndConnect() {
      const user = await fixture.server.signUp();
      return { ...user, ...(await connectClient(fixture.server.url, user.token)) };
    },
    send: (body, extraFields) =>
      fixture.sender.send({ conversationId: fixture.conversationId, body, ...extraFields }),
  };

  before(async () => {
    fixture.server = await startTestServer();
  });
  after(() => fixture.server.close());
  beforeEach(async () => {
    fixture.sender = await fixture.signUpAndConnect();
    fixture.recipient = await fixture.signUpAndConnect();
    fixture.conversationId = await startConversation(fixture.sender, fixture.recipient);
    fixture.path = `/conversations/${fixture.conversationId}`;
  });
  return fixture;
}

export async function readUnreadCount(user) {
  return (await user.get('/conversations/unread')).body.unreadCount;
}

export async function readInbox(user) {
  return (await user.get('/conversations')).body.items;
}
