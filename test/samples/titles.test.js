import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { groupByKey } from '../../server/src/groupByKey.js';
import { getBrandKey, getModelKey } from '../../server/src/models/modelRules.js';
import { parseModelCsv } from '../../server/src/models/parseModelCsv.js';
import { listModelNames } from '../../server/src/titles/modelIndex.js';
import { getNameKey } from '../../server/src/titles/nameKey.js';
import { createTitleReader } from '../../server/src/titles/titleReader.js';
import { STARTER_MODELS } from '../server/titles/support.js';

const TARGETS = { precision: 0.95, recall: 0.9, brand: 0.9, type: 0.9, links: 0.98 };
// The other sources are shop and barcode directories and Usenet subjects.
const MARKETPLACE_SOURCES = [
  'gpu-watch',
  'alaska-monitor',
  'craigslist-bargain',
  'lab-materials-list',
];

function readSample(relativePath) {
  return readFileSync(path.join(process.env.SAMPLES_DIR, relativePath), 'utf8');
}

/** Do not print held-out titles or write rules from them: their score would stop meaning anything. */
function isHeldOut({ title }) {
  return createHash('sha256').update(title).digest()[0] % 3 === 0;
}

const modelsByKey = new Map(
  [...parseModelCsv(readSample('catalog/models.csv')).models, ...STARTER_MODELS].map((model) => [
    getModelKey(model),
    model,
  ]),
);
const { readTitle } = createTitleReader([...modelsByKey.values()]);
const samples = readSample('titles/titles.jsonl')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line))
  .map((sample) => ({ ...sample, reading: readTitle(sample.title) }));

function isLinkCorrect({ modelNumber, reading }) {
  const expectedKeys = listModelNames(modelNumber ?? '').map(getNameKey);
  return listModelNames(reading.model.modelNumber).some((name) =>
    expectedKeys.includes(getNameKey(name)),
  );
}

function countCorrect(subset, isCorrect) {
  return { correctCount: subset.filter(isCorrect).length, totalCount: subset.length };
}

function scoreSamples(subset) {
  const sets = subset.filter((sample) => sample.isSet);
  const accepted = subset.filter((sample) => sample.reading.isSet);
  return {
    precision: countCorrect(accepted, (sample) => sample.isSet),
    recall: countCorrect(sets, (sample) => sample.reading.isSet),
    brand: countCorrect(
      sets,
      ({ brand, reading }) => getBrandKey(brand ?? '') === getBrandKey(reading.brand ?? ''),
    ),
    type: countCorrect(sets, ({ type, reading }) => type === reading.type),
    links: countCorrect(
      accepted.filter((sample) => sample.reading.model),
      isLinkCorrect,
    ),
  };
}

function formatScores(name, subset) {
  const cells = Object.entries(scoreSamples(subset)).map(([metric, { correctCount, totalCount }]) =>
    `${metric} ${correctCount}/${totalCount}`.padEnd(18),
  );
  return `${name.padEnd(20)}${String(subset.length).padStart(4)} titles  ${cells.join('')}`;
}

const SAMPLES_BY_PART = {
  development: samples.filter((sample) => !isHeldOut(sample)),
  'held-out': samples.filter(isHeldOut),
};

for (const [part, partSamples] of Object.entries(SAMPLES_BY_PART)) {
  test(`marketplace titles of the ${part} part meet the accuracy targets`, (context) => {
    const marketplaceSamples = partSamples.filter(({ source }) =>
      MARKETPLACE_SOURCES.includes(source),
    );
    for (const [source, sourceSamples] of groupByKey(partSamples, (sample) => sample.source)) {
      context.diagnostic(formatScores(source, sourceSamples));
    }
    context.diagnostic(formatScores('all marketplaces', marketplaceSamples));
    context.diagnostic(formatScores('all sources', partSamples));

    for (const [metric, score] of Object.entries(scoreSamples(marketplaceSamples))) {
      const ratio = score.correctCount / score.totalCount;
      assert.ok(ratio >= TARGETS[metric], `${metric} is ${ratio}, below ${TARGETS[metric]}`);
    }
  });
}
