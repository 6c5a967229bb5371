import assert from 'node:assert/strict';
import { existsSync, readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { APP_DIRECTORY } from '../../support/reactNativeCli.js';

const ANDROID_DIRECTORY = path.join(APP_DIRECTORY, 'android');
const MAIN_DIRECTORY = path.join(ANDROID_DIRECTORY, 'app/src/main');

function readMainFile(file) {
  return readFileSync(path.join(MAIN_DIRECTORY, file), 'utf8');
}

/** Returns the first group of each match, and fails when there is none. */
function listMatches(text, pattern) {
  const matches = [...text.matchAll(pattern)].map((match) => match[1]);
  assert.notEqual(matches.length, 0, `${pattern} has no match`);
  return matches;
}

const mainFiles = readdirSync(MAIN_DIRECTORY, { recursive: true });
const xmlFiles = mainFiles.filter((file) => file.endsWith('.xml'));
const kotlinFiles = mainFiles.filter((file) => file.endsWith('.kt'));
const xmlText = xmlFiles
  .map(readMainFile)
  .join('\n')
  .replace(/<!--.*?-->/gs, '');
const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
});
const { manifest } = parser.parse(readMainFile('AndroidManifest.xml'));
const { application } = manifest;

/** `reference` is like `color/brand` or `color.brand`. */
function isResourceDefined(reference) {
  const [type, name] = reference.split(/[/.]/);
  const isFileResource = mainFiles.some(
    (file) => file.startsWith(path.join('res', type)) && path.parse(file).name === name,
  );
  return isFileResource || xmlText.includes(`<${type} name="${name}"`);
}

test('every XML file is well-formed', () => {
  for (const file of xmlFiles) {
    assert.equal(XMLValidator.validate(readMainFile(file)), true, file);
  }
});

test('every resource that XML names exists', () => {
  // AppCompat supplies the abc_ resources.
  for (const reference of listMatches(xmlText, /[">]@(\w+\/(?!abc_)\w+)/g)) {
    assert.ok(isResourceDefined(reference), reference);
  }
});

test('every resource that Kotlin names exists', () => {
  const kotlinText = kotlinFiles.map(readMainFile).join('\n');
  for (const reference of listMatches(kotlinText, /\bR\.(\w+\.\w+)/g)) {
    assert.ok(isResourceDefined(reference), reference);
  }
});

test('every class in the manifest exists', () => {
  for (const { name } of [application, application.activity, application.service]) {
    const sourceFile = `${path.join('java/com/scanlinescout', ...name.split('.'))}.kt`;
    assert.ok(kotlinFiles.includes(sourceFile), sourceFile);
  }
});

for (const gradleFile of ['settings.gradle', 'app/build.gradle']) {
  test(`every path in ${gradleFile} exists`, () => {
    const gradlePath = path.join(ANDROID_DIRECTORY, gradleFile);
    const relativePaths = listMatches(readFileSync(gradlePath, 'utf8'), /["'](\.\.\/[^"']+)/g);
    for (const relativePath of relativePaths) {
      assert.ok(existsSync(path.join(path.dirname(gradlePath), relativePath)), relativePath);
    }
  });
}
