import { HOUR_MS } from '../../../src/domain/calendar';
import { createReading, getDayTime } from '../../helpers/domain/assessment';
import {
  buildRecord,
  createDailyLog,
} from '../../helpers/domain/processRecord';

it('counts nothing in an empty log', () => {
  expect(buildRecord([])).toMatchObject({
    days: [],
    qualifyingDayCount: 0,
    longestRun: undefined,
    gaps: [],
  });
});

it.each([
  ['a low day', 50],
  ['a missing day', null],
])('ends a run at %s', (_name, tempC) => {
  const { longestRun } = buildRecord(
    createDailyLog([60, 60, tempC, 60, 60, 60]),
  );
  expect(longestRun).toMatchObject({
    startDate: '2027-03-04',
    endDate: '2027-03-06',
    dayCount: 3,
  });
});

it('measures 48 hours for three daily readings', () => {
  const { longestRun } = buildRecord(createDailyLog([60, 60, 60]));
  expect(longestRun.elapsedMs).toBe(48 * HOUR_MS);
});

it('measures elapsed time from a logger’s reading at midnight', () => {
  const entries = [0, 6].map((hour) =>
    createReading(0, { tempC: 60, takenAt: getDayTime(0, hour) }),
  );
  expect(buildRecord(entries).longestRun.elapsedMs).toBe(6 * HOUR_MS);
});

it('measures elapsed time across a daylight-saving change', () => {
  const entries = [12, 13, 14].map((day) => createReading(day, { tempC: 60 }));
  expect(buildRecord(entries).longestRun.elapsedMs).toBe(47 * HOUR_MS);
});

it('prefers the longer elapsed time among runs of equal day count', () => {
  const entries = [
    ...createDailyLog([60, 50, 60]),
    createReading(2, { tempC: 60, takenAt: getDayTime(2, 18) }),
  ];
  expect(buildRecord(entries).longestRun.startDate).toBe('2027-03-03');
});

it('prefers the earliest of equal runs', () => {
  const { longestRun } = buildRecord(createDailyLog([60, 50, 60]));
  expect(longestRun.startDate).toBe('2027-03-01');
});

it('joins adjacent missing days into one gap', () => {
  const { gaps } = buildRecord(createDailyLog([60, null, null, 60, null, 40]));
  expect(gaps).toMatchObject([
    { startDate: '2027-03-02', dayCount: 2 },
    { startDate: '2027-03-05', dayCount: 1 },
  ]);
});

describe('turns', () => {
  const entries = createDailyLog([40, 60, 60, 50, 60, 40], [0, 1, 2, 3, 4, 5]);

  it.each(['usda', 'fda'])(
    'counts those from the first to the last qualifying day for %s',
    (standard) => {
      expect(buildRecord(entries, { standard }).countedTurnCount).toBe(4);
    },
  );

  it('counts only those on qualifying days for epa', () => {
    expect(buildRecord(entries, { standard: 'epa' }).countedTurnCount).toBe(3);
  });

  it('counts those of the longest run separately', () => {
    expect(buildRecord(entries).longestRun.turnCount).toBe(2);
  });

  it('counts none without a qualifying day', () => {
    expect(buildRecord(createDailyLog([40, 40], [0, 1])).countedTurnCount).toBe(
      0,
    );
  });
});
