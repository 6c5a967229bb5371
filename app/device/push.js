import { SECOND_MS } from '@scanline-scout/common/durations.js';
import { Platform } from 'react-native';
import { androidPush } from './androidPush.js';
import { applePush } from './applePush.js';

// Neither gateway reports every failure, so a registration can stay unanswered.
const REGISTRATION_TIMEOUT_MS = 30 * SECOND_MS;

const { hasPermission, requestPermission, requestRegistration, unregisterDevice } =
  Platform.OS === 'ios' ? applePush : androidPush;

/** Resolves to the body for POST /devices, or to null when registration fails or times out. */
function registerDevice(options) {
  return new Promise((resolve) => {
    const timeoutId = setTimeout(() => resolve(null), REGISTRATION_TIMEOUT_MS);
    requestRegistration(options)
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timeoutId));
  });
}

export const push = {
  platform: Platform.OS,
  hasPermission,
  requestPermission,
  registerDevice,
  unregisterDevice,
};
