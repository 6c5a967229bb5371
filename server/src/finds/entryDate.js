import { HOUR_MS } from '@scanline-scout/common/durations.js';
import { FUTURE_DATE_MESSAGE } from '@scanline-scout/common/schemas/finds.js';
import { createFieldError } from '../http/apiError.js';

const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;

function formatUtcDate(epochMs) {
  return new Date(epochMs).toISOString().slice(0, 10);
}

/** Returns `date`, or the UTC day of `now`. Throws a 400 for a day that has begun nowhere yet. */
export function resolveEntryDate(date, now) {
  if (date === undefined) {
    return formatUtcDate(now.getTime());
  }
  if (date > formatUtcDate(now.getTime() + MAX_UTC_OFFSET_MS)) {
    throw createFieldError('date', FUTURE_DATE_MESSAGE);
  }
  return date;
}
