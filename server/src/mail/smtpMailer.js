import { SECOND_MS } from '@scanline-scout/common/durations.js';
import nodemailer from 'nodemailer';

const SMTP_TIMEOUT_MS = 30 * SECOND_MS;

/** Returns `{sendMail({to, subject, text})}`, or null when SMTP_URL is not set. */
export function createSmtpMailer({ smtpUrl, mailFrom }) {
  if (!smtpUrl) {
    return null;
  }
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail({ to, subject, text }) {
      try {
        // As an object, `to` is one address. As a string, it would be parsed as a list.
        await transport.sendMail({ from: mailFrom, to: { address: to }, subject, text });
      } catch (error) {
        // An SMTP rejection usually quotes the recipient, whose address must stay out of the log.
        const reason = error.message.replaceAll(to, '[recipient]');
        throw new Error(`SMTP delivery failed (code=${error.code}): ${reason}`);
      }
    },
  };
}
