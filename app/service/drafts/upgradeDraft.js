/**
 * Converts a version 1 draft, which held every field of its form and not the values that it started
 * from. Its edit therefore sends the fields that have a value, and removes no photo and no link.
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
    fields: { ...fields, pricePaidCurrency: currency },
    form: null,
    unconfirmed: null,
  };
}
