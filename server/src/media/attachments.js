import { ApiError } from '../http/apiError.js';
import { verifyMediaDirectory } from './mediaDirectory.js';
import { deletePhotoFiles } from './photoFiles.js';
import { deletePhotoRows, listReleasedKeys, markPhotosAttached } from './photoQueries.js';

const UNKNOWN_PHOTO_MESSAGE = 'A photo is no longer available. Upload it again.';
const DELETION_BATCH_SIZE = 500;

/**
 * Attaches the uploads `keys` of `userId`, except those among `previousKeys`. Throws a 400 with a
 * field `photos.<index>` for each key that is unknown, another user's, already attached or repeated.
 */
export async function attachPhotos(transaction, { keys, previousKeys = [], userId }) {
  const addedKeys = keys.filter((key) => !previousKeys.includes(key));
  const attachedKeys = await markPhotosAttached(transaction, { keys: addedKeys, userId });
  if (attachedKeys.length === addedKeys.length) {
    return;
  }
  const validKeys = [...previousKeys, ...attachedKeys];
  const fields = {};
  for (const [index, key] of keys.entries()) {
    const isRepeated = keys.indexOf(key) < index;
    if (isRepeated || !validKeys.includes(key)) {
      fields[`photos.${index}`] = UNKNOWN_PHOTO_MESSAGE;
    }
  }
  throw new ApiError(400, 'unknown_photo', UNKNOWN_PHOTO_MESSAGE, fields);
}

/**
 * Deletes a batch of released photos. It logs a failure instead of throwing, because the caller's
 * change is already committed and the cleanup job retries.
 */
export async function deleteReleasedPhotos({ database, settings, logger }) {
  try {
    const keys = await listReleasedKeys(database, DELETION_BATCH_SIZE);
    if (keys.length === 0) {
      return;
    }
    for (const key of keys) {
      await deletePhotoFiles(settings.mediaDirectory, key);
    }
    // Throws if the files were missing only because the volume is unmounted.
    await verifyMediaDirectory({ database, settings });
    await deletePhotoRows(database, keys);
  } catch (error) {
    logger.error({ err: error }, 'Deleting released photos failed');
  }
}
