import { readdirSync } from 'node:fs';
import { isCountryCode } from '@scanline-scout/common/countries.js';
import { SHIPS_WORLDWIDE } from '@scanline-scout/common/enums.js';
import { MAX_PRICE_UNITS } from '@scanline-scout/common/limits.js';
import Joi from 'joi';
import { baseUrlSetting, textSetting } from '../core/settings.js';

const MAX_SHOP_COUNT = 50;
const MAX_LABEL_LENGTH = 30;
// A shop that took the name of an adapter's directory would take over its stored listings.
const RESERVED_NAMES = readdirSync(new URL('..', import.meta.url));

const countrySchema = textSetting
  .uppercase()
  .custom((code, helpers) =>
    isCountryCode(code) ? code : helpers.message('{#label} must be an ISO 3166 code such as GB'),
  );

const shopSchema = Joi.object({
  name: textSetting
    .lowercase()
    .pattern(/^[a-z0-9-]{1,40}$/)
    .message('{#label} must be up to 40 letters, digits or hyphens')
    .invalid(Joi.in('$usedNames'))
    .messages({ 'any.invalid': '{#label} is already that of another shop or marketplace' })
    .required(),
  label: textSetting.max(MAX_LABEL_LENGTH).required(),
  platform: textSetting.lowercase().valid('shopify', 'woocommerce').required(),
  url: baseUrlSetting.required(),
  collection: textSetting,
  location: Joi.object({
    country: countrySchema.required(),
    postalCode: textSetting,
    city: textSetting,
    region: textSetting,
  })
    .or('postalCode', 'city')
    .required(),
  currency: textSetting
    .uppercase()
    .valid(...Intl.supportedValuesOf('currency'))
    .messages({ 'any.only': '{#label} must be an ISO 4217 code such as USD' })
    .required(),
  shipsTo: Joi.array().items(countrySchema.allow(SHIPS_WORLDWIDE)).required(),
  shippingCost: Joi.number()
    .min(0)
    .max(MAX_PRICE_UNITS)
    .when('shipsTo', { is: Joi.array().length(0), then: Joi.forbidden() })
    .messages({ 'any.unknown': '{#label} is not allowed with an empty shipsTo' }),
}).label('the entry');

/** Returns the shops in the JSON `text`, or throws an Error that names each invalid entry. */
export function parseShopsFile(text) {
  // Trimming also removes the byte order mark that some editors write.
  const entries = JSON.parse(text.trim());
  if (!Array.isArray(entries) || entries.length > MAX_SHOP_COUNT) {
    throw new Error(`it must hold a JSON array of at most ${MAX_SHOP_COUNT} shops`);
  }
  const shops = [];
  const problems = [];
  for (const [index, entry] of entries.entries()) {
    const { value, error } = shopSchema.validate(entry, {
      abortEarly: false,
      context: { usedNames: [...RESERVED_NAMES, ...shops.map((shop) => shop.name)] },
      errors: { wrap: { label: false } },
    });
    if (error) {
      problems.push(`entry ${index + 1} (${entry?.name ?? 'no name'}): ${error.message}`);
    } else {
      shops.push(value);
    }
  }
  if (problems.length > 0) {
    throw new Error(problems.join('; '));
  }
  return shops;
}
