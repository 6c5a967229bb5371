import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SET_TYPES } from '@scanline-scout/common/enums.js';
import { newModelSchema } from '@scanline-scout/common/schemas/models.js';
import fc from 'fast-check';
import { createTitleReader } from '../../../server/src/titles/titleReader.js';
import { STARTER_MODELS, readFixtureRows } from './support.js';

const PROPERTY_OPTIONS = { seed: 20, numRuns: 2000 };

const { readTitle } = createTitleReader(STARTER_MODELS);

function readModelNumber(title, { brand, modelNumbers }) {
  const models = modelNumbers.map((modelNumber) => ({ brand, modelNumber, type: 'computer' }));
  return createTitleReader(models).readTitle(title).model?.modelNumber ?? null;
}

test('each set title gives its brand, type and model', () => {
  for (const [title, brand, type, modelNumber] of readFixtureRows('sets.txt')) {
    const reading = readTitle(title);
    assert.deepEqual(
      [title, reading.reason, reading.brand, reading.type, reading.model?.modelNumber ?? null],
      [title, null, brand, type, modelNumber],
    );
  }
});

test('each set title links to its model number, or to none', () => {
  for (const [title, expectedNumber] of readFixtureRows('links.txt')) {
    const { reason, model, modelNumber } = readTitle(title);
    assert.deepEqual(
      [title, reason, model?.modelNumber ?? modelNumber],
      [title, null, expectedNumber],
    );
  }
});

test('no look-alike is a set', () => {
  const titles = readFixtureRows('look-alikes.txt').flat();
  assert.deepEqual(
    titles.filter((title) => readTitle(title).isSet),
    [],
  );
});

for (const [title, expectedReason] of [
  ['WANTED tube TV', 'wanted'],
  ['Sony Trinitron T-shirt', 'other_product'],
  ['Remote for Sony KV-27FS120', 'part_or_accessory'],
  ['Sony rear projection CRT TV', 'projection'],
  ['Sony PVM-740 OLED', 'flat_panel'],
  ['Samsung TV', 'no_crt_evidence'],
]) {
  test(`"${title}" is rejected as ${expectedReason}`, () => {
    assert.equal(readTitle(title).reason, expectedReason);
  });
}

test('every starter model is linked from its bare name', () => {
  for (const model of STARTER_MODELS) {
    const reading = readTitle(`${model.brand} ${model.modelNumber}`);
    assert.deepEqual([reading.isSet, reading.model, reading.modelNumber], [true, model, null]);
  }
});

test('case, separators and unknown words never change the linked model', () => {
  const unknownWords = fc.array(fc.stringMatching(/^(zq[a-z0-9]{2,6}|#\d{5,7})$/), {
    maxLength: 3,
  });
  const titleParts = fc.record({
    model: fc.constantFrom(...STARTER_MODELS),
    separator: fc.constantFrom('', ' ', '-', '\u2011'),
    isUppercase: fc.boolean(),
    prefix: unknownWords,
    suffix: unknownWords,
  });
  const property = fc.property(titleParts, ({ model, separator, isUppercase, prefix, suffix }) => {
    const modelNumber = model.modelNumber.replace(/[- ]/g, separator);
    const title = [...prefix, model.brand, modelNumber, ...suffix].join(' ');
    const reading = readTitle(isUppercase ? title.toUpperCase() : title.toLowerCase());
    assert.deepEqual([reading.isSet, reading.model], [true, model]);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('any sequence of words and characters gives a well-formed reading', () => {
  const words = [...readFixtureRows('sets.txt'), ...readFixtureRows('look-alikes.txt')].flatMap(
    ([title]) => title.split(' '),
  );
  const word = fc.oneof(
    { arbitrary: fc.constantFrom(...words), weight: 9 },
    { arbitrary: fc.string({ unit: 'binary' }), weight: 1 },
  );
  const property = fc.property(fc.array(word), (titleWords) => {
    const { isSet, reason, brand, type, modelNumber, facts } = readTitle(titleWords.join(' '));
    assert.equal(isSet, reason === null);
    assert.ok(SET_TYPES.includes(type));
    if (modelNumber !== null) {
      const { screenSizeIn } = facts;
      assert.ifError(newModelSchema.validate({ brand, modelNumber, type, screenSizeIn }).error);
    }
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('the longest model number wins', () => {
  const catalog = { brand: 'Commodore', modelNumbers: ['1084', '1084S', '1084S-D2'] };
  assert.equal(readModelNumber('Commodore 1084 S D2', catalog), '1084S-D2');
});

for (const [titleNumber, modelNumber] of [
  ['1084-S', '1084'],
  ['1084S-D2', '1084S'],
  ['1084S P', '1084S'],
  ['1084 II', '1084'],
  ['1084S+', '1084S'],
]) {
  test(`${titleNumber} is not the shorter model ${modelNumber}`, () => {
    const catalog = { brand: 'Commodore', modelNumbers: [modelNumber] };
    assert.equal(readModelNumber(`Commodore ${titleNumber} monitor`, catalog), null);
  });
}

test('a plus sign belongs to the model number only when attached', () => {
  const catalog = { brand: 'NEC', modelNumbers: ['FE950', 'FE950+'] };
  assert.equal(readModelNumber('NEC FE950+', catalog), 'FE950+');
  assert.equal(readModelNumber('NEC FE950 + cable', catalog), 'FE950');
});

for (const modelNumber of ['VS-190P', 'TM-9U(A)']) {
  test(`the words and punctuation inside ${modelNumber} do not prevent its link`, () => {
    const catalog = { brand: 'KDS', modelNumbers: [modelNumber] };
    assert.equal(readModelNumber(`KDS ${modelNumber} CRT`, catalog), modelNumber);
  });
}

test('a year is not a model number', () => {
  const catalog = { brand: 'Commodore', modelNumbers: ['2002'] };
  assert.equal(readModelNumber('Commodore monitor, stored since 2002', catalog), null);
});

test('a model number without its brand is not linked', () => {
  assert.equal(readTitle('Zenith 1702 CRT TV').model, null);
});

test('a brand that only the catalog knows is recognized', () => {
  assert.equal(
    readModelNumber('Elektronika VL-100', { brand: 'Elektronika', modelNumbers: ['VL-100'] }),
    'VL-100',
  );
});

test('a catalog entry named after a vocabulary word does not let look-alikes in', () => {
  const reader = createTitleReader([{ brand: 'Sony', modelNumber: 'Remote', type: 'tv' }]);
  assert.equal(reader.readTitle('Sony remote').isSet, false);
});
