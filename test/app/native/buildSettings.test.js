import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { test } from 'node:test';
import { APP_DIRECTORY } from '../../support/reactNativeCli.js';

// Set variables take precedence over a developer's own app/.env, even when empty.
const BASE_ENVIRONMENT = {
  API_URL: 'https://scout.example',
  APP_ID: '',
  APPLE_TEAM_ID: '',
  GOOGLE_MAPS_API_KEY: '',
};

function runSettingsScript(environment, ...scriptArguments) {
  const scriptPath = path.join(APP_DIRECTORY, 'printBuildSettings.cjs');
  return spawnSync(process.execPath, [scriptPath, ...scriptArguments], {
    env: { ...BASE_ENVIRONMENT, ...environment },
    encoding: 'utf8',
  });
}

function assertRefused({ status, stderr }, messagePattern) {
  assert.equal(status, 1);
  assert.match(stderr, messagePattern);
}

test('the domain of links and passkeys is the host of API_URL', () => {
  const { stdout } = runSettingsScript({ API_URL: 'https://Scout.Example:8443/' });
  assert.equal(JSON.parse(stdout).domain, 'scout.example');
});

test('a build without API_URL is refused', () => {
  assertRefused(runSettingsScript({ API_URL: '' }), /"API_URL" is required/);
});

test('a debug build may use http', () => {
  assert.equal(runSettingsScript({ API_URL: 'http://localhost:3000' }).status, 0);
});

test('a release build requires https', () => {
  const result = runSettingsScript({ API_URL: 'http://scout.example' }, '--release', 'ios');
  assertRefused(result, /"API_URL" must .* https/);
});

test('an Android release build requires a maps key', () => {
  assertRefused(runSettingsScript({}, '--release', 'android'), /"GOOGLE_MAPS_API_KEY" is required/);
});

test('an iOS release build requires no maps key', () => {
  assert.equal(runSettingsScript({}, '--release', 'ios').status, 0);
});
