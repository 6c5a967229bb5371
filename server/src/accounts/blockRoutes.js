import { listBlockedUserIds } from './blockQueries.js';

export function registerBlockRoutes(app, { database }) {
  app.get('/blocks/ids', async (request) => ({
    userIds: await listBlockedUserIds(database, request.user.id),
  }));
}
