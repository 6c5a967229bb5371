import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { MINUTE_MS } from '@scanline-scout/common/durations.js';
import { insertPhoto } from '../../../server/src/media/photoQueries.js';
import { buildFind } from '../../support/finds.js';
import { postAction, undoAction } from '../../support/moderation.js';

// `state` is the reference model. Each of its `entries` is `{type, userId, setId, eventId, text,
// photo}`, and leaves only through an action of its own user. `text` is unique in the test.

let textCount = 0;

function createUniqueText() {
  textCount += 1;
  return `marker_${textCount}_end`;
}

/** Inserts only the photo's row, because encoding one at each step would be slow. */
async function createEntry({ server }, user, type) {
  const photo = randomBytes(16).toString('hex');
  await insertPhoto(server.database, { key: photo, userId: user.id, now: server.clock.now() });
  return { type, userId: user.id, text: createUniqueText(), photo };
}

/** A random operation may be refused, but must never fail. */
function isAccepted({ status, body }) {
  assert.ok(status < 500 && status !== 429, JSON.stringify(body));
  return status < 300;
}

async function removeOwnEntries(state, { user, setId, shouldRemove }) {
  const { rows } = await state.server.database.query(
    'SELECT id FROM sets WHERE coalesce(merged_into, id) = (SELECT coalesce(merged_into, id) FROM sets WHERE id = $1)',
    [setId],
  );
  const isOnSet = (entry) => entry.userId === user.id && rows.some(({ id }) => id === entry.setId);
  state.entries = state.entries.filter((entry) => !(isOnSet(entry) && shouldRemove(entry)));
}

async function runModeration(state, action, report, hiddenState) {
  const { moderator } = state;
  const reply = await moderator.post('/reports', { reason: 'Spam', ...report });
  if (isAccepted(reply) && isAccepted(await postAction(moderator, reply.body, action))) {
    const [{ id }] = (await moderator.get('/moderation/actions')).body.items;
    state.actions.push({ id, ...hiddenState });
  }
}

/** Each takes the state and a random `{user, setId, otherSetId, number, entry, author}`. */
export const OPERATIONS = {
  async list(state, { number }) {
    const listing = { title: `Sony CRT TV ${createUniqueText()}`, priceCents: number };
    state.setIds.push(...(await state.server.addListings([listing])));
  },

  async end({ server }, { number }) {
    const { listings } = server.marketplaces.ebay.answer;
    listings[number % listings.length].state = number % 2 === 0 ? 'sold' : 'ended';
    await server.advanceClock(15 * MINUTE_MS);
  },

  async log(state, { user, number }) {
    const entry = await createEntry(state, user, 'find');
    const kind = number % 2 === 0 ? 'bought' : 'spotted';
    const title = createUniqueText();
    const { body } = await user.post(
      '/sets',
      buildFind({ kind, title, notes: entry.text, photos: [entry.photo], pricePaidCents: number }),
    );
    state.setIds.push(body.id);
    state.entries.push({ ...entry, title, setId: body.id, eventId: body.ownFind.eventId });
    if (kind === 'bought') {
      const { eventId } = body.collectionItem;
      state.entries.push({
        type: 'purchase',
        userId: user.id,
        setId: body.id,
        eventId,
        cents: number,
      });
    }
  },

  async sight(state, { user, setId, number }) {
    const entry = await createEntry(state, user, 'sighting');
    const sighting = number % 2 === 0 ? 'gone' : 'still_there';
    const reply = await user.post(`/sets/${setId}/sightings`, {
      sighting,
      notes: entry.text,
      photos: [entry.photo],
    });
    if (isAccepted(reply)) {
      const event = reply.body.events.find(({ data }) => data.notes === entry.text);
      state.entries.push({ ...entry, setId: reply.body.id, eventId: event.id });
    }
  },

  async buy(state, { user, setId, number }) {
    const entry = await createEntry(state, user, 'purchase');
    const purchase = {
      onlyIfAbsent: true,
      pricePaidCents: number,
      notes: entry.text,
      photos: [entry.photo],
    };
    const reply = await user.put(`/collection/${setId}`, purchase);
    if (isAccepted(reply)) {
      const { eventId } = reply.body.collectionItem;
      const { rows } = await state.server.database.query(
        'SELECT set_id FROM purchases WHERE id = $1',
        [eventId],
      );
      state.entries.push({ ...entry, setId: rows[0].set_id, eventId, cents: number });
    }
  },

  async sell(_state, { author, entry }) {
    isAccepted(await author.post(`/collection/${entry.setId}/sale`));
  },

  async switchPrivacy(_state, { author, entry, number }) {
    isAccepted(
      await author.put(`/collection/${entry.setId}`, { isPrivate: number % 2 === 0, expected: {} }),
    );
  },

  merge: (state, { setId, otherSetId }) =>
    runModeration(state, 'merge', {
      targetType: 'set',
      targetId: setId,
      duplicateOfSetId: otherSetId,
    }),

  hideSet: (state, { setId }) =>
    runModeration(state, 'hide', { targetType: 'set', targetId: setId }, { hiddenSetId: setId }),

  async hideEntry(state, { entry }) {
    const { body: set } = await state.server.guest.get(`/sets/${entry.setId}`);
    const isLeading = entry.type === 'find' && set.title === entry.title;
    const hiddenTexts = isLeading ? [entry.text] : [entry.text, entry.photo, entry.title];
    await runModeration(
      state,
      'hide',
      { targetType: 'entry', targetId: entry.eventId },
      { hiddenTexts: hiddenTexts.filter(Boolean) },
    );
  },

  async undo({ moderator, actions }, { number }) {
    for (const action of actions.splice(number % actions.length, 1)) {
      await undoAction(moderator, action);
    }
  },

  async deleteEntry(state, { user, entry }) {
    if (isAccepted(await user.delete(`/entries/${entry.eventId}`)) && entry.userId === user.id) {
      state.entries = state.entries.filter((other) => other !== entry);
    }
  },

  async deleteFind(state, { author, entry: { setId } }) {
    const { rows } = await state.server.database.query(
      'SELECT id FROM purchases WHERE find_id IS NOT NULL',
    );
    const shouldRemove = ({ type, eventId }) =>
      type === 'find' || rows.some(({ id }) => id === eventId);
    await removeOwnEntries(state, { user: author, setId, shouldRemove });
    isAccepted(await author.delete(`/sets/${setId}`));
  },

  async deleteAccount(state, { user }) {
    assert.equal((await user.delete('/me', { password: user.password })).status, 204);
    state.entries = state.entries.filter((entry) => entry.userId !== user.id);
    state.users[state.users.indexOf(user)] = await state.server.signUp();
  },
};
