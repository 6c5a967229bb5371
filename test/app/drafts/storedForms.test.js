import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { convertDraftToValues } from '../../../app/components/finds/findFormValues.js';
import { readPhotoWidths } from '../../support/finds.js';
import { METADATA_MARKER, createPhoto } from '../../support/photos.js';
import { setUpDraftPhone } from './support.js';

const fixture = setUpDraftPhone();

/** Stores a form that has a title, a place and one photo. */
async function fillForm({
  draft = fixture.phone.createDraft({ type: 'find' }),
  isCameraOpen,
} = {}) {
  const { phone } = fixture;
  const values = {
    ...convertDraftToValues(draft, 'US'),
    title: 'Half typed',
    postalCode: '60614',
    photos: await phone.createPhotos(draft, [60]),
  };
  await phone.queue.storeForm(draft, { values, isCameraOpen });
  return draft;
}

async function restartAndReadItem() {
  const { phone } = fixture;
  phone.restartApp();
  await phone.queue.waitUntilLoaded();
  return phone.queue.getSnapshot()[0];
}

async function restartAndSave() {
  const { phone } = fixture;
  const { draft } = await restartAndReadItem();
  return (await phone.attemptUpload(await phone.submitForm(draft, draft.form.values))).set;
}

test('a form keeps its text and photos when the app is killed', async () => {
  await fillForm();

  const set = await restartAndSave();

  assert.equal(set.title, 'Half typed');
  assert.deepEqual(await readPhotoWidths(fixture.user, set.photos), [60]);
});

test('nothing of a form is uploaded before it is saved', async () => {
  const { phone } = fixture;
  await fillForm();
  await restartAndReadItem();
  phone.queue.setOnline(true);

  await phone.attemptUpload(await phone.saveDraft());

  assert.deepEqual(phone.proxy.requests, ['POST /sets']);
});

test("the camera's leftover file is downscaled on the phone", async () => {
  const { pickedFiles, draftFiles } = fixture.phone;
  await fillForm({ isCameraOpen: true });
  pickedFiles.set('camera', await createPhoto({ width: 4000 }));

  const { draft } = await restartAndReadItem();

  const { width } = await sharp(draftFiles.get(draft.form.values.photos[1].fileName)).metadata();
  assert.equal(width, 2048);
});

test("the camera's leftover file joins the form even if downscaling fails", async (t) => {
  t.mock.method(fixture.phone.files, 'downscalePhoto', () =>
    Promise.reject(new Error('No memory')),
  );
  await fillForm({ isCameraOpen: true });
  fixture.phone.pickedFiles.set('camera', await createPhoto({ width: 4000 }));

  const set = await restartAndSave();

  assert.deepEqual(await readPhotoWidths(fixture.user, set.photos), [60, 2048]);
});

test("no copy of the camera's leftover file keeps its metadata", async () => {
  const { pickedFiles, draftFiles } = fixture.phone;
  await fillForm({ isCameraOpen: true });
  pickedFiles.set('camera', await createPhoto());

  await restartAndReadItem();

  assert.deepEqual([pickedFiles.size, draftFiles.size], [0, 2]);
  assert.equal(Buffer.concat([...draftFiles.values()]).includes(METADATA_MARKER), false);
});

test('the empty file of a cancelled camera is not adopted', async () => {
  await fillForm({ isCameraOpen: true });
  fixture.phone.pickedFiles.set('camera', new Uint8Array());

  const { draft } = await restartAndReadItem();

  assert.equal(draft.form.values.photos.length, 1);
});

test('a copy that the picker left before the camera opened is not adopted', async () => {
  const { phone } = fixture;
  const draft = await fillForm();
  phone.pickedFiles.set('library', await createPhoto());
  const { values } = phone.queue.getSnapshot()[0].draft.form;
  await phone.queue.storeForm(draft, { values, isCameraOpen: true });

  const item = await restartAndReadItem();

  assert.equal(item.draft.form.values.photos.length, 1);
});

test('a discarded form leaves nothing on the phone', async () => {
  const { clientId } = await fillForm();

  await fixture.phone.queue.discardForm(clientId);

  assert.equal(await fixture.phone.hasNoDraftData(), true);
});

test('discarding the changes to a saved draft uploads it as it was saved', async () => {
  const { phone } = fixture;
  const draft = await fillForm({ draft: await phone.saveDraft({ fields: { title: 'Saved' } }) });

  await phone.queue.discardForm(draft.clientId);

  assert.equal((await phone.attemptUpload(draft)).set.title, 'Saved');
});

test('a write of the form that is still pending does not undo the save', async () => {
  const { phone } = fixture;
  const draft = phone.createDraft({ type: 'find' });

  phone.queue.storeForm(draft, { values: convertDraftToValues(draft, 'US') });
  await phone.queue.saveDraft(draft);

  assert.equal((await restartAndReadItem()).status, 'offline');
});
