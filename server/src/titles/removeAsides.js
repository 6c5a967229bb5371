import { getClauseNeighbor, hasRole, isSetMention } from './terms.js';

const NAME_ROLES = new Set(['brand', 'productLine', 'modelNumber', 'code', 'article']);
const TECHNOLOGY_ROLES = new Set(['crt', 'tube', 'flatPanel', 'nonCrtHint', 'projection']);
const SET_CONTEXT_ROLES = new Set(['display', 'crt', 'gaming']);
const MAX_MODEL_PREFIX_LENGTH = 3;

function isTechnology(term) {
  return TECHNOLOGY_ROLES.has(term.role) || (term.role === 'display' && term.isCrt);
}

function isNameTerm(term) {
  return (
    NAME_ROLES.has(term.role) ||
    (term.role === 'unknown' && term.text.length <= MAX_MODEL_PREFIX_LENGTH)
  );
}

/** Lists the name ("like a Sony PVM") or technologies ("not LCD or LED") that follow `index`. */
function listComparedTerms(terms, index) {
  const followingTerms = terms
    .slice(index + 1)
    .filter((term) => term.clauseIndex === terms[index].clauseIndex && term.role !== 'article');
  const [firstTerm] = followingTerms;
  const isSameKind =
    firstTerm && isTechnology(firstTerm)
      ? (term) => isTechnology(term) && term.isCrt === firstTerm.isCrt
      : isNameTerm;
  const endIndex = followingTerms.findIndex((term) => !isSameKind(term));
  return endIndex === -1 ? followingTerms : followingTerms.slice(0, endIndex);
}

/** False for the "like" of "PVM-like" and the "VS" of the model number "VS-190". */
function isStandaloneWord(terms, index) {
  const nextTerm = terms[index + 1];
  const isNamePosition = nextTerm?.separator === '-' || terms[index - 1]?.role === 'brand';
  const startsModelNumber = isNamePosition && /^\d/.test(nextTerm?.text ?? '');
  return terms[index].separator !== '-' && !startsModelNumber;
}

/** Lists what is not on offer: "like a PVM", "CRT style", "without monitor". */
function listExcludedTerms(terms) {
  const excludedTerms = [];
  terms.forEach((term, index) => {
    if (term.role === 'comparisonPrefix' && isStandaloneWord(terms, index)) {
      excludedTerms.push(...listComparedTerms(terms, index));
    } else if (term.role === 'comparisonSuffix') {
      const previousTerm = getClauseNeighbor(terms, index, -1);
      if (previousTerm && (isSetMention(previousTerm) || previousTerm.role === 'era')) {
        excludedTerms.push(previousTerm);
      }
    } else if (term.role === 'without' && getClauseNeighbor(terms, index, 1)?.role === 'display') {
      excludedTerms.push(terms[index + 1]);
    }
  });
  return excludedTerms;
}

/** Lists the neighborhood of a post such as "OFFER: Tube TV (Apple Valley)". */
function listLocationTerms(terms) {
  if (terms[0]?.role !== 'offerPrefix') {
    return [];
  }
  return terms
    .filter((term) => term.separator.includes('('))
    .map(({ clauseIndex }) => terms.filter((term) => term.clauseIndex === clauseIndex))
    .filter((clause) => hasRole(clause, 'unknown'))
    .filter((clause) => !clause.some((term) => term.isCrt || isTechnology(term)))
    .slice(-1)
    .flat();
}

/** False for a word in its everyday sense: "Night Watchman nutcracker", "BVM rosary", "52 Tele". */
function hasSetContext(terms, term) {
  if (term.role === 'display') {
    return terms.some((other) => other.brand || other.isCrt || other.role === 'size');
  }
  const isContext = (other) =>
    SET_CONTEXT_ROLES.has(other.role) || (other.brand === term.brand && other.text !== term.text);
  return !hasRole(terms, 'unknown') || terms.some(isContext);
}

/** Removes the terms that do not describe the item for sale. */
export function removeAsides(terms) {
  const asideTerms = [
    ...listExcludedTerms(terms),
    ...listLocationTerms(terms),
    ...terms.filter((term) => term.isEverydayWord && !hasSetContext(terms, term)),
  ];
  return terms.filter((term) => !asideTerms.includes(term));
}
