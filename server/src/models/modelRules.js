import { MODEL_FIELD_NAMES, isSameFieldValue } from '@scanline-scout/common/schemas/models.js';
import { normalizeBrand } from '../titles/brands.js';
import { getNameKey } from '../titles/nameKey.js';

export const EMPTY_MODEL = {
  brand: null,
  modelNumber: null,
  type: null,
  screenSizeIn: null,
  tubeType: null,
  inputs: [],
  yearFrom: null,
  yearTo: null,
  notes: '',
};

export function getBrandKey(brand) {
  return getNameKey(normalizeBrand(brand));
}

/** Returns the value of `models.name_key`. */
export function getModelKey({ brand, modelNumber }) {
  return `${getBrandKey(brand)} ${getNameKey(modelNumber)}`;
}

/** Returns `{field: {from, to}}` for each field of `changes` that differs from `model`. */
export function buildDiff(model, changes) {
  const changedFields = MODEL_FIELD_NAMES.filter(
    (field) => changes[field] !== undefined && !isSameFieldValue(model[field], changes[field]),
  );
  return Object.fromEntries(
    changedFields.map((field) => [field, { from: model[field], to: changes[field] }]),
  );
}

/** True when `diff` changes a field that titles are matched on, or that sets copy. */
export function affectsSets(diff) {
  return ['brand', 'modelNumber', 'type'].some((field) => field in diff);
}

export function hasOrderedYears({ yearFrom, yearTo }) {
  return yearFrom === null || yearTo === null || yearFrom <= yearTo;
}

/** Lists the fields of `diff` whose stored value is not the one that the editor `expected`. */
export function listConflictingFields(diff, expected) {
  return Object.keys(diff).filter(
    (field) => field in expected && !isSameFieldValue(expected[field], diff[field].from),
  );
}

/** Skips values that came from revisions which were reverted while a later edit covered them. */
function findRestoredValue(field, value, olderRevisions) {
  let restoredValue = value;
  for (const { status, diff } of olderRevisions.filter((revision) => field in revision.diff)) {
    if (status === 'live') {
      break;
    }
    if (isSameFieldValue(diff[field].to, restoredValue)) {
      restoredValue = diff[field].from;
    }
  }
  return restoredValue;
}

/**
 * Returns the changes that undo `revisionId` in `history` (newest first). A field that a later
 * live revision changed keeps that later value.
 */
export function buildRevertChanges(history, revisionId) {
  const index = history.findIndex((revision) => revision.id === revisionId);
  const laterLiveRevisions = history.slice(0, index).filter(({ status }) => status === 'live');
  const entries = Object.entries(history[index].diff)
    .filter(([field]) => !laterLiveRevisions.some(({ diff }) => field in diff))
    .map(([field, { from }]) => [field, findRestoredValue(field, from, history.slice(index + 1))]);
  return Object.fromEntries(entries);
}

/**
 * Returns the revisions after `revisionId` in `history` (newest first), rewritten to start from the
 * values that it replaced. Otherwise they would still show a hidden revision's text as "from".
 */
export function redactLaterRevisions(history, revisionId) {
  const index = history.findIndex((revision) => revision.id === revisionId);
  const hiddenDiff = history[index].diff;
  const redactChange = ([field, { from, to }]) => {
    const isHiddenValue = field in hiddenDiff && isSameFieldValue(from, hiddenDiff[field].to);
    return [field, { from: isHiddenValue ? hiddenDiff[field].from : from, to }];
  };
  return history.slice(0, index).map(({ id, diff }) => ({
    id,
    diff: Object.fromEntries(Object.entries(diff).map(redactChange)),
  }));
}
