import assert from 'node:assert/strict';
import { importModels } from '../../../server/src/models/importModels.js';

let modelCount = 0;

export async function findModelByNumber(server, modelNumber) {
  const { body } = await server.guest.get('/models', { query: modelNumber });
  assert.equal(body.items[0]?.modelNumber, modelNumber);
  return body.items[0];
}

/** Adds a model with a unique number as `user`, and returns its detail. */
export async function addModel(user, fields) {
  modelCount += 1;
  const model = { brand: 'Zenith', modelNumber: `ZT-${modelCount}X`, type: 'tv', ...fields };
  const { status, body } = await user.post('/models', model);
  assert.equal(status, 201, body.message);
  return body;
}

/** Edits a model as `user`, and returns the newest revision. */
export async function editModel(user, model, changes) {
  const { status, body } = await user.put(`/models/${model.id}`, changes);
  assert.equal(status, 200, body.message);
  return body.revisions[0];
}

export async function readModel(server, model) {
  return (await server.guest.get(`/models/${model.id}`)).body;
}

export async function searchModelNumbers(server, search) {
  const { body } = await server.guest.get('/models', search);
  return body.items.map((model) => model.modelNumber);
}

export async function readModelId(server, setId) {
  return (await server.guest.get(`/sets/${setId}`)).body.modelId;
}

/** Imports a Zenith television per entry of `partialRows`, and returns the counts. */
export function importModelRows(server, partialRows) {
  const rows = partialRows.map((fields) => ({ brand: 'Zenith', type: 'tv', ...fields }));
  return importModels(server.services, rows);
}
