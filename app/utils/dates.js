import { DAY_MS, HOUR_MS, MINUTE_MS } from '@scanline-scout/common/durations.js';
import moment from 'moment';

const AGE_UNITS = [
  { suffix: 'y', singular: 'year', plural: 'years', durationMs: 365 * DAY_MS },
  { suffix: 'mo', singular: 'month', plural: 'months', durationMs: 30 * DAY_MS },
  { suffix: 'd', singular: 'day', plural: 'days', durationMs: DAY_MS },
  { suffix: 'h', singular: 'hour', plural: 'hours', durationMs: HOUR_MS },
  { suffix: 'm', singular: 'min', plural: 'min', durationMs: MINUTE_MS },
];

function formatAgeWith(time, now, formatAmount) {
  const ageMs = now - new Date(time).getTime();
  const unit = AGE_UNITS.find(({ durationMs }) => ageMs >= durationMs);
  return unit ? `${formatAmount(Math.floor(ageMs / unit.durationMs), unit)} ago` : 'just now';
}

/** Formats the time since `time` as "just now", "12m ago" or "3d ago". `now` is in epoch ms. */
export function formatAge(time, now) {
  return formatAgeWith(time, now, (count, { suffix }) => `${count}${suffix}`);
}

/** Like `formatAge`, for running text: "40 min ago" or "3 days ago". */
export function formatLongAge(time, now) {
  return formatAgeWith(
    time,
    now,
    (count, unit) => `${count} ${count === 1 ? unit.singular : unit.plural}`,
  );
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
