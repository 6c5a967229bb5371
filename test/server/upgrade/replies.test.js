import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { buildExpectedBody } from './intendedChanges.js';
import { RECORDED_REPLIES, startUpgradedServer } from './upgradedServer.js';

let server;

before(async () => {
  server = await startUpgradedServer();
});
after(() => server.close());

/** Returns `actual` without the object keys that `expected` lacks, at any depth. */
function omitAddedFields(actual, expected) {
  if (!actual || !expected || typeof expected !== 'object') {
    return actual;
  }
  if (Array.isArray(actual)) {
    return actual.map((item, index) => omitAddedFields(item, expected[index]));
  }
  return Object.fromEntries(
    Object.keys(expected).map((key) => [key, omitAddedFields(actual[key], expected[key])]),
  );
}

for (const recorded of RECORDED_REPLIES) {
  test(`${recorded.name} reads as it did before the upgrade`, async () => {
    const { status, body } = await server.getClient(recorded.viewer).get(recorded.path);

    assert.equal(status, recorded.status);
    if (recorded.body) {
      const expectedBody = buildExpectedBody(recorded);
      assert.deepEqual(omitAddedFields(body, expectedBody), expectedBody);
    }
  });
}
