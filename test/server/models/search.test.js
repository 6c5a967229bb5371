import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { configureApiClient } from '../../../app/service/apiClient.js';
import {
  readSavedManifest,
  readSavedModels,
  syncSavedCatalog,
} from '../../../app/service/savedCatalog/catalogStorage.js';
import {
  createCatalogIndex,
  searchCatalog,
} from '../../../app/service/savedCatalog/searchCatalog.js';
import { createMemoryStorage } from '../../app/support/memoryStorage.js';
import { startTestServer } from '../../support/testServer.js';
import { addModel, findModelByNumber, importModelRows } from './support.js';

let server;
let savedIndex;

before(async () => {
  server = await startTestServer();
  await importModelRows(server, [
    { brand: 'Admiral', modelNumber: '51530' },
    { brand: 'Admiral', modelNumber: 'BO-12' },
  ]);
  const moderator = await server.signUpModerator();
  const { id } = await addModel(moderator, { brand: 'Sony', modelNumber: 'MERGED-20' });
  const { id: intoModelId } = await findModelByNumber(server, 'PVM-20M2U');
  await moderator.post(`/models/${id}/merge`, { intoModelId });
  const storage = createMemoryStorage();
  configureApiClient({ baseUrl: server.url });
  await syncSavedCatalog(storage);
  const manifest = await readSavedManifest(storage);
  savedIndex = createCatalogIndex(await readSavedModels(storage, manifest), manifest.brands);
});
after(() => server.close());

const SEARCH_FUNCTIONS = {
  server: async (search) => (await server.guest.get('/models', search)).body,
  phone: async (search) => searchCatalog(savedIndex, { query: '', ...search }),
};

function listValues(models, field) {
  return [...new Set(models.map((model) => model[field]))];
}

for (const [place, runSearch] of Object.entries(SEARCH_FUNCTIONS)) {
  const searchField = async (search, field = 'modelNumber') =>
    listValues((await runSearch(search)).items, field);

  for (const query of [
    'pvm20m2',
    'PVM 20M2',
    '20m2u sony',
    'pvm-2Om2',
    'trinitron 20m2',
    'sony 20m2 monitor',
    'sony merged-20',
  ]) {
    test(`${place}: "${query}" finds the PVM-20M2U`, async () => {
      assert.ok((await searchField({ query })).includes('PVM-20M2U'));
    });
  }

  for (const query of ['B&O', 'b & o', 'Bang and Olufsen', 'olufsen']) {
    test(`${place}: "${query}" finds Bang & Olufsen first`, async () => {
      assert.equal((await searchField({ query }, 'brand'))[0], 'Bang & Olufsen');
    });
  }

  for (const query of ['KV-27FS100L', 'sony kv 27fs100l', 'Big KV-27FS100L by the road']) {
    test(`${place}: "${query}" offers the KV-27FS100 as a near match`, async () => {
      const { items, nearMatches } = await runSearch({ query });
      assert.deepEqual([items, listValues(nearMatches, 'modelNumber')], [[], ['KV-27FS100']]);
    });
  }

  test(`${place}: words without a number have no near match`, async () => {
    assert.deepEqual((await runSearch({ query: 'sonya' })).nearMatches, []);
  });

  test(`${place}: "broadcast" finds broadcast monitors`, async () => {
    assert.deepEqual(await searchField({ query: 'broadcast' }, 'type'), ['broadcast']);
  });

  test(`${place}: a brand and a type both narrow the list`, async () => {
    const { items } = await runSearch({ brand: 'JVC', type: 'tv' });
    assert.deepEqual([listValues(items, 'brand'), listValues(items, 'type')], [['JVC'], ['tv']]);
  });

  test(`${place}: an exact model number is the first result`, async () => {
    assert.deepEqual(await searchField({ query: '5153' }), ['5153', '51530']);
  });

  test(`${place}: SQL and pattern characters are plain text`, async () => {
    assert.deepEqual(await searchField({ query: "%_\\'; DROP TABLE models; --\u0000" }), []);
  });

  test(`${place}: paging lists each model once`, async () => {
    const modelIds = [];
    for (let page = 1; page !== null;) {
      const { items, nextPage } = await runSearch({ page });
      modelIds.push(...items.map((model) => model.id));
      page = nextPage;
    }
    const { rows } = await server.database.query('SELECT id FROM models WHERE merged_into IS NULL');
    assert.deepEqual(modelIds.sort(), rows.map((row) => row.id).sort());
  });
}

test('the server finds the model in a pasted listing title', async () => {
  const { items } = await SEARCH_FUNCTIONS.server({ query: 'Sony PVM-20M2U RGB monitor, works' });
  assert.deepEqual(listValues(items, 'modelNumber'), ['PVM-20M2U']);
});
