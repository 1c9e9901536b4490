import {
  parseLines,
  parseLocalTime,
  parseWithAnswer,
} from '../../helpers/domain/csvImport';

function buildLines(dateCells: string[]) {
  return ['Date;Temp °C', ...dateCells.map((cell) => `${cell};60`)];
}

function listTimes({ readings }) {
  return readings.map(({ takenAt }) => takenAt);
}

it.each([
  ['2027-05-13', '2027-05-13T00:00'],
  ['20270513', '2027-05-13T00:00'],
  ['2027-05-13T14:30:15.250', '2027-05-13T14:30:15.250'],
  ['13.05.2027 14.30', '2027-05-13T14:30'],
  ['5/13/2027 2:30 PM', '2027-05-13T14:30'],
  ['5/13/27 12:05 a.m.', '2027-05-13T00:05'],
  ['13-May-27 12pm', '2027-05-13T12:00'],
  ['Thursday, May 13th, 2027 at 2:30\u202fPM', '2027-05-13T14:30'],
  ['46520.75', '2027-05-13T18:00'],
  ['2027-05-13 14:30+05:30', '2027-05-13T09:00Z'],
  ['1810218600', '2027-05-13T14:30Z'],
])('reads %s as %s', (cell, expectedTime) => {
  expect(listTimes(parseLines(buildLines([cell])))).toEqual([
    parseLocalTime(expectedTime),
  ]);
});

it('joins separate date, time and AM/PM columns', () => {
  const result = parseLines([
    'Day,Date,Time,AM/PM,Temp °C',
    '1,2027-05-13,2:30,PM,60',
  ]);
  expect(listTimes(result)).toEqual([parseLocalTime('2027-05-13T14:30')]);
});

it('applies an offset in the header', () => {
  const result = parseLines([
    '"Date Time, GMT-07:00","Temp, °F"',
    '05/13/2027 02:30:00 PM,140',
  ]);
  expect(listTimes(result)).toEqual([Date.parse('2027-05-13T21:30Z')]);
});

it('sorts readings oldest first', () => {
  const result = parseLines(
    buildLines(['2027-05-02', '2027-05-03', '2027-05-01']),
  );
  expect(listTimes(result)).toEqual(
    ['2027-05-01', '2027-05-02', '2027-05-03'].map(parseLocalTime),
  );
});

describe('the order of day and month', () => {
  it.each([
    ['Day first', '2027-02-01'],
    ['Month first', '2027-01-02'],
  ])(
    'follows the answer %s if both orders are valid',
    (label, expectedDate) => {
      expect(
        listTimes(parseWithAnswer(buildLines(['01/02/2027']), label)),
      ).toEqual([parseLocalTime(expectedDate)]);
    },
  );

  it('follows a later row that disambiguates it', () => {
    const result = parseLines(buildLines(['01/02/27', '13/02/27']));
    expect(listTimes(result)[0]).toBe(parseLocalTime('2027-02-01'));
  });

  it('is asked if rows contradict each other', () => {
    expect(
      parseLines(buildLines(['13/02/2027', '02/14/2027'])).question.answerLabel,
    ).toBe('Dates');
  });

  it('is asked if a two-digit year could be first', () => {
    const result = parseWithAnswer(
      buildLines(['27-05-13', '27-05-14']),
      'Year first',
    );
    expect(listTimes(result)[0]).toBe(parseLocalTime('2027-05-13'));
  });
});

describe('in the repeated hour of a clock change', () => {
  it.each([
    [
      'a dense log',
      ['01:00', '01:30', '01:00', '01:30'],
      ['05:00', '05:30', '06:00', '06:30'],
    ],
    [
      'an hourly log',
      ['00:00', '01:00', '01:00', '02:00'],
      ['04:00', '05:00', '06:00', '07:00'],
    ],
    [
      'a newest-first log',
      ['01:30', '01:00', '01:30', '01:00'],
      ['05:00', '05:30', '06:00', '06:30'],
    ],
    [
      'a sorted log',
      ['01:00', '01:00', '01:30', '01:30'],
      ['05:00', '05:30', '06:00', '06:30'],
    ],
  ])(
    'the readings of %s stay distinct',
    (_description, localTimes, expectedUtcTimes) => {
      const result = parseLines(
        buildLines(localTimes.map((time) => `2026-11-01 ${time}`)),
      );
      expect(listTimes(result)).toEqual(
        expectedUtcTimes.map((time) => Date.parse(`2026-11-01T${time}Z`)),
      );
    },
  );
});

it.each([
  ['', 'no date'],
  ['2027-02-30', '“2027-02-30” isn’t a date'],
  ['13 May', '“13 May” isn’t a date with a day, month and year'],
  ['2027-05-13 25:00', '“25:00” isn’t a time'],
  ['2027-05-16', 'in the future'],
])('skips the date %j with its reason', (cell, expectedReason) => {
  const { skippedRows } = parseLines(buildLines([cell]), {
    now: parseLocalTime('2027-05-15'),
  });
  expect(skippedRows).toEqual([
    { rowNumber: 2, reason: expect.stringContaining(expectedReason) },
  ]);
});

it.each(['Est. finish', 'EST. FINISH', 'est finish'])(
  'does not read %j above the header as a time zone',
  (text) => {
    const result = parseLines([
      `Start date: 5/13/2027;${text}: July`,
      ...buildLines(['2027-05-13 01:00']),
    ]);
    expect(listTimes(result)).toEqual([parseLocalTime('2027-05-13T01:00')]);
  },
);

it.each(['Time zone: EST', 'time zone: est', 'All times are EST.'])(
  'reads the time zone in %j',
  (text) => {
    expect(
      parseLines([text, ...buildLines(['2027-05-13 01:00'])]).utcOffsetMinutes,
    ).toBe(-300);
  },
);

it.each([
  ['0.25', '06:00'],
  ['0,5', '12:00'],
  ['0.354166667', '08:30'],
])('reads the time %s beside a serial date as %s', (cell, expectedTime) => {
  const result = parseLines(['Date;Time;Temp °C', `46520;${cell};60`]);
  expect(listTimes(result)).toEqual([
    parseLocalTime(`2027-05-13T${expectedTime}`),
  ]);
});
