import { isDeepStrictEqual } from 'node:util';
import { runInTransaction } from '../database/transaction.js';
import { ApiError } from '../http/apiError.js';
import { resolveFilterOrigin } from '../places/placeLookup.js';
import { resetMatches } from './matching.js';
import { countSearches, insertSearch, readOwnSearch, updateSearch } from './searchQueries.js';

const MAX_SEARCH_COUNT = 100;

export async function createSearch(database, { userId, name, filters, alertsOn, now }) {
  if ((await countSearches(database, userId)) >= MAX_SEARCH_COUNT) {
    const message = `You can keep up to ${MAX_SEARCH_COUNT} saved searches. Delete one first.`;
    throw new ApiError(409, 'too_many_searches', message);
  }
  const origin = await resolveFilterOrigin(database, filters);
  return runInTransaction(database, async (transaction) => {
    const id = await insertSearch(transaction, { userId, name, filters, origin, alertsOn, now });
    await resetMatches(transaction, { id, filters, origin }, now);
    return readOwnSearch(transaction, { searchId: id, userId, now });
  });
}

export function editSearch(database, { searchId, userId, changes, now }) {
  return runInTransaction(database, async (transaction) => {
    const current = await readOwnSearch(transaction, { searchId, userId, now });
    const edited = { ...current, ...changes };
    edited.origin = await resolveFilterOrigin(transaction, edited.filters);
    if (
      edited.alertsOn !== current.alertsOn ||
      !isDeepStrictEqual(edited.filters, current.filters)
    ) {
      await resetMatches(transaction, edited, now);
    }
    await updateSearch(transaction, edited);
    return readOwnSearch(transaction, { searchId, userId, now });
  });
}
