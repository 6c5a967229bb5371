// TODO(alerts)
export function createPushSender(_settings) {
  return { async sendPush() {}, async close() {} };
}
