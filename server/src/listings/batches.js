// Small enough that a merge or a request waits for one batch only briefly.
export const BATCH_SIZE = 200;

export function splitIntoBatches(items) {
  return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, batchIndex) =>
    items.slice(batchIndex * BATCH_SIZE, (batchIndex + 1) * BATCH_SIZE),
  );
}
