import { ITEM_DETAIL_FIELDS } from '@scanline-scout/common/schemas/finds.js';
import { pickFields, replacePhotos, resolveCurrency, resolveOptionalDate } from './entryValues.js';

/** The fields of an item that only its owner sees. */
export const PRIVATE_ITEM_FIELDS = ['pricePaidCents', 'currency', ...ITEM_DETAIL_FIELDS];
export const ITEM_FIELDS = ['date', 'notes', 'photos', 'isPrivate', ...PRIVATE_ITEM_FIELDS];
/** The fields that a bought find passes on to its item. Notes and photos stay with the find. */
export const FIND_ITEM_FIELDS = ['date', 'isPrivate', ...PRIVATE_ITEM_FIELDS];

export function createEmptyItem({ user, now }, { id, setId, findId = null }) {
  return {
    id,
    setId,
    findId,
    userId: user.id,
    photos: [],
    isPrivate: false,
    isDormant: false,
    isRejected: false,
    loggedAt: now,
  };
}

/** Returns `stored` with `changes` applied and checked, and attaches or releases its photos. */
export async function applyItemChanges(context, stored, changes) {
  const item = { ...stored, ...pickFields(changes, ITEM_FIELDS) };
  item.date = resolveOptionalDate(item, context.now);
  item.currency = resolveCurrency(item, 'pricePaidCents', context.user);
  await replacePhotos(context, { previousKeys: stored.photos, keys: item.photos });
  return item;
}
