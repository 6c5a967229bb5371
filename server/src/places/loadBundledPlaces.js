import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import sql from 'sql-template-tag';

export async function loadBundledPlaces(transaction) {
  // Imported on this thread, the data packages would stay in the module cache for good.
  const worker = new Worker(new URL('./readBundledPlaces.js', import.meta.url), { execArgv: [] });
  const [{ townsJson, postalCodesJson }] = await once(worker, 'message');

  await transaction.query(sql`
    INSERT INTO towns SELECT * FROM json_populate_recordset(NULL::towns, ${townsJson})`);
  await transaction.query(sql`
    INSERT INTO postal_codes
    SELECT * FROM json_populate_recordset(NULL::postal_codes, ${postalCodesJson})`);
  await transaction.query('ANALYZE towns, postal_codes');
}
