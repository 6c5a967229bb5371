import { PhotoRejectedError, preparePhoto } from '../../utils/photos/preparePhoto.js';
import { createRandomId } from '../../utils/randomId.js';

const SAVE_FAILURE_MESSAGE = "We couldn't save that photo. Check that your phone has free space.";

// A photo file is named "<clientId>-<random id>.<extension>".

export function getPhotoClientId(fileName) {
  return fileName.split('-')[0];
}

async function importPhoto(files, { clientId, uri }) {
  // The picker can return a URI without a file, which preparePhoto reports as a damaged photo.
  const pickedBytes = await files.readBytes(uri).catch(() => new Uint8Array());
  const { bytes, mimeType, extension } = preparePhoto(pickedBytes);
  const fileName = `${clientId}-${createRandomId()}.${extension}`;
  await files.saveDraftPhoto(fileName, bytes);
  return { fileName, mimeType, key: null };
}

/**
 * Copies up to `limit` picked files, without their metadata, to durable storage and deletes the
 * picker's copies. Returns the `photos`, and `failureMessages` for the files that were unusable.
 */
export async function importPickedPhotos(files, { clientId, uris, limit }) {
  const photos = [];
  const failureMessages = [];
  for (const uri of uris.slice(0, limit)) {
    try {
      photos.push(await importPhoto(files, { clientId, uri }));
    } catch (error) {
      failureMessages.push(
        error instanceof PhotoRejectedError ? error.message : SAVE_FAILURE_MESSAGE,
      );
    }
  }
  await files.deletePickedFiles(uris);
  return { photos, failureMessages };
}
