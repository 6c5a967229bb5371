import { readFile } from 'node:fs/promises';
import { invalidateTitleReader } from '../titles/loadTitleReader.js';
import { saveModelRows } from './importModels.js';
import { parseModelCsv } from './parseModelCsv.js';
import { markAllSetsOutdated } from './refreshOutdatedSets.js';

const STARTER_CATALOG_URL = new URL('../../data/starter-models.csv', import.meta.url);

export async function readStarterCatalog() {
  return parseModelCsv(await readFile(STARTER_CATALOG_URL, 'utf8'));
}

/** In an existing database, it replaces nothing that a collector or an operator's import has set. */
export async function loadStarterCatalog(transaction, now) {
  const { models } = await readStarterCatalog();
  await saveModelRows(transaction, models, { now, shouldOverwrite: false });
  await invalidateTitleReader(transaction);
  await markAllSetsOutdated(transaction);
}
