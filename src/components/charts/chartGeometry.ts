import { extent, greatest, max } from 'd3-array';
import { type ScaleLinear, scaleLinear } from 'd3-scale';
import { curveMonotoneX, line } from 'd3-shape';
import { DAY_MS, getStartOfDay } from '../../domain/calendar';
import { downsampleMeasurements } from '../../domain/log/downsampleMeasurements';
import type { ColorToken } from '../../theme/palettes';
import type {
  LocalDate,
  Measurement,
  Timestamp,
  ValueRange,
} from '../../types/compost';

const MIN_VALUE_PADDING = 2;
const VALUE_PADDING_RATIO = 0.08;
/** Overlaid curves use fewer points, so that their dash patterns stay legible. */
const OVERLAY_BUCKET_COUNT = 30;

export interface ChartSeries {
  /** Oldest first. */
  measurements: readonly Measurement[];
  /** Day 0 of the horizontal axis. */
  startedAt: LocalDate;
  color: ColorToken;
  /** An SVG dash array, to distinguish series by more than colour. */
  dashPattern?: string;
  /** Required when a chart has several series. */
  name?: string;
}

export interface ChartPoint extends Measurement {
  x: number;
  y: number;
}

export interface PlottedSeries extends ChartSeries {
  points: ChartPoint[];
  path: string;
  peak?: ChartPoint;
}

export interface PlotArea {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface ChartGeometry {
  area: PlotArea;
  dayScale: ScaleLinear<number, number>;
  valueScale: ScaleLinear<number, number>;
  series: PlottedSeries[];
}

/** A monotone curve never overshoots a measurement. */
export function buildCurvePath(points: { x: number; y: number }[]): string {
  return line().curve(curveMonotoneX)(points.map(({ x, y }) => [x, y])) ?? '';
}

export function getFractionalDay(
  startedAt: LocalDate,
  timestamp: Timestamp,
): number {
  return (timestamp - getStartOfDay(startedAt)) / DAY_MS;
}

/** Returns a padded domain that contains `values` and `targetRange`. */
export function getValueDomain(
  values: number[],
  targetRange?: ValueRange,
): [number, number] {
  const [minValue = 0, maxValue = 0] = extent(
    targetRange ? [...values, targetRange.min, targetRange.max] : values,
  );
  const padding = Math.max(
    MIN_VALUE_PADDING,
    (maxValue - minValue) * VALUE_PADDING_RATIO,
  );
  return [minValue - padding, maxValue + padding];
}

export function buildChartGeometry(
  series: readonly ChartSeries[],
  area: PlotArea,
  targetRange: ValueRange | undefined,
  minDayCount: number,
  firstDay = 0,
): ChartGeometry {
  const bucketCount = series.length > 1 ? OVERLAY_BUCKET_COUNT : undefined;
  const sampledSeries = series.map((item) => ({
    ...item,
    samples: downsampleMeasurements(item.measurements, bucketCount),
  }));
  const lastDay = max(sampledSeries, ({ startedAt, samples }) =>
    getFractionalDay(startedAt, samples.at(-1)?.takenAt ?? 0),
  );
  const values = sampledSeries.flatMap(({ samples }) =>
    samples.map((sample) => sample.value),
  );
  const dayScale = scaleLinear(
    [firstDay, Math.max(minDayCount, lastDay ?? 0)],
    [area.left, area.right],
  ).clamp(true);
  const valueScale = scaleLinear(getValueDomain(values, targetRange), [
    area.bottom,
    area.top,
  ]);

  const plottedSeries = sampledSeries.map(({ samples, ...item }) => {
    const startTime = getStartOfDay(item.startedAt);
    const points = samples.map(({ takenAt, value }) => ({
      takenAt,
      value,
      x: dayScale((takenAt - startTime) / DAY_MS),
      y: valueScale(value),
    }));
    return {
      ...item,
      points,
      path: buildCurvePath(points),
      peak: greatest(points, (point) => point.value),
    };
  });
  return { area, dayScale, valueScale, series: plottedSeries };
}
