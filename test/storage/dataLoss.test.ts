import { insertProject } from '../helpers/openStores';
import { loadLog, openStoredProject } from '../helpers/storedProject';

describe('a catalog record with an invalid body', () => {
  async function openDamagedCatalog() {
    const app = await openStoredProject(1);
    const { values } = app.storage;
    await insertProject(app.stores, { method: 'vermi' });
    values.set(
      'page/catalog/0',
      values.get('page/catalog/0')!.replace('vermi', 'vermy'),
    );
    return { ...app, stores: await app.restartApp() };
  }

  it('leaves the other records of its page readable', async () => {
    const { stores, projectId } = await openDamagedCatalog();
    expect(stores.projects.assessments).toMatchObject([
      { project: { id: projectId } },
    ]);
  });

  it('is quarantined once', async () => {
    const { restartApp } = await openDamagedCatalog();
    const { database } = await restartApp();
    expect(Object.values(await database.storage.readQuarantine())).toEqual([
      expect.stringContaining('vermy'),
    ]);
  });
});

describe('a missing log page', () => {
  async function openIncompleteLog() {
    const { storage, projectId, restartApp } = await openStoredProject(60);
    storage.values.delete(`page/${projectId}/0`);
    const stores = await restartApp();
    await loadLog(stores, projectId);
    return { database: stores.database, restartApp };
  }

  it('is reported', async () => {
    const { database } = await openIncompleteLog();
    expect(database.unreadableValueCount).toBe(1);
  });

  it('is reported again after a restart', async () => {
    const { restartApp } = await openIncompleteLog();
    expect((await restartApp()).database.unreadableValueCount).toBe(1);
  });

  it('is not reported again once dismissed', async () => {
    const { database, restartApp } = await openIncompleteLog();
    database.dismissUnreadableValues();
    expect((await restartApp()).database.unreadableValueCount).toBe(0);
  });
});
