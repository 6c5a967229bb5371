import { findEvent, logFind, logSighting } from '../../../support/finds.js';
import { hideTarget } from '../../../support/moderation.js';
import { LOCATION_QUERY, PAGE_QUERY, createModerator, createSetId } from './fixtures.js';

const ITEM_DETAILS = {
  isPrivate: true,
  serialNumber: '0042',
  manufacturedOn: '1998-03',
  itemCondition: 'Good',
  hours: 1200,
  repairNotes: 'Recapped',
};

let linkCount = 0;

async function createSightingId({ user, otherUser }) {
  return findEvent(await logSighting(user, await createSetId(otherUser)), 'sighting').id;
}

function buildSharedLinkFind() {
  linkCount += 1;
  return {
    url: `https://www.facebook.com/marketplace/item/${1_000_000_000 + linkCount}`,
    venue: 'online',
    priceCents: 4000,
    currency: 'USD',
    loggedAt: new Date().toISOString(),
    location: { ...LOCATION_QUERY, precision: 'town' },
  };
}

export const ENTRY_REQUESTS = {
  'GET /finds': () => ({ query: PAGE_QUERY }),
  'GET /collection': () => ({ query: { query: 'sony 0042' } }),
  'POST /sets': () => ({ body: buildSharedLinkFind() }),
  'PATCH /sets/:id': async ({ user }) => ({
    params: { id: await createSetId(user, { kind: 'bought' }) },
    body: { kind: 'spotted', deletePurchase: true, expected: { kind: 'bought' } },
  }),
  'PATCH /entries/:eventId': [
    async (scenario) => ({
      params: { eventId: await createSightingId(scenario) },
      body: { sighting: 'gone', photos: [], location: LOCATION_QUERY, expected: { photos: [] } },
    }),
    async ({ user }) => ({
      params: { eventId: (await logFind(user, { kind: 'bought' })).collectionItem.eventId },
      body: ITEM_DETAILS,
    }),
  ],
  'DELETE /entries/:eventId': async (scenario) => ({
    params: { eventId: await createSightingId(scenario) },
  }),
  'GET /moderation/actions': () => ({ query: PAGE_QUERY }),
  'POST /moderation/actions/:id/undo': async (scenario) => ({
    params: {
      id: (
        await hideTarget(await createModerator(scenario), 'set', await createSetId(scenario.user))
      ).id,
    },
  }),
};
