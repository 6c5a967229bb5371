import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatFactsLine } from '@scanline-scout/common/setFacts.js';

for (const [facts, expectedLine] of [
  [
    { screenSizeIn: 27, scanType: '15khz', inputs: ['RF', 'S-Video', 'Component'] },
    '27″ · 240p · Component',
  ],
  [{ screenSizeIn: 21, scanType: '31khz', inputs: ['RS-232', 'VGA'] }, '21″ · 31 kHz · VGA'],
  [{ screenSizeIn: 5.5, scanType: null, inputs: [] }, '5.5″'],
  [{ screenSizeIn: null, scanType: null, inputs: null }, ''],
]) {
  test(`the facts line of ${JSON.stringify(facts)} is "${expectedLine}"`, () => {
    assert.equal(formatFactsLine(facts), expectedLine);
  });
}
