import { ticks } from 'd3-array';
import {
  buildChartGeometry,
  getFractionalDay,
  type PlotArea,
} from '../../../components/charts/chartGeometry';
import { buildMarkerPath } from '../../../components/charts/chartMarkers';
import type { DisplayFormat } from '../../../domain/format/displayFormat';
import { TEMPERATURE_UNITS } from '../../../domain/format/units';
import type { LogEntry } from '../../../domain/log/logEntry';
import { extractLogSeries } from '../../../domain/log/logSeries';
import type { LocalDate, ValueRange } from '../../../types/compost';

const SIZE = { width: 700, height: 196 };
const AREA: PlotArea = { left: 40, right: 686, top: 4, bottom: 162 };
const TURN_MARKER_Y = 172;
const DAY_LABEL_Y = 192;
const MIN_DAY_COUNT = 3;
const VALUE_TICK_COUNT = 5;
const DAY_TICK_COUNT = 10;

interface AxisTick {
  x: number;
  y: number;
  label: string;
}

interface ChartView {
  size: typeof SIZE;
  area: PlotArea;
  band: { top: number; bottom: number };
  valueTicks: AxisTick[];
  dayTicks: AxisTick[];
  series: { path: string; points: { x: number; y: number }[] }[];
  turnPath: string;
}

/** Returns the coordinates for the template's SVG. */
export function buildChartView(
  entries: readonly LogEntry[],
  startedAt: LocalDate,
  bandC: ValueRange,
  format: DisplayFormat,
): ChartView {
  const { temperatures, turnTimes } = extractLogSeries(entries);
  const turnDays = turnTimes.map((time) => getFractionalDay(startedAt, time));
  const { dayScale, valueScale, series } = buildChartGeometry(
    [{ measurements: temperatures, startedAt, color: 'primaryAction' }],
    AREA,
    bandC,
    Math.max(MIN_DAY_COUNT, turnDays.at(-1) ?? 0),
  );
  const unit = TEMPERATURE_UNITS[format.temperatureUnit];
  const [minValue = 0, maxValue = 0] = valueScale
    .domain()
    .map((tempC) => unit.convertToDisplay(tempC));
  return {
    size: SIZE,
    area: AREA,
    band: { top: valueScale(bandC.max), bottom: valueScale(bandC.min) },
    valueTicks: ticks(minValue, maxValue, VALUE_TICK_COUNT).map((value) => ({
      x: AREA.left,
      y: valueScale(unit.convertToStored(value)),
      label: `${value}${unit.symbol}`,
    })),
    dayTicks: dayScale
      .ticks(DAY_TICK_COUNT)
      .filter(Number.isInteger)
      .map((day) => ({
        x: dayScale(day),
        y: DAY_LABEL_Y,
        label: day === 0 ? 'Day 0' : String(day),
      })),
    series,
    turnPath: buildMarkerPath(
      { days: turnDays, shape: 'triangle' },
      dayScale,
      TURN_MARKER_Y,
    ),
  };
}
