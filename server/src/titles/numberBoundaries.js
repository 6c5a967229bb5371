import { listScreenSizes } from './readFacts.js';
import { getClauseNeighbor } from './terms.js';
import {
  JOINED_WORD_PATTERN,
  MEASUREMENT_PATTERN,
  NON_MODEL_CODE_PATTERN,
  RECENT_YEAR_PATTERN,
  SERIES_WORDS,
  SHORT_WORDS,
  SUFFIX_WORDS,
  UNIT_VALUE_PATTERN,
  VARIANT_CODE_BRANDS,
} from './vocabulary/codes.js';

// A confirmed model is less likely to be cut short, so only the short patterns apply to it.
const SHORT_SUFFIX_PATTERN = /^\p{L}{1,2}$/u;
const LONG_SUFFIX_PATTERN = /^\p{L}{1,3}$/u;
const SHORT_SUFFIX_CODE_PATTERN = /^([a-z]|mk)?\d{1,3}$/;
// Longer codes beside a number are serial or order numbers.
const LONG_SUFFIX_CODE_PATTERN = /^(?=[a-z]{0,2}\d).{1,4}$/;
// "KV-21-FT-1-E" and "P 37-066/5". A region code after a slash has a letter or two digits.
const JOINED_SUFFIX_PATTERN = /^(-[^w]|\/\d)$/;
// The series and the type are both there: "27S42" and "1440QM", but not "27S".
const COMPLETE_NUMBER_PATTERN = /\d[a-z]+\d|\d{3}/;
const COMMON_SIZE_PATTERN = /^(1[3-9]|2\d|3[2-7])$/;
// A number gives either the tube's size or the visible size.
const MAX_SIZE_DIFFERENCE_IN = 2;
const SET_NAME_ROLES = new Set(['display', 'crt', 'tube', 'size', 'productLine', 'era', 'code']);
const TRUNCATION_PATTERN = /\w(\.{3}|…)\s*$/;
// Kleinanzeigen, Craigslist and eBay cut a title at these lengths, and add no ellipsis.
const TITLE_LENGTH_LIMITS = [65, 70, 80];
const INCLUDED_ITEM_ROLES = new Set(['accessory', 'part', 'partNumber', 'equipment', 'literature']);

function endsWithDigit(term) {
  return /\d$/.test(term.text);
}

/** The "10" of "TM-1010PN 10 retro gaming". */
function isUnitlessSize(term, knownSizeIn) {
  return knownSizeIn
    ? Math.abs(Number.parseInt(term.text, 10) - knownSizeIn) <= MAX_SIZE_DIFFERENCE_IN
    : COMMON_SIZE_PATTERN.test(term.text);
}

function isSuffixCode(terms, term, link) {
  const pattern = link.model ? SHORT_SUFFIX_CODE_PATTERN : LONG_SUFFIX_CODE_PATTERN;
  const schemeMatch = link.terms.find((numberTerm) => numberTerm.schemeMatch)?.schemeMatch;
  return (
    pattern.test(term.text) &&
    !RECENT_YEAR_PATTERN.test(term.text) &&
    !NON_MODEL_CODE_PATTERN.test(term.text) &&
    (term.text.startsWith('mk') || !MEASUREMENT_PATTERN.test(term.text)) &&
    !isUnitlessSize(term, schemeMatch?.screenSizeIn ?? listScreenSizes(terms)[0])
  );
}

/** "A", "W" and "Plus" are also words, but hardly in "Commodore 1902 A monitor". */
function isSuffixWord(terms, index, link) {
  const [{ text }, nextTerm] = terms.slice(index, index + 2);
  if (text === 'plus') {
    return !terms.slice(index).some((term) => INCLUDED_ITEM_ROLES.has(term.role));
  }
  const isOpenEnded = !link.model || endsWithDigit(terms[index - 1]);
  return (
    (/^[a-z]$/.test(text) || (isOpenEnded && SUFFIX_WORDS.has(text))) &&
    (!nextTerm || (nextTerm.separator === ' ' && SET_NAME_ROLES.has(nextTerm.role)))
  );
}

/** True when the term after `endIndex` may be the rest of the number: "27PS50 B121". */
function hasPossibleSuffix(terms, endIndex, link) {
  const [lastTerm, term, nextTerm] = terms.slice(endIndex, endIndex + 3);
  // "TM-9U(A)".
  if (term?.separator === '(') {
    return SHORT_SUFFIX_PATTERN.test(term.text);
  }
  // "P95f+B".
  if (term?.text === '+' && term.separator === '' && nextTerm?.separator === '') {
    return nextTerm.role === 'unknown' && SHORT_SUFFIX_PATTERN.test(nextTerm.text);
  }
  if (term?.separator !== ' ') {
    return !link.model && Boolean(term) && JOINED_SUFFIX_PATTERN.test(term.separator + term.text);
  }
  if (term.role === 'code') {
    return isSuffixCode(terms, term, link);
  }
  if (term.role !== 'unknown') {
    return isSuffixWord(terms, endIndex + 1, link);
  }
  // Three letters are more likely a word, except after a number's digits: "28BD5 EKS".
  const pattern =
    !link.model && endsWithDigit(lastTerm) ? LONG_SUFFIX_PATTERN : SHORT_SUFFIX_PATTERN;
  return pattern.test(term.text) && !SHORT_WORDS.has(term.text) && nextTerm?.role !== 'partNumber';
}

/** True for the "KX36" of "Q015-KX36", and for the unlisted "1710E" of "EN 1710E". */
function hasPossiblePrefix(terms, startIndex) {
  const { role, separator, text } = terms[startIndex];
  const previousTerm = getClauseNeighbor(terms, startIndex, -1);
  const followsShortWord =
    ['descriptor', 'article', 'display'].includes(previousTerm?.role) &&
    SHORT_SUFFIX_PATTERN.test(previousTerm.text);
  return (
    (separator === '-' && previousTerm?.role === 'code') ||
    (role === 'code' && /^\d{3}/.test(text) && followsShortWord)
  );
}

/** True when the number's last letter may be a word or a unit: "S VHS", "m. FB", "220 V". */
function endsWithPossibleWord(terms, endIndex) {
  const { text, separator } = terms[endIndex];
  const nextTerm = getClauseNeighbor(terms, endIndex, 1);
  if (separator !== ' ' || !/^[a-z]$/.test(text)) {
    return false;
  }
  const isSecondSuffix = !endsWithDigit(terms[endIndex - 1]);
  const isAbbreviation =
    terms[endIndex + 1]?.separator.startsWith('.') || (text === 'c' && nextTerm?.role === 'year');
  return (
    isAbbreviation ||
    UNIT_VALUE_PATTERN.test(terms[endIndex - 1].text + text) ||
    (text === 's' && nextTerm?.text === 'vhs') ||
    (isSecondSuffix && ['unknown', 'and'].includes(nextTerm?.role))
  );
}

/** The last term of "PVM 1351Q R" or "KV-27S42-27" may be a seller's mark or a size. */
function endsWithExtraCode({ model, terms }) {
  const [previousTerm, lastTerm] = terms.slice(-2);
  if (model || !lastTerm.schemeMatch || !COMPLETE_NUMBER_PATTERN.test(previousTerm.text)) {
    return false;
  }
  const isSecondSuffix = !endsWithDigit(previousTerm) && !['+', 'plus'].includes(lastTerm.text);
  return /^\d/.test(lastTerm.text) || (isSecondSuffix && !VARIANT_CODE_BRANDS.has(lastTerm.brand));
}

/** A title of the maximum length may also be whole, so a confirmed model at its end counts. */
function isPossiblyTruncated(title, link) {
  const fillsLimit = TITLE_LENGTH_LIMITS.includes(title.length) && /\w$/.test(title);
  return TRUNCATION_PATTERN.test(title) || (!link.model && fillsLimit);
}

/** False when the number in `link.terms` may start earlier, or end elsewhere, in `title`. */
export function hasClearBoundaries(title, terms, link) {
  const startIndex = terms.indexOf(link.terms[0]);
  const endIndex = terms.indexOf(link.terms.at(-1));
  // A part of the number was removed as an aside.
  if (startIndex === -1 || endIndex === -1) {
    return false;
  }
  const isTruncated = endIndex === terms.length - 1 && isPossiblyTruncated(title, link);
  const hasDoubtfulEnd =
    startIndex < endIndex && (endsWithPossibleWord(terms, endIndex) || endsWithExtraCode(link));
  return (
    !isTruncated &&
    !SERIES_WORDS.has(getClauseNeighbor(terms, endIndex, 1)?.text) &&
    !JOINED_WORD_PATTERN.test(link.modelNumber ?? '') &&
    (Boolean(link.model) || !hasPossiblePrefix(terms, startIndex)) &&
    !hasPossibleSuffix(terms, endIndex, link) &&
    !hasDoubtfulEnd
  );
}
