// Prints the settings of a native build as JSON, so that Gradle, CocoaPods and Xcode share one
// parser and one set of checks. `--release ios|android` adds the checks of a release build.
const { existsSync } = require('node:fs');
const path = require('node:path');
const { parseArgs } = require('node:util');
const Joi = require('joi');
const { version } = require('./package.json');

const SETTINGS_PATH = path.join(__dirname, '.env');

function createSettingsSchema(releasePlatform) {
  const optionalText = Joi.string().empty('');
  return Joi.object({
    API_URL: optionalText
      .uri({ scheme: releasePlatform ? ['https'] : ['http', 'https'] })
      .required(),
    // The Maps SDK crashes without a key, and only shows a blank map with a wrong one.
    GOOGLE_MAPS_API_KEY:
      releasePlatform === 'android' ? optionalText.required() : optionalText.default('unset'),
    APPLE_TEAM_ID: optionalText.default(''),
    APP_ID: optionalText.default('com.scanlinescout'),
  });
}

if (existsSync(SETTINGS_PATH)) {
  process.loadEnvFile(SETTINGS_PATH);
}
const { release } = parseArgs({ options: { release: { type: 'string' } } }).values;
const { value: variables, error } = createSettingsSchema(release).validate(
  { ...process.env },
  { abortEarly: false, stripUnknown: true },
);
if (error) {
  console.error(`error: Invalid app/.env: ${error.message}. See app/.env.example.`);
  process.exit(1);
}

console.log(
  JSON.stringify({
    apiUrl: variables.API_URL,
    appId: variables.APP_ID,
    appleTeamId: variables.APPLE_TEAM_ID,
    domain: new URL(variables.API_URL).hostname,
    googleMapsApiKey: variables.GOOGLE_MAPS_API_KEY,
    version,
  }),
);
