import pLimit from 'p-limit';
import sql, { raw } from 'sql-template-tag';
import { createPool } from '../database/pool.js';

/**
 * The scheduler's one long-lived connection. It holds an advisory lock per running job and listens
 * on `channels`. After a loss, the next call connects again.
 */
export function createJobSession({ settings, logger }, { channels, onNotification, timeoutMs }) {
  const pool = createPool({
    databaseUrl: settings.databaseUrl,
    logger,
    maxConnections: 1,
    queryTimeoutMs: timeoutMs,
  });
  // A pg client takes one query at a time.
  const runInOrder = pLimit(1);
  let connection = null;

  async function connect() {
    const client = await pool.connect();
    const lossController = new AbortController();
    lossController.signal.addEventListener('abort', () => {
      connection = null;
      client.release(true);
    });
    const close = () => lossController.abort();
    client.once('end', close);
    client.on('notification', ({ channel }) => onNotification(channel));
    connection = { client, lossSignal: lossController.signal, close };
    for (const channel of channels) {
      await client.query(sql`LISTEN ${raw(channel)}`);
    }
  }

  /** Returns the statement's rows, and a signal that aborts when its connection is lost. */
  function runStatement(statement) {
    return runInOrder(async () => {
      try {
        if (!connection) {
          await connect();
        }
        const { client, lossSignal } = connection;
        return { rows: (await client.query(statement)).rows, lossSignal };
      } catch (error) {
        // Which locks the connection still holds is unknown.
        connection?.close();
        throw error;
      }
    });
  }

  /** Runs `operation(lossSignal)` unless another server is running the job `name`. */
  async function runExclusively(name, operation) {
    const lockKey = sql`hashtext('job'), hashtext(${name})`;
    const { rows, lossSignal } = await runStatement(
      sql`SELECT WHERE pg_try_advisory_lock(${lockKey})`,
    );
    if (rows.length === 0) {
      return;
    }
    try {
      await operation(lossSignal);
    } finally {
      if (!lossSignal.aborted) {
        await runStatement(sql`SELECT pg_advisory_unlock(${lockKey})`);
      }
    }
  }

  /** Returns true on the one server that inserts the row of `scheduledAt`. */
  async function claimTick(scheduledAt) {
    const { rows } = await runStatement(sql`
      WITH deleted_ticks AS (
        DELETE FROM job_ticks WHERE scheduled_at < ${scheduledAt}::timestamptz - interval '1 hour'
      )
      INSERT INTO job_ticks (scheduled_at) VALUES (${scheduledAt})
      ON CONFLICT DO NOTHING RETURNING scheduled_at`);
    return rows.length === 1;
  }

  return {
    claimTick,
    runExclusively,
    async close() {
      connection?.close();
      await pool.end();
    },
  };
}
