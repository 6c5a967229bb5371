import { DEFAULT_COUNTRY } from '@scanline-scout/common/countries.js';
import { MAX_QUERY_LENGTH } from '@scanline-scout/common/limits.js';
import {
  Joi,
  countryField,
  createPostalCodeField,
  latitudeField,
  longitudeField,
  singleLineTextField,
} from '@scanline-scout/common/schemas/fields.js';
import { createNotFoundError } from '../http/apiError.js';
import { findNearestPlace, resolvePostalCode, resolveTown, suggestTowns } from './placeLookup.js';
import { hasPostalCodes } from './placeQueries.js';

const country = countryField.empty('').default(DEFAULT_COUNTRY);

const postalCodeQuerySchema = Joi.object({
  country,
  postalCode: createPostalCodeField().required(),
});
const pointQuerySchema = Joi.object({
  lat: latitudeField.required(),
  lng: longitudeField.required(),
});
const townField = singleLineTextField.max(MAX_QUERY_LENGTH).label('Town');
const suggestionQuerySchema = Joi.object({ country, query: townField.allow('').default('') });
const townQuerySchema = Joi.object({ country, place: townField.required() });

export function registerPlaceRoutes(app, { database }) {
  const config = { access: 'public' };

  app.get(
    '/places',
    { config, schema: { querystring: suggestionQuerySchema } },
    async (request) => ({
      items: await suggestTowns(database, request.query),
      nextPage: null,
      hasPostalCodes: await hasPostalCodes(database, request.query.country),
    }),
  );

  app.get('/places/town', { config, schema: { querystring: townQuerySchema } }, (request) =>
    resolveTown(database, request.query),
  );

  app.get(
    '/places/postal-code',
    { config, schema: { querystring: postalCodeQuerySchema } },
    (request) => resolvePostalCode(database, request.query),
  );

  app.get(
    '/places/nearest',
    { config, schema: { querystring: pointQuerySchema } },
    async (request) => {
      const place = await findNearestPlace(database, request.query);
      if (!place) {
        throw createNotFoundError('place');
      }
      return place;
    },
  );
}
