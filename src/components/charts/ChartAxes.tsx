import { ticks } from 'd3-array';
import type { ReactElement } from 'react';
import { G, Line, Rect, Text as SvgText } from 'react-native-svg';
import type { DisplayUnit } from '../../domain/format/units';
import { usePalette } from '../../theme/ThemeContext';
import { CHART_LABEL_FONT_SIZE } from '../../theme/typeScale';
import type { ValueRange } from '../../types/compost';
import type { ChartGeometry } from './chartGeometry';

const VALUE_TICK_SPACING = 36;
const DAY_TICK_SPACING = 72;
const LABEL_GAP = 6;

interface ChartAxesProps {
  geometry: ChartGeometry;
  unit: DisplayUnit;
  targetRange?: ValueRange;
  dayLabelY: number;
  /** Replace the day labels. */
  edgeLabels?: [string, string];
}

/** The target band, grid lines and labels behind a chart's curves. */
export function ChartAxes({
  geometry,
  unit,
  targetRange,
  dayLabelY,
  edgeLabels,
}: ChartAxesProps): ReactElement {
  const palette = usePalette();
  const { area, dayScale, valueScale } = geometry;
  // Ticks are chosen in the display unit, so that they are round numbers.
  const [minValue = 0, maxValue = 0] = valueScale
    .domain()
    .map((value) => unit.convertToDisplay(value));
  const hasValueDomain =
    targetRange !== undefined ||
    geometry.series.some(({ points }) => points.length > 0);
  const valueTickCount = Math.max(
    2,
    (area.bottom - area.top) / VALUE_TICK_SPACING,
  );
  const valueTicks = hasValueDomain
    ? ticks(minValue, maxValue, valueTickCount).filter(Number.isInteger)
    : [];
  const dayTicks = edgeLabels
    ? []
    : dayScale
        .ticks((area.right - area.left) / DAY_TICK_SPACING)
        .filter(Number.isInteger);
  const labelProps = {
    fill: palette.mutedText,
    fontSize: CHART_LABEL_FONT_SIZE,
  };

  return (
    <G>
      {targetRange && (
        <Rect
          x={area.left}
          y={valueScale(targetRange.max)}
          width={area.right - area.left}
          height={valueScale(targetRange.min) - valueScale(targetRange.max)}
          rx={4}
          fill={palette.targetBand}
        />
      )}
      {valueTicks.map((tick) => {
        const y = valueScale(unit.convertToStored(tick));
        return (
          <G key={tick}>
            <Line
              x1={area.left}
              x2={area.right}
              y1={y}
              y2={y}
              stroke={palette.cardBorder}
              strokeDasharray="2 4"
            />
            <SvgText
              {...labelProps}
              x={area.left - LABEL_GAP}
              y={y + CHART_LABEL_FONT_SIZE / 3}
              textAnchor="end"
            >
              {`${tick}${unit.symbol.charAt(0)}`}
            </SvgText>
          </G>
        );
      })}
      {edgeLabels?.map((label, index) => (
        <SvgText
          {...labelProps}
          key={index}
          x={index === 0 ? area.left : area.right}
          y={dayLabelY}
          textAnchor={index === 0 ? 'start' : 'end'}
        >
          {label}
        </SvgText>
      ))}
      {dayTicks.map((day) => (
        <SvgText
          {...labelProps}
          key={day}
          x={dayScale(day)}
          y={dayLabelY}
          textAnchor={day === 0 ? 'start' : 'middle'}
        >
          {day === 0 ? 'Day 0' : String(day)}
        </SvgText>
      ))}
    </G>
  );
}
