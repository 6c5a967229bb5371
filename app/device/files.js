import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  appendFile,
  exists,
  mkdir,
  read,
  readDir,
  readdir,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { MAX_PHOTO_SIDE_PX } from '@scanline-scout/common/limits.js';
import { fromByteArray, toByteArray } from 'base64-js';
import { NativeModules } from 'react-native';

// The system may purge caches, but never the documents directory.
const DRAFT_PHOTOS_DIRECTORY = `${DocumentDirectoryPath}/draft-photos`;
const PICKER_COPY_PREFIX = 'rn_image_picker_lib_temp_';
// Base64 is converted on the JavaScript thread, which handles input only between chunks.
const CHUNK_BYTES = 16 * 1024;

function getDraftPhotoPath(name) {
  return `${DRAFT_PHOTOS_DIRECTORY}/${name}`;
}

// unlink rejects for a missing file.
async function deleteFile(pathOrUri) {
  if (await exists(pathOrUri)) {
    await unlink(pathOrUri);
  }
}

async function readBytes(uri) {
  const { size } = await stat(uri);
  const bytes = new Uint8Array(size);
  for (let offset = 0; offset < size; offset += CHUNK_BYTES) {
    bytes.set(toByteArray(await read(uri, CHUNK_BYTES, offset, 'base64')), offset);
  }
  return bytes;
}

async function deletePickedFiles(uris) {
  await Promise.all(uris.map(deleteFile));
}

async function saveDraftPhoto(name, bytes) {
  await mkdir(DRAFT_PHOTOS_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
  await writeFile(getDraftPhotoPath(name), '', 'base64');
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    const chunk = bytes.subarray(offset, offset + CHUNK_BYTES);
    await appendFile(getDraftPhotoPath(name), fromByteArray(chunk), 'base64');
  }
}

async function getDraftPhotoUri(name) {
  return `file://${getDraftPhotoPath(name)}`;
}

async function createUploadPart(name, mimeType) {
  return { uri: await getDraftPhotoUri(name), name, type: mimeType };
}

function deleteDraftPhoto(name) {
  return deleteFile(getDraftPhotoPath(name));
}

async function listDraftPhotos() {
  return (await exists(DRAFT_PHOTOS_DIRECTORY)) ? readdir(DRAFT_PHOTOS_DIRECTORY) : [];
}

/** Returns the URIs of the unstripped files that Android's picker left in the cache, largest first. */
async function listPickerCopies() {
  return (await readDir(CachesDirectoryPath))
    .filter(({ name }) => name.startsWith(PICKER_COPY_PREFIX))
    .sort((first, second) => second.size - first.size)
    .map(({ path }) => `file://${path}`);
}

/** Returns the URI of a downscaled JPEG of a picker copy, which is a picker copy too. Android only. */
async function downscalePhoto(uri) {
  const outputUri = `${uri}.scaled.jpg`;
  await NativeModules.PhotoScalerModule.downscalePhoto(uri, outputUri, MAX_PHOTO_SIDE_PX);
  return outputUri;
}

export const files = {
  readBytes,
  listPickerCopies,
  downscalePhoto,
  deletePickedFiles,
  saveDraftPhoto,
  getDraftPhotoUri,
  createUploadPart,
  deleteDraftPhoto,
  listDraftPhotos,
};
