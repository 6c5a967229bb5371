import { createStore, del, get, set } from 'idb-keyval';

const store = createStore('secure-store', 'items');

export const secureStore = {
  getItem: async (key) => (await get(key, store)) ?? null,
  setItem: (key, value) => set(key, value, store),
  removeItem: (key) => del(key, store),
};
