import { roundCoordinates } from '@scanline-scout/common/distance.js';
import { homeLocationSchema } from '@scanline-scout/common/schemas/home.js';
import { ApiError, createFieldError, createUnauthorizedError } from '../http/apiError.js';
import { compileValidator } from '../http/validation.js';
import { resolvePostalCode } from '../places/placeLookup.js';
import { findProfile, updateHomeLocation } from './userQueries.js';

const NO_HOME_PLACE = { homePostalCode: null, homeLat: null, homeLng: null, homeLocality: null };

const validateHomeLocation = compileValidator(homeLocationSchema);

/** Throws a 401 when the account was deleted during the request. */
export async function readProfile(database, userId) {
  const profile = await findProfile(database, userId);
  if (!profile) {
    throw createUnauthorizedError();
  }
  return profile;
}

async function assertPostalCodeExists(database, { homeCountry, homePostalCode }) {
  try {
    await resolvePostalCode(database, { postalCode: homePostalCode, country: homeCountry });
  } catch (error) {
    throw error instanceof ApiError
      ? createFieldError('homePostalCode', error.message, error.code)
      : error;
  }
}

function getHomePlace({ homePostalCode = null, homeLat, homeLng, homeLocality = null }) {
  if (homeLat === undefined) {
    return { ...NO_HOME_PLACE, homePostalCode };
  }
  const { lat, lng } = roundCoordinates({ lat: homeLat, lng: homeLng });
  return { ...NO_HOME_PLACE, homeLat: lat, homeLng: lng, homeLocality };
}

/** Applies `changes`. A new `homeCountry`, or any field of a place, replaces the whole stored place. */
export async function updateProfile(database, userId, changes) {
  const profile = await readProfile(database, userId);
  const { homeCountry = profile.homeCountry, ...placeChanges } = changes;
  if (homeCountry === profile.homeCountry && Object.keys(placeChanges).length === 0) {
    return profile;
  }
  const place = getHomePlace(validateHomeLocation({ homeCountry, ...placeChanges }));
  const homeLocation = { homeCountry, ...place };
  if (homeLocation.homePostalCode) {
    await assertPostalCodeExists(database, homeLocation);
  }
  await updateHomeLocation(database, userId, homeLocation);
  return { ...profile, ...homeLocation };
}
