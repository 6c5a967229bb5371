import { replaceEqualDeep } from '@tanstack/react-query';
import { ApiError, getErrorMessage } from '../apiClient.js';
import { deletePickerCopies, importPickedPhotos } from './draftPhotos.js';
import { createDraftStore } from './draftStore.js';
import { createNextRevision, createWithdrawal } from './draft.js';
import { createRetrySchedule } from './retrySchedule.js';
import { uploadDraft } from './uploadDraft.js';

/**
 * Stores drafts and uploads those of the signed-in user, one at a time. `onResult(draft, result)`
 * receives each result of `uploadDraft`, and `onError` each error that is not a failed request.
 */
export function createDraftQueue({ storage, files, onResult, onError }) {
  const store = createDraftStore({ storage, files, onChange: publishSnapshot, onError });
  const retrySchedule = createRetrySchedule(processQueue);
  const subscribers = new Set();
  const watchersByClientId = new Map();
  const pauses = new Set();
  let session = null;
  let isOnline = false;
  let activeAttempt = null;
  let lastChange = Promise.resolve();
  let snapshot = [];

  function isPaused({ clientId }) {
    return [...pauses].some((pause) => pause.clientId === clientId);
  }

  function getUploadState({ clientId, form, refusal }) {
    if (form) {
      return { status: 'unfinished' };
    }
    if (activeAttempt?.clientId === clientId) {
      return { status: 'uploading' };
    }
    if (refusal) {
      return { status: 'refused', message: refusal.message };
    }
    if (!isOnline) {
      return { status: 'offline' };
    }
    const error = retrySchedule.getError(clientId);
    return error ? { status: 'retrying', message: getErrorMessage(error) } : { status: 'waiting' };
  }

  function publishSnapshot() {
    const items = store
      .listDrafts(session?.userId)
      .filter((draft) => !draft.isDiscarded && !(draft.form && isPaused(draft)))
      .map((draft) => ({ draft, ...getUploadState(draft) }));
    // Each keystroke in a form is a write, which must not redraw the lists of drafts.
    snapshot = replaceEqualDeep(snapshot, items);
    subscribers.forEach((subscriber) => subscriber());
  }

  function isDue(draft, _index, drafts) {
    const { clientId, set, form, refusal, isDiscarded } = draft;
    // Otherwise an undone "I took it" could make the server refuse the next one.
    const awaitsWithdrawal =
      set && !isDiscarded && drafts.some((other) => other.isDiscarded && other.set?.id === set.id);
    const isHeld = form || refusal || awaitsWithdrawal || isPaused(draft);
    return !isHeld && !retrySchedule.isBackingOff(clientId);
  }

  function findNextDraft() {
    const dueDrafts = store.listDrafts(session?.userId).filter(isDue);
    return dueDrafts.find((draft) => watchersByClientId.has(draft.clientId)) ?? dueDrafts[0];
  }

  async function runAttempt(draft, signal) {
    const { clientId } = draft;
    // A change of user aborts `signal`, so no request leaves with another account's token.
    const getRequestConfig = () => ({
      signal,
      headers: { Authorization: `Bearer ${session?.token}` },
      isBackground: !watchersByClientId.has(clientId),
    });
    try {
      const result = await uploadDraft(clientId, { store, files, getRequestConfig });
      retrySchedule.clearFailure(clientId);
      // The reply holds private fields, which must not reach the next account's cache.
      if (draft.userId === session?.userId) {
        onResult(draft, result);
      }
      watchersByClientId.get(clientId)?.(result);
    } catch (error) {
      if (signal.aborted) {
        return;
      }
      if (!(error instanceof ApiError)) {
        onError(error);
      }
      retrySchedule.recordFailure(clientId, error);
      watchersByClientId.get(clientId)?.({ status: 'failed' });
    }
  }

  function startNextAttempt() {
    const draft = isOnline && !activeAttempt && findNextDraft();
    if (draft) {
      const controller = new AbortController();
      const promise = runAttempt(draft, controller.signal).finally(() => {
        activeAttempt = null;
        startNextAttempt();
      });
      activeAttempt = { clientId: draft.clientId, controller, promise };
    }
    publishSnapshot();
  }

  function processQueue() {
    store.loadDrafts().then(startNextAttempt, onError);
  }

  function waitUntilLoaded() {
    return store.loadDrafts().catch(onError);
  }

  function retryNow() {
    retrySchedule.clearAllFailures();
    processQueue();
  }

  /** Interrupts and prevents the upload of a draft until the returned function is called. */
  function pauseDraft(clientId) {
    const pause = { clientId };
    pauses.add(pause);
    if (activeAttempt?.clientId === clientId) {
      activeAttempt.controller.abort();
    }
    return () => {
      pauses.delete(pause);
      processQueue();
    };
  }

  /** Calls `change(storedDraft)` after all earlier changes, while no attempt is using that draft. */
  function changeDraft(clientId, change) {
    const resumeDraft = pauseDraft(clientId);
    const result = lastChange.then(async () => {
      await store.loadDrafts();
      if (activeAttempt?.clientId === clientId) {
        await activeAttempt.promise;
      }
      await change(store.getDraft(clientId));
      retrySchedule.clearFailure(clientId);
    });
    lastChange = result.then(resumeDraft, resumeDraft);
    return result;
  }

  function saveDraft(draft) {
    return changeDraft(draft.clientId, (storedDraft = draft) =>
      store.writeDraft(createNextRevision(storedDraft, draft)),
    );
  }

  /**
   * Also undoes a draft that has been uploaded. One that may have reached the server stays stored,
   * empty, until it is withdrawn there.
   */
  function discardDraft(draft) {
    const { clientId } = draft;
    return changeDraft(clientId, async (storedDraft) => {
      if (storedDraft?.wasSubmitted === false) {
        await store.removeDraft(clientId);
      } else {
        await store.writeDraft(createWithdrawal(draft));
        await store.prunePhotos(clientId);
      }
    });
  }

  /** Stores the `{values, isCameraOpen}` of an open form. The draft waits until it is saved. */
  function storeForm(draft, form) {
    return changeDraft(draft.clientId, async (storedDraft = draft) => {
      if (form.isCameraOpen && !storedDraft.form?.isCameraOpen) {
        // Whatever the next launch finds there is then the camera's photo.
        await deletePickerCopies(files);
      }
      await store.writeDraft({ ...storedDraft, form });
    }).catch(onError);
  }

  function discardForm(clientId) {
    return changeDraft(clientId, (storedDraft) =>
      storedDraft?.revision > 0
        ? store.writeDraft({ ...storedDraft, form: null })
        : store.removeDraft(clientId),
    ).catch(onError);
  }

  return {
    /** Returns the signed-in user's drafts as `{draft, status, message?}`, oldest first. */
    getSnapshot: () => snapshot,

    subscribe(subscriber) {
      subscribers.add(subscriber);
      return () => subscribers.delete(subscriber);
    },

    /** `nextSession` is `{userId, token}`, or null for a guest. */
    setSession(nextSession) {
      if (nextSession?.userId !== session?.userId) {
        activeAttempt?.controller.abort();
      }
      session = nextSession;
      publishSnapshot();
      retryNow();
    },

    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      retryNow();
    },

    /** Marks a draft as one that the user is waiting for: it goes first, and may open Sign-in. */
    watchDraft(clientId, onAttemptResult) {
      watchersByClientId.set(clientId, onAttemptResult);
      return () => watchersByClientId.delete(clientId);
    },

    async importPhotos(request) {
      // Loading deletes the files that no stored draft uses, which would include these.
      await store.loadDrafts();
      return importPickedPhotos(files, request);
    },

    /** Deletes the signed-in user's matching drafts from the phone, without telling the server. */
    async deleteDrafts(isMatch = () => true) {
      const userId = session?.userId;
      await waitUntilLoaded();
      for (const { clientId } of store.listDrafts(userId).filter(isMatch)) {
        await changeDraft(clientId, () => store.removeDraft(clientId)).catch(onError);
      }
    },

    prunePhotos: (clientId) => lastChange.then(() => store.prunePhotos(clientId)),
    waitUntilLoaded,
    retryNow,
    pauseDraft,
    saveDraft,
    discardDraft,
    storeForm,
    discardForm,
  };
}
