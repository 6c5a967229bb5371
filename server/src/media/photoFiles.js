import { mkdir, open, readdir, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { PHOTO_SIZE_NAMES } from './photoSizes.js';

/** Holds each uploaded file until its request ends. */
export function getIncomingDirectory(mediaDirectory) {
  return path.join(mediaDirectory, 'incoming');
}

export function getPhotosDirectory(mediaDirectory) {
  return path.join(mediaDirectory, 'photos');
}

function getShardDirectory(mediaDirectory, key) {
  return path.join(getPhotosDirectory(mediaDirectory), key.slice(0, 2));
}

export function getPhotoPath(mediaDirectory, key, size) {
  return path.join(getShardDirectory(mediaDirectory, key), `${key}-${size}.jpg`);
}

function ignoreErrorCode(code) {
  return (error) => {
    if (error.code !== code) {
      throw error;
    }
  };
}

async function syncDirectory(directory) {
  const handle = await open(directory);
  await handle.sync().finally(() => handle.close());
}

/** Resolves once the files and their directory entries are flushed to disk. */
export async function writePhotoFiles(mediaDirectory, key, jpegsBySize) {
  const shardDirectory = getShardDirectory(mediaDirectory, key);
  // Not recursive, so that it fails if the volume was unmounted since the upload began.
  await mkdir(shardDirectory).catch(ignoreErrorCode('EEXIST'));
  for (const size of PHOTO_SIZE_NAMES) {
    await writeFile(getPhotoPath(mediaDirectory, key, size), jpegsBySize[size], { flush: true });
  }
  await syncDirectory(shardDirectory);
  await syncDirectory(getPhotosDirectory(mediaDirectory));
}

export async function openPhotoFile(mediaDirectory, key, size) {
  const photoPath = getPhotoPath(mediaDirectory, key, size);
  const { size: byteLength } = await stat(photoPath);
  const handle = await open(photoPath);
  return { byteLength, stream: handle.createReadStream() };
}

export async function deletePhotoFiles(mediaDirectory, key) {
  for (const size of PHOTO_SIZE_NAMES) {
    await rm(getPhotoPath(mediaDirectory, key, size), { force: true });
  }
}

/** Deletes the incoming files last written before `cutoff`. */
export async function deleteIncomingFiles(mediaDirectory, cutoff) {
  const incomingDirectory = getIncomingDirectory(mediaDirectory);
  for (const fileName of await readdir(incomingDirectory)) {
    const filePath = path.join(incomingDirectory, fileName);
    // A request that ends meanwhile deletes its own file.
    const fileStats = await stat(filePath).catch(ignoreErrorCode('ENOENT'));
    if (fileStats && fileStats.mtime < cutoff) {
      await rm(filePath, { force: true });
    }
  }
}
