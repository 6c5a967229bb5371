import { findOfferedItem, isMerchandise, isOfferedForSet } from './accessoryRules.js';
import { getClauseNeighbor, hasRole, isConnector } from './terms.js';

const MAX_CRT_SIZE_IN = 40;
// Flat-panel TVs were rarely made in these sizes.
const CRT_TV_SIZES_IN = new Set([5, 9, 13, 14, 20, 21, 25, 27, 35, 36]);
const MAX_UNKNOWN_WORD_COUNT = 1;
const MAX_UNKNOWN_WORD_COUNT_WITH_DISPLAY = 2;

function isWantedPost(terms) {
  const firstRole = terms[0]?.role;
  const isOffer = firstRole === 'offerPrefix' || firstRole === 'salePrefix';
  return firstRole === 'wantedPrefix' || (!isOffer && hasRole(terms, 'wanted'));
}

/** "CRT and LCD monitors" offers at least one CRT. */
function isMixedLot(terms) {
  const crtIndex = terms.findIndex(
    (term) => term.isCrt && ['crt', 'tube', 'display'].includes(term.role),
  );
  const flatPanelIndex = terms.findIndex((term) => term.role === 'flatPanel');
  const [firstIndex, lastIndex] = [crtIndex, flatPanelIndex].sort((a, b) => a - b);
  return crtIndex !== -1 && hasRole(terms.slice(firstIndex, lastIndex), 'and');
}

/** Counts in the noun phrase around `index`, which ends at punctuation, "with" or "and". */
function countUnknownWords(terms, index) {
  const isBoundary = (term) => isConnector(term) || term.clauseIndex !== terms[index].clauseIndex;
  const startIndex = terms.slice(0, index).findLastIndex(isBoundary) + 1;
  const endOffset = terms.slice(index).findIndex(isBoundary);
  const phraseTerms = terms.slice(startIndex, endOffset === -1 ? undefined : index + endOffset);
  return phraseTerms.filter((term) => term.role === 'unknown').length;
}

function hasCrtEvidence(terms) {
  const crtIndex = terms.findIndex((term) => term.isCrt);
  if (crtIndex === -1) {
    return false;
  }
  if (terms.some((term) => term.brand) || hasRole(terms, 'gaming')) {
    return true;
  }
  const unknownWordCount = countUnknownWords(terms, crtIndex);
  if (hasRole(terms, 'display')) {
    // Without a brand, size or number, many unknown words name something else.
    const hasNumber = hasRole(terms, 'size') || hasRole(terms, 'code');
    return hasNumber || unknownWordCount <= MAX_UNKNOWN_WORD_COUNT_WITH_DISPLAY;
  }
  // "CRT" also abbreviates carton, court and certificate.
  return unknownWordCount <= MAX_UNKNOWN_WORD_COUNT || hasRole(terms, 'qualifier');
}

function isEraTerm(term) {
  return term.isEra || term.role === 'year';
}

function isTvEraTerm(term) {
  return term.role === 'era' || CRT_TV_SIZES_IN.has(Math.round(term.sizeIn));
}

/** True for a display that the title dates to the CRT era: "1978 Zenith portable TV". */
function hasEraEvidence(terms) {
  const displayIndex = terms.findLastIndex((term) => term.role === 'display');
  if (displayIndex === -1) {
    return false;
  }
  if (hasRole(terms, 'nonCrtHint')) {
    return terms.some((term) => term.role === 'productLine' && term.isEra);
  }
  const hasBrand = terms.some((term) => term.brand);
  const isTv = terms.some((term) => term.role === 'display' && term.type === 'tv');
  const isDated = terms.some(isEraTerm) || (isTv && terms.some(isTvEraTerm));
  // Without a brand or a use, a "vintage monitor" is as likely to be a loudspeaker.
  const isVideoDisplay = hasBrand || terms[displayIndex].isEra || terms.some((term) => term.type);
  // In "vintage TV snack plates", the display noun only modifies an unknown one.
  const isHeadNoun = getClauseNeighbor(terms, displayIndex, 1)?.role !== 'unknown';
  const isSubject = hasBrand
    ? isHeadNoun || ['size', 'code', 'modelNumber'].some((role) => hasRole(terms, role))
    : isHeadNoun &&
      (hasRole(terms, 'size') || countUnknownWords(terms, displayIndex) <= MAX_UNKNOWN_WORD_COUNT);
  return isDated && isVideoDisplay && isSubject;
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
  if (hasRole(terms, 'projection')) {
    return 'projection';
  }
  if (hasRole(terms, 'flatPanel') && !isMixedLot(terms)) {
    return 'flat_panel';
  }
  const isCrt = hasCrtEvidence(terms) || hasEraEvidence(terms);
  return isCrt && !isOversized(terms) ? null : 'no_crt_evidence';
}
