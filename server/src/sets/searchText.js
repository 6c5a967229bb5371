import { foldText } from '@scanline-scout/common/text.js';
import { foldUmlautSpellings } from '../places/placeNames.js';
import { isIndexedPrefix, listIndexedPrefixes } from './indexedPrefixes.js';

// Search matches by prefix and ignores case, accents, spaces and hyphens. Tokens hold only letters,
// digits and underscores, so they are safe inside tsvector and tsquery literals. Typed words have
// no underscore, so a token with one cannot be matched by accident.

/** Raise this when tokens or queries change: stored sets and saved searches are then rebuilt. */
export const SEARCH_TEXT_VERSION = 4;

const WORD_PATTERN = /[\p{L}\p{N}]+/gu;
// A "3 in 1" is a set with a VCR and a DVD player.
const SIZE_PATTERN =
  /(?<![\p{L}\p{N}.])(?![2-4][ -]?in[ -]1\b)(\d{1,2}(?:[.,]\d{1,2})?)[ -]?(?:["“”]|['’′]{2}|(?:inch(?:es)?|in|zoll)(?![\p{L}\p{N}]))/gu;
// A phone's keyboard can turn a hyphen into a dash.
const EXCLUSION_PATTERN = /(?<=^|\s)[-–—−](?:["“„]([^"“”]+)["“”]|(\p{L}\S*))/gu;
// The closing quote of "pvm 20" is no inch mark.
const QUOTED_PHRASE_PATTERN = /(?<=^|\s)["“„](\p{L}[^"“”]*)["“”]/gu;

const MAX_TOKEN_LENGTH = 24;
export const MAX_QUERY_WORD_COUNT = 12;
// "PVM 20 M2 U" is the longest way in which sellers split a model number.
const MAX_JOINED_WORD_COUNT = 4;
const MAX_MODEL_AFFIX_LENGTH = 4;
// Shorter words are excluded only as whole words, so that "-stand" keeps "standard".
const MIN_EXCLUDED_PREFIX_LENGTH = 6;
// Sellers state the size of the tube or that of the picture.
const MAX_STATED_SIZE_DIFFERENCE_IN = 2;

const STOP_WORDS = new Set(['and', 'und', 'with', 'mit', 'the']);
// German joins these to the end of another word, as in "Röhrenfernseher".
const COMPOUND_HEAD_PATTERN = /(?<=\p{L}{2})(?:fernseh|monitor|bildschirm|rohre)\p{L}*/u;
const BANG_OLUFSEN_PATTERN = /\bb ?(?:&|and ) ?o\b/i;
const PHRASE_REPLACEMENTS = [
  [/\bs[ -]video\b/g, 'svideo'],
  [/\b(15|31|240)[ -](khz|p)\b/g, '$1$2'],
  [BANG_OLUFSEN_PATTERN, 'bang olufsen'],
  // These stems also find "Fernsehgerät" and "Monitor".
  [/(?<=fernseh)er\b|(?<=monitor)e\b/g, ''],
];
// A series is all the letters of "pvm20m4u", and the first three of "bvmd24".
const SERIES_PATTERNS = [/^(\p{L}{2,})(\d.+)$/u, /^(\p{L}{3})(\p{L}{1,2}\d.+)$/u];

// These match as whole words. As prefixes, "tv" would find "600 TVL", and "Loewe" "lowest".
const TELEVISION_TOKEN = '_tv';
const EXACT_TOKENS_BY_WORD = new Map([
  ...['tv', 'tvs', 'television', 'televisions', 'telly'].map((word) => [word, TELEVISION_TOKEN]),
  ['lowe', '_lowe'],
]);

// The underscore keeps "24" from finding every set that shows 240p.
const SCAN_TYPE_TOKENS = {
  '15khz': ['_15khz', '_240p'],
  multiformat: ['multiformat', '_15khz', '_240p'],
  '31khz': ['_31khz'],
};
const SCAN_RATE_PATTERN = /^(?:15khz|31khz|240p)$/;

/** Splits `text` into words in the form in which search compares them. */
export function splitWords(text) {
  const words = foldText(text).replace(/['’]/g, '').match(WORD_PATTERN) ?? [];
  return words.map((word) => (/^\p{L}{4,}$/u.test(word) ? foldUmlautSpellings(word) : word));
}

function hasDigit(word) {
  return /\d/.test(word);
}

function truncateToken(token) {
  return token.length > MAX_TOKEN_LENGTH ? [...token].slice(0, MAX_TOKEN_LENGTH).join('') : token;
}

function findStatedSizes(foldedText) {
  return [...foldedText.matchAll(SIZE_PATTERN)].map(([, size]) => Number(size.replace(',', '.')));
}

function formatSizeToken(sizeIn) {
  return `${Math.round(sizeIn)}_in`;
}

function canBeModelNumberPart(word) {
  return hasDigit(word) || word.length <= MAX_MODEL_AFFIX_LENGTH;
}

/** Joins a word to the next, and to further ones while they can be parts of one model number. */
function joinFollowingWords(words, startIndex) {
  const parts = words.slice(startIndex, startIndex + MAX_JOINED_WORD_COUNT);
  while (parts.length > 2 && !(parts.every(canBeModelNumberPart) && parts.some(hasDigit))) {
    parts.pop();
  }
  return parts.join('');
}

/** Short words keep their "s", so that "NES" does not find "NEC". */
export function removePluralEnding(word) {
  return word.replace(/(?<=^\p{L}{2,}[^\ds])(?:(?<=x|ch|sh)es|(?<=.{5})ies|s)$/u, '');
}

/** Returns the token that stands for `letters` as a whole word, or null for a long word. */
function getWholeWordToken(letters) {
  const singular = removePluralEnding(letters);
  const isShort = singular !== '' && singular.length < MIN_EXCLUDED_PREFIX_LENGTH;
  return EXACT_TOKENS_BY_WORD.get(letters) ?? (isShort ? `_${singular}` : null);
}

function tokenizeText(text) {
  const words = splitWords(text.replace(BANG_OLUFSEN_PATTERN, 'Bang Olufsen'));
  const tokens = [];
  for (const [index, word] of words.entries()) {
    // A query for the word alone still matches, as a prefix of the joined token.
    const token = joinFollowingWords(words, index);
    const digitIndex = word.search(/\d/);
    tokens.push(
      token,
      digitIndex > 0 && token.slice(digitIndex),
      getWholeWordToken(word.replace(/\d.*/, '')),
      COMPOUND_HEAD_PATTERN.exec(word)?.[0],
    );
  }
  return tokens.filter(Boolean).map(truncateToken);
}

function listSizeTokens(title, screenSizeIn) {
  const statedSizes = findStatedSizes(foldText(title)).filter(
    (sizeIn) => Math.abs(sizeIn - (screenSizeIn ?? sizeIn)) <= MAX_STATED_SIZE_DIFFERENCE_IN,
  );
  return [screenSizeIn, ...statedSizes].filter(Boolean).map(formatSizeToken);
}

/** Returns the value of `sets.search_tokens`, as text to cast to tsvector. */
export function buildSearchTokens(set) {
  const { title, otherTitles, brand, modelNumber, tubeType, inputs } = set;
  const modelName = `${brand ?? ''} ${modelNumber ?? ''}`;
  const texts = [title, otherTitles, modelName, tubeType, inputs].flat().filter(Boolean);
  const tokens = [
    ...texts.flatMap(tokenizeText),
    ...listSizeTokens(title, set.screenSizeIn),
    ...(SCAN_TYPE_TOKENS[set.scanType] ?? []),
    set.type === 'tv' && TELEVISION_TOKEN,
  ].filter(Boolean);
  return [...new Set([...tokens, ...tokens.flatMap(listIndexedPrefixes)])].join(' ');
}

function buildPrefixTerm(word) {
  const prefix = truncateToken(word);
  return isIndexedPrefix(prefix) ? prefix : `${prefix}:*`;
}

/** A query word matches alone, or as the continuation of the words before it ("20 m2"). */
function buildWordTerm(words, index) {
  const word = words[index];
  const previousWords = words.slice(Math.max(0, index + 1 - MAX_JOINED_WORD_COUNT), index);
  const seriesMatches = SERIES_PATTERNS.map((pattern) => pattern.exec(word)).filter(Boolean);
  const alternatives = [
    EXACT_TOKENS_BY_WORD.get(word) ?? buildPrefixTerm(removePluralEnding(word)),
    SCAN_RATE_PATTERN.test(word) && `_${word}`,
    ...previousWords.map((_word, startIndex) =>
      buildPrefixTerm(previousWords.slice(startIndex).join('') + removePluralEnding(word)),
    ),
    // A title can have the series and the number in either order.
    ...seriesMatches.map((match) => match.slice(1).map(buildPrefixTerm).join(' & ')),
  ];
  return `(${alternatives.filter(Boolean).join(' | ')})`;
}

function parseQueryText(foldedText) {
  const text = PHRASE_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    foldedText.replace(SIZE_PATTERN, ' '),
  );
  return {
    sizeTokens: findStatedSizes(foldedText).map(formatSizeToken),
    words: splitWords(text).slice(0, MAX_QUERY_WORD_COUNT),
  };
}

function buildRequiredTerms(foldedText) {
  const { sizeTokens, words } = parseQueryText(foldedText);
  const keywords = words.filter((word) => !STOP_WORDS.has(word));
  return [...sizeTokens, ...keywords.map((_word, index) => buildWordTerm(keywords, index))];
}

function buildExcludedWordTerm(word) {
  return (!hasDigit(word) && getWholeWordToken(word)) || buildWordTerm([word], 0);
}

/** The words of an excluded phrase must be adjacent: -"not working" keeps "working, not boxed". */
function buildExcludedTerms(foldedText) {
  const { sizeTokens, words } = parseQueryText(foldedText);
  const wordTerms =
    words.length === 1
      ? words.map(buildExcludedWordTerm)
      : words
          .slice(1)
          .map((word, index) => buildPrefixTerm(words[index] + removePluralEnding(word)));
  return [...sizeTokens, ...wordTerms];
}

/** Returns `query` as text to cast to tsquery, or null when it has nothing to search for. */
export function buildSearchQuery(query) {
  const text = foldText(query);
  const exclusions = [...text.matchAll(EXCLUSION_PATTERN)]
    .map(([, phrase, word]) => buildExcludedTerms(phrase ?? word).join(' & '))
    .filter(Boolean)
    .map((term) => `!(${term})`);
  const requiredText = text.replace(EXCLUSION_PATTERN, ' ').replace(QUOTED_PHRASE_PATTERN, '$1');
  return [...buildRequiredTerms(requiredText), ...exclusions].join(' & ') || null;
}
