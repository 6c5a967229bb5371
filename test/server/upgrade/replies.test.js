import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { buildExpectedBody } from './intendedChanges.js';
import { RECORDED_REPLIES, RECORDED_STATE, startUpgradedServer } from './upgradedServer.js';

let server;

before(async () => {
  server = await startUpgradedServer();
});
after(() => server.close());

/** Describes each value of `expected` that `actual` lacks. Added object keys are no difference. */
function listDifferences(actual, expected, path = 'body') {
  if (expected === null || typeof expected !== 'object') {
    const description = `${path}: ${JSON.stringify(actual)}, expected ${JSON.stringify(expected)}`;
    return actual === expected ? [] : [description];
  }
  // An array's own properties include its length.
  return Object.getOwnPropertyNames(expected).flatMap((key) =>
    listDifferences(actual?.[key], expected[key], `${path}.${key}`),
  );
}

for (const recorded of RECORDED_REPLIES) {
  test(`${recorded.name} reads as it did before the upgrade`, async () => {
    const { status, body } = await server.getClient(recorded.viewer).get(recorded.path);

    assert.equal(status, recorded.status);
    if (recorded.body) {
      assert.deepEqual(listDifferences(body, buildExpectedBody(recorded)), []);
    }
  });
}

test('a starter model that a collector edited gains the new specs and keeps the edit', async () => {
  const { body } = await server.guest.get('/models', { query: 'PVM-20M4U' });
  const [{ scanType, tvLines, screenSizeIn }] = body.items;

  assert.deepEqual([scanType, tvLines, screenSizeIn], ['15khz', 800, 19]);
});

test("a stored listing gains its model's new specs", async () => {
  const { path } = RECORDED_REPLIES.find(({ name }) => name === 'a listing that a user linked');

  assert.equal((await server.guest.get(path)).body.scanType, '15khz');
});

test("a hidden set returns to its owner's collection", async () => {
  const { items } = (await server.getClient('cleo').get('/collection')).body;

  assert.deepEqual(
    items.map(({ id, pricePaidCents }) => [id, pricePaidCents]),
    [[RECORDED_STATE.setIds.hiddenInCollection, 39_000]],
  );
});
