import { getVapidHeaders, sendNotification } from 'web-push';
import { GATEWAY_TIMEOUT_MS, PUSH_TTL_SECONDS } from './deliveryLimits.js';

const UNREGISTERED_STATUSES = [404, 410];

/** `connectionOptions` holds web-push's `agent`. */
export function createWebPushSender(settings, connectionOptions) {
  const {
    vapidSubject: subject,
    vapidPublicKey: publicKey,
    vapidPrivateKey: privateKey,
  } = settings;
  // Signing once rejects a malformed key at start-up instead of at the first alert.
  getVapidHeaders(settings.publicUrl, subject, publicKey, privateKey, 'aes128gcm');

  return {
    async sendPush({ subscription }, { title, body, url }) {
      try {
        await sendNotification(subscription, JSON.stringify({ title, body, url }), {
          vapidDetails: { subject, publicKey, privateKey },
          // A phone in Doze receives only urgent messages.
          urgency: 'high',
          TTL: PUSH_TTL_SECONDS,
          timeout: GATEWAY_TIMEOUT_MS,
          ...connectionOptions,
        });
        return 'delivered';
      } catch (error) {
        if (UNREGISTERED_STATUSES.includes(error.statusCode)) {
          return 'unregistered';
        }
        throw new Error(`Web Push request failed (status=${error.statusCode}): ${error.message}`);
      }
    },
  };
}
