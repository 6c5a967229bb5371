import { listScreenSizes } from './readFacts.js';
import { getClauseNeighbor, hasRole, isConnector } from './terms.js';

// Flat-panel TVs were rarely made in these sizes.
const CRT_TV_SIZES_IN = new Set([5, 13, 14, 21, 25, 31, 33, 35, 36]);
// Some were made in these, so a number that follows no CRT scheme is probably a flat panel's.
const MOSTLY_CRT_TV_SIZES_IN = new Set([9, 20, 27]);
const CRT_MONITOR_SIZES_IN = new Set([13, 14]);
const NUMBER_LIKE_PATTERN = /\d[a-z]+\d|[a-z]\d\d|^-\d\d/;
// Early flat panels were sold with these words too.
const SHARED_ERA_PATTERN = /^(colou?r(videomonitor)?|acdc|analog(ue)?|heavy)$/;
const WHOLE_DISPLAY_ROLES = new Set(['display', 'size', 'gaming', 'productLine', 'qualifier']);
const MAX_UNKNOWN_WORD_COUNT = 1;
const MAX_UNKNOWN_WORD_COUNT_WITH_CONTEXT = 2;

function countUnknownWords(terms) {
  return terms.filter((term) => term.role === 'unknown').length;
}

/** Returns the noun phrase around `index`, which ends at punctuation, "with" or "and". */
function getNounPhrase(terms, index) {
  const isBoundary = (term) => isConnector(term) || term.clauseIndex !== terms[index].clauseIndex;
  const startIndex = terms.slice(0, index).findLastIndex(isBoundary) + 1;
  const endOffset = terms.slice(index).findIndex(isBoundary);
  return terms.slice(startIndex, endOffset === -1 ? undefined : index + endOffset);
}

/** "Wacker CRT 48" and "CRT-350 amplifier" use the letters in another machine's number. */
function isCrtModelPrefix(terms, index) {
  const isOnlyEvidence = terms.every((term, termIndex) => termIndex === index || !term.isCrt);
  const nextTerm = getClauseNeighbor(terms, index, 1);
  const startsNumber =
    nextTerm?.role === 'code' ||
    (nextTerm?.role === 'unknown' &&
      (nextTerm.separator === '-' || terms[index + 2]?.role === 'code'));
  return terms[index].role === 'crt' && isOnlyEvidence && startsNumber;
}

/** True when a CRT word, product line or model number stands for a display. */
export function hasCrtEvidence(terms) {
  const crtIndex = terms.findIndex((term) => term.isCrt);
  if (crtIndex === -1) {
    return false;
  }
  const hasBrand = terms.some((term) => term.brand);
  const unknownWordCount = countUnknownWords(getNounPhrase(terms, crtIndex));
  if (hasRole(terms, 'gaming') || terms.some((term) => term.isCrt && term.brand)) {
    return true;
  }
  if (hasRole(terms, 'display')) {
    // Without a brand, size or number, many unknown words name something else.
    const isSpecific = hasBrand || hasRole(terms, 'size') || hasRole(terms, 'code');
    return isSpecific || unknownWordCount <= MAX_UNKNOWN_WORD_COUNT_WITH_CONTEXT;
  }
  if (
    hasBrand &&
    (hasRole(terms, 'size') || hasRole(terms, 'modelNumber') || unknownWordCount === 0)
  ) {
    return true;
  }
  // "CRT" also abbreviates carton, court and certificate.
  const maxCount = hasBrand ? MAX_UNKNOWN_WORD_COUNT_WITH_CONTEXT : MAX_UNKNOWN_WORD_COUNT;
  return (
    !isCrtModelPrefix(terms, crtIndex) &&
    (unknownWordCount <= maxCount || hasRole(terms, 'qualifier'))
  );
}

function hasUnlistedNumber(terms) {
  return terms.some(
    (term) => term.role === 'code' && NUMBER_LIKE_PATTERN.test(term.separator + term.text),
  );
}

function hasCrtTvSize(terms) {
  return terms.some(({ sizeIn }) => {
    const wholeSizeIn = sizeIn < 10 ? Math.floor(sizeIn) : sizeIn;
    return (
      CRT_TV_SIZES_IN.has(wholeSizeIn) ||
      (MOSTLY_CRT_TV_SIZES_IN.has(wholeSizeIn) && !hasUnlistedNumber(terms))
    );
  });
}

/** LCDs are also sold as "color", "VGA" or "broadcast" monitors, but hardly in these sizes. */
function hasCrtMonitorSize(terms) {
  return (
    terms.some(
      ({ role, type, text }) => role === 'era' || type === 'broadcast' || text === 'vga',
    ) && terms.some((term) => CRT_MONITOR_SIZES_IN.has(term.sizeIn))
  );
}

/** Without a display noun, two clues must agree: `Panasonic Tau 32"`, "Dell UltraScan P780". */
function isEraModelWithoutNoun(terms) {
  const clues = [
    terms.some((term) => term.role === 'modelNumber' && term.isEra),
    terms.some(
      ({ role, isEra, makesComputers }, index) =>
        role === 'productLine' && !makesComputers && (isEra || terms[index + 1]?.schemeMatch),
    ),
    listScreenSizes(terms).length > 0,
  ];
  return clues.filter(Boolean).length >= 2 && countUnknownWords(terms) <= MAX_UNKNOWN_WORD_COUNT;
}

/** CRTs were also sold as "flat screen" or with DVI, so their name or year outweighs such a hint. */
function outweighsHints(terms, displayIndex) {
  const sizesIn = listScreenSizes(terms);
  const hasOtherSize = ({ schemeMatch }) =>
    schemeMatch?.screenSizeIn && sizesIn.some((sizeIn) => sizeIn !== schemeMatch.screenSizeIn);
  return (
    terms.some((term) => term.role === 'productLine' && term.isEra) ||
    getNounPhrase(terms, displayIndex).some(
      (term) => term.role === 'modelNumber' && !hasOtherSize(term),
    ) ||
    (terms[displayIndex].type === 'tv' &&
      terms.some((term) => term.role === 'year' && term.text.startsWith('19')) &&
      hasRole(terms, 'brand'))
  );
}

/** "1966 Batman TV" and "Bonanza TV VHS" date a program, and say nothing of a device. */
function isAboutProgram(terms) {
  const describesDevice = terms.some(
    (term) =>
      ['size', 'modelNumber', 'productLine', 'gaming'].includes(term.role) ||
      (term.isEra && term.role !== 'era'),
  );
  const isDatedLikeProgram = terms.some((term) => term.role === 'year' || term.text === 'vhs');
  if (describesDevice || !isDatedLikeProgram) {
    return false;
  }
  const displayIndex = terms.findIndex((term) => term.role === 'display');
  return hasRole(terms, 'brand')
    ? countUnknownWords(terms.slice(0, displayIndex)) > MAX_UNKNOWN_WORD_COUNT_WITH_CONTEXT
    : countUnknownWords(terms) > MAX_UNKNOWN_WORD_COUNT ||
        terms[displayIndex - 1]?.role === 'unknown';
}

/** True for a display that the title dates to the CRT era: "1978 Zenith portable TV". */
export function hasEraEvidence(terms) {
  const displayIndex = terms.findLastIndex((term) => term.role === 'display');
  if (displayIndex === -1) {
    return isEraModelWithoutNoun(terms);
  }
  if (hasRole(terms, 'nonCrtHint') && !outweighsHints(terms, displayIndex)) {
    return false;
  }
  const hasBrand = terms.some((term) => term.brand);
  const isTv = terms.some((term) => term.role === 'display' && term.type === 'tv');
  const isDated =
    terms.some((term) => term.isEra || term.role === 'year') ||
    (isTv ? hasRole(terms, 'era') || hasCrtTvSize(terms) : hasCrtMonitorSize(terms));
  // Without a brand or a use, a "vintage monitor" is as likely to be a loudspeaker.
  const isVideoDisplay = hasBrand || terms[displayIndex].isEra || terms.some((term) => term.type);
  // In "vintage TV snack plates", the display noun only modifies an unknown one.
  const isHeadNoun = getClauseNeighbor(terms, displayIndex, 1)?.role !== 'unknown';
  const nounPhrase = getNounPhrase(terms, displayIndex);
  // Beside a size or number, unknown words are probably a brand that the vocabulary lacks.
  const isSpecific = hasRole(terms, 'size') || hasUnlistedNumber(nounPhrase);
  const isSubject = hasBrand
    ? isHeadNoun || ['size', 'code', 'modelNumber'].some((role) => hasRole(terms, role))
    : isHeadNoun && (isSpecific || countUnknownWords(nounPhrase) <= MAX_UNKNOWN_WORD_COUNT);
  return isDated && isVideoDisplay && isSubject && !isAboutProgram(terms);
}

function isStrongEraTerm({ role, text, isEra }) {
  return (isEra || ['era', 'year', 'gaming'].includes(role)) && !SHARED_ERA_PATTERN.test(text);
}

/** The "TV" of "TV marker" and "AM/FM/TV radio" may only describe another device. */
function isPossibleModifier(terms, index) {
  return (
    terms[index].role === 'display' &&
    (getClauseNeighbor(terms, index, 1)?.role === 'unknown' || terms[index - 1]?.text === 'fm')
  );
}

/**
 * True when the evidence also fits another product: a bare "CRT", which may be a tube or an
 * oscilloscope, or a display that only a size or a word such as "color" dates.
 */
export function hasOnlyWeakEvidence(terms) {
  if (hasCrtEvidence(terms)) {
    return !terms.some(({ role }) => WHOLE_DISPLAY_ROLES.has(role));
  }
  const isDoubtful =
    !terms.some(isStrongEraTerm) || terms.some((_, index) => isPossibleModifier(terms, index));
  return isDoubtful && hasEraEvidence(terms);
}
