import { matchScheme } from '@scanline-scout/common/modelNumbers/matchScheme.js';
import { findEndIndex, formatTerms, joinTermTexts, listStartIndexes } from './numberSpans.js';
import { getClauseNeighbor, listBrands } from './terms.js';
import {
  FLAT_PANEL_NUMBER_PATTERN,
  MEASUREMENT_PATTERN,
  PART_NUMBER_PATTERN,
  SPARE_NUMBER_PATTERNS,
  TUBE_NUMBER_PATTERN,
} from './vocabulary/codes.js';

const SERIES_LETTERS_PATTERN = /^(?!(tv|no|or|of|de|in|[aowxy])$)([a-z]{1,2}|xbr)$/;

/** Returns the scheme match for `terms` from `startIndex` to `endIndex`, with those terms. */
function matchSpan(terms, { startIndex, endIndex, brands }) {
  const spanTerms = terms.slice(startIndex, endIndex + 1);
  const numberKey = joinTermTexts(spanTerms);
  for (const brand of brands) {
    const match = matchScheme(brand, numberKey);
    if (match) {
      return { ...match, terms: spanTerms };
    }
  }
  return null;
}

/** Returns the index of the digits that complete a series: "TM14 17R", "KV 29 LS 35". */
function findSeriesEndIndex(terms, index) {
  const nextTerm = getClauseNeighbor(terms, index, 1);
  const offset = nextTerm && SERIES_LETTERS_PATTERN.test(nextTerm.text) ? 2 : 1;
  const digitsTerm = getClauseNeighbor(terms, index, offset);
  const completesSeries =
    digitsTerm?.role === 'code' &&
    digitsTerm.separator === ' ' &&
    !MEASUREMENT_PATTERN.test(digitsTerm.text);
  return completesSeries ? index + offset : index;
}

/** Adds the suffixes, and to a series such as "TM14" the rest of its number after a space. */
function matchWholeNumber(terms, span) {
  const { endIndex } = span;
  const shortMatch = matchSpan(terms, span);
  const digitsIndex = shortMatch?.scheme.isSeries ? findSeriesEndIndex(terms, endIndex) : endIndex;
  const lastIndex = findEndIndex(terms, digitsIndex);
  if (lastIndex === endIndex) {
    return shortMatch;
  }
  // A variant that no scheme knows keeps the meaning of its base number.
  const suffixTerms = terms.slice(endIndex + 1, lastIndex + 1);
  return (
    matchSpan(terms, { ...span, endIndex: lastIndex }) ??
    (shortMatch && {
      ...shortMatch,
      modelNumber: shortMatch.modelNumber + formatTerms(suffixTerms),
      terms: [...shortMatch.terms, ...suffixTerms],
    })
  );
}

function findSchemeMatch(terms, index, brands) {
  for (const startIndex of listStartIndexes(terms, index)) {
    const match = matchWholeNumber(terms, { startIndex, endIndex: index, brands });
    if (match) {
      return match;
    }
  }
  return null;
}

function getSchemeMeaning(match) {
  const { nonCrt, type, isShared = false } = match.scheme;
  return nonCrt
    ? { role: nonCrt }
    : {
        role: 'modelNumber',
        brand: match.brand,
        type,
        isCrt: !isShared,
        isEra: isShared,
        schemeMatch: match,
      };
}

/** Returns the terms that hyphens join to the one at `index`, as one text. */
function getHyphenatedText(terms, index) {
  const startIndex = terms.findLastIndex(
    (term, termIndex) => termIndex <= index && term.separator !== '-',
  );
  const endIndex = terms.findIndex(
    (term, termIndex) => termIndex > index && term.separator !== '-',
  );
  return terms
    .slice(Math.max(startIndex, 0), endIndex === -1 ? undefined : endIndex)
    .map((term) => term.text)
    .join('-');
}

function isSpareNumber(terms, index) {
  const text = getHyphenatedText(terms, index);
  return SPARE_NUMBER_PATTERNS.some((pattern) => pattern.test(text));
}

function isPartNumber(terms, index) {
  return (
    TUBE_NUMBER_PATTERN.test(terms[index].text) ||
    listStartIndexes(terms, index).some((startIndex) =>
      PART_NUMBER_PATTERN.test(joinTermTexts(terms.slice(startIndex, index + 1))),
    )
  );
}

/** A model number wins over a part number: "20TP4" is a picture tube, but "AV-20TP4" is a TV. */
function markCode(terms, index, brands) {
  const term = terms[index];
  if (FLAT_PANEL_NUMBER_PATTERN.test(term.text)) {
    term.role = 'flatPanel';
    return;
  }
  const match = findSchemeMatch(terms, index, brands);
  if (match) {
    for (const numberTerm of match.terms.slice(match.terms.indexOf(term))) {
      Object.assign(numberTerm, getSchemeMeaning(match));
    }
  } else if (isSpareNumber(terms, index)) {
    term.role = 'spareNumber';
  } else if (isPartNumber(terms, index)) {
    term.role = 'partNumber';
  }
}

/** Gives a meaning, in place, to each code of `terms` that follows a known numbering scheme. */
export function markModelNumbers(terms) {
  // Null stands for the schemes that tell the brand.
  const brands = [...listBrands(terms), null];
  terms.forEach((term, index) => {
    // A product line's models may have no digits: "MultiSync II".
    const isModelName =
      terms[index - 1]?.role === 'productLine' &&
      ['unknown', 'and'].includes(term.role) &&
      terms[index + 1]?.separator !== '-';
    if (term.role === 'code' || term.role === 'year' || isModelName) {
      markCode(terms, index, brands);
    }
  });
}
