import { reaction, when } from 'mobx';
import { FAKE_START_TIME } from '../../../dev/fakes/createFakeServices';
import { buildLoggerCsv } from '../../../dev/samples/buildLoggerCsv';
import { listUndoableImports } from '../../../src/domain/import/importReceipt';
import { planImport } from '../../../src/domain/import/planImport';
import { buildUpsert } from '../../../src/storage/RecordWriter';
import { parseLocalTime, setPickedCsv } from '../../helpers/csvImport';
import { restartApp } from '../../helpers/files';
import { insertProject, openStores, TODAY } from '../../helpers/openStores';
import { waitForReconcilers } from '../../helpers/reminders';
import { loadLog } from '../../helpers/storedProject';

const CSV_TEXT = 'Date,Temp °C\n2027-05-01,55\n2027-05-02,61';
/** More pages than one storage call can write. */
const MULTI_WRITE_ROW_COUNT = 41_000;

async function openProject(csvText = CSV_TEXT) {
  const app = await openStores();
  setPickedCsv(app.services, csvText);
  return { ...app, projectId: await insertProject(app.stores) };
}

async function savePreview({ stores, projectId }, onProgress?) {
  const { source, preview } = stores.csvImport.state;
  const { startedAt } = stores.projects.getProject(projectId);
  await stores.csvImport.saveImport(
    source,
    planImport(preview, startedAt, {
      ...stores.csvImport.settings,
      movesStart: true,
    }),
    onProgress,
  );
}

async function importFile(app) {
  await app.stores.csvImport.selectFile(app.projectId);
  await savePreview(app);
}

function undoLatestImport({ importHistory }) {
  return importHistory.undoImport(importHistory.receipts[0]);
}

it('stores all of an import or none of it, whichever write fails', async () => {
  const app = await openProject(
    buildLoggerCsv(MULTI_WRITE_ROW_COUNT, FAKE_START_TIME),
  );
  await app.stores.csvImport.selectFile(app.projectId);
  await waitForReconcilers();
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
  it('moves the start back', async () => {
    const app = await openProject();
    await importFile(app);
    await undoLatestImport(app.stores);
    expect(app.stores.projects.getProject(app.projectId).startedAt).toBe(TODAY);
  });

  it('keeps another reading, and the earlier start that it needs', async () => {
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

describe('on a slow device', () => {
  async function openSlowProject() {
    const app = await openProject(buildLoggerCsv(3000, FAKE_START_TIME));
    let now = FAKE_START_TIME;
    app.services.clock.getCurrentTime = () => (now += 50);
    return app;
  }

  it('reports increasing progress', async () => {
    const { stores, projectId } = await openSlowProject();
    const fractions = [];
    reaction(
      () => stores.csvImport.state.fraction,
      (fraction = 1) => fractions.push(fraction),
    );
    await stores.csvImport.selectFile(projectId);
    expect(fractions.length).toBeGreaterThan(10);
    expect(fractions).toEqual(
      fractions.toSorted((first, second) => first - second),
    );
  });

  it('reports the progress of a save', async () => {
    const app = await openSlowProject();
    await app.stores.csvImport.selectFile(app.projectId);
    const fractions = [];
    await savePreview(app, (fraction) => fractions.push(fraction));
    expect(fractions.some((fraction) => fraction > 0 && fraction < 1)).toBe(
      true,
    );
  });

  it('stops reading when the file is discarded', async () => {
    const {
      stores: { csvImport },
      projectId,
    } = await openSlowProject();
    when(
      () => csvImport.state.status === 'reading',
      () => csvImport.discardFile(),
    );
    await csvImport.selectFile(projectId);
    expect(csvImport.state).toEqual({ status: 'idle' });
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

describe('a corrected file', () => {
  async function importCorrection(conflictResolution) {
    const app = await openProject();
    await importFile(app);
    setPickedCsv(
      app.services,
      'Date,Temp °C,Moisture\n2027-05-01,56,\n2027-05-02,61,50',
    );
    await app.stores.csvImport.selectFile(app.projectId);
    app.stores.csvImport.updateSettings({ conflictResolution });
    await savePreview(app);
    return app;
  }

  async function loadValues({ stores, projectId }) {
    const entries = await loadLog(stores, projectId);
    return entries.map(
      ({ tempC, moisturePct = '-' }) => `${tempC}/${moisturePct}`,
    );
  }

  it.each([
    ['skip', ['55/-', '61/-']],
    ['update', ['56/-', '61/50']],
    ['add', ['55/-', '56/-', '61/-', '61/50']],
  ])(
    'follows the conflict resolution %j',
    async (resolution, expectedValues) => {
      expect(await loadValues(await importCorrection(resolution))).toEqual(
        expectedValues,
      );
    },
  );

  it('restores the previous values on undo after a restart', async () => {
    const { services, projectId } = await importCorrection('update');
    const { stores } = await restartApp(services);
    await stores.importHistory.loadReceipts();
    await undoLatestImport(stores);
    expect(await loadValues({ stores, projectId })).toEqual(['55/-', '61/-']);
  });

  it('keeps a later edit on undo', async () => {
    const app = await importCorrection('update');
    const [reading] = await loadLog(app.stores, app.projectId);
    await app.stores.writer.saveEdits([buildUpsert(reading, { tempC: 57 })]);
    await undoLatestImport(app.stores);
    expect(await loadValues(app)).toEqual(['57/-', '61/-']);
  });
});
