import { getNameKey } from '@scanline-scout/common/modelNumbers/nameKey.js';
import { SET_DESCRIPTION_ROLES, findEndIndex, formatTerms } from './numberSpans.js';
import { getClauseNeighbor, isConnector, isSetMention } from './terms.js';
import { NUMBERED_LINES } from './vocabulary/brands.js';
import {
  MEASUREMENT_PATTERN,
  NON_MODEL_CODE_PATTERN,
  ORDER_NUMBER_PATTERNS,
  RECENT_YEAR_PATTERN,
  SHORT_WORDS,
} from './vocabulary/codes.js';

const MIXED_NUMBER_PATTERN = /^(?=.*[A-Z])(?=.*\d.*\d|.*-).{3,16}$/;
const TV_NUMBER_PATTERN = /^[A-Z]{2,5}[- ]?\d{3,5}[A-Z]{0,4}$/;
const DIGITS_ONLY_PATTERN = /^\d[\d-]{2,11}$/;
// Four digits that are no year.
const FOUR_DIGIT_PATTERN = /^(?!19[3-9]|20[0-3])\d{4}$/;
// Shorter codes are mostly chassis or stock marks: "K30", "FE-2".
const DISTINCTIVE_NUMBER_PATTERN = /(\d\D*){3}|^[A-Z]{2}-\d\d|^.{7}/;
// A size with series letters lacks the rest of its number: "21FB".
const SERIES_PATTERN = /^[1-3]\d ?[A-Z]{1,3}$/;
const MAX_PREFIX_LENGTH = 3;
// Shorter ones may be postcodes or shelf marks: "SE14".
const MIN_DETACHED_NUMBER_LENGTH = 5;

const LINE_NAMES_BY_KEY = new Map(
  NUMBERED_LINES.split(',').map((name) => [getNameKey(name), name.trim()]),
);

/** "CT 362" and "F-75", but not "Art 25", which gives a size. */
function hasLetterPrefix(terms, index) {
  const previousTerm = getClauseNeighbor(terms, index, -1);
  if (!previousTerm || previousTerm.brand || previousTerm.text.length > MAX_PREFIX_LENGTH) {
    return false;
  }
  const { separator, text } = terms[index];
  const isLongNumber = text.length > 2 || terms[index + 1]?.separator === '-';
  return separator === '-' || (previousTerm.role === 'unknown' && isLongNumber);
}

/** True directly after the brand, or one describing term later: "Loewe Profi P115". */
function followsBrand(terms, index, brand) {
  const previousTerm = getClauseNeighbor(terms, index, -1);
  const brandTerm = SET_DESCRIPTION_ROLES.has(previousTerm?.role)
    ? getClauseNeighbor(terms, index, -2)
    : previousTerm;
  return brandTerm?.brand === brand && !brandTerm.makesComputers;
}

/** True for "Symphonic Minni TPS-5050 TV", where a name stands between brand and number. */
function precedesTvNoun(terms, endIndex) {
  const nextTerm = getClauseNeighbor(terms, endIndex, 1);
  return nextTerm?.role === 'display' && nextTerm.type === 'tv';
}

function findSpan(terms, index) {
  const startIndex = hasLetterPrefix(terms, index) ? index - 1 : index;
  const endIndex = findEndIndex(terms, index);
  const number =
    terms[startIndex].text.toUpperCase() + formatTerms(terms.slice(startIndex + 1, endIndex + 1));
  return { startIndex, endIndex, number };
}

/** True for a code that numbers something else: "SN 8004512", "Oct 2004", "CUC 7303". */
function isOtherCode(terms, { startIndex, number }, brand) {
  return (
    terms[startIndex - 1]?.role === 'otherLabel' ||
    (SHORT_WORDS.has(terms[startIndex].text) && terms[startIndex + 1].separator === ' ') ||
    NON_MODEL_CODE_PATTERN.test(getNameKey(number)) ||
    RECENT_YEAR_PATTERN.test(number) ||
    ORDER_NUMBER_PATTERNS.get(brand)?.test(number)
  );
}

function isMixedModelNumber(terms, { startIndex, endIndex, number }, brand) {
  if (SERIES_PATTERN.test(number)) {
    return false;
  }
  const containsSize =
    number.length >= MIN_DETACHED_NUMBER_LENGTH &&
    terms.some((term) => term.sizeIn >= 10 && number.includes(term.sizeIn));
  const isTvNumber = TV_NUMBER_PATTERN.test(number) && precedesTvNoun(terms, endIndex);
  return (
    containsSize ||
    isTvNumber ||
    (DISTINCTIVE_NUMBER_PATTERN.test(number) && followsBrand(terms, startIndex, brand))
  );
}

function readNumber(terms, span, brand) {
  const { startIndex, endIndex, number } = span;
  const previousTerm = terms[startIndex - 1];
  const isIncomplete =
    terms[endIndex + 1]?.separator === '.' && terms[endIndex + 1].role === 'code';
  if (isIncomplete || isOtherCode(terms, span, brand)) {
    return null;
  }
  const lineName = LINE_NAMES_BY_KEY.get(previousTerm?.text);
  const isMixed = MIXED_NUMBER_PATTERN.test(number);
  if (lineName || previousTerm?.role === 'modelLabel') {
    const name = lineName ? `${lineName} ${number}` : number;
    return isMixed || DIGITS_ONLY_PATTERN.test(number) ? name : null;
  }
  if (isMixed) {
    return isMixedModelNumber(terms, span, brand) ? number : null;
  }
  // "IBM 6317 monitor", but not "IBM 5150 computer".
  const nextRole = terms[endIndex + 1]?.role ?? 'display';
  const isBetweenBrandAndSet =
    previousTerm?.role === 'brand' &&
    followsBrand(terms, startIndex, brand) &&
    ['size', 'display', 'crt'].includes(nextRole);
  return isBetweenBrandAndSet && FOUR_DIGIT_PATTERN.test(number) ? number : null;
}

function isCandidate(term, previousTerm) {
  const isSuffix = term.separator === '-' && previousTerm?.role === 'code';
  const isStockNumber = term.separator.endsWith('#') && previousTerm?.role !== 'modelLabel';
  const hasPrefix =
    (term.separator === '-' && previousTerm?.role === 'unknown') ||
    LINE_NAMES_BY_KEY.has(previousTerm?.text);
  const isMeasurement = !hasPrefix && MEASUREMENT_PATTERN.test(term.text);
  return term.role === 'code' && !isSuffix && !isStockNumber && !isMeasurement;
}

/** Returns the terms up to the next item, which starts at a connector or repeats the brand. */
function listFirstItemTerms(terms, brand) {
  const brandIndex = terms.findIndex((term) => term.brand === brand);
  const displayIndex = terms.findIndex((term) => term.role === 'display');
  const endIndex = terms.findIndex(
    (term, index) =>
      index > brandIndex &&
      (isConnector(term) ||
        (term.role === 'brand' && brandIndex < displayIndex && displayIndex < index)),
  );
  return endIndex === -1 ? terms : terms.slice(0, endIndex);
}

/**
 * Returns `{modelNumber, terms}` for the one number of `brand` that follows no known scheme, or null.
 * It counts only after the brand, a product line or "model", before "TV", or when it repeats the size.
 */
export function findUnlistedNumber(terms, brand) {
  const itemTerms = listFirstItemTerms(terms, brand);
  // "Sony SLV-N51 VCR and Trinitron TV" gives only the other item's number.
  if (!itemTerms.some(isSetMention) && terms.some(isSetMention)) {
    return null;
  }
  const numbers = itemTerms.flatMap((term, index) => {
    if (!isCandidate(term, terms[index - 1])) {
      return [];
    }
    const span = findSpan(terms, index);
    const modelNumber = readNumber(terms, span, brand);
    return modelNumber
      ? [{ modelNumber, terms: terms.slice(span.startIndex, span.endIndex + 1) }]
      : [];
  });
  return new Set(numbers.map(({ modelNumber }) => modelNumber)).size === 1 ? numbers[0] : null;
}
