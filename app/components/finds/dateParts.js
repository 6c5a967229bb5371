import { EARLIEST_YEAR } from '@scanline-scout/common/schemas/finds.js';
import moment from 'moment';
import { CALENDAR_DATE_FORMAT } from '../../service/drafts/draft.js';

// Dates are "YYYY-MM-DD" strings. A part is a moment unit: 'year', 'month' (from 0) or 'date'.

function createRange(first, last) {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

function createNumberOption(value) {
  return { value, label: String(value) };
}

export function getPreviousDay(date) {
  return moment.utc(date).subtract(1, 'day').format(CALENDAR_DATE_FORMAT);
}

/** Returns `date` with one part changed, limited to the end of its month and to `today`. */
export function changeDatePart(date, { part, value, today }) {
  const changedDate = moment.utc(date).set(part, value).format(CALENDAR_DATE_FORMAT);
  return changedDate > today ? today : changedDate;
}

/** Returns `{part, label, value, options}` for the month, day and year of `date`. */
export function listDateParts(date, today) {
  const selected = moment.utc(date);
  const latest = moment.utc(today);
  const lastMonth = selected.isSame(latest, 'year') ? latest.month() : 11;
  const lastDay = selected.isSame(latest, 'month') ? latest.date() : selected.daysInMonth();
  const monthOptions = createRange(0, lastMonth).map((value) => ({
    value,
    label: moment.monthsShort(value),
  }));
  const yearOptions = createRange(EARLIEST_YEAR, latest.year()).reverse().map(createNumberOption);
  return [
    { part: 'month', label: 'Month', options: monthOptions },
    { part: 'date', label: 'Day', options: createRange(1, lastDay).map(createNumberOption) },
    { part: 'year', label: 'Year', options: yearOptions },
  ].map((datePart) => ({ ...datePart, value: selected.get(datePart.part) }));
}
