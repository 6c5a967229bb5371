import { detectImageFormat } from '@scanline-scout/common/imageFormat.js';
import { MAX_PHOTO_SIDE_PX, MAX_UPLOAD_BYTES } from '@scanline-scout/common/limits.js';
import { stripJpeg } from './stripJpeg.js';
import { stripPng } from './stripPng.js';
import { stripWebp } from './stripWebp.js';

const DAMAGED_MESSAGE = "That photo is damaged or didn't load. Try another one.";
const UNSUPPORTED_MESSAGE = "We couldn't convert that photo. Try a JPEG, PNG or WebP.";
const TOO_LARGE_MESSAGE = "We couldn't shrink that photo. Crop it or try another one.";

const SUPPORTED_FORMATS = {
  jpeg: { stripMetadata: stripJpeg, mimeType: 'image/jpeg', extension: 'jpg' },
  png: { stripMetadata: stripPng, mimeType: 'image/png', extension: 'png' },
  webp: { stripMetadata: stripWebp, mimeType: 'image/webp', extension: 'webp' },
};

/** A photo that cannot be uploaded. `message` is fit to show. */
export class PhotoRejectedError extends Error {
  name = 'PhotoRejectedError';
}

function stripPhoto(bytes, format) {
  try {
    return format.stripMetadata(bytes);
  } catch (error) {
    throw error instanceof RangeError ? new PhotoRejectedError(DAMAGED_MESSAGE) : error;
  }
}

/**
 * Returns `{bytes, mimeType, extension}` of a picked file without any metadata but its
 * orientation, or throws a PhotoRejectedError. The picker converts and downscales photos, but
 * returns the original when it fails to, so its result is checked here.
 */
export function preparePhoto(pickedBytes, { maxSidePx = MAX_PHOTO_SIDE_PX } = {}) {
  if (pickedBytes.length === 0) {
    throw new PhotoRejectedError(DAMAGED_MESSAGE);
  }
  const format = SUPPORTED_FORMATS[detectImageFormat(pickedBytes)];
  if (!format) {
    throw new PhotoRejectedError(UNSUPPORTED_MESSAGE);
  }
  const { bytes, width, height } = stripPhoto(pickedBytes, format);
  if (Math.max(width, height) > maxSidePx || bytes.length > MAX_UPLOAD_BYTES) {
    throw new PhotoRejectedError(TOO_LARGE_MESSAGE);
  }
  return { bytes, mimeType: format.mimeType, extension: format.extension };
}
