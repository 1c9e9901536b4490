import { autorun, when } from 'mobx';
import { MemoryServer } from '../../../dev/fakes/sync/MemoryServer';
import { HOUR_MS, MINUTE_MS } from '../../../src/domain/calendar';
import { getDeviceValueKey } from '../../../src/storage/DeviceValue';
import { insertProject, openStores } from '../../helpers/openStores';
import { waitForIdle } from '../../helpers/syncDevices';
import { addReadingNow, insertWarmVermiProject } from '../../helpers/tasks';

function dismissFirstTask({ tasks }) {
  return tasks.completeTask(tasks.dueTasks[0], 'dismiss');
}

function getStoredText({ storage }) {
  return storage.values.get(getDeviceValueKey('taskDismissals'));
}

async function openWithDismissal() {
  const app = await openStores();
  const projectId = await insertWarmVermiProject(app.stores);
  await dismissFirstTask(app.stores);
  return { ...app, projectId };
}

describe('a dismissal', () => {
  it('persists across a restart', async () => {
    const { services } = await openWithDismissal();
    const { stores } = await openStores({ storage: services.storage });
    await when(() => stores.tasks.upcomingTasks.length > 0);
    expect(stores.tasks.dueTasks).toEqual([]);
  });

  it('replaces the previous one of the same advice', async () => {
    const { stores, services, projectId } = await openWithDismissal();
    const expectedLength = getStoredText(services).length;
    services.clock.advanceTime(HOUR_MS);
    await addReadingNow(stores, projectId, { tempC: 28 });
    await dismissFirstTask(stores);
    expect(getStoredText(services)).toHaveLength(expectedLength);
  });

  it('of a deleted project is dropped by the next write', async () => {
    const { stores, services, projectId } = await openWithDismissal();
    await stores.projects.deleteProject(projectId);
    await insertWarmVermiProject(stores);
    await dismissFirstTask(stores);
    expect(getStoredText(services)).not.toContain(projectId);
  });

  it('is erased with all records', async () => {
    const { stores, services } = await openWithDismissal();
    await stores.database.repository.eraseAllRecords();
    await waitForIdle();
    expect(getStoredText(services)).toBe('{}');
  });
});

describe('a task', () => {
  it('for a fire risk precedes other problems', async () => {
    const { stores } = await openStores();
    for (const [name, tempC] of [
      ['Bay 1', 75],
      ['Bay 2', 85],
    ]) {
      await addReadingNow(stores, await insertProject(stores, { name }), {
        tempC,
      });
    }
    expect(stores.tasks.dueTasks[0].project.name).toBe('Bay 2');
  });

  it('from a reading precedes one from the forecast', async () => {
    const server = new MemoryServer();
    server.forecast.rainNext24hMm = 15;
    const { stores } = await openStores({ server });
    await insertProject(stores, { isOutdoor: true, lat: 51, lon: -2 });
    await insertWarmVermiProject(stores);
    await when(() => stores.tasks.dueTaskCount === 2);
    expect(stores.tasks.dueTasks[0].project.name).toBe('Shed worms');
  });

  it('is not derived again when a minute passes', async () => {
    const { stores, services } = await openStores();
    const projectId = await insertWarmVermiProject(stores);
    await stores.projects.updateProject(projectId, {
      isOutdoor: true,
      lat: 51,
      lon: -2,
    });
    await when(
      () =>
        !!stores.forecasts.findSnapshot(stores.projects.getProject(projectId)),
    );
    const readTasks = jest.fn(() => stores.tasks.dueTasks);
    autorun(readTasks);
    services.clock.advanceTime(MINUTE_MS);
    expect(readTasks).toHaveBeenCalledTimes(1);
  });
});
