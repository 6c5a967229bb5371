import { COMPUTER_SCHEMES } from './schemes/computerMakers.js';
import { JAPANESE_SCHEMES } from './schemes/japaneseMakers.js';
import { PROFESSIONAL_SCHEMES } from './schemes/professionalMakers.js';
import { SONY_SCHEMES } from './schemes/sony.js';
import { TELEVISION_SCHEMES } from './schemes/televisionMakers.js';
import { convertToNominalInches } from './screenSizes.js';

/**
 * Each brand's numbering schemes. The first scheme with a matching pattern wins.
 *
 * - `patterns` match the start of a name key. Their named groups are `prefix` (a hyphen follows it
 *   in the usual spelling), `size` (inches, or a key of `sizes`), `sizeCm`, and `number` (what
 *   follows the scheme's `namePrefix` there).
 * - `type` and `scanType` hold for every match. An unknown scan type is left out.
 * - `nonCrt` marks other displays: `flatPanel`, `projection`, or `nonCrtHint` when not certain.
 * - `isExclusive`: no other maker numbers anything this way, so the number tells the brand.
 * - `isShared`: the brand numbers other products this way too. A Dell E520 is a computer.
 * - `isSeries`: a part of a number, such as "PVM-20", which names no single model.
 */
const SCHEMES_BY_BRAND = {
  Sony: SONY_SCHEMES,
  ...JAPANESE_SCHEMES,
  ...TELEVISION_SCHEMES,
  ...COMPUTER_SCHEMES,
  ...PROFESSIONAL_SCHEMES,
};

// What may follow a pattern's match: the rest of a number, but no word.
const REMAINDER_PATTERN = /^(?!.*[a-z]{5})[a-z\d+]{0,9}$/;
const GROUP_START_PATTERN = /\((\?<\w+>|(?!\?))/g;

export const SCHEME_BRANDS = Object.keys(SCHEMES_BY_BRAND);

const RULES = SCHEME_BRANDS.flatMap((brand) =>
  SCHEMES_BY_BRAND[brand].flatMap((scheme) =>
    scheme.patterns.map((pattern) => ({ brand, scheme, pattern })),
  ),
);

/** Most codes in titles follow no scheme, and `anyPattern` rules them out in one test. */
function createRuleSet(predicate) {
  const rules = RULES.filter(predicate);
  const sources = rules.map(({ pattern }) => pattern.source.replace(GROUP_START_PATTERN, '(?:'));
  return { rules, anyPattern: new RegExp(`^(?:${sources.join('|')})`) };
}

const RULE_SETS_BY_BRAND = new Map([
  ...SCHEME_BRANDS.map((brand) => [brand, createRuleSet((rule) => rule.brand === brand)]),
  [null, createRuleSet((rule) => rule.scheme.isExclusive)],
]);

function formatModelNumber(key, { namePrefix }, { prefix, number }) {
  if (namePrefix) {
    return namePrefix + number.toUpperCase();
  }
  return (prefix ? `${prefix}-${key.slice(prefix.length)}` : key)
    .toUpperCase()
    .replace(/PLUS$/, ' Plus');
}

function decodeSize({ sizes }, { size, sizeCm }) {
  if (sizeCm) {
    return convertToNominalInches(Number(sizeCm));
  }
  if (!size) {
    return null;
  }
  return sizes ? (sizes[size] ?? null) : Number(size);
}

/**
 * Returns `{brand, scheme, modelNumber, screenSizeIn}` for the name key of a number, or null.
 * With a null `knownBrand`, only exclusive schemes match.
 */
export function matchScheme(knownBrand, numberKey) {
  const ruleSet = RULE_SETS_BY_BRAND.get(knownBrand);
  if (!ruleSet?.anyPattern.test(numberKey)) {
    return null;
  }
  for (const { brand, scheme, pattern } of ruleSet.rules) {
    const match = pattern.exec(numberKey);
    if (match && (scheme.nonCrt || REMAINDER_PATTERN.test(numberKey.slice(match[0].length)))) {
      const groups = match.groups ?? {};
      return {
        brand,
        scheme,
        modelNumber: formatModelNumber(numberKey, scheme, groups),
        screenSizeIn: decodeSize(scheme, groups),
      };
    }
  }
  return null;
}
