import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildGsaLot, gsaFixture } from '../../marketplaces/fixtures/gsa.js';
import { createJsonHandler, startLocalServer } from '../../marketplaces/support/localServer.js';
import { runAdminCommand } from '../../support/serverProcess.js';
import { createTestDatabase } from '../../support/testDatabase.js';

const LOTS = [
  buildGsaLot({ aucEndDt: '2999-01-01' }),
  buildGsaLot({ lotNo: '002', itemName: 'Dell LCD monitor' }),
];

/** Returns a function that runs an admin command against a local GSA server. */
async function createCommandRunner(t, { marketplaces = 'gsa', handleRequest } = {}) {
  const testDatabase = await createTestDatabase();
  t.after(() => testDatabase.drop());
  const { origin } = await startLocalServer(
    t,
    handleRequest ?? createJsonHandler(gsaFixture.buildPage(LOTS)),
  );
  const environment = {
    DATABASE_URL: testDatabase.url,
    MARKETPLACES: marketplaces,
    ...gsaFixture.buildEnvironment(origin),
  };
  return (...commandArguments) => runAdminCommand(commandArguments, environment);
}

test('ingest stores listings, and status shows them', async (t) => {
  const runCommand = await createCommandRunner(t);
  await runCommand('ingest', 'GSA');
  const { stdout } = await runCommand('status');
  assert.match(stdout, /gsa: healthy\n +Live listings +1\n/);
});

test('a dry run lists what is kept and dropped, before the marketplace is enabled', async (t) => {
  const runCommand = await createCommandRunner(t, { marketplaces: '' });
  const { stdout } = await runCommand('ingest', 'gsa', '--dry-run');
  assert.deepEqual(stdout.split('\n').slice(0, 2), [
    'kept     Sony PVM-20L5 monitor  [Sony | PVM-20L5 | broadcast | $80.10 | South Portland, ME]',
    'dropped  Dell LCD monitor  [flat_panel]',
  ]);
});

test('a dry run saves nothing', async (t) => {
  const runCommand = await createCommandRunner(t);
  await runCommand('ingest', 'gsa', '--dry-run');
  const { stdout } = await runCommand('status');
  assert.match(stdout, /gsa: not run yet\n +Live listings +0\n/);
});

test('a refused key exits with a one-line error', async (t) => {
  const handleRequest = createJsonHandler(gsaFixture.buildErrorBody('Invalid key'), 403);
  const runCommand = await createCommandRunner(t, { handleRequest });
  const { exitCode, stderr } = await runCommand('ingest', 'gsa', '--dry-run');
  assert.equal(exitCode, 1);
  assert.match(stderr, /^Cannot ingest gsa: .*Invalid key.*\n$/);
});

test('ingest refuses a marketplace that is not in settings', async (t) => {
  const runCommand = await createCommandRunner(t, { marketplaces: '' });
  const { stderr } = await runCommand('ingest', 'gsa');
  assert.match(stderr, /not in MARKETPLACES/);
});
