import { isDeepStrictEqual } from 'node:util';
import { MAX_PHOTO_COUNT } from '@scanline-scout/common/limits.js';
import { createEditConflictError, createFieldError } from '../http/apiError.js';
import { pickFields } from './entryValues.js';

/** Applies to `stored` the additions, removals and order that turn `expected` into `requested`. */
function mergePhotos({ stored, expected, requested }) {
  const photos = [
    ...requested.filter((key) => stored.includes(key) || !expected.includes(key)),
    ...stored.filter((key) => !requested.includes(key) && !expected.includes(key)),
  ];
  if (photos.length > MAX_PHOTO_COUNT) {
    const message = `Photos were added from another device, which makes ${photos.length}. Keep up to ${MAX_PHOTO_COUNT}.`;
    throw createFieldError('photos', message);
  }
  return photos;
}

/** A price and its currency are one value, so $55 conflicts with a change from $40 to €40. */
function findPriceConflicts({ stored, expected, requested }) {
  const fields = ['priceCents', 'pricePaidCents', 'currency'].filter((field) => field in requested);
  const differsFrom = (values, others) =>
    fields.some((field) => others[field] !== undefined && values[field] !== others[field]);
  const hasConflict =
    differsFrom(requested, expected) &&
    differsFrom(stored, expected) &&
    differsFrom(stored, requested);
  return hasConflict ? pickFields(stored, [...fields, 'currency']) : {};
}

/**
 * Returns the fields of `stored` that `input` changes. A field in `input.expected` counts only if
 * the person changed it, and throws a 409 if someone else changed it to a third value.
 */
export function resolveChanges(stored, input) {
  const requested = pickFields(input, Object.keys(stored));
  const expected = pickFields(input.expected ?? {}, Object.keys(requested));
  const changes = {};
  const conflicts = findPriceConflicts({ stored, expected, requested });
  for (const [field, value] of Object.entries(requested)) {
    if (isDeepStrictEqual(value, stored[field]) || isDeepStrictEqual(value, expected[field])) {
      continue;
    }
    if (expected[field] === undefined || isDeepStrictEqual(stored[field], expected[field])) {
      changes[field] = value;
    } else if (field === 'photos') {
      changes.photos = mergePhotos({
        stored: stored.photos,
        expected: expected.photos ?? [],
        requested: value,
      });
    } else {
      conflicts[field] = stored[field];
    }
  }
  if (Object.keys(conflicts).length > 0) {
    throw createEditConflictError(conflicts);
  }
  return changes;
}
