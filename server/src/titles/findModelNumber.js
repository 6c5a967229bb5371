import { findUnlistedNumber } from './findUnlistedNumber.js';
import { YEAR_PATTERN } from './parseTerms.js';
import { hasRole, isConnector, isSetMention } from './terms.js';

// The second number of "PVM-20M2U/20M4U", "PVM-14L2 or 20L2" or "PVM-9041QM/9044QM".
const ALTERNATIVE_NUMBER_PATTERN = /^([a-z]?\d{1,2}[a-z]{1,3}\d|\d{4}[a-rt-z])/;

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

/** In "Dell E520 with CRT monitor", a number that other products share is another item's. */
function isOtherItemNumber(terms, match) {
  const precedingTerms = terms.slice(0, Math.max(terms.findIndex(isSetMention), 0));
  const connectorIndex = precedingTerms.findLastIndex(isConnector);
  return match.scheme.isShared && terms.indexOf(match.terms.at(-1)) < connectorIndex;
}

/** Returns the scheme match of the title's one number of `brand`, or null for none or several. */
export function chooseSchemeMatch(terms, brand) {
  const matches = terms
    .map((term) => term.schemeMatch)
    .filter((match) => match && !isWordWithYear(match) && !isOtherItemNumber(terms, match));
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

/** True for "PVM-20M2 (PVM-20M2MDE)", but not for a full type number: "107G6 (107G66/27)". */
function namesVariant(terms, { modelNumber }) {
  return terms.some(
    ({ schemeMatch }, index) =>
      schemeMatch?.modelNumber.length > modelNumber.length &&
      schemeMatch.modelNumber.startsWith(modelNumber) &&
      terms[index + 1]?.separator !== '/',
  );
}

/** Returns `{modelNumber, terms}` for the one number of `brand`, in its usual spelling, or null. */
export function findModelNumber(terms, { brand, schemeMatch }) {
  if (schemeMatch) {
    return schemeMatch.scheme.isSeries || namesVariant(terms, schemeMatch) ? null : schemeMatch;
  }
  return brand === null || hasRole(terms, 'modelNumber') ? null : findUnlistedNumber(terms, brand);
}
