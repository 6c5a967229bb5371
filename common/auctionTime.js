import { DAY_MS, HOUR_MS, MINUTE_MS } from './durations.js';

// A date-only auction ends at the last millisecond of its day in this zone.
export const DATE_ONLY_OPTIONS = {
  timeZone: 'America/Los_Angeles',
  month: 'short',
  day: 'numeric',
};
const shortDateFormatter = new Intl.DateTimeFormat('en-US', DATE_ONLY_OPTIONS);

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

/** Formats the last day of a date-only auction as "Jan 12". */
export function formatLastDay(set) {
  return shortDateFormatter.format(new Date(set.auctionEndsAt));
}
