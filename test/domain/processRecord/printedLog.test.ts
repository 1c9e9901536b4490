import { range } from 'd3-array';
import {
  MAX_PRINTED_ENTRY_COUNT,
  selectPrintedLog,
} from '../../../src/domain/processRecord/printedLog';
import {
  createReading,
  createTurn,
  getDayTime,
} from '../../helpers/domain/assessment';
import { buildRecord } from '../../helpers/domain/processRecord';

function createLoggerReadings(count: number, fields = {}) {
  return range(count).map((index) =>
    createReading(0, {
      takenAt: getDayTime(0) + index,
      tempC: 50 + index / 1000,
      ...fields,
    }),
  );
}

function buildPrintedLog(entries) {
  return selectPrintedLog(entries, buildRecord(entries).days);
}

it('prints a log at the limit in full', () => {
  const entries = createLoggerReadings(MAX_PRINTED_ENTRY_COUNT);
  expect(buildPrintedLog(entries).entries).toBe(entries);
});

it('keeps the lowest and highest reading of a day above the limit', () => {
  const entries = createLoggerReadings(MAX_PRINTED_ENTRY_COUNT + 1);
  expect(buildPrintedLog(entries).entries).toEqual([
    entries[0],
    entries.at(-1),
  ]);
});

it('keeps turns and notes above the limit', () => {
  const expected = [createReading(1, { note: 'Watered' }), createTurn(1)];
  const entries = [
    ...createLoggerReadings(MAX_PRINTED_ENTRY_COUNT),
    ...expected,
  ];
  expect(buildPrintedLog(entries).entries.slice(2)).toEqual(expected);
});

it('lists no entries if the shortened log also exceeds the limit', () => {
  const entries = createLoggerReadings(MAX_PRINTED_ENTRY_COUNT + 1, {
    note: 'Logged',
  });
  expect(buildPrintedLog(entries)).toMatchObject({
    coverage: 'tooLong',
    entries: [],
  });
});
