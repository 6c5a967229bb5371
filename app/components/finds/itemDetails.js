import moment from 'moment';

const MONTH_FORMATS = ['YYYY MM', 'YYYY M', 'MM YYYY', 'M YYYY', 'MMM YYYY', 'MMMM YYYY'];

/** Converts "March 1998", "3/1998" or "1998" to "1998-03" or "1998", and other text to null. */
export function parseMonth(text) {
  const words = text
    .replace(/[\s.,/-]+/g, ' ')
    .replace(/\bsept\b/i, 'Sep')
    .trim();
  if (/^\d{4}$/.test(words)) {
    return words;
  }
  const month = moment.utc(words, MONTH_FORMATS, true);
  return month.isValid() ? month.format('YYYY-MM') : null;
}

export function formatMonth(monthOrYear) {
  return monthOrYear.includes('-') ? moment.utc(monthOrYear).format('MMMM YYYY') : monthOrYear;
}

/** Converts "12,400" or "12400 h" to a number, and other text to null. */
export function parseHours(text) {
  const digits = /^(\d+|\d{1,3}(?:[ ,.]\d{3})+) ?(?:h|hrs?|hours?)?$/i.exec(text.trim())?.[1];
  return digits ? Number(digits.replace(/\D/g, '')) : null;
}

/** The private fields of a collection item, in the order shown. */
export const ITEM_DETAILS = {
  serialNumber: { label: 'Serial number', formatValue: String },
  manufacturedOn: { label: 'Month made', formatValue: formatMonth },
  itemCondition: { label: 'Condition', formatValue: String },
  hours: { label: 'Hours', formatValue: (hours) => hours.toLocaleString('en-US') },
  repairNotes: { label: 'Repair notes', formatValue: String },
};
