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

/**
 * `platforms` lists those that have a key. For one of them, `sendPush` resolves to 'delivered' or
 * 'unregistered', and throws when a retry may succeed.
 */
export function createPushSender(settings) {
  const sendersByPlatform = createConfiguredSenders(settings);
  return {
    platforms: Object.keys(sendersByPlatform).filter((platform) => sendersByPlatform[platform]),
    sendPush: (registration, notification) =>
      sendersByPlatform[registration.platform].sendPush(registration, notification),
    async close() {
      await sendersByPlatform.ios?.close();
    },
  };
}
