import { readFile } from 'node:fs/promises';
import { importModels } from './importModels.js';
import { parseModelCsv } from './parseModelCsv.js';

const STARTER_CATALOG_URL = new URL('../../data/starter-models.csv', import.meta.url);

export async function readStarterCatalog() {
  return parseModelCsv(await readFile(STARTER_CATALOG_URL, 'utf8'));
}

/** In an existing database, it replaces nothing that a collector or an operator's import has set. */
export async function loadStarterCatalog(transaction, now) {
  const { models } = await readStarterCatalog();
  await importModels(transaction, models, now, { shouldOverwrite: false });
}
