import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

// Small enough that a merge or a request waits for one batch only briefly.
export const BATCH_SIZE = 200;
const TIME_SLICE_MS = 1;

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
