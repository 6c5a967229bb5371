import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { runJobs } from '../../../dev/runAllJobs.js';
import { alertJobs } from '../../../server/src/alerts/jobs.js';
import { ingestionJobs } from '../../../server/src/ingestion/jobs.js';
import { savedSearchJobs } from '../../../server/src/savedSearches/jobs.js';
import { runWithTableLocked, waitForBlockedWrite } from '../../faults/support/backends.js';
import { setUpAlerts } from '../../support/alerts.js';
import { buildListing } from '../../support/fixedMarketplace.js';

const alerts = setUpAlerts();
let server;
let user;
let searchPath;
beforeEach(async () => {
  ({ server, user } = alerts);
  searchPath = `/saved-searches/${(await alerts.saveSearch()).id}`;
  server.marketplaces.ebay.answer.listings.push(buildListing());
  await runJobs(server.services, ingestionJobs);
});

/** Suspends `jobs` at a commit, with all of its locks, and returns the statuses of `sendRequests`. */
async function listStatusesDuringCommit(jobs, sendRequests) {
  const { database, services } = server;
  await database.query(`
    CREATE TABLE commit_gate ();
    CREATE FUNCTION pass_commit_gate() RETURNS trigger LANGUAGE plpgsql
      AS 'BEGIN INSERT INTO commit_gate DEFAULT VALUES; RETURN NULL; END';
    CREATE CONSTRAINT TRIGGER pass_commit_gate AFTER INSERT ON notifications
      INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION pass_commit_gate()`);
  let jobRun;
  const replies = await runWithTableLocked(database, 'commit_gate', async () => {
    jobRun = runJobs(services, jobs);
    await waitForBlockedWrite(database, 'commit_gate');
    return sendRequests();
  });
  await jobRun;
  return replies.map(({ status }) => status);
}

test("searches are saved, edited and deleted while the matcher's transaction is open", async () => {
  const statuses = await listStatusesDuringCommit(alertJobs, async () => [
    await user.post('/saved-searches', { name: 'JVC', filters: {}, alertsOn: true }),
    await user.patch(searchPath, { filters: { query: 'jvc' } }),
    await user.patch(searchPath, { alertsOn: false }),
    await user.patch(searchPath, { alertsOn: true }),
    await user.delete(searchPath),
  ]);
  assert.deepEqual(statuses, [201, 200, 200, 200, 204]);
});

test("a match is marked as read and seen while its digest's transaction is open", async () => {
  await runJobs(server.services, alertJobs);
  const statuses = await listStatusesDuringCommit(savedSearchJobs, async () => [
    await user.post('/notifications/read', {}),
    await user.post(`${searchPath}/seen`),
  ]);
  assert.deepEqual(statuses, [200, 200]);
  assert.equal(await alerts.readUnreadCount(), 0);
});
