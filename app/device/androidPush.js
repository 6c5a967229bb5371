import { NativeModules, PermissionsAndroid, Platform } from 'react-native';

const NOTIFICATION_PERMISSION_API_LEVEL = 33;

function hasPermission() {
  return NativeModules.PushModule.areNotificationsEnabled();
}

async function requestPermission() {
  if (Platform.Version >= NOTIFICATION_PERMISSION_API_LEVEL) {
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS);
  }
  return hasPermission();
}

async function requestRegistration({ vapidPublicKey }) {
  if (!vapidPublicKey) {
    return null;
  }
  const { endpoint, p256dh, auth } = await NativeModules.PushModule.registerDevice(vapidPublicKey);
  return { platform: 'android', subscription: { endpoint, keys: { p256dh, auth } } };
}

function unregisterDevice() {
  return NativeModules.PushModule.unregisterDevice();
}

export const androidPush = {
  hasPermission,
  requestPermission,
  requestRegistration,
  unregisterDevice,
};
