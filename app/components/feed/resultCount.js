import { MAX_RESULT_COUNT } from '@scanline-scout/common/schemas/filters.js';

/** Formats a count of the Feed's first page, at whose limit the server stops counting. */
export function formatResultCount(count) {
  return `${count.toLocaleString('en-US')}${count >= MAX_RESULT_COUNT ? '+' : ''}`;
}
