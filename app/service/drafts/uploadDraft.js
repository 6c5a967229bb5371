import { ApiError } from '../apiClient.js';
import { saveCollectionItem } from '../collection.js';
import {
  createFind,
  createSighting,
  updateFind,
  uploadPhoto,
  withdrawSubmission,
} from '../finds.js';

const REFUSAL_STATUSES = [400, 403, 404, 409, 410, 413, 415];
// These come from a proxy or from a request that arrived incomplete, not from the draft's content.
const TRANSPORT_ERROR_CODES = ['unexpected', 'bad_request'];
const MISSING_FILE_MESSAGE = 'It is no longer on this phone. Remove it and save again.';

const SUBMITTERS = {
  find: (_draft, body, config) => createFind(body, config),
  edit: ({ set }, body, config) => updateFind(set.id, body, config),
  acquisition: ({ set }, body, config) => saveCollectionItem(set.id, body, config),
  sighting: ({ set, createdAt }, body, config) =>
    createSighting(set.id, { ...body, loggedAt: createdAt }, config),
};

class PhotoRefusedError extends Error {
  name = 'PhotoRefusedError';

  constructor(photoIndex, reason) {
    super(`Photo ${photoIndex + 1}: ${reason}`);
  }
}

/** True when sending the same draft again would fail in the same way. */
function isRefusal(error) {
  if (error instanceof ApiError) {
    return REFUSAL_STATUSES.includes(error.status) && !TRANSPORT_ERROR_CODES.includes(error.code);
  }
  return error instanceof PhotoRefusedError;
}

async function uploadPhotoFile({ fileName, mimeType }, index, { files, getRequestConfig }) {
  // A missing file would look like a network failure, and be retried forever.
  if (!(await files.listDraftPhotos()).includes(fileName)) {
    throw new PhotoRefusedError(index, MISSING_FILE_MESSAGE);
  }
  try {
    return await uploadPhoto(await files.createUploadPart(fileName, mimeType), getRequestConfig());
  } catch (error) {
    throw isRefusal(error) ? new PhotoRefusedError(index, error.message) : error;
  }
}

/** Uploads the photos that have no key, in order, and stores each key as soon as it is known. */
async function uploadMissingPhotos(clientId, context) {
  const { store } = context;
  for (const [index, photo] of store.getDraft(clientId).photos.entries()) {
    if (!photo.key) {
      const key = await uploadPhotoFile(photo, index, context);
      const draft = store.getDraft(clientId);
      const photos = draft.photos.map((other) => (other === photo ? { ...photo, key } : other));
      await store.writeDraft({ ...draft, photos });
    }
  }
}

async function submitDraft(clientId, context) {
  const { store, getRequestConfig } = context;
  await uploadMissingPhotos(clientId, context);
  // Stored before the request, because the server may commit it even if no reply arrives.
  const draft = await store.writeDraft({ ...store.getDraft(clientId), wasSubmitted: true });
  const photos = draft.photos.map((photo) => photo.key);
  const body = { ...draft.fields, clientId, revision: draft.revision, photos };
  const set = await SUBMITTERS[draft.type](draft, body, getRequestConfig());
  if (!set?.id) {
    throw new Error(`The reply to a draft is not a set (type=${draft.type})`);
  }
  return set;
}

/** Clears the keys named in `fields`. A photo that was deleted and has no local file is dropped. */
function clearUnknownKeys(draft, fields) {
  const photos = draft.photos
    .map((photo, index) => (fields[`photos.${index}`] ? { ...photo, key: null } : photo))
    .filter((photo) => photo.key || photo.fileName);
  return { ...draft, photos };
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

/**
 * Makes one attempt to submit or withdraw the stored draft `clientId`. Resolves to `{status}`:
 * 'uploaded' with the `set`, 'refused' with the `refusal`, or 'withdrawn'. Rejects on a failure
 * that is transient. `context` is `{store, files, getRequestConfig}`.
 */
export async function uploadDraft(clientId, context) {
  const { store, getRequestConfig } = context;
  const { isDiscarded } = store.getDraft(clientId);
  let result = { status: 'withdrawn' };
  try {
    if (isDiscarded) {
      await withdrawSubmission(clientId, getRequestConfig());
    } else {
      result = { status: 'uploaded', set: await submitWithValidKeys(clientId, context) };
    }
  } catch (error) {
    if (!isRefusal(error)) {
      throw error;
    }
    if (!isDiscarded && error.code !== 'withdrawn') {
      const refusal = { message: error.message, fields: error.fields ?? {} };
      await store.writeDraft({ ...store.getDraft(clientId), refusal });
      return { status: 'refused', refusal };
    }
  }
  await store.removeDraft(clientId);
  return result;
}
