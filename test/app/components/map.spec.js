import { MINUTE_MS } from '@scanline-scout/common/durations.js';
import { fireEvent, screen } from '@testing-library/react-native';
import MapView from '../../../app/device/MapView.js';
import { createFakeDevice } from '../support/fakeDevice.js';
import { advanceTime, renderApp } from '../support/renderApp.js';

const mockRedraw = jest.fn();

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  const NativeMapView = ({ ref, ...props }) => {
    useImperativeHandle(ref, () => ({ animateToRegion() {} }));
    return <View testID="map" {...props} />;
  };
  const Marker = ({ ref, ...props }) => {
    useImperativeHandle(ref, () => ({ redraw: mockRedraw }));
    return <View testID="marker" {...props} />;
  };
  return { __esModule: true, default: NativeMapView, Marker };
});

const BERLIN = { country: 'DE', lat: 52.52, lng: 13.41, locality: 'Berlin', radiusMi: 50 };

function createClusters(count) {
  return Array.from({ length: count }, (_, index) => {
    const lat = 51.9 + Math.floor(index / 6) * 0.3;
    const lng = 12.4 + (index % 6) * 0.4;
    const bounds = { west: lng, east: lng, south: lat, north: lat };
    return {
      id: `9_${index}_1`,
      setId: String(index + 1),
      count: 1,
      photo: null,
      lat,
      lng,
      bounds,
    };
  });
}

async function openTab(name) {
  fireEvent.press(screen.getByRole('tab', { name }));
  await advanceTime(1);
}

/** Opens the Map on a stored search around Berlin. The phone's GPS never answers. */
async function openMap(clusterCount) {
  const device = createFakeDevice({ map: { MapView } });
  device.location.hasPermission = async () => true;
  device.location.getCurrentPosition = () => new Promise(() => {});
  await device.storage.setItem('store', JSON.stringify({ filters: { params: BERLIN } }));
  const listClusters = jest.fn(() => ({ clusters: createClusters(clusterCount) }));
  await renderApp({ device, routes: { 'GET /map': listClusters } });
  await screen.findByRole('tab', { name: 'Map' });
  await openTab('Map');
  return listClusters;
}

test('the Map opens on the place being searched, without waiting for GPS', async () => {
  await openMap(1);

  expect(screen.getByTestId('map').props.initialRegion).toMatchObject({
    latitude: BERLIN.lat,
    longitude: BERLIN.lng,
  });
});

test('an open Map shows a new pin within a minute', async () => {
  const listClusters = await openMap(1);
  listClusters.mockReturnValue({ clusters: createClusters(2) });

  await advanceTime(MINUTE_MS + 1);

  expect(screen.getAllByTestId('marker')).toHaveLength(2);
});

test('a hidden Map sends no requests', async () => {
  const listClusters = await openMap(1);
  await openTab('Feed');
  listClusters.mockClear();

  await advanceTime(3 * MINUTE_MS);

  expect(listClusters).not.toHaveBeenCalled();
});

test('a pan redraws none of 30 unchanged markers', async () => {
  const listClusters = await openMap(30);
  const map = screen.getByTestId('map');
  mockRedraw.mockClear();

  fireEvent(map, 'regionChangeComplete', { ...map.props.initialRegion, longitude: 13.5 });
  await advanceTime(1);

  expect(listClusters).toHaveBeenCalledTimes(2);
  expect(screen.getAllByTestId('marker')).toHaveLength(30);
  expect(mockRedraw).not.toHaveBeenCalled();
});

test('selecting one of 30 pins redraws only its marker', async () => {
  await openMap(30);
  mockRedraw.mockClear();

  fireEvent.press(screen.getAllByTestId('marker')[0]);
  await advanceTime(1);

  expect(mockRedraw).toHaveBeenCalledTimes(1);
});
