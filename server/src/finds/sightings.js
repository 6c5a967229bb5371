import sql from 'sql-template-tag';
import { queryFirstRow } from '../database/query.js';
import { lockSet } from '../sets/setQueries.js';
import { insertEntry, updateEntry } from './entries.js';
import { resolveEntryDate } from './entryDate.js';
import { resolvePublicPlace } from './publicPlace.js';
import { withdrawEntry } from './removal.js';
import { refreshSetStatus } from './setStatus.js';

/** Only the town of `input.location` is stored, and the set does not move. */
async function buildSightingData({ transaction, now }, input) {
  const { notes = null, photos = [], sighting = null, location } = input;
  const place = location && (await resolvePublicPlace(transaction, location));
  const date = resolveEntryDate(input.date, now);
  return { date, notes, photos, sighting, locality: place?.locality ?? null };
}

/** Limits `loggedAt`, which comes from the phone, to the time during which the set has existed. */
async function resolveSightingTime({ transaction, now }, { setId, loggedAt = now }) {
  const { firstSeenAt } = await queryFirstRow(
    transaction,
    sql`SELECT first_seen_at AS "firstSeenAt" FROM sets WHERE id = ${setId}`,
  );
  return new Date(Math.min(Math.max(loggedAt, firstSeenAt), now));
}

export const sightingHandler = {
  type: 'sighting',
  async create(context, input) {
    const setId = await lockSet(context.transaction, input.setId);
    const eventId = await insertEntry(context, {
      setId,
      kind: 'logged',
      data: await buildSightingData(context, input),
      at: await resolveSightingTime(context, { setId, loggedAt: input.loggedAt }),
    });
    await refreshSetStatus(context, setId);
    return { setId, eventId };
  },
  async revise(context, { setId, eventId }, input) {
    await updateEntry(context, eventId, await buildSightingData(context, input));
    await refreshSetStatus(context, setId);
  },
  withdraw: withdrawEntry,
};
