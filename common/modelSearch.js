import { getNameKey } from './modelNumbers/nameKey.js';

// The rules of a catalog search, for the server and for the phone's saved catalog.
// `brands` is a list of `{name, spellings}`.

export const MAX_NEAR_MATCH_COUNT = 5;

const MAX_WORD_COUNT = 12;
const MAX_SUFFIX_LENGTH = 3;
const MIN_NEAR_QUERY_LENGTH = 4;

const WORDS_BY_TYPE = {
  tv: ['tvs', 'televisions'],
  broadcast: ['broadcast', 'professional', 'studio', 'monitors'],
  computer: ['computers', 'pc', 'monitors'],
  arcade: ['arcade', 'monitors'],
};

/** Model plates make the letter O and the digit 0 look alike, so search treats them as equal. */
export function getSearchKey(text) {
  return getNameKey(text).replaceAll('o', '0');
}

function splitWords(text) {
  return text.replace(/\s*&\s*/g, '&').match(/\S+/g) ?? [];
}

/**
 * Returns `{searchKey, brandNames, types}` for each word of `query`. A model matches a word when its
 * name or tube type contains `searchKey`, or when it has one of `brandNames` or `types`.
 */
export function parseModelQuery(query, brands) {
  return splitWords(query)
    .slice(0, MAX_WORD_COUNT)
    .map((word) => {
      const key = getNameKey(word);
      const isMatch = (name) => getNameKey(name).startsWith(key);
      const isSpellingMatch = (spelling) =>
        isMatch(spelling) || spelling.split(/[ -]/).some(isMatch);
      return {
        searchKey: getSearchKey(word),
        brandNames: brands
          .filter(({ spellings }) => spellings.some(isSpellingMatch))
          .map(({ name }) => name),
        types: Object.keys(WORDS_BY_TYPE).filter((type) => WORDS_BY_TYPE[type].some(isMatch)),
      };
    });
}

/**
 * Lists the queries to try, closest first, when `query` finds nothing: its model number alone, and
 * without a suffix that marks a region or color.
 */
export function listNearQueries(query) {
  const hasDigit = (key) => /\d/.test(key);
  const [numberKey = ''] = splitWords(query)
    .map(getNameKey)
    .filter(hasDigit)
    .sort((first, second) => second.length - first.length);
  const keys = [];
  for (let suffixLength = 0; suffixLength <= MAX_SUFFIX_LENGTH; suffixLength += 1) {
    keys.push(
      ...[getNameKey(query), numberKey].map((key) => key.slice(0, key.length - suffixLength)),
    );
  }
  return [...new Set(keys)].filter((key) => key.length >= MIN_NEAR_QUERY_LENGTH && hasDigit(key));
}

/** Splits typed text such as "b&o mx 4002" into `{brand, modelNumber}`. `brand` may be null. */
export function splitModelName(text, brands) {
  const words = splitWords(text);
  for (let wordCount = words.length; wordCount > 0; wordCount -= 1) {
    const key = getNameKey(words.slice(0, wordCount).join(''));
    const brand = brands.find(({ spellings }) => spellings.map(getNameKey).includes(key));
    if (brand) {
      return { brand: brand.name, modelNumber: words.slice(wordCount).join(' ') };
    }
  }
  return { brand: null, modelNumber: words.join(' ') };
}
