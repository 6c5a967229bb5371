import { getCountryCurrency } from '@scanline-scout/common/countries.js';
import { isPriceInRange } from '@scanline-scout/common/money.js';
import { PRICE_RANGE_MESSAGE } from '@scanline-scout/common/schemas/finds.js';
import { deleteEntry, insertEntry, updateEntry } from '../finds/entries.js';
import { resolveEntryDate } from '../finds/entryDate.js';
import { refreshOrDeleteSet, withdrawEntry } from '../finds/removal.js';
import { refreshSetStatus } from '../finds/setStatus.js';
import { ApiError, createFieldError } from '../http/apiError.js';
import { lockSet } from '../sets/setQueries.js';
import {
  deleteCollectionItem,
  findCollectionItem,
  upsertCollectionItem,
} from './collectionQueries.js';

function resolvePricePaid(input, item, user) {
  const {
    pricePaidCents = item?.pricePaidCents ?? null,
    currency = item?.pricePaidCurrency ?? getCountryCurrency(user.homeCountry),
  } = input;
  if (pricePaidCents === null) {
    return { pricePaidCents, currency: null };
  }
  if (!isPriceInRange(pricePaidCents, currency)) {
    throw createFieldError('pricePaidCents', PRICE_RANGE_MESSAGE);
  }
  return { pricePaidCents, currency };
}

/**
 * Adds a locked set to the user's collection, or updates the fields that `input` defines.
 * Returns the `eventId` of its `acquired` event, and whether the item `isNew`.
 */
export async function saveCollectionItem(context, setId, input) {
  const { transaction, user, now } = context;
  const userId = user.id;
  const item = await findCollectionItem(transaction, { setId, userId });
  if (item && input.onlyIfAbsent) {
    throw new ApiError(409, 'already_in_collection', 'This set is already in your collection.');
  }
  const price = resolvePricePaid(input, item, user);
  const date = resolveEntryDate(input.date ?? item?.acquiredOn, now);
  const data = { date, notes: input.notes, photos: input.photos };

  let eventId = item?.eventId;
  if (item) {
    await updateEntry(context, eventId, data);
  } else {
    eventId = await insertEntry(context, { setId, kind: 'acquired', data });
  }
  await upsertCollectionItem(transaction, { userId, setId, eventId, date, ...price, now });
  await refreshSetStatus(context, setId);
  return { eventId, isNew: !item };
}

/** Undoes "Add to collection". A bought find keeps its history until the find is deleted. */
export async function removeFromCollection(context, { setId: requestedId }) {
  const { transaction, user } = context;
  const setId = await lockSet(transaction, requestedId);
  const item = await deleteCollectionItem(transaction, { setId, userId: user.id });
  if (!item) {
    return;
  }
  if (!item.isFromFind) {
    await deleteEntry(transaction, item.eventId);
  }
  await refreshOrDeleteSet(context, setId);
}

/** Replaces the user's collection item with a `sold` event. Returns the set's id. */
export async function recordSale(context, { setId: requestedId, date }) {
  const { transaction, user, now } = context;
  const setId = await lockSet(transaction, requestedId);
  if (!(await deleteCollectionItem(transaction, { setId, userId: user.id }))) {
    throw new ApiError(404, 'not_in_collection', "That set isn't in your collection.");
  }
  await insertEntry(context, { setId, kind: 'sold', data: { date: resolveEntryDate(date, now) } });
  await refreshSetStatus(context, setId);
  return setId;
}

export const acquisitionHandler = {
  type: 'acquisition',
  async create(context, input) {
    const setId = await lockSet(context.transaction, input.setId);
    const { eventId, isNew } = await saveCollectionItem(context, setId, input);
    // Withdrawing a mere change to an item must not remove the item.
    return { setId, eventId: isNew ? eventId : null };
  },
  async revise(context, { setId }, input) {
    await saveCollectionItem(context, setId, { ...input, onlyIfAbsent: false });
  },
  withdraw: withdrawEntry,
};
