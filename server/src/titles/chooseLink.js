import { findModelNumber } from './findModelNumber.js';
import { hasClearBoundaries } from './numberBoundaries.js';
import { getClauseNeighbor, isSetMention } from './terms.js';

const NO_LINK = { model: null, modelNumber: null };
// A region code has two digits: "28PW6006/01".
const SECOND_NUMBER_PATTERN = /\d{3}/;

function isSecondNumber(term) {
  return term?.role === 'code' && SECOND_NUMBER_PATTERN.test(term.text);
}

/** "PVM-8040/8020". */
function hasAlternativeDigits(terms, numberTerms) {
  const nextTerm = terms[terms.indexOf(numberTerms.at(-1)) + 1];
  return nextTerm?.separator === '/' && isSecondNumber(nextTerm);
}

/** True for a lot of several brands, and for "Funai F3813 / Memorex MT1194 TV". */
function offersOtherBrand(terms, { brand, numberTerms, isLot }) {
  return terms.some((term, index) => {
    if (term.role !== 'brand' || term.brand === brand || term.makesComputers) {
      return false;
    }
    const nextTerm = getClauseNeighbor(terms, index, 1);
    const followingTerm = getClauseNeighbor(terms, index, 2);
    // In "Panasonic V4022 VCR", the term after the number names another kind of item.
    const isSetNumber =
      isSecondNumber(nextTerm) &&
      !numberTerms.includes(nextTerm) &&
      (!followingTerm || followingTerm.role === 'and' || isSetMention(followingTerm));
    return isLot || isSetNumber;
  });
}

function findCandidate(terms, { matches, model, brand, schemeMatch }) {
  if (matches.length > 0) {
    return model && { model, modelNumber: null, terms: matches[0].terms };
  }
  const number = findModelNumber(terms, { brand, schemeMatch });
  return number && { model: null, modelNumber: number.modelNumber, terms: number.terms };
}

/**
 * Returns `{model, modelNumber}`, of which at most one is set. An ambiguous title gets neither,
 * because a wrong number would become a model of the catalog.
 */
export function chooseLink(title, terms, { matches, model, brand, schemeMatch, isLot }) {
  const candidate = findCandidate(terms, { matches, model, brand, schemeMatch });
  const isUnambiguous =
    candidate &&
    hasClearBoundaries(title, terms, candidate) &&
    !hasAlternativeDigits(terms, candidate.terms) &&
    !offersOtherBrand(terms, { brand, numberTerms: candidate.terms, isLot });
  return isUnambiguous ? { model: candidate.model, modelNumber: candidate.modelNumber } : NO_LINK;
}
