import { apiClient } from './apiClient.js';

/**
 * Registers this phone for pushes without prompting. Returns 'registered', 'denied', 'unavailable'
 * when the phone's gateway fails, or 'unsupported' when the server has no key for its platform.
 */
export async function registerForPush(push, { pushPlatforms, vapidPublicKey }) {
  if (!pushPlatforms.includes(push.platform)) {
    return 'unsupported';
  }
  if (!(await push.hasPermission())) {
    return 'denied';
  }
  const registration = await push.registerDevice({ vapidPublicKey });
  if (!registration) {
    return 'unavailable';
  }
  await apiClient.post('/devices', registration, { isBackground: true });
  return 'registered';
}
