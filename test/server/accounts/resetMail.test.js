import assert from 'node:assert/strict';
import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { SMTPServer } from 'smtp-server';
import { createSmtpMailer } from '../../../server/src/mail/smtpMailer.js';
import { startTestServer } from '../../support/testServer.js';
import { waitUntil } from '../../support/waitUntil.js';
import { extractResetCode } from './support/resetCodes.js';

const REFUSED_RECIPIENT = 'refused@example.com';
const messages = [];
let refusalCount = 0;

const smtpServer = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onAuth({ username, password }, _session, callback) {
    callback(null, { user: `${username}/${password}` });
  },
  onRcptTo({ address }, _session, callback) {
    const isRefused = address === REFUSED_RECIPIENT;
    refusalCount += Number(isRefused);
    callback(isRefused ? new Error(`<${address}>: Mailbox unavailable`) : null);
  },
  async onData(stream, { envelope, user }, callback) {
    messages.push({
      credentials: user,
      sender: envelope.mailFrom.address,
      recipients: envelope.rcptTo.map(({ address }) => address),
      content: await readText(stream),
    });
    callback();
  },
});
await once(smtpServer.listen(0, '127.0.0.1'), 'listening');

const server = await startTestServer({
  mailer: createSmtpMailer({
    smtpUrl: `smtp://scout:p%40ss@127.0.0.1:${smtpServer.server.address().port}`,
    mailFrom: 'Scanline Scout <accounts@scout.example>',
  }),
});
after(async () => {
  await server.close();
  await new Promise((resolve) => smtpServer.close(resolve));
});

async function receiveResetMail(email) {
  await server.guest.post('/auth/reset', { email });
  return waitUntil(() => messages.find(({ recipients }) => recipients.includes(email)));
}

test('the code that arrives over SMTP resets the password', async () => {
  const { email } = await server.signUp();
  const code = extractResetCode((await receiveResetMail(email)).content);

  const { status } = await server.guest.post('/auth/reset', {
    email,
    code,
    password: 'a new password',
  });

  assert.equal(status, 200);
});

test('mail is sent with the credentials of SMTP_URL and the address of MAIL_FROM', async () => {
  const { email } = await server.signUp();

  const { credentials, sender } = await receiveResetMail(email);

  assert.deepEqual([credentials, sender], ['scout/p@ss', 'accounts@scout.example']);
});

test('an SMTP failure does not reveal that the account exists', async () => {
  await server.signUp({ username: 'refused' });

  const { status } = await server.guest.post('/auth/reset', { email: REFUSED_RECIPIENT });

  await waitUntil(() => refusalCount === 1);
  assert.equal(status, 200);
});

test('the error of a rejected mail gives the reason without the address', async () => {
  const mail = { to: REFUSED_RECIPIENT, subject: 'Subject', text: 'Text' };

  await assert.rejects(
    server.services.mailer.sendMail(mail),
    /<\[recipient]>: Mailbox unavailable/,
  );
});

test('without SMTP_URL, a reset request is refused with the reason', async (context) => {
  const serverWithoutMail = await startTestServer({ mailer: createSmtpMailer({}) });
  context.after(() => serverWithoutMail.close());

  const { status, body } = await serverWithoutMail.guest.post('/auth/reset', {
    email: 'anyone@example.com',
  });

  assert.deepEqual([status, body.error], [503, 'mail_unavailable']);
});
