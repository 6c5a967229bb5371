import assert from 'node:assert/strict';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { calculateDistanceMi } from '@scanline-scout/common/distance.js';
import { runAdminCommand } from '../support/serverProcess.js';
import { startTestServer } from '../support/testServer.js';

const CITY_CENTERS = [
  { country: 'AU', postalCode: '0800', lat: -12.46, lng: 130.84 },
  { country: 'DE', postalCode: '01067', lat: 51.05, lng: 13.74 },
  { country: 'GB', postalCode: 'sw1a 1aa', lat: 51.5, lng: -0.14 },
  { country: 'NL', postalCode: '1012 JS', lat: 52.37, lng: 4.89 },
  { country: 'SE', postalCode: '11122', lat: 59.33, lng: 18.06 },
];

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.close());

for (const { country, postalCode, ...expectedPoint } of CITY_CENTERS) {
  test(`the ${country} dump locates "${postalCode}"`, async () => {
    const dumpPath = path.join(process.env.SAMPLES_DIR, 'postal', `${country}.txt`);
    await runAdminCommand(['import-postal', dumpPath], {
      DATABASE_URL: server.services.settings.databaseUrl,
    });
    const { body } = await server.guest.get('/places/postal-code', { postalCode, country });
    assert.ok(calculateDistanceMi(body, expectedPoint) < 3, JSON.stringify(body));
  });
}
