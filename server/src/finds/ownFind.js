import { readFind } from './findQueries.js';

/** Returns what only the logger sees of their find, or null when `userId` did not log the set. */
export async function findOwnFind(database, { setId, userId }) {
  const find = await readFind(database, { setId, userId });
  if (!find) {
    return null;
  }
  const { kind, date, notes, photos, location, locality, isMerged } = find;
  return { kind, date, notes, photos, location, locality, isMerged };
}
