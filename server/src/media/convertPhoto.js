import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { MINUTE_MS } from '@scanline-scout/common/durations.js';
import { IMAGE_SIGNATURE_LENGTH, detectImageFormat } from '@scanline-scout/common/imageFormat.js';
import pLimit from 'p-limit';
import {
  createDamagedPhotoError,
  createMediaUnavailableError,
  createPixelCountError,
  createUnsupportedPhotoError,
} from './mediaErrors.js';

const ENCODER_PROCESS_URL = new URL('./encoderProcess.js', import.meta.url);
const ENCODER_TIMEOUT_MS = 2 * MINUTE_MS;

// HEIC takes seconds per file, so it does not queue ahead of the JPEGs and PNGs that the app sends.
const heicQueue = pLimit(1);
const defaultQueue = pLimit(1);

async function readSignature(filePath) {
  try {
    return await buffer(createReadStream(filePath, { end: IMAGE_SIGNATURE_LENGTH - 1 }));
  } catch (error) {
    throw createMediaUnavailableError(error);
  }
}

/**
 * In the server's own process, the decoders would keep their memory after each photo, take libuv
 * threads from gzip and, for HEIC, block the event loop.
 */
async function runEncoderProcess(filePath, format) {
  const child = fork(ENCODER_PROCESS_URL, [filePath, format], {
    execArgv: [],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    timeout: ENCODER_TIMEOUT_MS,
  });
  let result = null;
  child.once('message', (message) => {
    result = message;
  });
  const [exitCode, signal] = await once(child, 'close');
  if (!result) {
    throw new Error(`Encoder process exited with ${signal ?? exitCode} and no result.`);
  }
  return result;
}

/**
 * Converts the uploaded file at `filePath` to upright sRGB JPEGs without metadata, as
 * `{full, card, pin}`, or throws an ApiError.
 */
export async function convertPhoto(filePath) {
  // Checked first, so that sharp's SVG, TIFF and other parsers never see an upload.
  const format = detectImageFormat(await readSignature(filePath));
  if (!format) {
    throw createUnsupportedPhotoError();
  }
  const queue = format === 'heic' ? heicQueue : defaultQueue;
  const { jpegsBySize, failure } = await queue(runEncoderProcess, filePath, format).catch(
    (error) => {
      throw createMediaUnavailableError(error);
    },
  );
  if (failure) {
    // Throws a 503 instead if decoding failed because the media directory went away meanwhile.
    await readSignature(filePath);
    throw failure === 'too_large' ? createPixelCountError() : createDamagedPhotoError();
  }
  return jpegsBySize;
}
