import { randomBytes } from 'node:crypto';
import { insertPhoto } from '../../../../server/src/media/photoQueries.js';
import { logFind } from '../../../support/finds.js';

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
