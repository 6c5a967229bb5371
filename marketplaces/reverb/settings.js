import {
  baseUrlSetting,
  createListSetting,
  parseSettings,
  secretSetting,
  textSetting,
} from '../core/settings.js';

// "pvm" alone matches Peavey microphones, and "tube tv" matches TV-front tube amplifiers.
const DEFAULT_QUERIES = [
  'crt',
  'trinitron',
  'sony pvm',
  'sony bvm',
  'television',
  'atari monitor',
  'commodore monitor',
];

export function readSettings(environment) {
  const settings = parseSettings(environment, {
    REVERB_BASE_URL: baseUrlSetting.default('https://api.reverb.com/api'),
    REVERB_TOKEN: secretSetting,
    REVERB_DISPLAY_CURRENCY: textSetting
      .uppercase()
      .pattern(/^[A-Z]{3}$/, 'ISO 4217 code')
      .default('USD'),
    REVERB_QUERIES: createListSetting({ separator: ',', maxCount: 30 }).default(DEFAULT_QUERIES),
  });
  return {
    baseUrl: settings.REVERB_BASE_URL,
    token: settings.REVERB_TOKEN,
    displayCurrency: settings.REVERB_DISPLAY_CURRENCY,
    queries: settings.REVERB_QUERIES,
  };
}
