import { findCollectionItem } from '../collection/collectionQueries.js';
import { saveCollectionItem } from '../collection/collectionWrites.js';
import { createForbiddenError } from '../http/apiError.js';
import { lockSet } from '../sets/setQueries.js';
import { deleteEntry, insertEntry, replacePhotos, updateEntry } from './entries.js';
import { resolveEntryDate } from './entryDate.js';
import { identifyFind } from './findIdentity.js';
import { awardFindPoint } from './findPoints.js';
import * as queries from './findQueries.js';
import { resolvePublicPlace } from './publicPlace.js';
import { deleteFind } from './removal.js';
import { refreshSetStatus } from './setStatus.js';

/** Locks a set and returns the user's find on it. Throws a 403 when they did not log it. */
export async function lockOwnFind({ transaction, user }, { setId, eventId }) {
  const find = await queries.readFind(transaction, {
    setId: await lockSet(transaction, setId),
    userId: user.id,
    loggedEventId: eventId,
  });
  if (!find) {
    throw createForbiddenError();
  }
  return find;
}

async function savePurchase(context, find, { date, pricePaidCents, currency }) {
  const purchase = { date, pricePaidCents, currency };
  const { eventId } = await saveCollectionItem(context, find.setId, purchase);
  if (!find.acquiredEventId) {
    await queries.updateFindAcquiredEvent(context.transaction, find.id, eventId);
  }
}

async function createFind(context, input) {
  const { transaction, user, now } = context;
  const { location, notes, photos = [] } = input;
  const date = resolveEntryDate(input.date, now);
  const identity = await identifyFind(context, input);
  const place = await resolvePublicPlace(transaction, location);

  await replacePhotos(context, { keys: photos });
  const userId = user.id;
  const setId = await queries.insertFindSet(transaction, { identity, place, photos, userId, now });
  const data = { date, notes, locality: place.locality };
  const eventId = await insertEntry(context, { setId, kind: 'logged', data });
  await queries.insertFind(transaction, { setId, userId, location, loggedEventId: eventId });

  if (input.kind === 'bought') {
    await savePurchase(context, { id: setId, setId }, { ...input, date });
  } else {
    await queries.queueAlertCandidate(transaction, { setId, now });
  }
  await awardFindPoint(context, setId);
  return { setId, eventId };
}

/** The form sends every field, and reading an unchanged title again would undo an unlink. */
function hasIdentityChanged(find, { title = find.title, modelId = find.modelId }) {
  return title !== find.title || modelId !== find.modelId;
}

async function updateIdentity(context, find, changes) {
  // A merged find is only an entry in the history of a set that another record names.
  if (find.isMerged || !hasIdentityChanged(find, changes)) {
    return;
  }
  const { title = find.title, modelId = find.userLinkedModelId } = changes;
  const identity = await identifyFind(context, { title, modelId });
  await queries.updateSetIdentity(context.transaction, find.setId, identity);
}

async function updateLocation(context, find, location) {
  const { transaction } = context;
  const place = await resolvePublicPlace(transaction, location);
  await queries.updateFindLocation(transaction, find.id, location);
  await queries.updateSetPlace(transaction, find.id, place);
  await updateEntry(context, find.loggedEventId, { locality: place.locality });
}

async function updatePhotos(context, find, photos) {
  if (find.isMerged) {
    await updateEntry(context, find.loggedEventId, { photos });
  } else {
    await replacePhotos(context, { previousKeys: find.photos, keys: photos });
    await queries.updateSetPhotos(context.transaction, find.setId, photos);
  }
}

async function updatePurchase(context, find, changes) {
  const ownership = { setId: find.setId, userId: context.user.id };
  if (await findCollectionItem(context.transaction, ownership)) {
    await savePurchase(context, find, changes);
  } else {
    // An edit must not bring back a set that was sold or removed from the collection.
    await updateEntry(context, find.acquiredEventId, { date: changes.date });
  }
}

async function changeKind(context, find, changes) {
  if (changes.kind === 'bought') {
    await savePurchase(context, find, { ...changes, date: changes.date ?? find.date });
  } else {
    await deleteEntry(context.transaction, find.acquiredEventId);
    await refreshSetStatus(context, find.setId);
  }
}

/** Applies `changes` to a `find` from `lockOwnFind`. An undefined field keeps its value. */
export async function updateFind(context, find, changes) {
  const date = resolveEntryDate(changes.date ?? find.date, context.now);
  await updateEntry(context, find.loggedEventId, { date, notes: changes.notes });
  await updateIdentity(context, find, changes);
  if (changes.location) {
    await updateLocation(context, find, changes.location);
  }
  if (changes.photos) {
    await updatePhotos(context, find, changes.photos);
  }
  if (changes.kind && changes.kind !== find.kind) {
    await changeKind(context, find, changes);
  } else if (find.kind === 'bought') {
    await updatePurchase(context, find, changes);
  }
}

/** Deletes the user's find on a set, and any duplicates of theirs that were merged with it. */
export async function deleteOwnFinds(context, requestedSetId) {
  const { transaction, user } = context;
  const { setId } = await lockOwnFind(context, { setId: requestedSetId });
  for (const eventId of await queries.listLoggedEventIds(transaction, { setId, userId: user.id })) {
    await deleteFind(context, await lockOwnFind(context, { setId, eventId }));
  }
}

export const findHandler = {
  type: 'find',
  create: createFind,
  async revise(context, submission, input) {
    await updateFind(context, await lockOwnFind(context, submission), input);
  },
  async withdraw(context, submission) {
    await deleteFind(context, await lockOwnFind(context, submission));
  },
};
