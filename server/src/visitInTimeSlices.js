import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

const TIME_SLICE_MS = 1;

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
