import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildListing } from '../../support/fixedMarketplace.js';
import { setUpScenarios } from './support/scenario.js';

// In this zone, 2030-03-10 has 23 hours and 2030-11-03 has 25.
process.env.TZ = 'America/Chicago';

const createScenario = setUpScenarios('2030-03-09T10:00:00-06:00');

test('an ended set stays for 24 elapsed hours when the clocks go forward', async () => {
  const scenario = createScenario();
  await scenario.runCycle([buildListing({ auctionEndsAt: '2030-03-09T12:00:00-06:00' })]);
  await scenario.advanceTo('2030-03-10T13:00:00-05:00', -1);
  assert.equal((await scenario.readFeed()).length, 1);
  await scenario.advanceTo('2030-03-10T13:00:00-05:00');
  assert.equal((await scenario.readFeed()).length, 0);
});

test('a local time that occurs twice when the clocks go back is two slots', async () => {
  const scenario = createScenario();
  await scenario.advanceTo('2030-11-03T01:30:00-05:00');
  await scenario.advanceTo('2030-11-03T01:30:00-06:00');
  assert.deepEqual(await scenario.readRunStatuses(), ['succeeded', 'succeeded']);
});
