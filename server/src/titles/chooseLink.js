import { findModelNumber } from './findModelNumber.js';
import { listUnlistedNumbers } from './findUnlistedNumber.js';
import { hasClearBoundaries } from './numberBoundaries.js';
import { joinTermTexts } from './numberSpans.js';
import { getClauseNeighbor, hasRole, isSetMention } from './terms.js';
import { POSSIBLE_PART_PATTERN } from './vocabulary/codes.js';

const NO_LINK = { model: null, modelNumber: null };
// A region code has two digits: "28PW6006/01".
const SECOND_NUMBER_PATTERN = /\d{3}/;
// "2 Sony PVM-8041Qs", but not "2 JVC TM-1500PS".
const PLURAL_NUMBER_PATTERN = /\d[A-Z]*s\b/;
// Sellers write these about a set that has or lacks the part.
const WHOLE_SET_ROLES = ['with', 'and', 'without', 'includedSuffix', 'defect', 'gaming'];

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
      (!followingTerm ||
        ['and', 'brand'].includes(followingTerm.role) ||
        isSetMention(followingTerm));
    return isLot || isSetNumber;
  });
}

/** A title starts with the number of its own item: "Sony VF-500 PVM-5041Q" offers a hood. */
function followsOtherNumber(terms, { brand, numberTerms }) {
  const precedingTerms = terms.slice(0, terms.indexOf(numberTerms[0]));
  const isOtherNumber = (number) =>
    precedingTerms.includes(number.terms.at(-1)) &&
    !joinTermTexts(numberTerms).includes(joinTermTexts(number.terms));
  return hasRole(precedingTerms, 'code') && listUnlistedNumbers(terms, brand).some(isOtherNumber);
}

function isPossiblePart({ role, text }) {
  return role === 'part' || (role === 'unknown' && POSSIBLE_PART_PATTERN.test(text));
}

/** "BVM-8021 monitor new flyback", but not "BVM-8021 monitor, new flyback". */
function offersPossiblePart(terms) {
  const partIndex = terms.findIndex(isPossiblePart);
  return (
    partIndex !== -1 &&
    !terms.slice(0, partIndex + 1).some((term) => term.separator.includes(',')) &&
    !WHOLE_SET_ROLES.some((role) => hasRole(terms, role))
  );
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
  if (!candidate) {
    return NO_LINK;
  }
  const isPossiblePlural =
    isLot && candidate.modelNumber?.endsWith('S') && PLURAL_NUMBER_PATTERN.test(title);
  const isUnambiguous =
    !isPossiblePlural &&
    hasClearBoundaries(title, terms, candidate) &&
    !hasAlternativeDigits(terms, candidate.terms) &&
    !followsOtherNumber(terms, { brand, numberTerms: candidate.terms }) &&
    !offersPossiblePart(terms) &&
    !offersOtherBrand(terms, { brand, numberTerms: candidate.terms, isLot });
  return isUnambiguous ? { model: candidate.model, modelNumber: candidate.modelNumber } : NO_LINK;
}
