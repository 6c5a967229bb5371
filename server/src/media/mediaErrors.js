import { MAX_UPLOAD_BYTES, MAX_UPLOAD_PIXELS } from '@scanline-scout/common/limits.js';
import { ApiError, createFieldError } from '../http/apiError.js';

export function createMissingPhotoError() {
  return createFieldError('photo', 'Send one file, in the multipart field "photo".');
}

export function createUnsupportedPhotoError() {
  return new ApiError(415, 'unsupported_photo', 'Photos must be JPEG, PNG, WebP or HEIC files.');
}

export function createDamagedPhotoError() {
  return new ApiError(400, 'damaged_photo', 'That photo is damaged or incomplete.');
}

export function createFileSizeError() {
  const megabytes = MAX_UPLOAD_BYTES / 1024 ** 2;
  return new ApiError(413, 'photo_too_large', `A photo can be at most ${megabytes} MB.`);
}

export function createPixelCountError() {
  const megapixels = MAX_UPLOAD_PIXELS / 1_000_000;
  return new ApiError(413, 'photo_too_large', `A photo can be at most ${megapixels} megapixels.`);
}

/** The log shows `cause`; the reply does not. */
export function createMediaUnavailableError(cause) {
  const message = 'Photo storage is unavailable. Try again in a few minutes.';
  return Object.assign(new ApiError(503, 'media_unavailable', message), { cause });
}
