import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { logFind, readSet } from '../../support/finds.js';
import { startTestServer } from '../../support/testServer.js';

const POSITION = { lat: 41.92, lng: -87.65 };

let server;
let logger;

before(async () => {
  server = await startTestServer();
  logger = await server.signUp();
});
after(() => server.close());

for (const [name, location, expected] of [
  ['a GPS position', POSITION, true],
  ['a GPS position that is shown as its town', { ...POSITION, precision: 'town' }, false],
  ['a suggested town', { ...POSITION, place: 'Chicago, IL' }, false],
  ['a typed town', { place: 'Chicago, IL' }, false],
  ['a postal code', { postalCode: '60614' }, false],
]) {
  test(`hasRoughPosition is ${expected} for a find with ${name}`, async () => {
    const { id } = await logFind(logger, { location });
    assert.equal((await readSet(server.guest, id)).hasRoughPosition, expected);
  });
}

test('an edit of another field keeps hasRoughPosition', async () => {
  const { id } = await logFind(logger, { location: POSITION });
  const { body } = await logger.patch(`/sets/${id}`, { notes: 'By the alley' });
  assert.equal(body.hasRoughPosition, true);
});
