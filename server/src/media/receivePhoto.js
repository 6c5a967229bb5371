import { MAX_UPLOAD_BYTES } from '@scanline-scout/common/limits.js';
import {
  createFileSizeError,
  createMediaUnavailableError,
  createMissingPhotoError,
} from './mediaErrors.js';
import { getIncomingDirectory } from './photoFiles.js';

const MULTIPART_LIMITS = { files: 1, fileSize: MAX_UPLOAD_BYTES, fields: 10, fieldSize: 1024 };
// Leaves room for the multipart boundaries and headers.
const MAX_BODY_BYTES = MAX_UPLOAD_BYTES + 64 * 1024;

function convertReceiveError(error) {
  if (error.code === 'FST_REQ_FILE_TOO_LARGE') {
    return createFileSizeError();
  }
  // File system errors name a system call. The others come from a malformed or aborted body.
  return error.syscall ? createMediaUnavailableError(error) : createMissingPhotoError();
}

async function saveRequestFile(request, mediaDirectory) {
  try {
    const { files } = await request.saveRequestFiles({
      tmpdir: getIncomingDirectory(mediaDirectory),
      limits: MULTIPART_LIMITS,
    });
    return files[0];
  } catch (error) {
    // Phones read the reply only after sending the whole body, so the rest is discarded.
    request.raw.unpipe().resume();
    throw convertReceiveError(error);
  }
}

/** Streams the `photo` field to a file that is deleted after the reply, and returns its path. */
export async function receivePhoto(request, mediaDirectory) {
  if (Number(request.headers['content-length']) > MAX_BODY_BYTES) {
    throw createFileSizeError();
  }
  const file = await saveRequestFile(request, mediaDirectory);
  if (file?.fieldname !== 'photo') {
    throw createMissingPhotoError();
  }
  return file.filepath;
}
