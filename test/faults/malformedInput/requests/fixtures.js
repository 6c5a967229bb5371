import { randomBytes } from 'node:crypto';
import { hashSecret } from '../../../../server/src/accounts/secretHashing.js';
import { createSession } from '../../../../server/src/accounts/sessions.js';
import { insertUser, updateRole } from '../../../../server/src/accounts/userQueries.js';
import { insertPhoto } from '../../../../server/src/media/photoQueries.js';
import { logFind } from '../../../support/finds.js';
import { createHttpClient } from '../../../support/httpClient.js';

export const PUBLIC_URL = 'https://scout.example';
export const PUSH_HOST = '127.0.0.1';
export const PAGE_QUERY = { page: '9000000000000_1' };
export const LOCATION_QUERY = { postalCode: '60614', country: 'US' };
export const FILTERS = {
  ...LOCATION_QUERY,
  query: 'sony pvm',
  radiusMi: 50,
  shipsToMe: true,
  brands: ['Sony'],
  types: ['tv'],
  priceMin: 1,
  priceMax: 500,
  currency: 'USD',
  marketplaces: ['gsa'],
  source: 'community',
};

export function createUniqueName() {
  return `a${randomBytes(6).toString('hex')}`;
}

const password = createUniqueName();
const passwordHash = await hashSecret(password);

/** Returns what `signUpUser` does, without the cost of an Argon2 hash for each of several hundred users. */
export async function createUser({ database, server }) {
  const username = createUniqueName();
  const email = `${username}@example.com`;
  const now = new Date();
  const id = await insertUser(database, { email, username, passwordHash, now });
  const token = await createSession(database, id, now);
  return { ...createHttpClient(server.url, token), id, token, username, email, password };
}

export async function createSetId(user, overrides) {
  return (await logFind(user, overrides)).id;
}

export async function createModelId(user) {
  const model = { brand: 'Sony', modelNumber: createUniqueName(), type: 'tv' };
  return (await user.post('/models', model)).body.id;
}

/** Inserts only the photo's row, because encoding one for each request would take minutes. */
export async function createPhotoKey({ database, user }) {
  const key = randomBytes(16).toString('hex');
  await insertPhoto(database, { key, userId: user.id, now: new Date() });
  return key;
}

export async function createModerator(scenario) {
  const moderator = await createUser(scenario);
  await updateRole(scenario.database, moderator.id, 'moderator');
  return moderator;
}
