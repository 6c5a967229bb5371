import { DAY_MS, HOUR_MS, MINUTE_MS } from '@scanline-scout/common/durations.js';
import { formatDateTime } from './dates.js';

// A date-only auction ends at the last millisecond of its day in this zone.
const DATE_ONLY_OPTIONS = { timeZone: 'America/Los_Angeles', month: 'short', day: 'numeric' };
const shortDateFormatter = new Intl.DateTimeFormat('en-US', DATE_ONLY_OPTIONS);
const fullDateFormatter = new Intl.DateTimeFormat('en-US', {
  ...DATE_ONLY_OPTIONS,
  year: 'numeric',
});

function getRemainingMs(set, now) {
  return new Date(set.auctionEndsAt).getTime() - now;
}

/** Formats `remainingMs` as "2d 4h", "3h 5m", "12m" or "<1m". It never overstates the time. */
export function formatCountdown(remainingMs) {
  const days = Math.floor(remainingMs / DAY_MS);
  const hours = Math.floor((remainingMs % DAY_MS) / HOUR_MS);
  const minutes = Math.floor((remainingMs % HOUR_MS) / MINUTE_MS);
  if (days > 0) {
    return `${days}d ${hours}h`;
  }
  if (hours > 0) {
    return `${hours}h ${minutes}m`;
  }
  return minutes > 0 ? `${minutes}m` : '<1m';
}

/** Returns the countdown of a live auction, or "Ends Jan 12" when only its date is known. */
export function formatTimeLeft(set, now) {
  return set.endsOnDateOnly
    ? `Ends ${shortDateFormatter.format(new Date(set.auctionEndsAt))}`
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
