import { getCurrentStatus } from '@scanline-scout/common/lifecycle.js';
import { runInSnapshot } from '../database/transaction.js';
import { pickFields } from '../finds/entryValues.js';
import { findModel } from '../models/modelQueries.js';
import { isModelLocked } from '../models/setLinks.js';
import { deriveState } from '../sets/deriveState.js';
import { readSetRecords } from '../sets/recordQueries.js';
import { isOpenToAll, readSet, resolveSetId } from '../sets/setQueries.js';
import { sortByKeys } from '../sortByKeys.js';
import { readHistoryPage } from './history.js';
import { readAuthors } from './historyQueries.js';
import { readOwnFields } from './ownFields.js';

const LISTING_FIELDS = [
  'id',
  'marketplace',
  'externalUrl',
  'title',
  'locality',
  'priceCents',
  'currency',
  'shipsTo',
  'shippingCents',
  'auctionEndsAt',
  'endedAt',
  'isSuspended',
];

function listPublicListings({ listings }, now) {
  return sortByKeys(listings, ({ status, priceCents }) => [
    status !== 'active',
    priceCents ?? Infinity,
  ]).map((listing) => ({
    ...pickFields(listing, LISTING_FIELDS),
    status: getCurrentStatus(listing, now),
  }));
}

/** The notes of the find that describes the set, for those who may read its entry. */
async function readShownNotes(database, { set, origins, viewerId }) {
  const [{ notes, isHidden, userId }] = origins;
  if (!notes || isHidden || !(isOpenToAll(set) || userId === viewerId)) {
    return null;
  }
  const unblockedAuthors = await readAuthors(database, { userIds: [userId], viewerId });
  return userId === null || unblockedAuthors.has(userId) ? notes : null;
}

/** True when the set's position is where a collector saw it, rounded, and not a town's center. */
function hasRoughPosition(set, origins) {
  const origin = origins.find(({ lat }) => lat !== null);
  return set.lat !== null && origin?.isTownOnly === false;
}

/** Returns the reply of `GET /sets/:id`. `viewerId` selects the private fields to add. */
export function readSetDetail(database, { setId, viewerId, origin, now }) {
  return runInSnapshot(database, async (snapshot) => {
    const set = await readSet(snapshot, setId, { now, origin, viewerId });
    const { modelId, loggedBy } = set;
    const [records] = await readSetRecords(snapshot, [set.id]);
    const { origins } = deriveState(records);
    const history = await readHistoryPage(snapshot, records, { viewerId });
    return {
      ...set,
      hasRoughPosition: hasRoughPosition(set, origins),
      notes: await readShownNotes(snapshot, { set, origins, viewerId }),
      model: modelId && (await findModel(snapshot, modelId)),
      isModelLocked: isModelLocked(set, records, origins),
      logger: loggedBy && (await readAuthors(snapshot, { userIds: [loggedBy] })).get(loggedBy),
      listings: isOpenToAll(set) ? listPublicListings(records, now) : [],
      events: history.items,
      eventsNextPage: history.nextPage,
      ...(await readOwnFields(snapshot, { records, modelId, userId: viewerId })),
    };
  });
}

export function readSetHistory(database, { setId, viewerId, cursor }) {
  return runInSnapshot(database, async (snapshot) => {
    const [records] = await readSetRecords(snapshot, [
      await resolveSetId(snapshot, setId, { viewerId }),
    ]);
    return readHistoryPage(snapshot, records, { viewerId, cursor });
  });
}
