import { createFieldError, createForbiddenError } from '../http/apiError.js';
import { reconcileLinkPoints } from '../models/linkPoints.js';
import { saveModelLinks } from '../models/linkQueries.js';
import { refreshSets } from '../sets/refreshSets.js';
import { readSet } from '../sets/setQueries.js';
import { allocateEventIds } from './entryQueries.js';
import { pickFields } from './entryValues.js';
import { readFindLocation } from './findRecords.js';
import { updateFindRecord, updateOwnPrivacy } from './findUpdates.js';
import { FIND_FIELDS, prepareModels } from './findValues.js';
import {
  FIND_ITEM_FIELDS,
  PRIVATE_ITEM_FIELDS,
  applyItemChanges,
  createEmptyItem,
} from './itemValues.js';
import { findOwnFind, findPurchaseOfFind, isLeadingFind } from './ownRecords.js';
import { deletePurchases, readItems, saveItems, savePurchases } from './purchaseRecords.js';
import { resolveChanges } from './resolveChanges.js';
import { findLinkedSetId, parseSharedLink } from './sharedLinks.js';
import { lockReadableRecords } from './userWrite.js';

/** `currency` belongs to the price that is sent with it, or else to the price that the kind shows. */
function isAskingPriceCurrency(input, find) {
  const hasAskingPrice = input.priceCents != null;
  const hasOnePrice = hasAskingPrice !== (input.pricePaidCents != null);
  return hasOnePrice ? hasAskingPrice : (input.kind ?? find.kind) === 'spotted';
}

async function readStoredValues({ transaction, user, now }, { find, item }) {
  const { modelId } = await readSet(transaction, find.setId, { now, viewerId: user.id });
  return {
    ...Object.fromEntries(PRIVATE_ITEM_FIELDS.map((field) => [field, item?.[field] ?? null])),
    ...pickFields(find, [...FIND_FIELDS, 'url']),
    modelId,
    location: await readFindLocation(transaction, find.id),
  };
}

/** Switching to bought restores an earlier purchase, with its date, price and sale. */
async function restoreOrCreateItem(context, { records, find, item }) {
  const { id: findId, setId, date, isPrivate } = find;
  if (item) {
    const isLinked = item.findId || records.purchases.some((other) => other.findId === findId);
    return { ...item, ...(!isLinked && { findId, setId }), isPrivate, isDormant: false };
  }
  const [id] = await allocateEventIds(context.transaction, 1);
  return { ...createEmptyItem(context, { id, setId, findId }), date, isPrivate };
}

async function savePurchaseOfFind(context, { records, find, item, changes }) {
  const stored = changes.kind ? await restoreOrCreateItem(context, { records, find, item }) : item;
  // An edit must not bring back an item that was removed from the collection.
  if (stored) {
    const itemChanges = pickFields(changes, FIND_ITEM_FIELDS);
    await saveItems(context.transaction, [await applyItemChanges(context, stored, itemChanges)]);
  }
}

/** Applies `input` to the user's find on `setId`, or to their find `findId`. Returns `{setId}`. */
export async function editFind(context, { setId, findId }, input) {
  const { transaction, user, now } = context;
  const linkedSetId = input.url && (await findLinkedSetId(transaction, input.url));
  await prepareModels(context, [input]);
  const records = await lockReadableRecords(context, setId);
  const stored = records.finds.find(({ id }) => id === findId) ?? findOwnFind(records, user.id);
  if (!stored) {
    throw createForbiddenError();
  }

  const [item] = await readItems(
    transaction,
    [findPurchaseOfFind(records, stored)].filter(Boolean),
  );
  const isAskingCurrency = isAskingPriceCurrency(input, stored);
  const values = await readStoredValues(context, { find: stored, item });
  const { currency, ...changes } = resolveChanges(
    { ...values, currency: (isAskingCurrency ? stored : item)?.currency ?? null },
    { ...input, url: input.url && parseSharedLink(input.url).url },
  );
  if (changes.url && linkedSetId && linkedSetId !== records.setId) {
    throw createFieldError('url', 'Another set already has that link.', 'known_link');
  }

  const { modelId = values.modelId } = changes;
  const hasModelChanged = modelId !== values.modelId;
  if (hasModelChanged) {
    if (!isLeadingFind(records, stored)) {
      throw createFieldError(
        'modelId',
        'This find was merged into another set. Change the model on that set.',
      );
    }
    await saveModelLinks(transaction, [{ setId: records.setId, modelId, userId: user.id }], now);
  }
  const find = await updateFindRecord(context, stored, {
    ...changes,
    modelId,
    ...(isAskingCurrency && { currency }),
  });
  if (find.kind === 'bought') {
    const itemChanges = { ...changes, ...(!isAskingCurrency && { currency }) };
    await savePurchaseOfFind(context, { records, find, item, changes: itemChanges });
  } else if (item && (item.findId === find.id || (changes.kind && !item.findId))) {
    await (input.deletePurchase
      ? deletePurchases(transaction, [item])
      : savePurchases(transaction, [{ ...item, isDormant: true }]));
  }
  if (changes.isPrivate !== undefined) {
    await updateOwnPrivacy(context, records.setId, find);
  }
  await refreshSets(transaction, [records.setId], { now });
  if (hasModelChanged) {
    await reconcileLinkPoints(transaction, records.memberIds, now);
  }
  return { setId: records.setId };
}
