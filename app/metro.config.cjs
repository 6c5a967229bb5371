const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const settingsPath = path.join(__dirname, '.env');
const settingsText = existsSync(settingsPath) ? readFileSync(settingsPath, 'utf8') : '';

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // npm hoists dependencies, and the link to the common workspace, to the repository root.
  watchFolders: [path.resolve(__dirname, '..')],
  // Babel inlines API_URL, so a transform cached under other settings would keep the old address.
  cacheVersion: JSON.stringify([settingsText, process.env.API_URL]),
});
