import { convertToNominalInches } from '@scanline-scout/common/modelNumbers/screenSizes.js';
import { findCompoundMeaning, findPhrase } from './phraseIndex.js';
import { createTerm } from './terms.js';
import { UNIT_VALUE_PATTERN } from './vocabulary/codes.js';

const SIZE_PATTERN = /^(\d{1,3}(?:\.\d)?)("|in|inch|inches|zoll|pulgadas|pulg|cm)$/;
const SIZE_UNITS = ['"', 'inch', 'inches', 'zoll', 'pulgadas', 'pulg', 'cm'];
// As a separate word, "in" is a unit only after a likely size: not in "Commodore 64 in box".
const SIZE_BEFORE_IN_PATTERN = /^([5-9]|[1-3]\d)$/;
export const YEAR_PATTERN = /^(19[4-9]\d|200[0-3]|(19)?[4-9]0(s|er))$/;
const PRICE_PREFIX_PATTERN = /[$£€]$/;

const UNKNOWN = { role: 'unknown' };
const SIZE = { role: 'size' };
const PRICE = { role: 'price' };
const MEASUREMENT = { role: 'measurement' };
const YEAR = { role: 'year' };
const CODE = { role: 'code' };

function findSize(tokens, index) {
  const { text } = tokens[index];
  const nextText = tokens[index + 1]?.text;
  const hasSeparateUnit =
    nextText === 'in' ? SIZE_BEFORE_IN_PATTERN.test(text) : SIZE_UNITS.includes(nextText);
  const match = SIZE_PATTERN.exec(hasSeparateUnit ? text + nextText : text);
  if (!match) {
    return null;
  }
  const [, amount, unit] = match;
  const sizeIn = unit === 'cm' ? convertToNominalInches(Number(amount)) : Number(amount);
  return { meaning: SIZE, tokenCount: hasSeparateUnit ? 2 : 1, text: amount, sizeIn };
}

/** "PVM 600TVL", "PVM 600 TVL" and "TV 100% working", but not "PVM-1350 hours unknown". */
function isMeasurement(tokens, index, phraseIndex) {
  const { text, separator } = tokens[index];
  const nextToken = tokens[index + 1];
  const precedesUnit =
    nextToken?.isClauseStart === false &&
    separator !== '-' &&
    /^\d+$/.test(text) &&
    (nextToken.separator.startsWith('%') ||
      findPhrase(phraseIndex, tokens, index + 1)?.meaning.isUnit);
  return precedesUnit || UNIT_VALUE_PATTERN.test(text);
}

function getNumberMeaning(tokens, index, phraseIndex) {
  const { text, separator } = tokens[index];
  if (separator !== ' ' && PRICE_PREFIX_PATTERN.test(separator)) {
    return PRICE;
  }
  if (isMeasurement(tokens, index, phraseIndex)) {
    return MEASUREMENT;
  }
  return YEAR_PATTERN.test(text) ? YEAR : CODE;
}

function matchUnlistedToken(tokens, index, phraseIndex) {
  const { text } = tokens[index];
  if (!/\d/.test(text)) {
    return { meaning: findCompoundMeaning(text) ?? UNKNOWN, tokenCount: 1, text };
  }
  return (
    findSize(tokens, index) ?? {
      meaning: getNumberMeaning(tokens, index, phraseIndex),
      tokenCount: 1,
      text,
    }
  );
}

/**
 * Groups `tokens` into terms: vocabulary phrases, sizes and single words. Beside the roles of
 * `PHRASE_GROUPS`, a term can be a brand, productLine, size, year, price, measurement, code or
 * unknown.
 */
export function parseTerms(tokens, phraseIndex) {
  const terms = [];
  let clauseIndex = 0;
  let index = 0;
  while (index < tokens.length) {
    const match =
      findPhrase(phraseIndex, tokens, index) ?? matchUnlistedToken(tokens, index, phraseIndex);
    const { text, sizeIn = 0 } = match;
    const { separator, isClauseStart } = tokens[index];
    if (isClauseStart) {
      clauseIndex += 1;
    }
    terms.push(createTerm(match.meaning, { text, separator, clauseIndex, sizeIn }));
    index += match.tokenCount;
  }
  return terms;
}
