import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { MODULES_DIRECTORY } from '../support/reactNativeCli.js';
import { buildReleaseBundle } from './buildReleaseBundle.js';
import { HERMES_BINARY_DIRECTORY, lowerToEs5 } from './hermes/hermesVm.js';
import { runHermesScenarios } from './hermes/scenarios.js';

const hermesOptions = {
  skip: !HERMES_BINARY_DIRECTORY && 'Hermes has no binaries for this machine',
};
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'scanline-scout-bundles-'));
after(() => rmSync(outputDirectory, { recursive: true }));

for (const platform of ['ios', 'android']) {
  describe(`the ${platform} release bundle`, () => {
    let bundle;
    before(() => {
      bundle = buildReleaseBundle(platform, outputDirectory);
    });

    test('holds only app/, common/ and dependencies', () => {
      const directories = bundle.files.map((file) => file.split(path.sep)[0]);
      assert.deepEqual(new Set(directories), new Set(['app', 'common', 'node_modules']));
    });

    test("holds none of the preview's libraries", () => {
      const previewLibrary = /node_modules.(react-native-web|react-dom|leaflet|idb-keyval)[/\\]/;
      const files = bundle.files.filter((file) => previewLibrary.test(file));
      assert.deepEqual(files, []);
    });

    test('compiles to Hermes bytecode', hermesOptions, (context) => {
      const compilerDirectory = path.join(MODULES_DIRECTORY, 'hermes-compiler/hermesc');
      const bytecodePath = `${bundle.bundlePath}.hbc`;
      const { status, stderr } = spawnSync(
        path.join(compilerDirectory, HERMES_BINARY_DIRECTORY, 'hermesc'),
        ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundle.bundlePath],
        { encoding: 'utf8' },
      );

      assert.equal(status, 0, stderr);
      context.diagnostic(`${platform}: ${(statSync(bytecodePath).size / 1_000_000).toFixed(2)} MB`);
    });

    test('runs on Hermes', hermesOptions, (context) => {
      const es5Source = lowerToEs5(readFileSync(bundle.bundlePath, 'utf8'));
      return runHermesScenarios(context, { ...bundle, es5Source });
    });
  });
}
