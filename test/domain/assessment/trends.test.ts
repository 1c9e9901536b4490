import { selectTrendGuidance } from '../../../src/domain/assessment/trends';
import { compareEntries } from '../../../src/domain/log/logEntry';
import {
  assessOnDay,
  createCareEvent,
  createReading,
  createTurn,
  getDayTime,
} from '../../helpers/domain/assessment';

const LAST_DAY = 10;

/** Returns one reading a day, ending on `LAST_DAY`. */
function createSeries(field: string, values: number[]) {
  return values.map((value, index) =>
    createReading(LAST_DAY - values.length + 1 + index, { [field]: value }),
  );
}

function listTrends(
  method: string,
  entries,
  { day = LAST_DAY, ...fields } = {},
) {
  return selectTrendGuidance(
    assessOnDay(day, {
      method,
      entries: entries.toSorted(compareEntries),
      ...fields,
    }),
  );
}

const COOLING_SERIES = createSeries('tempC', [64, 61, 58]);
const DRYING_SERIES = createSeries('moisturePct', [50, 46, 42]);

it.each([
  ['hot', 'tempC', [64, 61, 58], 'hotCoolingTrend'],
  ['hot', 'tempC', [56, 60, 63], 'hotWarmingTrend'],
  ['vermi', 'tempC', [20, 22, 24], 'vermiWarmingTrend'],
  ['cold', 'tempC', [7, 4, 2], 'coldCoolingTrend'],
  ['tumbler', 'moisturePct', [50, 46, 42], 'dryingTrend'],
  ['vermi', 'moisturePct', [70, 74, 78], 'vermiWettingTrend'],
  ['johnsonSu', 'moisturePct', [56, 60, 64], 'restingWettingTrend'],
])('warns for %s with %s of %j', (method, field, values, expected) => {
  expect(listTrends(method, createSeries(field, values))).toEqual([expected]);
});

it.each([
  ['two readings', [64, 57]],
  ['a projection that ends on the boundary', [63, 61, 59]],
  ['a rise into range', [30, 45, 58]],
  ['a value that is already out of range', [62, 58, 54]],
  ['a decline that has stopped', [62, 56, 56]],
  ['a rise that has stopped', [58, 64, 64]],
  ['a decline that has reversed', [65, 56, 57]],
])('ignores %s', (_description, values) => {
  expect(listTrends('hot', createSeries('tempC', values))).toEqual([]);
});

it('ignores three readings within one day', () => {
  const entries = COOLING_SERIES.map((reading, index) => ({
    ...reading,
    takenAt: getDayTime(LAST_DAY, index * 8),
  }));
  expect(listTrends('hot', entries)).toEqual([]);
});

it('detects a trend in hourly readings', () => {
  const entries = Array.from({ length: 48 }, (_, hour) => ({
    kind: 'reading',
    takenAt: getDayTime(LAST_DAY - 1, hour),
    tempC: 64 - hour / 8,
  }));
  expect(listTrends('hot', entries)).toEqual(['hotCoolingTrend']);
});

it('ignores the temperature drop after a turn', () => {
  expect(
    listTrends('hot', [...COOLING_SERIES, createTurn(LAST_DAY - 1)]),
  ).toEqual([]);
});

it('ignores a drop until the end of the day after a turn', () => {
  const turn = { kind: 'turn', turnedAt: getDayTime(LAST_DAY - 1, 1) };
  expect(
    listTrends('hot', [...createSeries('tempC', [62, 62, 62, 57]), turn]),
  ).toEqual([]);
});

it('ignores the early heat of a Johnson-Su project', () => {
  expect(listTrends('johnsonSu', createSeries('tempC', [24, 29, 34]))).toEqual(
    [],
  );
});

it('ignores the temperature recovery after a turn', () => {
  const entries = [
    ...createSeries('tempC', [63, 55, 62, 63]),
    createTurn(LAST_DAY - 3),
  ];
  expect(listTrends('hot', entries)).toEqual([]);
});

it('clears a temperature warning after a turn', () => {
  expect(listTrends('hot', [...COOLING_SERIES, createTurn(LAST_DAY)])).toEqual(
    [],
  );
});

it('clears a drying warning after watering', () => {
  expect(
    listTrends('hot', [...DRYING_SERIES, createCareEvent(LAST_DAY, 'watered')]),
  ).toEqual([]);
});

it('expires two days after the latest reading', () => {
  expect(listTrends('hot', COOLING_SERIES, { day: LAST_DAY + 3 })).toEqual([]);
});

it('uses only the readings of the current phase', () => {
  const phaseChangedAt = getDayTime(LAST_DAY, 8);
  expect(
    listTrends('hot', createSeries('moisturePct', [46, 42, 38]), {
      phaseChangedAt,
    }),
  ).toEqual([]);
});

it('leaves the status unchanged', () => {
  expect(assessOnDay(LAST_DAY, { entries: COOLING_SERIES })).toMatchObject({
    status: 'ok',
    guidance: [{ id: 'hotCoolingTrend' }],
  });
});
