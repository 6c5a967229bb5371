import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  FREQUENT_STEMS,
  isIndexedPrefix,
  listIndexedPrefixes,
} from '../../../server/src/sets/indexedPrefixes.js';
import { buildSearchQuery } from '../../../server/src/sets/searchText.js';

function listPrefixes(token) {
  return [...token].map((_character, index) => token.slice(0, index + 1));
}

test('a token is stored with each of its prefixes that a query takes to be indexed', () => {
  const partArbitrary = fc.constantFrom(...FREQUENT_STEMS, '14', '20', '27', '9', 'm', 's', 'x');
  fc.assert(
    fc.property(fc.array(partArbitrary, { minLength: 1, maxLength: 3 }), (parts) => {
      const token = parts.join('');
      const expectedPrefixes = listPrefixes(token).filter(isIndexedPrefix);
      assert.deepEqual(new Set(listIndexedPrefixes(token)), new Set(expectedPrefixes));
    }),
    { seed: 3, numRuns: 2000 },
  );
});

test('every frequent stem is searched for as a whole token', () => {
  const unindexedStems = FREQUENT_STEMS.filter(
    (stem) => !buildSearchQuery(stem).startsWith(`(${stem})`),
  );
  assert.deepEqual(unindexedStems, []);
});
