import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@scanline-scout/common/durations.js';
import { insertPhoto } from '../../../server/src/media/photoQueries.js';
import { readSetRecords } from '../../../server/src/sets/recordQueries.js';
import { buildFind } from '../../support/finds.js';
import { postAction, undoAction } from '../../support/moderation.js';

// `state` is the reference model. Each of its `entries` is `{type, userId, setId, eventId, text,
// photo, isPrivate}`, and leaves only through an action of its own user. `text` is unique in the test.

let textCount = 0;

function createUniqueText() {
  textCount += 1;
  return `marker_${textCount}_end`;
}

export function listTexts({ text, photo, title }) {
  return [text, photo, title].filter(Boolean);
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

async function listOwnEntries({ server, entries }, { user, setId }) {
  const [{ memberIds }] = await readSetRecords(server.database, [setId]);
  return entries.filter((entry) => entry.userId === user.id && memberIds.includes(entry.setId));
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
    state.entries.push({ ...entry, title, eventId: body.ownFind.eventId });
    if (kind === 'bought') {
      const { eventId } = body.collectionItem;
      state.entries.push({ type: 'purchase', userId: user.id, eventId, cents: number });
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
      state.entries.push({ ...entry, eventId: event.id });
    }
  },

  async buy(state, { user, setId, number }) {
    const entry = await createEntry(state, user, 'purchase');
    const purchase = {
      clientId: randomUUID(),
      onlyIfAbsent: true,
      pricePaidCents: number,
      notes: entry.text,
      photos: [entry.photo],
    };
    const reply = await user.put(`/collection/${setId}`, purchase);
    if (isAccepted(reply)) {
      const { eventId } = reply.body.collectionItem;
      // A dormant purchase is taken up again, with the new values.
      state.entries = state.entries.filter((other) => other.eventId !== eventId);
      state.entries.push({ ...entry, eventId, cents: number });
    }
  },

  async sell(_state, { author, entry }) {
    isAccepted(await author.post(`/collection/${entry.setId}/sale`));
  },

  async switchPrivacy(state, { author, entry, number }) {
    const { body: set } = await author.get(`/sets/${entry.setId}`);
    const isPrivate = !set.collectionItem?.isPrivate;
    const isFindEdit = number % 2 === 0 && set.ownFind?.isPrivate === !isPrivate;
    const reply = isFindEdit
      ? await author.patch(`/sets/${set.id}`, { isPrivate })
      : await author.put(`/collection/${set.id}`, { isPrivate, expected: {} });
    if (isAccepted(reply)) {
      for (const ownEntry of await listOwnEntries(state, { user: author, setId: set.id })) {
        ownEntry.isPrivate = isPrivate && ownEntry.type !== 'sighting';
      }
    }
  },

  async switchKind(state, { author, entry }) {
    const { body: set } = await author.get(`/sets/${entry.setId}`);
    const kind = set.ownFind.kind === 'bought' ? 'spotted' : 'bought';
    const reply = await author.patch(`/sets/${set.id}`, { kind });
    if (!isAccepted(reply) || kind === 'spotted') {
      return;
    }
    // The public find has taken up one of its logger's purchases, or made one.
    const ownEntries = await listOwnEntries(state, { user: author, setId: set.id });
    for (const purchase of ownEntries.filter(({ type }) => type === 'purchase')) {
      purchase.isPrivate = false;
    }
    const eventId = reply.body.collectionItem?.eventId;
    if (eventId && !ownEntries.some((other) => other.eventId === eventId)) {
      state.entries.push({ type: 'purchase', userId: author.id, eventId, cents: null });
    }
  },

  async editNotes({ server }, { author, entry }) {
    const notes = createUniqueText();
    const isSaved = isAccepted(
      await author.patch(`/entries/${entry.eventId}`, { notes: `${entry.text} ${notes}` }),
    );
    const query = 'SELECT FROM sightings WHERE strpos(notes, $1) > 0';
    assert.equal((await server.database.query(query, [notes])).rowCount === 1, isSaved);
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
    const [{ listings, finds }] = await readSetRecords(state.server.database, [entry.setId]);
    const publicFinds = finds.filter(
      (find) => !find.isPrivate && !find.isDeleted && !find.isContentHidden,
    );
    const isOnlyOrigin = entry.type === 'find' && listings.length + publicFinds.length === 1;
    const hiddenTexts = isOnlyOrigin ? [entry.text] : listTexts(entry);
    await runModeration(
      state,
      'hide',
      { targetType: 'entry', targetId: entry.eventId },
      { hiddenTexts },
    );
  },

  hideFind: (state, choices) => OPERATIONS.hideEntry(state, choices),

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
    const deletedEntries = (await listOwnEntries(state, { user: author, setId })).filter(
      ({ type, eventId }) => type === 'find' || rows.some(({ id }) => id === eventId),
    );
    state.entries = state.entries.filter((entry) => !deletedEntries.includes(entry));
    isAccepted(await author.delete(`/sets/${setId}`));
  },

  async deleteAccount(state, { user, number }) {
    const form = { password: user.password, deleteContent: number % 2 === 0 };
    assert.equal((await user.delete('/me', form)).status, 204);
    state.entries = state.entries.filter((entry) => entry.userId !== user.id);
    state.users[state.users.indexOf(user)] = await state.server.signUp();
  },
};
