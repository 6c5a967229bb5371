import { sortByKeys } from '../sortByKeys.js';
import { deriveFindState, listCurrentPurchases } from './deriveFindState.js';
import { deriveListingState } from './deriveListingState.js';
import { isEntryPublic } from './entryRules.js';

// An origin is a record that can describe a set: a listing or a find.

/** Returns the set's `visibility` before any hide, and the `finds` that may describe it. */
function selectFinds({ listings, finds, sightings, purchases, sales }) {
  const unhiddenFinds = finds.filter((find) => !find.isContentHidden);
  const existingFinds = unhiddenFinds.filter((find) => !find.isDeleted);
  const publicFinds = existingFinds.filter((find) => !find.isPrivate);
  if (listings.length > 0 || publicFinds.length > 0) {
    return { visibility: 'public', finds: publicFinds };
  }
  if (existingFinds.length > 0) {
    return { visibility: 'private', finds: existingFinds };
  }
  if (unhiddenFinds.length === 0) {
    return { visibility: 'hidden', finds };
  }
  const formerlyPublicFinds = unhiddenFinds.filter((find) => !find.isPrivate);
  if (
    formerlyPublicFinds.length > 0 &&
    [...sightings, ...purchases, ...sales].some(isEntryPublic)
  ) {
    return { visibility: 'unlisted', finds: formerlyPublicFinds };
  }
  const hasHiddenFind = finds.some((find) => !find.isDeleted);
  return { visibility: hasHiddenFind ? 'hidden' : 'private', finds: unhiddenFinds };
}

/** The owner's record comes first, then the oldest with photos, whichever set survived a merge. */
function rankOrigins(origins, { merges, currentPurchases = [] }) {
  const isOwners = ({ id, userId }) =>
    currentPurchases.some(
      (purchase) => purchase.findId === id || (userId && purchase.userId === userId),
    );
  return sortByKeys(origins, (origin) => [
    !isOwners(origin),
    merges.some((merge) => merge.prefersSurvivor && merge.setId === origin.setId),
    origin.photos.length === 0,
    origin.firstSeenAt,
    Number(origin.id),
  ]);
}

/** A live listing always leads. An ended one leads until collectors know something newer. */
function doListingsLead(listingFields, findFields) {
  if (listingFields.isSuspended) {
    return false;
  }
  if (listingFields.status === 'active') {
    return true;
  }
  return (
    findFields.status !== 'owned' &&
    listingFields.endedAt > (findFields.endedAt ?? findFields.lastSeenAt)
  );
}

/**
 * The part of `deriveSet` that needs no catalog. Returns `visibility`, the status and price
 * `fields`, the `shownListing` if there is one, and `origins`, led by the one that describes the set.
 */
export function deriveState(records) {
  const { merges } = records;
  const selection = selectFinds(records);
  const visibility = records.hides.length > 0 ? 'hidden' : selection.visibility;
  const isCounted = (entry) =>
    isEntryPublic(selection.visibility === 'private' ? { ...entry, isPrivate: false } : entry);
  const entries = {
    finds: selection.finds,
    sightings: records.sightings.filter(isCounted),
    purchases: records.purchases.filter(isCounted),
    sales: records.sales.filter(isCounted),
  };

  const finds = rankOrigins(entries.finds, {
    merges,
    currentPurchases: listCurrentPurchases(entries),
  });
  const findFields = finds.length > 0 ? { source: 'community', ...deriveFindState(entries) } : null;
  if (records.listings.length === 0) {
    return { visibility, fields: findFields, origins: finds };
  }
  const { fields, shown, origins } = deriveListingState(records.listings);
  const listings = [...new Set([...rankOrigins(origins, { merges }), ...records.listings])];
  return !findFields || doListingsLead(fields, findFields)
    ? { visibility, fields, shownListing: shown, origins: [...listings, ...finds] }
    : { visibility, fields: findFields, origins: [...finds, ...listings] };
}
