import moment from 'moment';
import { formatModelName } from '../../utils/modelText.js';
import { createRandomId } from '../../utils/randomId.js';
import { getServerNow } from '../serverClock.js';

/** The version of the stored format, which docs/finds.md describes. */
export const DRAFT_VERSION = 1;

export const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';

/** Returns the calendar day in the phone's time zone. */
export function getToday() {
  return moment(getServerNow()).format(CALENDAR_DATE_FORMAT);
}

export function summarizeModel(model) {
  return { id: model.id, name: formatModelName(model) };
}

/** Keeps what the form needs to know about `set`, so that the draft can be edited offline. */
function summarizeSet({ id, title, source, status, ownFind, collectionItem }) {
  return {
    id,
    title,
    isSpottedFind: source === 'community' && (status === 'spotted' || status === 'ended'),
    isInCollection: Boolean(collectionItem),
    hasLeftCollection: ownFind?.kind === 'bought' && !collectionItem,
    isMerged: Boolean(ownFind?.isMerged),
  };
}

function readPriceFields(collectionItem) {
  return {
    pricePaidCents: collectionItem?.pricePaidCents,
    currency: collectionItem?.pricePaidCurrency,
  };
}

function readOwnFind({ title, modelId, brand, modelNumber, ownFind, collectionItem }) {
  const { kind, date, notes, location, photos } = ownFind;
  return {
    fields: { kind, title, date, notes, location, ...readPriceFields(collectionItem) },
    // `set.model` is missing when the link is newer than the cached detail.
    model: modelId ? summarizeModel({ id: modelId, brand, modelNumber }) : null,
    photos: photos.map((key) => ({ key })),
  };
}

function readCollectionItem(item) {
  return {
    fields: { date: item.acquiredOn, notes: item.notes, ...readPriceFields(item) },
    photos: item.photos.map((key) => ({ key })),
  };
}

/**
 * Returns an unsaved draft. `type` is 'find', or one that applies to `set`: 'sighting',
 * 'acquisition' or 'edit'. It starts with what the user has already entered for that set.
 */
export function createDraft({ type, kind, userId, set }) {
  const draft = {
    version: DRAFT_VERSION,
    clientId: createRandomId(),
    userId,
    type,
    set: set ? summarizeSet(set) : null,
    createdAt: new Date(getServerNow()).toISOString(),
    revision: 0,
    fields: { kind, date: getToday() },
    model: null,
    photos: [],
    wasSubmitted: false,
    isDiscarded: false,
    refusal: null,
  };
  if (type === 'edit') {
    return { ...draft, ...readOwnFind(set) };
  }
  if (type === 'acquisition' && set.collectionItem) {
    return { ...draft, ...readCollectionItem(set.collectionItem) };
  }
  return draft;
}

/**
 * Returns `storedDraft` with the content of `editedDraft`. Should an earlier revision have reached
 * the server, it applies this one as an edit.
 */
export function createNextRevision(storedDraft, editedDraft) {
  const { fields, model } = editedDraft;
  // The stored copy of a photo has its key if it was uploaded after the form opened.
  const photos = editedDraft.photos.map(
    (photo) =>
      storedDraft.photos.find(({ fileName }) => fileName && fileName === photo.fileName) ?? photo,
  );
  return {
    ...storedDraft,
    fields,
    model,
    photos,
    revision: storedDraft.revision + 1,
    refusal: null,
  };
}
