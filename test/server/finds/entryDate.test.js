import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { resolveEntryDate } from '../../../server/src/finds/entryValues.js';

const TIME_ZONES = ['Pacific/Kiritimati', 'Asia/Taipei', 'UTC', 'Pacific/Pago_Pago'];

test('today at 07:00 in Taipei is not the future', () => {
  assert.equal(resolveEntryDate('2027-03-14', new Date('2027-03-14T07:00+08:00')), '2027-03-14');
});

test('a day that has begun nowhere is refused', () => {
  assert.throws(() => resolveEntryDate('2027-03-14', new Date('2027-03-13T09:59Z')), {
    message: "The date can't be in the future.",
  });
});

test('the local day is accepted at any time in any zone', () => {
  const times = fc.date({ min: new Date('2020'), max: new Date('2040'), noInvalidDate: true });
  const property = fc.property(times, fc.constantFrom(...TIME_ZONES), (now, timeZone) => {
    const today = now.toLocaleDateString('sv', { timeZone });
    assert.equal(resolveEntryDate(today, now), today);
  });
  fc.assert(property, { seed: 5 });
});
