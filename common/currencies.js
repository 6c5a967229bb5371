import { COUNTRY_CODES, getCountryCurrency } from './countries.js';

const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'JPY'];
// The first currency of a symbol applies unless one of the others is already selected.
const CURRENCIES_BY_SYMBOL = {
  $: ['USD', 'ARS', 'AUD', 'BRL', 'CAD', 'CLP', 'COP', 'HKD', 'MXN', 'NZD', 'SGD', 'TWD'],
  US$: ['USD'],
  C$: ['CAD'],
  CA$: ['CAD'],
  A$: ['AUD'],
  AU$: ['AUD'],
  NZ$: ['NZD'],
  HK$: ['HKD'],
  NT$: ['TWD'],
  R$: ['BRL'],
  '€': ['EUR'],
  '£': ['GBP'],
  '¥': ['JPY', 'CNY'],
  '₩': ['KRW'],
  '₹': ['INR'],
};

export const CURRENCIES = [
  ...new Set([...COMMON_CURRENCIES, ...COUNTRY_CODES.map(getCountryCurrency).sort()]),
];

/** Returns the currency that a typed price names by symbol or code, else `selectedCurrency`. */
export function detectCurrency(text, selectedCurrency) {
  const symbolOrCode = text.toUpperCase().replace(/[\d\s.,'’-]/g, '');
  if (CURRENCIES.includes(symbolOrCode)) {
    return symbolOrCode;
  }
  const candidates = CURRENCIES_BY_SYMBOL[symbolOrCode] ?? [selectedCurrency];
  return candidates.includes(selectedCurrency) ? selectedCurrency : candidates[0];
}
