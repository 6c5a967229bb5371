import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { buildFind } from '../support/finds.js';
import { signUpUser } from '../support/httpClient.js';
import { connectClient } from '../support/messaging.js';
import { runWithTableLocked, waitForBlockedWrite } from './support/backends.js';
import { createDeployment } from './support/deployment.js';
import { waitForLogEntry } from './support/serverState.js';

// On Ctrl-C, both the terminal and `npm start` send SIGINT.
for (const signals of [['SIGTERM'], ['SIGINT', 'SIGINT']]) {
  test(`${signals.join(' then ')} lets a request in progress finish before a clean exit`, async (context) => {
    const { database, startServer } = await createDeployment(context);
    const server = await startServer();
    const user = await signUpUser(server.url);

    let pendingReply;
    let pendingExit;
    await runWithTableLocked(database, 'collection_items', async () => {
      pendingReply = user.post('/sets', buildFind({ kind: 'bought' }));
      await waitForBlockedWrite(database, 'collection_items');
      for (const signal of signals) {
        pendingExit = server.stop(signal);
        await waitForLogEntry(server, 'Shutting down');
      }
    });

    assert.equal((await pendingReply).status, 201);
    assert.equal((await pendingExit).exitCode, 0);
  });
}

test('a shutdown closes sockets with a reason that makes the app reconnect', async (context) => {
  const { startServer } = await createDeployment(context);
  const server = await startServer();
  const { socket } = await connectClient(server.url, (await signUpUser(server.url)).token);

  const [[reason]] = await Promise.all([once(socket, 'disconnect'), server.stop()]);

  assert.equal(reason, 'transport close');
});
