import { METRIC_FORMAT } from '../../../dev/fakes/createFakeServices';
import { groupIntoMonths } from '../../../src/domain/processRecord/calendarMonths';
import {
  buildRecord,
  createDailyLog,
} from '../../helpers/domain/processRecord';

it.each([
  ['Monday', 0, METRIC_FORMAT],
  ['Sunday', 1, { ...METRIC_FORMAT, isMonthFirst: true }],
])(
  'in a week that starts on %s, a Monday has column index %d',
  (_name, expected, format) => {
    const { days } = buildRecord(createDailyLog([60]));
    expect(groupIntoMonths(days, format)[0].weeks[0].indexOf(days[0])).toBe(
      expected,
    );
  },
);

it('splits the days by calendar month', () => {
  const { days } = buildRecord(createDailyLog(Array(33).fill(60)));
  const dayCounts = groupIntoMonths(days, METRIC_FORMAT).map(
    ({ title, weeks }) => [title, weeks.flat().filter(Boolean).length],
  );
  expect(dayCounts).toEqual([
    ['March 2027', 31],
    ['April 2027', 2],
  ]);
});
