import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildFind } from '../support/finds.js';
import { signUpUser } from '../support/httpClient.js';
import { runWithTableLocked, waitForBlockedWrite } from './support/backends.js';
import { createDeployment } from './support/deployment.js';

test('a request on a stalled connection times out with a 503', async (context) => {
  const { database, startRelayedServer } = await createDeployment(context);
  const server = await startRelayedServer({}, { timing: { queryTimeoutMs: 2000 } });
  const user = await signUpUser(server.url);

  let pendingReply;
  await runWithTableLocked(database, 'collection_items', async () => {
    pendingReply = user.post('/sets', buildFind({ kind: 'bought' }));
    await waitForBlockedWrite(database, 'collection_items');
    server.relay.stallConnections();
  });

  assert.equal((await pendingReply).status, 503);
});
