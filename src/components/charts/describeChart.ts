import { min } from 'd3-array';
import { getDayIndex } from '../../domain/calendar';
import { formatCount } from '../../utils/formatCount';
import type { PlottedSeries } from './chartGeometry';

type ValueFormatter = (value: number) => string;

function describeSeries(
  series: PlottedSeries,
  formatValue: ValueFormatter,
): string {
  const { name, measurements, points, peak, startedAt } = series;
  const prefix = name === undefined ? '' : `${name}: `;
  const latest = points.at(-1);
  if (!latest || !peak) {
    return `${prefix}No readings.`;
  }
  const lowest = min(points, (point) => point.value) ?? latest.value;
  const textSegments = [
    formatCount(measurements.length, 'reading'),
    `lowest ${formatValue(lowest)}`,
    `highest ${formatValue(peak.value)} on day ${getDayIndex(startedAt, peak.takenAt)}`,
    `latest ${formatValue(latest.value)}`,
  ];
  return `${prefix}${textSegments.join(', ')}.`;
}

/** Returns the summary that a screen reader speaks in place of the chart. */
export function describeChart(
  title: string,
  series: PlottedSeries[],
  formatValue: ValueFormatter,
): string {
  return [
    `${title} chart.`,
    ...series.map((item) => describeSeries(item, formatValue)),
  ].join(' ');
}
