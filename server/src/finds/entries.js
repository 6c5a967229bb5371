import { createForbiddenError, createNotFoundError } from '../http/apiError.js';
import { reconcileLinkPoints } from '../models/linkPoints.js';
import { deriveState } from '../sets/deriveState.js';
import { refreshSets } from '../sets/refreshSets.js';
import { lockSets } from '../sets/setLocks.js';
import { resolveSetId } from '../sets/setQueries.js';
import { editPurchase } from './collectionWrites.js';
import { getEntryPermissions, listClaimedPurchases } from './entryPermissions.js';
import { listEntries, listEntrySetIds } from './entryQueries.js';
import { resolveEntryDate } from './entryValues.js';
import { updateFindVisibility } from './findRecords.js';
import {
  deletePurchases,
  deleteSale,
  savePurchases,
  updatePurchaseVisibility,
  updateSaleDate,
  updateSaleVisibility,
} from './purchaseRecords.js';
import { resolveChanges } from './resolveChanges.js';
import { updateSightingVisibility } from './sightingRecords.js';
import { deleteSighting, editSighting } from './sightings.js';
import { lockRecords } from './userWrite.js';

async function editSale({ transaction, now }, sale, input) {
  const { date = sale.date } = resolveChanges({ date: sale.date }, input);
  await updateSaleDate(transaction, sale.id, resolveEntryDate(date, now));
}

const ENTRY_TYPES = {
  find: { updateVisibility: updateFindVisibility },
  sighting: {
    edit: (context, { entry }, input) => editSighting(context, entry, input),
    delete: deleteSighting,
    updateVisibility: updateSightingVisibility,
  },
  purchase: {
    edit: (context, { records, entry }, input) => editPurchase(context, records, entry, input),
    delete: ({ transaction }, entry) => deletePurchases(transaction, [entry]),
    updateVisibility: updatePurchaseVisibility,
  },
  sale: {
    edit: (context, { entry }, input) => editSale(context, entry, input),
    delete: ({ transaction }, entry) => deleteSale(transaction, entry.id),
    updateVisibility: updateSaleVisibility,
  },
};

/**
 * Runs `operation({records, entry})` under the set's lock, refreshes the set and returns its id.
 * Returns null when there is no such entry.
 */
async function changeEntry(context, eventId, operation) {
  const { transaction, now } = context;
  // After an undone merge, one sale can belong to two sets.
  const setIds = await listEntrySetIds(transaction, [eventId]);
  await lockSets(transaction, setIds);
  const records = setIds.length > 0 && (await lockRecords(context, setIds[0]));
  const entry = records && listEntries(records).find(({ id }) => id === eventId);
  if (!entry) {
    return null;
  }
  await operation({ records, entry });
  await refreshSets(transaction, setIds, { now });
  if (entry.entryType === 'find') {
    await reconcileLinkPoints(transaction, records.memberIds, now);
  }
  return records.setId;
}

/** Edits the user's sighting, purchase or sale. Returns `{setId}`. */
export async function editEntry(context, { eventId, ...input }) {
  const setId = await changeEntry(context, eventId, async ({ records, entry }) => {
    // The reply is the set, so an edit must not be saved on one that the user cannot open.
    await resolveSetId(context.transaction, records.setId, { viewerId: context.user.id });
    if (!getEntryPermissions(records, entry, context.user.id).canEdit) {
      throw createForbiddenError();
    }
    await ENTRY_TYPES[entry.entryType].edit(context, { records, entry }, input);
  });
  if (!setId) {
    throw createNotFoundError('entry');
  }
  return { setId };
}

/** Deletes the user's entry, or rejects another's claim on their find. Repeating it changes nothing. */
export async function deleteEntry(context, eventId) {
  await changeEntry(context, eventId, async ({ records, entry }) => {
    const { canDelete, canReject } = getEntryPermissions(records, entry, context.user.id);
    if (canDelete) {
      await ENTRY_TYPES[entry.entryType].delete(context, entry);
    } else if (canReject) {
      const purchases = listClaimedPurchases(records, entry);
      await savePurchases(
        context.transaction,
        purchases.map((purchase) => ({ ...purchase, isRejected: true })),
      );
    } else {
      throw createForbiddenError();
    }
  });
}

/**
 * Hides an entry, or shows it again. A find that alone describes its set loses only its row in the
 * history. In a merged set, its title, photos, place and model link go with that row.
 */
export function updateEntryVisibility(context, eventId, { isHidden }) {
  return changeEntry(context, eventId, ({ records, entry }) =>
    ENTRY_TYPES[entry.entryType].updateVisibility(context.transaction, eventId, {
      hiddenAt: isHidden ? context.now : null,
      isContentHidden: isHidden && deriveState(records).origins.length > 1,
    }),
  );
}
