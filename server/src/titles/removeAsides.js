import { getClauseNeighbor, hasRole, isSetMention } from './terms.js';

const NAME_ROLES = new Set(['brand', 'productLine', 'modelNumber', 'code', 'article']);
const TECHNOLOGY_ROLES = new Set(['crt', 'tube', 'flatPanel', 'flatPanelHint', 'projection']);
const MAX_MODEL_PREFIX_LENGTH = 3;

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
  const isSameKind = TECHNOLOGY_ROLES.has(firstTerm?.role)
    ? (term) => TECHNOLOGY_ROLES.has(term.role) && term.isCrt === firstTerm.isCrt
    : isNameTerm;
  const endIndex = followingTerms.findIndex((term) => !isSameKind(term));
  return endIndex === -1 ? followingTerms : followingTerms.slice(0, endIndex);
}

/** False for the "like" of "PVM-like" and the "VS" of the model number "VS-190". */
function isStandaloneWord(terms, index) {
  const nextTerm = terms[index + 1];
  const startsModelNumber = nextTerm?.separator === '-' && /\d/.test(nextTerm.text);
  return terms[index].separator !== '-' && !startsModelNumber;
}

function listComparisonTerms(terms) {
  const comparisonTerms = [];
  terms.forEach((term, index) => {
    if (term.role === 'comparisonPrefix' && isStandaloneWord(terms, index)) {
      comparisonTerms.push(...listComparedTerms(terms, index));
    } else if (term.role === 'comparisonSuffix') {
      const previousTerm = getClauseNeighbor(terms, index, -1);
      if (previousTerm && (isSetMention(previousTerm) || previousTerm.role === 'era')) {
        comparisonTerms.push(previousTerm);
      }
    }
  });
  return comparisonTerms;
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
    .filter((clause) => !clause.some((term) => term.isCrt || TECHNOLOGY_ROLES.has(term.role)))
    .slice(-1)
    .flat();
}

/** Removes the terms that do not describe the item for sale: comparisons and a post's location. */
export function removeAsides(terms) {
  const asideTerms = [...listComparisonTerms(terms), ...listLocationTerms(terms)];
  return asideTerms.length === 0 ? terms : terms.filter((term) => !asideTerms.includes(term));
}
