import { parseLines, parseLocalTime } from '../../helpers/domain/csvImport';

const takenAt = parseLocalTime('2027-05-01');

describe('a column named for a value and for notes', () => {
  it.each([
    ['Temp F / notes', '140', { tempC: 60 }],
    ['Observation (°C)', '60', { tempC: 60 }],
    ['Moisture / comments', '55%', { moisturePct: 55 }],
  ])('reads a number under %j as a value', (name, cell, expectedValues) => {
    expect(parseLines([`Date,${name}`, `2027-05-01,${cell}`]).readings).toEqual(
      [{ takenAt, ...expectedValues }],
    );
  });

  it.each(['Temp F / notes', 'Moisture / comments'])(
    'reads text under %j as a note',
    (name) => {
      const { readings } = parseLines([
        `Date,${name}`,
        '2027-05-01,Built',
        '2027-05-02,Covered',
        '2027-05-03,55',
      ]);
      expect(readings[0]).toEqual({ takenAt, note: 'Built' });
    },
  );

  it('skips a cell with both a number and text, with the reason', () => {
    expect(
      parseLines(['Date,Temp F / notes', '2027-05-01,142 turned']).skippedRows,
    ).toEqual([
      {
        rowNumber: 2,
        reason: 'The temperature “142 turned” isn’t a plain number.',
      },
    ]);
  });

  it('holds only notes if no cell starts with a number', () => {
    expect(
      parseLines(['Date,Temp °C,Temp notes', '2027-05-01,60,Probe 2']).readings,
    ).toEqual([{ takenAt, tempC: 60, note: 'Probe 2' }]);
  });

  it('holds only notes if it is not the selected temperature column', () => {
    const { readings } = parseLines(
      ['Date,Temp F / notes', '2027-05-01,3 probes'],
      {
        temperatureColumnIndexes: [],
      },
    );
    expect(readings).toEqual([{ takenAt, note: '3 probes' }]);
  });
});

describe('a column named for a value and for a date or time', () => {
  it.each(['Date temp taken', 'Observation date', 'Moisture test date'])(
    'is the date column if %j holds dates',
    (name) => {
      expect(parseLines([`${name},Temp °C`, '2027-05-01,60']).readings).toEqual(
        [{ takenAt, tempC: 60 }],
      );
    },
  );

  it('is the time column if it holds times', () => {
    expect(
      parseLines(['Date,Time temp taken,Temp °C', '2027-05-01,8:30,60'])
        .readings,
    ).toEqual([{ takenAt: parseLocalTime('2027-05-01T08:30'), tempC: 60 }]);
  });

  it('is the temperature column if it holds numbers', () => {
    expect(
      parseLines(['Date,Temp F at that time', '2027-05-01,140']).readings,
    ).toEqual([{ takenAt, tempC: 60 }]);
  });
});
