import assert from 'node:assert/strict';
import sharp from 'sharp';
import {
  applyValuesToDraft,
  convertDraftToValues,
} from '../../app/components/finds/findFormValues.js';
import { configureApiClient } from '../../app/service/apiClient.js';
import { createDraft } from '../../app/service/drafts/draft.js';
import { createDraftQueue } from '../../app/service/drafts/draftQueue.js';
import { PHOTO_SIZES } from '../../server/src/media/photoSizes.js';
import { createMemoryStorage } from '../app/support/memoryStorage.js';
import { startFaultProxy } from './faultProxy.js';
import { CHICAGO_POSTAL_CODE } from './finds.js';
import { createPhoto } from './photos.js';
import { waitUntil } from './waitUntil.js';

const FIND_FIELDS = { kind: 'bought', title: 'Wood-grain TV', location: CHICAGO_POSTAL_CODE };

function createMemoryFiles(pickedFiles, draftFiles) {
  return {
    readBytes: async (uri) => pickedFiles.get(uri),
    listPickerCopies: async () => [...pickedFiles.keys()],
    async downscalePhoto(uri) {
      const bytes = await sharp(pickedFiles.get(uri))
        .resize({ ...PHOTO_SIZES.full, withoutEnlargement: true })
        .keepExif()
        .toBuffer();
      pickedFiles.set(`${uri}.scaled`, bytes);
      return `${uri}.scaled`;
    },
    deletePickedFiles: async (uris) => uris.forEach((uri) => pickedFiles.delete(uri)),
    saveDraftPhoto: async (name, bytes) => draftFiles.set(name, bytes),
    createUploadPart: async (name, type) => new File([draftFiles.get(name)], name, { type }),
    deleteDraftPhoto: async (name) => draftFiles.delete(name),
    listDraftPhotos: async () => [...draftFiles.keys()],
  };
}

/** Wraps each method of `service` so that it never returns once `appProcess` has no calls left. */
function limitCalls(service, appProcess) {
  const wrapMethod =
    (name) =>
    (...args) => {
      appProcess.remainingCallCount -= 1;
      return appProcess.remainingCallCount < 0 ? new Promise(() => {}) : service[name](...args);
    };
  return Object.fromEntries(Object.keys(service).map((name) => [name, wrapMethod(name)]));
}

/**
 * Runs the app's draft queue in Node, signed in as `user` and offline at first. It has in-memory
 * storage and files, and reaches the real `server` through a fault `proxy`.
 */
export async function startDraftPhone(server, user) {
  const proxy = await startFaultProxy(server.url);
  const storage = createMemoryStorage();
  const pickedFiles = new Map();
  const draftFiles = new Map();
  const files = createMemoryFiles(pickedFiles, draftFiles);
  const unexpectedErrors = [];
  let appProcess;
  configureApiClient({ baseUrl: proxy.url });

  const phone = {
    proxy,
    storage,
    files,
    pickedFiles,
    draftFiles,
    queue: null,

    signIn: ({ id, token }) => phone.queue.setSession({ userId: id, token }),

    /** Kills the app at its next storage or file call after `callCount` more. */
    killAfterCalls(callCount) {
      appProcess.remainingCallCount = callCount;
    },

    isKilled: () => appProcess.remainingCallCount < 0,

    killApp() {
      phone.killAfterCalls(0);
      phone.queue.setSession(null);
    },

    launchApp() {
      appProcess = { remainingCallCount: Infinity };
      phone.queue = createDraftQueue({
        storage: limitCalls(storage, appProcess),
        files: limitCalls(files, appProcess),
        onResult() {},
        onError: (error) => unexpectedErrors.push(error),
      });
      phone.signIn(user);
    },

    restartApp() {
      phone.killApp();
      phone.launchApp();
    },

    async importPhotos(clientId, buffers) {
      await phone.queue.waitUntilLoaded();
      buffers.forEach((bytes, index) => pickedFiles.set(`picked-${index}`, new Uint8Array(bytes)));
      const photos = [];
      const failureMessages = await phone.queue.importPhotos({
        clientId,
        uris: [...pickedFiles.keys()],
        limit: 10,
        onPhoto: (photo) => photos.push(photo),
      });
      return { photos, failureMessages };
    },

    async createPhotos({ clientId }, widths) {
      const buffers = await Promise.all(widths.map((width) => createPhoto({ width })));
      return (await phone.importPhotos(clientId, buffers)).photos;
    },

    createDraft: (options) => createDraft({ userId: user.id, ...options }),

    /** Saves `draft` as the form does, with `enteredValues` and one more photo per width. */
    async submitForm(draft, { photoWidths = [], ...enteredValues }) {
      const values = { ...convertDraftToValues(draft, 'US'), ...enteredValues };
      const photos = [...values.photos, ...(await phone.createPhotos(draft, photoWidths))];
      const editedDraft = applyValuesToDraft(draft, { ...values, photos });
      await phone.queue.saveDraft(editedDraft);
      return editedDraft;
    },

    /** Saves a bought find, unless `type` and `set` say otherwise, with a photo per width. */
    async saveDraft({ type = 'find', set, fields, photoWidths = [] } = {}) {
      const draft = createDraft({ type, set, userId: user.id });
      draft.photos.push(...(await phone.createPhotos(draft, photoWidths)));
      Object.assign(draft.fields, type === 'find' && FIND_FIELDS, fields);
      await phone.queue.saveDraft(draft);
      return draft;
    },

    editDraft: (draft, fields) =>
      phone.queue.saveDraft({ ...draft, fields: { ...draft.fields, ...fields } }),

    /** Goes online for one attempt at `draft`, and returns the result. */
    async attemptUpload({ clientId }) {
      let stopWatching;
      const result = await new Promise((resolve) => {
        stopWatching = phone.queue.watchDraft(clientId, resolve);
        phone.queue.setOnline(true);
      });
      stopWatching();
      phone.queue.setOnline(false);
      return result;
    },

    hasNoDraftData: async () => (await storage.getAllKeys()).length + draftFiles.size === 0,

    /** Goes online, and waits until no draft record or photo file is left. */
    async drainQueue() {
      phone.queue.setOnline(true);
      await waitUntil(phone.hasNoDraftData);
    },

    async close() {
      phone.killApp();
      await proxy.close();
      assert.deepEqual(unexpectedErrors, []);
    },
  };
  phone.launchApp();
  return phone;
}
