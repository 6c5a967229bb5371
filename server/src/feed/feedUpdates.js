import { MINUTE_MS } from '@scanline-scout/common/durations.js';
import { filtersSchema } from '@scanline-scout/common/schemas/filters.js';
import { setIdsField } from '@scanline-scout/common/schemas/setIds.js';
import sql from 'sql-template-tag';
import { prepareStatement } from '../database/preparedStatements.js';
import { queryFirstRow, queryRows } from '../database/query.js';
import { cursorField } from '../http/pagination.js';
import { readListedSets } from '../sets/setQueries.js';
import { buildFeedCondition } from './feedConditions.js';
import { createOrder, feedCursorField } from './sortOrders.js';

const MAX_ARRIVAL_COUNT = 500;
// A job stamps its changes with the time at which it started, and commits them later.
const COMMIT_DELAY_MS = 15 * MINUTE_MS;

const currentQuerySchema = filtersSchema.keys({ ids: setIdsField.required() });
const arrivalsQuerySchema = filtersSchema.keys({
  watermark: cursorField.required().label('Watermark'),
  page: feedCursorField.empty(''),
});

/** Marks the moment at which a Feed was loaded, as "<epoch ms>_<the next set id>". */
export async function readFeedWatermark(database, now) {
  const { nextId } = await queryFirstRow(
    database,
    prepareStatement(sql`SELECT coalesce(max(id), 0) + 1 AS "nextId" FROM sets`),
  );
  return `${now.getTime()}_${nextId}`;
}

/**
 * Lists the matches that are new since `watermark`, and those that changed and sort up to `cursor`.
 * A changed set after the cursor is left to its page, because it may have matched all along.
 */
async function listArrivalIds(database, { watermark, cursor, ...search }) {
  const { isAfterCursor } = createOrder({ ...search, sort: search.filters.sort, cursor });
  const isOnLoadedPage = cursor ? sql`(${isAfterCursor}) IS NOT TRUE` : sql`TRUE`;
  const changedSince = new Date(watermark.time.getTime() - COMMIT_DELAY_MS);
  const rows = await queryRows(
    database,
    sql`
      SELECT sets.id FROM sets
      WHERE sets.changed_at >= ${changedSince} AND ${buildFeedCondition(search)}
        AND (sets.id >= ${watermark.id} OR ${isOnLoadedPage})
      ORDER BY sets.changed_at DESC, sets.id DESC LIMIT ${MAX_ARRIVAL_COUNT}`,
  );
  return rows.map(({ id }) => id);
}

async function readCurrentSets(database, setIds, { origin, now }) {
  const rows = await queryRows(
    database,
    sql`
      SELECT coalesce(merged_into, id) AS id, id AS "requestedId" FROM sets
      WHERE id = ANY(${setIds}::bigint[]) ORDER BY array_position(${setIds}::bigint[], sets.id)`,
  );
  const sets = await readListedSets(database, rows, { origin, now });
  return sets.filter(({ visibility }) => visibility === 'public');
}

/** The routes that keep an open screen current. `resolveSearch` is that of the Feed's own route. */
export function registerFeedUpdateRoutes(app, { database, resolveSearch }) {
  const config = { access: 'public' };

  app.get(
    '/sets/current',
    { config, schema: { querystring: currentQuerySchema } },
    async (request) => {
      const { ids, ...filters } = request.query;
      const items = await readCurrentSets(database, ids, await resolveSearch(request, filters));
      return { items, nextPage: null };
    },
  );

  app.get(
    '/sets/arrivals',
    { config, schema: { querystring: arrivalsQuerySchema } },
    async (request) => {
      const { watermark, page: cursor, ...filters } = request.query;
      const search = await resolveSearch(request, filters);
      const items = await listArrivalIds(database, { ...search, watermark, cursor });
      return { items, nextPage: null };
    },
  );
}
