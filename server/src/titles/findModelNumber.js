import { findEndIndex } from './numberSpans.js';
import { YEAR_PATTERN } from './parseTerms.js';
import { getClauseNeighbor, isConnector } from './terms.js';
import { MEASUREMENT_PATTERN } from './vocabulary/codes.js';

const MIXED_NUMBER_PATTERN = /^(?=.*[A-Z])(?=.*\d.*\d).{3,16}$/;
const DIGITS_ONLY_PATTERN = /^\d[\d-]{2,11}$/;
const MAX_PREFIX_LENGTH = 3;
// The second number of "PVM-20M2U/20M4U" or "PVM-14L2 or 20L2".
const ALTERNATIVE_NUMBER_PATTERN = /^[a-z]?\d{1,2}[a-z]{1,3}\d/;

/** True when the term at `index` adds a second number to one for which `isNumber` holds. */
export function isAlternativeNumber(terms, index, isNumber) {
  const term = terms[index];
  const isShortNumber = term.role === 'code' && ALTERNATIVE_NUMBER_PATTERN.test(term.text);
  if (term.role !== 'modelNumber' && !isShortNumber) {
    return false;
  }
  const followsConjunction = ['and', 'article'].includes(terms[index - 1]?.role);
  return followsConjunction
    ? isNumber(terms[index - 2])
    : /[/,]/.test(term.separator) && isNumber(terms[index - 1]);
}

/** "Sony PVM 1995" and "Orion TV 1998" give a year. */
function isWordWithYear({ terms: [firstTerm, secondTerm, ...otherTerms] }) {
  return (
    otherTerms.length === 0 &&
    secondTerm?.separator === ' ' &&
    YEAR_PATTERN.test(secondTerm.text) &&
    !['unknown', 'modelNumber'].includes(firstTerm.role)
  );
}

/** Returns the scheme match of the title's one number of `brand`, or null for none or several. */
export function chooseSchemeMatch(terms, brand) {
  const matches = terms
    .map((term) => term.schemeMatch)
    .filter((match) => match && !isWordWithYear(match));
  const match = matches.find(({ scheme }) => !scheme.isSeries) ?? matches[0];
  if (match?.brand !== brand) {
    return null;
  }
  // Sellers repeat a number in a longer or shorter form: "107G6 (107G66/27)".
  const isSameModel = ({ modelNumber }) =>
    modelNumber.startsWith(match.modelNumber) || match.modelNumber.startsWith(modelNumber);
  const hasAlternative = terms.some(
    (term, index) =>
      !term.schemeMatch && isAlternativeNumber(terms, index, (other) => other?.schemeMatch),
  );
  return matches.every(isSameModel) && !hasAlternative ? match : null;
}

function hasLetterPrefix(terms, index) {
  const previousTerm = getClauseNeighbor(terms, index, -1);
  const isAttached = terms[index].separator === '-' && !previousTerm?.brand;
  return (
    previousTerm?.text.length <= MAX_PREFIX_LENGTH &&
    (previousTerm.role === 'unknown' || isAttached)
  );
}

/** Returns the code at `index` with its affixes, when its position marks it as the model's number. */
function readUnlistedNumber(terms, index, brand) {
  const startIndex = hasLetterPrefix(terms, index) ? index - 1 : index;
  const endIndex = findEndIndex(terms, index);
  const number = terms
    .slice(startIndex, endIndex + 1)
    .map((term, offset) => (offset > 0 ? term.separator.slice(0, 1) : '') + term.text)
    .join('')
    .toUpperCase();
  const isMixed = MIXED_NUMBER_PATTERN.test(number);
  if (terms[startIndex - 1]?.role === 'modelLabel') {
    return isMixed || DIGITS_ONLY_PATTERN.test(number) ? number : null;
  }
  const previousTerm = getClauseNeighbor(terms, startIndex, -1);
  // "Atari 1040ST with monitor" and "Amiga A500 monitor" give the number of a computer.
  const followsBrand =
    previousTerm?.brand === brand &&
    !previousTerm.makesComputers &&
    !(
      terms[endIndex + 1] &&
      isConnector(terms[endIndex + 1]) &&
      !terms.slice(0, index).some((term) => term.role === 'display')
    );
  const containsSize = terms.some((term) => term.sizeIn >= 10 && number.includes(term.sizeIn));
  return isMixed && (followsBrand || containsSize) ? number : null;
}

/**
 * Returns the usual spelling of the one model number of `brand` in `terms`, or null. A number that
 * follows no known scheme counts only after the brand or "model", or when it repeats the size.
 */
export function findModelNumber(terms, { brand, schemeMatch }) {
  if (schemeMatch) {
    return schemeMatch.scheme.isSeries ? null : schemeMatch.modelNumber;
  }
  if (brand === null || terms.some((term) => term.role === 'modelNumber')) {
    return null;
  }
  const connectorIndex = terms.findIndex(
    (term, index) =>
      isConnector(term) && terms.slice(0, index).some((other) => other.brand === brand),
  );
  const numbers = terms
    .slice(0, connectorIndex === -1 ? undefined : connectorIndex)
    .map((term, index) => {
      const isSuffix = term.separator === '-' && terms[index - 1]?.role === 'code';
      const isCandidate = term.role === 'code' && !isSuffix && !MEASUREMENT_PATTERN.test(term.text);
      return isCandidate ? readUnlistedNumber(terms, index, brand) : null;
    })
    .filter((number) => number !== null);
  return new Set(numbers).size === 1 ? numbers[0] : null;
}
