import { groupByKey } from '../groupByKey.js';
import { formatCellId, getParentCell } from './mapCells.js';

// Keeps a reply under 30 KB.
const MAX_CLUSTER_COUNT = 72;

// A cluster is `{cell, count, lat, lng, west, south, east, north}`.

function mergeClusters(clusters) {
  const getValues = (key) => clusters.map((cluster) => cluster[key]);
  const count = clusters.reduce((sum, cluster) => sum + cluster.count, 0);
  const getWeightedMean = (key) =>
    clusters.reduce((sum, cluster) => sum + cluster[key] * cluster.count, 0) / count;
  return {
    cell: getParentCell(clusters[0].cell),
    count,
    lat: getWeightedMean('lat'),
    lng: getWeightedMean('lng'),
    west: Math.min(...getValues('west')),
    south: Math.min(...getValues('south')),
    east: Math.max(...getValues('east')),
    north: Math.max(...getValues('north')),
  };
}

/** Doubles the cell size until at most `MAX_CLUSTER_COUNT` clusters remain. */
export function limitClusterCount(clusters) {
  if (clusters.length <= MAX_CLUSTER_COUNT) {
    return clusters;
  }
  const siblingGroups = groupByKey(clusters, ({ cell }) => formatCellId(getParentCell(cell)));
  return limitClusterCount([...siblingGroups.values()].map(mergeClusters));
}
