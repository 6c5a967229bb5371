import { createSlice } from '@reduxjs/toolkit';
import { DEFAULT_COUNTRY, isCountryCode } from '@scanline-scout/common/countries.js';
import { ANY_RADIUS, hasOrigin } from '@scanline-scout/common/schemas/filters.js';
import {
  getClearedFilters,
  getOrigin,
  isSameOrigin,
  normalizeFilters,
  replaceOrigin,
} from '../utils/filters.js';

const MAX_RECENT_QUERY_COUNT = 8;

function getPhoneCountry() {
  const { locale } = new Intl.DateTimeFormat().resolvedOptions();
  return locale.split('-').find(isCountryCode) ?? DEFAULT_COUNTRY;
}

function createInitialState() {
  return {
    // The current search, with its own origin.
    params: normalizeFilters({ country: getPhoneCountry() }),
    // Keeps the phone's position from replacing an origin that the user chose or removed.
    isOriginChosen: false,
    // The origin that searches return to. A guest's exists only on this phone.
    home: null,
    // `{userId, home}` from the signed-in user's profile, as last seen.
    account: null,
    recentQueries: [],
  };
}

/** Filters without an origin measure distances from `fallbackOrigin`, which hides no set. */
function setParams(state, filters, fallbackOrigin = state.home) {
  const params = normalizeFilters(filters);
  state.params =
    hasOrigin(params) || !hasOrigin(fallbackOrigin ?? {})
      ? params
      : normalizeFilters({
          ...replaceOrigin(params, fallbackOrigin),
          radiusMi: ANY_RADIUS,
          sort: filters.sort,
        });
}

/** Moves the search to the home, without adding a radius that it did not have. */
function moveToHome(state) {
  setParams(state, { radiusMi: ANY_RADIUS, ...replaceOrigin(state.params, state.home) });
}

/** Returns the home, or else the place being searched, so that distances are never lost. */
function getDefaultOrigin({ home, params }) {
  return home && hasOrigin(home) ? home : params;
}

function signIn(state, profileHome) {
  // A new account's home is only the default country, which says less than the guest did.
  if (hasOrigin(profileHome) || (!state.home && profileHome.country !== DEFAULT_COUNTRY)) {
    state.home = profileHome;
    if (!hasOrigin(state.params)) {
      moveToHome(state);
    }
  }
}

/** Follows a home that was changed on another phone. */
function followProfileHome(state, profileHome) {
  const wasAtHome = !hasOrigin(state.params) || isSameOrigin(state.params, state.home ?? {});
  state.home = profileHome;
  if (wasAtHome) {
    moveToHome(state);
  }
}

const filtersSlice = createSlice({
  name: 'filters',
  initialState: createInitialState,
  reducers: {
    /** Runs another search, such as a saved one. */
    applyFilters(state, { payload: filters }) {
      setParams(state, filters, getDefaultOrigin(state));
    },
    /** Applies the Filters form, in which the user can also remove the origin. */
    submitFilters(state, { payload: filters }) {
      state.isOriginChosen ||= !isSameOrigin(state.params, filters);
      setParams(state, filters);
    },
    /** Changes the given filters. A value of null removes one. */
    updateFilters(state, { payload: changes }) {
      setParams(state, { ...state.params, ...changes });
    },
    clearFilters(state) {
      state.params = getClearedFilters(getDefaultOrigin(state));
    },
    prefillDeviceOrigin(state, { payload: origin }) {
      if (!state.isOriginChosen && !hasOrigin(state.params)) {
        setParams(state, replaceOrigin(state.params, origin));
      }
    },
    /** Sets the home and moves the search there, also when the home is unchanged. */
    setHome(state, { payload: origin }) {
      state.home = getOrigin(origin);
      moveToHome(state);
    },
    /** Takes `{userId, home}` of the signed-in user, or null for a guest. */
    syncAccount(state, { payload: account }) {
      if (state.account && state.account.userId !== account?.userId) {
        Object.assign(state, createInitialState());
      }
      if (account && !state.account) {
        signIn(state, account.home);
      } else if (account && !isSameOrigin(state.account.home, account.home)) {
        followProfileHome(state, account.home);
      }
      state.account = account;
    },
    addRecentQuery(state, { payload: query }) {
      const otherQueries = state.recentQueries.filter(
        (other) => other.toLowerCase() !== query.toLowerCase(),
      );
      state.recentQueries = [query, ...otherQueries].slice(0, MAX_RECENT_QUERY_COUNT);
    },
    removeRecentQuery(state, { payload: query }) {
      state.recentQueries = state.recentQueries.filter((other) => other !== query);
    },
  },
  selectors: {
    selectFilterParams: (filters) => filters.params,
    selectHome: (filters) => filters.home,
    selectHomeCountry: (filters) => (filters.home ?? filters.params).country,
    selectIsAwayFromHome: (filters) => !isSameOrigin(filters.params, getDefaultOrigin(filters)),
    selectNeedsOrigin: (filters) => !filters.isOriginChosen && !hasOrigin(filters.params),
    selectRecentQueries: (filters) => filters.recentQueries,
    selectFiltersUserId: (filters) => filters.account?.userId,
  },
});

/** Converts the state that release 1.0 stored, whose `home` was the profile's with its `userId`. */
export function upgradeStoredFilters(stored) {
  if (!stored?.home?.userId) {
    return stored;
  }
  const home = getOrigin(stored.home);
  return { ...stored, home, account: { userId: stored.home.userId, home } };
}

export const filtersReducer = filtersSlice.reducer;
export const {
  applyFilters,
  submitFilters,
  updateFilters,
  clearFilters,
  prefillDeviceOrigin,
  setHome,
  syncAccount,
  addRecentQuery,
  removeRecentQuery,
} = filtersSlice.actions;
export const {
  selectFilterParams,
  selectHome,
  selectHomeCountry,
  selectIsAwayFromHome,
  selectNeedsOrigin,
  selectRecentQueries,
  selectFiltersUserId,
} = filtersSlice.selectors;
