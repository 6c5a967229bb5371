import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  applyFilters,
  clearFilters,
  filtersReducer,
  prefillDeviceOrigin,
  prefillHomeOrigin,
  removeHomeOrigin,
  updateFilters,
} from '../../app/store/filtersSlice.js';

const CHICAGO = { country: 'US', postalCode: '60614' };
const DENVER = { country: 'US', postalCode: '80205' };
const TORONTO_HOME = { userId: '1', country: 'CA', postalCode: 'M5V 2T6' };

function reduceToParams(...actions) {
  return actions.reduce((state, action) => filtersReducer(state, action), undefined).params;
}

test('a postal code gets the default radius', () => {
  assert.deepEqual(reduceToParams(applyFilters(CHICAGO)), { ...CHICAGO, radiusMi: 50 });
});

test('filters without an effect are dropped', () => {
  const filters = { query: '', brands: [], radiusMi: 25, shipsToMe: true, currency: 'EUR' };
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

test('clearing keeps the origin but no radius', () => {
  const params = reduceToParams(applyFilters({ ...CHICAGO, query: 'pvm' }), clearFilters());
  assert.deepEqual(params, { ...CHICAGO, radiusMi: 'any' });
});

test("the home location replaces the device's", () => {
  const params = reduceToParams(prefillDeviceOrigin(CHICAGO), prefillHomeOrigin(TORONTO_HOME));
  assert.equal(params.postalCode, 'M5V 2T6');
});

test('a home without a postal code still sets the country', () => {
  assert.deepEqual(reduceToParams(prefillHomeOrigin({ ...TORONTO_HOME, postalCode: null })), {
    country: 'CA',
  });
});

test('signing in keeps a postal code that the guest chose', () => {
  const params = reduceToParams(applyFilters(CHICAGO), prefillHomeOrigin(TORONTO_HOME));
  assert.equal(params.postalCode, '60614');
});

test('an unchanged home does not replace a later choice at the next launch', () => {
  const params = reduceToParams(
    prefillHomeOrigin(TORONTO_HOME),
    applyFilters(CHICAGO),
    prefillHomeOrigin(TORONTO_HOME),
  );
  assert.equal(params.postalCode, '60614');
});

test('editing the home location replaces a chosen postal code', () => {
  const params = reduceToParams(
    prefillHomeOrigin(TORONTO_HOME),
    applyFilters(CHICAGO),
    prefillHomeOrigin({ ...TORONTO_HOME, ...DENVER }),
  );
  assert.equal(params.postalCode, '80205');
});

test('a postal code that the user removed is not prefilled again', () => {
  const params = reduceToParams(
    prefillDeviceOrigin(CHICAGO),
    applyFilters({}),
    prefillDeviceOrigin(CHICAGO),
  );
  assert.equal(params.postalCode, undefined);
});

test('signing out removes the home postal code', () => {
  assert.equal(
    reduceToParams(prefillHomeOrigin(TORONTO_HOME), removeHomeOrigin()).postalCode,
    undefined,
  );
});
