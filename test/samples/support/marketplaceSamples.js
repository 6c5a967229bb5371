import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createJsonHandler } from '../../marketplaces/support/localServer.js';
import { createContext, startAdapter } from '../../marketplaces/support/startAdapter.js';

const MARKETPLACES_DIRECTORY = path.join(process.env.SAMPLES_DIR, 'marketplaces');

export function readSample(samplePath) {
  return JSON.parse(readFileSync(path.join(MARKETPLACES_DIRECTORY, samplePath), 'utf8'));
}

export function readTitleSamples() {
  return ['titles.jsonl', 'titles-2.jsonl'].flatMap((fileName) =>
    readFileSync(path.join(process.env.SAMPLES_DIR, 'titles', fileName), 'utf8')
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  );
}

/** Returns titles that plainly name a CRT monitor, so that a replay does not test title rules. */
export function readCrtTitles() {
  return readTitleSamples()
    .filter(({ isSet, title }) => isSet && /" CRT monitor$/i.test(title))
    .map(({ title }) => title);
}

export function listSamplePaths(marketplace, fileNamePattern) {
  const samplePaths = readdirSync(path.join(MARKETPLACES_DIRECTORY, marketplace), {
    recursive: true,
  })
    .filter((filePath) => fileNamePattern.test(path.basename(filePath)))
    .map((filePath) => path.join(marketplace, filePath));
  assert.ok(samplePaths.length > 0, `No ${marketplace} sample matches ${fileNamePattern}`);
  return samplePaths.sort();
}

/** `body` must hold no paging link, so that no test is handed a live marketplace's address. */
export async function fetchSampleListings(t, fixture, body, environment) {
  const { adapter } = await startAdapter(t, fixture, createJsonHandler(body), { environment });
  return adapter.fetchListings(createContext());
}

export async function fetchSampleDetail(t, fixture, samplePath) {
  const { adapter } = await startAdapter(t, fixture, createJsonHandler(readSample(samplePath)));
  return adapter.fetchDetail('1', createContext());
}
