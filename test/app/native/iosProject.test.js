import assert from 'node:assert/strict';
import { existsSync, readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { parse as parsePlist } from 'plist';
import sharp from 'sharp';
import xcode from 'xcode';
import { APP_DIRECTORY, MODULES_DIRECTORY } from '../../support/reactNativeCli.js';

const IOS_DIRECTORY = path.join(APP_DIRECTORY, 'ios');
const TARGET_DIRECTORY = path.join(IOS_DIRECTORY, 'ScanlineScout');
const ASSETS_DIRECTORY = path.join(TARGET_DIRECTORY, 'Images.xcassets');
const ICON_FONTS_DIRECTORY = path.join(MODULES_DIRECTORY, 'react-native-vector-icons/Fonts');

const projectPath = path.join(IOS_DIRECTORY, 'ScanlineScout.xcodeproj/project.pbxproj');
const { objects } = xcode.project(projectPath).parseSync().hash.project;
const infoPlist = parsePlist(readFileSync(path.join(TARGET_DIRECTORY, 'Info.plist'), 'utf8'));
const textFonts = readdirSync(path.join(APP_DIRECTORY, 'assets/fonts')).filter((fileName) =>
  fileName.endsWith('.ttf'),
);

// The parser keeps each object's comment as a string beside it, and keeps quotes.
function listObjects(type) {
  return Object.values(objects[type]).filter((value) => typeof value === 'object');
}

function removeQuotes(value = '') {
  return value.replaceAll('"', '');
}

function listPhaseFileNames(phaseType) {
  return listObjects(phaseType)[0].files.map(({ value }) => {
    const reference = objects.PBXFileReference[objects.PBXBuildFile[value].fileRef];
    return path.basename(removeQuotes(reference.path));
  });
}

function listGroupFilePaths(group) {
  return group.children
    .map(({ value }) => objects.PBXFileReference[value])
    .filter((reference) => reference?.sourceTree === '"<group>"')
    .map((reference) =>
      path.join(IOS_DIRECTORY, removeQuotes(group.path), removeQuotes(reference.path)),
    );
}

function assertPathsExist(filePaths) {
  assert.notEqual(filePaths.length, 0);
  assert.deepEqual(
    filePaths.filter((filePath) => !existsSync(filePath)),
    [],
  );
}

test('every id in the Xcode project names an object', () => {
  const definedIds = Object.values(objects).flatMap(Object.keys);
  const usedIds = readFileSync(projectPath, 'utf8').match(/\b[\dA-F]{24}\b/g);
  assert.deepEqual(
    usedIds.filter((id) => !definedIds.includes(id)),
    [],
  );
});

test('every file in the Xcode project exists, apart from those that CocoaPods writes', () => {
  const groups = listObjects('PBXGroup').filter((group) => group.path !== 'Pods');
  assertPathsExist(groups.flatMap(listGroupFilePaths));
});

test('the Info.plist and entitlements of each configuration exist', () => {
  const filePaths = listObjects('XCBuildConfiguration')
    .map((configuration) => configuration.buildSettings)
    .filter((settings) => settings.PRODUCT_NAME)
    .flatMap((settings) => [settings.INFOPLIST_FILE, settings.CODE_SIGN_ENTITLEMENTS]);
  assertPathsExist(filePaths.map((filePath) => path.join(IOS_DIRECTORY, filePath)));
});

test('every source file is compiled', () => {
  const sourceFiles = readdirSync(TARGET_DIRECTORY).filter((name) => /\.(swift|m)$/.test(name));
  assert.deepEqual(listPhaseFileNames('PBXSourcesBuildPhase').sort(), sourceFiles.sort());
});

test('every text font is copied into the app', () => {
  const resources = listPhaseFileNames('PBXResourcesBuildPhase');
  assert.deepEqual(resources.filter((name) => name.endsWith('.ttf')).sort(), textFonts.toSorted());
});

test('UIAppFonts lists every text font, and otherwise only icon fonts', () => {
  const iconFonts = readdirSync(ICON_FONTS_DIRECTORY);
  const otherFonts = infoPlist.UIAppFonts.filter((name) => !iconFonts.includes(name));
  assert.deepEqual(otherFonts.sort(), textFonts.toSorted());
});

test('every image in the asset catalog exists', () => {
  const assetSets = readdirSync(ASSETS_DIRECTORY).filter((name) => name.endsWith('set'));
  const imagePaths = assetSets.flatMap((assetSet) => {
    const setDirectory = path.join(ASSETS_DIRECTORY, assetSet);
    const { images = [] } = JSON.parse(readFileSync(path.join(setDirectory, 'Contents.json')));
    return images.map((image) => path.join(setDirectory, image.filename));
  });
  assertPathsExist(imagePaths);
});

test("the launch screen's color and image exist", () => {
  const { UIColorName, UIImageName } = infoPlist.UILaunchScreen;
  const assetSets = [`${UIColorName}.colorset`, `${UIImageName}.imageset`];
  assertPathsExist(assetSets.map((assetSet) => path.join(ASSETS_DIRECTORY, assetSet)));
});

test('the app icon is 1024 px square and opaque, as the App Store requires', async () => {
  const iconPath = path.join(ASSETS_DIRECTORY, 'AppIcon.appiconset/AppIcon.png');
  const { width, height, hasAlpha } = await sharp(iconPath).metadata();
  assert.deepEqual([width, height, hasAlpha], [1024, 1024, false]);
});

test('the scene manifest names a class that exists', () => {
  const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;
  const [{ UISceneDelegateClassName }] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  const className = UISceneDelegateClassName.split('.').at(-1);
  const source = readFileSync(path.join(TARGET_DIRECTORY, `${className}.swift`), 'utf8');
  assert.ok(source.includes(`class ${className}:`));
});
