import { DAY_MS } from '../../src/domain/calendar';
import { insertProject, openStores } from '../helpers/openStores';
import { loadLog, openStoredProject } from '../helpers/storedProject';

describe('RecordWriter', () => {
  it('increases updatedAt although the clock moved backwards', async () => {
    const { stores, services } = await openStores();
    const projectId = await insertProject(stores);
    const { updatedAt } = stores.projects.getProject(projectId);
    services.clock.advanceTime(-DAY_MS);
    await stores.projects.updateProject(projectId, { name: 'South bay' });
    expect(stores.projects.getProject(projectId).updatedAt).toBe(updatedAt + 1);
  });

  it('keeps unknown fields through an edit', async () => {
    const { stores } = await openStores();
    const projectId = await insertProject(stores, { futureField: 7 });
    await stores.projects.updateProject(projectId, { name: 'South bay' });
    expect(stores.projects.getProject(projectId).futureField).toBe(7);
  });

  it('refuses a body that violates its schema', async () => {
    const { stores } = await openStores();
    await expect(insertProject(stores, { method: 'unknown' })).rejects.toThrow(
      /method/,
    );
  });

  it('refuses to edit a deleted record', async () => {
    const { stores, projectId } = await openStoredProject(1);
    const [reading] = await loadLog(stores, projectId);
    await stores.logs.deleteEntry(reading);
    await expect(
      stores.logs.updateEntry(reading, { tempC: 50 }),
    ).rejects.toThrow(/deleted/);
  });
});
