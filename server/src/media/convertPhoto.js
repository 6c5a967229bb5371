import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { MINUTE_MS, SECOND_MS } from '@scanline-scout/common/durations.js';
import { IMAGE_SIGNATURE_LENGTH, detectImageFormat } from '@scanline-scout/common/imageFormat.js';
import pLimit from 'p-limit';
import Tinypool from 'tinypool';
import {
  createDamagedPhotoError,
  createMediaUnavailableError,
  createPixelCountError,
  createUnsupportedPhotoError,
} from './mediaErrors.js';

const ENCODER_TIMEOUT_MS = 2 * MINUTE_MS;
// An idle process exits, which returns the decoders' memory.
const IDLE_TIMEOUT_MS = 10 * SECOND_MS;

/**
 * In the server's own process, the decoders would keep their memory, take libuv threads from gzip
 * and, for HEIC, block the event loop.
 */
function createEncoder(processCount) {
  const pool = new Tinypool({
    filename: new URL('./encodePhoto.js', import.meta.url).href,
    runtime: 'child_process',
    serialization: 'advanced',
    execArgv: [],
    minThreads: 0,
    maxThreads: processCount,
    idleTimeout: IDLE_TIMEOUT_MS,
  });
  // Emitted when an idle process is killed. The next photo starts another.
  pool.on('error', () => {});
  // Photos wait here instead of in the pool, so that the timeout does not count the wait.
  const limit = pLimit(processCount);
  return (task) => limit(() => pool.run(task, { signal: AbortSignal.timeout(ENCODER_TIMEOUT_MS) }));
}

// HEIC takes seconds per file, so it does not queue ahead of the formats that the app sends.
const encodeHeic = createEncoder(1);
const encodeOtherFormat = createEncoder(2);

async function readSignature(filePath) {
  try {
    return await buffer(createReadStream(filePath, { end: IMAGE_SIGNATURE_LENGTH - 1 }));
  } catch (error) {
    throw createMediaUnavailableError(error);
  }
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
  const encode = format === 'heic' ? encodeHeic : encodeOtherFormat;
  const { jpegsBySize, failure } = await encode({ filePath, format }).catch((error) => {
    throw createMediaUnavailableError(error);
  });
  if (failure) {
    // Throws a 503 instead if decoding failed because the media directory went away meanwhile.
    await readSignature(filePath);
    throw failure === 'too_large' ? createPixelCountError() : createDamagedPhotoError();
  }
  return jpegsBySize;
}
