import { createSlice } from '@reduxjs/toolkit';

const sessionSlice = createSlice({
  name: 'session',
  initialState: { token: null, user: null, ending: null, isSignInOpen: false, navigationKey: 0 },
  reducers: {
    setSession(state, action) {
      state.token = action.payload.token;
      state.user = action.payload.user;
      state.ending = null;
    },
    /** Records why the server has ended the session: `{reason, message}`. */
    setSessionEnding(state, action) {
      state.ending = action.payload;
    },
    clearSession(state) {
      state.token = null;
      state.user = null;
    },
    /** Ignores a profile that arrives after its user has signed out. */
    updateUser(state, action) {
      if (state.user?.id === action.payload.id) {
        Object.assign(state.user, action.payload);
      }
    },
    setSignInOpen(state, action) {
      state.isSignInOpen = action.payload;
    },
    /** A new `navigationKey` removes every screen above the tabs, without a discard prompt. */
    closeStackScreens(state) {
      state.navigationKey += 1;
    },
  },
  selectors: {
    selectToken: (session) => session.token,
    selectCurrentUser: (session) => session.user,
    selectIsSignedIn: (session) => session.user !== null,
    selectSessionEnding: (session) => session.ending,
    selectIsSignInOpen: (session) => session.isSignInOpen,
    selectNavigationKey: (session) => String(session.navigationKey),
  },
});

export const sessionReducer = sessionSlice.reducer;
export const {
  setSession,
  setSessionEnding,
  clearSession,
  updateUser,
  setSignInOpen,
  closeStackScreens,
} = sessionSlice.actions;
export const {
  selectToken,
  selectCurrentUser,
  selectIsSignedIn,
  selectSessionEnding,
  selectIsSignInOpen,
  selectNavigationKey,
} = sessionSlice.selectors;
