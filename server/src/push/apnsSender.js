import apn from '@parse/node-apn';
import { SECOND_MS } from '@scanline-scout/common/durations.js';
import { GATEWAY_TIMEOUT_MS, PUSH_TTL_SECONDS } from './deliveryLimits.js';

// BadDeviceToken (400) is not treated as final: a wrong APNS_ENVIRONMENT gives it for every token.
const UNREGISTERED_STATUS = 410;

/** `connectionOptions` are node-apn's `address`, `port` and `ca`. */
export function createApnsSender(settings, connectionOptions) {
  const provider = new apn.Provider({
    token: { key: settings.apnsKeyFile, keyId: settings.apnsKeyId, teamId: settings.appleTeamId },
    production: settings.apnsEnvironment === 'production',
    requestTimeout: GATEWAY_TIMEOUT_MS,
    ...connectionOptions,
  });

  return {
    async sendPush({ token }, { title, body, url, collapseId }) {
      const notification = new apn.Notification({
        topic: settings.iosBundleId,
        pushType: 'alert',
        alert: { title, body },
        sound: 'default',
        payload: { url },
        collapseId,
        expiry: Math.floor(Date.now() / SECOND_MS) + PUSH_TTL_SECONDS,
      });
      const {
        failed: [failure],
      } = await provider.send(notification, token);
      if (!failure) {
        return 'delivered';
      }
      if (failure.status === UNREGISTERED_STATUS) {
        return 'unregistered';
      }
      const reason = failure.response?.reason ?? failure.error?.message;
      throw new Error(`APNs request failed (status=${failure.status}, reason=${reason})`);
    },
    close: () => provider.shutdown(),
  };
}
