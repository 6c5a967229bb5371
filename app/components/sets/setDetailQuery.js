/** Adds `cachedDetail`, which can be days old, to `cardSet`, whose price and status take priority. */
export function mergeCachedDetail(cardSet, cachedDetail) {
  if (!cardSet || !cachedDetail) {
    return cardSet ?? cachedDetail;
  }
  return {
    ...cachedDetail,
    ...cardSet,
    // A card carries only the first photos.
    photos: cachedDetail.photos,
    model: cachedDetail.modelId === cardSet.modelId ? cachedDetail.model : undefined,
  };
}
