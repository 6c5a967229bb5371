import moment from 'moment';
import { formatModelName } from '../../utils/modelText.js';
import { createRandomId } from '../../utils/randomId.js';
import { getServerNow } from '../serverClock.js';

/** The version of the stored format, which docs/drafts.md describes. */
export const DRAFT_VERSION = 2;

export const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';

/** Returns the calendar day in the phone's time zone. */
export function getToday() {
  return moment(getServerNow()).format(CALENDAR_DATE_FORMAT);
}

export function summarizeModel(model) {
  return { id: model.id, name: formatModelName(model) };
}

/** True for a find that nobody has taken, whether or not it is still there. */
export function isSpottedFind({ source, status }) {
  return source === 'community' && (status === 'spotted' || status === 'ended');
}

/** Keeps what the form needs to know about `set`, so that the draft can be edited offline. */
export function summarizeSet(set) {
  const { id, title, ownFind, collectionItem } = set;
  return {
    id,
    title,
    isSpottedFind: isSpottedFind(set),
    isInCollection: Boolean(collectionItem),
    isBoughtFind: ownFind?.kind === 'bought',
    isMerged: Boolean(ownFind?.isMerged),
    hasPlace: Boolean(ownFind?.location ?? ownFind?.locality) || !ownFind?.isPrivate,
  };
}

function readItemValues(item) {
  return {
    date: item.acquiredOn,
    notes: item.notes,
    photos: item.photos,
    isPrivate: item.isPrivate,
    pricePaidCents: item.pricePaidCents,
    pricePaidCurrency: item.pricePaidCurrency,
    serialNumber: item.serialNumber,
    manufacturedOn: item.manufacturedOn,
    itemCondition: item.itemCondition,
    hours: item.hours,
    repairNotes: item.repairNotes,
  };
}

function readFindValues({ modelId, ownFind, collectionItem }) {
  return {
    ...(collectionItem && readItemValues(collectionItem)),
    kind: ownFind.kind,
    title: ownFind.title,
    modelId,
    date: ownFind.date,
    notes: ownFind.notes,
    photos: ownFind.photos,
    location: ownFind.location,
    venue: ownFind.venue,
    priceCents: ownFind.priceCents,
    currency: ownFind.currency,
    url: ownFind.url,
    isPrivate: ownFind.isPrivate,
  };
}

/** Returns the saved values that a draft edits, or null when it creates something. */
function readOriginalValues({ type, set, event }) {
  if (type === 'edit') {
    return readFindValues(set);
  }
  // A merge can leave one person with several purchases of a set.
  const item = set?.collectionItem?.otherPurchases?.find(({ eventId }) => eventId === event?.id);
  if (item) {
    return readItemValues(item);
  }
  if (type === 'entry') {
    const { date = null, notes = null, photos = [], sighting = null } = event.data;
    return { date, notes, photos, sighting };
  }
  return type === 'acquisition' && set.collectionItem ? readItemValues(set.collectionItem) : null;
}

/**
 * Returns an unsaved draft. `type` is 'find', or one that applies to `set`: 'sighting',
 * 'acquisition', 'edit', or 'entry' for its `event`. `fields` are applied over the saved values.
 */
export function createDraft({ type, userId, set, event, fields }) {
  const original = readOriginalValues({ type, set, event });
  const { photos = [], ...originalFields } = original ?? {};
  return {
    version: DRAFT_VERSION,
    clientId: createRandomId(),
    userId,
    type,
    set: set ? summarizeSet(set) : null,
    entry: event ? { id: event.id, type: event.entryType } : null,
    createdAt: new Date(getServerNow()).toISOString(),
    revision: 0,
    original,
    fields: { date: getToday(), ...originalFields, ...fields },
    // `set.model` is missing when the link is newer than the cached detail.
    model: set?.modelId ? summarizeModel({ ...set, id: set.modelId }) : null,
    photos: photos.map((key) => ({ key })),
    form: null,
    unconfirmed: null,
    wasSubmitted: false,
    isDiscarded: false,
    refusal: null,
  };
}

/** Returns `storedDraft` with the content of `editedDraft`. */
export function createNextRevision(storedDraft, editedDraft) {
  const { type, set, fields, model } = editedDraft;
  const { original, refusal } = storedDraft;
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
    // Whoever saves after a conflict has seen the server's values.
    original: original && { ...original, ...refusal?.conflicts },
    form: null,
    refusal: null,
    ...(type !== storedDraft.type && { type, set }),
  };
}

/** Returns what is left of a discarded draft until the server has withdrawn it. */
export function createWithdrawal(draft) {
  const emptyState = { original: null, form: null, unconfirmed: null, refusal: null };
  return { ...draft, ...emptyState, fields: {}, photos: [], wasSubmitted: true, isDiscarded: true };
}

/** True for a purchase that was refused because its set was deleted meanwhile. */
export function isPurchaseOfDeletedSet({ type, original, refusal }) {
  return type === 'acquisition' && !original && refusal?.code === 'not_found';
}

/** The result is private, because a purchase has no place to publish. */
export function convertPurchaseToFind(draft) {
  const findFields = { kind: 'bought', title: draft.set.title, modelId: draft.model?.id };
  const fields = { ...draft.fields, ...findFields, isPrivate: true };
  return { ...draft, type: 'find', set: null, fields };
}
