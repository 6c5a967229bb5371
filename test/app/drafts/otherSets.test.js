import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  convertPurchaseToFind,
  isPurchaseOfDeletedSet,
} from '../../../app/service/drafts/draft.js';
import { logFind, readPhotoWidths, readSet } from '../../support/finds.js';
import { setUpDraftPhone } from './support.js';

const fixture = setUpDraftPhone();

for (const [name, report] of Object.entries({
  Gone: { type: 'sighting', fields: { sighting: 'gone' } },
  'I took it': { type: 'acquisition' },
})) {
  test(`an uploaded "${name}" is undone offline, across a restart`, async () => {
    const { server, user, phone } = fixture;
    const set = await logFind(await server.signUp());
    const draft = await phone.saveDraft({ set, ...report });
    assert.notEqual((await phone.attemptUpload(draft)).set.status, 'spotted');

    await phone.queue.discardDraft(draft);
    phone.restartApp();
    await phone.drainQueue();

    const { status, events } = await readSet(user, set.id);
    assert.deepEqual([status, events.length], ['spotted', 1]);
  });
}

test('"I took it" holds when it follows an Undo that has not arrived yet', async () => {
  const { server, user, phone } = fixture;
  const set = await logFind(await server.signUp());
  const undoneDraft = await phone.saveDraft({ type: 'acquisition', set });
  await phone.attemptUpload(undoneDraft);
  await phone.queue.discardDraft(undoneDraft);

  await phone.attemptUpload(await phone.saveDraft({ type: 'acquisition', set }));

  assert.equal(await phone.hasNoDraftData(), true);
  assert.ok((await readSet(user, set.id)).collectionItem);
});

test('an offline purchase of a find that was deleted meanwhile is kept as a find', async () => {
  const { server, user, phone } = fixture;
  const logger = await server.signUp();
  const deletedSet = await logFind(logger, { title: 'Zenith console' });
  const purchase = phone.createDraft({ type: 'acquisition', set: deletedSet });
  await phone.submitForm(purchase, { pricePaid: '40', photoWidths: [60] });
  await logger.delete(`/sets/${deletedSet.id}`);
  const { draft } = await phone.attemptUpload(purchase);
  assert.equal(isPurchaseOfDeletedSet(draft), true);

  await phone.queue.saveDraft(convertPurchaseToFind(draft));
  const { set } = await phone.attemptUpload(draft);

  assert.deepEqual([set.title, set.collectionItem.pricePaidCents], ['Zenith console', 4000]);
  assert.deepEqual(await readPhotoWidths(user, set.ownFind.photos), [60]);
});

test('the notes and photos of a link that is already known are added to its set', async () => {
  const { server, phone } = fixture;
  const url = 'https://www.facebook.com/marketplace/item/1234567890/';
  const knownSet = await logFind(await server.signUp(), { venue: 'online', url });
  const values = { url, postalCode: '60614', notes: 'Seller says RGB', photoWidths: [60] };

  const { set } = await phone.attemptUpload(
    await phone.submitForm(phone.createDraft({ type: 'find' }), values),
  );

  const { data } = set.events.find((event) => event.entryType === 'sighting');
  assert.deepEqual([set.id, data.notes, data.photos.length], [knownSet.id, 'Seller says RGB', 1]);
});
