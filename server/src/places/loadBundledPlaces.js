import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { parse } from 'csv-parse';
import sql from 'sql-template-tag';

const PRINTER_PATH = fileURLToPath(new URL('./printBundledPlaces.js', import.meta.url));
const TABLES = { towns: sql`towns`, postal_codes: sql`postal_codes` };

/** Replaces the towns and adds missing postal codes. Stored codes may be imported ones, so they stay. */
export async function loadBundledPlaces(transaction) {
  await transaction.query('DELETE FROM towns');

  // Reading the data packages takes several hundred MB, which this process would keep.
  const child = spawn(process.execPath, [PRINTER_PATH], { stdio: ['ignore', 'pipe', 'inherit'] });
  const childClosed = once(child, 'close');

  // Unlike readline, this stream applies backpressure.
  const batches = child.stdout.pipe(parse({ delimiter: '\t', quote: false }));
  for await (const [table, rowsJson] of batches) {
    await transaction.query(sql`
      INSERT INTO ${TABLES[table]}
      SELECT * FROM json_populate_recordset(NULL::${TABLES[table]}, ${rowsJson})
      ON CONFLICT DO NOTHING`);
  }

  const [exitCode, signal] = await childClosed;
  if (exitCode !== 0) {
    throw new Error(`Reading the bundled places failed (exitCode=${exitCode}, signal=${signal})`);
  }
  await transaction.query('ANALYZE towns, postal_codes');
}
