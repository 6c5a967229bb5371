import { NativeModules, PermissionsAndroid, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import { location } from '../../../app/device/location.js';

jest.mock('react-native-geolocation-service/js/Geolocation', () => ({
  requestAuthorization: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  Geolocation.requestAuthorization.mockReset().mockResolvedValue('granted');
  Geolocation.getCurrentPosition.mockImplementation((onPosition) =>
    onPosition({ coords: { latitude: 41.92, longitude: -87.65 } }),
  );
});

test('a position is returned as lat and lng', async () => {
  expect(await location.getCurrentPosition()).toEqual({
    status: 'located',
    lat: 41.92,
    lng: -87.65,
  });
});

test.each(['denied', 'restricted', 'disabled'])(
  'the iOS authorization %s is a denial',
  async (authorization) => {
    Geolocation.requestAuthorization.mockResolvedValue(authorization);
    expect(await location.getCurrentPosition()).toEqual({ status: 'denied' });
  },
);

test.each([
  [1, 'denied'],
  [2, 'unavailable'],
  [3, 'unavailable'],
])('error code %i has the status %s', async (code, status) => {
  Geolocation.getCurrentPosition.mockImplementation((_onPosition, onError) => onError({ code }));
  expect(await location.getCurrentPosition()).toEqual({ status });
});

test('checking the iOS permission does not prompt', async () => {
  NativeModules.PermissionStatusModule = { isLocationGranted: async () => false };
  expect(await location.hasPermission()).toBe(false);
  expect(Geolocation.requestAuthorization).not.toHaveBeenCalled();
});

describe("with Android's approximate permission", () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({});
    jest
      .spyOn(PermissionsAndroid, 'check')
      .mockImplementation(async (permission) => permission.endsWith('ACCESS_COARSE_LOCATION'));
  });

  test('a position is returned', async () => {
    expect((await location.getCurrentPosition()).status).toBe('located');
  });

  test('the precise permission is not requested', async () => {
    await location.getCurrentPosition();
    expect(PermissionsAndroid.requestMultiple).not.toHaveBeenCalled();
  });
});
