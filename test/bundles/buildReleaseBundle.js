import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { REPOSITORY_DIRECTORY, runReactNativeCli } from '../support/reactNativeCli.js';

const API_URL = 'https://release.example';

/** Bundles the app as a release build does. With Hermes, that build does not minify. */
export function buildReleaseBundle(platform, outputDirectory) {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  runReactNativeCli(
    [
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
    ],
    { API_URL },
  );

  const files = JSON.parse(readFileSync(sourceMapPath, 'utf8'))
    .sources.filter((source) => path.isAbsolute(source))
    .map((source) => path.relative(REPOSITORY_DIRECTORY, source));

  /** Metro numbers the modules in their bundled order, from the entry file. */
  function getModuleId(file) {
    const index = files.indexOf(path.normalize(file));
    assert.notEqual(index, -1, `${file} is not in the bundle`);
    return index - files.indexOf(path.normalize('app/index.js'));
  }

  return { platform, apiUrl: API_URL, bundlePath, files, getModuleId };
}
