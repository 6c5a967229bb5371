import { Joi, countryField, createPostalCodeField } from './fields.js';
import { FILTERS } from './filters.js';

const { lat, lng, locality } = FILTERS.distance.fields;

/** A profile's home: a country, with a postal code or a position and the name of its town. */
export const homeLocationSchema = Joi.object({
  homeCountry: countryField.required(),
  homePostalCode: createPostalCodeField('homeCountry').empty(['', null]),
  homeLat: lat.empty(null),
  homeLng: lng.empty(null),
  homeLocality: locality.empty(['', null]),
})
  .and('homeLat', 'homeLng')
  .oxor('homePostalCode', 'homeLat')
  .messages({
    'object.and': 'Give both a latitude and a longitude.',
    'object.oxor': 'Give a postal code or a position, but not both.',
  });

/** The values are checked by `homeLocationSchema`, once the stored country is known. */
export const homeChangesSchema = Joi.object({
  homeCountry: countryField,
  homePostalCode: Joi.any(),
  homeLat: Joi.any(),
  homeLng: Joi.any(),
  homeLocality: Joi.any(),
});
