import { runInTransaction } from '../database/transaction.js';
import { ApiError, createNotFoundError } from '../http/apiError.js';
import { lockSet } from '../sets/setLocks.js';
import { readListedSets } from '../sets/setQueries.js';
import { countFavorites, upsertFavorite } from './favoriteQueries.js';

// Bounds GET /favorites/ids, which is not paged.
export const MAX_FAVORITE_COUNT = 10_000;

/** Returns the set as the favorites list shows it. */
export function addFavorite(database, { userId, setId, now, origin }) {
  return runInTransaction(database, async (transaction) => {
    const survivingSetId = await lockSet(transaction, setId);
    const row = await upsertFavorite(transaction, { userId, setId: survivingSetId, now });
    if ((await countFavorites(transaction, userId)) > MAX_FAVORITE_COUNT) {
      const limit = MAX_FAVORITE_COUNT.toLocaleString('en-US');
      const message = `You can keep up to ${limit} favorites. Remove one first.`;
      throw new ApiError(409, 'too_many_favorites', message);
    }
    const [set] = await readListedSets(transaction, [row], { now, origin });
    if (set.visibility !== 'public') {
      throw createNotFoundError('set');
    }
    return set;
  });
}
