import type { Measurement } from '../../types/compost';

const DEFAULT_BUCKET_COUNT = 100;

/**
 * Reduces chronological `measurements` to the minimum and maximum of each of
 * `bucketCount` equal time intervals, plus the first and last measurement.
 */
export function downsampleMeasurements(
  measurements: readonly Measurement[],
  bucketCount = DEFAULT_BUCKET_COUNT,
): readonly Measurement[] {
  const first = measurements[0];
  const last = measurements.at(-1);
  if (!first || !last || measurements.length <= bucketCount * 2) {
    return measurements;
  }
  const bucketDurationMs = (last.takenAt - first.takenAt + 1) / bucketCount;
  const minima = new Map<number, Measurement>();
  const maxima = new Map<number, Measurement>();
  for (const measurement of measurements) {
    const index = Math.floor(
      (measurement.takenAt - first.takenAt) / bucketDurationMs,
    );
    if (measurement.value < (minima.get(index)?.value ?? Infinity)) {
      minima.set(index, measurement);
    }
    if (measurement.value > (maxima.get(index)?.value ?? -Infinity)) {
      maxima.set(index, measurement);
    }
  }
  const retainedMeasurements = new Set([
    first,
    ...minima.values(),
    ...maxima.values(),
    last,
  ]);
  return Array.from(retainedMeasurements).sort(
    (left, right) => left.takenAt - right.takenAt,
  );
}
