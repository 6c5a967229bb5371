import { homeLocationSchema } from '@scanline-scout/common/schemas/accounts.js';
import { ApiError, createFieldError, createUnauthorizedError } from '../http/apiError.js';
import { compileValidator } from '../http/validation.js';
import { resolvePostalCode } from '../places/placeLookup.js';
import { findProfile, updateHomeLocation } from './userQueries.js';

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

/** Applies `changes`. A new `homeCountry` without a `homePostalCode` clears the stored code. */
export async function updateProfile(database, userId, changes) {
  const profile = await readProfile(database, userId);
  const { homeCountry = profile.homeCountry } = changes;
  const homePostalCode = homeCountry === profile.homeCountry ? profile.homePostalCode : null;
  const homeLocation = validateHomeLocation({ homeCountry, homePostalCode, ...changes });
  if (homeLocation.homePostalCode) {
    await assertPostalCodeExists(database, homeLocation);
  }
  await updateHomeLocation(database, userId, homeLocation);
  return { ...profile, ...homeLocation };
}
