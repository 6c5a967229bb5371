import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { getIncomingDirectory } from '../../../server/src/media/photoFiles.js';
import { waitUntil } from '../../support/waitUntil.js';

async function listIncomingFiles(mediaDirectory) {
  const incomingDirectory = getIncomingDirectory(mediaDirectory);
  const fileNames = await readdir(incomingDirectory);
  return fileNames.map((fileName) => path.join(incomingDirectory, fileName));
}

/** Waits until `expectedCount` uploads are in the incoming directory, and returns their paths. */
export function waitForIncomingFiles(mediaDirectory, expectedCount) {
  return waitUntil(async () => {
    const filePaths = await listIncomingFiles(mediaDirectory);
    return filePaths.length === expectedCount && filePaths;
  });
}
