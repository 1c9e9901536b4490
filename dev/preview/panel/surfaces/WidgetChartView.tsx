import type { ReactElement } from 'react';
import { buildCurvePath } from '../../../../src/components/charts/chartGeometry';
import { darkPalette } from '../../../../src/theme/palettes';
import type { WidgetChart } from '../../../../src/types/widgetSnapshot';

const WIDTH = 150;
const HEIGHT = 90;

export function WidgetChartView({
  points,
  targetRange,
}: WidgetChart): ReactElement {
  const scaledPoints = points.map(({ x, y }) => ({
    x: x * WIDTH,
    y: (1 - y) * HEIGHT,
  }));
  const lastPoint = scaledPoints.at(-1);
  return (
    <svg aria-hidden width={WIDTH} height={HEIGHT} overflow="visible">
      {targetRange && (
        <rect
          y={(1 - targetRange.upper) * HEIGHT}
          width={WIDTH}
          height={(targetRange.upper - targetRange.lower) * HEIGHT}
          rx={4}
          fill={darkPalette.targetBand}
        />
      )}
      <path
        d={buildCurvePath(scaledPoints)}
        fill="none"
        stroke={darkPalette.primaryAction}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
      <circle
        cx={lastPoint?.x}
        cy={lastPoint?.y}
        r={4}
        fill={darkPalette.primaryAction}
      />
    </svg>
  );
}
