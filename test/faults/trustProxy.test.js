import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ADDRESS_LIMITS } from '../../server/src/accounts/rateLimits.js';
import { createDeployment } from './support/deployment.js';

const CASES = [
  {
    title: 'by default, each forwarded address has its own rate limit',
    trustProxy: '',
    expectedStatus: 200,
  },
  {
    title: 'with TRUST_PROXY=none, a forwarded address does not evade the rate limit',
    trustProxy: 'none',
    expectedStatus: 429,
  },
];

function postForwardedRequest(server, clientAddress) {
  return fetch(`${server.url}/auth/passkey/options`, {
    method: 'POST',
    headers: { 'x-forwarded-for': clientAddress },
  });
}

for (const { title, trustProxy, expectedStatus } of CASES) {
  test(title, async (context) => {
    const { database, startServer } = await createDeployment(context);
    const server = await startServer({ TRUST_PROXY: trustProxy });
    await postForwardedRequest(server, '192.0.2.1');
    await database.query('UPDATE rate_limits SET points = $1', [ADDRESS_LIMITS.passkey.limit]);

    assert.equal((await postForwardedRequest(server, '192.0.2.2')).status, expectedStatus);
  });
}
