import fc from 'fast-check';

export const SEED = Number(process.env.FAULT_SEED ?? 1);

const NESTING_DEPTH = 10_000;

const MALFORMED_STRINGS = [
  '',
  ' \t\r\n',
  '\0',
  'a\0b',
  '\ud800',
  '📺'.repeat(30),
  // Each of these expands to 18 characters when normalized.
  'ﷺ'.repeat(60),
  '\u0301\u202e',
  `'"\\%_;--`,
  'a & !b | (c:*) <-> [',
  '{#label} {$1}',
  '__proto__',
  'constructor',
  'a'.repeat(200),
  'a'.repeat(5000),
  // Ids and numbers.
  '0',
  '-1',
  '1e-400',
  'NaN',
  '2147483648',
  '999999999999999999',
  '9223372036854775808',
  // Cursors and dates.
  '9999999999999_999999999999999999',
  '-9999999999999_1',
  '2026-02-30',
  '0000-01-01T00:00:00Z',
  '9999-12-31',
  '-271821-04-20T00:00:00Z',
  '+275760-09-13T00:00:00Z',
];
const NUMBER_LITERALS = [
  '0',
  '-0',
  '-1',
  '7.777',
  '5e-324',
  '90',
  '-180',
  '2147483648',
  '9007199254740991',
  '1e308',
  '1e999',
];
const STRUCTURE_LITERALS = [
  'null',
  'true',
  '[]',
  '[null]',
  '[["a"]]',
  '{}',
  '{"toString":1,"length":9007199254740991}',
  '{"\\u0000":"\\u0000\\ud800"}',
  '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH),
  `${'{"a":'.repeat(NESTING_DEPTH)}1${'}'.repeat(NESTING_DEPTH)}`,
  JSON.stringify(Array(5000).fill('a')),
];
const INVALID_PERCENT_ENCODINGS = ['%', '%zz', '%ff', '%ed%a0%80'];

const randomStrings = fc.sample(fc.string({ unit: 'binary' }), { seed: SEED, numRuns: 2 });
const randomLiterals = fc.sample(fc.json(), { seed: SEED, numRuns: 2 });

function listMalformedStrings(validValue) {
  return [...MALFORMED_STRINGS, ...randomStrings, `${validValue}\0`, `${validValue}\udc00`];
}

/** Returns replacements for `validValue` as JSON text, since some have no JavaScript value. */
export function listJsonReplacements(validValue) {
  const stringLiterals = listMalformedStrings(validValue).map((text) => JSON.stringify(text));
  return [...stringLiterals, ...NUMBER_LITERALS, ...STRUCTURE_LITERALS, ...randomLiterals];
}

/** Returns percent-encoded replacements for `validValue`. */
export function listUrlReplacements(validValue) {
  const encodedStrings = listMalformedStrings(validValue).map((text) =>
    encodeURIComponent(text.toWellFormed()),
  );
  return [...encodedStrings, ...NUMBER_LITERALS, ...INVALID_PERCENT_ENCODINGS];
}
