import {
  DATE_ONLY_OPTIONS,
  formatCountdown,
  formatLastDay,
} from '@scanline-scout/common/auctionTime.js';
import { HOUR_MS } from '@scanline-scout/common/durations.js';
import { formatDateTime } from './dates.js';

const fullDateFormatter = new Intl.DateTimeFormat('en-US', {
  ...DATE_ONLY_OPTIONS,
  year: 'numeric',
});

function getRemainingMs(set, now) {
  return new Date(set.auctionEndsAt).getTime() - now;
}

/** Returns the countdown of a live auction, or "Ends Jan 12" when only its date is known. */
export function formatTimeLeft(set, now) {
  return set.endsOnDateOnly
    ? `Ends ${formatLastDay(set)}`
    : formatCountdown(getRemainingMs(set, now));
}

export function isEndingSoon(set, now) {
  return !set.endsOnDateOnly && getRemainingMs(set, now) < HOUR_MS;
}

/** Formats `time` in the viewer's zone, or as a bare date if it is the end of a date-only `set`. */
export function formatEndTime(set, time) {
  const isDateOnly = set.endsOnDateOnly && getRemainingMs(set, new Date(time).getTime()) === 0;
  return isDateOnly ? fullDateFormatter.format(new Date(time)) : formatDateTime(time);
}
