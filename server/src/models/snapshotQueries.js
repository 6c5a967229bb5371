import { MINUTE_MS } from '@scanline-scout/common/durations.js';
import { packModels } from '@scanline-scout/common/modelSnapshot.js';
import sql from 'sql-template-tag';
import { queryFirstRow, queryRows } from '../database/query.js';
import { KNOWN_BRANDS } from '../titles/brands.js';
import { MODEL_COLUMNS } from './modelQueries.js';
import { IS_MODEL_LISTED } from './modelSets.js';

// A part is a range of ids. At the limits of every field, it fits one async-storage value of 2 MB.
const PART_ID_COUNT = 500;

/** Unconfirmed models come and go with their sets, which is not counted as a write. */
export const MANIFEST_MAX_AGE_MS = 10 * MINUTE_MS;

const LISTED_MODELS = sql`(
  SELECT models.*, models.id / ${PART_ID_COUNT} + 1 AS part_id, merged_numbers
  FROM models LEFT JOIN (
    SELECT merged_into AS id, array_agg(model_number ORDER BY id) AS merged_numbers
    FROM models WHERE merged_into IS NOT NULL GROUP BY merged_into
  ) AS merges USING (id)
  WHERE ${IS_MODEL_LISTED}
) AS models`;

/** Lists `{name, spellings, types}` for every known brand. `types` are those of its models. */
async function listBrands(database) {
  const catalogBrands = await queryRows(
    database,
    sql`
      SELECT brand AS name, array_agg(DISTINCT type::text) AS types FROM models
      WHERE ${IS_MODEL_LISTED} GROUP BY brand`,
  );
  const brandsByName = new Map(
    KNOWN_BRANDS.map(({ name, spellings }) => [name, { name, spellings, types: [] }]),
  );
  for (const brand of catalogBrands) {
    const spellings = brandsByName.get(brand.name)?.spellings ?? [brand.name];
    brandsByName.set(brand.name, { ...brand, spellings });
  }
  return [...brandsByName.values()].sort((first, second) => first.name.localeCompare(second.name));
}

/** Returns `{brands, parts}`. A part is `{id, hash}`, and its hash changes with its content. */
async function buildManifest(database) {
  const parts = await queryRows(
    database,
    sql`
      SELECT part_id AS id, md5(string_agg(models::text, '' ORDER BY id)) AS hash
      FROM ${LISTED_MODELS} GROUP BY part_id ORDER BY part_id`,
  );
  return { brands: await listBrands(database), parts };
}

/** Call in every transaction in which a person or an import changes a model. */
export async function invalidateManifest(transaction) {
  await transaction.query(sql`UPDATE catalog_state SET write_count = write_count + 1`);
}

/** Returns `readManifest()`, which caches the manifest: every launch asks, and it reads every model. */
export function createManifestReader({ database, clock }) {
  let cache = null;

  return async function readManifest() {
    const { writeCount } = await queryFirstRow(
      database,
      sql`SELECT write_count AS "writeCount" FROM catalog_state`,
    );
    const now = clock.now();
    if (cache?.writeCount !== writeCount || now - cache.builtAt >= MANIFEST_MAX_AGE_MS) {
      // Concurrent requests share the promise.
      const manifest = buildManifest(database).catch((error) => {
        cache = null;
        throw error;
      });
      cache = { writeCount, builtAt: now, manifest };
    }
    return cache.manifest;
  };
}

export async function readSnapshotPart(database, partId) {
  const models = await queryRows(
    database,
    sql`
      SELECT ${MODEL_COLUMNS}, coalesce(merged_numbers, '{}') AS "mergedNumbers"
      FROM ${LISTED_MODELS} WHERE part_id = ${partId} ORDER BY id`,
  );
  return packModels(models);
}
