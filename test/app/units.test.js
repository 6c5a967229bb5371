import assert from 'node:assert/strict';
import { test } from 'node:test';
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
