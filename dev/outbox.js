/** A mailer and a push sender that record what they would have sent, oldest first. */
export function createOutbox({ onMail } = {}) {
  const mail = [];
  const pushes = [];
  return {
    mail,
    pushes,
    mailer: {
      async sendMail(message) {
        mail.push(message);
        onMail?.(message);
      },
    },
    pushSender: {
      platforms: ['ios', 'android'],
      async sendPush(device, notification) {
        pushes.push({ device, ...notification });
        return 'delivered';
      },
    },
  };
}
