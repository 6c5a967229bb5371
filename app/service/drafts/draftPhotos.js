import { PhotoRejectedError, preparePhoto } from '../../utils/photos/preparePhoto.js';
import { createRandomId } from '../../utils/randomId.js';

const SAVE_FAILURE_MESSAGE = "We couldn't save that photo. Check that your phone has free space.";

// A photo file is named "<clientId>-<random id>.<extension>".

export function getPhotoClientId(fileName) {
  return fileName.split('-')[0];
}

async function importPhoto(files, { clientId, uri, maxSidePx }) {
  // The picker can return a URI without a file, which preparePhoto reports as a damaged photo.
  const pickedBytes = await files.readBytes(uri).catch(() => new Uint8Array());
  const { bytes, mimeType, extension } = preparePhoto(pickedBytes, { maxSidePx });
  const fileName = `${clientId}-${createRandomId()}.${extension}`;
  await files.saveDraftPhoto(fileName, bytes);
  return { fileName, mimeType, key: null };
}

/**
 * Copies up to `limit` picked files, without their metadata, to durable storage and deletes the
 * picker's copies. Calls `onPhoto` with each, and returns a message for each unusable file.
 */
export async function importPickedPhotos(files, { clientId, uris, limit, onPhoto }) {
  const failureMessages = [];
  for (const uri of uris.slice(0, limit)) {
    try {
      onPhoto(await importPhoto(files, { clientId, uri }));
    } catch (error) {
      failureMessages.push(
        error instanceof PhotoRejectedError ? error.message : SAVE_FAILURE_MESSAGE,
      );
    }
  }
  await files.deletePickedFiles(uris);
  return failureMessages;
}

export async function deletePickerCopies(files) {
  await files.deletePickedFiles(await files.listPickerCopies());
}

/** Returns null for the empty file that a cancelled camera leaves. */
async function importCameraFile(files, { clientId, uri }) {
  // The picker never got to downscale it. It is the only copy, so a failure leaves that to the server.
  const scaledUri = await files.downscalePhoto(uri).catch(() => uri);
  const request = { clientId, uri: scaledUri, maxSidePx: Infinity };
  return importPhoto(files, request).catch(() => null);
}

/** Returns `draft`, whose camera was open when the app was killed, with the photo that was taken. */
export async function adoptCameraPhoto(files, draft) {
  const { clientId, form } = draft;
  const [uri] = await files.listPickerCopies();
  const photo = uri && (await importCameraFile(files, { clientId, uri }));
  const photos = photo ? [...form.values.photos, photo] : form.values.photos;
  return { ...draft, form: { values: { ...form.values, photos }, isCameraOpen: false } };
}
