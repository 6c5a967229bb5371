import { readFile } from 'node:fs/promises';
import { importModels } from './importModels.js';
import { parseModelCsv } from './parseModelCsv.js';

const STARTER_CATALOG_URL = new URL('../../data/starter-models.csv', import.meta.url);

export async function readStarterCatalog() {
  return parseModelCsv(await readFile(STARTER_CATALOG_URL, 'utf8'));
}

export async function loadStarterCatalog(transaction, now) {
  const { models } = await readStarterCatalog();
  await importModels(transaction, models, now);
}
