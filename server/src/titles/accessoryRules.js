import { getClauseNeighbor, hasRole, isConnector, isSetMention } from './terms.js';

const ITEM_ROLES = new Set(['equipment', 'part', 'partNumber', 'accessory', 'tube']);
const LISTABLE_ROLES = new Set(['partNumber', 'accessory', 'tube']);
const INCLUSION_ROLES = new Set(['with', 'without', 'for', 'defect']);
const MODIFIER_ROLES = new Set([
  'tube',
  'material',
  'era',
  'year',
  'descriptor',
  'size',
  'brand',
  'crt',
  'qualifier',
  'gaming',
  'article',
  'condition',
]);
// "With original Sony RM-Y168 remote" has four terms between the connector and the item.
const MAX_CONNECTOR_DISTANCE = 5;

/** Returns the first term after `index` that is not a modifier such as a size or a brand. */
function findHeadTerm(terms, index) {
  return terms.find((term, termIndex) => termIndex > index && !MODIFIER_ROLES.has(term.role));
}

/** "Tube color TV", "wood cabinet television". */
function isDisplayModifier(terms, index) {
  if (terms[index].role === 'tube') {
    return [findHeadTerm(terms, index), terms[index + 2]].some((term) => term?.role === 'display');
  }
  return (
    terms[index].role === 'accessory' &&
    getClauseNeighbor(terms, index, -1)?.role === 'material' &&
    getClauseNeighbor(terms, index, 1)?.role === 'display'
  );
}

function isPlural(term) {
  return term.text.endsWith('s');
}

/** "Stand and tube TV", "no remote, Sony CRT", "keyboards, CRT monitors". */
function isIncludedBeforeSet(terms, index) {
  if (['without', 'defect'].includes(getClauseNeighbor(terms, index, -1)?.role)) {
    return true;
  }
  const mentionIndex = terms.findIndex(
    (term, termIndex) => termIndex > index && isSetMention(term),
  );
  if (mentionIndex === -1 || terms[index].role === 'part') {
    return false;
  }
  const headTerm = findHeadTerm(terms, mentionIndex);
  if (ITEM_ROLES.has(headTerm?.role)) {
    return false;
  }
  const termBeforeSet = terms
    .slice(0, mentionIndex)
    .findLast(({ role }) => !MODIFIER_ROLES.has(role));
  const isListOfPlurals =
    isPlural(terms[index]) &&
    terms[index + 1].separator.includes(',') &&
    terms.some((term) => term.role === 'display' && isPlural(term));
  return isListOfPlurals || (termBeforeSet !== undefined && isConnector(termBeforeSet));
}

function followsConnector(terms, index, mentionIndex) {
  const precedingTerms = terms.slice(Math.max(mentionIndex, index - MAX_CONNECTOR_DISTANCE), index);
  const andIndex = precedingTerms.findLastIndex((term) => term.role === 'and');
  // In "PVM and BVM cable" or "TV & VCR remote", "and" joins the devices that the item fits.
  const joinsDevices = precedingTerms
    .slice(andIndex + 1)
    .some((term) => isSetMention(term) || term.role === 'era');
  return (
    precedingTerms.some((term) => INCLUSION_ROLES.has(term.role)) ||
    (andIndex !== -1 && !joinsDevices)
  );
}

/** "TV remote included" and "monitor, door missing", but not "TV remote batteries included". */
function precedesInclusionWord(terms, index, mentionIndex) {
  const { clauseIndex } = terms[index];
  const isOwnClause = clauseIndex !== terms[mentionIndex].clauseIndex;
  const followingTerms = terms.slice(index + 1).filter((term) => term.clauseIndex === clauseIndex);
  const suffixIndex = followingTerms.findIndex(
    ({ role }) => role === 'includedSuffix' || (role === 'defect' && isOwnClause),
  );
  const termsBetween = followingTerms.slice(0, suffixIndex);
  const concernsOtherItem =
    termsBetween.some(({ role }) => ITEM_ROLES.has(role) && role !== 'partNumber') &&
    !hasRole(termsBetween, 'and');
  return suffixIndex !== -1 && !concernsOtherItem;
}

/** "TV with remote", "monitor, bad flyback", "TV remote included". */
function isIncludedAfterSet(terms, index, mentionIndex) {
  const previousTerm = getClauseNeighbor(terms, index, -1);
  return (
    followsConnector(terms, index, mentionIndex) ||
    (['condition', 'material'].includes(previousTerm?.role) && isSetDescribed(terms, index - 1)) ||
    precedesInclusionWord(terms, index, mentionIndex)
  );
}

/** True when the terms before `index` read as a whole set, and not as the name of a part. */
function isSetDescribed(terms, index) {
  const precedingTerms = terms.slice(0, index);
  return (
    !getClauseNeighbor(terms, index, -1) ||
    ['display', 'size', 'condition'].some((role) => hasRole(precedingTerms, role))
  );
}

/** `13" CRT TV Retro Gaming Remote Tested` is a set, but `13" CRT TV Remote` is a remote. */
function isListedAsKeyword(terms, index) {
  const precedingTerms = terms.slice(0, index);
  if (!LISTABLE_ROLES.has(terms[index].role) || hasRole(terms, 'spareMarker')) {
    return false;
  }
  const previousTerm = getClauseNeighbor(terms, index, -1);
  const clauseStartTerm = terms.find((term) => term.clauseIndex === terms[index].clauseIndex);
  const evidence = [
    hasRole(precedingTerms, 'size'),
    hasRole(terms, 'gaming'),
    !previousTerm || ['descriptor', 'gaming', 'era', 'qualifier'].includes(previousTerm.role),
    /[,(]/.test(clauseStartTerm.separator),
  ];
  const followsDescription =
    hasRole(precedingTerms, 'display') || hasRole(precedingTerms, 'gaming');
  return followsDescription && evidence.filter(Boolean).length >= 2;
}

/**
 * Returns the term for what is on offer when that is a part, an accessory or other equipment.
 * The first item after the set decides, because the rest continue its list.
 */
export function findOfferedItem(terms) {
  const mentionIndex = terms.findIndex(isSetMention);
  for (let index = 0; index < terms.length; index += 1) {
    if (!ITEM_ROLES.has(terms[index].role) || isDisplayModifier(terms, index)) {
      continue;
    }
    const followsSet = mentionIndex !== -1 && index > mentionIndex;
    if (
      followsSet &&
      (isIncludedAfterSet(terms, index, mentionIndex) || isListedAsKeyword(terms, index))
    ) {
      return null;
    }
    if (!isIncludedBeforeSet(terms, index)) {
      return terms[index];
    }
  }
  return null;
}

/** True for "… for Sony KV-27FS120", whatever the item is called. */
export function isOfferedForSet(terms) {
  const forIndex = terms.findIndex((term) => term.role === 'for');
  if (forIndex === -1) {
    return false;
  }
  const precedingTerms = terms.slice(0, forIndex);
  const followsSet =
    precedingTerms.some(isSetMention) &&
    (precedingTerms.at(-1).role !== 'unknown' || precedingTerms.some(isConnector));
  const targetTerms = terms
    .slice(forIndex + 1)
    .filter((term) => term.clauseIndex === terms[forIndex].clauseIndex);
  return !followsSet && targetTerms.some(isSetMention);
}
