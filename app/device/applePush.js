import PushNotificationIOS from '@react-native-community/push-notification-ios';

const REQUESTED_PERMISSIONS = { alert: true, sound: true };

// The statuses above "authorized", provisional and ephemeral, also deliver notifications.
function isAuthorized({ authorizationStatus }) {
  const { UNAuthorizationStatusAuthorized } = PushNotificationIOS.AuthorizationStatus;
  return authorizationStatus >= UNAuthorizationStatusAuthorized;
}

async function hasPermission() {
  const settings = await new Promise((resolve) => PushNotificationIOS.checkPermissions(resolve));
  return isAuthorized(settings);
}

function requestPermission() {
  return PushNotificationIOS.requestPermissions(REQUESTED_PERMISSIONS)
    .then(isAuthorized)
    .catch(() => false);
}

// The library can remove only the latest listener of an event.
function replaceListener(eventName, listener) {
  PushNotificationIOS.removeEventListener(eventName);
  PushNotificationIOS.addEventListener(eventName, listener);
}

function requestRegistration() {
  return new Promise((resolve, reject) => {
    replaceListener('register', (token) => resolve({ platform: 'ios', token }));
    replaceListener('registrationError', reject);
    // This is the library's only call that asks APNs for a token. It prompts at most once.
    PushNotificationIOS.requestPermissions(REQUESTED_PERMISSIONS).catch(reject);
  });
}

async function unregisterDevice() {
  PushNotificationIOS.abandonPermissions();
}

export const applePush = {
  hasPermission,
  requestPermission,
  requestRegistration,
  unregisterDevice,
};
