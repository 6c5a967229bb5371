import sql from 'sql-template-tag';
import { queryFirstRow } from '../database/query.js';
import { readHeldItems } from '../finds/collectionQueries.js';
import { listEntries } from '../finds/entryQueries.js';
import { pickFields } from '../finds/entryValues.js';
import { readFindLocation } from '../finds/findRecords.js';
import { FIND_FIELDS } from '../finds/findValues.js';
import {
  findLatestOwnSale,
  findOwnFind,
  isLeadingFind,
  listHeldPurchases,
  listOwnFinds,
} from '../finds/ownRecords.js';
import { hasRecordsToKeep } from '../sets/deriveSet.js';
import { isEntryPublic } from '../sets/entryRules.js';

/** Tells the logger what deleting their finds would take away, and what would stay. */
async function previewDeletion(database, records, userId) {
  const findIds = listOwnFinds(records, userId).map((find) => find.id);
  const finds = records.finds.filter(({ id }) => !findIds.includes(id));
  const purchases = records.purchases.filter(({ findId }) => !findIds.includes(findId));
  const { commentCount } = await queryFirstRow(
    database,
    sql`
      SELECT count(*)::integer AS "commentCount" FROM comments
      WHERE set_id = ANY(${records.memberIds}::bigint[]) AND hidden_at IS NULL`,
  );
  return {
    keepsSet: hasRecordsToKeep({ ...records, finds, purchases }),
    hasPurchase: purchases.length < records.purchases.length,
    otherEntryCount: listEntries(records).filter(
      (entry) => entry.userId !== userId && isEntryPublic(entry),
    ).length,
    commentCount,
  };
}

async function readOwnFind(database, { records, modelId, userId }) {
  const find = findOwnFind(records, userId);
  return (
    find && {
      ...pickFields(find, [...FIND_FIELDS, 'url', 'locality']),
      eventId: find.id,
      modelId,
      location: await readFindLocation(database, find.id),
      isMerged: !isLeadingFind(records, find),
      deletion: await previewDeletion(database, records, userId),
    }
  );
}

async function readCollectionItem(database, { records, userId }) {
  if (listHeldPurchases(records, userId).length === 0) {
    return null;
  }
  const [item, ...otherPurchases] = await readHeldItems(database, {
    userId,
    memberIds: records.memberIds,
  });
  return { ...item, otherPurchases };
}

/** Returns the fields of Set Detail that only `userId` sees. They are null for a guest. */
export async function readOwnFields(database, { records, modelId, userId }) {
  if (!userId) {
    return { ownFind: null, collectionItem: null, ownSale: null };
  }
  const collectionItem = await readCollectionItem(database, { records, userId });
  const sale = collectionItem ? null : findLatestOwnSale(records, userId);
  return {
    ownFind: await readOwnFind(database, { records, modelId, userId }),
    collectionItem,
    ownSale: sale && { eventId: sale.id, date: sale.date },
  };
}
