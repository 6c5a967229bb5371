import { DAY_MS } from '@scanline-scout/common/durations.js';
import sql from 'sql-template-tag';
import { queryFirstRow, queryRows } from '../database/query.js';
import { getSlotStart } from './schedule.js';

export const RUN_RETENTION_MS = 30 * DAY_MS;

const RUN_COLUMNS = sql`status, started_at AS "startedAt", summary, error`;

/** Matches the runs of the 96 slots that end with that of `now`. */
function buildLastDayCondition(marketplace, now) {
  const windowStart = new Date(getSlotStart(now).getTime() - DAY_MS);
  return sql`marketplace = ${marketplace} AND slot_start > ${windowStart}`;
}

/** Takes the marketplace's run lock for `connection`. Returns false if another holds it. */
export async function acquireRunLock(connection, marketplace) {
  // The connection idles while the adapter fetches. The limits free the lock of a frozen server.
  await connection.query(
    "SET idle_session_timeout = '10min'; SET idle_in_transaction_session_timeout = '1min'",
  );
  const { isAcquired } = await queryFirstRow(
    connection,
    sql`SELECT pg_try_advisory_lock(hashtext('ingestion'), hashtext(${marketplace})) AS "isAcquired"`,
  );
  return isAcquired;
}

export async function releaseRunLock(connection) {
  // This fails only on a lost connection, which holds no lock.
  await connection.query('SELECT pg_advisory_unlock_all()').catch(() => {});
}

export async function listSlotStatuses(database, adapter, now) {
  const rows = await queryRows(
    database,
    sql`
      SELECT status FROM ingestion_runs
      WHERE marketplace = ${adapter.name} AND slot_start = ${getSlotStart(now, adapter)}`,
  );
  return rows.map((row) => row.status);
}

export async function countLastDayRequests(database, marketplace, now) {
  const { requestCount } = await queryFirstRow(
    database,
    sql`
      SELECT coalesce(sum(request_count), 0)::integer AS "requestCount" FROM ingestion_runs
      WHERE ${buildLastDayCondition(marketplace, now)}`,
  );
  return requestCount;
}

/** Returns the runs of the last 24 hours, newest first. */
export function listLastDayRuns(database, marketplace, now) {
  return queryRows(
    database,
    sql`
      SELECT ${RUN_COLUMNS} FROM ingestion_runs
      WHERE ${buildLastDayCondition(marketplace, now)} ORDER BY id DESC`,
  );
}

export function findLatestRun(database, marketplace) {
  return queryFirstRow(
    database,
    sql`
      SELECT ${RUN_COLUMNS} FROM ingestion_runs
      WHERE marketplace = ${marketplace} ORDER BY slot_start DESC, id DESC LIMIT 1`,
  );
}

/** Records the start of a run and returns its id. The caller holds the run lock. */
export async function startRun(database, adapter, { isRepeat, requestLimit, now }) {
  const marketplace = adapter.name;
  await database.query(sql`
    DELETE FROM ingestion_runs
    WHERE marketplace = ${marketplace} AND slot_start < ${new Date(now.getTime() - RUN_RETENTION_MS)}`);
  await database.query(sql`
    UPDATE ingestion_runs SET status = 'interrupted', error = 'The process or its connection was lost'
    WHERE marketplace = ${marketplace} AND status = 'running'`);
  const { id } = await queryFirstRow(
    database,
    sql`
      INSERT INTO ingestion_runs (marketplace, slot_start, is_repeat, status, started_at, request_count)
      VALUES (${marketplace}, ${getSlotStart(now, adapter)}, ${isRepeat}, 'running', ${now}, ${requestLimit})
      RETURNING id`,
  );
  return id;
}

export async function finishRun(database, runId, { status, summary, error, requestCount, now }) {
  await database.query(sql`
    UPDATE ingestion_runs SET status = ${status}, summary = ${summary}, error = ${error},
      request_count = ${requestCount}, finished_at = ${now}
    WHERE id = ${runId}`);
}
