import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { geocodeLocations } from '../../../server/src/places/geocodeLocations.js';
import { TOWN_NAMES_BY_ALIAS } from '../../../server/src/places/townAliases.js';
import { startTestServer } from '../../support/testServer.js';

let server;
before(async () => {
  server = await startTestServer();
});
after(() => server.close());

async function geocodeLocation(location) {
  const [place] = await geocodeLocations(server.database, [{ country: 'US', ...location }]);
  return place;
}

const KNOWN_LOCATIONS = [
  [{ city: 'Portland', postalCode: '04101' }, 'Portland, ME', false],
  [{ postalCode: '60614-1234' }, 'Chicago, IL', false],
  [{ lat: 45.5235, lng: -122.6762 }, 'Portland, OR', false],
  [{ lat: 41.9217, lng: -87.6478 }, 'Chicago, IL', false],
  [{ city: 'PORTLAND', region: 'oregon' }, 'Portland, OR', true],
  [{ city: 'saint louis', region: 'mo' }, 'St. Louis, MO', true],
  [{ city: 'New York', region: 'NY' }, 'New York, NY', true],
  [{ city: 'Portland', postalCode: '041**' }, 'Portland, ME', true],
  [{ postalCode: '941**' }, 'San Francisco, CA', true],
  [{ city: 'Portland', region: 'ME', postalCode: '62703null' }, 'Portland, ME', true],
  [{ country: 'CA', city: 'London', region: 'ON' }, 'London, ON', true],
  [{ country: 'GB', city: 'Leicester', postalCode: 'LE8 ***' }, 'Leicester, England', true],
  [{ city: 'Portland, OR' }, 'Portland, OR', true],
  [{ city: 'Portland, OR', postalCode: '972**' }, 'Portland, OR', true],
  [{ country: 'DE', city: 'München', postalCode: '80***' }, 'Munich, Bavaria', true],
  [{ country: 'CA', city: 'Quebec City', region: 'QC' }, 'Québec, QC', true],
];

for (const [location, expectedLocality, expectedIsApproximate] of KNOWN_LOCATIONS) {
  test(`${JSON.stringify(location)} is ${expectedLocality}`, async () => {
    const place = await geocodeLocation(location);
    assert.notEqual(place.lat, null);
    assert.deepEqual(
      [place.locality, place.isApproximate],
      [expectedLocality, expectedIsApproximate],
    );
  });
}

test('every town alias has coordinates', async () => {
  const locations = Object.entries(TOWN_NAMES_BY_ALIAS).flatMap(([country, namesByAlias]) =>
    Object.keys(namesByAlias).map((city) => ({ country, city })),
  );
  const places = await geocodeLocations(server.database, locations);
  const unplacedLocations = locations.filter((_location, index) => places[index].lat === null);
  assert.deepEqual(unplacedLocations, []);
});

test('coordinates across a border have the country of their town', async () => {
  const place = await geocodeLocation({ country: 'US', lat: 42.29, lng: -83 });
  assert.deepEqual([place.locality, place.country], ['Windsor, ON', 'CA']);
});

const UNKNOWN_LOCATIONS = [
  {},
  { city: 'Portland' },
  { city: 'Chicago', region: 'TX' },
  { postalCode: '******' },
  { postalCode: '9****' },
  { lat: 0, lng: 0 },
  { lat: null, lng: null },
  { lat: 95, lng: 10 },
];

for (const location of UNKNOWN_LOCATIONS) {
  test(`${JSON.stringify(location)} has no coordinates`, async () => {
    const place = await geocodeLocation(location);
    assert.deepEqual([place.lat, place.lng], [null, null]);
  });
}
