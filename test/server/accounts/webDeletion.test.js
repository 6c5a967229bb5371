import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestServer } from '../../support/testServer.js';
import { readMailedCode, requestResetCode } from './support/resetCodes.js';

const server = await startTestServer();
after(() => server.close());

const isDeleted = async (user) => (await user.get('/me')).body.reason === 'account_deleted';

async function postForm(fields, path = '/delete-account') {
  const body = new URLSearchParams(fields);
  const response = await fetch(server.url + path, { method: 'POST', body });
  return response.text();
}

test('the form deletes an account with its password', async () => {
  const user = await server.signUp();

  await postForm({ login: user.username, password: user.password });

  assert.equal(await isDeleted(user), true);
});

test('the form deletes an account with a mailed code', async () => {
  const user = await server.signUp();
  await postForm({ email: user.email }, '/delete-account-code');

  await postForm({ login: user.email, code: readMailedCode(server, user.email) });

  assert.equal(await isDeleted(user), true);
});

test('a wrong password shows the form again and deletes nothing', async () => {
  const user = await server.signUp();

  const html = await postForm({ login: user.username, password: 'wrong' });

  assert.match(html, /role="alert">Incorrect email, username or password/);
  assert.equal(await isDeleted(user), false);
});

test('a reset code does not delete the account', async () => {
  const user = await server.signUp();

  await postForm({ login: user.email, code: await requestResetCode(server, user.email) });

  assert.equal(await isDeleted(user), false);
});

test('a used form does not report another login as deleted', async () => {
  const { username, password } = await server.signUp();
  await postForm({ clientId: 'form-1', login: username, password });

  const html = await postForm({ clientId: 'form-1', login: 'mistyped_name', password });

  assert.match(html, /Incorrect email/);
});

test('the submitted login stays text in the page', async () => {
  const html = await postForm({ login: '"><b>name', password: 'wrong' });

  assert.match(html, /value="&quot;&gt;&lt;b&gt;name"/);
});
