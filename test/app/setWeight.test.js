import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeWeight } from '../../app/utils/setWeight.js';
import { getUnits } from '../../app/utils/units.js';

const ESTIMATE = 'An estimate from the screen size';

for (const [facts, expected] of [
  [
    { weightKg: 17, screenSizeIn: 14 },
    { title: '17 kg', detail: null },
  ],
  [{ weightKg: 45 }, { title: '45 kg · Takes two people', detail: null }],
  [
    { type: 'tv', screenSizeIn: 20 },
    { title: '15 to 30 kg', detail: ESTIMATE },
  ],
  [
    { type: 'broadcast', screenSizeIn: 20 },
    { title: '20 to 40 kg · Takes two people', detail: ESTIMATE },
  ],
  [
    { type: 'tv', screenSizeIn: 25 },
    { title: '25 to 45 kg · Takes two people', detail: ESTIMATE },
  ],
  [{ type: 'tv', screenSizeIn: 61 }, null],
  [{ type: 'tv', screenSizeIn: null }, null],
]) {
  test(`the weight of ${JSON.stringify(facts)} is ${expected?.title ?? 'unknown'}`, () => {
    assert.deepEqual(describeWeight(facts, getUnits('DE')), expected);
  });
}
