import { METRIC_FORMAT } from '../../../dev/fakes/createFakeServices';
import { HOUR_MS } from '../../../src/domain/calendar';
import {
  describeForecast,
  describeRainfall,
} from '../../../src/domain/weather/describeForecast';
import {
  findForecastCell,
  getFreshness,
} from '../../../src/domain/weather/forecast';

const OUTDOOR_PROJECT = {
  isOutdoor: true,
  phase: 'active',
  lat: 51.4645,
  lon: -2.5879,
};

describe('findForecastCell', () => {
  it('rounds the coordinates to 0.1°', () => {
    expect(findForecastCell(OUTDOOR_PROJECT)).toMatchObject({
      lat: 51.5,
      lon: -2.6,
    });
  });

  it.each([-0.04, 0, 0.04])('puts longitude %d in the zero cell', (lon) => {
    expect(findForecastCell({ ...OUTDOOR_PROJECT, lon }).key).toBe('51.5,0');
  });

  it.each([
    ['is indoors', { isOutdoor: false }],
    ['is finished', { phase: 'finished' }],
    ['has no coordinates', { lat: undefined, lon: undefined }],
  ])('returns undefined if the project %s', (_description, fields) => {
    expect(findForecastCell({ ...OUTDOOR_PROJECT, ...fields })).toBeUndefined();
  });
});

describe('getFreshness', () => {
  it.each([
    [3 * HOUR_MS - 1, 'fresh'],
    [3 * HOUR_MS, 'stale'],
    [24 * HOUR_MS - 1, 'stale'],
    [24 * HOUR_MS, 'expired'],
    [-24 * HOUR_MS, 'expired'],
  ])('at an age of %d ms returns %s', (ageMs, expected) => {
    expect(getFreshness({ fetchedAt: 0 }, ageMs)).toBe(expected);
  });
});

describe('describeRainfall', () => {
  it.each([
    [15, 'metric', '15 mm of rain'],
    [10.4, 'metric', '10.4 mm of rain'],
    [15, 'us', '0.59 in of rain'],
    [0.1, 'us', 'No rain'],
  ])('describes %d mm in %s units as "%s"', (rainMm, unitSystem, expected) => {
    expect(describeRainfall(rainMm, { ...METRIC_FORMAT, unitSystem })).toBe(
      expected,
    );
  });
});

describe('describeForecast', () => {
  const snapshot = {
    fetchedAt: new Date(2026, 4, 10, 10, 30).getTime(),
    rainNext24hMm: 0,
    minTempNext24hC: 0,
    maxTempNext24hC: 10,
  };

  it.each([
    [3, 'No rain by 10:30 tomorrow'],
    [23, 'No rain by 10:30 today'],
  ])('names the end of the period after %d hours', (hourCount, expected) => {
    const now = snapshot.fetchedAt + hourCount * HOUR_MS;
    expect(describeForecast(snapshot, now, METRIC_FORMAT)).toContain(expected);
  });

  it('converts the temperatures to the user’s unit', () => {
    expect(
      describeForecast(snapshot, snapshot.fetchedAt, {
        ...METRIC_FORMAT,
        temperatureUnit: 'F',
      }),
    ).toMatch(/^No rain in the next 24 hours\s·\s32°\sto\s50°$/);
  });
});
