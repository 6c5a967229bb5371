import { getClauseNeighbor, isSetMention } from './terms.js';
import { SHORT_WORDS } from './vocabulary/codes.js';

// "KV X 2581" has two terms before its digits, and "38-V20101-60" has two after its first.
const MAX_AFFIX_TERM_COUNT = 2;
// "KV", or the "13N" of "13N-M100".
const PREFIX_PATTERN = /^\d{0,2}[a-z]{1,4}$/;
// The "PN" of "TM-1010 PN".
const SPACED_SUFFIX_PATTERN = /^([a-z]{1,2}|md[a-z]|vts|ift|dfx)$/;
const HYPHENATED_SUFFIX_PATTERN = /^([a-z]{1,3}|[a-z]{0,3}\d[a-z\d]{0,5})$/;
const COMPLETE_NUMBER_PATTERN = /^(?=.{4})[a-z]*\d+[a-z]/;
const TWO_PART_SUFFIX_PATTERN = /^ [A-Z][ -][A-Z]\d$/;
export const SET_DESCRIPTION_ROLES = new Set(['display', 'crt', 'size', 'qualifier']);

export function joinTermTexts(terms) {
  return terms.map((term) => term.text).join('');
}

/** Returns `terms` in capitals, with the hyphen or space that precedes each. */
export function formatTerms(terms) {
  return terms
    .map((term) => term.separator.slice(-1) + term.text.toUpperCase())
    .join('')
    .replace(/ PLUS$/, ' Plus');
}

function isPrefix(term, nextTerm) {
  const isWord = term.role === 'productLine' || nextTerm.separator === '-';
  // The "21" of "21 PT 5322".
  const isSizeDigits =
    nextTerm.role === 'unknown' && /^\d\d [a-z]{1,2}$/.test(`${term.text} ${nextTerm.text}`);
  return (
    term.role !== 'modelNumber' &&
    term.role !== 'size' &&
    (isWord || isSizeDigits || PREFIX_PATTERN.test(term.text))
  );
}

/** Lists the indexes where a number with digits at `index` can start, longest number first. */
export function listStartIndexes(terms, index) {
  const startIndexes = [index];
  for (let offset = 1; offset <= MAX_AFFIX_TERM_COUNT; offset += 1) {
    const term = getClauseNeighbor(terms, index, -offset);
    if (!term || !isPrefix(term, terms[index - offset + 1])) {
      break;
    }
    startIndexes.unshift(index - offset);
  }
  return startIndexes;
}

/** "XM29 Plus monitor", but not "XM29 plus remote". */
function isPlusVariant(terms, index) {
  const nextTerm = getClauseNeighbor(terms, index, 1);
  if (terms[index].text === '+') {
    return terms[index].separator === '' && nextTerm?.separator !== '';
  }
  const addsNothing =
    !nextTerm ||
    SET_DESCRIPTION_ROLES.has(nextTerm.role) ||
    ['with', 'without'].includes(nextTerm.role);
  return terms[index].text === 'plus' && addsNothing;
}

/** The letters of "KV-1442 RM-694" and "KV-1442 P/R", but not those of "1084 S-P1". */
function startsOtherName(terms, index) {
  const nextTerm = getClauseNeighbor(terms, index, 1);
  if (!nextTerm || TWO_PART_SUFFIX_PATTERN.test(formatTerms([terms[index], nextTerm]))) {
    return false;
  }
  return ['-', '/'].includes(nextTerm.separator) || nextTerm.role === 'code';
}

/** The last terms of "PVM-1390-RGB", "PVM-1390-no power" and "PVM-1390-w/ cord". */
function isWordAfterHyphen(terms, index) {
  const { role, text } = terms[index];
  return (
    (!['unknown', 'code', 'year'].includes(role) && text.length > 2) ||
    role === 'without' ||
    (role === 'with' && terms[index + 1]?.separator.startsWith('/'))
  );
}

function isFollowedBySuffix(terms, index) {
  const term = getClauseNeighbor(terms, index, 1);
  if (!term || term.role === 'size' || isSetMention(term)) {
    return false;
  }
  if (term.separator === '-') {
    const isWord = isWordAfterHyphen(terms, index + 1);
    // A hyphen may also be punctuation: "KV-1380R-1986".
    const isDate = term.role === 'year' && COMPLETE_NUMBER_PATTERN.test(terms[index].text);
    return !isWord && !isDate && HYPHENATED_SUFFIX_PATTERN.test(term.text);
  }
  const isSpacedSuffix =
    term.separator === ' ' &&
    term.role === 'unknown' &&
    SPACED_SUFFIX_PATTERN.test(term.text) &&
    !SHORT_WORDS.has(term.text) &&
    (term.text.length === 1 || /\d$/.test(terms[index].text)) &&
    !startsOtherName(terms, index + 1);
  return isSpacedSuffix || isPlusVariant(terms, index + 1);
}

/** Returns the index of the last suffix of the number at `index`: "1084S-D2", "TM-1010 PN". */
export function findEndIndex(terms, index) {
  let endIndex = index;
  while (endIndex - index < MAX_AFFIX_TERM_COUNT && isFollowedBySuffix(terms, endIndex)) {
    endIndex += 1;
  }
  return endIndex;
}
