import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { traceChange } from '../../../server/src/models/changeTracing.js';

const ORIGINAL = 'The tube of this set is bright.';
const SPAM = 'Buy the best pills at spam.example';
const APPENDED = { from: ORIGINAL, to: `${ORIGINAL} ${SPAM}` };
const REPLACED = { from: ORIGINAL, to: SPAM };

for (const [name, change, laterValue, struckValue] of [
  ['appended text', APPENDED, `${APPENDED.to} It is heavy.`, `${ORIGINAL} It is heavy.`],
  ['text that gained a period', APPENDED, `${APPENDED.to}. Heavy.`, `${ORIGINAL} Heavy.`],
  ['the rest of shortened text', APPENDED, `${ORIGINAL} spam.example`, ORIGINAL],
  ['text that replaced the original', REPLACED, `${SPAM}\n\nHeavy.`, `${ORIGINAL}\n\nHeavy.`],
  ['a single word', { from: null, to: 'Rude' }, 'Rude slot mask', 'slot mask'],
  ['a list item', { from: ['RF'], to: ['RF', 'Spam'] }, ['RF', 'Spam', 'RGB'], ['RF', 'RGB']],
  ['a number', { from: 1996, to: 1930 }, 1930, 1996],
]) {
  test(`striking removes ${name}`, () => {
    assert.deepEqual(traceChange(change, laterValue).struckValue, struckValue);
  });
}

test('a rewrite that shares only common words holds no fragment', () => {
  assert.deepEqual(traceChange(REPLACED, 'One of the best monitors at any size.').fragments, []);
});

test('striking an insertion leaves exactly the text of the other editors', () => {
  const countArbitrary = fc.integer({ min: 1, max: 8 });
  const buildWords = (prefix, count) => Array.from({ length: count }, (_, index) => prefix + index);
  const property = fc.property(
    fc.tuple(countArbitrary, countArbitrary, countArbitrary, fc.nat(8), fc.nat(16)),
    ([originalCount, spamCount, laterCount, spamIndex, laterIndex]) => {
      const from = buildWords('original', originalCount);
      const to = from.toSpliced(spamIndex, 0, ...buildWords('spam.example/', spamCount));
      const later = to.toSpliced(laterIndex, 0, ...buildWords('later', laterCount));

      const change = { from: from.join(' '), to: to.join(' ') };
      const expectedText = later.filter((word) => !word.startsWith('spam')).join(' ');
      assert.equal(traceChange(change, later.join(' ')).struckValue, expectedText);
    },
  );
  fc.assert(property, { seed: 11, numRuns: 1000 });
});
