import { getClauseNeighbor, isSetMention } from './terms.js';
import {
  ABSENT_INPUT_PATTERN,
  ACCESSORY_CONDITION_PATTERN,
  CONDITION_PATTERNS,
  INPUT_PATTERNS,
  LOT_PATTERN,
  SCAN_PATTERNS,
} from './vocabulary/facts.js';

const MAX_SCREEN_SIZE_IN = 45;
const UNITLESS_SIZE_PATTERN = /^(1[34579]|2[0145789]|3[246])$/;
const PLURAL_SET_PATTERN =
  /(tvs|crts|televisions|monitors|[pb]vms|monitore|monitores|televisores|televisiones)$/;
// What a length measures when it is not the screen: `19" rack`, "40 cm tief".
const DIMENSION_PATTERN =
  /^(rack|deep|tall|high$|long|wide$|[whd]$|breit$|tief|hoch|ancho|alto|fondo)/;

function isScreenSize(terms, index) {
  const { role, sizeIn } = terms[index];
  if (role !== 'size' || sizeIn < 1 || sizeIn > MAX_SCREEN_SIZE_IN) {
    return false;
  }
  const isProductFactor = [-1, 1].some(
    (offset) => terms[index + offset]?.text === 'x' && terms[index + 2 * offset]?.role === 'size',
  );
  const nextTerm = getClauseNeighbor(terms, index, 1);
  const isDimension = nextTerm?.role !== 'with' && DIMENSION_PATTERN.test(nextTerm?.text ?? '');
  return !isProductFactor && !isDimension;
}

export function listScreenSizes(terms) {
  return terms.filter((_, index) => isScreenSize(terms, index)).map((term) => term.sizeIn);
}

/** "Trinitron 27 TV", but not "lot of 27 TVs" or "TV 20 miles away". */
function isUnitlessSize(terms, index) {
  const term = terms[index];
  if (term.role !== 'code' || term.separator !== ' ' || !UNITLESS_SIZE_PATTERN.test(term.text)) {
    return false;
  }
  const previousTerm = getClauseNeighbor(terms, index, -1);
  const nextTerm = getClauseNeighbor(terms, index, 1);
  const followsName = previousTerm && (previousTerm.brand || isSetMention(previousTerm));
  const precedesUnit =
    nextTerm &&
    (['unknown', 'code', 'descriptor'].includes(nextTerm.role) ||
      PLURAL_SET_PATTERN.test(nextTerm.text));
  return followsName && !precedesUnit;
}

function readScreenSize(terms, { schemeMatch, isLot }) {
  const statedSizes = listScreenSizes(terms);
  if (isLot && new Set(statedSizes).size > 1) {
    return null;
  }
  const unitlessTerm = terms.find((_, index) => isUnitlessSize(terms, index));
  return (
    statedSizes[0] ?? schemeMatch?.screenSizeIn ?? (unitlessTerm ? Number(unitlessTerm.text) : null)
  );
}

function listMatchingKeys(patterns, text) {
  return Object.keys(patterns).filter((key) => patterns[key].test(text));
}

function readScanType(text, type) {
  const mentions = new Set(listMatchingKeys(SCAN_PATTERNS, text));
  if (type === 'tv' && (mentions.has('processed') || mentions.has('high'))) {
    return 'upscaling';
  }
  if (type !== 'tv' && mentions.has('multiformat')) {
    return 'multiformat';
  }
  const hasHighRate = mentions.has('high') || mentions.has('vga');
  if (mentions.has('standard')) {
    // Sellers write "240p" about VGA monitors, which show it only at 120 Hz or line-doubled.
    const isDoubtful = type === 'computer' && text.includes('240p');
    if (!isDoubtful) {
      return hasHighRate ? 'multiformat' : '15khz';
    }
  }
  return type === 'computer' && hasHighRate ? '31khz' : null;
}

function offersSeveralSets(terms, text) {
  const firstMention = terms.find((term) => term.role === 'display') ?? terms.find(isSetMention);
  const startsWithCount =
    terms[0]?.role === 'code' && /^[2-6]$/.test(terms[0].text) && terms[1]?.separator === ' ';
  return (
    startsWithCount || LOT_PATTERN.test(text) || PLURAL_SET_PATTERN.test(firstMention?.text ?? '')
  );
}

/**
 * Returns `{screenSizeIn, inputs, scanType, condition, isLot}`, with null for what the title does
 * not tell. The number's scan type wins, because sellers also write "240p" about sets that upscale.
 */
export function readFacts({ tokens, terms, type, schemeMatch }) {
  const text = tokens
    .map((token, index) => (token.isClauseStart && index > 0 ? `, ${token.text}` : token.text))
    .join(' ');
  const featureText = text.replace(ABSENT_INPUT_PATTERN, ',');
  const inputs = listMatchingKeys(INPUT_PATTERNS, featureText);
  const conditions = listMatchingKeys(
    CONDITION_PATTERNS,
    text.replace(ACCESSORY_CONDITION_PATTERN, ','),
  );
  const isLot = offersSeveralSets(terms, text);
  return {
    screenSizeIn: readScreenSize(terms, { schemeMatch, isLot }),
    inputs: inputs.length > 0 ? inputs : null,
    scanType: schemeMatch?.scheme.scanType ?? readScanType(featureText, type),
    condition: conditions[0] ?? null,
    isLot,
  };
}
