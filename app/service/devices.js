import { apiClient } from './apiClient.js';

/** Registers this phone for alerts without prompting. Returns 'registered', 'denied' or 'unavailable'. */
export async function registerForPush(push, vapidPublicKey) {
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
