import { TEMPERATURE_UNITS } from '../../../src/domain/format/units';
import { createReading } from '../../helpers/domain/assessment';
import {
  buildRecord,
  createDailyLog,
} from '../../helpers/domain/processRecord';

function listStatuses(entries, options = {}) {
  return buildRecord(entries, options).days.map((day) => day.status);
}

function createTimedReading(localTime: string, tempC: number) {
  return { kind: 'reading', takenAt: new Date(localTime).getTime(), tempC };
}

it.each([
  [130.9, 'below'],
  [131, 'inRange'],
  [170, 'inRange'],
  [170.1, 'above'],
])('classifies %d °F as %s under the USDA rule', (tempF, expected) => {
  const tempC = TEMPERATURE_UNITS.F.convertToStored(tempF);
  expect(listStatuses(createDailyLog([tempC]))).toEqual([expected]);
});

it.each(['fda', 'epa'])(
  'accepts 55 °C and has no upper limit for %s',
  (standard) => {
    expect(listStatuses(createDailyLog([54.9, 55, 90]), { standard })).toEqual([
      'below',
      'inRange',
      'inRange',
    ]);
  },
);

it('disqualifies a day with one reading out of range', () => {
  const entries = [
    createTimedReading('2027-03-01T08:00', 60),
    createTimedReading('2027-03-01T12:00', 54),
    createTimedReading('2027-03-01T18:00', 62),
  ];
  expect(listStatuses(entries)).toEqual(['below']);
});

it.each([
  [[54, 64, 66], 'below'],
  [[60, 64, 77], 'above'],
  [[54, 64, 77], 'belowAndAbove'],
  [[55, 64, 76], 'inRange'],
])(
  'classifies the probe points %j as %s, whatever their mean',
  (points, expected) => {
    expect(listStatuses(createDailyLog([points]))).toEqual([expected]);
  },
);

it('does not interpolate a day without a reading', () => {
  expect(listStatuses(createDailyLog([60, null, 60]))).toEqual([
    'inRange',
    'missing',
    'inRange',
  ]);
});

it('treats a day with only a moisture reading as missing', () => {
  const entries = [
    createReading(0, { tempC: 60 }),
    createReading(1, { moisturePct: 50 }),
    createReading(2, { tempC: 60 }),
  ];
  expect(listStatuses(entries)[1]).toBe('missing');
});

it('treats a day with only a turn as missing', () => {
  expect(listStatuses(createDailyLog([60], [1]))).toEqual([
    'inRange',
    'missing',
  ]);
});

it.each([
  ['a 24-hour', '2027-03-01', '2027-03-02'],
  ['a 23-hour', '2027-03-14', '2027-03-15'],
  ['a 25-hour', '2027-11-07', '2027-11-08'],
])('ends %s day at local midnight', (_name, date, nextDate) => {
  const entries = [
    createTimedReading(`${date}T00:00`, 60),
    createTimedReading(`${date}T23:59`, 50),
    createTimedReading(`${nextDate}T00:00`, 60),
  ];
  expect(listStatuses(entries)).toEqual(['below', 'inRange']);
});
