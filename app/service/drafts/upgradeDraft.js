import { createDraft } from './draft.js';
import { isSameValue, pickFields } from './draftChanges.js';

const REMOVABLE_FIELDS = ['title', 'modelId', 'notes', 'pricePaidCents'];
const REMOVAL_MESSAGE = 'Your changes were saved, but nothing was removed. Choose what to keep.';

/** Version 1 filled in the position of a bought set by itself, with no choice of precision. */
function upgradeLocation(type, { kind, location }) {
  const isPosition = location?.lat !== undefined && !location.place;
  const isNewPurchase = type === 'find' && kind === 'bought';
  return isNewPurchase && isPosition ? { ...location, precision: 'town' } : location;
}

/**
 * Converts a version 1 draft, which held every field of its form and not the values that it started
 * from. Its edit therefore sends the fields that have a value, and leaves removals to a review.
 */
export function upgradeVersion1Draft({ fields: { currency, ...fields }, ...draft }) {
  const isEdit =
    draft.type === 'edit' || (draft.type === 'acquisition' && draft.set.isInCollection);
  const savedPhotos = draft.photos.filter((photo) => !photo.fileName);
  return {
    ...draft,
    version: 2,
    set: draft.set && { ...draft.set, isBoughtFind: draft.set.hasLeftCollection, hasPlace: true },
    entry: null,
    original: isEdit ? { photos: savedPhotos.map((photo) => photo.key) } : null,
    isOriginalUnknown: isEdit,
    fields: {
      ...fields,
      location: upgradeLocation(draft.type, fields),
      pricePaidCents: fields.kind === 'spotted' ? undefined : fields.pricePaidCents,
      pricePaidCurrency: currency,
    },
    form: null,
    unconfirmed: null,
  };
}

/**
 * `set` is the reply to `draft`. What it has and a version 1 edit lacks was either removed by the
 * author or added elsewhere. Returns a draft that has those values as conflicts, or null.
 */
export function createRemovalReview(draft, set) {
  if (!draft.isOriginalUnknown) {
    return null;
  }
  const { type, userId, clientId, revision, fields, model } = draft;
  // The reply to a repeated request can lack the record, if that was deleted meanwhile.
  if (!(type === 'edit' ? set.ownFind : set.collectionItem)) {
    return null;
  }
  const review = createDraft({ type, userId, set });
  const { original } = review;
  const names = REMOVABLE_FIELDS.filter(
    (name) => [null, ''].includes(fields[name]) && !isSameValue(original[name], null),
  );
  const photos = review.photos.filter(({ key }) => draft.photos.some((photo) => photo.key === key));
  const conflictNames = photos.length < original.photos.length ? [...names, 'photos'] : names;
  if (conflictNames.length === 0) {
    return null;
  }
  const conflicts = pickFields(original, conflictNames);
  return {
    ...review,
    clientId,
    revision,
    fields: { ...review.fields, ...pickFields(fields, names) },
    model,
    photos,
    refusal: { code: 'edit_conflict', message: REMOVAL_MESSAGE, fields: {}, conflicts },
  };
}
