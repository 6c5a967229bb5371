import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { DAY_MS } from '@scanline-scout/common/durations.js';
import pg from 'pg';
import sql, { raw } from 'sql-template-tag';
import { queryFirstRow, queryRows } from '../../../server/src/database/query.js';
import { logFind, readSet } from '../../support/finds.js';
import { sendMessage } from '../../support/messaging.js';
import { uploadPhoto } from '../../support/photos.js';
import { startTestServer } from '../../support/testServer.js';
import { createSoftwareAuthenticator } from './support/softwareAuthenticator.js';

// The rows that outlive their user. Every other row that references a user is deleted with them.
const ANONYMIZED_COLUMNS = [
  'comments.user_id',
  'finds.user_id',
  'model_links.user_id',
  'model_revisions.user_id',
  'models.updated_by',
  'moderation_actions.author_id',
  'moderation_actions.moderator_id',
  'moderation_actions.undone_by',
  'notifications.actor_id',
  'photos.uploaded_by',
  'purchases.user_id',
  'reports.author_id',
  'reports.reporter_id',
  'reports.resolved_by',
  'set_events.user_id',
  'sets.logged_by',
  'sightings.user_id',
];

const server = await startTestServer();
after(() => server.close());

/** Lists each foreign key to users, and each other column whose name suggests a user id. */
function listUserColumns() {
  return queryRows(
    server.database,
    sql`
      SELECT relname || '.' || attname AS name,
        CASE confdeltype WHEN 'c' THEN 'CASCADE' WHEN 'n' THEN 'SET NULL' END AS "deleteRule",
        EXISTS (
          SELECT FROM pg_index WHERE indrelid = attrelid AND indkey[0] = attnum
        ) AS "isIndexed"
      FROM pg_attribute
      JOIN pg_class ON pg_class.oid = attrelid
      LEFT JOIN pg_constraint
        ON conrelid = attrelid AND conkey[1] = attnum AND confrelid = 'users'::regclass
      WHERE relkind = 'r' AND relnamespace = 'public'::regnamespace
        AND (conname IS NOT NULL OR attname ~ '(user_id|_by)$')`,
  );
}

async function findTablesContaining(text) {
  const tables = await queryRows(
    server.database,
    sql`SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'`,
  );
  const tableNames = [];
  for (const { name } of tables) {
    const match = await queryFirstRow(
      server.database,
      sql`
        SELECT FROM ${raw(pg.escapeIdentifier(name))} AS table_row
        WHERE strpos(table_row::text, ${text}) > 0 LIMIT 1`,
    );
    if (match) {
      tableNames.push(name);
    }
  }
  return tableNames.sort();
}

test('every reference to a user cascades, except the anonymized ones', async () => {
  const columns = await listUserColumns();

  const expected = columns.map(({ name }) => [
    name,
    ANONYMIZED_COLUMNS.includes(name) ? 'SET NULL' : 'CASCADE',
  ]);
  assert.deepEqual(
    columns.map(({ name, deleteRule }) => [name, deleteRule]),
    expected,
  );
  assert.ok(columns.length > ANONYMIZED_COLUMNS.length);
});

test('every reference to a user is indexed, so a deletion scans no table', async () => {
  const columns = await listUserColumns();

  assert.deepEqual(
    columns.filter(({ isIndexed }) => !isIndexed),
    [],
  );
});

describe('after an active collector has deleted their account', () => {
  // The username, the exact latitude, the price paid and each private text contain these digits.
  const MARKER = '92736451';
  const authenticator = createSoftwareAuthenticator(server.services.settings.publicUrl);
  let user;
  let setId;
  let modelId;
  let photoKey;

  before(async () => {
    user = await server.signUp({ username: `user_${MARKER}` });
    photoKey = await uploadPhoto(user);
    ({ id: setId } = await logFind(user, {
      kind: 'bought',
      photos: [photoKey],
      location: { lat: Number(`41.${MARKER}`), lng: -87.65 },
      pricePaidCents: Number(MARKER),
      currency: 'USD',
    }));
    await logFind(user, { kind: 'bought', isPrivate: true, title: MARKER, notes: MARKER });
    await user.put(`/collection/${setId}`, { serialNumber: MARKER });
    const { id: otherSetId } = await logFind(await server.signUp());
    await user.post(`/sets/${otherSetId}/comments`, { body: 'This notifies the logger.' });
    await user.put(`/collection/${otherSetId}`, { isPrivate: true, notes: MARKER });
    modelId = (await user.get('/models')).body.items[0].id;
    await user.put(`/models/${modelId}`, { notes: 'Has a service menu.' });
    await user.post(`/sets/${setId}/comments`, { body: 'The geometry is good.' });
    await user.post('/saved-searches', { name: MARKER, filters: {} });
    await user.post('/devices', { platform: 'ios', token: MARKER.repeat(8) });
    await sendMessage(server.url, { sender: user, recipient: await server.signUp(), body: MARKER });
    const options = await user.post('/auth/passkey/options');
    const registration = await user.post(
      '/auth/passkey/verify',
      authenticator.createCredential(options.body),
    );
    assert.equal(registration.status, 200);
    const markedTables = await findTablesContaining(MARKER);
    for (const table of [
      'collection_items',
      'devices',
      'messages',
      'purchases',
      'saved_searches',
      'sets',
    ]) {
      assert.ok(markedTables.includes(table), `The setup wrote nothing to ${table}`);
    }

    assert.equal((await user.delete('/me', { password: user.password })).status, 204);
  });

  test('no table holds their private data', async () => {
    assert.deepEqual(await findTablesContaining(MARKER), []);
  });

  test('their set and its history stay without an author', async () => {
    const set = await readSet(server.guest, setId);

    assert.deepEqual([set.loggedBy, set.logger], [null, null]);
    assert.deepEqual(
      set.events.map((event) => event.user),
      [null, null, null],
    );
  });

  test("their set's photo is still served after the cleanup jobs", async () => {
    await server.advanceClock(30 * DAY_MS);

    assert.equal((await server.guest.get(`/media/${photoKey}`)).status, 200);
  });

  test('their comment stays without an author', async () => {
    const [comment] = (await server.guest.get(`/sets/${setId}/comments`)).body.items;

    assert.deepEqual([comment.body, comment.user], ['The geometry is good.', null]);
  });

  test('their model revision stays without an author', async () => {
    const { notes, revisions } = (await server.guest.get(`/models/${modelId}`)).body;

    assert.deepEqual([notes, revisions[0].user], ['Has a service menu.', null]);
  });

  test('their passkey no longer signs in', async () => {
    const options = await server.guest.post('/auth/passkey/options');
    const credential = authenticator.getCredential(options.body);

    assert.equal((await server.guest.post('/auth/passkey/verify', credential)).status, 401);
  });
});

test("a deleted account's username and email can be used again", async () => {
  const user = await server.signUp();
  await user.delete('/me', { password: user.password });

  const newUser = await server.signUp({ username: user.username });

  assert.notEqual(newUser.id, user.id);
});
