import { logSighting } from '../../../support/finds.js';
import { sendMessage } from '../../../support/messaging.js';
import { fileReport, postComment } from '../../../support/moderation.js';
import { PAGE_QUERY, createSetId } from './fixtures.js';

function receiveMessage({ server, user, otherUser }) {
  return sendMessage(server.url, { sender: otherUser, recipient: user, body: 'Hello' });
}

async function createConversationParams(scenario) {
  return { id: (await receiveMessage(scenario)).conversationId };
}

export const COMMUNITY_REQUESTS = {
  'GET /sets/:id/comments': ({ setId }) => ({ params: { id: setId }, query: PAGE_QUERY }),
  'POST /sets/:id/comments': ({ setId }) => ({ params: { id: setId }, body: { body: 'Nice set' } }),
  'DELETE /comments/:id': async ({ user, setId }) => ({
    params: { id: (await postComment(user, setId)).id },
  }),
  'GET /conversations': () => ({ query: PAGE_QUERY }),
  'GET /conversations/unread': () => ({}),
  'POST /conversations': ({ otherUser }) => ({ body: { userId: otherUser.id } }),
  'GET /conversations/:id': async (scenario) => ({
    params: await createConversationParams(scenario),
  }),
  'GET /conversations/:id/messages': async (scenario) => ({
    params: await createConversationParams(scenario),
    query: PAGE_QUERY,
  }),
  'POST /conversations/:id/read': async (scenario) => {
    const message = await receiveMessage(scenario);
    return { params: { id: message.conversationId }, body: { lastMessageId: message.id } };
  },
  'GET /blocks': () => ({ query: PAGE_QUERY }),
  'PUT /blocks/:userId': ({ otherUser }) => ({ params: { userId: otherUser.id } }),
  'DELETE /blocks/:userId': ({ otherUser }) => ({ params: { userId: otherUser.id } }),
  'POST /reports': [
    async ({ otherUser }) => {
      const sighting = { sighting: 'still_there', notes: 'On the curb' };
      const { events } = await logSighting(otherUser, await createSetId(otherUser), sighting);
      return { body: { targetType: 'entry', targetId: events[0].id, reason: 'Spam' } };
    },
    async ({ otherUser, setId }) => ({
      body: {
        targetType: 'set',
        targetId: await createSetId(otherUser),
        duplicateOfSetId: setId,
        reason: 'Duplicate',
        note: 'Same photos',
      },
    }),
    async (scenario) => ({
      body: {
        targetType: 'message',
        targetId: (await receiveMessage(scenario)).id,
        reason: 'Spam',
      },
    }),
  ],
  'GET /moderation/reports': () => ({ query: PAGE_QUERY }),
  'POST /moderation/reports/:id/actions': async ({ user, otherUser }) => ({
    params: { id: (await fileReport(user, 'set', await createSetId(otherUser))).id },
    body: { action: 'hide' },
  }),
};
