import { setSession } from '../../store/sessionSlice.js';
import { readCachedJson, writeCachedJson } from '../../utils/cachedJson.js';

const SESSION_KEY = 'session';

/** Loads the saved session into `store`. It needs no network; an unreadable one is a guest's. */
export async function restoreSession(store, secureStore) {
  const session = await readCachedJson(secureStore, SESSION_KEY);
  if (session?.token) {
    store.dispatch(setSession(session));
  }
}

/** Saves each later change of the session to `secureStore`. Returns the unsubscribe function. */
export function persistSession(store, secureStore) {
  let savedSession = store.getState().session;
  return store.subscribe(() => {
    const { token, user } = store.getState().session;
    if (token !== savedSession.token || user !== savedSession.user) {
      savedSession = { token, user };
      writeCachedJson(secureStore, SESSION_KEY, savedSession);
    }
  });
}
