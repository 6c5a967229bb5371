import assert from 'node:assert/strict';
import { test } from 'node:test';
import { US_SEARCHES } from '../../marketplaces/ebay/searches.js';
import { createTitleReader } from '../../server/src/titles/titleReader.js';
import { isFoundBySearches } from '../marketplaces/support/ebayQuery.js';
import { STARTER_MODELS } from '../server/titles/support.js';
import { readTitleSamples } from './support/marketplaceSamples.js';

const MIN_COVERAGE = 0.95;

/** The first file states no language. Its `gpu-watch` titles are German, and a few are Russian. */
function isEnglish({ lang, source, title }) {
  return lang ? lang === 'en' : source !== 'gpu-watch' && !/\p{Script=Cyrillic}/u.test(title);
}

test('the default eBay searches find the English sets that the title reader accepts', (t) => {
  const { readTitle } = createTitleReader(STARTER_MODELS);
  const sets = readTitleSamples()
    .filter((sample) => sample.isSet && isEnglish(sample) && readTitle(sample.title).isSet)
    .map(({ title, type }) => ({ title, type: type ?? readTitle(title).type }));
  const foundCount = sets.filter((set) => isFoundBySearches(US_SEARCHES, set)).length;
  t.diagnostic(`${foundCount} of ${sets.length} sets match a search in the category of their type`);
  assert.ok(foundCount / sets.length >= MIN_COVERAGE, `only ${foundCount} of ${sets.length} match`);
});
