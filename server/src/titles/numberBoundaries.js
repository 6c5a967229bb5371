import { getClauseNeighbor } from './terms.js';
import {
  MEASUREMENT_PATTERN,
  NON_MODEL_CODE_PATTERN,
  RECENT_YEAR_PATTERN,
  SHORT_WORDS,
} from './vocabulary/codes.js';

// A confirmed model is less likely to be cut short, so only the short patterns apply to it.
const SHORT_SUFFIX_PATTERN = /^[a-z]{1,2}$/;
const LONG_SUFFIX_PATTERN = /^[a-z]{1,3}$/;
const SHORT_SUFFIX_CODE_PATTERN = /^([a-z]|mk)?\d{1,3}$/;
// Longer codes beside a number are serial or order numbers.
const LONG_SUFFIX_CODE_PATTERN = /^(?=[a-z]{0,2}\d).{1,4}$/;
const COMMON_SIZE_PATTERN = /^(1[3-9]|2\d|3[2-7])$/;
// A number gives either the tube's size or the visible size.
const MAX_SIZE_DIFFERENCE_IN = 2;
const SET_NAME_ROLES = new Set(['display', 'crt', 'tube', 'size', 'productLine']);
const TRUNCATION_PATTERN = /\w(\.{3}|…)\s*$/;

function endsWithDigit(term) {
  return /\d$/.test(term.text);
}

/** The "10" of "TM-1010PN 10 retro gaming". */
function isUnitlessSize(term, decodedSizeIn) {
  return decodedSizeIn
    ? Math.abs(Number.parseInt(term.text, 10) - decodedSizeIn) <= MAX_SIZE_DIFFERENCE_IN
    : COMMON_SIZE_PATTERN.test(term.text);
}

function isSuffixCode(term, link) {
  const pattern = link.model ? SHORT_SUFFIX_CODE_PATTERN : LONG_SUFFIX_CODE_PATTERN;
  const schemeMatch = link.terms.find((numberTerm) => numberTerm.schemeMatch)?.schemeMatch;
  return (
    pattern.test(term.text) &&
    !RECENT_YEAR_PATTERN.test(term.text) &&
    !NON_MODEL_CODE_PATTERN.test(term.text) &&
    (term.text.startsWith('mk') || !MEASUREMENT_PATTERN.test(term.text)) &&
    !isUnitlessSize(term, schemeMatch?.screenSizeIn)
  );
}

/** "A", "W" and "Y" are also words, but hardly in "Commodore 1902 A monitor". */
function isSuffixLetter(terms, index) {
  const nextTerm = terms[index + 1];
  return (
    /^[a-z]$/.test(terms[index].text) &&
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
  if (term?.separator !== ' ') {
    return false;
  }
  if (term.role === 'code') {
    return isSuffixCode(term, link);
  }
  if (term.role !== 'unknown') {
    return isSuffixLetter(terms, endIndex + 1);
  }
  // Three letters are more likely a word, except after a number's digits: "28BD5 EKS".
  const pattern =
    !link.model && endsWithDigit(lastTerm) ? LONG_SUFFIX_PATTERN : SHORT_SUFFIX_PATTERN;
  return pattern.test(term.text) && !SHORT_WORDS.has(term.text) && nextTerm?.role !== 'partNumber';
}

/** True for the "KX36" of "Q015-KX36". */
function hasPossiblePrefix(terms, startIndex) {
  return terms[startIndex].separator === '-' && terms[startIndex - 1]?.role === 'code';
}

/** True when the number's last letter may start the next phrase: "S VHS", "B and W". */
function endsWithPossibleWord(terms, endIndex) {
  const { text, separator } = terms[endIndex];
  const nextTerm = getClauseNeighbor(terms, endIndex, 1);
  if (separator !== ' ' || !/^[a-z]$/.test(text) || !nextTerm) {
    return false;
  }
  const isSecondSuffix = !endsWithDigit(terms[endIndex - 1]);
  return (
    (text === 's' && nextTerm.text === 'vhs') ||
    (isSecondSuffix && ['unknown', 'and'].includes(nextTerm.role))
  );
}

/** False when the number in `link.terms` may start earlier, or end elsewhere, in `title`. */
export function hasClearBoundaries(title, terms, link) {
  const startIndex = terms.indexOf(link.terms[0]);
  const endIndex = terms.indexOf(link.terms.at(-1));
  // A part of the number was removed as an aside.
  if (startIndex === -1 || endIndex === -1) {
    return false;
  }
  const isTruncated = endIndex === terms.length - 1 && TRUNCATION_PATTERN.test(title);
  return (
    !isTruncated &&
    !hasPossiblePrefix(terms, startIndex) &&
    !hasPossibleSuffix(terms, endIndex, link) &&
    (startIndex === endIndex || !endsWithPossibleWord(terms, endIndex))
  );
}
