import { deriveState } from '../sets/deriveState.js';

const EVENT_KINDS = { find: 'logged', sighting: 'logged', purchase: 'acquired', sale: 'sold' };

/** Returns the id of the find whose photos are the set's own, if any. */
export function findGalleryEntryId(records) {
  const { shownListing, origins } = deriveState(records);
  return shownListing ? null : origins.find(({ photos }) => photos.length > 0)?.id;
}

/** Returns the history event of `entry`, without `user`. The gallery's photos are not repeated. */
export function buildEntryEvent(entry, { galleryEntryId } = {}) {
  const { id, entryType, userId, loggedAt, date, notes, locality, sighting } = entry;
  const photos = id === galleryEntryId && entryType === 'find' ? [] : entry.photos;
  const values = Object.entries({ date, notes, photos, locality, sighting });
  const data = Object.fromEntries(values.filter(([, value]) => value?.length > 0));
  return { id, kind: EVENT_KINDS[entryType], entryType, data, userId, at: loggedAt };
}
