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

/** Clears the keys named in `fields`. A photo that was deleted and has no local file is dropped. */
export function clearUnknownKeys(draft, fields) {
  const photos = draft.photos
    .map((photo, index) => (fields[`photos.${index}`] ? { ...photo, key: null } : photo))
    .filter((photo) => photo.key || photo.fileName);
  return { ...draft, photos };
}
