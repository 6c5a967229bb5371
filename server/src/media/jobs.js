import { DAY_MS, HOUR_MS } from '@scanline-scout/common/durations.js';
import { deleteReleasedPhotos } from './attachments.js';
import { verifyMediaDirectory } from './mediaDirectory.js';
import { deleteIncomingFiles } from './photoFiles.js';
import { releaseUnattachedPhotos } from './photoQueries.js';

const UNATTACHED_RETENTION_MS = DAY_MS;
// Longer than any request, so an incoming file of this age was left by a crash.
const INCOMING_RETENTION_MS = HOUR_MS;

async function cleanUpMedia(services) {
  const { database, clock, settings } = services;
  await verifyMediaDirectory(services);
  await releaseUnattachedPhotos(database, new Date(clock.now() - UNATTACHED_RETENTION_MS));
  await deleteReleasedPhotos(services);
  // Modification times are real time, whatever `clock` says.
  await deleteIncomingFiles(settings.mediaDirectory, new Date(Date.now() - INCOMING_RETENTION_MS));
}

export const mediaJobs = [{ name: 'clean-up-media', run: cleanUpMedia }];
