import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

// Small enough that serializing one batch holds the event loop for about a millisecond.
export const BATCH_SIZE = 200;
const TIME_SLICE_MS = 0.5;

export function splitIntoBatches(items) {
  return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, batchIndex) =>
    items.slice(batchIndex * BATCH_SIZE, (batchIndex + 1) * BATCH_SIZE),
  );
}

/** Calls `visitItem` for each of `items`, yielding to pending requests every `TIME_SLICE_MS`. */
export async function visitInTimeSlices(items, visitItem) {
  let sliceDeadline = performance.now() + TIME_SLICE_MS;
  for (const item of items) {
    visitItem(item);
    if (performance.now() >= sliceDeadline) {
      await yieldToEventLoop();
      sliceDeadline = performance.now() + TIME_SLICE_MS;
    }
  }
}

/** Returns the result of `operation`, which runs after pending requests have had a turn. */
export async function runInNextTurn(operation) {
  await yieldToEventLoop();
  return operation();
}
