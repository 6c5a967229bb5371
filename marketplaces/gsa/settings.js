import { baseUrlSetting, parseSettings, secretSetting } from '../core/settings.js';

export function readSettings(environment) {
  const settings = parseSettings(environment, {
    GSA_BASE_URL: baseUrlSetting.default('https://api.gsa.gov/assets/gsaauctions/v2'),
    GSA_API_KEY: secretSetting.required().invalid('DEMO_KEY').messages({
      'any.invalid': '{#label} must not be DEMO_KEY: its 50 daily requests do not cover 96 cycles',
    }),
  });
  return { baseUrl: settings.GSA_BASE_URL, apiKey: settings.GSA_API_KEY };
}
