import { getClauseNeighbor, hasRole, isConnector, isSetMention } from './terms.js';

const ITEM_ROLES = new Set(['equipment', 'part', 'partNumber', 'accessory', 'tube', 'literature']);
const LISTABLE_ROLES = new Set(['partNumber', 'accessory', 'tube']);
const INCLUSION_ROLES = new Set(['with', 'without', 'for', 'purpose', 'defect']);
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
  'purpose',
]);
const KEYWORD_ROLES = new Set(['descriptor', 'gaming', 'era', 'qualifier', 'size']);
const OTHER_DEVICE_WORDS = new Set(['radio', 'dvd']);
// "With original Sony RM-Y168 remote" has four terms between the connector and the item.
const MAX_CONNECTOR_DISTANCE = 5;
const MIN_DETACHED_DISTANCE = 2;

/** Returns the first term after `index` that is not a modifier such as a size or a brand. */
function findHeadTerm(terms, index) {
  return terms.find((term, termIndex) => termIndex > index && !MODIFIER_ROLES.has(term.role));
}

function hasModelAndSize(terms) {
  return hasRole(terms, 'size') && hasRole(terms, 'modelNumber');
}

/** "Fernseher Philips Röhre" and `Sony 27" tube`, but not "Trinitron tube only". */
function isTubeSetName(terms, index) {
  // Bare tubes are mostly sold for broadcast monitors, so "PVM tube" is a part.
  const isSetName = ({ role, type }) =>
    role === 'display' || type === 'tv' || (role === 'productLine' && type !== 'broadcast');
  const namesSet =
    terms.slice(0, index).some(isSetName) || (hasRole(terms, 'brand') && hasRole(terms, 'size'));
  const isSpareTube = terms[index + 1]?.role === 'for' || hasRole(terms, 'spareMarker');
  return terms[index].role === 'tube' && namesSet && !isSpareTube;
}

/** "Tube color TV", "wood cabinet television", `PVM-411 4" rack monitor`. */
function isDisplayModifier(terms, index) {
  if (terms[index].isCrt) {
    const nounTerms = [findHeadTerm(terms, index), terms[index + 2]];
    return nounTerms.some((term) => term?.role === 'display') || isTubeSetName(terms, index);
  }
  const isCabinet =
    terms[index].role === 'accessory' && getClauseNeighbor(terms, index, -1)?.role === 'material';
  return (
    getClauseNeighbor(terms, index, 1)?.role === 'display' &&
    (isCabinet || hasModelAndSize(terms.slice(0, index)))
  );
}

/** In "BKM-129X card", the noun stands for the item and the part number only modifies it. */
function isItem(terms, index) {
  const { role } = terms[index];
  if (role === 'partNumber') {
    return !['part', 'accessory'].includes(terms[index + 1]?.role);
  }
  return ITEM_ROLES.has(role) && !isDisplayModifier(terms, index);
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
  // "EGA card and monitor" offers both, but "board and CRT" are two parts of one set.
  if (
    mentionIndex === -1 ||
    (terms[index].role === 'part' && terms[mentionIndex].role !== 'display')
  ) {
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
    .some((term) => isSetMention(term) || term.role === 'era' || OTHER_DEVICE_WORDS.has(term.text));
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
  const followsDescription =
    !getClauseNeighbor(terms, index, -1) ||
    ['display', 'size', 'condition'].some((role) => hasRole(precedingTerms, role));
  return followsDescription && !hasRole(terms, 'spareMarker');
}

/** A spare's noun follows the set's name closely: "TV remote", "TV RM-Y168 original remote". */
function isDetachedFromSet(terms, index) {
  const previousTerm = getClauseNeighbor(terms, index, -1);
  if (!previousTerm || KEYWORD_ROLES.has(previousTerm.role)) {
    return true;
  }
  const termsBetween = terms.slice(terms.slice(0, index).findLastIndex(isSetMention) + 1, index);
  const hasNumber = hasRole(termsBetween, 'partNumber') || hasRole(termsBetween, 'code');
  return termsBetween.length >= MIN_DETACHED_DISTANCE && !hasNumber;
}

/** "Remote and power cable", "remote, manual". A spare is sold alone. */
function startsAccessoryList(terms, index) {
  const nextItemTerm = terms.slice(index + 1).find((term) => ITEM_ROLES.has(term.role));
  const { role } = terms[index];
  return ['accessory', 'partNumber'].includes(role) && nextItemTerm?.role === role;
}

/** "TV stand for tube TVs": the first display noun only modifies the item. */
function isMadeForSets(terms, index) {
  const followingTerms = terms.slice(index + 1);
  const forIndex = followingTerms.findIndex((term) => term.role === 'for');
  return (
    forIndex !== -1 &&
    !terms.slice(0, index).some((term) => term.isCrt) &&
    followingTerms.slice(forIndex).some(isSetMention)
  );
}

/** "Electronics lot Sony Walkman Realistic TV Kodak camera" lists unrelated devices. */
function isInMixedLot(terms, index) {
  const hasWord = (word) => terms.some((term) => term.text === word);
  return (
    terms[index].role === 'equipment' &&
    !isSetMention(terms[index - 1]) &&
    hasWord('electronics') &&
    hasWord('lot')
  );
}

/** German and Spanish titles start with what they offer: "TV Philips 14PT1556 mando original". */
function followsLeadingSetNoun(terms, index) {
  return (
    terms[index].role === 'accessory' &&
    terms[0].role === 'display' &&
    hasRole(terms.slice(0, index), 'brand') &&
    !hasRole(terms, 'spareMarker')
  );
}

/** `13" CRT TV Retro Gaming Remote Tested` is a set, but `13" CRT TV Remote` is a remote. */
function isListedAsKeyword(terms, index) {
  const precedingTerms = terms.slice(0, index);
  const isGamingSet = hasRole(precedingTerms, 'gaming') && hasRole(precedingTerms, 'size');
  if ((hasRole(terms, 'spareMarker') && !isGamingSet) || terms[index].role === 'literature') {
    return false;
  }
  const clauseStartTerm = terms.find((term) => term.clauseIndex === terms[index].clauseIndex);
  const isFullyNamed =
    ['crt', 'size', 'modelNumber'].every((role) => hasRole(precedingTerms, role)) &&
    !hasRole(terms, 'partNumber');
  const evidence = [
    hasRole(precedingTerms, 'size'),
    hasRole(terms, 'gaming'),
    ['crt', 'gaming', 'modelNumber'].every((role) => hasRole(precedingTerms, role)),
    isDetachedFromSet(terms, index),
    startsAccessoryList(terms, index),
    isFullyNamed && terms[index].role === 'accessory' && index < terms.length - 1,
    /[,.(]/.test(clauseStartTerm.separator),
    // "PC with CRT monitor keyboard mouse" is a list from its connector on.
    precedingTerms.slice(0, terms.findIndex(isSetMention)).some(isConnector),
  ];
  const followsDescription = ['display', 'crt', 'gaming'].some((role) =>
    hasRole(precedingTerms, role),
  );
  const requiredEvidenceCount = LISTABLE_ROLES.has(terms[index].role) ? 2 : 3;
  return followsDescription && evidence.filter(Boolean).length >= requiredEvidenceCount;
}

/**
 * Returns the term for what is on offer when that is a part, an accessory or other equipment.
 * The first item after the set decides, because the rest continue its list.
 */
export function findOfferedItem(terms) {
  const mentionIndex = terms.findIndex(isSetMention);
  for (let index = 0; index < terms.length; index += 1) {
    if (!isItem(terms, index)) {
      continue;
    }
    if (isMadeForSets(terms, index)) {
      return terms[index];
    }
    const followsSet = mentionIndex !== -1 && index > mentionIndex;
    if (
      followsSet &&
      (isIncludedAfterSet(terms, index, mentionIndex) ||
        followsLeadingSetNoun(terms, index) ||
        isListedAsKeyword(terms, index) ||
        isInMixedLot(terms, index))
    ) {
      return null;
    }
    if (!isIncludedBeforeSet(terms, index)) {
      return terms[index];
    }
  }
  return null;
}

/** True for "Trinitron T-shirt", but not for "CRT TV with stickers". */
export function isMerchandise(terms) {
  return terms.some(
    (term, index) =>
      term.role === 'merchandise' &&
      !(
        hasRole(terms.slice(0, index).slice(-2), 'with') && terms.slice(0, index).some(isSetMention)
      ),
  );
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
    (precedingTerms.at(-1).role !== 'unknown' ||
      precedingTerms.some(isConnector) ||
      hasModelAndSize(precedingTerms));
  const targetTerms = terms
    .slice(forIndex + 1)
    .filter((term) => term.clauseIndex === terms[forIndex].clauseIndex);
  return !followsSet && targetTerms.some(isSetMention);
}
