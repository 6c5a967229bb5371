import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SCAN_TYPES, SET_SOURCES, SET_TYPES } from '@scanline-scout/common/enums.js';
import { VALIDATION_OPTIONS } from '@scanline-scout/common/schemas/fields.js';
import { SORTS, filtersSchema } from '@scanline-scout/common/schemas/filters.js';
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
      sizeMin: fc.constantFrom(5.5, 13, 20),
      sizeMax: fc.integer({ min: 20, max: 40 }),
      inputs: fc.subarray(['Component', 'S-Video', 'RS-232']),
      scanTypes: fc.subarray(SCAN_TYPES),
      includeUnknown: fc.boolean(),
      availableOnly: fc.boolean(),
      excludeForParts: fc.boolean(),
      modelId: fc.constant('7'),
      modelName: fc.constant('Sony PVM-20M2U'),
      sort: fc.constantFrom(...Object.keys(SORTS)),
      town: fc.constant({ lat: 52.52, lng: 13.41, locality: 'Berlin' }),
    },
    { requiredKeys: [] },
  )
  .map(({ town, ...filters }) => normalizeFilters({ ...filters, ...town }));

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
  [{ sizeMin: 'big' }, 'Size must be a number.'],
  [{ sizeMin: '27"', sizeMax: '20' }, 'The maximum size must not be below the minimum.'],
]) {
  test(`the form rejects ${JSON.stringify(typedValues)}`, () => {
    assert.equal(validateForm({}, typedValues).error.message, expectedMessage);
  });
}

for (const [text, expectedSize] of [
  ['27"', 27],
  [' 27 inches', 27],
  ['13,5 Zoll', 13.5],
]) {
  test(`the form reads the size ${text}`, () => {
    assert.equal(validateForm({}, { sizeMin: text }).value.sizeMin, expectedSize);
  });
}

for (const [filters, expectedLabel] of [
  [{ priceMax: 0 }, 'Free'],
  [{ priceMax: 1250 }, 'Up to $1,250'],
  [{ priceMin: 12.5, currency: 'EUR' }, '€12.50 and up'],
  [{ priceMin: 10, priceMax: 20 }, '$10 to $20'],
  [{ sizeMin: 20, sizeMax: 27 }, '20″ to 27″'],
  [{ sizeMin: 20, sizeMax: 20 }, '20″'],
  [{ scanTypes: ['multiformat', '15khz'] }, 'Shows 240p'],
  [{ scanTypes: ['31khz', 'upscaling'] }, '31 kHz and up or HD or 100 Hz'],
  [{ modelId: '7' }, 'One model'],
  [{ country: 'DE', lat: 52.52, lng: 13.41, locality: 'Berlin' }, 'Within 80 km of Berlin'],
]) {
  test(`a filter is labeled "${expectedLabel}"`, () => {
    assert.equal(describeFilters(filters)[0].label, expectedLabel);
  });
}

test('widening at least doubles the radius, up to any distance', () => {
  const radii = [5, 25, 50, 100, 250, 300].map((radius) => getWiderRadius(radius, getUnits('US')));
  assert.deepEqual(radii, [25, 50, 100, 250, 500, 'any']);
});
