import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { insertMessages, listMessageBodies, sendMessage } from '../support/messaging.js';
import { fileReport, resolveReport } from '../support/moderation.js';
import { waitUntil } from '../support/waitUntil.js';
import { logFind } from '../support/finds.js';
import { getButton, getTextbox, openTab, pressButton } from './support/controls.js';
import { goOffline, goOnline } from './support/phone.js';
import { openPhoneAs, submitSignIn } from './support/signIn.js';
import { setUpTestApp } from './support/testApp.js';

const app = setUpTestApp();
let user;
let otherUser;

beforeEach(async () => {
  user = await app.server.signUp();
  otherUser = await app.server.signUp();
});

const getSendBox = (page) => getTextbox(page, 'Message');
const getBubble = (page, text) => page.getByTestId('message-bubble').filter({ hasText: text });

function sendToUser(body) {
  return sendMessage(app.server.url, { sender: otherUser, recipient: user, body });
}

async function openThread(page, { username }) {
  await openTab(page, 'Inbox');
  await page.getByRole('button', { name: new RegExp(`^${username}`) }).click();
  await page.getByTestId('message-list').waitFor();
}

async function typeAndSend(page, text) {
  await getSendBox(page).fill(text);
  await pressButton(page, 'Send');
}

async function blockFromThread(page) {
  await pressButton(page, 'Conversation options');
  await pressButton(page, `Block ${user.username}`);
  await pressButton(page, 'Block');
  await page.getByText('You blocked').waitFor();
}

function setVisibilityState(page, state) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
  }, state);
}

/** Opens a phone whose socket closes at its first `message:send`, before or after delivery. */
async function openPhoneWithFailingSocket({ isDelivered }) {
  const page = await openPhoneAs(app, user);
  let hasFailed = false;
  await page.routeWebSocket(/socket\.io/, (clientSide) => {
    const serverSide = clientSide.connectToServer();
    clientSide.onMessage((packet) => {
      if (hasFailed || !packet.includes('message:send')) {
        serverSide.send(packet);
        return;
      }
      hasFailed = true;
      if (isDelivered) {
        serverSide.onMessage((reply) => reply.includes('message:new') && clientSide.close());
        serverSide.send(packet);
      } else {
        clientSide.close();
      }
    });
  });
  await page.goto('/');
  return page;
}

test('acceptance 8: a message shows as unread, and a blocked sender is refused', async () => {
  const find = await logFind(otherUser);
  const recipientPage = await openPhoneAs(app, otherUser);
  await openTab(recipientPage, 'Inbox');
  await recipientPage.getByText('No messages yet').waitFor();
  const senderPage = await app.openPhone({ path: `/sets/${find.id}` });
  await pressButton(senderPage, `Message ${otherUser.username}`);
  await submitSignIn(senderPage, user);

  await typeAndSend(senderPage, 'Is it still on the curb?');

  await recipientPage.getByRole('tab', { name: 'Inbox, 1 unread' }).waitFor();
  await recipientPage.getByRole('button', { name: `${user.username}, 1 unread` }).click();
  await getBubble(recipientPage, 'Is it still on the curb?').waitFor();

  await blockFromThread(recipientPage);
  await typeAndSend(senderPage, 'Hello?');

  await senderPage.getByText("You can't message this user.").waitFor();
  assert.equal(await getBubble(senderPage, 'Hello?').count(), 1);
  assert.equal(await getBubble(recipientPage, 'Hello?').count(), 0);
});

test('reading a thread clears the tab badge', async () => {
  await sendToUser('Hello');
  const page = await openPhoneAs(app, user);
  await page.getByRole('tab', { name: 'Inbox, 1 unread' }).waitFor();

  await openThread(page, otherUser);
  await pressButton(page, 'Back');

  await page.getByRole('tab', { name: 'Inbox', exact: true }).waitFor();
});

test('a sent message shows when it has been read', async () => {
  const { conversationId } = await sendToUser('Hello');
  const page = await openPhoneAs(app, user);
  await openThread(page, otherUser);
  await typeAndSend(page, 'Hi');
  await page.getByLabel('You: Hi. Sent').waitFor();

  await otherUser.post(`/conversations/${conversationId}/read`);

  await page.getByLabel('You: Hi. Read').waitFor();
});

test('sending is disabled while offline, and the text can be sent afterwards', async () => {
  await sendToUser('Hello');
  const page = await openPhoneAs(app, user);
  await openThread(page, otherUser);
  await getSendBox(page).fill('On my way');

  await goOffline(page);
  await page.getByRole('button', { name: 'Send', disabled: true }).waitFor();
  await goOnline(page);
  await pressButton(page, 'Send');

  await page.getByLabel('You: On my way. Sent').waitFor();
});

test('a message missed while offline appears after the reconnect', async () => {
  await sendToUser('Hello');
  const page = await openPhoneAs(app, user);
  await openThread(page, otherUser);
  await goOffline(page);
  await page.getByText("You can send once you're connected.").waitFor();

  await sendToUser('Are you there?');
  await goOnline(page);

  await getBubble(page, 'Are you there?').waitFor();
});

test('a message missed in the background appears in the foreground', async () => {
  await sendToUser('Hello');
  const page = await openPhoneAs(app, user);
  await openThread(page, otherUser);
  await setVisibilityState(page, 'hidden');
  await page.getByText('Connecting…').waitFor();

  await sendToUser('Are you there?');
  await setVisibilityState(page, 'visible');

  await getBubble(page, 'Are you there?').waitFor();
});

test('a message that did not reach the server can be resent', async () => {
  const { conversationId } = await sendToUser('Hello');
  const page = await openPhoneWithFailingSocket({ isDelivered: false });
  await openThread(page, otherUser);
  await typeAndSend(page, 'Hi');

  await pressButton(page, 'Resend');

  await page.getByLabel('You: Hi. Sent').waitFor();
  assert.deepEqual(await listMessageBodies(user, conversationId), ['Hello', 'Hi']);
});

test('a message whose ack was lost shows once', async () => {
  await sendToUser('Hello');
  const page = await openPhoneWithFailingSocket({ isDelivered: true });
  await openThread(page, otherUser);

  await typeAndSend(page, 'On my way');

  await page.getByLabel('You: On my way. Sent').waitFor();
  assert.equal(await getBubble(page, 'On my way').count(), 1);
});

test('scrolling back in a 10,000-message thread loads earlier pages and unmounts the newest', async () => {
  await insertMessages(app.server, { sender: otherUser, recipient: user, count: 10_000 });
  const page = await openPhoneAs(app, user);
  await openThread(page, otherUser);
  await getBubble(page, 'Message 9980').waitFor();

  await waitUntil(
    async () => {
      await page.getByTestId('message-list').evaluate((list) => list.scrollBy(0, 600));
      return getBubble(page, 'Message 9800').count();
    },
    { timeoutMs: 120_000 },
  );

  await getBubble(page, 'Message 9980').waitFor({ state: 'detached' });
});

test('Blocked Users lists a block and removes it', async () => {
  await user.put(`/blocks/${otherUser.id}`);
  const page = await openPhoneAs(app, user);
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'Blocked users' }).click();

  await pressButton(page, `Unblock ${otherUser.username}`);

  await page.getByText('No one is blocked').waitFor();
  assert.deepEqual((await user.get('/blocks')).body.items, []);
});

test('a ban signs the open app out', async () => {
  const page = await openPhoneAs(app, user);
  await openTab(page, 'Inbox');
  await page.getByText('No messages yet').waitFor();
  const report = await fileReport(otherUser, 'user', user.id);

  await resolveReport(await app.server.signUpModerator(), report, 'ban');

  await getButton(page, 'Sign in to see messages').waitFor();
});

test('a question about a find carries its card, and the logger answers with the exact spot', async () => {
  const find = await logFind(otherUser, { location: { lat: 41.921873, lng: -87.653219 } });
  const page = await app.openPhone({ path: `/sets/${find.id}` });
  await pressButton(page, `Message ${otherUser.username}`);
  await submitSignIn(page, user);
  await typeAndSend(page, 'Which corner?');
  await page.getByLabel('You: Which corner?. Sent').waitFor();
  const loggerPage = await openPhoneAs(app, otherUser);
  await openThread(loggerPage, user);
  await loggerPage.getByTestId('message-set-card').getByText(find.title).waitFor();

  await pressButton(loggerPage, 'Send exact spot');
  await pressButton(loggerPage, 'Send spot');

  await page.evaluate(() => {
    window.open = (url) => (window.openedUrl = url);
  });
  await pressButton(page, 'Open in Maps');
  assert.match(await page.evaluate(() => window.openedUrl), /^geo:.*41\.921873,-87\.653219/);
});

test('an open thread says so when its other member deletes their account', async () => {
  await sendToUser('Hello');
  const page = await openPhoneAs(app, user);
  await openThread(page, otherUser);

  await otherUser.delete('/me', { password: otherUser.password });

  await page.getByText(`${otherUser.username} has left`).waitFor();
});
