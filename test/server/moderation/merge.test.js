import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@scanline-scout/common/durations.js';
import { MISS_COUNT_TO_END } from '@scanline-scout/common/lifecycle.js';
import {
  fileReport,
  findQueueItem,
  flagDuplicate,
  listComments,
  postAction,
  postComment,
  resolveReport,
} from '../../support/moderation.js';
import { listEventKinds, logFind, readPoints, readSet } from '../../support/finds.js';
import { setUpModeration } from './support.js';

const fixture = setUpModeration();

async function addReverbSet(overrides) {
  const [setId] = await fixture.server.addListings([{ priceCents: 9000, ...overrides }], 'reverb');
  return setId;
}

async function mergeSets(duplicateId, originalId = fixture.setId) {
  const report = await flagDuplicate(fixture.reporter, duplicateId, originalId);
  await resolveReport(fixture.moderator, report, 'merge');
}

async function listSetIds(client, path) {
  return (await client.get(path)).body.items.map((set) => set.id);
}

async function endNewestListing(marketplace) {
  fixture.server.marketplaces[marketplace].answer.listings.pop();
  for (let missCount = 0; missCount < MISS_COUNT_TO_END; missCount += 1) {
    await fixture.server.advanceClock(15 * MINUTE_MS);
  }
}

test('the merged id answers with the surviving set', async () => {
  const duplicateId = await addReverbSet();

  await mergeSets(duplicateId);

  assert.equal((await readSet(fixture.author, duplicateId)).id, fixture.setId);
});

test('a merge moves history and comments', async () => {
  const { author, setId } = fixture;
  const duplicateId = await addReverbSet();
  const comment = await postComment(author, duplicateId);

  await mergeSets(duplicateId);

  assert.deepEqual(listEventKinds(await readSet(author, setId)), ['listed', 'listed', 'comment']);
  assert.deepEqual(await listComments(author, setId), [{ ...comment, setId }]);
});

test('a merge moves favorites, and a user who had both sets keeps one', async () => {
  const { author, reporter, setId } = fixture;
  const duplicateId = await addReverbSet();
  await author.put(`/favorites/${duplicateId}`);
  await reporter.put(`/favorites/${duplicateId}`);
  await reporter.put(`/favorites/${setId}`);

  await mergeSets(duplicateId);

  assert.deepEqual(await listSetIds(author, '/favorites'), [setId]);
  assert.deepEqual(await listSetIds(reporter, '/favorites'), [setId]);
});

test('a merge moves a collection entry', async () => {
  const find = await logFind(fixture.author, { kind: 'bought' });

  await mergeSets(find.id);

  assert.deepEqual(await listSetIds(fixture.author, '/collection'), [fixture.setId]);
});

test('a surviving set without a model takes the model of the other', async () => {
  await mergeSets(await addReverbSet({ title: 'Sony PVM-14M2U CRT monitor' }));

  assert.equal((await readSet(fixture.author, fixture.setId)).modelNumber, 'PVM-14M2U');
});

test('a marketplace set survives even when it is the reported duplicate of a find', async () => {
  const { author, setId } = fixture;
  const find = await logFind(author);

  await mergeSets(setId, find.id);

  assert.equal((await readSet(author, find.id)).id, setId);
});

test("the merged set offers each listing's link, and the lowest price", async () => {
  const { ebay, reverb } = fixture.server.marketplaces;

  await mergeSets(await addReverbSet());

  const set = await readSet(fixture.author, fixture.setId);
  assert.equal(set.priceCents, 9000);
  assert.deepEqual(
    set.listings.map((listing) => listing.externalUrl),
    [reverb, ebay].map(({ answer }) => answer.listings.at(-1).externalUrl),
  );
});

test('a merge survives the next fetch', async () => {
  const { server, setId } = fixture;
  await mergeSets(await addReverbSet());

  server.marketplaces.reverb.answer.listings.at(-1).priceCents = 700;
  await server.advanceClock(15 * MINUTE_MS);

  assert.deepEqual(await listSetIds(server.guest, '/sets?priceMax=7'), [setId]);
});

test('the merged set stays active until its last listing ends', async () => {
  const { author, setId } = fixture;
  await mergeSets(await addReverbSet());

  await endNewestListing('ebay');
  assert.equal((await readSet(author, setId)).status, 'active');

  await endNewestListing('reverb');
  assert.equal((await readSet(author, setId)).status, 'ended');
});

test('sets in two different collections cannot be merged', async () => {
  const { author, reporter, moderator } = fixture;
  const firstFind = await logFind(author, { kind: 'bought' });
  const secondFind = await logFind(reporter, { kind: 'bought' });
  const report = await flagDuplicate(reporter, firstFind.id, secondFind.id);

  const { body } = await postAction(moderator, report, 'merge');

  assert.equal(body.error, 'different_collections');
  assert.deepEqual(await readSet(author, firstFind.id), firstFind);
});

test('a confirmed duplicate awards 3 points once to each user who flagged it', async () => {
  const { author, reporter, setId } = fixture;
  const duplicateId = await addReverbSet();
  await flagDuplicate(author, setId, duplicateId);
  await flagDuplicate(reporter, setId, duplicateId);

  await mergeSets(duplicateId, setId);

  assert.deepEqual([await readPoints(author), await readPoints(reporter)], [3, 3]);
});

test('a dismissed duplicate flag awards nothing', async () => {
  const { reporter, moderator, setId } = fixture;
  const report = await flagDuplicate(reporter, await addReverbSet(), setId);

  await resolveReport(moderator, report, 'dismiss');

  assert.equal(await readPoints(reporter), 0);
});

test('an open report follows its set through two merges', async () => {
  const { author, moderator, setId } = fixture;
  const [firstId, secondId] = [await addReverbSet(), await addReverbSet()];
  const report = await fileReport(author, 'set', firstId);

  await mergeSets(firstId, secondId);
  await mergeSets(secondId, setId);

  assert.equal((await findQueueItem(moderator, report)).target.id, setId);
});

test('a duplicate that ingestion queued can be merged', async () => {
  const { server, moderator } = fixture;
  const listing = { title: 'Sony PVM-20M2U CRT monitor', priceCents: 45000 };
  const [originalId] = await server.addListings([listing]);
  const duplicateId = await addReverbSet(listing);
  const { body: queue } = await moderator.get('/moderation/reports');

  await resolveReport(
    moderator,
    queue.items.find((item) => item.isAutomatic),
    'merge',
  );

  assert.equal((await readSet(moderator, duplicateId)).id, originalId);
});
