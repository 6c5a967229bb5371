import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import { startTestServer } from '../../support/testServer.js';

const TITLES = {
  hyphenated: 'Sony PVM-20M2U CRT monitor 600 TVL',
  spaced: 'SONY PVM 20M2U CRT monitor, broken',
  joined: 'sony pvm20m2u crt monitor',
  reordered: 'Sony Trinitron 20M4U PVM',
  modelOnly: 'Sony KV-27S42',
  toshibaTv: 'Toshiba 13" CRT TV made 2004',
  toshibaTelevision: 'Toshiba 27 inch CRT television',
  toshibaModel: 'Toshiba 14AF43 CRT, lowest price',
  quotedSize: 'Zenith 27” CRT TV with video input and stand',
  umlaut: 'Grundig Röhrenfernseher',
  transliterated: 'Loewe Roehrenfernseher',
  unaccented: 'Saba Rohrenfernseher',
  ampersand: 'Bang & Olufsen MX 4000 CRT TV',
  joinedName: 'NEC MultiSync CRT computer monitor',
  abbreviated: 'B&O MX 7000 CRT TV, standard definition, not working',
  combo: 'Magnavox 3 in 1 CRT TV 19", working, accessory not included',
  letterPrefixed: 'Ikegami R17 HTM CRT monitor',
  statedScanRate: 'Sanyo 240 arcade CRT monitor 15 kHz',
  compound: 'Metz Farbfernsehgerät CRT TV',
};
const PVM_20M2U = ['hyphenated', 'spaced', 'joined'];
const TOSHIBAS = ['toshibaTv', 'toshibaTelevision', 'toshibaModel'];
const GERMAN_TITLES = ['umlaut', 'transliterated', 'unaccented'];

let server;

before(async () => {
  server = await startTestServer();
  await server.addListings(
    Object.entries(TITLES).map(([externalId, title]) => ({ externalId, title })),
  );
});
after(() => server.close());

async function searchSets(query) {
  const { body } = await server.guest.get('/sets', { query });
  return body.items.map((set) => set.externalId).toSorted();
}

for (const [queries, expectedIds] of [
  [['pvm20m2', 'PVM 20M2', 'pvm-20m2', '20m2', 'sony 20m2u', 'crt sony 20 m2'], PVM_20M2U],
  [['pvm20m4u', 'PVM 20M4U', 'pvm -20m4u'], ['reordered']],
  [['toshiba tv', 'toshiba television', 'Toshiba TVs'], TOSHIBAS],
  [['sony television', 'sony tv'], ['modelOnly']],
  [
    ['27 inch', '27in', '27"', '27”', "27''", '27-inch', '27 inches', '27 Zoll', '27″'],
    ['modelOnly', 'toshibaTelevision', 'quotedSize'],
  ],
  [['toshiba 20"'], []],
  [['toshiba 13"'], ['toshibaTv']],
  [['trinitron'], [...PVM_20M2U, 'reordered', 'modelOnly']],
  [['sony tv s-video', 'sony tv svideo', 'sony tv S Video'], ['modelOnly']],
  [['zenith s-video'], []],
  [
    ['pvm -broken', '-broken pvm', 'pvm –Broken'],
    ['hyphenated', 'joined', 'reordered'],
  ],
  [['pvm - broken'], ['spaced']],
  [['toshiba -"lowest price"'], ['toshibaTv', 'toshibaTelevision']],
  [['fernseher'], [...GERMAN_TITLES, 'compound']],
  [['röhrenfernseher', 'Roehrenfernseher', 'ROHREN'], GERMAN_TITLES],
  [['loewe', 'löwe'], ['transliterated']],
  [
    ['bang and olufsen', 'bang & olufsen', 'B&O', 'olufsen -stand'],
    ['ampersand', 'abbreviated'],
  ],
  [['zenith -stand', 'zenith -stands', '20m2u -pvm'], []],
  [['working -"not working"', '3 in 1', '3-in-1', 'accessories'], ['combo']],
  [['"mx 40"'], ['ampersand']],
  [['htmr17', 'ikegami monitore'], ['letterPrefixed']],
  [['multi sync'], ['joinedName']],
  [['nes'], []],
  [
    ['sony 240p', 'sony 15khz', 'sony 15 kHz', 'sony 15-kHz'],
    [...PVM_20M2U, 'reordered', 'modelOnly'],
  ],
  [['sony 24', 'sony 15'], []],
  [['sanyo 24', 'sanyo 15 kHz', 'sanyo 15khz'], ['statedScanRate']],
]) {
  for (const query of queries) {
    test(`${query} finds ${expectedIds.join(', ') || 'nothing'}`, async () => {
      assert.deepEqual(await searchSets(query), expectedIds.toSorted());
    });
  }
}

for (const singular of ['trinitron', 'pvm', 'crt', 'monitor']) {
  test(`the plural of "${singular}" finds what the singular finds`, async () => {
    const expectedIds = await searchSets(singular);
    assert.ok(expectedIds.length > 0);
    assert.deepEqual(await searchSets(`${singular}s`), expectedIds);
  });
}

test('a word and its exclusion divide the sets between them', async () => {
  const ids = [...(await searchSets('sony')), ...(await searchSets('-sony'))];
  assert.deepEqual(ids.toSorted(), Object.keys(TITLES).toSorted());
});

for (const [query, expectedSuggestion] of [
  ['trinatron', 'trinitron'],
  ['Sony trinatron 27"', 'Sony trinitron 27"'],
  ['snoy toshbia', 'sony toshiba'],
  ['panasonic', null],
  ['xyzzy', null],
  ['pvm20m5', null],
  ['MX 4000s', 'MX 4000'],
  ["PVM-20M2U's", 'PVM-20M2U'],
  ['1084s', null],
  ['4000s-d2', null],
  ['20s', null],
]) {
  test(`${query} finds nothing, and suggests ${expectedSuggestion}`, async () => {
    const { body } = await server.guest.get('/sets', { query });
    assert.deepEqual([body.items, body.suggestedQuery], [[], expectedSuggestion]);
  });
}

test('any search text is accepted', async () => {
  const fragment = fc.oneof(
    fc.constantFrom(...'&|!():*\'\\<>%_\0-" ', ' -', '27', 'in', 'and'),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(fragment), async (fragments) => {
      const { status } = await server.guest.get('/sets', { query: fragments.join('') });
      assert.equal(status, 200);
    }),
    { seed: 7, numRuns: 150 },
  );
});
