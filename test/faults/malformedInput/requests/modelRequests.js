import { fileReport, resolveReport } from '../../../support/moderation.js';
import {
  PAGE_QUERY,
  createModelId,
  createSetId,
  createUniqueName,
  createModerator,
} from './fixtures.js';

function buildModelFields() {
  return {
    brand: 'Sony',
    modelNumber: createUniqueName(),
    type: 'broadcast',
    screenSizeIn: 20,
    tubeType: 'Aperture grille',
    inputs: ['RGB'],
    scanType: '15khz',
    tvLines: 800,
    weightKg: 31,
    yearFrom: 1998,
    yearTo: 2002,
    notes: '800 lines',
  };
}

async function createRevisionId(user) {
  const { body: model } = await user.put(`/models/${await createModelId(user)}`, { notes: 'Edit' });
  return model.revisions[0].id;
}

export const MODEL_REQUESTS = {
  'GET /models': () => ({
    query: { query: 'sony pvm', type: 'broadcast', brand: 'Sony', isConfirmed: true, page: 1 },
  }),
  'GET /models/:id': ({ modelId }) => ({ params: { id: modelId } }),
  'GET /models/:id/revisions': ({ modelId }) => ({ params: { id: modelId }, query: PAGE_QUERY }),
  'GET /models/:id/sets': ({ modelId }) => ({
    params: { id: modelId },
    query: { ...PAGE_QUERY, group: 'past' },
  }),
  'GET /models/:id/prices': ({ modelId }) => ({ params: { id: modelId } }),
  'GET /models/:id/remnants': ({ modelId }) => ({ params: { id: modelId } }),
  'GET /models/snapshot': () => ({}),
  'GET /models/snapshot/:id': () => ({ params: { id: '1' } }),
  'POST /models/:id/merge': async ({ user }) => ({
    params: { id: await createModelId(user) },
    body: { intoModelId: await createModelId(user) },
  }),
  'POST /models': () => ({ body: buildModelFields() }),
  'PUT /models/:id': async ({ user }) => ({
    params: { id: await createModelId(user) },
    body: { ...buildModelFields(), expected: { type: 'tv', inputs: [] } },
  }),
  'POST /revisions/:id/revert': async ({ user }) => ({
    params: { id: await createRevisionId(user) },
  }),
  'POST /revisions/:id/strike': async (scenario) => {
    const { user } = scenario;
    const revisionId = await createRevisionId(user);
    await resolveReport(
      await createModerator(scenario),
      await fileReport(user, 'revision', revisionId),
      'hide',
    );
    return { params: { id: revisionId } };
  },
  'PUT /sets/:id/model': async ({ user, modelId }) => ({
    params: { id: await createSetId(user) },
    body: { modelId },
  }),
};
