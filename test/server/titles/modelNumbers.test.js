import assert from 'node:assert/strict';
import { test } from 'node:test';
import { decodeModelNumber } from '@scanline-scout/common/modelNumbers/decodeModelNumber.js';
import { getNameKey } from '@scanline-scout/common/modelNumbers/nameKey.js';
import fc from 'fast-check';
import { createTitleReader } from '../../../server/src/titles/titleReader.js';
import { STARTER_MODELS } from './support.js';

const { readTitle } = createTitleReader([]);

for (const [brand, modelNumber, type, screenSizeIn, scanType] of [
  ['Sony', 'KV-32HS510', 'tv', 32, 'upscaling'],
  ['Sony', 'KV-27FS100L', 'tv', 27, '15khz'],
  ['Sony', 'KV-29FX30E', 'tv', 29, null],
  ['Sony', 'KV-32FQ75E', 'tv', 32, null],
  ['Sony', 'PVM-20L5', 'broadcast', 20, 'multiformat'],
  ['Sony', 'CPD-G420', 'computer', 19, '31khz'],
  ['JVC', 'AV-32D503', 'tv', 32, '15khz'],
  ['JVC', 'AV-34WP84', 'tv', 34, 'upscaling'],
  ['JVC', 'AV-30W475', 'tv', 30, null],
  ['JVC', 'AV-32S575', 'tv', 32, null],
  ['JVC', 'AV-32F577', 'tv', 32, null],
  ['JVC', 'DT-V100CG', 'broadcast', 10, '15khz'],
  ['JVC', 'DT-V1710CG', 'broadcast', 17, 'multiformat'],
  ['Panasonic', 'CT-34WX54', 'tv', 34, 'upscaling'],
  ['Panasonic', 'BT-S1360Y', 'broadcast', 13, '15khz'],
  ['Toshiba', '30HF83', 'tv', 30, 'upscaling'],
  ['Sharp', '27N-S300', 'tv', 27, '15khz'],
  ['Philips', '21PT5457', 'tv', 21, '15khz'],
  ['Magnavox', '20MS3442', 'tv', 20, '15khz'],
  ['RCA', 'E13320', 'tv', 13, '15khz'],
  ['Zenith', 'B25A24Z', 'tv', 25, '15khz'],
  ['Samsung', 'TX-R3079WH', 'tv', 30, 'upscaling'],
  ['Samsung', 'SyncMaster 955DF', 'computer', 19, '31khz'],
  ['Sanyo', 'DS24425', 'tv', 24, '15khz'],
  ['Sanyo', 'DS32830H', 'tv', 32, 'upscaling'],
  ['Ikegami', 'TM20-18R', 'broadcast', 20, '15khz'],
  ['Grundig', 'ST70-700', 'tv', 28, null],
  ['Dell', 'M992', 'computer', 19, '31khz'],
  ['ViewSonic', 'PF775', 'computer', 17, '31khz'],
  ['ViewSonic', 'PF790', 'computer', 19, '31khz'],
  ['ViewSonic', 'PF815', 'computer', null, '31khz'],
  ['RCA', 'MM36100', 'tv', 36, null],
  ['Magnavox', '27MT6005D', 'tv', 27, null],
  ['Commodore', '1084S-D1', 'computer', null, '15khz'],
]) {
  test(`${brand} ${modelNumber} decodes to ${type}, size ${screenSizeIn}, scan ${scanType}`, () => {
    assert.deepEqual(
      decodeModelNumber({ brand: brand.toLowerCase(), modelNumber: getNameKey(modelNumber) }),
      { brand, modelNumber, type, screenSizeIn, scanType },
    );
  });
}

for (const [modelNumber, brand] of [
  ['kv 32hs510', 'Sony'],
  ['toshiba 27a33', 'Toshiba'],
  ['27a33', undefined],
]) {
  test(`the brand of "${modelNumber}" is ${brand}`, () => {
    assert.equal(decodeModelNumber({ modelNumber })?.brand, brand);
  });
}

for (const modelNumber of [
  'PVM-1741',
  'KP-53HS30',
  'PVM-20',
  'KV-FS120',
  'KV-27FS120 remote',
  'XYZ-1',
  '',
]) {
  test(`Sony "${modelNumber}" decodes to nothing`, () => {
    assert.equal(decodeModelNumber({ brand: 'Sony', modelNumber }), null);
  });
}

test('the decoder contradicts no starter model', () => {
  const contradictions = STARTER_MODELS.filter(decodeModelNumber).filter((model) => {
    const { type, screenSizeIn, scanType } = decodeModelNumber(model);
    // A number gives either the tube's size or the visible size.
    const isSizeWrong = screenSizeIn && Math.abs(screenSizeIn - model.screenSizeIn) > 2;
    return (
      type !== model.type ||
      isSizeWrong ||
      (scanType && model.scanType && scanType !== model.scanType)
    );
  });
  assert.deepEqual(contradictions, []);
});

test('every way of typing a number gives the reader and the decoder one spelling', () => {
  const decodedModels = STARTER_MODELS.map(decodeModelNumber).filter((model) =>
    /^[A-Z]+-\w+$/.test(model?.modelNumber),
  );
  const property = fc.property(
    fc.constantFrom(...decodedModels),
    fc.constantFrom('', ' ', '-', '\u2011'),
    ({ brand, modelNumber }, separator) => {
      const title = `${brand} ${modelNumber.replace('-', separator)} CRT`.toLowerCase();
      assert.equal(readTitle(title).modelNumber, modelNumber);
    },
  );
  fc.assert(property, { seed: 17, numRuns: 1000 });
});

for (const [title, expected] of [
  ['sony trinitron kv 29x5e tv', 'KV-29X5E'],
  ['JVC TM-1010 PN monitor', 'TM-1010PN'],
  ['Ikegami TM14 19R', 'TM14-19R'],
  ['Sony Multiscan E400', 'CPD-E400'],
  ['Samsung 793MB monitor', 'SyncMaster 793MB'],
  ['NEC XM37 Plus monitor', 'XM37 Plus'],
  ['NEC XM37 plus remote', 'XM37'],
  ['NEC A700+ CRT', 'A700+'],
  ['Apple Multiple Scan 1705 monitor', 'Multiple Scan 1705'],
  ['Funai F3813 CRT TV', 'F3813'],
  ['Crosley television, model 10-401, 1950', '10-401'],
  ['Memorex 19" CRT TV with remote RC1910', null],
  ['Zenith CRT TV Chicago IL 60614', null],
  ['Zenith #B24 CRT TV', null],
  ['Sharp 120V CRT TV', null],
  ['Atari 1040ST monitor', null],
  ['Sony PVM 1995', null],
  ['Sony PVM-20 monitor', null],
  ['Sony PVM-14L2 or 20L2', null],
  ['Sony KV-13M42 and KV-20M42', null],
  ['CRT TV model F3813', null],
]) {
  test(`the new model number in "${title}" is ${expected}`, () => {
    assert.equal(readTitle(title).modelNumber, expected);
  });
}

test('a number without its prefix is not linked when two models share it', () => {
  const models = ['PVM-20L1', 'SSM-20L1'].map((modelNumber) => ({
    brand: 'Sony',
    modelNumber,
    type: 'broadcast',
  }));
  assert.equal(createTitleReader(models).readTitle('Sony 20L1 monitor').model, null);
});

test('a common number without its prefix needs a display noun', () => {
  assert.equal(createTitleReader(STARTER_MODELS).readTitle('Sony E200 Walkman').isSet, false);
});
