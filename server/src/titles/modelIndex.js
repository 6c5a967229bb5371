import { groupByKey } from '../groupByKey.js';
import { normalizeBrand } from './brands.js';
import { getNameKey } from './nameKey.js';
import { getClauseNeighbor } from './terms.js';

// "SyncMaster 793MB" is also sold as "793MB". The remainder must mix letters and digits.
const PRODUCT_LINE_PATTERN = /^(?:[A-Z][a-z]{2,}[A-Za-z]* )+(?=\S*\d)(?=\S*[A-Za-z])(\S{4,})$/;
// Such a number could be a year or a quantity, so it must directly follow the brand.
const AMBIGUOUS_KEY_PATTERN = /^(.{1,2}|\d{3}|19[3-9]\d|20[0-3]\d)$/;
const NON_MODEL_ROLES = new Set(['size', 'price']);

/** Lists the names under which titles mention `modelNumber`. */
export function listModelNames(modelNumber) {
  const shortName = PRODUCT_LINE_PATTERN.exec(modelNumber)?.[1];
  return shortName ? [modelNumber, shortName] : [modelNumber];
}

export function createModelIndex(models) {
  const entries = models.flatMap((model) =>
    listModelNames(model.modelNumber).map((name) => ({
      key: getNameKey(name),
      brand: normalizeBrand(model.brand),
      isFullName: name === model.modelNumber,
      model,
    })),
  );
  const keyPrefixes = new Set();
  for (const { key } of entries) {
    for (let length = 1; length <= key.length; length += 1) {
      keyPrefixes.add(key.slice(0, length));
    }
  }
  return {
    brands: [...new Set(entries.map((entry) => entry.brand))],
    entriesByKey: groupByKey(entries, (entry) => entry.key),
    keyPrefixes,
  };
}

/** True when the number goes on after `endIndex`, as "1084" does in "1084 S" and "1084-S". */
function hasSuffix(terms, endIndex) {
  const nextTerm = getClauseNeighbor(terms, endIndex, 1);
  if (nextTerm?.role !== 'unknown' || !/\d$/.test(terms[endIndex].text)) {
    return false;
  }
  return nextTerm.text.length <= (nextTerm.separator === '-' ? 3 : 1);
}

function isWholeModelNumber(terms, { key, startIndex, endIndex }) {
  const followsBrand = Boolean(getClauseNeighbor(terms, startIndex, -1)?.brand);
  return (followsBrand || !AMBIGUOUS_KEY_PATTERN.test(key)) && !hasSuffix(terms, endIndex);
}

function listMentionedModels(entries, terms) {
  const brandEntries = entries.filter(({ brand }) => terms.some((term) => term.brand === brand));
  const fullNameEntries = brandEntries.filter((entry) => entry.isFullName);
  return fullNameEntries.length > 0 ? fullNameEntries : brandEntries;
}

function canContinueNumber(term) {
  // In "FE950 + cable" the plus sign is a connector.
  return term !== undefined && (term.text !== '+' || term.separator === '');
}

function findLongestMatch({ entriesByKey, keyPrefixes }, terms, startIndex) {
  let match = null;
  let key = terms[startIndex].text;
  for (let endIndex = startIndex; keyPrefixes.has(key); endIndex += 1) {
    const entries = entriesByKey.has(key) ? listMentionedModels(entriesByKey.get(key), terms) : [];
    if (entries.length > 0 && isWholeModelNumber(terms, { key, startIndex, endIndex })) {
      match = { entries, terms: terms.slice(startIndex, endIndex + 1) };
    }
    const nextTerm = getClauseNeighbor(terms, endIndex, 1);
    if (!canContinueNumber(nextTerm)) {
      break;
    }
    key += nextTerm.text;
  }
  return match;
}

/** Lists `{entries, terms}` for each whole catalog model number whose brand is also in `terms`. */
export function findModelMatches(modelIndex, terms) {
  const matches = [];
  let index = 0;
  while (index < terms.length) {
    const match = NON_MODEL_ROLES.has(terms[index].role)
      ? null
      : findLongestMatch(modelIndex, terms, index);
    if (match) {
      matches.push(match);
    }
    index += match?.terms.length ?? 1;
  }
  return matches;
}
