import { KNOWN_BRANDS } from './brands.js';
import { isAlternativeNumber } from './findModelNumber.js';
import { hasRole, isConnector, isSetMention } from './terms.js';

const BRANDS_BY_NAME = new Map(KNOWN_BRANDS.map((brand) => [brand.name, brand]));

function findFirstBrand(terms) {
  const brandTerm = terms.find((term) => term.role === 'brand') ?? terms.find((term) => term.brand);
  return brandTerm?.brand;
}

/** Prefers the brand nearest the set: "Atari 2600 with Zenith tube TV" is a Zenith. */
export function chooseBrand(terms) {
  const mentionIndex = terms.findIndex(isSetMention);
  const startIndex = terms.findLastIndex(
    (term, index) => index < mentionIndex && isConnector(term),
  );
  const numberBrand = terms.find((term) => term.role === 'modelNumber')?.brand;
  const precedingTerms = terms.slice(startIndex + 1, mentionIndex + 1);
  // Of two adjacent brands ("NEC Mitsubishi"), the model number tells which one is the maker.
  if (precedingTerms.some((term) => term.role === 'brand' && term.brand === numberBrand)) {
    return numberBrand;
  }
  return findFirstBrand(terms.slice(startIndex + 1)) ?? findFirstBrand(terms) ?? null;
}

/** Returns the one catalog model that the title names, or null when it names none or several. */
export function chooseModel(terms, matches, brand) {
  const entry = matches[0]?.entries[0];
  const isSameModel = (match) => match.entries.every(({ model }) => model === entry.model);
  if (!entry || entry.brand !== brand || !matches.every(isSameModel)) {
    return null;
  }
  const isMatched = (term) => matches.some((match) => match.terms.includes(term));
  const namesOtherModel = terms.some(
    (term, index) =>
      ((term.role === 'modelNumber' && term.isCrt) ||
        isAlternativeNumber(terms, index, isMatched)) &&
      !isMatched(term) &&
      !entry.key.includes(term.text),
  );
  return namesOtherModel ? null : entry.model;
}

function findType(terms, predicate) {
  return terms.find((term) => term.type && predicate(term))?.type;
}

/** "Computer monitor TV" is a monitor, but "TV gaming monitor" and "monitor TV" are TVs. */
function findDisplayType(terms) {
  const displayIndex = terms.findIndex((term) => term.role === 'display');
  const previousTerm = displayIndex > 0 ? terms[displayIndex - 1] : undefined;
  if (previousTerm?.role === 'qualifier' && previousTerm.type && !terms[displayIndex].type) {
    return previousTerm.type;
  }
  return findType(terms, (term) => term.role === 'display');
}

function getDefaultMonitorType(terms, { monitorType = 'computer', computerSizesIn = [] } = {}) {
  const wordType = terms.find((term) => term.defaultType)?.defaultType;
  const hasComputerSize = terms.some((term) => computerSizesIn.includes(term.sizeIn));
  return wordType ?? (hasComputerSize ? 'computer' : monitorType);
}

function getDefaultType(terms, knownBrand) {
  if (hasRole(terms, 'display')) {
    return getDefaultMonitorType(terms, knownBrand);
  }
  return knownBrand || terms.some(isSetMention) ? 'tv' : 'other';
}

/** Takes the most specific evidence first. Sellers add other brands' product lines as keywords. */
export function chooseType(terms, brand) {
  const knownBrand = BRANDS_BY_NAME.get(brand);
  return (
    findType(terms, (term) => term.role === 'modelNumber') ??
    findType(terms, (term) => term.role === 'productLine' && term.brand === brand) ??
    findDisplayType(terms) ??
    knownBrand?.type ??
    findType(terms, (term) => term.role === 'qualifier') ??
    findType(terms, () => true) ??
    getDefaultType(terms, knownBrand)
  );
}
