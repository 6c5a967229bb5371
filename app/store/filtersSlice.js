import { createSlice } from '@reduxjs/toolkit';
import { getClearedFilters, normalizeFilters } from '../utils/filters.js';

function isSameOrigin(a, b) {
  return a.country === b.country && (a.postalCode ?? null) === (b.postalCode ?? null);
}

function setParams(state, filters) {
  const params = normalizeFilters(filters);
  state.isOriginChosen ||= !isSameOrigin(state.params, params);
  state.params = params;
}

function setPrefilledOrigin(state, { country, postalCode }) {
  state.params = normalizeFilters({ ...state.params, country, postalCode });
  state.isOriginChosen = false;
}

// The origin is the country and postal code. Once the user has chosen one, only an edit of their
// home location replaces it. `home` is the profile's location as last seen.
const filtersSlice = createSlice({
  name: 'filters',
  initialState: { params: normalizeFilters({}), isOriginChosen: false, home: null },
  reducers: {
    /** Replaces all filters. */
    applyFilters(state, action) {
      setParams(state, action.payload);
    },
    /** Changes the given filters. A value of null removes one. */
    updateFilters(state, action) {
      setParams(state, { ...state.params, ...action.payload });
    },
    clearFilters(state) {
      state.params = getClearedFilters(state.params);
    },
    prefillDeviceOrigin(state, action) {
      if (!state.isOriginChosen && !state.params.postalCode) {
        setPrefilledOrigin(state, action.payload);
      }
    },
    /** Takes `{userId, country, postalCode}` from the signed-in user's profile. */
    prefillHomeOrigin(state, { payload: home }) {
      const isSameUser = state.home?.userId === home.userId;
      if (isSameUser ? !isSameOrigin(state.home, home) : !state.isOriginChosen) {
        setPrefilledOrigin(state, home);
      }
      state.home = home;
    },
    /** Keeps a signed-out user's home postal code from the next person on this phone. */
    removeHomeOrigin(state) {
      if (state.home?.postalCode && isSameOrigin(state.home, state.params)) {
        setPrefilledOrigin(state, { country: state.params.country });
      }
      state.home = null;
    },
  },
  selectors: {
    selectFilterParams: (filters) => filters.params,
    selectHomeCountry: (filters) => (filters.home ?? filters.params).country,
    selectNeedsOrigin: (filters) => !filters.isOriginChosen && !filters.params.postalCode,
  },
});

export const filtersReducer = filtersSlice.reducer;
export const {
  applyFilters,
  updateFilters,
  clearFilters,
  prefillDeviceOrigin,
  prefillHomeOrigin,
  removeHomeOrigin,
} = filtersSlice.actions;
export const { selectFilterParams, selectHomeCountry, selectNeedsOrigin } = filtersSlice.selectors;
