import { createFieldError, createForbiddenError } from '../http/apiError.js';
import { reconcileLinkPoints } from '../models/linkPoints.js';
import { saveModelLinks } from '../models/linkQueries.js';
import { refreshSets } from '../sets/refreshSets.js';
import { readSet } from '../sets/setQueries.js';
import { allocateEventIds } from './entryQueries.js';
import { pickFields } from './entryValues.js';
import { awardFindPoint, revokeFindPoints } from './findPoints.js';
import { readFindLocation, saveFindLocation, saveFinds } from './findRecords.js';
import { FIND_FIELDS, applyFindChanges, prepareModels } from './findValues.js';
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

/** Writes `changes` to a stored find, and returns the result. A private find earns no point. */
export async function updateFindRecord(context, stored, changes) {
  const { transaction, now } = context;
  const find = await applyFindChanges(context, stored, changes);
  await saveFinds(transaction, [find], now);
  if (changes.location) {
    await saveFindLocation(transaction, find, changes.location);
  }
  if (find.isPrivate !== stored.isPrivate) {
    await (find.isPrivate ? revokeFindPoints : awardFindPoint)(context, find);
  }
  return find;
}

/** Switching to bought restores an earlier purchase, with its date, price and sale. */
async function savePurchaseOfFind(context, { find, item, changes }) {
  const { transaction } = context;
  let stored = item;
  if (changes.kind && item) {
    stored = {
      ...item,
      ...(!item.findId && { findId: find.id, setId: find.setId }),
      isDormant: false,
    };
  } else if (changes.kind) {
    const [id] = await allocateEventIds(transaction, 1);
    stored = {
      ...createEmptyItem(context, { id, setId: find.setId, findId: find.id }),
      date: find.date,
    };
  }
  // An edit must not bring back an item that was removed from the collection.
  if (stored) {
    const itemChanges = { ...pickFields(changes, FIND_ITEM_FIELDS), isPrivate: find.isPrivate };
    await saveItems(transaction, [await applyItemChanges(context, stored, itemChanges)]);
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
  if (modelId !== values.modelId) {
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
    await savePurchaseOfFind(context, { find, item, changes: itemChanges });
  } else if (item?.findId === find.id && input.deletePurchase) {
    await deletePurchases(transaction, [item]);
  } else if (item?.findId === find.id) {
    await savePurchases(transaction, [{ ...item, isDormant: true }]);
  }
  await refreshSets(transaction, [records.setId], { now });
  await reconcileLinkPoints(transaction, records.memberIds, now);
  return { setId: records.setId };
}
