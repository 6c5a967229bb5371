import { getNameKey } from '@scanline-scout/common/modelNumbers/nameKey.js';
import { groupByKey } from '../groupByKey.js';
import { normalizeBrand } from './brands.js';
import { getClauseNeighbor, isSetMention, listBrands } from './terms.js';

// "SyncMaster 793MB" is also sold as "793MB". The remainder must mix letters and digits.
const PRODUCT_LINE_PATTERN = /^(?:[A-Z][a-z]{2,}[A-Za-z]* )+(?=\S*\d)(?=\S*[A-Za-z])(\S{4,})$/;
// "PVM-20L5" is also sold as "20L5".
const PREFIXED_NUMBER_PATTERN = /^[A-Z]{2,3}-(?=\S*\d)(?=\S*[A-Z])(\S{4,})$/;
// Without a display noun, "Sony 20L5" is still a monitor, but "Sony E200" could be anything.
const DISTINCTIVE_KEY_PATTERN = /^[a-z]?\d+[a-z]+\d|^\d{3,4}[a-z]{2}|^[a-z]{2}\d{3}/;
// Such a number could be a year or a quantity, so it must directly follow the brand.
const AMBIGUOUS_KEY_PATTERN = /^(.{1,2}|\d{3}|19[3-9]\d|20[0-3]\d)$/;
// A model named only with vocabulary words ("Trinitron", "TV") would match unrelated titles.
const NAME_ROLES = new Set(['modelNumber', 'partNumber', 'code', 'year', 'size', 'unknown']);
const HYPHENATED_SUFFIX_PATTERN = /^[a-z].{0,2}$/;
const MAX_PREFIX_LENGTH = 3;
// "x2" is a quantity.
const SPACED_SUFFIX_PATTERN = /^([a-wyz]\d?|ii|mk(2|ii)?)$/;

/** Lists the names under which titles mention `modelNumber`. */
export function listModelNames(modelNumber) {
  const shortName = (PRODUCT_LINE_PATTERN.exec(modelNumber) ??
    PREFIXED_NUMBER_PATTERN.exec(modelNumber))?.[1];
  return shortName ? [modelNumber, shortName] : [modelNumber];
}

function createBrandIndex(entries) {
  const keyPrefixes = new Set();
  for (const { key } of entries) {
    for (let length = 1; length <= key.length; length += 1) {
      keyPrefixes.add(key.slice(0, length));
    }
  }
  const fullNameKeys = new Set(entries.filter((entry) => entry.isFullName).map(({ key }) => key));
  const usableEntries = entries.filter((entry) => entry.isFullName || !fullNameKeys.has(entry.key));
  return { keyPrefixes, entriesByKey: groupByKey(usableEntries, (entry) => entry.key) };
}

/** Returns a map from each brand to the index of its model numbers. */
export function createModelIndex(models) {
  const entries = models.flatMap((model) =>
    [model, ...(model.aliases ?? [])].flatMap(({ brand, modelNumber }) =>
      listModelNames(modelNumber).map((name) => ({
        key: getNameKey(name),
        brand: normalizeBrand(brand),
        isFullName: name === modelNumber,
        model,
      })),
    ),
  );
  const entriesByBrand = groupByKey(entries, (entry) => entry.brand);
  return new Map(
    [...entriesByBrand].map(([brand, brandEntries]) => [brand, createBrandIndex(brandEntries)]),
  );
}

/** True when the number goes on after `endIndex`, as in "1084 S", "1084S-D2" and "G90f+". */
function hasSuffix(terms, endIndex) {
  const nextTerm = getClauseNeighbor(terms, endIndex, 1);
  if (nextTerm?.text === '+') {
    return nextTerm.separator === '' && terms[endIndex + 2]?.separator !== '';
  }
  if (nextTerm?.schemeMatch) {
    return nextTerm.separator === '-' && nextTerm.schemeMatch === terms[endIndex].schemeMatch;
  }
  if (nextTerm?.role !== 'unknown' && nextTerm?.role !== 'code') {
    return false;
  }
  const pattern = nextTerm.separator === '-' ? HYPHENATED_SUFFIX_PATTERN : SPACED_SUFFIX_PATTERN;
  return pattern.test(nextTerm.text);
}

function isWholeModelNumber(terms, { key, startIndex, endIndex }) {
  const followsBrand = Boolean(getClauseNeighbor(terms, startIndex, -1)?.brand);
  const hasName = terms.slice(startIndex, endIndex + 1).some(({ role }) => NAME_ROLES.has(role));
  return (
    hasName && (followsBrand || !AMBIGUOUS_KEY_PATTERN.test(key)) && !hasSuffix(terms, endIndex)
  );
}

/** False when the title gives the number another prefix: "SSM-14N5U" is no PVM-14N5U. */
function isShortNameUsable(terms, { key, startIndex }) {
  const { separator, schemeMatch } = terms[startIndex];
  const prefixTerm =
    schemeMatch?.terms[0] ?? (separator === '-' ? terms[startIndex - 1] : undefined);
  const hasOtherPrefix =
    prefixTerm !== undefined &&
    prefixTerm !== terms[startIndex] &&
    prefixTerm.text.length <= MAX_PREFIX_LENGTH;
  return !hasOtherPrefix && (DISTINCTIVE_KEY_PATTERN.test(key) || terms.some(isSetMention));
}

/** A plus sign or a bracket continues a number only when attached: "FE950+", "TM-9U(A)". */
function findNextNumberPart(terms, index) {
  const nextTerm = terms[index + 1];
  if (nextTerm?.text === '+') {
    return nextTerm.separator === '' ? nextTerm : undefined;
  }
  return nextTerm?.separator === '(' ? nextTerm : getClauseNeighbor(terms, index, 1);
}

function findLongestMatch({ entriesByKey, keyPrefixes }, terms, startIndex) {
  let match = null;
  let key = terms[startIndex].text;
  for (let endIndex = startIndex; keyPrefixes.has(key); endIndex += 1) {
    const entries = entriesByKey.get(key);
    const span = { key, startIndex, endIndex };
    const isNamed = entries && (entries[0].isFullName || isShortNameUsable(terms, span));
    if (isNamed && isWholeModelNumber(terms, span)) {
      match = { entries, terms: terms.slice(startIndex, endIndex + 1) };
    }
    const nextTerm = findNextNumberPart(terms, endIndex);
    if (!nextTerm) {
      break;
    }
    key += nextTerm.text;
  }
  return match;
}

/** Lists `{entries, terms}` for each whole catalog model number whose brand is also in `terms`. */
export function findModelMatches(modelIndex, terms) {
  const matches = [];
  for (const brand of listBrands(terms).filter((name) => modelIndex.has(name))) {
    const brandIndex = modelIndex.get(brand);
    let index = 0;
    while (index < terms.length) {
      const { role } = terms[index];
      const match =
        role === 'size' || role === 'price' ? null : findLongestMatch(brandIndex, terms, index);
      if (match) {
        matches.push(match);
      }
      index += match ? match.terms.length : 1;
    }
  }
  return matches;
}
