import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { listComments, postComment } from '../support/moderation.js';
import { getTextbox, pressButton, waitForHeading } from './support/controls.js';
import { getSetCard } from './support/feed.js';
import { goOffline } from './support/phone.js';
import { openPhoneAs, submitSignIn } from './support/signIn.js';
import { setUpTestApp } from './support/testApp.js';

const app = setUpTestApp();
let user;
let setId;

beforeEach(async () => {
  user = await app.server.signUp();
  [setId] = await app.server.addListings([{}]);
});

const getCommentBox = (page) => getTextbox(page, 'Add a comment');

async function openSetSignedIn() {
  const page = await openPhoneAs(app, user);
  await page.goto(`/sets/${setId}`);
  return page;
}

test("a guest's comment is posted after sign-in", async () => {
  const page = await app.openPhone({ path: `/sets/${setId}` });

  await getCommentBox(page).fill('The geometry looks good');
  await pressButton(page, 'Post comment');
  await submitSignIn(page, user);

  await page.getByTestId('comment').getByText('The geometry looks good').waitFor();
  assert.equal(await getCommentBox(page).inputValue(), '');
});

test('a failed comment shows the error and keeps the text', async () => {
  const page = await openSetSignedIn();
  await getCommentBox(page).fill('Does it have RGB?');
  await goOffline(page);

  await pressButton(page, 'Post comment');

  await page.getByText("We couldn't reach the server.").waitFor();
  assert.equal(await getCommentBox(page).inputValue(), 'Does it have RGB?');
});

for (const [name, retriedText] of [
  ['the same text', 'Does it have RBG?'],
  ['a corrected text', 'Does it have RGB?'],
]) {
  test(`posting ${name} after a lost reply leaves one comment`, async () => {
    const page = await openSetSignedIn();
    await page.getByText('No comments yet.').waitFor();
    const dropReply = async (route) => {
      await route.fetch();
      await route.abort();
    };
    await page.route('**/comments', dropReply, { times: 1 });
    await getCommentBox(page).fill('Does it have RBG?');
    await pressButton(page, 'Post comment');
    await page.getByText("We couldn't reach the server.").waitFor();

    await getCommentBox(page).fill(retriedText);
    await pressButton(page, 'Post comment');

    await page.getByTestId('comment').getByText(retriedText).waitFor();
    assert.deepEqual(
      (await listComments(user, setId)).map(({ body }) => body),
      [retriedText],
    );
  });
}

test('a reopened set shows a comment that was posted meanwhile', async () => {
  const title = 'Zenith console CRT TV';
  const [zenithId] = await app.server.addListings([{ title }]);
  const page = await app.openPhone({ path: `/sets/${zenithId}` });
  await page.getByText('No comments yet.').waitFor();
  await pressButton(page, 'Back');
  await postComment(user, zenithId, 'Recapped last year');

  await getSetCard(page, title).getByText(title).click();

  await page.getByTestId('comment').getByText('Recapped last year').waitFor({ timeout: 20_000 });
});

test("blocking a comment's author hides the comment", async () => {
  const author = await app.server.signUp();
  await postComment(author, setId);
  const page = await openSetSignedIn();

  await pressButton(page, `Options for the comment by ${author.username}`);
  await pressButton(page, `Block ${author.username}`);
  await pressButton(page, 'Block');

  await page.getByText('No comments yet.').waitFor();
});

test('a user deletes their own comment', async () => {
  await postComment(user, setId);
  const page = await openSetSignedIn();

  await pressButton(page, `Options for the comment by ${user.username}`);
  await pressButton(page, 'Delete comment');
  await pressButton(page, 'Delete');

  await page.getByText('No comments yet.').waitFor();
  assert.deepEqual(await listComments(user, setId), []);
});

test("a comment's menu opens a conversation with its author", async () => {
  const author = await app.server.signUp();
  await postComment(author, setId);
  const page = await openSetSignedIn();

  await pressButton(page, `Options for the comment by ${author.username}`);
  await pressButton(page, `Message ${author.username}`);

  await waitForHeading(page, author.username);
});
