import { isDeepStrictEqual } from 'node:util';
import sql from 'sql-template-tag';
import { runInTransaction } from '../database/transaction.js';
import { ApiError } from '../http/apiError.js';
import { resolveFilterOrigin } from '../places/placeLookup.js';
import { withdrawMatches } from './matchQueries.js';
import {
  countSearches,
  findSearchByClientId,
  insertSearch,
  lockUserSearches,
  markSearchDeleted,
  readOwnSearch,
  updateSearch,
} from './searchQueries.js';

const MAX_SEARCH_COUNT = 100;

function runSearchWrite(database, userId, operation) {
  return runInTransaction(database, async (transaction) => {
    await lockUserSearches(transaction, userId);
    return operation(transaction);
  });
}

/** A repeated `clientId` returns the search that it created. */
export function createSearch(database, input) {
  const { userId, clientId, filters, now } = input;
  return runSearchWrite(database, userId, async (transaction) => {
    const existingSearch = clientId && (await findSearchByClientId(transaction, input));
    if (existingSearch) {
      return existingSearch;
    }
    if ((await countSearches(transaction, userId)) >= MAX_SEARCH_COUNT) {
      const message = `You can keep up to ${MAX_SEARCH_COUNT} saved searches. Delete one first.`;
      throw new ApiError(409, 'too_many_searches', message);
    }
    const origin = await resolveFilterOrigin(transaction, filters);
    const searchId = await insertSearch(transaction, { ...input, origin });
    return readOwnSearch(transaction, { searchId, userId, now });
  });
}

export function editSearch(database, { searchId, userId, changes, now }) {
  return runSearchWrite(database, userId, async (transaction) => {
    const current = await readOwnSearch(transaction, { searchId, userId, now });
    const edited = { ...current, ...changes };
    const isSwitchedOn = edited.alertsOn && !current.alertsOn;
    const hasNewFilters = !isDeepStrictEqual(edited.filters, current.filters);
    await updateSearch(transaction, {
      ...edited,
      origin: await resolveFilterOrigin(transaction, edited.filters),
      isRestarted: isSwitchedOn || hasNewFilters,
    });
    if (hasNewFilters) {
      const scope = sql`notifications.user_id = ${userId} AND searches.id = ${searchId}`;
      await withdrawMatches(transaction, scope);
    }
    return readOwnSearch(transaction, { searchId, userId, now });
  });
}

export function deleteSearch(database, scope) {
  return runSearchWrite(database, scope.userId, (transaction) =>
    markSearchDeleted(transaction, scope),
  );
}
