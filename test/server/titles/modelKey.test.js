import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getModelKey } from '../../../server/src/titles/modelKey.js';
import { createTitleReader } from '../../../server/src/titles/titleReader.js';

const { readTitle } = createTitleReader([]);

for (const brand of ['Bang & Olufsen', 'Bang and Olufsen', 'B&O']) {
  test(`a model and a title that spell the brand "${brand}" have the same key`, () => {
    const modelKey = getModelKey({ brand, modelNumber: 'MX 4002' });
    const titleKey = getModelKey(readTitle(`${brand} MX4002 CRT TV`));

    assert.deepEqual([modelKey, titleKey], ['bangolufsen mx4002', 'bangolufsen mx4002']);
  });
}
