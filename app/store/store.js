import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { readCachedJson, writeCachedJson } from '../utils/cachedJson.js';
import { filtersReducer, upgradeStoredFilters } from './filtersSlice.js';
import { preferencesReducer } from './preferencesSlice.js';
import { sessionReducer } from './sessionSlice.js';

const STORAGE_KEY = 'store';

const rootReducer = combineReducers({
  filters: filtersReducer,
  preferences: preferencesReducer,
  session: sessionReducer,
});

/** Creates the store. Each slice of `partialState` is merged over that slice's defaults. */
export function createStore(partialState = {}) {
  const defaultState = rootReducer(undefined, { type: 'store/initialize' });
  const preloadedState = Object.fromEntries(
    Object.entries(defaultState).map(([name, slice]) => [
      name,
      { ...slice, ...partialState[name] },
    ]),
  );
  return configureStore({ reducer: rootReducer, preloadedState });
}

/** Creates a store whose filters and preferences are loaded from and saved to `storage`. */
export async function loadPersistedStore(storage) {
  const storedState = await readCachedJson(storage, STORAGE_KEY);
  const store = createStore({
    ...storedState,
    filters: upgradeStoredFilters(storedState?.filters),
  });
  let savedState = store.getState();
  store.subscribe(() => {
    const { filters, preferences } = store.getState();
    if (filters !== savedState.filters || preferences !== savedState.preferences) {
      savedState = { filters, preferences };
      writeCachedJson(storage, STORAGE_KEY, savedState);
    }
  });
  return store;
}
