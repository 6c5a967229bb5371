import { foldText } from '@scanline-scout/common/text.js';

const TOKEN_PATTERN = /\d+\.\d(?!\d)[a-z]*|[a-z0-9\u0370-\u1fff]+|["&+]/g;
// "5,5 Zoll", and the Spanish `16'5"`.
const SIZE_DECIMAL_MARKS = /(?<=\b\d{1,2})[,'’](?=\d ?(["”]|zoll|pulg))/g;
const INCH_MARKS = /[”“]|′′|''|’’|['’](?<=\d ?.)(?!\w)/g;
// "TV's" becomes "tvs", but "1084's" must not become the model number "1084s".
const APOSTROPHES = /['’]((?<=\d{3}.)s\b)?/g;
const CLAUSE_SEPARATOR = /[,;:()[\]|!*~•]|\s-|[-.]\s/;
// The hyphen of "KV - 21T1D" does not end a clause.
const SPACED_PREFIX_HYPHENS = /\b(kv|[pb]vm|ssm|gdm|cpd|tm) ?- ?(?=[a-z]\d{3}|\d\d[a-z]+\d|\d{4})/g;
const ASPECT_RATIOS = /\b(4|16):([39])\b/g;
const DASHES = /[\u2010-\u2015\u2212]/g;
// UTF-8 that was read as Latin-1. Folding would append its first letter to the number before it.
const MISENCODED_INCH_MARKS = /â(?<=\b\d\d?.)€?/g;
const MISENCODED_SEPARATORS = /[âÂ](?!\p{L})/gu;
const EURO_SUFFIXES = /€(?<=\d ?.)(?! ?\d)/g;

function normalizeTitle(title) {
  // Folding would expand the trademark sign to "tm", and "5½" to "51⁄2".
  const foldableTitle = title
    .replaceAll('™', '')
    .replace(/ ?½| 1\/2(?=["”])/g, '.5')
    .replace(MISENCODED_INCH_MARKS, '"')
    .replace(MISENCODED_SEPARATORS, ' ');
  return foldText(foldableTitle)
    .replace(EURO_SUFFIXES, ' euro ')
    .replace(DASHES, '-')
    .replace(SPACED_PREFIX_HYPHENS, '$1-')
    .replace(ASPECT_RATIOS, '$1x$2')
    .replace(SIZE_DECIMAL_MARKS, '.')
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
  for (const match of text.matchAll(TOKEN_PATTERN)) {
    const separator = text.slice(previousEnd, match.index);
    tokens.push({ text: match[0], separator, isClauseStart: CLAUSE_SEPARATOR.test(separator) });
    previousEnd = match.index + match[0].length;
  }
  return tokens;
}
