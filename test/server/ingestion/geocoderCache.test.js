import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createGeocoder } from '../../../server/src/places/geocodeLocations.js';
import { setUpScenarios } from './support/scenario.js';

const createScenario = setUpScenarios();

test('a geocoder answers a repeated batch from its cache', async (t) => {
  const { database } = createScenario();
  const geocodeBatch = createGeocoder(database);
  const locations = [
    { country: 'US', postalCode: '956**', city: 'Folsom' },
    { country: 'US', city: 'Portland', region: 'ME' },
    { country: 'US', city: 'No Such Town' },
  ];
  const places = await geocodeBatch(locations);
  t.mock.method(database, 'query', () => assert.fail('Unexpected query'));
  assert.deepEqual(await geocodeBatch(locations), places);
});
