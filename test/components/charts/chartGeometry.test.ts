import { range } from 'd3-array';
import { buildChartGeometry } from '../../../src/components/charts/chartGeometry';
import { getStartOfDay, MINUTE_MS } from '../../../src/domain/calendar';

const PLOT_AREA = { left: 0, right: 300, top: 0, bottom: 160 };
const START_DATE = '2027-03-01';
const START_TIME = getStartOfDay(START_DATE);
const LOGGER_SERIES = {
  startedAt: START_DATE,
  measurements: range(20_000).map((index) => ({
    takenAt: START_TIME + index * MINUTE_MS,
    value: index === 12_345 ? 78 : 50 + (index % 7),
  })),
};

function plotSeries(seriesCount: number) {
  const series = range(seriesCount).map(() => LOGGER_SERIES);
  return buildChartGeometry(series, PLOT_AREA, undefined, 0).series;
}

describe.each([1, 4])(
  'a chart of %i series with 20,000 values each',
  (seriesCount) => {
    it('draws at most 250 points', () => {
      const points = plotSeries(seriesCount).flatMap((series) => series.points);

      expect(points.length).toBeLessThanOrEqual(250);
    });

    it('keeps the peak', () => {
      expect(plotSeries(seriesCount)[0].peak.value).toBe(78);
    });
  },
);
