import { deriveState } from '../sets/deriveState.js';
import { sortByKeys } from '../sortByKeys.js';

// Pure selections from `SetRecords`.

export function listOwnFinds(records, userId) {
  return records.finds.filter((find) => find.userId === userId && !find.isDeleted);
}

/** True when `find` gives its set its title and place. */
export function isLeadingFind(records, find) {
  const { shownListing, origins } = deriveState(records);
  return !shownListing && origins[0].id === find.id;
}

/** Merges can leave a user with several finds on a set. This is the one that the app edits. */
export function findOwnFind(records, userId) {
  const finds = listOwnFinds(records, userId);
  return finds.find((find) => isLeadingFind(records, find)) ?? finds[0] ?? null;
}

/** The purchases that put the set in the user's collection. Merges can leave several. */
export function listHeldPurchases(records, userId) {
  return records.purchases.filter(
    (purchase) => purchase.userId === userId && !purchase.isDormant && purchase.saleId === null,
  );
}

export function findLatestOwnSale(records, userId) {
  return records.sales.findLast((sale) => sale.userId === userId) ?? null;
}

/** The purchase that an edit of `find` changes: its own, unless that was sold and bought again. */
export function findPurchaseOfFind({ purchases }, find) {
  const ownPurchases = purchases.filter(({ userId }) => userId === find.userId);
  const [purchase = null] = sortByKeys(ownPurchases, ({ id, findId, saleId }) => [
    findId !== null && findId !== find.id,
    saleId !== null,
    findId === null,
    -id,
  ]);
  return purchase;
}
