import { METRIC_FORMAT } from '../../../dev/fakes/createFakeServices';
import { groupIntoMonths } from '../../../src/domain/processRecord/calendarMonths';
import { formatRecordedTemperature } from '../../../src/domain/processRecord/describeDays';
import { describeRule } from '../../../src/domain/processRecord/describeRule';
import { getProcessRule } from '../../../src/domain/processRecord/processRules';
import { buildRecord, createDailyLog } from '../../helpers/processRecord';

const US_FORMAT = {
  ...METRIC_FORMAT,
  temperatureUnit: 'F',
  isMonthFirst: true,
};

it.each([
  [
    'usda',
    'turned',
    '131–170°F for 15 days, at least 5 turns in that time, from a starting C:N of 25:1 to 40:1.',
  ],
  [
    'usda',
    'static',
    '131–170°F for 3 days, from a starting C:N of 25:1 to 40:1.',
  ],
  [
    'fda',
    'turned',
    '131°F or more for 15 days, at least 5 turns in that time, then curing.',
  ],
  ['fda', 'static', '131°F or more for 3 days in a row, then curing.'],
  [
    'epa',
    'turned',
    '131°F or more for 15 days, at least 5 turns while that hot.',
  ],
  ['epa', 'static', '131°F or more for 3 days.'],
])('describes the %s %s rule', (standard, system, expected) => {
  expect(describeRule(getProcessRule(standard, system), US_FORMAT)).toContain(
    expected,
  );
});

it.each([
  [61.234, '61.2°C'],
  [54.96, '54.96°C'],
  [54.996, '54.996°C'],
  [76.66, '76.66°C'],
])('formats %d °C without crossing a limit', (tempC, expected) => {
  const { temperatureRangeC } = getProcessRule('usda', 'turned');
  expect(
    formatRecordedTemperature(tempC, temperatureRangeC, METRIC_FORMAT),
  ).toBe(expected);
});

it.each([
  ['Monday', 0, METRIC_FORMAT],
  ['Sunday', 1, US_FORMAT],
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
