import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import-x';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import { COMPONENT_LAYERS, SERVER_LAYERS } from './eslint.layers.js';

const TOOLING_DIRECTORIES = ['dev', 'test', 'bench'];
const HERMES_MESSAGE = 'Hermes does not implement this API.';
const DEVICE_PATTERN = {
  regex: '^@env$|^\\.\\.?/(.*/)?device/',
  message: 'Only index.js may import this.',
};

function forbidImports(workspaces, extraPatterns = []) {
  const directories = [...workspaces, ...TOOLING_DIRECTORIES].join('|');
  const layerPattern = {
    regex: `^((\\.\\./)+|@scanline-scout/)(${directories})(/|$)`,
    message: 'Product code may import only its own workspace and common.',
  };
  return { 'no-restricted-imports': ['error', { patterns: [layerPattern, ...extraPatterns] }] };
}

const forbidServerImports = (pattern) => forbidImports(['app', 'marketplaces'], [pattern]);
const forbidAppImports = (pattern) =>
  forbidImports(['server', 'marketplaces'], [DEVICE_PATTERN, pattern]);

/** Returns a configuration for each folder in `directory` that allows only the `layers` below it. */
function buildLayerConfigs(directory, layers, buildRules) {
  const folders = readdirSync(new URL(directory, import.meta.url), { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => entry.name);
  return folders.map((folder) => {
    const rowIndex = layers.findIndex((row) => row.includes(folder));
    const lowerFolders = rowIndex === -1 ? [] : layers.slice(rowIndex + 1).flat();
    const forbiddenFolders = folders.filter(
      (other) => other !== folder && !lowerFolders.includes(other),
    );
    return {
      files: [`${directory}/${folder}/**`],
      rules: buildRules({
        regex: `^(\\.\\./)+(${forbiddenFolders.join('|')})/`,
        message: `${folder} may import only from the rows below it in eslint.layers.js.`,
      }),
    };
  });
}

export default [
  { ignores: ['app/android/', 'app/ios/', 'dev/.data/'] },
  js.configs.recommended,
  {
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    plugins: { 'import-x': importPlugin, react, 'react-hooks': reactHooks },
    settings: { react: { version: 'detect' }, 'import-x/ignore': ['node_modules'] },
    rules: {
      curly: 'error',
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
      'import-x/default': 'error',
      'import-x/named': 'error',
      'import-x/no-duplicates': 'error',
      'react/jsx-key': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
      'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  { ignores: ['app/**/*.js', 'common/**'], languageOptions: { globals: globals.node } },
  {
    files: ['dev/preview/**', 'test/acceptance/**', 'bench/app/**'],
    languageOptions: { globals: globals.browser },
  },
  { files: ['test/app/**'], languageOptions: { globals: globals.jest } },
  { files: ['server/**'], rules: forbidImports(['app', 'marketplaces']) },
  { files: ['marketplaces/**'], rules: forbidImports(['app', 'server']) },
  { files: ['common/**'], rules: forbidImports(['app', 'server', 'marketplaces']) },
  { files: ['app/**'], rules: forbidImports(['server', 'marketplaces']) },
  {
    files: ['app/**/*.js'],
    ignores: ['app/index.js', 'app/device/**'],
    rules: forbidImports(['server', 'marketplaces'], [DEVICE_PATTERN]),
  },
  {
    files: ['app/{constants,context,hooks,service,store,utils}/**'],
    rules: forbidAppImports({
      regex: '/components/(?!ui/)',
      message: 'Shared code may not import a feature folder.',
    }),
  },
  ...buildLayerConfigs('server/src', SERVER_LAYERS, forbidServerImports),
  ...buildLayerConfigs('app/components', COMPONENT_LAYERS, forbidAppImports),
  {
    files: ['app/**/*.js', 'common/**'],
    languageOptions: {
      globals: { ...globals['shared-node-browser'], requestAnimationFrame: 'readonly' },
    },
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['TextDecoder', 'structuredClone', 'crypto'].map((name) => ({
          name,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        ...['DisplayNames', 'ListFormat', 'PluralRules', 'RelativeTimeFormat'].map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
      ],
    },
  },
];
