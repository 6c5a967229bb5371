import {
  clearSession,
  closeStackScreens,
  setSessionEnding,
  setSignInOpen,
} from '../../store/sessionSlice.js';

const SIGNED_OUT_MESSAGE = "You've been signed out.";

function readRequestToken(config) {
  return config.headers.get('Authorization')?.replace('Bearer ', '') ?? null;
}

/**
 * Opens Sign-in for gated actions and for 401 responses. Concurrent callers share one prompt.
 * `navigator` is the navigation adapter in components/navigation/signInNavigator.js.
 */
export function createSignInGate({ store, navigator }) {
  let pendingPrompt = null;
  // The last session that the server refused, and the screens that were open at that time.
  let expiredSession = { token: null, userId: null, screenKeys: [] };

  const getSession = () => store.getState().session;

  function hasOtherUsersScreens(user) {
    const { userId, screenKeys } = expiredSession;
    return userId !== user.id && navigator.getScreenKeys().some((key) => screenKeys.includes(key));
  }

  async function runPrompt() {
    const previousToken = getSession().token;
    store.dispatch(setSignInOpen(true));
    await navigator.showSignIn();
    store.dispatch(setSignInOpen(false));
    pendingPrompt = null;

    const { token, user } = getSession();
    if (token === previousToken) {
      // Forgetting the token stops its remaining 401 responses from opening Sign-in again.
      expiredSession.token = null;
      navigator.closeAccountScreen();
      store.dispatch(clearSession());
      return null;
    }
    if (hasOtherUsersScreens(user)) {
      store.dispatch(closeStackScreens());
      return null;
    }
    return user;
  }

  /** Resolves to the signed-in user, or to null when the interrupted action must not continue. */
  function promptSignIn() {
    pendingPrompt ??= runPrompt();
    return pendingPrompt;
  }

  async function runSignedIn(action) {
    const user = getSession().user ?? (await promptSignIn());
    return user ? action?.(user) : undefined;
  }

  // Reads also run at launch and on reconnect, so only those of an account screen count.
  function isUserInitiated(config) {
    return !config.isBackground && (config.method !== 'get' || navigator.isAccountScreenFocused());
  }

  /** Takes the request's `config` and the 401's body. Resolves to true to send the request again. */
  async function handleUnauthorized(config, { reason, message = SIGNED_OUT_MESSAGE } = {}) {
    const requestToken = readRequestToken(config);
    const { token, user } = getSession();
    if (token && token === requestToken && token !== expiredSession.token) {
      expiredSession = { token, userId: user.id, screenKeys: navigator.getScreenKeys() };
      store.dispatch(setSessionEnding({ reason, message }));
    }
    if (requestToken && requestToken !== expiredSession.token) {
      return false;
    }

    const senderId = requestToken && expiredSession.userId;
    const canRetryAs = ({ id }) => !senderId || id === senderId;
    if (token && token !== requestToken) {
      return canRetryAs(user);
    }
    if (reason === 'account_deleted') {
      // SessionEndHandler clears the session once it has removed the account's drafts.
      return false;
    }
    if (isUserInitiated(config) && reason !== 'banned') {
      // The expired session stays in the store meanwhile, so open screens keep their input.
      const signedInUser = await promptSignIn();
      return signedInUser !== null && canRetryAs(signedInUser);
    }
    if (!pendingPrompt) {
      store.dispatch(clearSession());
    }
    return false;
  }

  return { runSignedIn, handleUnauthorized };
}
