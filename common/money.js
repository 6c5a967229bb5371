import { MAX_PRICE_UNITS } from './limits.js';

// Amounts named `…Cents` are integers in the currency's ISO 4217 minor unit. The exponents are
// listed here because Intl's differ between runtimes, and stored amounts must not.
const ZERO_DECIMAL_CURRENCIES = new Set(
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' '),
);
const THREE_DECIMAL_CURRENCIES = new Set('BHD IQD JOD KWD LYD OMR TND'.split(' '));

const CURRENCY_MARK = '(?:[a-z]{0,3}[$€£¥₩₹]|[a-z]{3}|kr\\.?|zł)';
const AMOUNT_WITH_CURRENCY = new RegExp(
  `^${CURRENCY_MARK}?([\\d.,]+?)(?:[.,]-?)?${CURRENCY_MARK}?$`,
  'i',
);
// Each pattern captures the integer part and the fraction. The first match wins.
const AMOUNT_PATTERNS = [
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d+))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d+))?$/,
  /^(\d*)(?:[.,](\d+))?$/,
];
const THREE_DECIMAL_PATTERN = /^(\d+)\.(\d{3})$/;

const formatters = new Map();

export function getCurrencyExponent(currency) {
  if (ZERO_DECIMAL_CURRENCIES.has(currency)) {
    return 0;
  }
  return THREE_DECIMAL_CURRENCIES.has(currency) ? 3 : 2;
}

export function convertUnitsToCents(units, currency) {
  return Math.round(units * 10 ** getCurrencyExponent(currency));
}

export function convertCentsToUnits(cents, currency) {
  return cents / 10 ** getCurrencyExponent(currency);
}

export function isPriceInRange(cents, currency) {
  return (
    Number.isInteger(cents) && cents >= 0 && cents <= convertUnitsToCents(MAX_PRICE_UNITS, currency)
  );
}

/**
 * Converts a decimal string such as "102.08" to minor units without floating-point arithmetic.
 * Returns null when `decimal` is malformed or finer than the currency's minor unit.
 */
export function parseDecimalToCents(decimal, currency) {
  const match = /^(\d+)(?:\.(\d*?)0*)?$/.exec(decimal);
  const exponent = getCurrencyExponent(currency);
  const fraction = match?.[2] ?? '';
  if (!match || fraction.length > exponent) {
    return null;
  }
  return Number(match[1] + fraction.padEnd(exponent, '0'));
}

/** Parses a typed price ("1,250", "$1,250.00", "1.250,00 €") to minor units, or returns null. */
export function parseTypedPrice(text, currency) {
  const amount = AMOUNT_WITH_CURRENCY.exec(text.replace(/[\s'’]/g, ''))?.[1];
  if (!amount) {
    return null;
  }
  const patterns = THREE_DECIMAL_CURRENCIES.has(currency)
    ? [THREE_DECIMAL_PATTERN, ...AMOUNT_PATTERNS]
    : AMOUNT_PATTERNS;
  const match = patterns.map((pattern) => pattern.exec(amount)).find(Boolean);
  if (!match) {
    return null;
  }
  const [, integerPart, fraction = ''] = match;
  return parseDecimalToCents(`0${integerPart.replace(/[.,]/g, '')}.${fraction}`, currency);
}

/** Formats minor units as "$1,250" or "$12.50". */
export function formatMoney(cents, currency) {
  const units = convertCentsToUnits(cents, currency);
  const fractionDigits = Number.isInteger(units) ? 0 : getCurrencyExponent(currency);
  const cacheKey = `${currency}:${fractionDigits}`;
  // Constructing an Intl.NumberFormat is slow on Hermes, and every card needs one.
  if (!formatters.has(cacheKey)) {
    formatters.set(
      cacheKey,
      new Intl.NumberFormat('en-US', {
        style: 'currency',
        currency,
        minimumFractionDigits: fractionDigits,
        maximumFractionDigits: fractionDigits,
      }),
    );
  }
  return formatters.get(cacheKey).format(units);
}
