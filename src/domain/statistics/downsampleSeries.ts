import chunk from 'lodash/chunk';
import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';

/**
 * Reduces `points` to at most `maxPointCount`, in order. Each run of consecutive points keeps its
 * lowest and highest one, so a line through the result shows every peak.
 */
export function downsampleSeries<Point>(
  points: readonly Point[],
  getValue: (point: Point) => number,
  maxPointCount: number,
): readonly Point[] {
  if (points.length <= maxPointCount) return points;
  const bucketSize = Math.ceil(points.length / Math.floor(maxPointCount / 2));
  return chunk(points, bucketSize).flatMap((bucket) => {
    const lowestPoint = minBy(bucket, getValue);
    const highestPoint = maxBy(bucket, getValue);
    return bucket.filter((point) => point === lowestPoint || point === highestPoint);
  });
}
