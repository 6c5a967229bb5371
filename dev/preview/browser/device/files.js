import { createStore, del, get, keys, set } from 'idb-keyval';

const store = createStore('draft-photos', 'files');
const objectUrlsByName = new Map();

async function readDraftPhoto(name) {
  const bytes = await get(name, store);
  if (!bytes) {
    throw new Error(`Draft photo not found (name=${name})`);
  }
  return bytes;
}

function revokeDraftPhotoUri(name) {
  URL.revokeObjectURL(objectUrlsByName.get(name));
  objectUrlsByName.delete(name);
}

export const files = {
  async readBytes(uri) {
    const response = await fetch(uri);
    return new Uint8Array(await response.arrayBuffer());
  },

  // A picked file's object URL does not outlive the page.
  listPickerCopies: async () => [],

  async deletePickedFiles(uris) {
    uris.forEach((uri) => URL.revokeObjectURL(uri));
  },

  async saveDraftPhoto(name, bytes) {
    await set(name, bytes, store);
    revokeDraftPhotoUri(name);
  },

  // As on a phone, a missing file still has a URI, which fails only when it is drawn.
  async getDraftPhotoUri(name) {
    if (!objectUrlsByName.has(name)) {
      const bytes = await get(name, store);
      objectUrlsByName.set(name, URL.createObjectURL(new Blob(bytes ? [bytes] : [])));
    }
    return objectUrlsByName.get(name);
  },

  async createUploadPart(name, mimeType) {
    return new File([await readDraftPhoto(name)], name, { type: mimeType });
  },

  async deleteDraftPhoto(name) {
    await del(name, store);
    revokeDraftPhotoUri(name);
  },

  listDraftPhotos: () => keys(store),
};
