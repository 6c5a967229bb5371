import assert from 'node:assert/strict';
import { after, beforeEach, mock, test } from 'node:test';
import { signInWithPassword } from '../../../app/service/accounts.js';
import {
  apiClient,
  configureApiClient,
  setUnauthorizedHandler,
} from '../../../app/service/apiClient.js';
import { createSignInGate } from '../../../app/service/session/signInGate.js';
import {
  selectIsSignedIn,
  selectNavigationKey,
  setSession,
} from '../../../app/store/sessionSlice.js';
import { createStore } from '../../../app/store/store.js';
import { startTestServer } from '../../support/testServer.js';
import { waitUntil } from '../../support/waitUntil.js';

const server = await startTestServer();
after(() => server.close());

let store;
let gate;
let navigator;
let closeSignIn;
let handleUnauthorized;

beforeEach(() => {
  store = createStore();
  navigator = {
    showSignIn: mock.fn(() => new Promise((resolve) => (closeSignIn = resolve))),
    closeAccountScreen() {},
    getScreenKeys: () => [],
    isAccountScreenFocused: () => false,
  };
  gate = createSignInGate({ store, navigator });
  handleUnauthorized = mock.fn(gate.handleUnauthorized);
  configureApiClient({ baseUrl: server.url, getToken: () => store.getState().session.token });
  setUnauthorizedHandler(handleUnauthorized);
});

const getPromptCount = () => navigator.showSignIn.mock.callCount();
const waitForRefusals = (count) => waitUntil(() => handleUnauthorized.mock.callCount() === count);

async function getStatus(request) {
  const { status } = await request.catch((error) => error);
  return status;
}

const sendRead = () => getStatus(apiClient.get('/me'));
const sendWrite = (config) => getStatus(apiClient.patch('/me', { homeCountry: 'CA' }, config));

async function startExpiredSession() {
  const user = await server.signUp();
  store.dispatch(setSession({ token: user.token, user: { id: user.id } }));
  await user.post('/auth/logout');
  return user;
}

async function completeSignIn({ username, password }) {
  store.dispatch(setSession(await signInWithPassword({ login: username, password })));
  closeSignIn();
}

/** Expires a session, then signs in as `nextUser`, by default the same one. Returns the old header. */
async function replaceExpiredSession(nextUser) {
  const user = await startExpiredSession();
  const status = sendWrite();
  await waitForRefusals(1);
  await completeSignIn(nextUser ?? user);
  await status;
  return { Authorization: `Bearer ${user.token}` };
}

test("a guest's action runs after sign-in and receives the user", async () => {
  const user = await server.signUp();
  const result = gate.runSignedIn(({ id }) => id);

  await completeSignIn(user);

  assert.equal(await result, user.id);
});

test('a cancelled action does not run after a later sign-in', async () => {
  const action = mock.fn();
  const cancelledResult = gate.runSignedIn(action);
  closeSignIn();
  await cancelledResult;

  await Promise.all([gate.runSignedIn(), completeSignIn(await server.signUp())]);

  assert.equal(action.mock.callCount(), 0);
});

test('simultaneous 401 responses share one prompt and are all retried', async () => {
  const user = await startExpiredSession();
  const statuses = Promise.all([sendWrite(), sendWrite(), sendWrite()]);
  await waitForRefusals(3);

  await completeSignIn(user);

  assert.deepEqual(await statuses, [200, 200, 200]);
  assert.equal(getPromptCount(), 1);
});

test('cancelling after a 401 rejects the request and leaves a guest', async () => {
  await startExpiredSession();
  const status = sendWrite();
  await waitForRefusals(1);

  closeSignIn();

  assert.equal(await status, 401);
  assert.equal(selectIsSignedIn(store.getState()), false);
});

test('a 401 that arrives after cancelling does not prompt again', async () => {
  const user = await startExpiredSession();
  const status = sendWrite();
  await waitForRefusals(1);
  closeSignIn();
  await status;

  await sendWrite({ headers: { Authorization: `Bearer ${user.token}` } });

  assert.equal(getPromptCount(), 1);
});

const BACKGROUND_REQUESTS = {
  'a read outside an account screen': sendRead,
  'a background write': () => sendWrite({ isBackground: true }),
};
for (const [description, sendRequest] of Object.entries(BACKGROUND_REQUESTS)) {
  test(`a 401 for ${description} signs out without a prompt`, async () => {
    await startExpiredSession();

    await sendRequest();

    assert.equal(selectIsSignedIn(store.getState()), false);
    assert.equal(getPromptCount(), 0);
  });
}

test('a read on an account screen is retried after sign-in', async () => {
  const user = await startExpiredSession();
  navigator.isAccountScreenFocused = () => true;
  const status = sendRead();
  await waitForRefusals(1);

  await completeSignIn(user);

  assert.equal(await status, 200);
});

test("one user's refused write is not sent as the next user", async () => {
  const nextUser = await server.signUp();

  await replaceExpiredSession(nextUser);

  assert.equal((await nextUser.get('/me')).body.homeCountry, 'US');
});

test('a late 401 for the old token is retried for the same user', async () => {
  const headers = await replaceExpiredSession();

  assert.equal(await sendWrite({ headers }), 200);
});

test('a late 401 for the old token is not retried for another user', async () => {
  const headers = await replaceExpiredSession(await server.signUp());

  assert.equal(await sendWrite({ headers }), 401);
  assert.equal(selectIsSignedIn(store.getState()), true);
});

test("another user's sign-in closes the previous user's screens", async () => {
  navigator.getScreenKeys = () => ['LogFind-1'];
  const navigationKey = selectNavigationKey(store.getState());

  await replaceExpiredSession(await server.signUp());

  assert.notEqual(selectNavigationKey(store.getState()), navigationKey);
});

test("the same user's sign-in keeps their screens", async () => {
  navigator.getScreenKeys = () => ['LogFind-1'];
  const navigationKey = selectNavigationKey(store.getState());

  await replaceExpiredSession();

  assert.equal(selectNavigationKey(store.getState()), navigationKey);
});
