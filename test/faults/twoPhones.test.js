import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { setTimeout as delay } from 'node:timers/promises';
import { MAX_PHOTO_COUNT } from '@scanline-scout/common/limits.js';
import fc from 'fast-check';
import sharp from 'sharp';
import { convertDraftToValues } from '../../app/components/finds/findFormValues.js';
import { resolveConflicts } from '../../app/service/drafts/conflicts.js';
import { startDraftPhone } from '../support/draftPhone.js';
import { CUT_POINTS } from '../support/faultProxy.js';
import { logFind, readPhotoWidths, readSet } from '../support/finds.js';
import { startTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

const SEED = Number(process.env.FAULT_SEED ?? 1);
const RUN_COUNT = 8;

// Every entered value is a number that is used once. These read it back from a saved find.
const VALUE_READERS = {
  title: ({ title }) => title,
  notes: ({ notes }) => notes,
  price: ({ priceCents }) => priceCents && String(priceCents / 100),
};

function createList(arbitrary, length) {
  return fc.array(arbitrary, { minLength: length, maxLength: length });
}

const scenarioArbitrary = fc.record({
  cutPoints: createList(fc.constantFrom(null, null, null, 'before-reply', ...CUT_POINTS), 60),
  delaysMs: createList(fc.constantFrom(0, 0, 0, 20, 150), 60),
  steps: createList(
    fc.record({
      phoneIndex: fc.nat(1),
      action: fc.constantFrom('edit', 'edit', 'edit', 'connect', 'connect', 'refresh', 'restart'),
      fieldNames: fc.subarray(Object.keys(VALUE_READERS)),
      addsPhoto: fc.boolean(),
      removedPhotoIndex: fc.nat(7),
      choice: fc.constantFrom('own', 'saved'),
      waitMs: fc.nat(60),
    }),
    30,
  ),
});

const server = await startTestServer();
after(() => server.close());

/** Records what the user entered, and what they replaced or removed with it in front of them. */
function createLedger() {
  let lastNumber = 20;
  return {
    values: { title: new Set(['1']), notes: new Set(['2']), price: new Set(['3']) },
    photoWidths: new Set(),
    addedPhotoCount: 0,
    takeNumber: () => (lastNumber += 2),
  };
}

async function readWidth({ phone, user }, { fileName, key }) {
  if (fileName) {
    return (await sharp(phone.draftFiles.get(fileName)).metadata()).width;
  }
  // The other phone may have removed it already.
  const { status, body } = await user.get(`/media/${key}`);
  return status === 200 ? (await sharp(body).metadata()).width : null;
}

async function settleConflicts({ phone, ledger }, draft, choice) {
  const { conflicts } = draft.refusal;
  for (const [name, readValue] of Object.entries(VALUE_READERS)) {
    if (readValue(conflicts)) {
      ledger.values[name].delete(readValue(choice === 'own' ? conflicts : draft.fields));
    }
  }
  const choices = Object.fromEntries(Object.keys(conflicts).map((name) => [name, choice]));
  await phone.queue.saveDraft(resolveConflicts(draft, choices));
}

async function changeForm(actor, draft, { fieldNames, addsPhoto, removedPhotoIndex }) {
  const { phone, ledger } = actor;
  const values = convertDraftToValues(draft, 'US');
  for (const name of fieldNames) {
    ledger.values[name].delete(values[name]);
    values[name] = String(ledger.takeNumber());
    ledger.values[name].add(values[name]);
  }
  if (values.photos[removedPhotoIndex]) {
    ledger.photoWidths.delete(await readWidth(actor, values.photos[removedPhotoIndex]));
    values.photos = values.photos.toSpliced(removedPhotoIndex, 1);
  }
  if (addsPhoto && ledger.addedPhotoCount < MAX_PHOTO_COUNT) {
    values.photoWidths = [ledger.takeNumber()];
    ledger.photoWidths.add(values.photoWidths[0]);
    ledger.addedPhotoCount += 1;
  }
  await phone.submitForm(draft, values);
}

const ACTIONS = {
  async edit(actor, step) {
    const { phone, cachedSet } = actor;
    const draft =
      phone.queue.getSnapshot()[0]?.draft ?? phone.createDraft({ type: 'edit', set: cachedSet });
    const closeForm = phone.queue.pauseDraft(draft.clientId);
    await (draft.refusal
      ? settleConflicts(actor, draft, step.choice)
      : changeForm(actor, draft, step));
    closeForm();
  },
  connect: ({ phone }) => phone.queue.setOnline(true),
  async refresh(actor) {
    actor.cachedSet = await readSet(actor.user, actor.cachedSet.id);
  },
  async restart({ phone }) {
    phone.restartApp();
    await phone.queue.waitUntilLoaded();
  },
};

async function finishUploads(actor) {
  const { phone } = actor;
  await waitUntil(async () => {
    const draft = phone.queue.getSnapshot()[0]?.draft;
    if (draft?.refusal) {
      assert.equal(draft.refusal.code, 'edit_conflict');
      await settleConflicts(actor, draft, 'own');
    }
    phone.queue.setOnline(true);
    return !draft;
  });
}

const scenarios = fc.sample(scenarioArbitrary, { seed: SEED, numRuns: RUN_COUNT, unbiased: true });
for (const [index, { steps, cutPoints, delaysMs }] of scenarios.entries()) {
  test(`two phones lose nothing that their user did not remove (seed ${SEED}, run ${index})`, async (context) => {
    const user = await server.signUp();
    const cachedSet = await logFind(user, { title: '1', notes: '2', priceCents: 300 });
    const ledger = createLedger();
    const phones = [await startDraftPhone(server, user), await startDraftPhone(server, user)];
    context.after(() => Promise.all(phones.map((phone) => phone.close())));
    // The app has one API client per process, so both phones use the proxy that was started last.
    Object.assign(phones[1].proxy, { cutPoints, delaysMs });
    const actors = phones.map((phone) => ({ phone, user, ledger, cachedSet }));

    for (const step of steps) {
      await ACTIONS[step.action](actors[step.phoneIndex], step);
      await delay(step.waitMs);
    }
    await Promise.all(actors.map(finishUploads));

    const { ownFind } = await readSet(user, cachedSet.id);
    assert.deepEqual(new Set(await readPhotoWidths(user, ownFind.photos)), ledger.photoWidths);
    for (const [name, readValue] of Object.entries(VALUE_READERS)) {
      assert.deepEqual([readValue(ownFind)], [...ledger.values[name]], name);
    }
  });
}
