import { DAY_MS, HOUR_MS, MINUTE_MS } from '@scanline-scout/common/durations.js';
import moment from 'moment';

const AGE_UNITS = [
  { suffix: 'y', durationMs: 365 * DAY_MS },
  { suffix: 'mo', durationMs: 30 * DAY_MS },
  { suffix: 'd', durationMs: DAY_MS },
  { suffix: 'h', durationMs: HOUR_MS },
  { suffix: 'm', durationMs: MINUTE_MS },
];

/** Formats the time since `time` as "just now", "12m ago" or "3d ago". `now` is in epoch ms. */
export function formatAge(time, now) {
  const ageMs = now - new Date(time).getTime();
  const unit = AGE_UNITS.find(({ durationMs }) => ageMs >= durationMs);
  return unit ? `${Math.floor(ageMs / unit.durationMs)}${unit.suffix} ago` : 'just now';
}

export function formatDate(time) {
  return moment(time).format('MMM D, YYYY');
}

export function formatTime(time) {
  return moment(time).format('h:mm A');
}

export function formatDateTime(time) {
  return `${formatDate(time)} at ${formatTime(time)}`;
}

/** Formats a "YYYY-MM-DD" day, which is the same in every time zone. */
export function formatCalendarDate(date) {
  return formatDate(moment.utc(date));
}
