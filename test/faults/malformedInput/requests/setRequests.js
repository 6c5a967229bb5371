import { randomUUID } from 'node:crypto';
import { buildPhotoForm, createPhoto } from '../../../support/photos.js';
import { FILTERS, LOCATION_QUERY, PAGE_QUERY, createPhotoKey, createSetId } from './fixtures.js';

const VIEWPORT = { west: -125, east: -66, south: 24, north: 50 };
const PRICE = { pricePaidCents: 4000, currency: 'USD' };
const POINT = { lat: 41.92, lng: -87.65 };
const TOWN = { place: 'Portland, ME', country: 'US' };
const photoBytes = await createPhoto();

function buildSubmission() {
  return { clientId: randomUUID(), revision: 1 };
}

async function buildEntry(scenario) {
  return { date: '2024-05-01', notes: 'Works', photos: [await createPhotoKey(scenario)] };
}

async function buildFindFields(scenario) {
  return {
    ...(await buildEntry(scenario)),
    ...PRICE,
    kind: 'bought',
    title: 'Sony PVM-20L5',
    modelId: scenario.modelId,
    location: LOCATION_QUERY,
  };
}

export const SET_REQUESTS = {
  'GET /sets': [
    () => ({ query: { ...FILTERS, ...PAGE_QUERY } }),
    async ({ server, modelId }) => {
      const [cluster] = (await server.guest.get('/map', VIEWPORT)).body.clusters;
      return { query: { modelId, cluster: cluster.id, page: 2 } };
    },
  ],
  'GET /map': [() => ({ query: { ...FILTERS, ...VIEWPORT } }), () => ({ query: VIEWPORT })],
  'GET /brands': () => ({}),
  'GET /sets/:id': ({ setId }) => ({ params: { id: setId }, query: LOCATION_QUERY }),
  'GET /sets/:id/events': ({ setId }) => ({ params: { id: setId }, query: PAGE_QUERY }),
  'GET /s/:id': ({ setId }) => ({ params: { id: setId } }),
  'POST /sets': [
    async (scenario) => ({ body: { ...buildSubmission(), ...(await buildFindFields(scenario)) } }),
    () => ({ body: { title: 'Curbside TV', location: POINT } }),
    ({ modelId }) => ({ body: { modelId, location: TOWN } }),
  ],
  'PATCH /sets/:id': async (scenario) => ({
    params: { id: await createSetId(scenario.user) },
    body: await buildFindFields(scenario),
  }),
  'DELETE /sets/:id': async ({ user }) => ({ params: { id: await createSetId(user) } }),
  'POST /sets/:id/sightings': async (scenario) => ({
    params: { id: await createSetId(scenario.otherUser) },
    body: {
      ...buildSubmission(),
      ...(await buildEntry(scenario)),
      sighting: 'gone',
      loggedAt: new Date().toISOString(),
      location: POINT,
    },
  }),
  'DELETE /submissions/:clientId': async ({ user }) => {
    const { clientId } = buildSubmission();
    await createSetId(user, { clientId });
    return { params: { clientId } };
  },
  'GET /collection': () => ({ query: PAGE_QUERY }),
  'PUT /collection/:setId': async (scenario) => ({
    params: { setId: await createSetId(scenario.otherUser) },
    body: { ...buildSubmission(), ...(await buildEntry(scenario)), ...PRICE, onlyIfAbsent: true },
  }),
  'DELETE /collection/:setId': async ({ user }) => ({
    params: { setId: await createSetId(user, { kind: 'bought' }) },
  }),
  'POST /collection/:setId/sale': async ({ user }) => ({
    params: { setId: await createSetId(user, { kind: 'bought', date: '2024-05-01' }) },
    body: { date: '2024-06-01' },
  }),
  'GET /favorites': () => ({ query: { ...LOCATION_QUERY, ...PAGE_QUERY } }),
  'GET /favorites/ids': () => ({}),
  'PUT /favorites/:setId': ({ setId }) => ({ params: { setId }, query: LOCATION_QUERY }),
  'DELETE /favorites/:setId': ({ setId }) => ({ params: { setId } }),
  // A retry stores a second unattached photo, which a job deletes.
  'POST /media': () => ({ body: buildPhotoForm(photoBytes), tablesChangedByRetry: ['photos'] }),
  'GET /media/:key': ({ photoKey }) => ({ params: { key: photoKey }, query: { size: 'card' } }),
  'GET /places': () => ({ query: { query: TOWN.place, country: TOWN.country } }),
  'GET /places/postal-code': () => ({ query: LOCATION_QUERY }),
  'GET /places/nearest': () => ({ query: POINT }),
};
