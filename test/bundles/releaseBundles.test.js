import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import {
  MODULES_DIRECTORY,
  REPOSITORY_DIRECTORY,
  runReactNativeCli,
} from '../support/reactNativeCli.js';

const API_URL = 'https://release.example';
const COMPILER_BY_HOST = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

const host = `${process.platform}-${process.arch}`;
const compilerOptions = { skip: !COMPILER_BY_HOST[host] && `hermesc is not published for ${host}` };
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'scanline-scout-bundles-'));
after(() => rmSync(outputDirectory, { recursive: true }));

function formatFileSize(filePath) {
  return `${(statSync(filePath).size / 1_000_000).toFixed(2)} MB`;
}

/** Returns the path of each bundled module, relative to the repository. */
function listBundledFiles(sourceMapPath) {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sources
    .filter((source) => path.isAbsolute(source))
    .map((source) => path.relative(REPOSITORY_DIRECTORY, source));
}

for (const platform of ['ios', 'android']) {
  describe(`the ${platform} release bundle`, () => {
    const bundlePath = path.join(outputDirectory, `${platform}.js`);
    const sourceMapPath = `${bundlePath}.map`;
    const bytecodePath = `${bundlePath}.hbc`;

    before(() => {
      const inputOptions = [`--platform=${platform}`, '--dev=false', '--entry-file=index.js'];
      const outputOptions = [
        `--bundle-output=${bundlePath}`,
        `--sourcemap-output=${sourceMapPath}`,
      ];
      runReactNativeCli(['bundle', ...inputOptions, ...outputOptions], { API_URL });
    });

    test('holds only app/, common/ and dependencies', () => {
      const directories = listBundledFiles(sourceMapPath).map((file) => file.split(path.sep)[0]);
      assert.deepEqual(new Set(directories), new Set(['app', 'common', 'node_modules']));
    });

    test("holds none of the preview's libraries", () => {
      const previewLibrary = /node_modules.(react-native-web|react-dom|leaflet|idb-keyval)[/\\]/;
      const files = listBundledFiles(sourceMapPath).filter((file) => previewLibrary.test(file));
      assert.deepEqual(files, []);
    });

    test('holds the configured API address', () => {
      assert.ok(readFileSync(bundlePath, 'utf8').includes(API_URL));
    });

    test('compiles to Hermes bytecode', compilerOptions, (context) => {
      const compilerPath = path.join(
        MODULES_DIRECTORY,
        'hermes-compiler/hermesc',
        COMPILER_BY_HOST[host],
      );
      const compilerArguments = ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath];
      const { status, stderr } = spawnSync(compilerPath, compilerArguments, { encoding: 'utf8' });

      assert.equal(status, 0, stderr);
      context.diagnostic(
        `${platform}: ${formatFileSize(bundlePath)} minified, ${formatFileSize(bytecodePath)} bytecode`,
      );
    });
  });
}
