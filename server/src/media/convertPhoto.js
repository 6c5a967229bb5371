import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { MINUTE_MS } from '@scanline-scout/common/durations.js';
import { IMAGE_SIGNATURE_LENGTH, detectImageFormat } from '@scanline-scout/common/imageFormat.js';
import { MAX_PHOTO_SIDE_PX, MAX_UPLOAD_PIXELS } from '@scanline-scout/common/limits.js';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { encodePhoto } from './encodePhoto.js';
import {
  createDamagedPhotoError,
  createMediaUnavailableError,
  createPixelCountError,
  createUnsupportedPhotoError,
} from './mediaErrors.js';

const ENCODER_PROCESS_URL = new URL('./encoderProcess.js', import.meta.url);
const ENCODER_TIMEOUT_MS = 2 * MINUTE_MS;

// sharp runs on libuv's four threads, which gzip, file reads and password hashing need too.
const inProcessQueue = pLimit(1);
const childProcessQueue = pLimit(1);

async function readSignature(filePath) {
  try {
    return await buffer(createReadStream(filePath, { end: IMAGE_SIGNATURE_LENGTH - 1 }));
  } catch (error) {
    throw createMediaUnavailableError(error);
  }
}

async function encodeInChildProcess(filePath, format) {
  const child = fork(ENCODER_PROCESS_URL, [filePath, format], {
    execArgv: [],
    serialization: 'advanced',
    stdio: 'ignore',
    timeout: ENCODER_TIMEOUT_MS,
  });
  let jpegsBySize = null;
  child.once('message', (message) => {
    jpegsBySize = message;
  });
  const [exitCode, signal] = await once(child, 'close');
  if (exitCode !== 0) {
    throw createMediaUnavailableError(new Error(`Encoder exited with ${signal ?? exitCode}.`));
  }
  return jpegsBySize;
}

/** Resolves to the result of `encodePhoto`, or to null when the file cannot be decoded. */
async function encodeFile(filePath, format) {
  const header = await sharp(filePath, { failOn: 'error', limitInputPixels: false })
    .metadata()
    .catch(() => null);
  if (!header) {
    return null;
  }
  const pixelCount = header.width * header.height;
  if (pixelCount > MAX_UPLOAD_PIXELS) {
    throw createPixelCountError();
  }
  // Decoding an original can take hundreds of megabytes, and decoding HEIC blocks the event loop.
  if (format === 'heic' || pixelCount > MAX_PHOTO_SIDE_PX ** 2) {
    return childProcessQueue(() => encodeInChildProcess(filePath, format));
  }
  return inProcessQueue(() => encodePhoto(filePath).catch(() => null));
}

/** Converts the uploaded file at `filePath` to a JPEG per size, or throws an ApiError. */
export async function convertPhoto(filePath) {
  // Checked first, so that sharp's SVG, TIFF and other parsers never see an upload.
  const format = detectImageFormat(await readSignature(filePath));
  if (!format) {
    throw createUnsupportedPhotoError();
  }
  const jpegsBySize = await encodeFile(filePath, format);
  if (!jpegsBySize) {
    // Throws a 503 instead if decoding failed because the media directory went away meanwhile.
    await readSignature(filePath);
    throw createDamagedPhotoError();
  }
  return jpegsBySize;
}
