import { reaction, when } from 'mobx';
import { FAKE_START_TIME } from '../../../dev/fakes/createFakeServices';
import { buildLoggerCsv } from '../../../dev/samples/buildLoggerCsv';
import { openProject, savePreview } from './importHelpers';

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
