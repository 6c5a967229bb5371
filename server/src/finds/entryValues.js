import { getCountryCurrency } from '@scanline-scout/common/countries.js';
import { isPriceInRange } from '@scanline-scout/common/money.js';
import { FUTURE_DATE_MESSAGE, PRICE_RANGE_MESSAGE } from '@scanline-scout/common/schemas/finds.js';
import { createFieldError } from '../http/apiError.js';
import { attachPhotos } from '../media/attachments.js';
import { releasePhotos } from '../media/photoQueries.js';
import { getEarliestStartMs } from '../sets/entryRules.js';

/** Returns `date`, or the UTC day of `now`. Throws a 400 for a day that has begun nowhere yet. */
export function resolveEntryDate(date, now) {
  if (date == null) {
    return now.toISOString().slice(0, 10);
  }
  if (getEarliestStartMs(date) > now) {
    throw createFieldError('date', FUTURE_DATE_MESSAGE);
  }
  return date;
}

/** `resolveEntryDate` for a find or a purchase, whose date may be unknown while it is private. */
export function resolveOptionalDate({ date, isPrivate }, now) {
  return date === null && isPrivate ? null : resolveEntryDate(date, now);
}

/** Returns the currency of the amount `values[field]`, or null without one. Checks its range. */
export function resolveCurrency(values, field, user) {
  if (values[field] == null) {
    return null;
  }
  const currency = values.currency ?? getCountryCurrency(user.homeCountry);
  if (!isPriceInRange(values[field], currency)) {
    throw createFieldError(field, PRICE_RANGE_MESSAGE);
  }
  return currency;
}

/** Attaches the `keys` that are not among `previousKeys`, and releases those that were dropped. */
export async function replacePhotos({ transaction, user }, { previousKeys = [], keys }) {
  if (keys.length + previousKeys.length === 0) {
    return;
  }
  await attachPhotos(transaction, { keys, previousKeys, userId: user.id });
  await releasePhotos(
    transaction,
    previousKeys.filter((key) => !keys.includes(key)),
  );
}

/** Returns those `fields` of `values` that are defined. Empty text becomes null. */
export function pickFields(values, fields) {
  const definedFields = fields.filter((field) => values[field] !== undefined);
  return Object.fromEntries(
    definedFields.map((field) => [field, values[field] === '' ? null : values[field]]),
  );
}
