import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  addRecentQuery,
  applyFilters,
  clearFilters,
  filtersReducer,
  prefillDeviceOrigin,
  setHome,
  submitFilters,
  syncAccount,
  updateFilters,
} from '../../app/store/filtersSlice.js';
import { loadPersistedStore } from '../../app/store/store.js';
import { getResultsKey } from '../../app/utils/filters.js';
import { createMemoryStorage } from './support/memoryStorage.js';

const CHICAGO = { country: 'US', postalCode: '60614' };
const DENVER = { country: 'US', postalCode: '80205' };
const TORONTO = { country: 'CA', postalCode: 'M5V 2T6' };
const BERLIN = { country: 'DE', lat: 52.52, lng: 13.41, locality: 'Berlin' };

const signIn = (home, userId = '1') => syncAccount({ userId, home });
const signOut = () => syncAccount(null);

function reduceActions(...actions) {
  return actions.reduce((state, action) => filtersReducer(state, action), undefined);
}

function reduceToParams(...actions) {
  return reduceActions(...actions).params;
}

describe('filters', () => {
  test('a postal code gets the default radius', () => {
    assert.deepEqual(reduceToParams(submitFilters(CHICAGO)), { ...CHICAGO, radiusMi: 50 });
  });

  test('filters without an effect are dropped', () => {
    const filters = {
      query: '',
      brands: [],
      radiusMi: 25,
      shipsToMe: true,
      currency: 'EUR',
      includeUnknown: true,
      modelName: 'Sony PVM-20M2U',
      sort: 'nearest',
    };
    assert.deepEqual(reduceToParams(applyFilters(filters)), { country: 'US' });
  });

  test("a price limit of zero is kept, in the country's currency", () => {
    assert.deepEqual(reduceToParams(applyFilters({ country: 'CA', priceMax: 0 })), {
      country: 'CA',
      priceMax: 0,
      currency: 'CAD',
    });
  });

  test('marketplaces do not apply to community finds', () => {
    const params = reduceToParams(applyFilters({ source: 'community', marketplaces: ['ebay'] }));
    assert.deepEqual(params, { country: 'US', source: 'community' });
  });

  test('applying filters replaces the previous ones', () => {
    const params = reduceToParams(updateFilters({ query: 'pvm' }), applyFilters({ types: ['tv'] }));
    assert.deepEqual(params, { country: 'US', types: ['tv'] });
  });

  test('an origin that the user removed is not prefilled again', () => {
    const params = reduceToParams(
      prefillDeviceOrigin(CHICAGO),
      submitFilters({}),
      prefillDeviceOrigin(CHICAGO),
    );
    assert.equal(params.postalCode, undefined);
  });

  test('a repeated search moves to the top of the recent ones', () => {
    const state = reduceActions(...['pvm', 'jvc', 'PVM'].map((query) => addRecentQuery(query)));
    assert.deepEqual(state.recentQueries, ['PVM', 'jvc']);
  });
});

describe('home', () => {
  test('a search without an origin measures distances from the home', () => {
    const params = reduceToParams(
      setHome(BERLIN),
      submitFilters(DENVER),
      applyFilters({ country: 'US', query: 'pvm' }),
    );
    assert.deepEqual(params, { ...BERLIN, radiusMi: 'any', query: 'pvm' });
  });

  test('a search without an origin keeps its currency at a home in another country', () => {
    const params = reduceToParams(setHome(BERLIN), applyFilters({ country: 'US', priceMax: 100 }));
    assert.equal(params.currency, 'USD');
  });

  test('without a home, a search without an origin keeps the current one', () => {
    const params = reduceToParams(submitFilters(DENVER), applyFilters({ query: 'pvm' }));
    assert.deepEqual(params, { ...DENVER, radiusMi: 'any', query: 'pvm' });
  });

  test('a search elsewhere leaves the home unchanged', () => {
    assert.deepEqual(reduceActions(setHome(CHICAGO), applyFilters(BERLIN)).home, CHICAGO);
  });

  test('clearing returns to the home, at any distance', () => {
    const params = reduceToParams(setHome(CHICAGO), applyFilters(BERLIN), clearFilters());
    assert.deepEqual(params, { ...CHICAGO, radiusMi: 'any' });
  });

  test('without a home, clearing keeps the origin', () => {
    const params = reduceToParams(submitFilters({ ...CHICAGO, query: 'pvm' }), clearFilters());
    assert.deepEqual(params, { ...CHICAGO, radiusMi: 'any' });
  });

  test('saving the same home again moves the search back to it', () => {
    const params = reduceToParams(signIn(CHICAGO), submitFilters(DENVER), setHome(CHICAGO));
    assert.deepEqual(params, { ...CHICAGO, radiusMi: 50 });
  });

  test('a first home adds no radius', () => {
    assert.deepEqual(reduceToParams(setHome(BERLIN)), { ...BERLIN, radiusMi: 'any' });
  });

  test('a search at home follows a home that another phone changed', () => {
    assert.equal(reduceToParams(signIn(CHICAGO), signIn(DENVER)).postalCode, '80205');
  });

  test('a search elsewhere stays when another phone changes the home', () => {
    const state = reduceActions(signIn(CHICAGO), submitFilters(TORONTO), signIn(DENVER));
    assert.deepEqual([state.params.postalCode, state.home], ['M5V 2T6', DENVER]);
  });
});

describe('accounts', () => {
  for (const guestFilters of [{}, { priceMax: 100, query: 'pvm' }, { ...CHICAGO, radiusMi: 25 }]) {
    test(`signing in changes no results of ${JSON.stringify(guestFilters)}`, () => {
      assert.equal(
        getResultsKey(reduceToParams(submitFilters(guestFilters), signIn(TORONTO))),
        getResultsKey(reduceToParams(submitFilters(guestFilters))),
      );
    });
  }

  test('signing in gives a search without an origin the distances from home', () => {
    assert.deepEqual(reduceToParams(signIn(TORONTO)), { ...TORONTO, radiusMi: 'any' });
  });

  test('a home without a place still sets the country', () => {
    assert.deepEqual(reduceToParams(signIn({ country: 'CA' })), { country: 'CA' });
  });

  test("a new account keeps the guest's home", () => {
    assert.deepEqual(reduceActions(setHome(BERLIN), signIn({ country: 'US' })).home, BERLIN);
  });

  const personalActions = [
    signIn(TORONTO),
    submitFilters({ ...CHICAGO, query: 'bvm', sort: 'cheapest' }),
    addRecentQuery('bvm'),
  ];

  test('signing out clears the search, the home and the recent searches', () => {
    assert.deepEqual(reduceActions(...personalActions, signOut()), reduceActions(signOut()));
  });

  test('the next account inherits nothing, also without a sign-out between', () => {
    const nextSignIn = signIn({ country: 'US' }, '2');
    assert.deepEqual(reduceActions(...personalActions, nextSignIn), reduceActions(nextSignIn));
  });

  test("a guest's search survives a launch", () => {
    assert.equal(reduceToParams(submitFilters(CHICAGO), signOut()).postalCode, '60614');
  });
});

describe('settings stored by release 1.0', () => {
  const params = {
    ...DENVER,
    radiusMi: 100,
    shipsToMe: true,
    query: 'pvm',
    brands: ['Sony'],
    types: ['broadcast'],
    priceMax: 300,
    currency: 'USD',
  };

  async function loadStoredState(home) {
    const storage = createMemoryStorage();
    const filters = { params, isOriginChosen: true, home };
    await storage.setItem('store', JSON.stringify({ filters, preferences: { theme: 'dark' } }));
    return loadPersistedStore(storage);
  }

  test("a user's search, home and theme open whole", async () => {
    const store = await loadStoredState({ userId: '1', ...CHICAGO });
    store.dispatch(signIn(CHICAGO));
    const { filters, preferences } = store.getState();
    assert.deepEqual([filters.params, filters.home, preferences.theme], [params, CHICAGO, 'dark']);
  });

  test("a user's search is cleared when they sign out", async () => {
    const store = await loadStoredState({ userId: '1', country: 'US', postalCode: null });
    store.dispatch(signOut());
    assert.equal(store.getState().filters.params.query, undefined);
  });

  test("a guest's search opens whole", async () => {
    const store = await loadStoredState(null);
    store.dispatch(signOut());
    assert.deepEqual(store.getState().filters.params, params);
  });
});
