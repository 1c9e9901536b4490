import { range } from 'd3-array';
import fc from 'fast-check';
import { summarizeLog } from '../../src/domain/log/logSummary';
import { convertToLog } from '../../src/storage/partitions/convertToLog';
import { openStoredProject } from '../helpers/storedProject';

const STORED_RECORD_COUNT = 220;
const MAX_ID = 3 * STORED_RECORD_COUNT;

function buildReading({ id, takenAt, syncState }, projectId: string) {
  return {
    kind: 'reading',
    id: String(id).padStart(3, '0'),
    projectId,
    updatedAt: 1,
    deleted: takenAt === null,
    body: takenAt === null ? null : { takenAt, tempC: id % 70 },
    syncState,
  };
}

/** The stored ids are even, so a write can replace, insert or append. */
const STORED_READINGS = range(STORED_RECORD_COUNT).map((index) => ({
  id: 2 * index,
  takenAt: index,
  syncState: 'synced',
}));

const transactionsArbitrary = fc.array(
  fc.uniqueArray(
    fc.record({
      id: fc.nat(MAX_ID),
      takenAt: fc.option(fc.nat(2000)),
      syncState: fc.constantFrom('pending', 'synced'),
    }),
    { selector: ({ id }) => id, maxLength: 3 },
  ),
);

/** Restarts after each transaction, so that the next finds no page loaded. */
async function writeTransactions(transactions) {
  const { projectId, restartApp } = await openStoredProject(0);
  const recordsById = new Map();
  let stores = await restartApp();
  for (const writes of [STORED_READINGS, ...transactions]) {
    const records = writes.map((write) => buildReading(write, projectId));
    await stores.database.repository.writeRecords(
      'sync',
      records,
      (record) => record,
    );
    records.forEach((record) => recordsById.set(record.id, record));
    stores = await restartApp();
  }
  return { stores, projectId, expectedRecords: [...recordsById.values()] };
}

function assertProperty(checkResult) {
  return fc.assert(
    fc.asyncProperty(transactionsArbitrary, async (transactions) =>
      checkResult(await writeTransactions(transactions)),
    ),
    { seed: 20270109, numRuns: 30 },
  );
}

describe('after any writes to a partly loaded log', () => {
  test('each record is stored once, in its latest version', () =>
    assertProperty(async ({ stores, projectId, expectedRecords }) => {
      expect(await stores.database.repository.loadRecords(projectId)).toEqual(
        expectedRecords,
      );
    }));

  test('every pending record is found', () =>
    assertProperty(async ({ stores, projectId, expectedRecords }) => {
      const { repository } = stores.database;
      expect(
        await repository.loadPendingRecords(projectId, 'syncState'),
      ).toEqual(
        expectedRecords.filter(({ syncState }) => syncState === 'pending'),
      );
    }));

  test('the summary equals a summary of all records', () =>
    assertProperty(({ stores, projectId, expectedRecords }) => {
      expect(stores.catalog.getSummary(projectId)).toEqual(
        summarizeLog(convertToLog(expectedRecords)),
      );
    }));
});
