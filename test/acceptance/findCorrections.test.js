import assert from 'node:assert/strict';
import { test } from 'node:test';
import { logFind, logSighting, readSet } from '../support/finds.js';
import { waitUntil } from '../support/waitUntil.js';
import { chooseOption, getButton, getTextbox, pressButton } from './support/controls.js';
import { chooseOwnerAction, getDraftsBanner, waitForText } from './support/findForm.js';
import { goOffline, goOnline } from './support/phone.js';
import { openSignedInPhone } from './support/signIn.js';
import { setUpTestApp } from './support/testApp.js';

const app = setUpTestApp();

/** Signs a new user in, and opens the set that `createSet(user)` returns. */
async function openSet(createSet) {
  const { page, user } = await openSignedInPhone(app);
  const { id } = await createSet(user);
  await page.goto(`/sets/${id}`);
  await page.getByTestId('set-summary').waitFor();
  return { page, user, id };
}

async function logStrangersFind() {
  return logFind(await app.server.signUp(), { venue: 'curb', priceCents: 0 });
}

async function reportGone(user) {
  return logSighting(user, (await logStrangersFind()).id, { sighting: 'gone' });
}

async function chooseEntryAction(page, entryTitle, name) {
  await pressButton(page, new RegExp(`^Options for the entry: ${entryTitle}`));
  await pressButton(page, name);
}

function waitForStatus(setId, status) {
  return waitUntil(async () => (await readSet(app.server.guest, setId)).status === status);
}

for (const [label, status] of [
  ['Gone', 'ended'],
  ['I took it', 'owned'],
]) {
  test(`"${label}" is one tap, and can be undone`, async () => {
    const { page, id } = await openSet(logStrangersFind);

    await pressButton(page, label);
    await waitForStatus(id, status);
    await pressButton(page, 'Undo');

    await waitForStatus(id, 'spotted');
    await getButton(page, label).waitFor();
  });
}

test('"Still there" works offline', async () => {
  const { page, user, id } = await openSet(logStrangersFind);
  await goOffline(page);

  await pressButton(page, 'Still there');
  await getDraftsBanner(page).waitFor();
  await goOnline(page);
  await getDraftsBanner(page).waitFor({ state: 'detached' });

  const { events } = await readSet(user, id);
  assert.equal(events.find((event) => event.canEdit).data.sighting, 'still_there');
});

test('the author edits a sighting', async () => {
  const { page, id } = await openSet(reportGone);

  await chooseEntryAction(page, 'Reported gone', 'Edit sighting');
  await chooseOption(page, 'Still there');
  await pressButton(page, 'Save changes');

  await waitForStatus(id, 'spotted');
});

test('the author deletes a sighting', async () => {
  const { page, id } = await openSet(reportGone);

  await chooseEntryAction(page, 'Reported gone', 'Delete sighting');
  await pressButton(page, 'Delete');

  await waitForStatus(id, 'spotted');
});

test('the seller undoes "I sold it"', async () => {
  const { page } = await openSet(async (user) => {
    const { id } = await logFind(user, { kind: 'bought', pricePaidCents: 4000 });
    return (await user.post(`/collection/${id}/sale`, {})).body;
  });

  await chooseOwnerAction(page, 'Undo "I sold it"');

  await waitForText(page, 'Paid $40');
});

test("the logger rejects a stranger's claim to have taken the find", async () => {
  const { page, id } = await openSet(async (user) => {
    const set = await logFind(user);
    const stranger = await app.server.signUp();
    await stranger.put(`/collection/${set.id}`, {});
    await stranger.post(`/collection/${set.id}/sale`, {});
    return set;
  });

  await chooseEntryAction(page, 'Acquired', "That didn't happen");
  await pressButton(page, 'Reject');

  await waitForStatus(id, 'spotted');
});

for (const [answer, pricePaidCents] of [
  ['Keep it', 4000],
  ['Delete it', null],
]) {
  test(`switching to Spotted asks about the purchase, and obeys "${answer}"`, async () => {
    const { page, user, id } = await openSet((logger) =>
      logFind(logger, { kind: 'bought', pricePaidCents: 4000 }),
    );
    await chooseOwnerAction(page, 'Edit find');
    await chooseOption(page, 'Spotted');

    await pressButton(page, 'Save changes');
    await pressButton(page, answer);
    await waitForStatus(id, 'spotted');

    const { body: set } = await user.patch(`/sets/${id}`, { kind: 'bought' });
    assert.equal(set.collectionItem.pricePaidCents, pricePaidCents);
  });
}

test('a conflict shows both values, and can keep both', async () => {
  const { page, user, id } = await openSet(logFind);
  await chooseOwnerAction(page, 'Edit find');
  await user.patch(`/sets/${id}`, { notes: 'Powers on' });
  await getTextbox(page, 'Notes').fill('No remote');

  await pressButton(page, 'Save changes');
  await waitForText(page.getByTestId('conflict'), 'Powers on');
  await waitForText(page.getByTestId('conflict'), 'No remote');
  await chooseOption(page, 'Keep both');
  await pressButton(page, 'Save changes');
  await waitForText(page, 'Changes saved.');

  assert.equal((await readSet(user, id)).ownFind.notes, 'Powers on\n\nNo remote');
});

test('Delete find says what goes with it', async () => {
  const { page } = await openSet(async (user) => {
    const set = await logFind(user, { kind: 'bought' });
    await (await app.server.signUp()).post(`/sets/${set.id}/comments`, { body: 'Nice' });
    return set;
  });

  await chooseOwnerAction(page, 'Delete find');

  await waitForText(page, /It leaves your collection.* with 1 comment\./);
});

test('a set that was taken offline and deleted meanwhile is kept as a find', async () => {
  const logger = await app.server.signUp();
  const { page, id } = await openSet(() => logFind(logger));
  await goOffline(page);
  await pressButton(page, 'I took it');
  await getDraftsBanner(page).click();
  await logger.delete(`/sets/${id}`);
  await goOnline(page);

  await pressButton(page, 'Review');
  await pressButton(page, 'Keep as my find');

  await waitForText(page, 'In your collection.');
});
