import assert from 'node:assert/strict';
import { test } from 'node:test';
import { appendCrtHint } from '../../marketplaces/core/crtHint.js';

for (const [title, description] of [
  ['Lot of monitors', 'Six CRT monitors on one pallet.'],
  ['Old TV', 'A heavy tube TV. No remote.'],
  ['Lot of monitors', '4 CRT monitors and 10 LCD monitors'],
  ['Monitors', 'Ten LCDs, (2) Dell 17" CRTs.'],
  ['Monitors', 'A pallet of LCD and CRT units.'],
  ['TELEVISION, 27 INCH', 'Cathode ray tube is intact.'],
]) {
  test(`"${title}" described as "${description}" gets the hint`, () => {
    assert.equal(appendCrtHint(title, description), `${title} (CRT)`);
  });
}

for (const [title, description] of [
  ['CRT monitors', 'Six CRT monitors.'],
  ['Oscilloscope', 'The CRT is bright.'],
  ['LCD monitors', 'CRT disposal rules apply.'],
  ['Lot of monitors', 'Twelve LCD units. CRT disposal rules apply.'],
  ['Lot of monitors', 'Does not contain any CRTs.'],
  ['Old TV', "It isn't a CRT."],
  ['Old TV', 'Works well.'],
]) {
  test(`"${title}" described as "${description}" gets no hint`, () => {
    assert.equal(appendCrtHint(title, description), title);
  });
}
