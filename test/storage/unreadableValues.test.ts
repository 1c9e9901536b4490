import { loadLog, openStoredProject } from '../helpers/storedProject';

describe.each(['{"truncated', '42', '[null]'])(
  'a log page that contains %s',
  (text) => {
    async function openDamagedLog() {
      const { storage, projectId, restartApp } = await openStoredProject(60);
      storage.values.set(`page/${projectId}/1`, text);
      const stores = await restartApp();
      return { stores, projectId, entries: await loadLog(stores, projectId) };
    }

    it('leaves the other pages readable', async () => {
      expect((await openDamagedLog()).entries).toHaveLength(50);
    });

    it('is reported once', async () => {
      expect(
        (await openDamagedLog()).stores.database.unreadableValueCount,
      ).toBe(1);
    });

    it('remains in the quarantine after a later save', async () => {
      const { stores, projectId } = await openDamagedLog();
      await stores.logs.addTurn(projectId);
      expect(
        Object.values(await stores.database.storage.readQuarantine()),
      ).toEqual([text]);
    });
  },
);

describe('a missing header', () => {
  it('of a log hides no entry', async () => {
    const { storage, projectId, restartApp } = await openStoredProject(120);
    storage.values.delete(`header/${projectId}`);
    expect(await loadLog(await restartApp(), projectId)).toHaveLength(120);
  });

  it('of the catalog hides no project', async () => {
    const { storage, projectId, restartApp } = await openStoredProject(1);
    storage.values.delete('header/catalog');
    expect((await restartApp()).catalog.listIds('project')).toEqual([
      projectId,
    ]);
  });
});

describe('an unreadable header', () => {
  it('of a log is rebuilt from the pages', async () => {
    const { stores, storage, projectId, restartApp } =
      await openStoredProject(120);
    storage.values.set(`header/${projectId}`, '{');
    expect((await restartApp()).catalog.getSummary(projectId)).toEqual(
      stores.catalog.getSummary(projectId),
    );
  });

  it('of the catalog hides no project', async () => {
    const { storage, projectId, restartApp } = await openStoredProject(1);
    storage.values.set('header/catalog', '{');
    expect((await restartApp()).catalog.listIds('project')).toEqual([
      projectId,
    ]);
  });
});

describe('an unreadable catalog page', () => {
  it('does not prevent the launch', async () => {
    const { storage, restartApp } = await openStoredProject(1);
    storage.values.set('page/catalog/0', '{');
    expect((await restartApp()).database.isOpen).toBe(true);
  });
});
