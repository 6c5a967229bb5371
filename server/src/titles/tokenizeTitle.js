import { foldText } from '@scanline-scout/common/text.js';

const TOKEN_PATTERN = /\d+\.\d(?!\d)[a-z]*|[a-z0-9\u0370-\u1fff]+|["&+]/y;
// The apostrophe, and everything outside printable ASCII.
const NON_PLAIN_CHARACTER = /[^ -&(-~]/;
// The apostrophe, and every character from the Unicode punctuation block on.
const TYPOGRAPHIC_MARKS = /['\u2000-\uffff]/;
const INCH_MARKS = /[”“]|′′|''|’’|['’](?<=\d ?.)(?!\w)/g;
// "TV's" becomes "tvs", but "1084's" must not become the model number "1084s".
const APOSTROPHES = /['’]((?<=\d{3}.)s\b)?/g;
const CLAUSE_SEPARATOR = /[,;:()[\]|!*~•]|\s-|[-.]\s/;
const DASHES = /[\u2010-\u2015\u2212]/g;
const CHAR_CODE_A = 'a'.charCodeAt(0);
const CHAR_CODE_Z = 'z'.charCodeAt(0);

function normalizeTitle(title) {
  if (!NON_PLAIN_CHARACTER.test(title)) {
    return title.toLowerCase();
  }
  if (!TYPOGRAPHIC_MARKS.test(title)) {
    return foldText(title);
  }
  // Folding would expand the trademark sign to the letters "tm".
  return foldText(title.replaceAll('™', ''))
    .replace(DASHES, '-')
    .replace(INCH_MARKS, '"')
    .replace(APOSTROPHES, '');
}

function isAsciiLetter(charCode) {
  return charCode >= CHAR_CODE_A && charCode <= CHAR_CODE_Z;
}

/** Returns the index after the token at `start`, or `start` when no token begins there. */
function findTokenEnd(text, start) {
  let end = start;
  while (end < text.length && isAsciiLetter(text.charCodeAt(end))) {
    end += 1;
  }
  // Most tokens are plain words before a space, which need no regular expression.
  if (end === text.length || text[end] === ' ') {
    return end;
  }
  TOKEN_PATTERN.lastIndex = start;
  return TOKEN_PATTERN.test(text) ? TOKEN_PATTERN.lastIndex : start;
}

/**
 * Splits `title` into folded words and the symbols `"`, `&` and `+`. A token is
 * `{text, separator, isClauseStart}`, where `separator` is the text since the previous token.
 */
export function tokenizeTitle(title) {
  const text = normalizeTitle(title);
  const tokens = [];
  let previousEnd = 0;
  let start = 0;
  while (start < text.length) {
    const end = findTokenEnd(text, start);
    if (end === start) {
      start += 1;
      continue;
    }
    const separator = text.slice(previousEnd, start);
    const isClauseStart = separator !== ' ' && separator !== '' && CLAUSE_SEPARATOR.test(separator);
    tokens.push({ text: text.slice(start, end), separator, isClauseStart });
    previousEnd = end;
    start = end;
  }
  return tokens;
}
