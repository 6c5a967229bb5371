import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '@scanline-scout/common/durations.js';
import { runIngestion } from '../../../server/src/ingestion/runIngestion.js';
import { MAX_ATTEMPTS_PER_SLOT } from '../../../server/src/ingestion/schedule.js';
import { buildStatusReport } from '../../../server/src/ingestion/statusReport.js';
import { buildListing } from '../../support/fixedMarketplace.js';
import { setUpScenarios } from './support/scenario.js';

const createScenario = setUpScenarios();

async function readStatusSection({ services, adapter }) {
  const sections = (await buildStatusReport(services)).text.split('\n\n');
  return sections.find((section) => section.startsWith(`${adapter.name}:`));
}

test('a new marketplace has not run yet', async () => {
  assert.match(await readStatusSection(createScenario()), /: not run yet/);
});

test('a healthy marketplace shows its rejections by reason', async () => {
  const scenario = createScenario();
  await scenario.runCycle([buildListing({ title: 'WANTED tube TV' })]);
  assert.match(await readStatusSection(scenario), /: healthy.*Rejected +1 \(wanted 1\)/s);
});

test('a failing marketplace shows its error', async () => {
  const scenario = createScenario();
  await scenario.runFailedCycle();
  assert.match(await readStatusSection(scenario), /: failing.*configured to fail/s);
});

test('a marketplace with no recent run is overdue', async () => {
  const scenario = createScenario();
  await scenario.runCycle([]);
  scenario.clock.advanceBy(HOUR_MS);
  assert.match(await readStatusSection(scenario), /: overdue/);
});

test('a complete fetch shows its coverage and age', async () => {
  const scenario = createScenario();
  await scenario.runCycle([buildListing()]);
  scenario.clock.advanceBy(HOUR_MS / 6);
  assert.match(await readStatusSection(scenario), /coverage 100% \(1 of 1\), swept 10 min ago/);
});

for (const [hours, hasProblem] of [
  [6, false],
  [6.25, true],
]) {
  test(`${hours} hours of successful runs that finish no sweep are a problem: ${hasProblem}`, async () => {
    const scenario = createScenario();
    await scenario.runCycle([]);
    scenario.adapter.answer = { listings: [], complete: false };
    await scenario.advanceTo(scenario.getTime(hours * HOUR_MS));
    assert.equal((await buildStatusReport(scenario.services)).hasProblem, hasProblem);
  });
}

test('a marketplace whose results are mostly unreadable is failing', async () => {
  const scenario = createScenario();
  await scenario.runCycle([buildListing(), { externalId: 'a' }, { externalId: 'b' }]);
  assert.match(await readStatusSection(scenario), /: failing, 2 of 3 results are invalid/);
});

test('a marketplace whose every attempt crashes is failing', async () => {
  const scenario = createScenario();
  for (let count = 0; count < MAX_ATTEMPTS_PER_SLOT; count += 1) {
    await assert.rejects(
      runIngestion(scenario.services, scenario.adapter, { signal: AbortSignal.abort() }),
    );
  }
  assert.equal((await buildStatusReport(scenario.services)).hasProblem, true);
});

test('sweeps that return none of the live listings leave a marketplace behind', async () => {
  const scenario = createScenario({ requestLimit: 1, getDetail: () => ({ state: 'live' }) });
  await scenario.runCycle(Array.from({ length: 6 }, () => buildListing()));
  scenario.adapter.answer = { listings: [] };
  await scenario.advanceTo(scenario.getTime(7 * HOUR_MS));
  assert.match(await readStatusSection(scenario), /: behind by 7 h 0 min/);
});

test('a mass vanish is still shown after later runs', async () => {
  const scenario = createScenario();
  const listings = [buildListing(), buildListing(), buildListing()];
  await scenario.runCycle(listings);
  await scenario.runCycle([listings[0]]);
  await scenario.runCycle(listings);
  assert.match(await readStatusSection(scenario), /2 of 3 listings vanished at once/);
});

test('a removed marketplace is still listed', async () => {
  const scenario = createScenario();
  await scenario.runCycle([]);
  scenario.services.adapters = [];
  assert.match(await readStatusSection(scenario), /: not in MARKETPLACES/);
});
