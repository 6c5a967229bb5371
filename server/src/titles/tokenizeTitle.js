import { foldText } from '@scanline-scout/common/text.js';

const TOKEN_PATTERN = /\d+\.\d(?!\d)[a-z]*|[a-z0-9\u0370-\u1fff]+|["&+]/g;
const INCH_MARKS = /[”“]|′′|''|’’|(?<=\d ?)['’](?!\w)/g;
// "TV's" becomes "tvs", but "1084's" must not become the model number "1084s".
const APOSTROPHES = /(?<=\d{3})['’]s\b|['’]/g;
const CLAUSE_SEPARATOR = /[,;:()[\]|!*~–—•]|\s-|[-.]\s/;

/**
 * Splits `title` into folded words and the symbols `"`, `&` and `+`. A token is
 * `{text, separator, isClauseStart}`, where `separator` is the text since the previous token.
 */
export function tokenizeTitle(title) {
  // Folding would expand the trademark sign to the letters "tm".
  const text = foldText(title.replaceAll('™', ''))
    .replace(INCH_MARKS, '"')
    .replace(APOSTROPHES, '');
  const tokens = [];
  let offset = 0;
  for (const word of text.match(TOKEN_PATTERN) ?? []) {
    const start = text.indexOf(word, offset);
    const separator = text.slice(offset, start);
    const isClauseStart = separator !== ' ' && CLAUSE_SEPARATOR.test(separator);
    tokens.push({ text: word, separator, isClauseStart });
    offset = start + word.length;
  }
  return tokens;
}
