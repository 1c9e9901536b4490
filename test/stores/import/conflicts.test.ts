import { buildUpsert } from '../../../src/storage/RecordWriter';
import { setPickedCsv } from '../../helpers/domain/csvImport';
import { restartApp } from '../../helpers/files';
import { loadLog } from '../../helpers/storedProject';
import {
  importFile,
  openProject,
  savePreview,
  undoLatestImport,
} from './importHelpers';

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
