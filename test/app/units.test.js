import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { convertToRadiusMi } from '../../app/utils/filters.js';
import { getUnits } from '../../app/utils/units.js';

for (const [country, unitSystem, expectedTexts] of [
  ['US', null, ['100 mi', '66 lb']],
  ['PR', null, ['100 mi', '66 lb']],
  ['GB', null, ['100 mi', '30 kg']],
  ['DE', null, ['161 km', '30 kg']],
  ['US', 'metric', ['161 km', '30 kg']],
  ['CA', 'imperial', ['100 mi', '66 lb']],
]) {
  test(`${country} with unitSystem=${unitSystem} shows ${expectedTexts.join(' and ')}`, () => {
    const { formatDistance, formatWeight } = getUnits(country, unitSystem);
    assert.deepEqual([formatDistance(100), formatWeight(30)], expectedTexts);
  });
}

for (const [distanceMi, isApproximate, expectedText] of [
  [null, false, null],
  [0.4, false, '<1 mi'],
  [0.4, true, '~1 mi'],
  [1234.4, false, '1,234 mi'],
]) {
  test(`a distance of ${distanceMi} with isApproximate=${isApproximate} is ${expectedText}`, () => {
    assert.equal(getUnits('US').formatDistance(distanceMi, isApproximate), expectedText);
  });
}

test('a distance within a radius is never shown as exceeding it', () => {
  const property = fc.property(
    fc.constantFrom(getUnits('US'), getUnits('DE')),
    fc.integer({ min: 10, max: 500 }),
    fc.double({ min: 0, max: 1, noNaN: true }),
    (units, radius, fraction) => {
      const text = units.formatDistance(convertToRadiusMi(radius, units) * fraction);
      assert.ok(Number(text.match(/\d+/)[0]) <= radius);
    },
  );
  fc.assert(property, { seed: 3 });
});
