import { readSetRecords } from '../sets/recordQueries.js';
import { readSet } from '../sets/setQueries.js';
import { resolveOptionalDate } from './entryValues.js';
import { awardFindPoint, revokeFindPoints } from './findPoints.js';
import { saveFindLocation, saveFinds } from './findRecords.js';
import { applyFindChanges } from './findValues.js';
import { listOwnFinds } from './ownRecords.js';
import { savePurchases } from './purchaseRecords.js';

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

/** Gives all of the user's finds and purchases on the set `setId` the privacy `isPrivate`. */
export async function updateOwnPrivacy(context, setId, { isPrivate }) {
  const { transaction, user, now } = context;
  const [records] = await readSetRecords(transaction, [setId]);
  const { modelId } = await readSet(transaction, setId, { now, viewerId: user.id });
  const finds = listOwnFinds(records, user.id).filter((find) => find.isPrivate !== isPrivate);
  for (const find of finds) {
    await updateFindRecord(context, find, {
      modelId,
      isPrivate,
      ...(isPrivate && { kind: 'bought' }),
    });
  }
  const purchases = records.purchases
    .filter(({ userId }) => userId === user.id)
    .map((purchase) => ({
      ...purchase,
      isPrivate,
      date: resolveOptionalDate({ date: purchase.date, isPrivate }, now),
    }));
  await savePurchases(transaction, purchases);
}
