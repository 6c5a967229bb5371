import { after, afterEach, before, beforeEach } from 'node:test';
import { startDraftPhone } from '../../support/draftPhone.js';
import { startTestServer } from '../../support/testServer.js';

/** Registers hooks that give a test file a `server`, and each test a new `user` and `phone`. */
export function setUpDraftPhone() {
  const fixture = {};
  before(async () => {
    fixture.server = await startTestServer();
  });
  beforeEach(async () => {
    fixture.user = await fixture.server.signUp();
    fixture.phone = await startDraftPhone(fixture.server, fixture.user);
  });
  afterEach(() => fixture.phone.close());
  after(() => fixture.server.close());
  return fixture;
}
