import { createForbiddenError } from '../http/apiError.js';
import { releasePhotos } from '../media/photoQueries.js';
import { refreshSets } from '../sets/refreshSets.js';
import { resolveSetId } from '../sets/setQueries.js';
import { revokeFindPoints } from './findPoints.js';
import { eraseFinds } from './findRecords.js';
import { listOwnFinds } from './ownRecords.js';
import { deletePurchases } from './purchaseRecords.js';
import { markFindWithdrawn } from './submissionQueries.js';
import { lockRecords } from './userWrite.js';

/** Deletes the user's `finds` among `records`, with their photos, purchases and points. */
export async function deleteFinds(context, records, finds) {
  const { transaction, now } = context;
  for (const find of finds) {
    await deletePurchases(
      transaction,
      records.purchases.filter(({ findId }) => findId === find.id),
    );
    await releasePhotos(transaction, find.photos);
    await eraseFinds(transaction, [find.id], now);
    await markFindWithdrawn(transaction, find.id);
    await revokeFindPoints(context, find);
  }
}

/** Deletes every find that the user has on a set. Repeating it changes nothing. */
export async function deleteOwnFinds(context, setId) {
  const { transaction, user, now } = context;
  const records = await lockRecords(context, setId);
  const isSetDeleted = records.finds.length + records.listings.length === 0;
  if (!isSetDeleted && !records.finds.some((find) => find.userId === user.id)) {
    await resolveSetId(transaction, setId, { viewerId: user.id });
    throw createForbiddenError();
  }
  await deleteFinds(context, records, listOwnFinds(records, user.id));
  await refreshSets(transaction, [setId], { now });
}
