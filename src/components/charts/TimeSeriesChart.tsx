import { least, max, min } from 'd3-array';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Svg, { Line, Path } from 'react-native-svg';
import { getDayIndex } from '../../domain/calendar';
import type { DisplayFormat } from '../../domain/format/displayFormat';
import { formatClockTime } from '../../domain/format/formatDates';
import {
  formatPercentage,
  formatTemperature,
} from '../../domain/format/formatQuantities';
import { PERCENT_UNIT, TEMPERATURE_UNITS } from '../../domain/format/units';
import { usePalette } from '../../theme/ThemeContext';
import type { ValueRange } from '../../types/compost';
import { clampValue } from '../../utils/clampValue';
import { Typography } from '../display/Typography';
import { ChartAxes } from './ChartAxes';
import { ChartCurve } from './ChartCurve';
import {
  buildChartGeometry,
  type ChartPoint,
  type ChartSeries,
  getFractionalDay,
  type PlottedSeries,
} from './chartGeometry';
import { buildMarkerPath, type ChartMarkers } from './chartMarkers';
import { ChartTooltip } from './ChartTooltip';
import { describeChart } from './describeChart';

const INITIAL_WIDTH = 320;
const MARGIN = { left: 34, right: 10, top: 6, bottom: 20 };
const MARKER_ROW_HEIGHT = 12;
const MIN_DAY_COUNT = 3;
const DRAG_THRESHOLD = 8;

interface TimeSeriesChartProps {
  quantity: 'Temperature' | 'Moisture';
  /** Memoize it: a new array recomputes the geometry. */
  series: readonly ChartSeries[];
  format: DisplayFormat;
  /** Excludes the marker rows, which add to it. */
  height: number;
  targetRange?: ValueRange;
  /** Each element is drawn as one row below the curves. */
  markers?: readonly ChartMarkers[];
  /** Extends the horizontal axis, to align it with another chart's. */
  lastDay?: number;
  /** Fits the horizontal axis to the measurements, and labels its two ends. */
  edgeLabels?: [string, string];
}

export function TimeSeriesChart({
  quantity,
  series,
  format,
  height: baseHeight,
  targetRange,
  markers = [],
  lastDay = 0,
  edgeLabels,
}: TimeSeriesChartProps): ReactElement {
  const palette = usePalette();
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const [cursorX, setCursorX] = useState<number>();
  const isTemperature = quantity === 'Temperature';
  const formatValue = (value: number): string =>
    (isTemperature ? formatTemperature : formatPercentage)(value, format);

  const markerRows = markers.filter((row) => row.days.length > 0);
  const height = baseHeight + markerRows.length * MARKER_ROW_HEIGHT;
  const bottom = baseHeight - MARGIN.bottom;
  const minDayCount = Math.max(
    MIN_DAY_COUNT,
    lastDay,
    max(markerRows, (row) => max(row.days)) ?? 0,
  );
  const isFitted = edgeLabels !== undefined;
  const geometry = useMemo(() => {
    const area = {
      left: MARGIN.left,
      right: width - MARGIN.right,
      top: MARGIN.top,
      bottom,
    };
    if (!isFitted) {
      return buildChartGeometry(series, area, targetRange, minDayCount);
    }
    const firstDay = min(
      series,
      ({ startedAt, measurements: [first] }) =>
        first && getFractionalDay(startedAt, first.takenAt),
    );
    return buildChartGeometry(series, area, targetRange, 0, firstDay);
  }, [series, width, bottom, targetRange, minDayCount, isFitted]);
  const { area } = geometry;
  const isEmpty = geometry.series.every((item) => item.points.length === 0);

  const inspectGesture = usePanGesture({
    runOnJS: true,
    enabled: !isEmpty,
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    failOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onUpdate: ({ x }) => setCursorX(clampValue(x, area.left, area.right)),
    onFinalize: () => setCursorX(undefined),
  });
  const findInspectedPoint = ({
    points,
  }: PlottedSeries): ChartPoint | undefined =>
    cursorX === undefined
      ? undefined
      : least(points, (point) => Math.abs(point.x - cursorX));
  const tooltipLines = geometry.series.flatMap((item) => {
    const point = findInspectedPoint(item);
    return point
      ? `${formatValue(point.value)} · Day ${getDayIndex(item.startedAt, point.takenAt)} · ${item.name ?? formatClockTime(point.takenAt, format)}`
      : [];
  });

  return (
    <GestureDetector gesture={inspectGesture} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={describeChart(quantity, geometry.series, formatValue)}
        // A screen that is hidden below another one reports a width of 0.
        onLayout={({ nativeEvent }) =>
          setWidth(nativeEvent.layout.width || width)
        }
        style={[styles.chart, { height }]}
      >
        <Svg width={width} height={height}>
          <ChartAxes
            geometry={geometry}
            unit={
              isTemperature
                ? TEMPERATURE_UNITS[format.temperatureUnit]
                : PERCENT_UNIT
            }
            targetRange={targetRange}
            dayLabelY={height - 4}
            edgeLabels={edgeLabels}
          />
          {markerRows.map((row, index) => (
            <Path
              key={index}
              d={buildMarkerPath(
                row,
                geometry.dayScale,
                bottom + (index + 0.7) * MARKER_ROW_HEIGHT,
              )}
              fill={palette[row.color]}
            />
          ))}
          {cursorX !== undefined && (
            <Line
              x1={cursorX}
              x2={cursorX}
              y1={area.top}
              y2={area.bottom}
              stroke={palette.mutedText}
            />
          )}
          {geometry.series.map((item, index) => (
            <ChartCurve
              key={index}
              path={item.path}
              color={item.color}
              dashPattern={item.dashPattern}
              markedPoints={[
                isTemperature ? item.peak : item.points.at(-1),
                findInspectedPoint(item),
              ]}
            />
          ))}
        </Svg>
        {isEmpty && (
          <View
            style={[styles.emptyMessage, { height: area.bottom + area.top }]}
          >
            <Typography
              variant="caption"
              color="mutedText"
            >{`No ${quantity.toLowerCase()} logged`}</Typography>
          </View>
        )}
        {cursorX !== undefined && (
          <ChartTooltip
            lines={tooltipLines}
            side={cursorX > width / 2 ? 'left' : 'right'}
          />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  chart: { alignSelf: 'stretch', overflow: 'hidden' },
  emptyMessage: {
    position: 'absolute',
    left: MARGIN.left,
    right: MARGIN.right,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
