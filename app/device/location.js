import { MINUTE_MS, SECOND_MS } from '@scanline-scout/common/durations.js';
import { NativeModules, PermissionsAndroid, Platform } from 'react-native';
import Geolocation, { PositionError } from 'react-native-geolocation-service';

const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;

const POSITION_OPTIONS = {
  // High accuracy uses GPS, the only source that works without a network.
  enableHighAccuracy: true,
  accuracy: { android: 'high', ios: 'hundredMeters' },
  // Android otherwise refuses to use GPS while Google's Location Accuracy setting is off.
  forceRequestLocation: true,
  timeout: 20 * SECOND_MS,
  maximumAge: MINUTE_MS,
};

function hasPermission() {
  return Platform.OS === 'ios'
    ? NativeModules.PermissionStatusModule.isLocationGranted()
    : PermissionsAndroid.check(ACCESS_COARSE_LOCATION);
}

async function requestPermission() {
  if (Platform.OS === 'ios') {
    return (await Geolocation.requestAuthorization('whenInUse')) === 'granted';
  }
  // The approximate position is enough. Another request would prompt for the precise one.
  if (await hasPermission()) {
    return true;
  }
  await PermissionsAndroid.requestMultiple([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]);
  return hasPermission();
}

/** With `showLocationDialog`, Android offers to turn on location services that are off. */
async function getCurrentPosition({ showLocationDialog = true } = {}) {
  if (!(await requestPermission())) {
    return { status: 'denied' };
  }
  return new Promise((resolve) => {
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ status: 'located', lat: coords.latitude, lng: coords.longitude }),
      ({ code }) =>
        resolve({ status: code === PositionError.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
      { ...POSITION_OPTIONS, showLocationDialog },
    );
  });
}

export const location = { hasPermission, getCurrentPosition };
