import { ApiError } from '../http/apiError.js';
import { refreshSets } from '../sets/refreshSets.js';
import { allocateEventIds } from './entryQueries.js';
import { pickFields, resolveEntryDate } from './entryValues.js';
import { updateOwnPrivacy } from './findUpdates.js';
import { ITEM_FIELDS, applyItemChanges, createEmptyItem } from './itemValues.js';
import { notifyLoggers } from './notifyLoggers.js';
import { findLatestOwnSale, findOwnFind, listHeldPurchases } from './ownRecords.js';
import { deletePurchases, insertSale, readItems, saveItems } from './purchaseRecords.js';
import { resolveChanges } from './resolveChanges.js';
import { lockReadableRecords, lockRecords } from './userWrite.js';

function createNotInCollectionError() {
  return new ApiError(404, 'not_in_collection', "That set isn't in your collection.");
}

/** Ties `item` to the user's find, if that is or becomes a bought one and has no purchase yet. */
function linkToOwnFind(records, item) {
  const find = findOwnFind(records, item.userId);
  const isLinked =
    item.findId ||
    records.purchases.some(({ id, findId }) => id !== item.id && findId === find?.id);
  return find && !isLinked && (find.kind === 'bought' || item.isPrivate)
    ? { ...item, findId: find.id, setId: find.setId }
    : item;
}

export async function editPurchase(context, records, purchase, input) {
  const [stored] = await readItems(context.transaction, [purchase]);
  const changes = resolveChanges(pickFields(stored, ITEM_FIELDS), input);
  const item = await applyItemChanges(context, stored, changes);
  await saveItems(context.transaction, [linkToOwnFind(records, item)]);
  if (changes.isPrivate !== undefined) {
    await updateOwnPrivacy(context, records.setId, item);
  }
}

/** A dormant purchase is taken up again, so that the set is not acquired twice. */
async function readOrCreateItem(context, records) {
  const { transaction, user } = context;
  const dormantPurchases = records.purchases.filter(
    ({ userId, isDormant, saleId }) => userId === user.id && isDormant && saleId === null,
  );
  const [dormantItem] = await readItems(transaction, dormantPurchases);
  const ownFind = findOwnFind(records, user.id);
  const isPrivate = ownFind?.isPrivate ?? false;
  if (dormantItem) {
    const findId = ownFind?.kind === 'bought' ? dormantItem.findId : null;
    return { ...dormantItem, findId, isPrivate, isDormant: false };
  }
  const [id] = await allocateEventIds(transaction, 1);
  return { ...createEmptyItem(context, { id, setId: records.setId }), isPrivate };
}

async function addPurchase(context, records, input) {
  const initial = await readOrCreateItem(context, records);
  const item = await applyItemChanges(context, initial, input);
  await saveItems(context.transaction, [linkToOwnFind(records, item)]);
  if (item.isPrivate !== initial.isPrivate) {
    await updateOwnPrivacy(context, records.setId, item);
  }
  if (!item.isPrivate) {
    await notifyLoggers(context, records, { purchaseId: item.id, status: 'taken' });
  }
  return item.id;
}

/** Adds a set to the user's collection, or edits its item. Returns `setId`, and a new `purchaseId`. */
export async function saveCollectionItem(context, input) {
  const { transaction, user, now } = context;
  const records = await lockReadableRecords(context, input.setId);
  const [purchase] = listHeldPurchases(records, user.id);
  if (purchase && input.onlyIfAbsent) {
    throw new ApiError(409, 'already_in_collection', 'This set is already in your collection.');
  }
  // An edit from an old screen must not bring back a set that was sold or removed.
  if (!purchase && input.expected) {
    throw createNotInCollectionError();
  }

  let purchaseId = null;
  if (purchase) {
    await editPurchase(context, records, purchase, input);
  } else {
    purchaseId = await addPurchase(context, records, input);
  }
  await refreshSets(transaction, [records.setId], { now });
  return { setId: records.setId, purchaseId };
}

export async function removeFromCollection(context, setId) {
  const { transaction, user, now } = context;
  const records = await lockRecords(context, setId);
  await deletePurchases(transaction, listHeldPurchases(records, user.id));
  await refreshSets(transaction, [setId], { now });
}

/** Records that the user sold a set. Repeating it changes nothing. Returns `{setId}`. */
export async function recordSale(context, { setId, date }) {
  const { transaction, user, now } = context;
  const records = await lockReadableRecords(context, setId);
  const purchaseIds = listHeldPurchases(records, user.id).map((purchase) => purchase.id);
  if (purchaseIds.length > 0) {
    await insertSale(transaction, { purchaseIds, date: resolveEntryDate(date, now), now });
    await refreshSets(transaction, [setId], { now });
  } else if (!findLatestOwnSale(records, user.id)) {
    throw createNotInCollectionError();
  }
  return { setId: records.setId };
}
