import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import sql from 'sql-template-tag';
import { queryFirstRow } from '../../../server/src/database/query.js';
import { startTestServer } from '../../support/testServer.js';
import { postLogin } from './support/postLogin.js';

const server = await startTestServer();
after(() => server.close());

const PASSWORD = 'aperture grille';

const postSignUp = (username, overrides) =>
  server.guest.post('/auth/signup', {
    email: `${username}@example.com`,
    username,
    password: PASSWORD,
    ...overrides,
  });

test('sign-up trims and lowercases the email and the username', async () => {
  const { body } = await postSignUp(' Tube_Fan ', { email: ' Tube.Fan@Example.TEST ' });

  assert.deepEqual([body.user.username, body.user.email], ['tube_fan', 'tube.fan@example.test']);
});

test('sign-up answers with the profile fields and no secret', async () => {
  const { body } = await postSignUp('profile_fields');

  const { id: _id, createdAt: _createdAt, ...fields } = body.user;
  assert.deepEqual(fields, {
    username: 'profile_fields',
    email: 'profile_fields@example.com',
    homePostalCode: null,
    homeLat: null,
    homeLng: null,
    homeLocality: null,
    homeCountry: 'US',
    points: 0,
    rank: 1,
    role: 'user',
    bannedAt: null,
  });
});

test('sign-up ignores a requested role', async () => {
  const { body } = await postSignUp('wants_role', { role: 'moderator' });

  assert.equal(body.user.role, 'user');
});

test('a password is stored as an Argon2id hash', async () => {
  const user = await server.signUp();

  const { hash } = await queryFirstRow(
    server.database,
    sql`SELECT password_hash AS hash FROM users WHERE id = ${user.id}`,
  );
  assert.match(hash, /^\$argon2id\$/);
});

const INVALID_FIELDS = [
  ['username', 'ab'],
  ['username', 'a'.repeat(21)],
  ['username', 'two words'],
  ['username', 'name@example.com'],
  ['email', 'not an address'],
  ['email', 'one@example.com, two@example.com'],
  ['email', 'one@example.com\r\nBcc: two@example.com'],
  ['password', 'short'],
  ['password', 12345678],
];
for (const [field, value] of INVALID_FIELDS) {
  test(`sign-up refuses the ${field} ${JSON.stringify(value)}`, async () => {
    const { status, body } = await postSignUp('valid_name', { [field]: value });

    assert.equal(status, 400);
    assert.deepEqual(Object.keys(body.fields), [field]);
  });
}

for (const field of ['email', 'username']) {
  test(`sign-up refuses a taken ${field} in another letter case`, async () => {
    const user = await server.signUp();

    const { status, body } = await postSignUp('unused_name', {
      [field]: user[field].toUpperCase(),
    });

    assert.equal(status, 409);
    assert.deepEqual(Object.keys(body.fields), [field]);
  });

  test(`sign-in accepts the ${field} in upper case with surrounding spaces`, async () => {
    const user = await server.signUp();

    const { body } = await postLogin(server, `  ${user[field].toUpperCase()} `, user.password);

    assert.equal(body.user.id, user.id);
  });
}

test('concurrent sign-ups with one username create one account', async () => {
  const responses = await Promise.all([
    postSignUp('contested'),
    postSignUp('contested', { email: 'another@example.com' }),
  ]);

  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 409]);
});

test('a password matches in either Unicode form', async () => {
  await postSignUp('accented', { password: 'télévision'.normalize('NFC') });

  const { status } = await postLogin(server, 'accented', 'télévision'.normalize('NFD'));

  assert.equal(status, 200);
});

test('a wrong password and an unknown account get the same 401', async () => {
  const user = await server.signUp();

  const wrongPassword = await postLogin(server, user.username, PASSWORD);
  const unknownAccount = await postLogin(server, 'nobody_here', PASSWORD);

  assert.deepEqual([wrongPassword.status, unknownAccount.status], [401, 401]);
  assert.deepEqual(wrongPassword.body, unknownAccount.body);
});

test('a banned user cannot sign in with the right password', async () => {
  const user = await server.signUp();
  await server.database.query(sql`UPDATE users SET banned_at = now() WHERE id = ${user.id}`);

  const { status, body } = await postLogin(server, user.username, user.password);

  assert.deepEqual([status, body.error], [401, 'banned']);
});

test('arbitrary field values never cause a server error', async () => {
  const value = fc.oneof(fc.string({ unit: 'binary' }), fc.emailAddress(), fc.jsonValue());
  const body = fc.dictionary(
    fc.constantFrom('email', 'username', 'login', 'password', 'code'),
    value,
  );
  const path = fc.constantFrom('/auth/signup', '/auth/login', '/auth/reset');

  await fc.assert(
    fc.asyncProperty(path, fc.oneof(body, fc.jsonValue()), async (routePath, requestBody) => {
      const { status } = await server.guest.post(routePath, requestBody);
      assert.ok(status < 500, `status ${status}`);
    }),
    { seed: 1, numRuns: 120 },
  );
});

test('a retried sign-up signs in to the account that the first one created', async () => {
  const { id, email, username, password } = await server.signUp();

  const { body } = await server.guest.post('/auth/signup', { email, username, password });

  assert.equal(body.user.id, id);
});

test("a sign-up with an account's email and username but another password is refused", async () => {
  const { email, username } = await server.signUp();

  const { body } = await server.guest.post('/auth/signup', {
    email,
    username,
    password: 'another password',
  });

  assert.equal(body.error, 'email_taken');
});
