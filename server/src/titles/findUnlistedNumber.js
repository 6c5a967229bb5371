import { getNameKey } from '@scanline-scout/common/modelNumbers/nameKey.js';
import { hasOnlyWeakEvidence } from './evidenceRules.js';
import { SET_DESCRIPTION_ROLES, findEndIndex, formatTerms } from './numberSpans.js';
import { getClauseNeighbor, isConnector, isSetMention } from './terms.js';
import { NUMBERED_LINES } from './vocabulary/brands.js';
import {
  LETTERED_NUMBER_BRANDS,
  MEASUREMENT_PATTERN,
  NON_MODEL_CODE_PATTERN,
  ORDER_NUMBER_PATTERNS,
  RECENT_YEAR_PATTERN,
  SHORT_WORDS,
  UNLISTED_NUMBER_PATTERNS,
} from './vocabulary/codes.js';

const MIXED_NUMBER_PATTERN = /^(?=.*[A-Z])(?=.*\d.*\d|.*-).{3,16}$/;
const TV_NUMBER_PATTERN = /^[A-Z]{2,5}[- ]?\d{3,5}[A-Z]{0,4}$/;
// These count only after a product line or "model": "Model 10-401", "SyncMaster 3NE".
const INTRODUCED_NUMBER_PATTERN = /^\d([\d-]{2,11}|[A-Z]{1,3})$/;
// Four digits that are no year.
const FOUR_DIGIT_PATTERN = /^(?!19[3-9]|20[0-3])\d{4}$/;
// Shorter codes are mostly chassis or stock marks: "K30", "FE-2".
const DISTINCTIVE_NUMBER_PATTERN = /(\d\D*){3}|^[A-Z]{2}-\d\d|^.{7}/;
// A size with series letters lacks the rest of its number: "21FB".
const SERIES_PATTERN = /^[1-3]\d ?[A-Z]{1,3}$/;
const MAX_PREFIX_LENGTH = 3;
const MAX_HYPHENATED_PREFIX_LENGTH = 5;
// Postcodes, shelf marks and stock numbers: "SE14", "A-1403", "TV402062".
const SELLER_CODE_PATTERN = /^.{1,4}$|^[A-Z]-?\d+$|\d{6}/;

const LINE_NAMES_BY_KEY = new Map(
  NUMBERED_LINES.split(',').map((name) => [getNameKey(name), name.trim()]),
);

/** "CT 362" and "F-75", but not "Art 25", which gives a size. */
function hasLetterPrefix(terms, index) {
  const previousTerm = getClauseNeighbor(terms, index, -1);
  const { separator, text } = terms[index];
  const maxLength =
    separator === '-' && previousTerm?.role === 'unknown'
      ? MAX_HYPHENATED_PREFIX_LENGTH
      : MAX_PREFIX_LENGTH;
  if (!previousTerm || previousTerm.brand || previousTerm.text.length > maxLength) {
    return false;
  }
  const isLongNumber = text.length > 2 || terms[index + 1]?.separator === '-';
  // "CTV" means a color TV, and many brands start their numbers with it.
  const isPrefixWord = previousTerm.role === 'unknown' || previousTerm.text === 'ctv';
  return separator === '-' || (isPrefixWord && isLongNumber);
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
function isOtherCode(terms, { startIndex, endIndex, number }, brand) {
  return (
    terms[startIndex - 1]?.role === 'otherLabel' ||
    getClauseNeighbor(terms, endIndex, 1)?.role === 'includedSuffix' ||
    (SHORT_WORDS.has(terms[startIndex].text) && terms[startIndex + 1].separator === ' ') ||
    NON_MODEL_CODE_PATTERN.test(getNameKey(number)) ||
    RECENT_YEAR_PATTERN.test(number) ||
    ORDER_NUMBER_PATTERNS.get(brand)?.test(number)
  );
}

/** True for "CV2011" and "HTR20" beside a size of 20. */
function repeatsSize(terms, number) {
  const [digits] = /\d+/.exec(number);
  return (
    !SELLER_CODE_PATTERN.test(number) &&
    terms.some(
      ({ sizeIn }) => sizeIn >= 10 && (digits.startsWith(sizeIn) || digits.endsWith(sizeIn)),
    )
  );
}

function isMixedModelNumber(terms, { startIndex, endIndex, number }, brand) {
  if (SERIES_PATTERN.test(number)) {
    return false;
  }
  const isTvNumber = TV_NUMBER_PATTERN.test(number) && precedesTvNoun(terms, endIndex);
  return (
    repeatsSize(terms, number) ||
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
    const name = lineName && /^\d/.test(number) ? `${lineName} ${number}` : number;
    return isMixed || INTRODUCED_NUMBER_PATTERN.test(number) ? name : null;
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
  const isWholeNumber = FOUR_DIGIT_PATTERN.test(number) && !LETTERED_NUMBER_BRANDS.has(brand);
  return isBetweenBrandAndSet && isWholeNumber ? number : null;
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

/** Returns the terms up to the next item, which starts at a connector or a second brand. */
function listFirstItemTerms(terms, brand) {
  const brandIndex = terms.findIndex((term) => term.brand === brand);
  const nameIndex = terms.findIndex(
    (term, index) => index > brandIndex && (term.role === 'display' || term.role === 'code'),
  );
  const endIndex = terms.findIndex(
    (term, index) =>
      index > brandIndex &&
      (isConnector(term) || (term.role === 'brand' && brandIndex < nameIndex && nameIndex < index)),
  );
  return endIndex === -1 ? terms : terms.slice(0, endIndex);
}

/**
 * Lists `{modelNumber, terms}` for each number of the first item that follows no known scheme. It
 * counts only after the brand, a product line or "model", before "TV", or when it repeats the size.
 */
export function listUnlistedNumbers(terms, brand) {
  const itemTerms = listFirstItemTerms(terms, brand);
  // "Sony SLV-N51 VCR and Trinitron TV" gives only the other item's number.
  if (!itemTerms.some(isSetMention) && terms.some(isSetMention)) {
    return [];
  }
  return itemTerms.flatMap((term, index) => {
    if (!isCandidate(term, terms[index - 1])) {
      return [];
    }
    const span = findSpan(terms, index);
    const modelNumber = readNumber(terms, span, brand);
    return modelNumber
      ? [{ modelNumber, terms: terms.slice(span.startIndex, span.endIndex + 1) }]
      : [];
  });
}

/** Returns the one unlisted number of `brand`, or null when it may be another product's. */
export function findUnlistedNumber(terms, brand) {
  const numbers = listUnlistedNumbers(terms, brand);
  const keys = new Set(numbers.map(({ modelNumber }) => getNameKey(modelNumber)));
  if (keys.size !== 1) {
    return null;
  }
  const [key] = keys;
  const [number] = numbers;
  const isLabelled = terms[terms.indexOf(number.terms[0]) - 1]?.role === 'modelLabel';
  const fitsBrand = UNLISTED_NUMBER_PATTERNS.get(brand)?.test(key) ?? true;
  return isLabelled || (fitsBrand && !hasOnlyWeakEvidence(terms)) ? number : null;
}
