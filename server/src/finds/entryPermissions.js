import { listOwnFinds } from './ownRecords.js';

/** Returns the purchases that `entry` is, or ends. Other entries have none. */
export function listClaimedPurchases({ purchases }, entry) {
  return purchases.filter(({ id, saleId }) => id === entry.id || saleId === entry.id);
}

/** A logger can dispute what was claimed after their find, but not another person's bought find. */
function canRejectEntry(records, entry, userId) {
  const purchases = listClaimedPurchases(records, entry);
  const isDisputable = (purchase) =>
    purchase.findId === null &&
    listOwnFinds(records, userId).some((find) => find.firstSeenAt <= purchase.loggedAt);
  return purchases.length > 0 && purchases.every(isDisputable);
}

/** Returns what `userId` may do through `/entries/:eventId`. A find has routes of its own. */
export function getEntryPermissions(records, entry, userId) {
  const isAuthor = Boolean(userId) && entry.userId === userId;
  const canChange = isAuthor && entry.entryType !== 'find';
  return {
    canEdit: canChange,
    canDelete: canChange,
    canReject: Boolean(userId) && !isAuthor && canRejectEntry(records, entry, userId),
  };
}
