import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRetrySchedule, getRetryDelayMs } from '../../../app/service/drafts/retrySchedule.js';

test('the delay doubles up to five minutes', (context) => {
  context.mock.method(Math, 'random', () => 0);

  const delays = [1, 2, 3, 7, 8, 2000].map(getRetryDelayMs);

  assert.deepEqual(delays, [4000, 8000, 16_000, 256_000, 300_000, 300_000]);
});

test('a second failure waits longer than the first', (context) => {
  context.mock.method(Math, 'random', () => 0);
  context.mock.timers.enable({ apis: ['setTimeout'] });
  const schedule = createRetrySchedule(() => {});

  schedule.recordFailure('a', new Error());
  context.mock.timers.tick(4000);
  assert.equal(schedule.isBackingOff('a'), false);

  schedule.recordFailure('a', new Error());
  context.mock.timers.tick(4000);
  assert.equal(schedule.isBackingOff('a'), true);
});
