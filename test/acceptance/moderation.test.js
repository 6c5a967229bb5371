import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { logFind, logSighting, readPoints, readSet } from '../support/finds.js';
import { sendMessage } from '../support/messaging.js';
import {
  editModel,
  fileReport,
  flagDuplicate,
  listComments,
  postComment,
} from '../support/moderation.js';
import { chooseOption, getTextbox, openTab, pressButton } from './support/controls.js';
import { openPhoneAs } from './support/signIn.js';
import { setUpTestApp } from './support/testApp.js';

const app = setUpTestApp();
let author;
let reporter;

beforeEach(async () => {
  author = await app.server.signUp();
  reporter = await app.server.signUp();
});

const getReportCard = (page) => page.getByTestId('report').filter({ hasText: reporter.username });

async function sendReport(page) {
  await pressButton(page, 'Send report');
  await page.getByText('A moderator will take a look.').waitFor();
}

async function openQueue() {
  const page = await openPhoneAs(app, await app.server.signUpModerator());
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'Moderation Queue' }).click();
  return page;
}

async function confirmAction(page, label) {
  await pressButton(getReportCard(page), label);
  await pressButton(page.getByRole('dialog'), label);
}

async function resolveInQueue(page, label) {
  await confirmAction(page, label);
  await getReportCard(page).waitFor({ state: 'detached' });
}

test('a user reports a comment and a moderator hides it', async () => {
  const [setId] = await app.server.addListings([{}]);
  await postComment(author, setId, 'Cheap watches');
  const page = await openPhoneAs(app, reporter);
  await page.goto(`/sets/${setId}`);
  await pressButton(page, `Options for the comment by ${author.username}`);
  await pressButton(page, 'Report comment');
  await chooseOption(page, 'Spam');
  await page.getByRole('textbox', { name: 'Note' }).fill('Posted on every set');
  await sendReport(page);

  const queuePage = await openQueue();
  assert.match(await getReportCard(queuePage).innerText(), /Posted on every set.*Cheap watches/s);
  await resolveInQueue(queuePage, 'Hide');

  assert.deepEqual(await listComments(app.server.guest, setId), []);
});

test('a user reports a sighting and a moderator hides it', async () => {
  const find = await logFind(reporter);
  await logSighting(author, find.id, { sighting: 'gone', notes: 'Cheap watches' });
  const page = await openPhoneAs(app, reporter);
  await page.goto(`/sets/${find.id}`);
  await pressButton(page, `Options for the entry: Reported gone by ${author.username}`);
  await pressButton(page, 'Report entry');
  await chooseOption(page, 'Spam');
  await sendReport(page);

  const queuePage = await openQueue();
  assert.match(await getReportCard(queuePage).innerText(), /Cheap watches/);
  await resolveInQueue(queuePage, 'Hide');

  assert.deepEqual((await readSet(app.server.guest, find.id)).events, find.events);
});

test('a user flags a duplicate set and a moderator merges the two', async () => {
  const [originalId, duplicateId] = await app.server.addListings([
    { title: 'Zenith CRT TV with remote' },
    { title: 'Zenith CRT TV, works' },
  ]);
  const page = await openPhoneAs(app, reporter);
  await page.goto(`/sets/${duplicateId}`);
  await pressButton(page, 'More options');
  await pressButton(page, 'Report this set');
  await chooseOption(page, 'Duplicate');
  await page.getByRole('button', { name: 'Duplicate of' }).click();
  await getTextbox(page, 'Search for the other set').fill('zenith remote');
  await page.getByTestId('set-row').filter({ hasText: 'with remote' }).click();
  await sendReport(page);

  await resolveInQueue(await openQueue(), 'Merge sets');

  assert.equal((await readSet(reporter, duplicateId)).id, originalId);
  assert.equal(await readPoints(reporter), 3);
});

test('a user reports a message and a moderator bans its sender', async () => {
  await sendMessage(app.server.url, { sender: author, recipient: reporter, body: 'Wire $500' });
  const page = await openPhoneAs(app, reporter);
  await openTab(page, 'Inbox');
  await page.getByRole('button', { name: new RegExp(`^${author.username}`) }).click();
  await page.getByTestId('message-bubble').click();
  await pressButton(page, 'Report message');
  await chooseOption(page, 'Scam');
  await sendReport(page);

  await resolveInQueue(await openQueue(), 'Ban user');

  assert.equal((await author.get('/me')).status, 401);
});

test('a moderator reverts a reported edit', async () => {
  const { model, revision } = await editModel(author, 'PVM-20M2U', { tubeType: 'Cardboard' });
  await fileReport(reporter, 'revision', revision.id);
  const page = await openQueue();
  await getReportCard(page).getByText('Cardboard').waitFor();

  await resolveInQueue(page, 'Revert');

  assert.equal((await author.get(`/models/${model.id}`)).body.tubeType, model.tubeType);
});

test('a merge that would be refused says why, and is not offered', async () => {
  const firstFind = await logFind(author, { kind: 'bought' });
  const secondFind = await logFind(reporter, { kind: 'bought' });
  await flagDuplicate(reporter, firstFind.id, secondFind.id);

  const card = getReportCard(await openQueue());

  await card.getByText('two different collections').waitFor();
  assert.equal(await card.getByRole('button', { name: 'Merge sets' }).count(), 0);
});

test('the queue shows the text of a comment that its author deleted', async () => {
  const comment = await postComment(author, (await logFind(reporter)).id, 'Cheap watches');
  await fileReport(reporter, 'comment', comment.id);
  await author.delete(`/comments/${comment.id}`);

  assert.match(await getReportCard(await openQueue()).innerText(), /it said: “Cheap watches”/);
});

test('a moderator undoes a hide from the log', async () => {
  const find = await logFind(author);
  await fileReport(reporter, 'set', find.id);
  const page = await openQueue();
  await resolveInQueue(page, 'Hide');

  await pressButton(page, 'Log');
  await pressButton(page.getByTestId('log-item').filter({ hasText: author.username }), 'Undo');
  await pressButton(page.getByRole('dialog'), 'Undo');

  await page.getByText('Undone by').waitFor();
  assert.equal((await app.server.guest.get(`/sets/${find.id}`)).status, 200);
});

test('hiding an edit that a later one built on shows what remains', async () => {
  const { model, revision } = await editModel(author, 'PVM-14M2U', { notes: 'Buy cheap watches.' });
  await reporter.put(`/models/${model.id}`, { notes: 'Buy cheap watches. It has a fine tube.' });
  await fileReport(reporter, 'revision', revision.id);
  const page = await openQueue();

  await resolveInQueue(page, 'Hide');

  await page.getByRole('button', { name: /Strike/ }).waitFor();
  assert.match(await page.getByRole('dialog').innerText(), /cheap watches/);
});
