import fc from 'fast-check';
import { convertToLog } from '../../src/storage/partitions/convertToLog';
import { SortedLog } from '../../src/storage/partitions/SortedLog';
import { getRecordKey } from '../../src/storage/storedRecord';

function buildReading(id: string, takenAt: number) {
  return { kind: 'reading', id, body: { takenAt } };
}

test('equals a new conversion after any inserts, edits and deletions', () => {
  const records = fc.record({
    kind: fc.constantFrom('reading', 'photo'),
    id: fc.nat(12).map(String),
    body: fc.option(fc.record({ takenAt: fc.nat(6) })),
  });
  fc.assert(
    fc.property(fc.array(fc.array(records)), (writes) => {
      const log = new SortedLog([]);
      const recordsByKey = new Map();
      for (const write of writes) {
        for (const record of write) {
          log.putRecord(record);
          recordsByKey.set(getRecordKey(record), record);
        }
        expect(log.listEntries()).toEqual(
          convertToLog([...recordsByKey.values()]),
        );
      }
    }),
    { seed: 20270109, numRuns: 300 },
  );
});

test('keeps the entry object of an unchanged record', () => {
  const log = new SortedLog([buildReading('a', 1)]);
  const [entry] = log.listEntries();
  log.putRecord(buildReading('b', 2));
  expect(log.listEntries()[0]).toBe(entry);
});

test('does not modify an array that it has returned', () => {
  const log = new SortedLog([buildReading('a', 1)]);
  const entries = log.listEntries();
  log.putRecord(buildReading('b', 0));
  log.listEntries();
  expect(entries).toMatchObject([{ id: 'a' }]);
});
