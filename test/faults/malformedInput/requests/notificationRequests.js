import { postComment } from '../../../support/moderation.js';
import { PAGE_QUERY, createSetId } from './fixtures.js';

export const NOTIFICATION_REQUESTS = {
  'GET /notifications': () => ({ query: PAGE_QUERY }),
  'GET /notifications/unread': () => ({}),
  'POST /notifications/read': [
    () => ({ body: { lastNotificationId: '1' } }),
    async ({ user, otherUser }) => {
      const setId = await createSetId(user);
      await postComment(otherUser, setId);
      return { body: { setId } };
    },
  ],
  'GET /notifications/settings': () => ({}),
  'PATCH /notifications/settings': () => ({ body: { message: false, comment: true } }),
};
