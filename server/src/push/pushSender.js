import { OperatorError } from '../operatorError.js';
import { createApnsSender } from './apnsSender.js';
import { createWebPushSender } from './webPushSender.js';

function createConfiguredSenders(settings) {
  try {
    return {
      ios: settings.apnsKeyFile && createApnsSender(settings),
      android: settings.vapidPrivateKey && createWebPushSender(settings),
    };
  } catch (error) {
    throw new OperatorError(`Invalid APNS_* or VAPID_* settings: ${error.message}`);
  }
}

/** `sendPush` resolves to 'delivered' or 'unregistered', and throws when a retry may succeed. */
export function createPushSender(settings) {
  const sendersByPlatform = createConfiguredSenders(settings);
  return {
    async sendPush(registration, notification) {
      const sender = sendersByPlatform[registration.platform];
      if (!sender) {
        throw new Error(`No push gateway is configured for platform=${registration.platform}`);
      }
      return sender.sendPush(registration, notification);
    },
    async close() {
      await sendersByPlatform.ios?.close();
    },
  };
}
