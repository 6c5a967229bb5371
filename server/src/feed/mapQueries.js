import sql from 'sql-template-tag';
import { queryRows } from '../database/query.js';
import { buildFeedCondition, buildTokenIndexCondition } from './feedConditions.js';
import { buildIndexedBoxCondition, listLatitudeDegrees } from './geometry.js';
import {
  buildCellKeyExpression,
  chooseCellShift,
  convertKeyToCell,
  formatCellId,
} from './mapCells.js';
import { limitClusterCount } from './mapClusters.js';
import { planSearch } from './searchPlans.js';

// About one meter.
const PIN_DECIMAL_PLACES = 5;
// More than one, because a set may have no photo.
const COVER_CANDIDATE_COUNT = 3;

async function countSetsByCell(database, condition, viewport) {
  const shift = chooseCellShift(viewport);
  const rows = await queryRows(
    database,
    sql`
      SELECT ${buildCellKeyExpression(shift)} AS "cellKey", count(*)::integer,
        min(lng) AS west, min(lat) AS south, max(lng) AS east, max(lat) AS north,
        (min(lat) + max(lat)) / 2 AS lat, (min(lng) + max(lng)) / 2 AS lng
      FROM sets WHERE ${condition} AND ${buildIndexedBoxCondition(viewport)}
      GROUP BY 1`,
  );
  return rows.map(({ cellKey, ...row }) => ({
    ...row,
    cell: convertKeyToCell(Number(cellKey), shift),
  }));
}

/** Returns `{setId, photo}` of a set on each cluster's western edge, which the index finds at once. */
function findCoverSets(database, condition, clusters) {
  const edges = clusters.map((cluster) => ({ ...cluster, degrees: listLatitudeDegrees(cluster) }));
  return queryRows(
    database,
    sql`
      SELECT cover.*
      FROM ROWS FROM (
        json_to_recordset(${JSON.stringify(edges)})
          AS (west float8, south float8, north float8, degrees float8[])
      ) WITH ORDINALITY AS clusters
      LEFT JOIN LATERAL (
        SELECT sets.id AS "setId",
          coalesce(listings.thumbnail_url, listings.photos[1], sets.photos[1]) AS photo
        FROM (
          SELECT id, listing_id, photos FROM sets
          WHERE floor(sets.lat) = ANY(degrees) AND sets.lng = west
            AND sets.lat BETWEEN south AND north AND ${condition}
          LIMIT ${COVER_CANDIDATE_COUNT}
        ) AS sets
        LEFT JOIN listings ON listings.id = sets.listing_id
        ORDER BY photo NULLS LAST LIMIT 1
      ) AS cover ON true
      ORDER BY ordinality`,
  );
}

function formatCluster({ cell, count, lat, lng, ...bounds }, coverSet) {
  return {
    id: formatCellId(cell),
    count,
    lat: Number(lat.toFixed(PIN_DECIMAL_PLACES)),
    lng: Number(lng.toFixed(PIN_DECIMAL_PLACES)),
    ...coverSet,
    isSinglePoint: bounds.south === bounds.north && bounds.west === bounds.east,
    bounds,
  };
}

/** Groups the sets in `viewport` that `search` finds by map cell. */
export async function readMapClusters(database, { viewport, ...search }) {
  const { isTextCommon } = await planSearch(database, search);
  const condition = buildFeedCondition(search, isTextCommon ? null : buildTokenIndexCondition);
  const clusters = limitClusterCount(await countSetsByCell(database, condition, viewport));
  const coverSets = await findCoverSets(database, buildFeedCondition(search), clusters);
  // A cover set is missing when it left the Feed between the two statements.
  return clusters
    .map((cluster, index) => formatCluster(cluster, coverSets[index]))
    .filter((cluster) => cluster.setId !== null || cluster.count > 1);
}
