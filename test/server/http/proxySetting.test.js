import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readSettings } from '../../../server/src/settings.js';

function readTrustedProxies(value, host) {
  return readSettings({ DATABASE_URL: 'postgres:///unused', TRUST_PROXY: value, HOST: host })
    .trustedProxies;
}

test('TRUST_PROXY accepts addresses, CIDR ranges and range names', () => {
  assert.deepEqual(readTrustedProxies('192.0.2.1, 10.0.0.0/8 fd00::/8,Loopback'), [
    '192.0.2.1',
    '10.0.0.0/8',
    'fd00::/8',
    'loopback',
  ]);
});

for (const host of [undefined, '127.0.0.1', '127.0.0.2', '::1', 'localhost']) {
  test(`with HOST=${host ?? ''}, a blank TRUST_PROXY trusts a loopback proxy`, () => {
    assert.deepEqual(readTrustedProxies(' ', host), ['loopback']);
  });
}

for (const host of ['0.0.0.0', '::', '192.0.2.1', 'scout.example']) {
  test(`with HOST=${host}, a blank TRUST_PROXY trusts no proxy`, () => {
    assert.deepEqual(readTrustedProxies(' ', host), []);
  });
}

for (const value of ['true', '1', '0.0.0.0/0', '10.0.0.0/33', 'loopback,proxy.example']) {
  test(`TRUST_PROXY=${value} is an operator error that names the variable`, () => {
    assert.throws(() => readTrustedProxies(value), {
      name: 'OperatorError',
      message: /TRUST_PROXY must list IP addresses/,
    });
  });
}
