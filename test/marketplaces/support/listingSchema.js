import { CONDITIONS } from '@scanline-scout/common/enums.js';
import Joi from 'joi';

const nullableText = Joi.string().allow(null);
const nullableCount = Joi.number().integer().min(0).allow(null);
const nullableTimestamp = Joi.string()
  .pattern(/^[\d+-]+T[\d:]{8}\.\d{3}Z$/)
  .allow(null);
const coordinate = Joi.number().unsafe();

const rejectedListingSchema = Joi.object({ externalId: nullableText.required() });
const normalizedListingSchema = Joi.object({
  externalId: Joi.string().required(),
  externalUrl: nullableText.required(),
  title: Joi.string().required(),
  priceCents: nullableCount.required(),
  currency: nullableText.required(),
  sellerCurrency: Joi.string(),
  shippingCents: nullableCount,
  condition: Joi.valid(...CONDITIONS, null),
  photos: Joi.array().items(Joi.string()).required(),
  thumbnailUrl: nullableText,
  location: Joi.object({
    country: Joi.string().required(),
    postalCode: nullableText,
    city: nullableText,
    region: nullableText,
    lat: coordinate,
    lng: coordinate,
  })
    .allow(null)
    .required(),
  shipsTo: Joi.array()
    .items(Joi.string().pattern(/^([A-Z]{2}|\*)$/))
    .unique()
    .allow(null)
    .required(),
  auctionEndsAt: nullableTimestamp.required(),
  endsOnDateOnly: Joi.boolean(),
  bidCount: nullableCount,
  listedAt: nullableTimestamp,
  originListedAt: nullableTimestamp,
  isRepost: Joi.valid(true),
  variationId: Joi.string(),
  state: Joi.valid('live', 'sold', 'ended'),
});

/** Asserts that `listing` has the adapter interface's fields and types, and no other field. */
export function assertListingShape(listing) {
  const schema = 'title' in listing ? normalizedListingSchema : rejectedListingSchema;
  Joi.assert(listing, schema, { convert: false });
}
