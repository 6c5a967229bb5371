import { foldText } from '@scanline-scout/common/text.js';

// Search matches by prefix and ignores case, accents, spaces and hyphens. Tokens hold only letters
// and digits, so they are safe inside tsvector and tsquery literals.

const WORD_PATTERN = /[\p{L}\p{N}]+/gu;
const MAX_TOKEN_LENGTH = 24;
const MAX_QUERY_WORD_COUNT = 12;
// "PVM 20 M2 U" is the longest way in which sellers split a model number.
const MAX_JOINED_WORD_COUNT = 4;
const MAX_MODEL_AFFIX_LENGTH = 4;

function splitWords(text) {
  return foldText(text).replace(/['’]/g, '').match(WORD_PATTERN) ?? [];
}

function hasDigit(word) {
  return /\d/.test(word);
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

function tokenizeText(text) {
  const words = splitWords(text);
  return words.flatMap((word, index) => {
    // A query for the word alone still matches, as a prefix of the joined token.
    const token = joinFollowingWords(words, index);
    const digitIndex = word.search(/\d/);
    return digitIndex > 0 ? [token, token.slice(digitIndex)] : [token];
  });
}

/** Returns the value of `sets.search_tokens`, as text to cast to tsvector. */
export function buildSearchTokens({ title, brand, modelNumber }) {
  const tokens = [...tokenizeText(title), ...tokenizeText(`${brand ?? ''} ${modelNumber ?? ''}`)];
  return tokens.map(truncateToken).join(' ');
}

function truncateToken(token) {
  return token.length > MAX_TOKEN_LENGTH ? [...token].slice(0, MAX_TOKEN_LENGTH).join('') : token;
}

/** A query word matches alone, or as the continuation of the words before it ("20 m2"). */
function buildWordTerm(words, index) {
  const parts = words.slice(Math.max(0, index + 1 - MAX_JOINED_WORD_COUNT), index + 1);
  const prefixes = parts.map((_part, startIndex) =>
    truncateToken(parts.slice(startIndex).join('')),
  );
  return `(${prefixes.map((prefix) => `${prefix}:*`).join(' | ')})`;
}

/** Returns `query` as text to cast to tsquery, or null when it has no letter or digit. */
export function buildSearchQuery(query) {
  const words = splitWords(query).slice(0, MAX_QUERY_WORD_COUNT);
  return words.map((_word, index) => buildWordTerm(words, index)).join(' & ') || null;
}
