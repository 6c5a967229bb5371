import sql from 'sql-template-tag';
import { queryRows } from '../database/query.js';
import { releasePhotos } from '../media/photoQueries.js';
import { readSetRecords } from '../sets/recordQueries.js';
import { refreshSets } from '../sets/refreshSets.js';
import { eraseFinds, saveFinds } from './findRecords.js';
import { deletePurchases, savePurchases } from './purchaseRecords.js';
import { saveSightings } from './sightingRecords.js';

/**
 * Deletes a user's private records, and takes their name off the public ones. Call it under
 * `lockAllSets`, before deleting the user.
 */
export async function removeUserRecords(transaction, { userId, shouldDeletePhotos, now }) {
  const rows = await queryRows(
    transaction,
    sql`
      SELECT set_id AS id FROM finds WHERE user_id = ${userId}
      UNION SELECT set_id FROM sightings WHERE user_id = ${userId}
      UNION SELECT set_id FROM purchases WHERE user_id = ${userId}`,
  );
  const setIds = rows.map((row) => row.id);
  const recordGroups = await readSetRecords(transaction, setIds);
  const listOwnEntries = (name) =>
    recordGroups
      .flatMap((records) => records[name])
      .filter((entry) => entry.userId === userId && !entry.isDeleted);
  const [finds, sightings, purchases] = ['finds', 'sightings', 'purchases'].map(listOwnEntries);

  const anonymizeEntry = (entry) => ({
    ...entry,
    userId: null,
    photos: shouldDeletePhotos ? [] : entry.photos,
  });
  await saveFinds(transaction, finds.map(anonymizeEntry), now);
  await saveSightings(transaction, sightings.map(anonymizeEntry));
  await savePurchases(transaction, purchases.map(anonymizeEntry));

  const privateFinds = finds.filter((find) => find.isPrivate);
  await eraseFinds(
    transaction,
    privateFinds.map((find) => find.id),
    now,
  );
  await deletePurchases(
    transaction,
    purchases.filter(
      ({ isPrivate, isRejected, isDormant, saleId }) =>
        isPrivate || isRejected || (isDormant && !saleId),
    ),
  );
  const entriesLosingPhotos = shouldDeletePhotos
    ? [...finds, ...sightings, ...purchases]
    : privateFinds;
  await releasePhotos(
    transaction,
    entriesLosingPhotos.flatMap((entry) => entry.photos),
  );
  await refreshSets(transaction, setIds, { now, isSilent: true });
}
