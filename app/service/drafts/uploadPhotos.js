import { uploadPhoto } from '../finds.js';
import { PhotoRefusedError, isRefusal } from './refusals.js';

const MISSING_FILE_MESSAGE = 'It is no longer on this phone. Remove it and save again.';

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
export async function uploadMissingPhotos(clientId, context) {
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

/**
 * Clears the keys that the server refused in `fields`. For an edit, its indexes refer to the merged
 * list of photos, so every added photo loses its key.
 */
export function clearUnknownKeys(draft, fields) {
  const isUnknown = ({ key }, index) =>
    draft.original ? !draft.original.photos.includes(key) : fields[`photos.${index}`];
  const photos = draft.photos.map((photo, index) =>
    isUnknown(photo, index) ? { ...photo, key: null } : photo,
  );
  return { ...draft, photos };
}
