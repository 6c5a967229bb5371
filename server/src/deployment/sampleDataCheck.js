import sql from 'sql-template-tag';
import { queryFirstRow } from '../database/query.js';
import { OperatorError } from '../operatorError.js';

/** `npm run dev` marks its database with the table `dev_state`, and publishes its passwords. */
export async function assertNoSampleData(database) {
  const { hasSampleData } = await queryFirstRow(
    database,
    sql`SELECT to_regclass('dev_state') IS NOT NULL AS "hasSampleData"`,
  );
  if (hasSampleData) {
    throw new OperatorError(
      'This database holds sample data from `npm run dev`, with test logins whose password is public. Set DATABASE_URL to another database.',
    );
  }
}
