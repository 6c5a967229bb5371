import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS } from '@scanline-scout/common/durations.js';
import {
  findEvent,
  logFind,
  logSighting,
  readSet,
  readPoints,
  readVisibility,
  uploadPhotos,
} from '../../support/finds.js';
import { otherUser, server, setUpCollectors, user } from './collectors.js';

setUpCollectors();

const VISIBLE = { isInFeed: true, isOnMap: true };

test('its photos belong to its entry, not to the set', async () => {
  const { id, photos } = await logFind(otherUser, { photos: await uploadPhotos(otherUser, 10) });
  const sightingPhotos = await uploadPhotos(user, 2);

  const set = await logSighting(user, id, { photos: sightingPhotos });

  assert.deepEqual(set.photos, photos);
  assert.deepEqual(set.events[0].data.photos, sightingPhotos);
});

test('it publishes its town and does not move the set', async () => {
  const { id, lat } = await logFind(otherUser);

  const set = await logSighting(user, id, {
    date: '2026-01-02',
    location: { postalCode: '04101' },
  });

  assert.deepEqual(findEvent(set, 'sighting').data, {
    date: '2026-01-02',
    locality: 'Portland, ME',
  });
  assert.equal(set.lat, lat);
});

test('it earns no point', async () => {
  await logSighting(user, (await logFind(otherUser)).id);

  assert.equal(await readPoints(user), 0);
});

test('a find reported gone leaves the Feed and the Map 24 hours after the first report', async () => {
  const set = await logFind(otherUser, { title: 'vanishing' });
  await logSighting(user, set.id, { sighting: 'gone' });

  await server.advanceClock(23 * HOUR_MS);
  assert.deepEqual(await readVisibility(server.guest, set), VISIBLE);

  await logSighting(otherUser, set.id, { sighting: 'gone' });
  await server.advanceClock(HOUR_MS);
  assert.deepEqual(await readVisibility(server.guest, set), { isInFeed: false, isOnMap: false });
});

test('a later "still there" undoes "gone", also after the find has left the Feed', async () => {
  const { id } = await logFind(otherUser, { title: 'returning' });
  await logSighting(user, id, { sighting: 'gone' });
  await server.advanceClock(2 * DAY_MS);

  const set = await logSighting(user, id, { sighting: 'still_there' });

  assert.deepEqual([set.status, set.lastSighting, set.endedAt], ['spotted', 'still_there', null]);
  assert.deepEqual(await readVisibility(server.guest, set), VISIBLE);
});

test('a "gone" with an earlier date does not override "still there"', async () => {
  const { id } = await logFind(otherUser, { date: '2026-03-01' });
  await logSighting(otherUser, id, { sighting: 'still_there', date: '2026-03-03' });

  const set = await logSighting(user, id, { sighting: 'gone', date: '2026-03-02' });

  assert.equal(set.lastSighting, 'still_there');
});

test('within a day, sightings count in the order of logging, not of upload', async () => {
  const date = '2026-03-01';
  const { id } = await logFind(otherUser, { date });
  const loggedAt = server.clock.now();
  server.clock.advanceBy(HOUR_MS);
  await logSighting(otherUser, id, { sighting: 'gone', date });

  const set = await logSighting(user, id, { sighting: 'still_there', date, loggedAt });

  assert.equal(set.lastSighting, 'gone');
});

test('a logging time in the future cannot fix the last word', async () => {
  const { id } = await logFind(otherUser);
  await logSighting(user, id, { sighting: 'gone', loggedAt: '2999-01-01T00:00:00Z' });

  const set = await logSighting(otherUser, id, { sighting: 'still_there' });

  assert.equal(set.lastSighting, 'still_there');
});

test('"gone" does not take a set from its owner', async () => {
  const { id } = await logFind(otherUser, { kind: 'bought' });

  await logSighting(user, id, { sighting: 'gone' });

  const set = await readSet(otherUser, id);
  assert.equal(set.status, 'owned');
  assert.notEqual(set.collectionItem, null);
});

test('"gone" does not end a marketplace listing', async () => {
  const [setId] = await server.addListings([{}]);

  const set = await logSighting(user, setId, { sighting: 'gone' });

  assert.deepEqual([set.status, set.lastSighting], ['active', null]);
});

test('a "gone" dated before the find ends nothing', async () => {
  const { id } = await logFind(otherUser, { date: '2026-03-02' });

  const set = await logSighting(user, id, { sighting: 'gone', date: '2026-03-01' });

  assert.equal(set.status, 'spotted');
});
