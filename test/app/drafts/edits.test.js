import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@scanline-scout/common/durations.js';
import { describeConflicts } from '../../../app/components/finds/conflictText.js';
import { resolveConflicts } from '../../../app/service/drafts/conflicts.js';
import {
  logFind,
  logSighting,
  readPhotoWidths,
  readSet,
  uploadPhotos,
} from '../../support/finds.js';
import { setUpDraftPhone } from './support.js';

const fixture = setUpDraftPhone();

/** Edits `set`, which may be an old copy, in the form. Returns the result of the upload. */
async function editInForm(set, enteredValues, draftOptions = { type: 'edit' }) {
  const { phone } = fixture;
  const draft = phone.createDraft({ set, ...draftOptions });
  return phone.attemptUpload(await phone.submitForm(draft, enteredValues));
}

/** Saves `draft` with `enteredValues`, and loses the reply after the server has committed it. */
async function submitAndLoseReply(draft, enteredValues) {
  const { phone } = fixture;
  await phone.submitForm(draft, enteredValues);
  phone.proxy.cutRequest(enteredValues.photoWidths?.length ?? 0, 'before-reply');
  assert.equal((await phone.attemptUpload(draft)).status, 'failed');
  return phone.queue.getSnapshot()[0].draft;
}

async function resolveAndUpload(draft, choices) {
  await fixture.phone.queue.saveDraft(resolveConflicts(draft, choices));
  return (await fixture.phone.attemptUpload(draft)).set;
}

async function findModelId(query) {
  return (await fixture.user.get('/models', { query })).body.items[0].id;
}

test('fixing the title of an old copy keeps the newer photos and price', async () => {
  const { user } = fixture;
  const oldSet = await logFind(user, { kind: 'bought', pricePaidCents: 4000 });
  await editInForm(oldSet, { pricePaid: '55', photoWidths: [60, 70] });

  const { set } = await editInForm(oldSet, { title: 'Zenith console' });

  assert.deepEqual([set.title, set.collectionItem.pricePaidCents], ['Zenith console', 5500]);
  assert.deepEqual(await readPhotoWidths(user, set.photos), [60, 70]);
});

test('editing the notes of an old copy of a purchase keeps the newer photos and price', async () => {
  const { server, user } = fixture;
  const { id } = await logFind(await server.signUp());
  const { body: oldSet } = await user.put(`/collection/${id}`, { pricePaidCents: 4000 });
  await editInForm(oldSet, { pricePaid: '55', photoWidths: [60] }, { type: 'acquisition' });

  const { set } = await editInForm(oldSet, { notes: 'Recapped' }, { type: 'acquisition' });

  const { notes, pricePaidCents, photos } = set.collectionItem;
  assert.deepEqual([notes, pricePaidCents, photos.length], ['Recapped', 5500, 1]);
});

test('editing an old copy of a purchase does not bring a sold set back', async () => {
  const { server, user } = fixture;
  const { id } = await logFind(await server.signUp());
  const { body: oldSet } = await user.put(`/collection/${id}`, {});
  await user.post(`/collection/${id}/sale`, {});

  const { status } = await editInForm(oldSet, { notes: 'Recapped' }, { type: 'acquisition' });

  assert.deepEqual([status, (await readSet(user, id)).status], ['refused', 'sold']);
});

test('a waiting edit keeps a model link that someone else made', async () => {
  const { server, user } = fixture;
  const oldSet = await logFind(user);
  const modelId = await findModelId('PVM-20M2U');
  await (await server.signUp()).put(`/sets/${oldSet.id}/model`, { modelId });

  const { set } = await editInForm(oldSet, { title: 'Gray monitor' });

  assert.equal(set.modelId, modelId);
});

test('a removed model stays removed, although the title names it', async () => {
  const linkedSet = await logFind(fixture.user, { title: 'Sony PVM-20M2U' });
  const { set: unlinkedSet } = await editInForm(linkedSet, { model: null });

  const { set } = await editInForm(unlinkedSet, { title: 'Looks like a Sony PVM-20M2U' });

  assert.deepEqual([Boolean(linkedSet.modelId), set.modelId], [true, null]);
});

test('switching to Spotted and back keeps the purchase', async () => {
  const purchase = { kind: 'bought', pricePaidCents: 4000, serialNumber: '007' };
  const boughtSet = await logFind(fixture.user, purchase);
  const { set: spottedSet } = await editInForm(boughtSet, { kind: 'spotted' });

  const { set } = await editInForm(spottedSet, { kind: 'bought' });

  assert.deepEqual(set.collectionItem, boughtSet.collectionItem);
});

test('switching to Bought keeps the date and currency of an earlier purchase', async () => {
  const { user } = fixture;
  const { id } = await logFind(user, { date: '2020-01-01', priceCents: 100, currency: 'CAD' });
  const purchase = { date: '2020-02-02', pricePaidCents: 900, currency: 'EUR' };
  const { body: spottedSet } = await user.put(`/collection/${id}`, purchase);

  const { set } = await editInForm(spottedSet, { kind: 'bought' });

  assert.deepEqual(set.collectionItem, spottedSet.collectionItem);
});

test('switching to Spotted and back leaves a sold set sold', async () => {
  const { user } = fixture;
  const { id } = await logFind(user, { kind: 'bought' });
  const { body: soldSet } = await user.post(`/collection/${id}/sale`, {});
  const { set: spottedSet } = await editInForm(soldSet, { kind: 'spotted' });

  const { set } = await editInForm(spottedSet, { kind: 'bought' });

  assert.deepEqual([set.status, set.collectionItem], ['sold', null]);
});

test('editing an old copy of a sighting keeps its newer photo', async () => {
  const { server, user } = fixture;
  const { id } = await logFind(await server.signUp());
  const oldSet = await logSighting(user, id, { sighting: 'gone' });
  const options = { type: 'entry', event: oldSet.events.find((event) => event.canEdit) };
  await editInForm(oldSet, { photoWidths: [60] }, options);

  const { set } = await editInForm(oldSet, { sighting: 'still_there' }, options);

  const { data } = set.events.find((event) => event.canEdit);
  assert.deepEqual([set.status, data.photos.length], ['spotted', 1]);
});

test('a conflict shows both values', async () => {
  const oldSet = await logFind(fixture.user, { kind: 'bought', pricePaidCents: 4000 });
  await editInForm(oldSet, { pricePaid: '40', pricePaidCurrency: 'EUR' });

  const { draft } = await editInForm(oldSet, { pricePaid: '55' });

  assert.deepEqual(describeConflicts(draft), [
    { name: 'pricePaidCents', label: 'Price paid', ownText: '$55', savedText: '€40' },
  ]);
});

test('a conflict over a first price shows the currency of each', async () => {
  const oldSet = await logFind(fixture.user);
  await editInForm(oldSet, { price: '40', currency: 'EUR' });

  const { draft } = await editInForm(oldSet, { price: '55' });

  assert.deepEqual(describeConflicts(draft), [
    { name: 'priceCents', label: 'Asking price', ownText: '$55', savedText: '€40' },
  ]);
});

for (const [choice, expectedNotes] of Object.entries({
  own: 'No remote',
  saved: 'Powers on',
  both: 'Powers on\n\nNo remote',
})) {
  test(`the choice "${choice}" settles a conflict, and the other changes are saved`, async () => {
    const oldSet = await logFind(fixture.user);
    await editInForm(oldSet, { notes: 'Powers on' });
    const changes = { notes: 'No remote', title: 'Zenith', photoWidths: [60] };
    const { draft } = await editInForm(oldSet, changes);

    const { ownFind } = await resolveAndUpload(draft, { notes: choice });

    const { notes, title, photos } = ownFind;
    assert.deepEqual([notes, title, photos.length], [expectedNotes, 'Zenith', 1]);
  });
}

test('an edit whose reply was lost can be changed back', async () => {
  const { user, phone } = fixture;
  const oldSet = await logFind(user, { title: 'First' });
  const draft = await submitAndLoseReply(phone.createDraft({ type: 'edit', set: oldSet }), {
    title: 'Second',
    photoWidths: [60],
  });

  await phone.submitForm(draft, { title: 'First', photos: [] });
  const { set } = await phone.attemptUpload(draft);

  assert.deepEqual([set.title, set.photos], ['First', []]);
});

test("correcting a new find whose reply was lost keeps another phone's changes", async () => {
  const { user, phone } = fixture;
  const values = { title: 'First', postalCode: '60614' };
  const draft = await submitAndLoseReply(phone.createDraft({ type: 'find' }), values);
  const [{ id }] = (await user.get('/finds')).body.items;
  const photos = await uploadPhotos(user, 1);
  await user.patch(`/sets/${id}`, { photos, notes: 'Powers on' });

  await phone.submitForm(draft, { title: 'Second' });
  const { ownFind } = (await phone.attemptUpload(draft)).set;

  assert.deepEqual([ownFind.title, ownFind.notes, ownFind.photos], ['Second', 'Powers on', photos]);
});

test('an expired key removes no saved photo when another phone has removed an earlier one', async () => {
  const { phone, server, user } = fixture;
  const draft = await phone.saveDraft({ photoWidths: [60, 70] });
  const { set: oldSet } = await phone.attemptUpload(draft);
  const edit = await phone.saveDraft({ type: 'edit', set: oldSet, photoWidths: [80] });
  phone.proxy.cutRequest(1, 'before-request');
  await phone.attemptUpload(edit);
  await user.patch(`/sets/${oldSet.id}`, { photos: oldSet.photos.slice(1) });
  await server.advanceClock(2 * DAY_MS);

  await phone.attemptUpload(edit);

  const { photos } = await readSet(user, oldSet.id);
  assert.deepEqual(await readPhotoWidths(user, photos), [70, 80]);
});

/** Saves a find whose request is lost, saves it again with `fields`, and sends only one request. */
async function repeatLostFind({ firstFields, fields }) {
  const { phone, user } = fixture;
  const draft = await phone.saveDraft({ fields: firstFields });
  phone.proxy.cutRequest(0, 'before-request');
  await phone.attemptUpload(draft);
  await phone.editDraft(draft, fields);
  phone.proxy.cutRequest(1, 'before-request');
  await phone.attemptUpload(draft);
  const [{ id }] = (await user.get('/finds')).body.items;
  return readSet(user, id);
}

test('a find that was made private after a lost request is never public', async () => {
  const set = await repeatLostFind({
    firstFields: { kind: 'spotted' },
    fields: { kind: 'bought', isPrivate: true },
  });

  assert.equal(set.visibility, 'private');
});

test('a position that was reduced to its town after a lost request is never a pin', async () => {
  const position = { lat: 41.92, lng: -87.65 };
  const location = { ...position, precision: 'town' };

  const set = await repeatLostFind({ firstFields: { location: position }, fields: { location } });

  assert.deepEqual(set.ownFind.location, location);
});

test('a find that is made private after a lost reply becomes private', async () => {
  const { phone } = fixture;
  const values = { title: 'Zenith', postalCode: '60614' };
  const draft = await submitAndLoseReply(phone.createDraft({ type: 'find' }), values);

  await phone.submitForm(draft, { kind: 'bought', isPrivate: true, pricePaid: '40' });
  const { set } = await phone.attemptUpload(draft);

  assert.deepEqual([set.visibility, set.collectionItem.pricePaidCents], ['private', 4000]);
});
