import { after, before, beforeEach } from 'node:test';
import { startTestServer } from '../../support/testServer.js';

export let server;
export let user;
export let otherUser;

/** Starts one `server` for the test file, and signs up a new `user` and `otherUser` for each test. */
export function setUpCollectors() {
  before(async () => {
    server = await startTestServer();
  });
  beforeEach(async () => {
    [user, otherUser] = await Promise.all([server.signUp(), server.signUp()]);
  });
  after(() => server.close());
}
