import { FAKE_START_TIME } from '../../../dev/fakes/createFakeServices';
import { buildLoggerCsv } from '../../../dev/samples/buildLoggerCsv';
import { listUndoableImports } from '../../../src/domain/import/importReceipt';
import { parseLocalTime, setPickedCsv } from '../../helpers/domain/csvImport';
import { restartApp } from '../../helpers/files';
import { insertProject, TODAY } from '../../helpers/openStores';
import { loadLog } from '../../helpers/storedProject';
import { waitForIdle } from '../../helpers/syncDevices';
import {
  CSV_TEXT,
  importFile,
  openProject,
  savePreview,
  undoLatestImport,
} from './importHelpers';

/** More pages than one storage call can write. */
const MULTI_WRITE_ROW_COUNT = 41_000;

it('stores all of an import or none of it, whichever write fails', async () => {
  const app = await openProject(
    buildLoggerCsv(MULTI_WRITE_ROW_COUNT, FAKE_START_TIME),
  );
  await app.stores.csvImport.selectFile(app.projectId);
  await waitForIdle();
  const outcomes = [];
  while (outcomes.at(-1)?.status !== 'fulfilled') {
    app.services.storage.remainingWriteCount = outcomes.length;
    const [{ status }] = await Promise.allSettled([savePreview(app)]);
    const { stores } = await restartApp(app.services);
    await stores.importHistory.loadReceipts();
    const entries = await loadLog(stores, app.projectId);
    outcomes.push({
      status,
      readingCount: entries.length,
      startedAt: stores.projects.getProject(app.projectId).startedAt,
      undoableCount: listUndoableImports(stores.importHistory.receipts, entries)
        .length,
    });
  }
  const failure = {
    status: 'rejected',
    readingCount: 0,
    startedAt: TODAY,
    undoableCount: 0,
  };
  expect(outcomes).toEqual([
    ...Array(4).fill(failure),
    {
      status: 'fulfilled',
      readingCount: MULTI_WRITE_ROW_COUNT,
      startedAt: '2027-04-16',
      undoableCount: 1,
    },
  ]);
});

it('adds only the new rows of a longer file, even if they equal earlier rows', async () => {
  const app = await openProject();
  await importFile(app);
  setPickedCsv(app.services, `${CSV_TEXT}\n2027-05-02,61`);
  await importFile(app);
  const entries = await loadLog(app.stores, app.projectId);
  expect(entries.map(({ tempC }) => tempC)).toEqual([55, 61, 61]);
});

it('leaves no copy of the file', async () => {
  const app = await openProject();
  await importFile(app);
  expect(app.services.fileStore.listFilePaths()).toEqual([]);
});

it('removes the receipts with all data', async () => {
  const app = await openProject();
  await importFile(app);
  await app.stores.database.repository.eraseAllRecords();
  await app.stores.importHistory.loadReceipts();
  expect(app.stores.importHistory.receipts).toEqual([]);
});

describe('undo', () => {
  it('restores startedAt', async () => {
    const app = await openProject();
    await importFile(app);
    await undoLatestImport(app.stores);
    expect(app.stores.projects.getProject(app.projectId).startedAt).toBe(TODAY);
  });

  it('keeps another reading, and the earlier startedAt that it requires', async () => {
    const { stores, projectId } = await openProject();
    await importFile({ stores, projectId });
    await stores.logs.addReading(projectId, {
      takenAt: parseLocalTime('2027-05-03'),
      tempC: 63,
    });
    await undoLatestImport(stores);
    expect(await loadLog(stores, projectId)).toMatchObject([{ tempC: 63 }]);
    expect(stores.projects.getProject(projectId).startedAt).toBe('2027-05-01');
  });
});

describe('a file with a turn column', () => {
  const csvText = 'Date,Temp °C,Turned?\n2027-05-01,55,Y\n2027-05-02,61,';

  async function countTurns({ stores, projectId }) {
    const entries = await loadLog(stores, projectId);
    return entries.filter(({ kind }) => kind === 'turn').length;
  }

  it('logs each turn once if it is imported twice', async () => {
    const app = await openProject(csvText);
    await importFile(app);
    await importFile(app);
    expect(await countTurns(app)).toBe(1);
  });

  it('leaves no turn after undo', async () => {
    const app = await openProject(csvText);
    await importFile(app);
    await undoLatestImport(app.stores);
    expect(await countTurns(app)).toBe(0);
  });

  it('logs no turn for a method that is never turned', async () => {
    const { stores } = await openProject(csvText);
    const projectId = await insertProject(stores, { method: 'vermi' });
    await importFile({ stores, projectId });
    expect(await countTurns({ stores, projectId })).toBe(0);
  });
});
