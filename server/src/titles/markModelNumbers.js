import { groupByKey } from '../groupByKey.js';
import { getClauseNeighbor, listBrands } from './terms.js';
import {
  EXCLUSIVE_PREFIXES,
  FLAT_PANEL_NUMBER_PATTERN,
  MODEL_NUMBER_PATTERNS,
  PART_NUMBER_PATTERN,
  SHARED_NUMBER_PATTERNS,
  TUBE_NUMBER_PATTERN,
} from './vocabulary/modelNumbers.js';

// "KV X 2581" has two terms before its digits.
const MAX_PREFIX_TERM_COUNT = 2;
// "KV", or the "13N" of "13N-M100".
const PREFIX_PATTERN = /^\d{0,2}[a-z]{1,4}$/;
const NON_CRT_KINDS = ['flatPanel', 'nonCrtHint', 'projection'];

function listSchemes(patternsByBrand, evidence) {
  return Object.entries(patternsByBrand).flatMap(([brand, patterns]) =>
    Object.entries(patterns).map(([kind, pattern]) => ({
      brand,
      pattern,
      meaning: NON_CRT_KINDS.includes(kind)
        ? { role: kind }
        : { role: 'modelNumber', brand, type: kind, ...evidence },
    })),
  );
}

const SCHEMES_BY_BRAND = groupByKey(
  [
    ...listSchemes(MODEL_NUMBER_PATTERNS, { isCrt: true }),
    ...listSchemes(SHARED_NUMBER_PATTERNS, { isEra: true }),
  ],
  (scheme) => scheme.brand,
);

function findSchemeMeaning(brand, text) {
  return SCHEMES_BY_BRAND.get(brand)?.find(({ pattern }) => pattern.test(text))?.meaning;
}

function findModelMeaning({ text, firstTerm, brands }) {
  for (const brand of brands) {
    const meaning = findSchemeMeaning(brand, text);
    if (meaning) {
      return meaning;
    }
  }
  const prefix = EXCLUSIVE_PREFIXES.find(({ pattern }) => pattern.test(firstTerm.text));
  return prefix && findSchemeMeaning(prefix.brand, text);
}

function isPrefix(term) {
  return term.role !== 'modelNumber' && PREFIX_PATTERN.test(term.text);
}

/** A model number wins over a part number: "20TP4" is a picture tube, but "AV-20TP4" is a TV. */
function findCodeMeaning(terms, index, brands) {
  if (FLAT_PANEL_NUMBER_PATTERN.test(terms[index].text)) {
    return { role: 'flatPanel' };
  }
  let text = '';
  let isPartNumber = TUBE_NUMBER_PATTERN.test(terms[index].text);
  for (let offset = 0; offset <= MAX_PREFIX_TERM_COUNT; offset += 1) {
    const firstTerm = getClauseNeighbor(terms, index, -offset);
    if (!firstTerm || (offset > 0 && !isPrefix(firstTerm))) {
      break;
    }
    text = firstTerm.text + text;
    const meaning = findModelMeaning({ text, firstTerm, brands });
    if (meaning) {
      return meaning;
    }
    isPartNumber ||= PART_NUMBER_PATTERN.test(text);
  }
  return isPartNumber ? { role: 'partNumber' } : undefined;
}

/** Gives a meaning, in place, to each code of `terms` that follows a known numbering scheme. */
export function markModelNumbers(terms) {
  const brands = listBrands(terms);
  terms.forEach((term, index) => {
    const isNumber = term.role === 'code' || term.role === 'year';
    const meaning = isNumber && findCodeMeaning(terms, index, brands);
    if (meaning) {
      Object.assign(term, meaning);
    }
  });
}
