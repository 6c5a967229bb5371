import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sql from 'sql-template-tag';
import { runAdminCommand } from '../../support/serverProcess.js';
import { startTestServer } from '../../support/testServer.js';

const server = await startTestServer();
after(() => server.close());

const getProfile = async (user) => (await user.get('/me')).body;

async function getHomeLocation(user) {
  const { homeCountry, homePostalCode } = await getProfile(user);
  return [homeCountry, homePostalCode];
}

async function signUpInChicago() {
  const user = await server.signUp();
  await user.patch('/me', { homePostalCode: '60614' });
  return user;
}

async function signUpWithPoints(points) {
  const user = await server.signUp();
  await server.database.query(sql`UPDATE users SET points = ${points} WHERE id = ${user.id}`);
  return user;
}

function runMakeModerator(username) {
  const environment = { DATABASE_URL: server.services.settings.databaseUrl };
  return runAdminCommand(['make-moderator', username], environment);
}

const HOME_CHANGES = [
  ['normalizes both fields', { homeCountry: 'ca', homePostalCode: ' m5v 2t6 ' }, ['CA', 'M5V 2T6']],
  ['keeps omitted fields', {}, ['US', '60614']],
  ['clears the postal code with an empty string', { homePostalCode: ' ' }, ['US', null]],
  ['clears the postal code with null', { homePostalCode: null }, ['US', null]],
  ['clears the postal code of the previous country', { homeCountry: 'DE' }, ['DE', null]],
];
for (const [description, changes, expected] of HOME_CHANGES) {
  test(`PATCH /me ${description}`, async () => {
    const user = await signUpInChicago();

    await user.patch('/me', changes);

    assert.deepEqual(await getHomeLocation(user), expected);
  });
}

const BERLIN = { homeCountry: 'DE', homeLat: 52.52437, homeLng: 13.41053, homeLocality: 'Berlin' };

test('PATCH /me stores a position, rounded, in place of the postal code', async () => {
  const user = await signUpInChicago();

  await user.patch('/me', BERLIN);

  const { homePostalCode, homeLat, homeLng, homeLocality } = await getProfile(user);
  assert.deepEqual(
    [homePostalCode, homeLat, homeLng, homeLocality],
    [null, 52.52, 13.41, 'Berlin'],
  );
});

test('PATCH /me with a postal code removes the stored position', async () => {
  const user = await server.signUp();
  await user.patch('/me', BERLIN);

  await user.patch('/me', { homeCountry: 'US', homePostalCode: '60614' });

  const { homeLat, homeLng, homeLocality } = await getProfile(user);
  assert.deepEqual([homeLat, homeLng, homeLocality], [null, null, null]);
});

test('PATCH /me refuses a latitude without a longitude', async () => {
  const { body } = await (await server.signUp()).patch('/me', { homeLat: 52.52 });

  assert.equal(body.message, 'Give both a latitude and a longitude.');
});

const POSTAL_CODE_ERRORS = {
  '00000X': 'Enter a valid postal code, like 60614.',
  '00000': "We couldn't find that postal code.",
};
for (const [homePostalCode, message] of Object.entries(POSTAL_CODE_ERRORS)) {
  test(`PATCH /me refuses the postal code ${homePostalCode}`, async () => {
    const user = await signUpInChicago();

    const { body } = await user.patch('/me', { homePostalCode });

    assert.deepEqual(body.fields, { homePostalCode: message });
    assert.deepEqual(await getHomeLocation(user), ['US', '60614']);
  });
}

test('PATCH /me validates a postal code against the stored country', async () => {
  const user = await server.signUp();
  await user.patch('/me', { homeCountry: 'CA' });

  await user.patch('/me', { homePostalCode: 'M5V 2T6' });

  assert.deepEqual(await getHomeLocation(user), ['CA', 'M5V 2T6']);
});

test('PATCH /me cannot change the role or the points', async () => {
  const user = await server.signUp();

  await user.patch('/me', { role: 'moderator', points: 500 });

  const { role, points } = await getProfile(user);
  assert.deepEqual([role, points], ['user', 0]);
});

test('rank is the position by points, and ties share one', async () => {
  const users = await Promise.all([30, 20, 20, 10].map(signUpWithPoints));

  const profiles = await Promise.all(users.map(getProfile));

  assert.deepEqual(
    profiles.map(({ rank }) => rank),
    [1, 2, 2, 4],
  );
});

test('banned users do not count toward rank', async () => {
  const [bannedUser, user] = await Promise.all([900, 800].map(signUpWithPoints));

  await server.database.query(sql`UPDATE users SET banned_at = now() WHERE id = ${bannedUser.id}`);

  assert.equal((await getProfile(user)).rank, 1);
});

test('make-moderator promotes a username given in any letter case', async () => {
  const user = await server.signUp();

  await runMakeModerator(user.username.toUpperCase());

  assert.equal((await getProfile(user)).role, 'moderator');
});

test('make-moderator fails with a message for an unknown username', async () => {
  const { exitCode, stderr } = await runMakeModerator('nobody_here');

  assert.equal(exitCode, 1);
  assert.match(stderr, /No account has the username "nobody_here"/);
});
