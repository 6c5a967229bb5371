import { afterEach, beforeEach } from 'node:test';
import { MINUTE_MS } from '@scanline-scout/common/durations.js';
import { createHttpClient } from './httpClient.js';
import { startTestServer } from './testServer.js';

export const FIRST_TOKEN = 'a1'.repeat(32);
export const SECOND_TOKEN = 'b2'.repeat(32);

/** Registers hooks that give each test a `server` with a frozen clock, and a `user` with a phone. */
export function setUpAlerts() {
  const fixture = {
    async saveSearch(filters = { query: 'sony' }, overrides = {}) {
      const search = { name: 'Sony', filters, alertsOn: true, ...overrides };
      return (await fixture.user.post('/saved-searches', search)).body;
    },
    async readSearch({ id }) {
      return (await fixture.user.get(`/saved-searches/${id}`)).body;
    },
    async changeFirstListing(changes) {
      const { listings } = fixture.server.marketplaces.ebay.answer;
      listings[0] = { ...listings[0], ...changes };
      await fixture.server.advanceClock(15 * MINUTE_MS);
    },
    async registerSecondPhone() {
      const { server, user } = fixture;
      const credentials = { login: user.username, password: user.password };
      const { body } = await server.guest.post('/auth/login', credentials);
      const phone = createHttpClient(server.url, body.token);
      await phone.post('/devices', { platform: 'ios', token: SECOND_TOKEN });
    },
    listPushes: (field) => fixture.server.outbox.pushes.map((push) => push[field]),
    listActivity: async () => (await fixture.user.get('/notifications')).body.items,
    readUnreadCount: async () => (await fixture.user.get('/notifications/unread')).body.unreadCount,
  };

  beforeEach(async () => {
    fixture.server = await startTestServer({ frozenAt: '2027-01-08T12:00:00Z' });
    fixture.user = await fixture.server.signUp();
    await fixture.user.post('/devices', { platform: 'ios', token: FIRST_TOKEN });
  });
  afterEach(() => fixture.server.close());
  return fixture;
}
