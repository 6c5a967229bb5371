function getMedian(values) {
  const sorted = values.toSorted((first, second) => first - second);
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2;
}

/** Returns the center of `points`. Unlike the mean, the median resists misplaced rows. */
export function getMedianPoint(points) {
  return {
    lat: getMedian(points.map((point) => point.lat)),
    lng: getMedian(points.map((point) => point.lng)),
  };
}
