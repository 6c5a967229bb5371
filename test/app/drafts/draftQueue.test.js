import assert from 'node:assert/strict';
import { after, afterEach, before, beforeEach, describe, test } from 'node:test';
import { DAY_MS } from '@scanline-scout/common/durations.js';
import { getUploadProgress } from '../../../app/components/finds/draftText.js';
import { startDraftPhone } from '../../support/draftPhone.js';
import {
  CHICAGO_POSTAL_CODE,
  listLoggedSetIds,
  logFind,
  readPhotoWidths,
  readSet,
  uploadPhotos,
} from '../../support/finds.js';
import { METADATA_MARKER, createPhoto } from '../../support/photos.js';
import { startTestServer } from '../../support/testServer.js';
import { waitUntil } from '../../support/waitUntil.js';

const UNKNOWN_PLACE = { location: { postalCode: '00000', country: 'US' } };

let server;
let user;
let phone;

before(async () => {
  server = await startTestServer();
});
after(() => server.close());

function describeWithPhone(name, defineTests) {
  describe(name, () => {
    beforeEach(async () => {
      user = await server.signUp();
      phone = await startDraftPhone(server, user);
    });
    afterEach(() => phone.close());
    defineTests();
  });
}

function listStatuses() {
  return phone.queue.getSnapshot().map((item) => item.status);
}

async function readOnlySet() {
  const setIds = await listLoggedSetIds(server, user);
  assert.equal(setIds.length, 1);
  return readSet(user, setIds[0]);
}

async function saveAndLoseReply() {
  const draft = await phone.saveDraft();
  phone.proxy.cutRequest(0, 'before-reply');
  await phone.attemptUpload(draft);
  return { draft, set: await readOnlySet() };
}

describeWithPhone('storage', () => {
  test("a photo is stored without its metadata, and the picker's copy is deleted", async () => {
    await phone.saveDraft({ photoWidths: [60] });

    const [bytes] = phone.draftFiles.values();
    assert.equal(Buffer.from(bytes).includes(METADATA_MARKER), false);
    assert.equal(phone.pickedFiles.size, 0);
  });

  test('an unusable file is reported, and the others are kept', async () => {
    const buffers = [Buffer.from('not an image'), await createPhoto()];

    const { photos, failureMessages } = await phone.importPhotos('a', buffers);

    assert.deepEqual([photos.length, failureMessages.length], [1, 1]);
  });

  test('a failed write rejects the save', async (context) => {
    context.mock.method(phone.storage, 'setItem', () => Promise.reject(new Error('Disk full')));

    await assert.rejects(phone.saveDraft(), /Disk full/);
  });

  test('a launch deletes the photos that no draft or form has', async () => {
    const draft = await phone.saveDraft({ photoWidths: [60] });
    await phone.importPhotos('unsaved', [await createPhoto()]);

    phone.restartApp();

    await waitUntil(() => phone.queue.getSnapshot().length === 1);
    assert.deepEqual([...phone.draftFiles.keys()], [draft.photos[0].fileName]);
  });

  for (const json of ['{"version": 3}', '{"version": 1, "cli']) {
    test(`the unreadable record ${json} keeps its photos and blocks nothing`, async () => {
      const draft = await phone.saveDraft();
      await phone.storage.setItem('draft:other', json);
      phone.draftFiles.set('other-1.jpg', await createPhoto());
      phone.restartApp();

      assert.equal((await phone.attemptUpload(draft)).status, 'uploaded');
      assert.deepEqual(await phone.storage.getAllKeys(), ['draft:other']);
      assert.equal(phone.draftFiles.size, 1);
    });
  }
});

describeWithPhone('uploading', () => {
  test('an offline draft waits', async () => {
    await phone.saveDraft();

    assert.deepEqual(listStatuses(), ['offline']);
  });

  test('progress names each step', async () => {
    await phone.saveDraft({ photoWidths: [60, 70] });
    const labels = new Set();
    phone.queue.subscribe(() => {
      phone.queue.getSnapshot().forEach(({ draft }) => labels.add(getUploadProgress(draft).label));
    });

    await phone.drainQueue();

    assert.deepEqual([...labels], ['Uploading photo 1 of 2', 'Uploading photo 2 of 2', 'Saving']);
  });

  test('nothing is public after photo 2 of 3 fails', async () => {
    const draft = await phone.saveDraft({ photoWidths: [60, 70, 80] });
    phone.proxy.cutRequest(1, 'mid-request');

    await phone.attemptUpload(draft);

    assert.deepEqual(phone.proxy.requests, ['POST /media', 'POST /media']);
    assert.deepEqual(await listLoggedSetIds(server, user), []);
  });

  test('a failed draft does not block the next one, and is retried automatically', async () => {
    await phone.saveDraft();
    await phone.saveDraft({ photoWidths: [60] });
    phone.proxy.cutRequest(0, 'before-request');

    await phone.drainQueue();

    assert.deepEqual(phone.proxy.requests, [
      'POST /sets',
      'POST /media',
      'POST /sets',
      'POST /sets',
    ]);
  });

  test('a photo whose key has expired is uploaded again', async () => {
    const draft = await phone.saveDraft({ photoWidths: [60, 70] });
    phone.proxy.cutRequest(1, 'before-request');
    await phone.attemptUpload(draft);
    await server.advanceClock(7 * DAY_MS);

    const { set } = await phone.attemptUpload(draft);

    assert.deepEqual(await readPhotoWidths(user, set.photos), [60, 70]);
  });

  test('a draft that is open in the form is not sent', async () => {
    phone.queue.pauseDraft((await phone.saveDraft()).clientId);
    await phone.saveDraft();

    phone.queue.setOnline(true);

    await waitUntil(() => listStatuses().join() === 'waiting');
    assert.equal(phone.proxy.requests.length, 1);
  });

  test('an edit drops a photo that was deleted elsewhere, and adds its own', async () => {
    const set = await logFind(user, { photos: await uploadPhotos(user, 1) });
    await phone.saveDraft({ type: 'edit', set, photoWidths: [90] });
    await user.patch(`/sets/${set.id}`, { photos: [] });

    await phone.drainQueue();

    assert.deepEqual(await readPhotoWidths(user, (await readOnlySet()).photos), [90]);
  });

  for (const type of ['sighting', 'acquisition']) {
    test(`a draft of type ${type} adds one entry despite a lost reply`, async () => {
      const draft = await phone.saveDraft({ type, set: await logFind(user), photoWidths: [60] });
      phone.proxy.cutRequest(1, 'before-reply');
      await phone.attemptUpload(draft);

      const { set } = await phone.attemptUpload(draft);

      assert.deepEqual([set.events.length, set.events[0].data.photos.length], [2, 1]);
    });
  }
});

describeWithPhone('refusals', () => {
  test('a refused draft says why, and does not block the others', async () => {
    await phone.saveDraft({ fields: UNKNOWN_PLACE });
    await phone.saveDraft({ fields: { title: 'Second' } });

    phone.queue.setOnline(true);

    await waitUntil(() => listStatuses().join() === 'refused');
    assert.equal(phone.queue.getSnapshot()[0].message, "We couldn't find that postal code.");
    assert.equal((await readOnlySet()).title, 'Second');
  });

  test('a corrected draft uploads without sending its photos again', async () => {
    const draft = await phone.saveDraft({ fields: UNKNOWN_PLACE, photoWidths: [60] });
    await phone.attemptUpload(draft);

    await phone.editDraft(draft, { location: CHICAGO_POSTAL_CODE });
    await phone.drainQueue();

    assert.deepEqual(phone.proxy.requests, ['POST /media', 'POST /sets', 'POST /sets']);
  });

  test('a missing photo file is named', async () => {
    const draft = await phone.saveDraft({ photoWidths: [60, 70] });
    phone.draftFiles.delete(draft.photos[1].fileName);

    const { refusal } = (await phone.attemptUpload(draft)).draft;

    assert.match(refusal.message, /^Photo 2: It is no longer on this phone/);
  });

  test('a photo that the server refuses is named', async () => {
    const draft = await phone.saveDraft({ photoWidths: [60] });
    phone.draftFiles.set(draft.photos[0].fileName, Buffer.from('not an image'));

    const { refusal } = (await phone.attemptUpload(draft)).draft;

    assert.match(refusal.message, /^Photo 1: Photos must be JPEG/);
  });
});

describeWithPhone('accounts', () => {
  test('a 401 keeps the draft, which uploads after sign-in', async () => {
    const draft = await phone.saveDraft({ photoWidths: [60] });
    await user.post('/auth/logout', {});
    assert.equal((await phone.attemptUpload(draft)).status, 'failed');

    const credentials = { login: user.username, password: user.password };
    const { token } = (await server.guest.post('/auth/login', credentials)).body;
    phone.signIn({ id: user.id, token });
    await phone.drainQueue();

    assert.equal((await readOnlySet()).photos.length, 1);
  });

  test('another account neither sees nor sends the draft', async () => {
    const otherUser = await server.signUp();
    await phone.saveDraft();

    phone.signIn(otherUser);
    phone.queue.setOnline(true);

    assert.deepEqual(await listLoggedSetIds(server, otherUser), []);
    assert.deepEqual(phone.queue.getSnapshot(), []);
    phone.signIn(user);
    await phone.drainQueue();
    assert.equal((await readOnlySet()).loggedBy, user.id);
  });

  test('an account change in the middle of an upload stops it', async () => {
    const otherUser = await server.signUp();
    await phone.saveDraft({ photoWidths: [60, 70] });
    const unsubscribe = phone.queue.subscribe(() => {
      if (phone.queue.getSnapshot()[0].draft.photos[0].key) {
        unsubscribe();
        phone.signIn(otherUser);
      }
    });
    phone.queue.setOnline(true);
    await waitUntil(() => phone.queue.getSnapshot().length === 0);

    phone.signIn(user);
    await phone.drainQueue();

    assert.deepEqual(phone.proxy.requests, ['POST /media', 'POST /media', 'POST /sets']);
    assert.equal((await readOnlySet()).photos.length, 2);
  });
});

describeWithPhone('editing and discarding', () => {
  test('a draft that was never sent is discarded without a request', async () => {
    const draft = await phone.saveDraft({ photoWidths: [60] });

    await phone.queue.discardDraft(draft);

    assert.equal(await phone.hasNoDraftData(), true);
  });

  test('an edit after a lost reply changes the same set', async () => {
    const { draft } = await saveAndLoseReply();

    await phone.editDraft(draft, { title: 'Corrected', kind: 'spotted' });
    await phone.drainQueue();

    const set = await readOnlySet();
    assert.deepEqual([set.title, set.status], ['Corrected', 'spotted']);
  });

  test('a discard after a lost reply deletes the set, even after a restart', async () => {
    const { draft } = await saveAndLoseReply();

    await phone.queue.discardDraft(draft);
    assert.deepEqual(phone.queue.getSnapshot(), []);
    phone.restartApp();
    await phone.drainQueue();

    assert.deepEqual(await listLoggedSetIds(server, user), []);
  });

  test('a find that was deleted after a lost reply is not uploaded again', async () => {
    const { set } = await saveAndLoseReply();
    await user.delete(`/sets/${set.id}`);

    await phone.drainQueue();

    assert.deepEqual(await listLoggedSetIds(server, user), []);
  });
});
