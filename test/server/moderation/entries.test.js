import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  assertSetRestored,
  logFind,
  logSighting,
  readCollection,
  readSet,
} from '../../support/finds.js';
import { fileReport, findQueueItem } from '../../support/moderation.js';
import { uploadPhoto } from '../../support/photos.js';
import { setUpModeration } from './support.js';

const fixture = setUpModeration();

function hideEntry(event) {
  return fixture.reportAndResolve('entry', event.id, 'hide');
}

test("a report on a sighting names its author, not the set's logger", async () => {
  const { author, reporter, moderator } = fixture;
  const find = await logFind(reporter);
  const { events } = await logSighting(author, find.id, { notes: 'Offensive note' });

  const item = await findQueueItem(moderator, await fileReport(reporter, 'entry', events[0].id));

  assert.deepEqual([item.author.id, item.target.data], [author.id, events[0].data]);
});

test('hiding a sighting leaves the find as it was before', async () => {
  const { author, reporter } = fixture;
  const find = await readSet(fixture.server.guest, (await logFind(reporter)).id);
  const { events } = await logSighting(author, find.id, { sighting: 'gone', notes: 'Offensive' });

  await hideEntry(events[0]);

  await assertSetRestored(fixture.server.guest, find);
});

test("a hidden entry's photo is no longer served", async () => {
  const { author, server, setId } = fixture;
  const photoKey = await uploadPhoto(author);
  const { events } = await logSighting(author, setId, { photos: [photoKey] });

  await hideEntry(events[0]);

  assert.equal((await server.guest.get(`/media/${photoKey}`)).status, 404);
});

test('a later revision of a hidden sighting stays hidden', async () => {
  const { author, setId } = fixture;
  const sighting = { clientId: 'hidden', notes: 'Offensive note' };
  const { events } = await logSighting(author, setId, sighting);
  await hideEntry(events[0]);

  const set = await logSighting(author, setId, { ...sighting, revision: 2 });

  assert.doesNotMatch(JSON.stringify(set), /Offensive/);
});

test('hiding a false purchase and sale leaves the find as it was before', async () => {
  const { author, reporter } = fixture;
  const find = await readSet(fixture.server.guest, (await logFind(reporter)).id);
  await author.put(`/collection/${find.id}`);
  const [sale, purchase] = (await author.post(`/collection/${find.id}/sale`)).body.events;

  await hideEntry(sale);
  await hideEntry(purchase);

  await assertSetRestored(fixture.server.guest, find);
});

test("a hidden purchase stays in its author's collection without marking the find as owned", async () => {
  const { author, reporter } = fixture;
  const find = await logFind(reporter);
  const { body } = await author.put(`/collection/${find.id}`, { pricePaidCents: 500 });

  await hideEntry(body.events[0]);

  const [item] = (await readCollection(author)).items;
  assert.deepEqual([item.pricePaidCents, item.status], [500, 'spotted']);
});

test("a marketplace's event cannot be reported as an entry", async () => {
  const { reporter, setId } = fixture;
  const [listedEvent] = (await readSet(reporter, setId)).events;

  const report = { targetType: 'entry', targetId: listedEvent.id, reason: 'Spam' };

  assert.equal((await reporter.post('/reports', report)).status, 404);
});
