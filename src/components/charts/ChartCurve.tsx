import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import type { ColorToken } from '../../theme/palettes';
import { usePalette } from '../../theme/ThemeContext';

interface ChartCurveProps {
  path: string;
  color: ColorToken;
  dashPattern?: string;
  /** Points to mark with a dot. Undefined elements are skipped. */
  markedPoints: ({ x: number; y: number } | undefined)[];
}

export function ChartCurve({
  path,
  color,
  dashPattern,
  markedPoints,
}: ChartCurveProps): ReactElement {
  const palette = usePalette();
  return (
    <G>
      <Path
        d={path}
        fill="none"
        stroke={palette[color]}
        strokeWidth={2.25}
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeDasharray={dashPattern}
      />
      {markedPoints.map(
        (point, index) =>
          point && (
            <Circle
              key={index}
              cx={point.x}
              cy={point.y}
              r={4.5}
              fill={palette[color]}
              stroke={palette.cardSurface}
              strokeWidth={1.5}
            />
          ),
      )}
    </G>
  );
}
