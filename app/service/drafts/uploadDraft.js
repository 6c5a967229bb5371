import { saveCollectionItem } from '../collection.js';
import {
  createFind,
  createSighting,
  updateEntry,
  updateFind,
  withdrawSubmission,
} from '../finds.js';
import { summarizeSet } from './draft.js';
import { buildRequestBody, readConflicts } from './draftChanges.js';
import { isRefusal } from './refusals.js';
import { createRemovalReview } from './upgradeDraft.js';
import { clearUnknownKeys, uploadMissingPhotos } from './uploadPhotos.js';

const SUBMITTERS = {
  // Once the find exists, a revision is an edit. A client id may be used on one route only.
  find: ({ set, clientId, createdAt }, body, config) =>
    set
      ? updateFind(set.id, { ...body, clientId: `${clientId}-edit` }, config)
      : createFind({ ...body, loggedAt: createdAt }, config),
  edit: ({ set }, body, config) => updateFind(set.id, body, config),
  entry: ({ entry }, body, config) => updateEntry(entry.id, body, config),
  // Offline, the form can open without the set's details, and must not overwrite an unseen item.
  acquisition: ({ set, original }, body, config) =>
    saveCollectionItem(set.id, { ...body, onlyIfAbsent: !original }, config),
  sighting: ({ set, createdAt }, body, config) =>
    createSighting(set.id, { ...body, loggedAt: createdAt }, config),
};

async function sendRevision(draft, { revision, values }, { getRequestConfig }) {
  const body = { ...buildRequestBody(draft.original, values), clientId: draft.clientId, revision };
  const set = await SUBMITTERS[draft.type](draft, body, getRequestConfig());
  if (!set?.id) {
    throw new Error(`The reply to a draft is not a set (type=${draft.type})`);
  }
  return set;
}

function pickPrivacyRestrictions({ kind, isPrivate, location }) {
  return isPrivate ? { kind, isPrivate } : location?.precision && { location };
}

/**
 * Repeats an earlier revision whose reply never came. The current revision's changes are then
 * measured from values that the server is known to have taken.
 */
async function confirmEarlierRevision(clientId, context) {
  const draft = context.store.getDraft(clientId);
  const { type, original, revision, unconfirmed } = draft;
  // A later revision of a sighting replaces it whole.
  if (!unconfirmed || unconfirmed.revision === revision || type === 'sighting') {
    return;
  }
  // The earlier request may never have arrived, and must not publish what has been restricted since.
  const values = { ...unconfirmed.values, ...pickPrivacyRestrictions(draft.fields) };
  const set = await sendRevision(draft, { ...unconfirmed, values }, context).catch((error) => {
    if (!isRefusal(error)) {
      throw error;
    }
  });
  const confirmed = set &&
    !set.isKnownLink && {
      set: draft.set ?? summarizeSet(set),
      original: { ...original, ...unconfirmed.values },
    };
  await context.store.writeDraft({ ...draft, ...confirmed, unconfirmed: null });
}

async function submitDraft(clientId, context) {
  const { store } = context;
  await uploadMissingPhotos(clientId, context);
  const draft = store.getDraft(clientId);
  const values = { ...draft.fields, photos: draft.photos.map((photo) => photo.key) };
  const unconfirmed = { revision: draft.revision, values };
  // Stored before the request, because the server may commit it even if no reply arrives.
  await store.writeDraft({ ...draft, unconfirmed, wasSubmitted: true });
  return sendRevision(draft, unconfirmed, context);
}

async function submitWithValidKeys(clientId, context) {
  try {
    return await submitDraft(clientId, context);
  } catch (error) {
    if (error.code !== 'unknown_photo') {
      throw error;
    }
    const { store } = context;
    await store.writeDraft(clearUnknownKeys(store.getDraft(clientId), error.fields));
    return submitDraft(clientId, context);
  }
}

/** The server stores nothing for a link that it knows, so the notes and photos go to that set. */
async function addToKnownSet(clientId, set, context) {
  const draft = context.store.getDraft(clientId);
  const { date, notes } = draft.fields;
  if (!notes && draft.photos.length === 0) {
    return set;
  }
  const sighting = { type: 'sighting', set: summarizeSet(set), fields: { date, notes } };
  await context.store.writeDraft({ ...draft, ...sighting });
  return { ...(await submitWithValidKeys(clientId, context)), isKnownLink: true };
}

async function submitAllRevisions(clientId, context) {
  await confirmEarlierRevision(clientId, context);
  const set = await submitWithValidKeys(clientId, context);
  return set.isKnownLink ? addToKnownSet(clientId, set, context) : set;
}

function createRefusal(draft, { code, message, fields = {}, conflicts }) {
  return { code, message, fields, conflicts: conflicts && readConflicts(draft, conflicts) };
}

/**
 * Makes one attempt to submit or withdraw the stored draft `clientId`. Resolves to `{status}`:
 * 'uploaded' with the `set`, 'refused' with the refused `draft`, or 'withdrawn'. Rejects on a
 * failure that is transient. `context` is `{store, files, getRequestConfig}`.
 */
export async function uploadDraft(clientId, context) {
  const { store, getRequestConfig } = context;
  const { isDiscarded } = store.getDraft(clientId);
  let result = { status: 'withdrawn' };
  try {
    if (isDiscarded) {
      await withdrawSubmission(clientId, getRequestConfig());
    } else {
      result = { status: 'uploaded', set: await submitAllRevisions(clientId, context) };
    }
  } catch (error) {
    if (!isRefusal(error)) {
      throw error;
    }
    if (!isDiscarded && error.code !== 'withdrawn') {
      const draft = store.getDraft(clientId);
      const refusedDraft = { ...draft, refusal: createRefusal(draft, error), unconfirmed: null };
      return { status: 'refused', draft: await store.writeDraft(refusedDraft) };
    }
  }
  const review = result.set && createRemovalReview(store.getDraft(clientId), result.set);
  if (review) {
    return { status: 'refused', draft: await store.writeDraft(review) };
  }
  await store.removeDraft(clientId);
  return result;
}
