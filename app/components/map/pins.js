import { convertToRadians } from '@scanline-scout/common/distance.js';
import { formatCount } from '../../utils/plural.js';

// About 100 m. Sets that lie closer than this are listed, because zooming barely separates them.
const MIN_ZOOMABLE_SPAN_DEGREES = 0.001;

function isZoomable({ west, south, east, north }) {
  return Math.max(east - west, north - south) >= MIN_ZOOMABLE_SPAN_DEGREES;
}

function mergeBounds(a, b) {
  return {
    west: Math.min(a.west, b.west),
    south: Math.min(a.south, b.south),
    east: Math.max(a.east, b.east),
    north: Math.max(a.north, b.north),
  };
}

function isOverlapping(a, b, pinWidthDegrees) {
  const pinHeightDegrees = pinWidthDegrees * Math.cos(convertToRadians((a.lat + b.lat) / 2));
  return Math.abs(a.lng - b.lng) < pinWidthDegrees && Math.abs(a.lat - b.lat) < pinHeightDegrees;
}

// The server clusters by grid cell, so the pins of neighboring cells can cover each other.
function mergeOverlappingClusters(clusters, pinWidthDegrees) {
  const mergedClusters = [];
  for (const cluster of [...clusters].sort((a, b) => b.count - a.count)) {
    const neighbor = mergedClusters.find((other) => isOverlapping(other, cluster, pinWidthDegrees));
    const bounds = neighbor && mergeBounds(neighbor.bounds, cluster.bounds);
    // A list covers one cell, so a merged pin must be one that zooms.
    if (neighbor && isZoomable(bounds)) {
      Object.assign(neighbor, { bounds, count: neighbor.count + cluster.count });
    } else {
      mergedClusters.push({ ...cluster });
    }
  }
  return mergedClusters;
}

/** Converts the server's clusters to pins. `pinWidthDegrees` is the longitude that a pin covers. */
export function createPins(clusters, pinWidthDegrees) {
  return mergeOverlappingClusters(clusters, pinWidthDegrees).map((cluster) => {
    const shouldZoom = isZoomable(cluster.bounds);
    return {
      ...cluster,
      // Unlike the cell id, the pictured set's id survives a zoom, and so does its marker.
      id: cluster.setId,
      clusterId: cluster.id,
      shouldZoom,
      label: `${shouldZoom ? 'Zoom in on' : 'Show'} ${formatCount(cluster.count, 'set')}`,
    };
  });
}
