import {
  notificationReceiptSchema,
  pushSwitchesSchema,
} from '@scanline-scout/common/schemas/notifications.js';
import { pageQuerySchema } from '../http/pagination.js';
import {
  countUnreadActivity,
  markActivityRead,
  markSetOpened,
  readActivityPage,
} from './notificationQueries.js';
import { readPushSwitches, updatePushSwitches } from './pushSwitchQueries.js';

export function registerNotificationRoutes(app, { database, clock, pushSender }) {
  async function readUnreadCount({ user }) {
    return { unreadCount: await countUnreadActivity(database, user.id) };
  }

  async function readSettings({ user }) {
    return {
      switches: await readPushSwitches(database, user.id),
      pushPlatforms: pushSender.platforms,
    };
  }

  app.get('/notifications', { schema: { querystring: pageQuerySchema } }, ({ user, query }) =>
    readActivityPage(database, { userId: user.id, cursor: query.page, now: clock.now() }),
  );

  app.get('/notifications/unread', readUnreadCount);

  app.post(
    '/notifications/read',
    { schema: { body: notificationReceiptSchema } },
    async (request) => {
      const markRead = request.body.setId ? markSetOpened : markActivityRead;
      await markRead(database, { ...request.body, userId: request.user.id, now: clock.now() });
      return readUnreadCount(request);
    },
  );

  app.get('/notifications/settings', readSettings);

  app.patch(
    '/notifications/settings',
    { schema: { body: pushSwitchesSchema } },
    async (request) => {
      await updatePushSwitches(database, request.user.id, request.body);
      return readSettings(request);
    },
  );
}
