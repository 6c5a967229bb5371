import { FILTERS, PAGE_QUERY, PUSH_HOST } from './fixtures.js';

const SAVED_SEARCH = { name: 'Nearby PVMs', filters: FILTERS, alertsOn: true };

async function createSearchParams(user) {
  return { id: (await user.post('/saved-searches', SAVED_SEARCH)).body.id };
}

export const ALERT_REQUESTS = {
  // A server without push keys validates a device and then refuses it.
  'POST /devices': [
    () => ({ body: { platform: 'ios', token: 'ab'.repeat(32) }, expectedStatus: 409 }),
    () => ({
      expectedStatus: 409,
      body: {
        platform: 'android',
        subscription: {
          endpoint: `https://${PUSH_HOST}/push`,
          keys: { p256dh: 'a'.repeat(87), auth: 'a'.repeat(22) },
        },
      },
    }),
  ],
  'GET /saved-searches': () => ({ query: PAGE_QUERY }),
  'POST /saved-searches': async ({ database, user }) => {
    // Stays below the limit of saved searches per user.
    await database.query('DELETE FROM saved_searches WHERE user_id = $1', [user.id]);
    return { body: SAVED_SEARCH };
  },
  'GET /saved-searches/:id': async ({ user }) => ({ params: await createSearchParams(user) }),
  'PATCH /saved-searches/:id': async ({ user }) => {
    const [search] = (await user.get('/saved-searches')).body.items;
    return {
      params: search ? { id: search.id } : await createSearchParams(user),
      body: SAVED_SEARCH,
    };
  },
  'POST /saved-searches/:id/seen': async ({ user }) => ({ params: await createSearchParams(user) }),
  'DELETE /saved-searches/:id': async ({ user }) => ({ params: await createSearchParams(user) }),
};
