import { MAX_PHOTO_SIDE_PX } from '@scanline-scout/common/limits.js';
import { chooseFiles } from './chooseFiles.js';

const JPEG_QUALITY = 0.8;
const ACCEPTED_TYPES = 'image/jpeg,image/png,image/webp,image/heic,.heic';

/** Like the phone's picker, returns a small or undecodable `file` untouched, metadata included. */
async function downscalePhoto(file) {
  const bitmap = await createImageBitmap(file).catch(() => null);
  const scale = bitmap ? MAX_PHOTO_SIDE_PX / Math.max(bitmap.width, bitmap.height) : 1;
  if (scale >= 1) {
    return file;
  }
  const width = Math.max(1, Math.round(bitmap.width * scale));
  const height = Math.max(1, Math.round(bitmap.height * scale));
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  const type = file.type === 'image/png' ? 'image/png' : 'image/jpeg';
  return canvas.convertToBlob({ type, quality: JPEG_QUALITY });
}

async function pickPhotos(limit, inputProperties) {
  const chosenFiles = await chooseFiles({ accept: ACCEPTED_TYPES, ...inputProperties });
  const blobs = await Promise.all(chosenFiles.slice(0, limit).map(downscalePhoto));
  const uris = blobs.map((blob) => URL.createObjectURL(blob));
  return { status: uris.length > 0 ? 'picked' : 'cancelled', uris };
}

export const photos = {
  pickFromLibrary: ({ limit }) => pickPhotos(limit, { multiple: true }),
  takeWithCamera: () => pickPhotos(1, { capture: 'environment' }),
};
