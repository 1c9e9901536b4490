import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { usePalette } from '../../theme/ThemeContext';
import type { Measurement, ValueRange } from '../../types/compost';
import { ChartCurve } from './ChartCurve';
import { buildCurvePath, getValueDomain } from './chartGeometry';

const WIDTH = 58;
const HEIGHT = 34;
const PADDING = 5;

interface SparklineProps {
  temperatures: readonly Measurement[];
  targetRange?: ValueRange;
}

/** Decorative. Renders nothing for fewer than two measurements. */
export function Sparkline({
  temperatures,
  targetRange,
}: SparklineProps): ReactElement | null {
  const palette = usePalette();
  const first = temperatures[0];
  const last = temperatures.at(-1);
  if (!first || !last || first === last) {
    return null;
  }
  const values = temperatures.map((temperature) => temperature.value);
  const timeScale = scaleLinear(
    [first.takenAt, last.takenAt],
    [PADDING / 2, WIDTH - PADDING],
  );
  const valueScale = scaleLinear(getValueDomain(values, targetRange), [
    HEIGHT - PADDING,
    PADDING,
  ]);
  const points = temperatures.map(({ takenAt, value }) => ({
    x: timeScale(takenAt),
    y: valueScale(value),
  }));
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        {targetRange && (
          <Rect
            y={valueScale(targetRange.max)}
            width={WIDTH}
            height={valueScale(targetRange.min) - valueScale(targetRange.max)}
            rx={3}
            fill={palette.targetBand}
          />
        )}
        <ChartCurve
          path={buildCurvePath(points)}
          color="primaryAction"
          markedPoints={[points.at(-1)]}
        />
      </Svg>
    </View>
  );
}
