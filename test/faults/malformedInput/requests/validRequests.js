import { readdir } from 'node:fs/promises';

async function loadValidRequests() {
  const fileNames = (await readdir(import.meta.dirname)).filter(
    (fileName) => fileName.endsWith('Requests.js') && fileName !== 'validRequests.js',
  );
  const buildersByRoute = {};
  for (const fileName of fileNames) {
    const tables = Object.values(await import(`./${fileName}`));
    for (const [route, builders] of tables.flatMap(Object.entries)) {
      buildersByRoute[route] = (buildersByRoute[route] ?? []).concat(builders);
    }
  }
  return buildersByRoute;
}

/**
 * Maps each route to its builders, from the table that each `<feature>Requests.js` exports. A builder
 * takes the scenario, creates the rows that it needs, and returns a valid request:
 * `{params?, query?, body?, token?, expectedStatus?, tablesChangedByRetry?}`.
 */
export const VALID_REQUESTS = await loadValidRequests();
