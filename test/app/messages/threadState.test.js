import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  isCoveredByReceipt,
  mergeMessages,
  mergeNewestPage,
  mergeOlderPage,
  updateMessage,
} from '../../../app/utils/threadState.js';

function buildMessage(id, overrides) {
  return { id: String(id), body: `Message ${id}`, readAt: null, ...overrides };
}

function buildPage(ids, nextPage = null) {
  return { items: ids.map((id) => buildMessage(id)), nextPage };
}

test('messages that arrive repeated and in any order end up once each, newest first', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 120 })), (ids) => {
      let thread = buildPage([]);
      for (const id of ids) {
        thread = mergeMessages(thread, [buildMessage(id)]);
      }

      const expectedIds = [...new Set(ids)].sort((first, second) => second - first);
      assert.deepEqual(thread, buildPage(expectedIds));
    }),
    { seed: 8 },
  );
});

test('an outdated copy does not undo reading or hiding', () => {
  const message = buildMessage(1, {
    body: null,
    set: null,
    spot: null,
    readAt: '2027-01-08T12:00:00.000Z',
  });

  const { items } = mergeMessages({ items: [message] }, [buildMessage(1)]);

  assert.deepEqual(items, [message]);
});

test('an update to a message that is not loaded is ignored', () => {
  const thread = buildPage([9, 8], 'before-8');

  assert.equal(updateMessage(thread, buildMessage(2)), thread);
});

test('a newest page that overlaps the thread keeps the older messages', () => {
  const thread = mergeNewestPage(buildPage([5, 4, 3], 'before-3'), buildPage([6, 5], 'before-5'));

  assert.deepEqual(thread, buildPage([6, 5, 4, 3], 'before-3'));
});

test('a newest page after a gap drops older messages and keeps newer ones', () => {
  const thread = mergeNewestPage(buildPage([10, 2, 1]), buildPage([9, 8], 'before-8'));

  assert.deepEqual(thread, buildPage([10, 9, 8], 'before-8'));
});

test('an older page extends the thread and moves its cursor', () => {
  const thread = mergeOlderPage(buildPage([4, 3], 'before-3'), buildPage([2, 1]), 'before-3');

  assert.deepEqual(thread, buildPage([4, 3, 2, 1]));
});

test('an older page for a previous cursor is ignored', () => {
  const thread = buildPage([9, 8], 'before-8');

  assert.equal(mergeOlderPage(thread, buildPage([2, 1]), 'before-3'), thread);
});

test('a read receipt covers its message and earlier ones', () => {
  const coveredIds = [9, 10, 11].filter((id) =>
    isCoveredByReceipt(buildMessage(id), buildMessage(10)),
  );

  assert.deepEqual(coveredIds, [9, 10]);
});

test('an update shows a hidden message again', () => {
  const thread = { items: [buildMessage(1, { body: null })] };

  assert.equal(updateMessage(thread, buildMessage(1)).items[0].body, 'Message 1');
});

test("an update keeps a message's set card", () => {
  const thread = { items: [buildMessage(1, { set: { id: '9' } })] };

  assert.deepEqual(updateMessage(thread, buildMessage(1)).items[0].set, { id: '9' });
});
