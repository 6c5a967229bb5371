import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@scanline-scout/common/durations.js';
import fc from 'fast-check';
import { SLOT_MS } from '../../../server/src/ingestion/schedule.js';
import { buildListing } from '../../support/fixedMarketplace.js';
import { runLifecycleJobs, setUpScenarios } from './support/scenario.js';

const createScenario = setUpScenarios();

const LISTING_COUNT = 4;

// 'extended' gives the listing a new end time, which makes it an auction from then on.
const stepArbitrary = fc.record({
  elapsedMinutes: fc.constantFrom(1, 5, 15, 15, 15, 15, 40, 1425, 1439, 1440),
  fetchOutcome: fc.constantFrom('complete', 'complete', 'complete', 'capped', 'failed'),
  actions: fc.array(
    fc.record({
      kind: fc.constantFrom('seen', 'seen', 'missed', 'missed', 'missed', 'extended', 'rejected'),
      extensionMinutes: fc.constantFrom(-5, 0, 5, 15, 45, 3000),
    }),
    { minLength: LISTING_COUNT, maxLength: LISTING_COUNT },
  ),
});

/** The reference model. `result` is what a fetch returned for the listing, if anything. */
function updateModel(model, { result, isMiss, nowMs }) {
  const hasEndedByTime = model.endedAtMs === model.endsAtMs;
  if (result?.title) {
    model.isStored = true;
    model.endsAtMs = result.auctionEndsAt ? Date.parse(result.auctionEndsAt) : Infinity;
  }
  model.missCount = result ? 0 : model.missCount + Number(isMiss);
  if (model.missCount < 2 && model.endsAtMs > nowMs) {
    model.endedAtMs = null;
  } else if (model.isStored && model.endedAtMs === null) {
    model.endedAtMs = Math.min(model.endsAtMs, nowMs);
  } else if (hasEndedByTime) {
    model.endedAtMs = Math.max(model.endedAtMs, model.endsAtMs);
  }
}

function buildResult(listing, { kind, extensionMinutes }, scenario) {
  if (kind === 'extended') {
    listing.auctionEndsAt = scenario.getTime(extensionMinutes * MINUTE_MS);
  }
  if (kind === 'missed') {
    return null;
  }
  return kind === 'rejected' ? { externalId: listing.externalId } : { ...listing };
}

async function assertMatchesModel(scenario, { listing, endedAtMs }, feed) {
  const set = await scenario.readSet(listing);
  assert.deepEqual(
    {
      status: set.status,
      endedAt: set.endedAt,
      isInFeed: feed.some(({ id }) => id === set.id),
      eventKinds: set.events.map((event) => event.kind),
    },
    {
      status: endedAtMs === null ? 'active' : 'ended',
      endedAt: endedAtMs && new Date(endedAtMs).toISOString(),
      isInFeed: endedAtMs === null || scenario.clock.now() - endedAtMs < DAY_MS,
      eventKinds: endedAtMs === null ? ['listed'] : ['ended', 'listed'],
    },
  );
}

async function runSteps(steps) {
  const scenario = createScenario();
  const models = Array.from({ length: LISTING_COUNT }, () => ({
    listing: buildListing(),
    isStored: false,
    missCount: 0,
    endedAtMs: null,
  }));
  let previousSlot = null;

  for (const { elapsedMinutes, fetchOutcome, actions } of steps) {
    scenario.clock.advanceBy(elapsedMinutes * MINUTE_MS);
    const results = models.map(({ listing }, index) =>
      buildResult(listing, actions[index], scenario),
    );
    scenario.adapter.answer = {
      listings: results.filter(Boolean),
      complete: fetchOutcome === 'complete',
      fail: fetchOutcome === 'failed',
    };
    await runLifecycleJobs(scenario.services);

    const nowMs = scenario.clock.now().getTime();
    const slot = Math.floor(nowMs / SLOT_MS);
    const isFetched = slot !== previousSlot && fetchOutcome !== 'failed';
    previousSlot = slot;
    const feed = await scenario.readFeed();
    for (const [index, model] of models.entries()) {
      const result = isFetched ? results[index] : null;
      updateModel(model, { result, isMiss: isFetched && fetchOutcome === 'complete', nowMs });
      if (model.isStored) {
        await assertMatchesModel(scenario, model, feed);
      }
    }
  }
}

test('random histories end, revive and expire listings as the reference model does', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 8, maxLength: 16 }), runSteps),
    {
      seed: 1,
      numRuns: 20,
      endOnFailure: true,
    },
  );
});
