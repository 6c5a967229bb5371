import { getClauseNeighbor, listBrands } from './terms.js';
import {
  EXCLUSIVE_PREFIXES,
  MODEL_NUMBER_PATTERNS,
  PART_NUMBER_PATTERN,
} from './vocabulary/modelNumbers.js';

// "KV X 2581" has two terms before its digits.
const MAX_PREFIX_TERM_COUNT = 2;
const PREFIX_PATTERN = /^[a-z]{1,4}$/;
const NON_CRT_KINDS = ['flatPanel', 'projection'];

const SCHEMES_BY_BRAND = new Map(
  Object.entries(MODEL_NUMBER_PATTERNS).map(([brand, patterns]) => [
    brand,
    Object.entries(patterns).map(([kind, pattern]) => ({
      pattern,
      meaning: NON_CRT_KINDS.includes(kind)
        ? { role: kind }
        : { role: 'modelNumber', brand, type: kind, isCrt: true },
    })),
  ]),
);

function findSchemeMeaning(brand, text) {
  return SCHEMES_BY_BRAND.get(brand)?.find(({ pattern }) => pattern.test(text))?.meaning;
}

function findMeaning({ text, firstTerm, brands }) {
  if (PART_NUMBER_PATTERN.test(text)) {
    return { role: 'partNumber' };
  }
  for (const brand of brands) {
    const meaning = findSchemeMeaning(brand, text);
    if (meaning) {
      return meaning;
    }
  }
  const prefix = EXCLUSIVE_PREFIXES.find(({ pattern }) => pattern.test(firstTerm.text));
  return prefix && findSchemeMeaning(prefix.brand, text);
}

function findCodeMeaning(terms, index, brands) {
  let text = '';
  for (let offset = 0; offset <= MAX_PREFIX_TERM_COUNT; offset += 1) {
    const firstTerm = getClauseNeighbor(terms, index, -offset);
    if (!firstTerm || (offset > 0 && !PREFIX_PATTERN.test(firstTerm.text))) {
      return undefined;
    }
    text = firstTerm.text + text;
    const meaning = findMeaning({ text, firstTerm, brands });
    if (meaning) {
      return meaning;
    }
  }
  return undefined;
}

/** Gives a meaning, in place, to each code of `terms` that follows a known numbering scheme. */
export function markModelNumbers(terms) {
  const brands = listBrands(terms);
  terms.forEach((term, index) => {
    if (term.role === 'code' || term.role === 'year') {
      Object.assign(term, findCodeMeaning(terms, index, brands));
    }
  });
}
