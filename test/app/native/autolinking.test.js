import assert from 'node:assert/strict';
import { existsSync, readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import {
  APP_DIRECTORY,
  MODULES_DIRECTORY,
  runReactNativeCli,
} from '../../support/reactNativeCli.js';

const IOS_ONLY_MODULE = '@react-native-community/push-notification-ios';

function hasPodspec(moduleName) {
  const fileNames = readdirSync(path.join(MODULES_DIRECTORY, moduleName));
  return fileNames.some((fileName) => fileName.endsWith('.podspec'));
}

const appPackage = JSON.parse(readFileSync(path.join(APP_DIRECTORY, 'package.json')));
const nativeModules = Object.keys(appPackage.dependencies)
  .sort()
  .filter((moduleName) => moduleName !== 'react-native' && hasPodspec(moduleName));
const { dependencies } = JSON.parse(runReactNativeCli(['config']));

function listLinkedModules(platform) {
  return Object.keys(dependencies)
    .filter((name) => dependencies[name].platforms[platform])
    .sort();
}

test('autolinking finds every native module for iOS', () => {
  assert.deepEqual(listLinkedModules('ios'), nativeModules);
});

test('autolinking finds every native module for Android', () => {
  const expected = nativeModules.filter((name) => name !== IOS_ONLY_MODULE);
  assert.deepEqual(listLinkedModules('android'), expected);
});

test('Crashlytics uploads iOS symbols only when there is a Firebase plist', () => {
  const hasFirebasePlist = existsSync(path.join(APP_DIRECTORY, 'ios/GoogleService-Info.plist'));
  const { scriptPhases } = dependencies['@react-native-firebase/crashlytics'].platforms.ios;
  assert.equal(scriptPhases.length, hasFirebasePlist ? 1 : 0);
});
