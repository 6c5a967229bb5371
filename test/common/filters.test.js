import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getPostalKey } from '@scanline-scout/common/postalCodes.js';
import { VALIDATION_OPTIONS } from '@scanline-scout/common/schemas/fields.js';
import { filtersSchema } from '@scanline-scout/common/schemas/filters.js';

function validateFilters(filters) {
  return filtersSchema.validate(filters, VALIDATION_OPTIONS);
}

for (const [postalCode, country, expectedKey] of [
  ['60614-1234', 'US', '60614'],
  [' m5v 2t6', 'CA', 'M5V'],
  ['SW1A 1AA', 'GB', 'SW1A'],
  ['n1 9gu', 'GB', 'N1'],
  ['N19', 'GB', 'N19'],
  ['1012 js', 'NL', '1012'],
  ['111 22', 'SE', '11122'],
  ['00000X', 'US', null],
]) {
  test(`getPostalKey maps "${postalCode}" in ${country} to ${expectedKey}`, () => {
    assert.equal(getPostalKey(postalCode, country), expectedKey);
  });
}

test('a malformed postal code gets a message with an example', () => {
  const { error } = validateFilters({ postalCode: '00000X' });
  assert.equal(error.message, 'Enter a valid postal code, like 60614.');
});

test('a postal code is validated against the given country', () => {
  const { value } = validateFilters({ postalCode: ' m5v  2t6', country: 'ca' });
  assert.deepEqual(value, { postalCode: 'M5V 2T6', country: 'CA' });
});

test('lists accept commas, spaces, any letter case and empty entries', () => {
  const { value } = validateFilters({ types: ' TV, broadcast,,' });
  assert.deepEqual(value.types, ['tv', 'broadcast']);
});

test('empty values are dropped', () => {
  const { value } = validateFilters({ query: ' ', postalCode: '', priceMin: null, radiusMi: '' });
  assert.deepEqual(value, { country: 'US' });
});

test('NUL and unpaired surrogates are removed from text', () => {
  const { value } = validateFilters({ query: 'so\u0000ny\ud83d 📺' });
  assert.equal(value.query, 'sony 📺');
});

test('a maximum price below the minimum is rejected', () => {
  const { error } = validateFilters({ priceMin: '50', priceMax: '10' });
  assert.equal(error.message, 'The maximum price must not be below the minimum.');
});
