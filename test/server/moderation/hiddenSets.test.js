import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SECOND_MS } from '@scanline-scout/common/durations.js';
import {
  findEvent,
  logFind,
  logSighting,
  readCollection,
  readSet,
  uploadPhotos,
} from '../../support/finds.js';
import { hideTarget, mergeSets, undoAction } from '../../support/moderation.js';
import { setUpModeration } from './support.js';

const fixture = setUpModeration();

test("a merged find's hidden title does not return when the other find is deleted", async () => {
  const { server, author, reporter, moderator } = fixture;
  const original = await logFind(reporter);
  const offensive = await logFind(author, { title: 'Offensive words' });
  await mergeSets(moderator, offensive.id, original.id);
  await hideTarget(moderator, 'entry', offensive.ownFind.eventId);

  await reporter.delete(`/sets/${original.id}`);

  for (const path of ['/sets', `/sets/${original.id}`, `/sets/${offensive.id}`]) {
    assert.doesNotMatch(JSON.stringify((await server.guest.get(path)).body), /Offensive/, path);
  }
});

/** Merges a find that is linked to a model with an unlinked one, and hides the linked one's entry. */
async function hideLinkedFind({ doesSurvive }) {
  const { author, reporter, moderator } = fixture;
  const [model] = (await author.get('/models?query=PVM-20M2U')).body.items;
  const original = await logFind(reporter, { title: 'Wood console' });
  const linked = await logFind(author, { title: 'Spam', modelId: model.id });
  const [duplicate, survivor] = doesSurvive ? [original, linked] : [linked, original];
  await mergeSets(moderator, duplicate.id, survivor.id);
  const action = await hideTarget(moderator, 'entry', linked.ownFind.eventId);
  return { setId: survivor.id, modelId: model.id, action };
}

for (const doesSurvive of [false, true]) {
  test(`hiding a merged find removes its model link (doesSurvive=${doesSurvive})`, async () => {
    const { setId } = await hideLinkedFind({ doesSurvive });

    assert.equal((await readSet(fixture.reporter, setId)).modelId, null);
  });
}

test('hiding a merged find removes a model link that its logger made after the merge', async () => {
  const { author, reporter, moderator } = fixture;
  const duplicate = await logFind(author, { title: 'Spam' });
  const survivor = await logFind(reporter, { title: 'Wood console' });
  await mergeSets(moderator, duplicate.id, survivor.id);
  const { body: link } = await author.put(`/sets/${survivor.id}/model`, { modelId: '1' });

  await hideTarget(moderator, 'entry', duplicate.ownFind.eventId);

  assert.deepEqual([link.model.id, (await readSet(reporter, survivor.id)).modelId], ['1', null]);
});

test('a model link that is hidden with its find loses its points', async () => {
  const { server, author, reporter, moderator } = fixture;
  const duplicate = await logFind(author, { title: 'Spam' });
  await author.put(`/sets/${duplicate.id}/model`, { modelId: '1' });
  await mergeSets(moderator, duplicate.id, (await logFind(reporter, { title: 'Console' })).id);
  const query = "SELECT FROM point_entries WHERE user_id = $1 AND reason = 'set_link'";
  const countAwards = async () => (await server.database.query(query, [author.id])).rowCount;
  const initialCount = await countAwards();

  await hideTarget(moderator, 'entry', duplicate.ownFind.eventId);

  assert.deepEqual([initialCount, await countAwards()], [1, 0]);
});

test("undoing the hide restores a merged find's model link", async () => {
  const { setId, modelId, action } = await hideLinkedFind({ doesSurvive: false });

  await undoAction(fixture.moderator, action);

  assert.equal((await readSet(fixture.reporter, setId)).modelId, modelId);
});

test('the logger of a hidden find can link the merged set again', async () => {
  const { setId, modelId } = await hideLinkedFind({ doesSurvive: true });
  fixture.server.clock.advanceBy(SECOND_MS);

  await fixture.author.put(`/sets/${setId}/model`, { modelId });

  assert.equal((await readSet(fixture.reporter, setId)).modelId, modelId);
});

test('the logger of a hidden find can delete it, with its exact position', async () => {
  const { server, author, moderator } = fixture;
  const { id } = await logFind(author, { location: { lat: 41.92345, lng: -87.65432 } });
  await hideTarget(moderator, 'set', id);

  await author.delete(`/sets/${id}`);

  const query = 'SELECT FROM find_locations WHERE user_id = $1';
  assert.equal((await server.database.query(query, [author.id])).rowCount, 0);
});

for (const action of ['hide', 'ban']) {
  test(`after a ${action}, an owner keeps their record and photo, marked as not public`, async () => {
    const { author, reporter } = fixture;
    const { id } = await logFind(author, { photos: await uploadPhotos(author, 1) });
    const photos = await uploadPhotos(reporter, 1);
    await reporter.put(`/collection/${id}`, { pricePaidCents: 29_000, photos });

    await fixture.reportAndResolve('set', id, action);

    const { items, totals } = await readCollection(reporter);
    assert.deepEqual(
      [items[0].visibility, items[0].photos, totals[0].totalCents],
      ['hidden', photos, 29_000],
    );
    assert.equal((await reporter.get(`/media/${photos[0]}`)).status, 200);
  });
}

test("an owner of a hidden set is not shown its logger's notes", async () => {
  const { author, reporter, moderator } = fixture;
  const { id } = await logFind(author, { notes: 'Offensive words' });
  await reporter.put(`/collection/${id}`);

  await hideTarget(moderator, 'set', id);

  assert.doesNotMatch(JSON.stringify(await readSet(reporter, id)), /Offensive/);
});

test('making a hidden set private and public again does not show it', async () => {
  const { server, author, moderator } = fixture;
  const { id } = await logFind(author, { kind: 'bought' });
  await hideTarget(moderator, 'set', id);

  await author.patch(`/sets/${id}`, { isPrivate: true });
  await author.patch(`/sets/${id}`, { isPrivate: false });

  assert.equal((await server.guest.get(`/sets/${id}`)).status, 404);
});

test('hiding the entry of the find that leads a merged set hides its title', async () => {
  const { server, author, reporter, moderator } = fixture;
  const offensive = await logFind(author, { title: 'Offensive words' });
  const original = await logFind(reporter);
  await mergeSets(moderator, offensive.id, original.id);

  await hideTarget(moderator, 'entry', offensive.ownFind.eventId);

  assert.equal((await readSet(server.guest, original.id)).title, original.title);
});

test('a refused edit of a sighting on a hidden set saves nothing', async () => {
  const { server, author, moderator, setId } = fixture;
  const sighting = findEvent(await logSighting(author, setId, { notes: 'Before' }), 'sighting');
  const logItem = await hideTarget(moderator, 'set', setId);

  const { status } = await author.patch(`/entries/${sighting.id}`, { notes: 'After' });

  await undoAction(moderator, logItem);
  const { data } = findEvent(await readSet(server.guest, setId), 'sighting');
  assert.deepEqual([status, data.notes], [404, 'Before']);
});
