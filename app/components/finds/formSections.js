/**
 * Says which parts of the form apply to `draft` with the current form `values`. A part that does
 * not apply is neither shown, checked nor sent.
 */
export function getFormSections({ type, set, entry, original }, { kind, isPrivate }) {
  const isFind = type === 'find' || type === 'edit';
  const isSighting = type === 'sighting' || entry?.type === 'sighting';
  const isItem = type === 'acquisition' || (type === 'entry' && 'pricePaidCents' in original);
  const isPurchase = isItem || (isFind && kind === 'bought');
  const isPublicFind = isFind && !(isPurchase && isPrivate);
  const hasLeftCollection = isFind && set?.isBoughtFind && !set.isInCollection;
  return {
    hasKind: isFind,
    hasSighting: isSighting && (set.isSpottedFind || Boolean(original?.sighting)),
    hasPhotosAndNotes: entry?.type !== 'sale',
    hasTitle: isFind && !set?.isMerged,
    hasOffer: isFind && !isPurchase,
    // A bought find is published from its own form, which has the place.
    hasPrivacy: isPurchase && !(isItem && set.isBoughtFind),
    hasPurchase: isPurchase && !hasLeftCollection,
    hasPlace: isSighting || isPublicFind,
    // An edit from the offline cache has no `location`, and the server keeps its own.
    isPlaceRequired:
      isPublicFind && (type === 'find' || Boolean(original.location) || !set.hasPlace),
  };
}
