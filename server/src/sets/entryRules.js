import { DAY_MS, HOUR_MS } from '@scanline-scout/common/durations.js';
import { sortByKeys } from '../sortByKeys.js';

// An entry is a record that a collector wrote: a find, a sighting, a purchase or a sale. Its `date`
// is a calendar day in an unknown time zone, and `loggedAt` is when it was written.

const MAX_EASTERN_OFFSET_MS = 14 * HOUR_MS;
const MAX_WESTERN_OFFSET_MS = 12 * HOUR_MS;

export function isEntryPublic({ isHidden, isPrivate, isRejected, isDormant, isDeleted }) {
  return !(isHidden || isPrivate || isRejected || isDormant || isDeleted);
}

/** Returns when `date` begins in the most advanced time zone, in epoch milliseconds. */
export function getEarliestStartMs(date) {
  return Date.parse(date) - MAX_EASTERN_OFFSET_MS;
}

/** Returns `loggedAt` if that fell on the entry's `date` anywhere, and otherwise that day's noon. */
export function getEntryTime({ date, loggedAt }) {
  if (date === null) {
    return loggedAt;
  }
  const dayStartMs = Date.parse(date);
  const isSameDay =
    loggedAt >= getEarliestStartMs(date) && loggedAt < dayStartMs + DAY_MS + MAX_WESTERN_OFFSET_MS;
  return isSameDay ? loggedAt : new Date(dayStartMs + DAY_MS / 2);
}

/** Oldest first. A late upload therefore does not override a newer entry. */
export function sortEntries(entries) {
  return sortByKeys(entries, ({ date, loggedAt, id }) => [date ?? '', loggedAt, Number(id)]);
}
