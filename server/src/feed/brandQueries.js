import sql from 'sql-template-tag';
import { queryRows } from '../database/query.js';

// Counting stops here, so that the cost does not grow with the number of sets.
const MAX_COUNTED_SETS_PER_BRAND = 200;

/** Returns the brands in the Feed, common ones first. */
export async function listFeedBrands(database) {
  // The recursion steps from one brand to the next in the index, without reading every set.
  const rows = await queryRows(
    database,
    sql`
      WITH RECURSIVE brands AS (
        (SELECT brand_key, brand FROM sets WHERE in_feed AND brand_key > '' ORDER BY brand_key LIMIT 1)
        UNION ALL
        SELECT next.* FROM brands, LATERAL (
          SELECT brand_key, brand FROM sets WHERE in_feed AND brand_key > brands.brand_key
          ORDER BY brand_key LIMIT 1
        ) AS next
      )
      SELECT brand FROM brands
      ORDER BY (
        SELECT count(*) FROM (
          SELECT FROM sets WHERE in_feed AND brand_key = brands.brand_key
          ORDER BY listed_at LIMIT ${MAX_COUNTED_SETS_PER_BRAND}
        ) AS counted
      ) DESC, brand_key`,
  );
  return rows.map((row) => row.brand);
}
