import sql from 'sql-template-tag';
import { queryRows } from '../database/query.js';
import {
  buildBoxCondition,
  buildFilterCondition,
  buildInFeedCondition,
} from './filterConditions.js';
import { chooseCellShift, formatCellId } from './mapCells.js';

function convertRowToCluster({ x, y, count, lat, lng, setId, photo, ...bounds }, shift) {
  return {
    id: formatCellId({ shift, x, y }),
    count,
    lat,
    lng,
    setId,
    photo,
    isSinglePoint: bounds.south === bounds.north && bounds.west === bounds.east,
    bounds,
  };
}

/** Groups the matching sets in `viewport` by map cell. A cluster shows its latest set's photo. */
export async function readMapClusters(database, { filters, origin, viewport, now }) {
  const shift = chooseCellShift(viewport);
  const rows = await queryRows(
    database,
    sql`
      SELECT cells.*, (
        SELECT coalesce(listings.thumbnail_url, listings.photos[1], sets.photos[1])
        FROM sets LEFT JOIN listings ON listings.id = sets.listing_id
        WHERE sets.id = cells."setId"
      ) AS photo
      FROM (
        SELECT map_x >> ${shift} AS x, map_y >> ${shift} AS y, count(*)::integer, max(id) AS "setId",
          avg(lat)::real AS lat, avg(lng)::real AS lng,
          min(lng) AS west, min(lat) AS south, max(lng) AS east, max(lat) AS north
        FROM sets
        WHERE ${buildInFeedCondition(now)} AND ${buildBoxCondition(viewport)}
          AND ${buildFilterCondition(filters, origin)}
        GROUP BY 1, 2
      ) AS cells`,
  );
  return rows.map((row) => convertRowToCluster(row, shift));
}
