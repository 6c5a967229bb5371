import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calculateDistanceMi } from '@scanline-scout/common/distance.js';
import fc from 'fast-check';
import { createPins } from '../../app/components/map/pins.js';
import {
  convertRegionToViewport,
  getClusterRegion,
  getRegionAround,
  normalizeRegion,
  scaleRegion,
} from '../../app/components/map/regions.js';

const PACIFIC_REGION = { latitude: 0, longitude: 175, latitudeDelta: 10, longitudeDelta: 20 };

function buildCluster(lat, lng, count = 1) {
  const id = `${lat}_${lng}`;
  return {
    id,
    setId: id,
    lat,
    lng,
    count,
    bounds: { west: lng, east: lng, south: lat, north: lat },
  };
}

function sumCounts(clusters) {
  return clusters.reduce((sum, { count }) => sum + count, 0);
}

test('a viewport across the antimeridian has west greater than east', () => {
  assert.deepEqual(convertRegionToViewport(PACIFIC_REGION), {
    west: 165,
    east: -175,
    south: -5,
    north: 5,
  });
});

test("Android's negative longitudeDelta describes the same region", () => {
  assert.deepEqual(normalizeRegion({ ...PACIFIC_REGION, longitudeDelta: -340 }), PACIFIC_REGION);
});

test('a region larger than the world gives the whole world', () => {
  const region = { ...PACIFIC_REGION, latitudeDelta: 200, longitudeDelta: 400 };
  assert.deepEqual(convertRegionToViewport(region), {
    west: -180,
    east: 180,
    south: -90,
    north: 90,
  });
});

test('the region around a point reaches the radius to its north and east', () => {
  const center = { lat: 61.2, lng: -149.9 };
  const { north, east } = convertRegionToViewport(getRegionAround(center, 50));
  const edges = [
    { ...center, lat: north },
    { ...center, lng: east },
  ];
  assert.deepEqual(
    edges.map((edge) => Math.round(calculateDistanceMi(center, edge))),
    [50, 50],
  );
});

test('zooming out never reaches past a pole', () => {
  const { latitude, latitudeDelta } = scaleRegion({ ...PACIFIC_REGION, latitude: 70 }, 100);
  assert.ok(latitude + latitudeDelta / 2 <= 90);
});

test('a cluster as wide as the map still zooms in', () => {
  const region = { latitude: 0, longitude: 0, latitudeDelta: 10, longitudeDelta: 10 };
  assert.equal(
    getClusterRegion({ west: -5, east: 5, south: -5, north: 5 }, region).longitudeDelta,
    5,
  );
});

test('overlapping clusters become one pin that zooms', () => {
  const pins = createPins([buildCluster(40, -90, 3), buildCluster(40, -90.5, 2)], 1);
  assert.deepEqual(
    pins.map((pin) => pin.label),
    ['Zoom in on 5 sets'],
  );
});

test('sets a few meters apart open as a list', () => {
  const bounds = { west: -90, east: -89.9999, south: 40, north: 40 };
  const [pin] = createPins([{ ...buildCluster(40, -90, 2), bounds }], 1);
  assert.equal(pin.shouldZoom, false);
});

test('merging pins loses no set', () => {
  const coordinate = fc.double({ min: 30, max: 35, noNaN: true });
  const clusterArbitrary = fc
    .tuple(coordinate, coordinate, fc.integer({ min: 1, max: 50 }))
    .map((values) => buildCluster(...values));
  const property = fc.property(fc.array(clusterArbitrary), (clusters) => {
    assert.equal(sumCounts(createPins(clusters, 1)), sumCounts(clusters));
  });
  fc.assert(property, { seed: 7 });
});
