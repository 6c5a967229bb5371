// A phone that loses a reply sends the same request again. The second one must succeed and change nothing.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import pg from 'pg';
import { startTestServer } from '../../support/testServer.js';
import { PUBLIC_URL, PUSH_HOST } from '../malformedInput/requests/fixtures.js';
import { VALID_REQUESTS } from '../malformedInput/requests/validRequests.js';
import { sendRequest } from '../malformedInput/sendMutations.js';
import { createSharedRows } from '../malformedInput/sharedRows.js';

// Every request is counted, and no route writes the bundled places.
const IGNORED_TABLES = ['rate_limits', 'postal_codes', 'towns'];

const server = await startTestServer({
  frozenAt: new Date(),
  environment: { PUBLIC_URL, WEB_PUSH_HOSTS: PUSH_HOST },
});
after(() => server.close());
const { database, outbox } = server;
const sharedRows = await createSharedRows(server);

/** Returns every row outside `ignoredTables`, as text that starts with its table's name. */
async function listRows(ignoredTables) {
  const { rows: tables } = await database.query(
    "SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public' AND tablename <> ALL($1)",
    [ignoredTables],
  );
  const selects = tables.map(
    ({ name }) =>
      `SELECT ${pg.escapeLiteral(name)} || to_json(table_row)::text AS text
       FROM ${pg.escapeIdentifier(name)} AS table_row`,
  );
  const { rows } = await database.query(selects.join(' UNION ALL '));
  return rows.map((row) => row.text);
}

function listChangedRows(previousRows, rows) {
  const [previousSet, currentSet] = [new Set(previousRows), new Set(rows)];
  return [
    ...previousRows.filter((row) => !currentSet.has(row)).map((row) => `removed ${row}`),
    ...rows.filter((row) => !previousSet.has(row)).map((row) => `added ${row}`),
  ];
}

/** A route that takes no idempotency key drops it as an unknown field. */
function addIdempotencyKey(request) {
  const { body } = request;
  const isJson = body && !(body instanceof FormData);
  return isJson ? { ...request, body: { clientId: randomUUID(), revision: 1, ...body } } : request;
}

async function assertRepeatable(route, buildRequest) {
  const user = await server.signUpModerator();
  const scenario = { ...sharedRows, database, server, role: 'moderator', user };
  const request = addIdempotencyKey(await buildRequest(scenario));
  const ignoredTables = IGNORED_TABLES.concat(request.tablesChangedByRetry ?? []);
  const firstReply = await sendRequest(scenario, route, request);
  assert.ok(firstReply.ok || request.expectedStatus, `First reply: ${firstReply.text}`);
  const firstRows = await listRows(ignoredTables);
  const mailCount = outbox.mail.length;

  const secondReply = await sendRequest(scenario, route, request);

  assert.equal(secondReply.ok, firstReply.ok, `Second reply: ${secondReply.text}`);
  const secondRows = await listRows(ignoredTables);
  assert.deepEqual(listChangedRows(firstRows, secondRows), []);
  assert.equal(secondRows.length, firstRows.length);
  assert.equal(outbox.mail.length, mailCount);
}

const writeRoutes = server.app.routeTable.filter(({ method }) => !['GET', 'HEAD'].includes(method));

for (const route of writeRoutes) {
  const routeName = `${route.method} ${route.url}`;
  test(`${routeName} is safe to retry`, async () => {
    assert.ok(VALID_REQUESTS[routeName], 'Add a valid request in malformedInput/requests/');
    for (const buildRequest of VALID_REQUESTS[routeName]) {
      await assertRepeatable(route, buildRequest);
    }
  });
}
