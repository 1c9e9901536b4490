import { FAKE_START_TIME } from '../../dev/fakes/createFakeServices';
import {
  buildReadingInserts,
  loadLog,
  openStoredProject,
} from '../helpers/storedProject';

const READING = { takenAt: FAKE_START_TIME, tempC: 42 };

const listProjectKeys = (storage, projectId) =>
  [...storage.values.keys()].filter((key) => key.includes(projectId));

describe('persistence', () => {
  it('returns the same log after a restart', async () => {
    const { stores, projectId, restartApp } = await openStoredProject(120);
    expect(await loadLog(await restartApp(), projectId)).toEqual(
      await loadLog(stores, projectId),
    );
  });

  it('does not store a failed write with the next successful one', async () => {
    const { stores, storage, projectId, restartApp } =
      await openStoredProject(0);
    storage.remainingWriteCount = 0;
    await expect(stores.logs.addReading(projectId, READING)).rejects.toThrow();
    storage.remainingWriteCount = Infinity;
    await stores.logs.addTurn(projectId);
    expect(await loadLog(await restartApp(), projectId)).toMatchObject([
      { kind: 'turn' },
    ]);
  });

  it.each([0, 3])(
    'hides a multi-call write to a log of %i entries that failed before its last call',
    async (entryCount) => {
      const { stores, storage, projectId, restartApp } =
        await openStoredProject(entryCount);
      storage.remainingWriteCount = 2;
      await expect(
        stores.writer.saveEdits(buildReadingInserts(projectId, 41_000)),
      ).rejects.toThrow();
      expect(await loadLog(await restartApp(), projectId)).toHaveLength(
        entryCount,
      );
    },
  );

  it('stores every one of several concurrent writes', async () => {
    const { stores, projectId, restartApp } = await openStoredProject(0);
    await Promise.all(
      buildReadingInserts(projectId, 60).map((edit) =>
        stores.writer.saveEdits([edit]),
      ),
    );
    expect(await loadLog(await restartApp(), projectId)).toHaveLength(60);
  });
});

describe('large records', () => {
  async function storeLargeRecords() {
    const app = await openStoredProject(0);
    await app.stores.writer.saveEdits(
      buildReadingInserts(app.projectId, 60, { note: '土'.repeat(10_000) }),
    );
    return app;
  }

  it('keeps each stored value below 1 MB', async () => {
    const { storage } = await storeLargeRecords();
    const byteCounts = [...storage.values.values()].map((value) =>
      Buffer.byteLength(value),
    );
    expect(Math.max(...byteCounts)).toBeLessThan(1_000_000);
  });

  it('loses no record when a page is split', async () => {
    const { projectId, restartApp } = await storeLargeRecords();
    expect(await loadLog(await restartApp(), projectId)).toHaveLength(60);
  });
});

describe('cost', () => {
  async function measureTransfer(readingCount: number) {
    const { storage, projectId, restartApp } =
      await openStoredProject(readingCount);
    Object.assign(storage, { readCharacterCount: 0, writtenCharacterCount: 0 });
    await (await restartApp()).logs.addReading(projectId, READING);
    return storage;
  }

  it.each(['readCharacterCount', 'writtenCharacterCount'])(
    'keeps the %s of a launch and a save independent of history',
    async (counter) => {
      const [small, large] = [
        await measureTransfer(20),
        await measureTransfer(5020),
      ];
      expect(large[counter]).toBeLessThan(small[counter] * 1.05);
    },
  );
});

describe('project deletion', () => {
  it('removes the log from storage', async () => {
    const { stores, storage, projectId } = await openStoredProject(120);
    await stores.projects.deleteProject(projectId);
    expect(listProjectKeys(storage, projectId)).toEqual([]);
  });

  it('completes an interrupted removal at the next launch', async () => {
    const { stores, storage, projectId, restartApp } =
      await openStoredProject(120);
    storage.remainingWriteCount = 1;
    await stores.projects.deleteProject(projectId);
    storage.remainingWriteCount = Infinity;
    await restartApp();
    expect(listProjectKeys(storage, projectId)).toEqual([]);
  });

  it('refuses a later write to the project', async () => {
    const { stores, projectId } = await openStoredProject(0);
    await stores.projects.deleteProject(projectId);
    await expect(
      stores.writer.saveEdits(buildReadingInserts(projectId, 1)),
    ).rejects.toThrow('This batch has been deleted.');
  });
});
