import { scaleLinear } from 'd3-scale';
import type { Measurement, ValueRange } from '../../types/compost';
import type { WidgetChart } from '../../types/widgetSnapshot';
import { roundNumber } from '../format/formatQuantities';

const PADDING_C = 2;
const COORDINATE_DECIMAL_COUNT = 3;

/** `temperatures` are oldest first. Returns null if there are none. */
export function buildWidgetChart(
  temperatures: readonly Measurement[],
  targetRangeC?: ValueRange,
): WidgetChart | null {
  const first = temperatures[0];
  const last = temperatures.at(-1);
  if (!first || !last) {
    return null;
  }
  const values = temperatures.map(({ value }) => value);
  if (targetRangeC) {
    values.push(targetRangeC.min, targetRangeC.max);
  }
  const timeScale = scaleLinear([first.takenAt, last.takenAt], [0, 1]);
  const valueScale = scaleLinear(
    [Math.min(...values) - PADDING_C, Math.max(...values) + PADDING_C],
    [0, 1],
  );
  const getY = (value: number): number =>
    roundNumber(valueScale(value), COORDINATE_DECIMAL_COUNT);
  const points = temperatures.map(({ takenAt, value }) => ({
    x: roundNumber(timeScale(takenAt), COORDINATE_DECIMAL_COUNT),
    y: getY(value),
  }));
  return {
    // `x` must ascend strictly, so the latest of simultaneous readings is kept.
    points: points.filter(({ x }, index) => x !== points[index + 1]?.x),
    targetRange: targetRangeC
      ? { lower: getY(targetRangeC.min), upper: getY(targetRangeC.max) }
      : null,
  };
}
