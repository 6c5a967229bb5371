import { foldText } from '@scanline-scout/common/text.js';

const TOKEN_PATTERN = /\d+\.\d(?!\d)[a-z]*|[a-z0-9\u0370-\u1fff]+|["&+]/y;
// Printable ASCII without the apostrophe.
const PLAIN_TEXT_PATTERN = /^[ -&(-~]*$/;
const INCH_MARKS = /[”“]|′′|''|’’|['’](?<=\d ?.)(?!\w)/g;
// "TV's" becomes "tvs", but "1084's" must not become the model number "1084s".
const APOSTROPHES = /['’]((?<=\d{3}.)s\b)?/g;
const CLAUSE_SEPARATOR = /[,;:()[\]|!*~•]|\s-|[-.]\s/;
const DASHES = /[\u2010-\u2015\u2212]/g;

function normalizeTitle(title) {
  if (PLAIN_TEXT_PATTERN.test(title)) {
    return title.toLowerCase();
  }
  // Folding would expand the trademark sign to the letters "tm".
  return foldText(title.replaceAll('™', ''))
    .replace(DASHES, '-')
    .replace(INCH_MARKS, '"')
    .replace(APOSTROPHES, '');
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
    TOKEN_PATTERN.lastIndex = start;
    if (text[start] === ' ' || !TOKEN_PATTERN.test(text)) {
      start += 1;
      continue;
    }
    const end = TOKEN_PATTERN.lastIndex;
    const separator = text.slice(previousEnd, start);
    const isClauseStart = separator !== ' ' && CLAUSE_SEPARATOR.test(separator);
    tokens.push({ text: text.slice(start, end), separator, isClauseStart });
    previousEnd = end;
    start = end;
  }
  return tokens;
}
