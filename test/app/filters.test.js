import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SET_SOURCES, SET_TYPES } from '@scanline-scout/common/enums.js';
import { VALIDATION_OPTIONS } from '@scanline-scout/common/schemas/fields.js';
import { filtersSchema } from '@scanline-scout/common/schemas/filters.js';
import fc from 'fast-check';
import {
  convertFiltersToFormValues,
  convertFormValuesToFilters,
} from '../../app/components/filters/filterFormValues.js';
import { describeFilters } from '../../app/utils/describeFilters.js';
import { getWiderRadius, normalizeFilters } from '../../app/utils/filters.js';
import { getUnits } from '../../app/utils/units.js';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 300 };

const filtersArbitrary = fc
  .record(
    {
      query: fc.constantFrom('pvm', 'sony 20'),
      postalCode: fc.constant('60614'),
      radiusMi: fc.oneof(fc.integer({ min: 5, max: 500 }), fc.constant('any')),
      shipsToMe: fc.boolean(),
      brands: fc.subarray(['Sony', 'JVC']),
      types: fc.subarray(SET_TYPES),
      priceMin: fc.integer({ min: 0, max: 100 }),
      priceMax: fc.integer({ min: 100, max: 1_000_000 }),
      currency: fc.constantFrom('USD', 'JPY', 'KWD'),
      marketplaces: fc.subarray(['ebay', 'gsa']),
      source: fc.constantFrom(...SET_SOURCES),
    },
    { requiredKeys: [] },
  )
  .map(normalizeFilters);

function validateForm(filters, typedValues) {
  const values = { ...convertFiltersToFormValues(filters), ...typedValues };
  return filtersSchema.validate(convertFormValuesToFilters(values), VALIDATION_OPTIONS);
}

test('submitting an untouched form gives back the same filters', () => {
  const property = fc.property(filtersArbitrary, (filters) => {
    const { value, error } = validateForm(filters);
    assert.ifError(error);
    assert.deepEqual(normalizeFilters(value), filters);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test("a pill's removal turns that filter off", () => {
  const property = fc.property(filtersArbitrary, (filters) => {
    for (const { key, removal } of describeFilters(filters)) {
      assert.ok(describeFilters({ ...filters, ...removal }).every((pill) => pill.key !== key));
    }
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

for (const [typedValues, expectedMessage] of [
  [{ priceMin: 'cheap' }, 'Price must be a number.'],
  [{ priceMin: '-5' }, 'Price must be between 0 and 1,000,000.'],
  [{ priceMax: '1,000,001' }, 'Price must be between 0 and 1,000,000.'],
  [{ priceMin: '1,250', priceMax: '900' }, 'The maximum price must not be below the minimum.'],
]) {
  test(`the form rejects ${JSON.stringify(typedValues)}`, () => {
    assert.equal(validateForm({}, typedValues).error.message, expectedMessage);
  });
}

for (const [filters, expectedLabel] of [
  [{ priceMax: 0 }, 'Free'],
  [{ priceMax: 1250 }, 'Up to $1,250'],
  [{ priceMin: 12.5, currency: 'EUR' }, '€12.50 and up'],
  [{ priceMin: 10, priceMax: 20 }, '$10 to $20'],
]) {
  test(`a price filter is labeled "${expectedLabel}"`, () => {
    assert.equal(describeFilters(filters)[0].label, expectedLabel);
  });
}

test('widening at least doubles the radius, up to any distance', () => {
  const radii = [5, 25, 50, 100, 250, 300].map((radius) => getWiderRadius(radius, getUnits('US')));
  assert.deepEqual(radii, [25, 50, 100, 250, 500, 'any']);
});
