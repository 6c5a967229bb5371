import { createMovableClock } from './movableClock.js';
import { readDevState, writeDevState } from './devState.js';
import { listSampleListings } from './samples/listings.js';
import { SAMPLE_MARKETPLACE_NAMES, createStandInMarketplace } from './standInMarketplace.js';

const CLOCK_OFFSET_KEY = 'clockOffsetMs';

function getAnswerKey(marketplace) {
  return `marketplace:${marketplace}`;
}

export async function loadClock(database) {
  return createMovableClock({ offsetMs: (await readDevState(database, CLOCK_OFFSET_KEY)) ?? 0 });
}

export async function advanceClock({ database, clock }, durationMs) {
  await writeDevState(database, CLOCK_OFFSET_KEY, clock.getOffsetMs() + durationMs);
  clock.advanceBy(durationMs);
}

/** Sets what `marketplace` returns from now on. An `answer` of null restores the samples. */
export function saveMarketplaceAnswer(database, marketplace, answer) {
  return writeDevState(database, getAnswerKey(marketplace), answer);
}

export function createSampleMarketplaces({ database, clock, getPhotoUrl }) {
  return SAMPLE_MARKETPLACE_NAMES.map((name) =>
    createStandInMarketplace(name, async () => {
      const savedAnswer = await readDevState(database, getAnswerKey(name));
      return savedAnswer ?? { listings: listSampleListings(name, clock.now(), getPhotoUrl) };
    }),
  );
}
