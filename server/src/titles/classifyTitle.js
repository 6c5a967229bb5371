import { findOfferedItem, isOfferedForSet } from './accessoryRules.js';
import { getClauseNeighbor, hasRole, isSetMention } from './terms.js';

const MAX_CRT_SIZE_IN = 40;
// Flat-panel TVs were rarely made in these sizes.
const CRT_TV_SIZES_IN = new Set([5, 9, 13, 14, 20, 21, 25, 27, 35, 36]);
const MAX_UNKNOWN_WORD_COUNT = 1;

function isWantedPost(terms) {
  return terms[0]?.role === 'wantedPrefix' || hasRole(terms, 'wanted');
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

function hasFewUnknownWords(terms, { clauseIndex }) {
  const unknownTerms = terms.filter(
    (term) => term.role === 'unknown' && term.clauseIndex === clauseIndex,
  );
  return unknownTerms.length <= MAX_UNKNOWN_WORD_COUNT;
}

function hasCrtEvidence(terms) {
  const crtTerms = terms.filter((term) => term.isCrt);
  if (crtTerms.length === 0) {
    return false;
  }
  if (hasRole(terms, 'display') || terms.some((term) => term.brand)) {
    return true;
  }
  // "CRT" also abbreviates carton, court and certificate.
  return (
    hasRole(terms, 'gaming') ||
    hasRole(terms, 'qualifier') ||
    hasFewUnknownWords(terms, crtTerms[0])
  );
}

function isEraTerm(term) {
  return term.role === 'era' || term.role === 'year' || term.isEra;
}

/** True for a display that the title dates to the CRT era: "1978 Zenith portable TV". */
function hasEraEvidence(terms) {
  const displayIndex = terms.findLastIndex((term) => term.role === 'display');
  if (displayIndex === -1) {
    return false;
  }
  if (hasRole(terms, 'flatPanelHint')) {
    return terms.some((term) => term.role === 'productLine' && term.isEra);
  }
  const hasBrand = terms.some((term) => term.brand);
  const isTv = terms.some((term) => term.role === 'display' && term.type === 'tv');
  const isDated =
    terms.some(isEraTerm) || (isTv && terms.some((term) => CRT_TV_SIZES_IN.has(term.sizeIn)));
  // Without a brand or a use, a "vintage monitor" is as likely to be a loudspeaker.
  const isVideoDisplay = isTv || hasBrand || terms.some((term) => term.type);
  // In "vintage TV snack plates", the display noun only modifies an unknown one.
  const isHeadNoun = getClauseNeighbor(terms, displayIndex, 1)?.role !== 'unknown';
  const isSubject = hasBrand
    ? isHeadNoun || hasRole(terms, 'size') || hasRole(terms, 'code')
    : isHeadNoun && (hasRole(terms, 'size') || hasFewUnknownWords(terms, terms[displayIndex]));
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
  if (hasRole(terms, 'merchandise')) {
    return 'other_product';
  }
  const offeredItem = findOfferedItem(terms);
  if (offeredItem) {
    return offeredItem.role === 'equipment' ? 'other_product' : 'part_or_accessory';
  }
  if (isOfferedForSet(terms)) {
    return 'part_or_accessory';
  }
  if (hasRole(terms, 'projection')) {
    return 'projection';
  }
  if (hasRole(terms, 'flatPanel') && !isMixedLot(terms)) {
    return 'flat_panel';
  }
  const isCrt = terms.some(isSetMention) && (hasCrtEvidence(terms) || hasEraEvidence(terms));
  return isCrt && !isOversized(terms) ? null : 'no_crt_evidence';
}
