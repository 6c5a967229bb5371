import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { decodeModelNumber } from '@scanline-scout/common/modelNumbers/decodeModelNumber.js';
import { getNameKey } from '@scanline-scout/common/modelNumbers/nameKey.js';
import { groupByKey } from '../../server/src/groupByKey.js';
import { parseModelCsv } from '../../server/src/models/parseModelCsv.js';
import { listModelNames } from '../../server/src/titles/modelIndex.js';
import { getBrandKey } from '../../server/src/titles/modelKey.js';
import { createTitleReader } from '../../server/src/titles/titleReader.js';
import { STARTER_MODELS } from '../server/titles/support.js';

const MINIMUM_SCORES = {
  precision: 0.97,
  recall: 0.97,
  linked: 0.7,
  correctLinks: 0.97,
  // Also counts a link as wrong on a look-alike, or on a set whose label names no model.
  correctLinksOfAllTitles: 0.95,
  sizes: 0.9,
  brand: 0.9,
  type: 0.9,
};
const FIRST_RECENT_YEAR = 2022;

function readSample(relativePath) {
  return readFileSync(path.join(process.env.SAMPLES_DIR, relativePath), 'utf8');
}

/** Do not print held-out titles or write rules from them: their score would stop meaning anything. */
function isHeldOut({ title }) {
  return createHash('sha256').update(title).digest()[0] % 3 === 0;
}

const { readTitle } = createTitleReader(STARTER_MODELS);
const samples = ['titles.jsonl', 'titles-2.jsonl'].flatMap((fileName) =>
  readSample(`titles/${fileName}`)
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line))
    .map((sample) => ({ ...sample, fileName, reading: readTitle(sample.title) })),
);

/** A number that the catalog lacks links the set to a new, unconfirmed model. */
function getLinkedNumber({ reading }) {
  return reading.isSet ? (reading.model?.modelNumber ?? reading.modelNumber) : null;
}

function isNameOf(name, modelNumber) {
  return listModelNames(modelNumber).map(getNameKey).includes(getNameKey(name));
}

function isLinkCorrect(sample) {
  const [actual, expected] = [getLinkedNumber(sample), sample.modelNumber ?? ''];
  return isNameOf(actual, expected) || isNameOf(expected, actual);
}

function countCorrect(subset, isCorrect) {
  return { correctCount: subset.filter(isCorrect).length, totalCount: subset.length };
}

function scoreSamples(subset) {
  const sets = subset.filter((sample) => sample.isSet);
  const listLabelled = (label) => sets.filter((sample) => sample[label]);
  return {
    precision: countCorrect(
      subset.filter((sample) => sample.reading.isSet),
      (sample) => sample.isSet,
    ),
    recall: countCorrect(sets, (sample) => sample.reading.isSet),
    linked: countCorrect(listLabelled('modelNumber'), getLinkedNumber),
    correctLinks: countCorrect(listLabelled('modelNumber').filter(getLinkedNumber), isLinkCorrect),
    correctLinksOfAllTitles: countCorrect(subset.filter(getLinkedNumber), isLinkCorrect),
    sizes: countCorrect(
      listLabelled('screenSizeIn'),
      ({ screenSizeIn, reading }) => screenSizeIn === reading.facts.screenSizeIn,
    ),
    brand: countCorrect(
      sets,
      ({ brand, reading }) => getBrandKey(brand ?? '') === getBrandKey(reading.brand ?? ''),
    ),
    type: countCorrect(listLabelled('type'), ({ type, reading }) => type === reading.type),
    condition: countCorrect(
      listLabelled('condition'),
      ({ condition, reading }) => condition === reading.facts.condition,
    ),
  };
}

function formatScores(name, subset) {
  const cells = Object.entries(scoreSamples(subset)).map(
    ([metric, { correctCount, totalCount }]) => `${metric} ${correctCount}/${totalCount}`,
  );
  return `${name}: ${subset.length} titles, ${cells.join(', ')}`;
}

for (const [part, partSamples] of [
  ['development', samples.filter((sample) => !isHeldOut(sample))],
  ['held-out', samples.filter(isHeldOut)],
]) {
  test(`titles of the ${part} part reach their minimum scores`, (context) => {
    for (const [fileName, fileSamples] of groupByKey(partSamples, (sample) => sample.fileName)) {
      context.diagnostic(formatScores(fileName, fileSamples));
    }
    const recentSamples = partSamples.filter(
      ({ lang, year }) => lang === 'en' && year >= FIRST_RECENT_YEAR,
    );
    context.diagnostic(formatScores('recent English', recentSamples));
    context.diagnostic(formatScores('all', partSamples));

    const scores = scoreSamples(partSamples);
    for (const [metric, minimum] of Object.entries(MINIMUM_SCORES)) {
      const ratio = scores[metric].correctCount / scores[metric].totalCount;
      assert.ok(ratio >= minimum, `${metric} is ${ratio}, below ${minimum}`);
    }
  });
}

test('decoded sizes agree with the sample catalog', (context) => {
  // The sample gives the viewable diagonal, and a number gives the tube's.
  const maxDifferenceIn = 2;
  const { models } = parseModelCsv(readSample('catalog/models.csv'));
  const decodedModels = models.filter(decodeModelNumber);
  const comparisons = decodedModels
    .map((model) => ({ ...model, decodedSizeIn: decodeModelNumber(model).screenSizeIn }))
    .filter((model) => model.screenSizeIn && model.decodedSizeIn);

  context.diagnostic(
    `${decodedModels.length}/${models.length} decoded, ${comparisons.length} sizes compared`,
  );
  assert.ok(comparisons.length > 500);
  assert.deepEqual(
    comparisons.filter(
      (model) => Math.abs(model.screenSizeIn - model.decodedSizeIn) > maxDifferenceIn,
    ),
    [],
  );
});

test('decoded scan types agree with the scan rates of the Orlandu Registry', () => {
  const { models } = JSON.parse(readSample('catalog/orlandu-registry-models.json'));
  const ratedModels = models.filter((model) => model.specs?.scan);

  assert.ok(ratedModels.length > 10);
  for (const { variants, specs } of ratedModels) {
    const expected = specs.scan.startsWith('Multiformat') ? 'multiformat' : '15khz';
    for (const modelNumber of variants) {
      assert.equal(decodeModelNumber({ modelNumber }).scanType, expected, modelNumber);
    }
  }
});
