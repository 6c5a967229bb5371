import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeShipping } from '../../app/utils/setLocation.js';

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
