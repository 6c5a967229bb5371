import { adoptCameraPhoto, deletePickerCopies, getPhotoClientId } from './draftPhotos.js';
import { DRAFT_VERSION } from './draft.js';
import { upgradeVersion1Draft } from './upgradeDraft.js';

const KEY_PREFIX = 'draft:';

/** Returns null for a damaged record, and for one that a newer app wrote. */
function parseDraft(json) {
  try {
    const draft = JSON.parse(json);
    if (draft.version === 1) {
      return upgradeVersion1Draft(draft);
    }
    return draft.version === DRAFT_VERSION ? draft : null;
  } catch {
    return null;
  }
}

/** The drafts of every account on this phone, one storage key each. Await `loadDrafts` first. */
export function createDraftStore({ storage, files, onChange, onError }) {
  const draftsByClientId = new Map();
  let loadPromise = null;

  function isPhotoInUse(fileName) {
    const { photos = [], form } = draftsByClientId.get(getPhotoClientId(fileName)) ?? {};
    return [...photos, ...(form?.values.photos ?? [])].some((photo) => photo.fileName === fileName);
  }

  /** Never rejects: the next launch deletes whatever is left. */
  async function deleteUnusedPhotos(isClientIdIncluded) {
    try {
      for (const fileName of await files.listDraftPhotos()) {
        if (isClientIdIncluded(getPhotoClientId(fileName)) && !isPhotoInUse(fileName)) {
          await files.deleteDraftPhoto(fileName);
        }
      }
    } catch (error) {
      onError(error);
    }
  }

  async function writeDraft(draft) {
    await storage.setItem(KEY_PREFIX + draft.clientId, JSON.stringify(draft));
    draftsByClientId.set(draft.clientId, draft);
    onChange();
    return draft;
  }

  async function readStoredDrafts() {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
    const unreadableClientIds = new Set();
    for (const key of keys) {
      const draft = parseDraft(await storage.getItem(key));
      if (draft?.form?.isCameraOpen) {
        await writeDraft(await adoptCameraPhoto(files, draft));
      } else if (draft) {
        draftsByClientId.set(draft.clientId, draft);
      } else {
        unreadableClientIds.add(key.slice(KEY_PREFIX.length));
      }
    }
    await deletePickerCopies(files).catch(onError);
    await deleteUnusedPhotos((clientId) => !unreadableClientIds.has(clientId));
    onChange();
  }

  function prunePhotos(clientId) {
    return deleteUnusedPhotos((photoClientId) => photoClientId === clientId);
  }

  return {
    loadDrafts() {
      loadPromise ??= readStoredDrafts().catch((error) => {
        loadPromise = null;
        throw error;
      });
      return loadPromise;
    },

    getDraft: (clientId) => draftsByClientId.get(clientId),

    /** Returns the drafts of `userId`, oldest first. */
    listDrafts(userId) {
      return [...draftsByClientId.values()]
        .filter((draft) => draft.userId === userId)
        .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
    },

    async removeDraft(clientId) {
      await storage.removeItem(KEY_PREFIX + clientId);
      draftsByClientId.delete(clientId);
      onChange();
      await prunePhotos(clientId);
    },

    writeDraft,
    prunePhotos,
  };
}
