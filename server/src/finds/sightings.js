import { releasePhotos } from '../media/photoQueries.js';
import { refreshSets } from '../sets/refreshSets.js';
import { resolveSetId } from '../sets/setQueries.js';
import { allocateEventIds } from './entryQueries.js';
import { pickFields, replacePhotos, resolveEntryDate } from './entryValues.js';
import { notifyLoggers } from './notifyLoggers.js';
import { resolvePublicPlace } from './publicPlace.js';
import { resolveChanges } from './resolveChanges.js';
import { deleteSightingRow, saveSightings } from './sightingRecords.js';
import { lockRecords } from './userWrite.js';

const SIGHTING_FIELDS = ['sighting', 'date', 'notes', 'photos'];

/** Only the town of `changes.location` is stored, and the set does not move. */
async function saveSighting(context, stored, changes) {
  const { transaction, now } = context;
  const sighting = { ...stored, ...pickFields(changes, SIGHTING_FIELDS) };
  sighting.date = resolveEntryDate(sighting.date, now);
  if (changes.location !== undefined) {
    sighting.locality =
      changes.location && (await resolvePublicPlace(transaction, changes.location)).locality;
  }
  await replacePhotos(context, { previousKeys: stored.photos, keys: sighting.photos });
  await saveSightings(transaction, [sighting]);
}

/** Returns `{setId, sightingId}`. */
export async function logSighting(context, input) {
  const { transaction, user, now } = context;
  const records = await lockRecords(context, input.setId);
  const setId = await resolveSetId(transaction, records.setId);
  const [id] = await allocateEventIds(transaction, 1);
  // `loggedAt` comes from the phone, so it is limited to the time during which the set has existed.
  const createdAtMs = Math.min(
    ...[...records.finds, ...records.listings].map((origin) => origin.firstSeenAt),
  );
  const loggedAt = new Date(Math.min(Math.max(input.loggedAt ?? now, createdAtMs), now));

  await saveSighting(context, { id, setId, userId: user.id, photos: [], loggedAt }, input);
  await refreshSets(transaction, [setId], { now });
  await notifyLoggers(context, records, {
    sightingId: id,
    status: input.sighting ?? 'still_there',
  });
  return { setId, sightingId: id };
}

export async function editSighting(context, sighting, input) {
  const changes = resolveChanges(pickFields(sighting, SIGHTING_FIELDS), input);
  await saveSighting(context, sighting, { ...changes, location: input.location });
}

export async function deleteSighting({ transaction }, sighting) {
  await deleteSightingRow(transaction, sighting.id);
  await releasePhotos(transaction, sighting.photos);
}
