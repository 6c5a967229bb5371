// TODO(accounts)
export function createSmtpMailer(_settings) {
  return { async sendMail() {} };
}
