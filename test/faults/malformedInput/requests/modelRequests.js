import { PAGE_QUERY, createModelId, createSetId, createUniqueName } from './fixtures.js';

function buildModelFields() {
  return {
    brand: 'Sony',
    modelNumber: createUniqueName(),
    type: 'broadcast',
    screenSizeIn: 20,
    tubeType: 'Aperture grille',
    inputs: ['RGB'],
    yearFrom: 1998,
    yearTo: 2002,
    notes: '800 lines',
  };
}

export const MODEL_REQUESTS = {
  'GET /models': () => ({ query: { query: 'sony pvm', page: 1 } }),
  'GET /models/:id': ({ modelId }) => ({ params: { id: modelId } }),
  'GET /models/:id/revisions': ({ modelId }) => ({ params: { id: modelId }, query: PAGE_QUERY }),
  'GET /models/:id/sets': ({ modelId }) => ({ params: { id: modelId }, query: PAGE_QUERY }),
  'POST /models': () => ({ body: buildModelFields() }),
  'PUT /models/:id': async ({ user }) => ({
    params: { id: await createModelId(user) },
    body: { ...buildModelFields(), expected: { type: 'tv', inputs: [] } },
  }),
  'POST /revisions/:id/revert': async ({ user }) => {
    const { body: model } = await user.put(`/models/${await createModelId(user)}`, {
      notes: 'Edit',
    });
    return { params: { id: model.revisions[0].id } };
  },
  'PUT /sets/:id/model': async ({ user, modelId }) => ({
    params: { id: await createSetId(user) },
    body: { modelId },
  }),
};
