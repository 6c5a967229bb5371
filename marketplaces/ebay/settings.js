import Joi from 'joi';
import {
  baseUrlSetting,
  createListSetting,
  parseSettings,
  secretSetting,
  textSetting,
  urlSetting,
} from '../core/settings.js';
import { MAX_QUERY_LENGTH, US_SEARCHES } from './searches.js';

// eBay treats an unknown marketplace id as EBAY_US without an error.
const SITE_COUNTRIES = 'AT AU BE CA CH DE ES FR GB HK IE IT NL PL SG US'.split(' ');
const MARKETPLACE_IDS = SITE_COUNTRIES.map((country) => `EBAY_${country}`);

function parseSearch(text) {
  const [, categoryId, query = ''] = /^(\d+)\s*(?:=\s*([^*]*))?$/.exec(text) ?? [];
  return categoryId && query.length <= MAX_QUERY_LENGTH ? { categoryId, query } : null;
}

function getWebhookSettings(settings) {
  if (!settings.EBAY_VERIFICATION_TOKEN) {
    return null;
  }
  if (!settings.EBAY_WEBHOOK_URL && !settings.PUBLIC_URL) {
    throw new Error('EBAY_VERIFICATION_TOKEN requires PUBLIC_URL or EBAY_WEBHOOK_URL');
  }
  return {
    verificationToken: settings.EBAY_VERIFICATION_TOKEN,
    endpointUrl: settings.EBAY_WEBHOOK_URL ?? `${settings.PUBLIC_URL}/webhooks/ebay`,
  };
}

export function readSettings(environment) {
  const settings = parseSettings(environment, {
    EBAY_BASE_URL: baseUrlSetting.default('https://api.ebay.com'),
    EBAY_CLIENT_ID: secretSetting.required(),
    EBAY_CLIENT_SECRET: secretSetting.required(),
    EBAY_MARKETPLACE_ID: textSetting
      .uppercase()
      .valid(...MARKETPLACE_IDS)
      .default('EBAY_US'),
    // Category ids differ between sites, so only EBAY_US has default searches.
    EBAY_SEARCHES: createListSetting({
      separator: ';',
      maxCount: 30,
      example: '11071=(crt, trinitron); 21517=sony pvm; 73374',
      parseEntry: parseSearch,
    }).when('EBAY_MARKETPLACE_ID', { not: 'EBAY_US', then: Joi.required() }),
    EBAY_VERIFICATION_TOKEN: textSetting
      .pattern(/^[\w-]{32,80}$/)
      .message('{#label} must be 32 to 80 letters, digits, underscores or hyphens'),
    EBAY_WEBHOOK_URL: urlSetting,
    PUBLIC_URL: baseUrlSetting,
  });
  return {
    baseUrl: settings.EBAY_BASE_URL,
    clientId: settings.EBAY_CLIENT_ID,
    clientSecret: settings.EBAY_CLIENT_SECRET,
    marketplaceId: settings.EBAY_MARKETPLACE_ID,
    siteCountry: settings.EBAY_MARKETPLACE_ID.replace('EBAY_', ''),
    searches: settings.EBAY_SEARCHES ?? US_SEARCHES,
    webhook: getWebhookSettings(settings),
  };
}
