// Each pattern matches a code without its separators, and captures the part that has a centroid.
const FOUR_DIGITS = /^(\d{4})$/;
const FIVE_DIGITS = /^(\d{5})$/;
const ZIP_CODE = /^(\d{5})(?:\d{4})?$/;

const POSTAL_FORMATS = {
  AS: { pattern: ZIP_CODE, example: '96799' },
  AT: { pattern: FOUR_DIGITS, example: '1010' },
  AU: { pattern: FOUR_DIGITS, example: '2000' },
  BE: { pattern: FOUR_DIGITS, example: '1000' },
  CA: { pattern: /^([A-Z]\d[A-Z])(?:\d[A-Z]\d)?$/, example: 'M5V 2T6' },
  CH: { pattern: FOUR_DIGITS, example: '8001' },
  DE: { pattern: FIVE_DIGITS, example: '10115' },
  DK: { pattern: FOUR_DIGITS, example: '2100' },
  ES: { pattern: FIVE_DIGITS, example: '28013' },
  FI: { pattern: FIVE_DIGITS, example: '00100' },
  FR: { pattern: FIVE_DIGITS, example: '75011' },
  GB: { pattern: /^([A-Z]{1,2}\d[A-Z\d]?)(?:\d[A-Z]{2})?$/, example: 'SW1A 1AA' },
  GU: { pattern: ZIP_CODE, example: '96910' },
  IE: { pattern: /^([A-Z]\d[\dW])(?:[A-Z\d]{4})?$/, example: 'D02 X285' },
  IT: { pattern: FIVE_DIGITS, example: '20121' },
  JP: { pattern: /^(\d{7})$/, example: '101-0021' },
  MP: { pattern: ZIP_CODE, example: '96950' },
  NL: { pattern: /^(\d{4})(?:[A-Z]{2})?$/, example: '1012 JS' },
  NO: { pattern: FOUR_DIGITS, example: '0150' },
  NZ: { pattern: FOUR_DIGITS, example: '6011' },
  PL: { pattern: FIVE_DIGITS, example: '00-950' },
  PR: { pattern: ZIP_CODE, example: '00901' },
  SE: { pattern: FIVE_DIGITS, example: '111 22' },
  US: { pattern: ZIP_CODE, example: '60614' },
  VI: { pattern: ZIP_CODE, example: '00802' },
};
const GENERIC_FORMAT = { pattern: /^([A-Z\d]{3,10})$/, example: null };

function getPostalFormat(country) {
  return POSTAL_FORMATS[country] ?? GENERIC_FORMAT;
}

export function compactPostalCode(postalCode) {
  return postalCode.toUpperCase().replace(/[\s\u2010-\u2015-]/g, '');
}

/** Returns the lookup key of `postalCode` ("M5V" for " m5v 2t6"), or null for a wrong format. */
export function getPostalKey(postalCode, country) {
  return getPostalFormat(country).pattern.exec(compactPostalCode(postalCode))?.[1] ?? null;
}

export function getPostalCodeExample(country) {
  return getPostalFormat(country).example;
}

export function getPostalFormatMessage(country) {
  const example = getPostalCodeExample(country);
  return example ? `Enter a valid postal code, like ${example}.` : 'Enter a valid postal code.';
}
