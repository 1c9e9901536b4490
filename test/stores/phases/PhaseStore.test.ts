import { FAKE_START_TIME } from '../../../dev/fakes/createFakeServices';
import { DAY_MS } from '../../../src/domain/calendar';
import { saveHarvest, startCuring } from '../../helpers/harvest';
import { loadLog, openStoredProject } from '../../helpers/storedProject';

const READING_COUNT = 10;

async function openPinnedCuringProject() {
  const app = await openStoredProject(READING_COUNT);
  await startCuring(app.stores, app.projectId, 28);
  await app.stores.preferences.saveSetting('pinnedProjectId', app.projectId);
  return app;
}

describe('changePhase', () => {
  it('refuses a second change', async () => {
    const { stores, projectId } = await openPinnedCuringProject();

    await expect(startCuring(stores, projectId)).rejects.toThrow(
      'already moved to Curing',
    );
  });

  it('cannot be undone after the harvest', async () => {
    const { stores, projectId } = await openStoredProject(READING_COUNT);
    const undoChange = await startCuring(stores, projectId);
    await saveHarvest(stores, projectId);

    await expect(undoChange()).rejects.toThrow('This batch is finished');
  });

  it('cannot be undone after more than 24 hours', async () => {
    const { stores, projectId } = await openPinnedCuringProject();
    stores.services.clock.advanceTime(DAY_MS + 1);

    await expect(stores.phases.undoPhaseChange(projectId)).rejects.toThrow(
      'only be undone for 24 hours',
    );
  });

  it('ignores the edited length of an undone change', async () => {
    const { stores, projectId } = await openPinnedCuringProject();
    await stores.phases.changePlannedLength(projectId, 60);
    await stores.phases.undoPhaseChange(projectId);
    stores.services.clock.advanceTime(DAY_MS);
    await startCuring(stores, projectId, 14);

    expect(stores.projects.getProject(projectId).plannedDays).toBe(14);
  });
});

describe('harvestProject', () => {
  it('unpins the project', async () => {
    const { stores, projectId } = await openPinnedCuringProject();
    await saveHarvest(stores, projectId);

    expect(stores.projects.getProject(projectId).pinned).toBe(false);
  });

  it('leaves another project pinned', async () => {
    const { stores, projectId } = await openStoredProject(READING_COUNT);
    await stores.preferences.saveSetting('pinnedProjectId', 'other-project');
    await saveHarvest(stores, projectId);

    expect(stores.preferences.settings.pinnedProjectId).toBe('other-project');
  });

  it('refuses a finished project', async () => {
    const { stores, projectId } = await openStoredProject(READING_COUNT);
    await saveHarvest(stores, projectId);

    await expect(saveHarvest(stores, projectId)).rejects.toThrow(
      'already moved to Finished',
    );
  });

  it('keeps nothing of an undone harvest', async () => {
    const { stores, projectId } = await openStoredProject(READING_COUNT);
    await saveHarvest(stores, projectId, { note: 'Wrong batch' });
    await stores.phases.undoHarvest(projectId);
    await saveHarvest(stores, projectId, { yieldAmount: 35 });

    const { harvest } = stores.projects.getProject(projectId);
    expect([harvest.yieldAmount, harvest.note]).toEqual([35, undefined]);
  });

  it('is stored whole or not at all, whichever write fails before a restart', async () => {
    const writeLimit = 100;
    const reference = await openPinnedCuringProject();
    reference.storage.remainingWriteCount = writeLimit;
    await saveHarvest(reference.stores, reference.projectId);
    const writeCount = writeLimit - reference.storage.remainingWriteCount;
    expect(writeCount).toBeGreaterThan(0);

    for (let failureIndex = 0; failureIndex <= writeCount; failureIndex += 1) {
      const { stores, storage, projectId, restartApp } =
        await openPinnedCuringProject();
      storage.remainingWriteCount = failureIndex;
      const [{ status }] = await Promise.allSettled([
        saveHarvest(stores, projectId),
      ]);
      storage.remainingWriteCount = Infinity;
      const restarted = await restartApp();

      expect(restarted.projects.getProject(projectId)).toMatchObject(
        status === 'fulfilled'
          ? { phase: 'finished', pinned: false }
          : { phase: 'curing', pinned: true },
      );
      expect(await loadLog(restarted, projectId)).toHaveLength(READING_COUNT);
    }
  });
});

describe('undoHarvest', () => {
  it('restores the previous phase and its planned length after 24 hours', async () => {
    const { stores, projectId } = await openPinnedCuringProject();
    await saveHarvest(stores, projectId);
    stores.services.clock.advanceTime(DAY_MS);
    await stores.phases.undoHarvest(projectId);

    expect(stores.projects.getProject(projectId)).toMatchObject({
      phase: 'curing',
      plannedDays: 28,
    });
  });

  it('is refused after more than 24 hours', async () => {
    const { stores, projectId } = await openPinnedCuringProject();
    await saveHarvest(stores, projectId);
    stores.services.clock.advanceTime(DAY_MS + 1);

    await expect(stores.phases.undoHarvest(projectId)).rejects.toThrow(
      'only be undone for 24 hours',
    );
  });

  it('counts from when a backdated harvest was entered', async () => {
    const { stores, projectId } = await openStoredProject(READING_COUNT);
    await saveHarvest(stores, projectId, {
      harvestedAt: FAKE_START_TIME - 2 * DAY_MS,
    });
    await stores.phases.undoHarvest(projectId);

    expect(stores.projects.getProject(projectId).phase).toBe('active');
  });
});
