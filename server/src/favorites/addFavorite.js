import { runInTransaction } from '../database/transaction.js';
import { ApiError } from '../http/apiError.js';
import { lockSet } from '../sets/setLocks.js';
import { readSetPage } from '../sets/setQueries.js';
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
    const page = await readSetPage(transaction, [row], { timeKey: 'favoritedAt', now, origin });
    return page.items[0];
  });
}
