import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import { startDraftPhone } from '../support/draftPhone.js';
import { CUT_POINTS } from '../support/faultProxy.js';
import {
  listEventKinds,
  listLoggedSetIds,
  readCollection,
  readPhotoWidths,
  readPoints,
  readSet,
} from '../support/finds.js';
import { startTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

const PHOTO_WIDTHS = [60, 70, 80];
const UPLOAD_STEPS = ['photo 1', 'photo 2', 'photo 3', 'the find'];

let server;

before(async () => {
  server = await startTestServer();
});
after(() => server.close());

/** Runs `scenario` on a new account and phone that hold one saved draft with three photos. */
async function runWithDraft(scenario) {
  const user = await server.signUp();
  const phone = await startDraftPhone(server, user);
  try {
    const draft = await phone.saveDraft({ photoWidths: PHOTO_WIDTHS });
    return await scenario({ user, phone, draft });
  } finally {
    await phone.close();
  }
}

async function assertOneCompleteSet(user) {
  const setIds = await listLoggedSetIds(server, user);
  assert.equal(setIds.length, 1);
  const set = await readSet(server.guest, setIds[0]);
  assert.deepEqual(await readPhotoWidths(server.guest, set.photos), PHOTO_WIDTHS);
  assert.deepEqual(listEventKinds(set), ['logged', 'acquired']);
  assert.equal((await readCollection(user)).count, 1);
  assert.equal(await readPoints(user), 1);
  return set;
}

for (const [requestIndex, step] of UPLOAD_STEPS.entries()) {
  for (const cutPoint of CUT_POINTS) {
    test(`a connection cut ${cutPoint} of ${step} ends with one complete set`, () =>
      runWithDraft(async ({ user, phone, draft }) => {
        phone.proxy.cutRequest(requestIndex, cutPoint);
        assert.equal((await phone.attemptUpload(draft)).status, 'failed');

        await phone.drainQueue();

        await assertOneCompleteSet(user);
        assert.equal(phone.proxy.requests.length, UPLOAD_STEPS.length + 1);
      }));
  }
}

test('an app killed at any storage or file call ends with one complete set', async () => {
  async function killDuringUpload({ user, phone }, callCount) {
    phone.killAfterCalls(callCount);
    phone.queue.setOnline(true);
    await waitUntil(() => phone.isKilled() || phone.hasNoDraftData());
    const wasKilled = phone.isKilled();

    phone.restartApp();
    await phone.drainQueue();

    await assertOneCompleteSet(user);
    return wasKilled;
  }

  let callCount = 0;
  while (await runWithDraft((context) => killDuringUpload(context, callCount))) {
    callCount += 1;
  }
  assert.ok(callCount > UPLOAD_STEPS.length);
});

test('any mix of cuts, restarts and edits ends with the last edit, or nothing if discarded', async () => {
  const failedAttempt = fc.record({
    requestsFromEnd: fc.nat(PHOTO_WIDTHS.length),
    cutPoint: fc.constantFrom(...CUT_POINTS),
    isRestarted: fc.boolean(),
  });

  async function failAndEdit({ phone, draft }, attempt, title) {
    const { photos } = JSON.parse(await phone.storage.getItem(`draft:${draft.clientId}`));
    const lastRequestIndex = photos.filter((photo) => !photo.key).length;
    const requestIndex = Math.max(0, lastRequestIndex - attempt.requestsFromEnd);
    phone.proxy.cutRequest(requestIndex, attempt.cutPoint);
    await phone.attemptUpload(draft);
    if (attempt.isRestarted) {
      phone.restartApp();
    }
    await phone.editDraft(draft, { title });
  }

  const attemptLists = fc.array(failedAttempt, { minLength: 1, maxLength: 4 });
  const property = fc.asyncProperty(attemptLists, fc.boolean(), (attempts, isDiscarded) =>
    runWithDraft(async ({ user, phone, draft }) => {
      for (const [index, attempt] of attempts.entries()) {
        await failAndEdit({ phone, draft }, attempt, `Edit ${index + 1}`);
      }
      if (isDiscarded) {
        await phone.queue.discardDraft(draft);
      }

      await phone.drainQueue();

      if (isDiscarded) {
        assert.deepEqual([await listLoggedSetIds(server, user), await readPoints(user)], [[], 0]);
      } else {
        assert.equal((await assertOneCompleteSet(user)).title, `Edit ${attempts.length}`);
      }
    }),
  );
  await fc.assert(property, { seed: 5, numRuns: 20 });
});
