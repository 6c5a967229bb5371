import assert from 'node:assert/strict';
import { afterEach, beforeEach, mock, test } from 'node:test';
import { HOUR_MS } from '@scanline-scout/common/durations.js';
import {
  getServerNow,
  restoreServerClock,
  subscribeToTicker,
  syncServerClock,
} from '../../app/service/serverClock.js';
import { createMemoryStorage } from './support/memoryStorage.js';
import { NOW_MS, createTimestamp } from './support/sets.js';

let storage;

beforeEach(async () => {
  mock.method(Date, 'now', () => NOW_MS);
  storage = createMemoryStorage();
  await restoreServerClock(storage);
});

afterEach(() => mock.restoreAll());

test('the clock follows the server time', () => {
  syncServerClock(createTimestamp(-3 * HOUR_MS));

  assert.equal(getServerNow(), NOW_MS - 3 * HOUR_MS);
});

test('the offset is restored from storage', async () => {
  syncServerClock(createTimestamp(HOUR_MS));
  await restoreServerClock(createMemoryStorage());

  await restoreServerClock(storage);

  assert.equal(getServerNow(), NOW_MS + HOUR_MS);
});

test('a missing header leaves the offset unchanged', () => {
  syncServerClock(undefined);

  assert.equal(getServerNow(), NOW_MS);
});

test('all subscribers share one timer', () => {
  const setIntervalSpy = mock.method(globalThis, 'setInterval');

  const unsubscribeFunctions = [subscribeToTicker(() => {}), subscribeToTicker(() => {})];
  unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());

  assert.equal(setIntervalSpy.mock.callCount(), 1);
});
