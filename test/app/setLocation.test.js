import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { describeShipping, formatDistance } from '../../app/utils/setLocation.js';

test('an approximate distance is marked', () => {
  assert.equal(formatDistance({ distanceMi: 1234.4, isLocationApproximate: true }), '~1,234 mi');
});

test('a distance of zero is shown as under a mile', () => {
  assert.equal(formatDistance({ distanceMi: 0 }), '<1 mi');
});

test('a set without coordinates has no distance', () => {
  assert.equal(formatDistance({ distanceMi: null }), null);
});

test('a distance within a radius is never shown as exceeding it', () => {
  const property = fc.property(
    fc.integer({ min: 5, max: 500 }),
    fc.double({ min: 0, max: 1, noNaN: true }),
    (radiusMi, fraction) => {
      const shownMiles = Number(
        formatDistance({ distanceMi: radiusMi * fraction }).match(/\d+/)[0],
      );
      assert.ok(shownMiles <= radiusMi);
    },
  );
  fc.assert(property, { seed: 1 });
});

const SHIPPING_CASES = [
  [null, { tag: null, description: 'Shipping not stated', shipsToViewer: false }],
  [[], { tag: 'Pickup', description: 'Pickup only', shipsToViewer: false }],
  [['*'], { tag: 'Ships', description: 'Ships worldwide', shipsToViewer: true }],
  [['DE'], { tag: null, description: 'Ships to Germany', shipsToViewer: false }],
  [
    ['DE', 'FR', 'JP', 'US'],
    {
      tag: 'Ships',
      description: 'Ships to United States, Germany, France and 1 more',
      shipsToViewer: true,
    },
  ],
];

for (const [shipsTo, expected] of SHIPPING_CASES) {
  test(`shipsTo ${JSON.stringify(shipsTo)} reads "${expected.description}" in the US`, () => {
    assert.deepEqual(describeShipping(shipsTo, 'US'), expected);
  });
}
