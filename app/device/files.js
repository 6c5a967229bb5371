import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  readFile,
  readdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'base64-js';

// The system may purge caches, but never the documents directory.
const DRAFT_PHOTOS_DIRECTORY = `${DocumentDirectoryPath}/draft-photos`;
const PICKER_COPY_PREFIX = 'rn_image_picker_lib_temp_';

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
  return toByteArray(await readFile(uri, 'base64'));
}

async function deletePickedFiles(uris) {
  await Promise.all(uris.map(deleteFile));
}

async function saveDraftPhoto(name, bytes) {
  await mkdir(DRAFT_PHOTOS_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
  await writeFile(getDraftPhotoPath(name), fromByteArray(bytes), 'base64');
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

/** Deletes the unstripped copies that Android's picker leaves in the cache. Call it at launch. */
export async function deletePickerCopies() {
  const fileNames = await readdir(CachesDirectoryPath);
  const copyNames = fileNames.filter((name) => name.startsWith(PICKER_COPY_PREFIX));
  await deletePickedFiles(copyNames.map((name) => `${CachesDirectoryPath}/${name}`));
}

export const files = {
  readBytes,
  deletePickedFiles,
  saveDraftPhoto,
  getDraftPhotoUri,
  createUploadPart,
  deleteDraftPhoto,
  listDraftPhotos,
};
