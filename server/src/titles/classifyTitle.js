import { findOfferedItem, isMerchandise, isOfferedForSet } from './accessoryRules.js';
import { hasCrtEvidence, hasEraEvidence } from './evidenceRules.js';
import { hasRole } from './terms.js';

const MAX_CRT_SIZE_IN = 40;

function isWantedPost(terms) {
  const firstRole = terms[0]?.role;
  const isOffer = firstRole === 'offerPrefix' || firstRole === 'salePrefix';
  return firstRole === 'wantedPrefix' || (!isOffer && hasRole(terms, 'wanted'));
}

/** "CRT and LCD monitors" and "lot: 2 CRT, 1 LCD" offer a CRT beside the display with `otherRole`. */
function isMixedLot(terms, otherRole) {
  const crtIndex = terms.findIndex(
    (term) => term.isCrt && ['crt', 'tube', 'display'].includes(term.role),
  );
  if (crtIndex === -1) {
    return false;
  }
  const otherIndex = terms.findIndex((term) => term.role === otherRole);
  const [firstIndex, lastIndex] = [crtIndex, otherIndex].sort((a, b) => a - b);
  const isLotList =
    terms.some((term) => term.text === 'lot') &&
    terms[firstIndex].clauseIndex !== terms[lastIndex].clauseIndex;
  return isLotList || hasRole(terms.slice(firstIndex, lastIndex), 'and');
}

function isOversized(terms) {
  const sizeTerm = terms.find((term) => term.role === 'size');
  return sizeTerm?.sizeIn > MAX_CRT_SIZE_IN && !hasRole(terms, 'modelNumber');
}

/** Returns why `terms` do not offer a whole direct-view CRT set, or null when they do. */
export function findRejectionReason(terms) {
  if (isWantedPost(terms)) {
    return 'wanted';
  }
  if (isMerchandise(terms)) {
    return 'other_product';
  }
  const offeredItem = findOfferedItem(terms);
  if (offeredItem) {
    return offeredItem.role === 'equipment' ? 'other_product' : 'part_or_accessory';
  }
  if (isOfferedForSet(terms) || hasRole(terms, 'spareNumber')) {
    return 'part_or_accessory';
  }
  if (hasRole(terms, 'projection') && !isMixedLot(terms, 'projection')) {
    return 'projection';
  }
  if (hasRole(terms, 'flatPanel') && !isMixedLot(terms, 'flatPanel')) {
    return 'flat_panel';
  }
  const isCrt = hasCrtEvidence(terms) || hasEraEvidence(terms);
  return isCrt && !isOversized(terms) ? null : 'no_crt_evidence';
}
