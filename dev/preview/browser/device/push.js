const PERMISSION_KEY = 'preview.pushPermission';
const TOKEN_KEY = 'preview.pushToken';
const TOKEN_BYTE_COUNT = 32;

function createDeviceToken() {
  const bytes = crypto.getRandomValues(new Uint8Array(TOKEN_BYTE_COUNT));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Registers as an iPhone. Its pushes arrive in the dev outbox. */
export const push = {
  platform: 'ios',
  hasPermission: async () => localStorage.getItem(PERMISSION_KEY) === 'granted',

  async requestPermission() {
    localStorage.setItem(PERMISSION_KEY, 'granted');
    return true;
  },

  async registerDevice() {
    const token = localStorage.getItem(TOKEN_KEY) ?? createDeviceToken();
    localStorage.setItem(TOKEN_KEY, token);
    return { platform: 'ios', token };
  },

  unregisterDevice: async () => localStorage.removeItem(TOKEN_KEY),
};
