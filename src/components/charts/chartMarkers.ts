import type { ColorToken } from '../../theme/palettes';

/** SVG path commands, relative to the marker's centre. */
const MARKER_OUTLINES = {
  triangle: 'm0 -4l4 7h-8z',
  invertedTriangle: 'm0 4l4 -7h-8z',
  diamond: 'm0 -4l4 4l-4 4l-4 -4z',
  square: 'm-3 -3h6v6h-6z',
};

export interface ChartMarkers {
  /** Shown in the legend. */
  label: string;
  /** Positions on the horizontal axis, from `getFractionalDay`. */
  days: readonly number[];
  shape: keyof typeof MARKER_OUTLINES;
  color: ColorToken;
}

/** Returns one path for a row of markers, with at most one per pixel column. */
export function buildMarkerPath(
  { days, shape }: Pick<ChartMarkers, 'days' | 'shape'>,
  getX: (day: number) => number,
  y: number,
): string {
  const columns = new Set(days.map((day) => Math.round(getX(day))));
  return Array.from(columns, (x) => `M${x} ${y}${MARKER_OUTLINES[shape]}`).join(
    '',
  );
}
