import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { listComments, postComment } from '../support/moderation.js';
import { getButton } from './support/findForm.js';
import { goOffline } from './support/phone.js';
import { signIn, submitSignIn } from './support/signIn.js';
import { setUpTestApp } from './support/testApp.js';

const app = setUpTestApp();
let user;
let setId;

beforeEach(async () => {
  user = await app.server.signUp();
  [setId] = await app.server.addListings([{}]);
});

const getCommentBox = (page) => page.getByRole('textbox', { name: 'Add a comment' });

async function openSetSignedIn() {
  const page = await app.openPhone();
  await signIn(page, user);
  await page.goto(`/sets/${setId}`);
  return page;
}

test("a guest's comment is posted after sign-in, and shows in the list and the history", async () => {
  const page = await app.openPhone({ path: `/sets/${setId}` });

  await getCommentBox(page).fill('The geometry looks good');
  await getButton(page, 'Post comment').click();
  await submitSignIn(page, user);

  await page.getByTestId('comment').getByText('The geometry looks good').waitFor();
  await page.getByText(`Comment by ${user.username}`).waitFor();
  assert.equal(await getCommentBox(page).inputValue(), '');
});

test('a failed comment shows the error and keeps the text', async () => {
  const page = await openSetSignedIn();
  await getCommentBox(page).fill('Does it have RGB?');
  await goOffline(page);

  await getButton(page, 'Post comment').click();

  await page.getByText("We couldn't reach the server.").waitFor();
  assert.equal(await getCommentBox(page).inputValue(), 'Does it have RGB?');
});

test('a user deletes their own comment', async () => {
  await postComment(user, setId);
  const page = await openSetSignedIn();

  await getButton(page, `Options for the comment by ${user.username}`).click();
  await getButton(page, 'Delete comment').click();
  await getButton(page, 'Delete').click();

  await page.getByText('No comments yet.').waitFor();
  assert.deepEqual(await listComments(user, setId), []);
});

test("a comment's menu opens a conversation with its author", async () => {
  const author = await app.server.signUp();
  await postComment(author, setId);
  const page = await openSetSignedIn();

  await getButton(page, `Options for the comment by ${author.username}`).click();
  await getButton(page, `Message ${author.username}`).click();

  await page.getByRole('heading', { name: author.username }).waitFor();
});
