import { planImport } from '../../../src/domain/import/planImport';
import { setPickedCsv } from '../../helpers/domain/csvImport';
import { insertProject, openStores } from '../../helpers/openStores';

export const CSV_TEXT = 'Date,Temp °C\n2027-05-01,55\n2027-05-02,61';

export async function openProject(csvText = CSV_TEXT) {
  const app = await openStores();
  setPickedCsv(app.services, csvText);
  return { ...app, projectId: await insertProject(app.stores) };
}

export async function savePreview({ stores, projectId }, onProgress?) {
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

export async function importFile(app) {
  await app.stores.csvImport.selectFile(app.projectId);
  await savePreview(app);
}

export function undoLatestImport({ importHistory }) {
  return importHistory.undoImport(importHistory.receipts[0]);
}
