import { randomBytes } from 'node:crypto';
import pLimit from 'p-limit';
import { runInTransaction } from '../database/transaction.js';
import { ApiError } from '../http/apiError.js';
import { createMediaUnavailableError } from './mediaErrors.js';
import { writePhotoFiles } from './photoFiles.js';
import { countUnattachedPhotos, insertPhoto, releasePhotos } from './photoQueries.js';

export const PHOTO_KEY_PATTERN = /^[\da-f]{32}$/;
export const MAX_UNATTACHED_PHOTO_COUNT = 100;

const QUOTA_MESSAGE = 'You have too many unfinished uploads. Try again tomorrow.';

// An fsync holds one of libuv's four threads until the disk answers.
const writeQueue = pLimit(1);

/** Stores `jpegsBySize` as an unattached photo of `userId`, and returns its key once durable. */
export async function storePhoto({ database, clock, settings }, { userId, jpegsBySize }) {
  const key = randomBytes(16).toString('hex');
  await runInTransaction(database, async (transaction) => {
    if ((await countUnattachedPhotos(transaction, userId)) >= MAX_UNATTACHED_PHOTO_COUNT) {
      throw new ApiError(429, 'upload_quota_exceeded', QUOTA_MESSAGE);
    }
    await insertPhoto(transaction, { key, userId, now: clock.now() });
  });

  try {
    await writeQueue(() => writePhotoFiles(settings.mediaDirectory, key, jpegsBySize));
  } catch (error) {
    await releasePhotos(database, [key]);
    throw createMediaUnavailableError(error);
  }
  return key;
}
