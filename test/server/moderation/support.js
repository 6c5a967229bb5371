import { after, before, beforeEach } from 'node:test';
import { sendMessage } from '../../support/messaging.js';
import { fileReport, resolveReport } from '../../support/moderation.js';
import { startTestServer } from '../../support/testServer.js';

/**
 * Registers hooks that give each test a `moderator`, a new `author` and `reporter`, and a new
 * marketplace set `setId`. Returns the fixture that holds them.
 */
export function setUpModeration() {
  const fixture = {
    sendToReporter: (body) =>
      sendMessage(fixture.server.url, {
        sender: fixture.author,
        recipient: fixture.reporter,
        body,
      }),

    async reportAndResolve(targetType, targetId, action) {
      const report = await fileReport(fixture.reporter, targetType, targetId);
      await resolveReport(fixture.moderator, report, action);
    },
  };

  before(async () => {
    fixture.server = await startTestServer();
    fixture.moderator = await fixture.server.signUpModerator();
  });
  after(() => fixture.server.close());
  beforeEach(async () => {
    fixture.author = await fixture.server.signUp();
    fixture.reporter = await fixture.server.signUp();
    [fixture.setId] = await fixture.server.addListings([{}]);
  });
  return fixture;
}
