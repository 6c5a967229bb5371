import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeConflicts } from '../../../app/components/finds/conflictText.js';
import { resolveConflicts } from '../../../app/service/drafts/conflicts.js';
import {
  CHICAGO_POSTAL_CODE,
  logFind,
  readPhotoWidths,
  readSet,
  uploadPhotos,
} from '../../support/finds.js';
import { createPhoto } from '../../support/photos.js';
import { setUpDraftPhone } from './support.js';

const NEW_PHOTO = { fileName: 'abc-1.jpg', mimeType: 'image/jpeg', key: null };
const ENTRY_FIELDS = { date: '2026-03-13', notes: 'Powers on' };
const PURCHASE_FIELDS = { ...ENTRY_FIELDS, pricePaidCents: 4000, currency: 'EUR' };
const FIND_FIELDS = {
  ...PURCHASE_FIELDS,
  kind: 'bought',
  title: 'Zenith',
  modelId: null,
  location: CHICAGO_POSTAL_CODE,
};

const fixture = setUpDraftPhone();

/** Launches the app on a record as release 1.0.0 stored it, and returns the draft that it reads. */
async function launchWithRecord({ type, setId, fields, isInCollection = false }) {
  const { phone, user } = fixture;
  const setFlags = {
    isSpottedFind: true,
    isInCollection,
    hasLeftCollection: false,
    isMerged: false,
  };
  const record = {
    version: 1,
    clientId: 'abc',
    userId: user.id,
    type,
    set: setId ? { id: setId, title: 'TV', ...setFlags } : null,
    createdAt: '2026-03-14T06:30:00.000Z',
    revision: 1,
    fields,
    model: null,
    photos: [NEW_PHOTO],
    wasSubmitted: false,
    isDiscarded: false,
    refusal: null,
  };
  phone.killApp();
  await phone.storage.setItem('draft:abc', JSON.stringify(record));
  phone.draftFiles.set(NEW_PHOTO.fileName, await createPhoto({ width: 90 }));
  phone.launchApp();
  await phone.queue.waitUntilLoaded();
  return phone.queue.getSnapshot()[0].draft;
}

async function uploadRecord(record) {
  return (await fixture.phone.attemptUpload(await launchWithRecord(record))).set;
}

function readPurchase({ collectionItem: { acquiredOn, pricePaidCents, pricePaidCurrency } }) {
  return [acquiredOn, pricePaidCents, pricePaidCurrency];
}

test('a find uploads', async () => {
  const set = await uploadRecord({ type: 'find', fields: FIND_FIELDS });

  assert.deepEqual([set.title, set.ownFind.notes, set.photos.length], ['Zenith', 'Powers on', 1]);
  assert.deepEqual(readPurchase(set), ['2026-03-13', 4000, 'EUR']);
});

test('a find keeps its values through the form', async () => {
  const { phone } = fixture;
  const draft = await launchWithRecord({ type: 'find', fields: FIND_FIELDS });

  const { set } = await phone.attemptUpload(await phone.submitForm(draft, {}));

  assert.deepEqual([set.title, set.ownFind.notes, set.photos.length], ['Zenith', 'Powers on', 1]);
  assert.deepEqual(readPurchase(set), ['2026-03-13', 4000, 'EUR']);
});

test('a sighting uploads', async () => {
  const { id: setId } = await logFind(fixture.user);
  const fields = { ...ENTRY_FIELDS, location: null, sighting: 'still_there' };

  const { events } = await uploadRecord({ type: 'sighting', setId, fields });

  const { data } = events.find((event) => event.entryType === 'sighting');
  assert.deepEqual([data.notes, data.photos.length], ['Powers on', 1]);
});

for (const isInCollection of [false, true]) {
  test(`a purchase uploads (isInCollection=${isInCollection})`, async () => {
    const { id: setId } = await logFind(await fixture.server.signUp());
    if (isInCollection) {
      await fixture.user.put(`/collection/${setId}`, { pricePaidCents: 100 });
    }
    const fields = { ...PURCHASE_FIELDS, onlyIfAbsent: !isInCollection };

    const set = await uploadRecord({ type: 'acquisition', setId, fields, isInCollection });

    assert.deepEqual(readPurchase(set), ['2026-03-13', 4000, 'EUR']);
  });
}

test('an edit uploads, and removes no photo or link that it never saw', async () => {
  const { user } = fixture;
  const { id: setId } = await logFind(user, { photos: await uploadPhotos(user, 1) });
  const [{ id: modelId }] = (await user.get('/models')).body.items;
  await user.put(`/sets/${setId}/model`, { modelId });

  await uploadRecord({ type: 'edit', setId, fields: FIND_FIELDS });

  const set = await readSet(user, setId);
  assert.deepEqual([set.title, set.modelId], ['Zenith', modelId]);
  assert.deepEqual(await readPhotoWidths(user, set.photos), [90, 64]);
});

test("a bought find's position is published as its town", async () => {
  const location = { lat: 41.92, lng: -87.65 };

  const set = await uploadRecord({ type: 'find', fields: { ...FIND_FIELDS, location } });

  assert.deepEqual(set.ownFind.location, { ...location, precision: 'town' });
});

test('an edit that lacks nothing needs no review', async () => {
  const { id: setId } = await logFind(fixture.user, { title: 'TV' });

  await uploadRecord({ type: 'edit', setId, fields: FIND_FIELDS });

  assert.equal(await fixture.phone.hasNoDraftData(), true);
});

/** Uploads an edit that lacks the saved photo, notes and price, and returns the draft that is left. */
async function uploadEditWithRemovals() {
  const { phone, user } = fixture;
  const { id: setId } = await logFind(user, {
    ...FIND_FIELDS,
    photos: await uploadPhotos(user, 1),
  });
  const fields = { ...FIND_FIELDS, notes: '', pricePaidCents: null };
  return (await phone.attemptUpload(await launchWithRecord({ type: 'edit', setId, fields }))).draft;
}

test('an edit asks about the saved values that it lacks', async () => {
  const conflicts = describeConflicts(await uploadEditWithRemovals());

  assert.deepEqual(
    conflicts.map(({ ownText, savedText }) => [ownText, savedText]),
    [
      ['1 photo', '2 photos'],
      ['None', '€40'],
      ['None', 'Powers on'],
    ],
  );
});

for (const [choice, expected] of [
  ['own', [[90], null, null]],
  ['saved', [[90, 64], 4000, 'Powers on']],
]) {
  test(`the review of an edit applies the choice "${choice}"`, async () => {
    const { phone, user } = fixture;
    const draft = await uploadEditWithRemovals();
    const choices = { photos: choice, pricePaidCents: choice, notes: choice };

    await phone.queue.saveDraft(resolveConflicts(draft, choices));
    const { photos, collectionItem, ownFind } = (await phone.attemptUpload(draft)).set;

    const photoWidths = await readPhotoWidths(user, photos);
    assert.deepEqual([photoWidths, collectionItem.pricePaidCents, ownFind.notes], expected);
  });
}
