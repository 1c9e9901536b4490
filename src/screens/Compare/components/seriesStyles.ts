import type { ChartSeries } from '../../../components/charts/chartGeometry';

type SeriesStyle = Pick<ChartSeries, 'color' | 'dashPattern'>;

const SERIES_STYLES: SeriesStyle[] = [
  { color: 'hot' },
  { color: 'tumbler', dashPattern: '7 5' },
  { color: 'bokashi', dashPattern: '1 5' },
  { color: 'cold', dashPattern: '9 5 1 5' },
];

/** Returns the line style of the compared project at `index`. */
export function getSeriesStyle(index: number): SeriesStyle {
  const style = SERIES_STYLES[index];
  if (!style) {
    throw new RangeError(
      `index must be below ${SERIES_STYLES.length}, received ${index}`,
    );
  }
  return style;
}
