import PushNotificationIOS from '@react-native-community/push-notification-ios';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { androidPush } from '../../../app/device/androidPush.js';
import { push } from '../../../app/device/push.js';

// The library's JavaScript runs unchanged, over a native module that only accepts listeners.
jest.mock('@react-native-community/push-notification-ios', () => {
  const nativeModule = { addListener: jest.fn(), removeListeners: jest.fn() };
  require('react-native').NativeModules.RNCPushNotificationIOS = nativeModule;
  return jest.requireActual('@react-native-community/push-notification-ios');
});

describe('iOS', () => {
  const requestPermissions = jest.spyOn(PushNotificationIOS, 'requestPermissions');

  beforeEach(() => {
    requestPermissions.mockResolvedValue({ authorizationStatus: 2 });
  });

  test.each([
    [0, false],
    [1, false],
    [2, true],
    [3, true],
  ])('authorization status %i grants permission: %s', async (authorizationStatus, expected) => {
    requestPermissions.mockResolvedValue({ authorizationStatus });
    expect(await push.requestPermission()).toBe(expected);
  });

  test('a registration resolves to the APNs token', async () => {
    const registration = push.registerDevice({});
    DeviceEventEmitter.emit('remoteNotificationsRegistered', { deviceToken: 'ab12' });
    expect(await registration).toEqual({ platform: 'ios', token: 'ab12' });
  });

  test('a failed registration resolves to null', async () => {
    const registration = push.registerDevice({});
    DeviceEventEmitter.emit('remoteNotificationRegistrationError', { code: 3000 });
    expect(await registration).toBeNull();
  });

  test('an unanswered registration resolves to null', async () => {
    const registration = push.registerDevice({});
    jest.runOnlyPendingTimers();
    expect(await registration).toBeNull();
  });
});

describe('Android', () => {
  const endpoint = 'https://gateway.example/send/1';
  NativeModules.PushModule = {
    registerDevice: async () => ({ endpoint, p256dh: 'public', auth: 'secret' }),
  };

  test('a registration resolves to a Web Push subscription', async () => {
    expect(await androidPush.requestRegistration({ vapidPublicKey: 'key' })).toEqual({
      platform: 'android',
      subscription: { endpoint, keys: { p256dh: 'public', auth: 'secret' } },
    });
  });

  test('there is no registration when the server has no VAPID key', async () => {
    expect(await androidPush.requestRegistration({ vapidPublicKey: null })).toBeNull();
  });
});
