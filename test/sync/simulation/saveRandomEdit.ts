import { DAY_MS } from '../../../src/domain/calendar';
import { buildDeletion, buildUpsert } from '../../../src/storage/RecordWriter';
import { insertProject } from '../../helpers/openStores';
import {
  type Device,
  insertPhoto,
  insertReading,
  loadLog,
} from '../../helpers/syncDevices';
import type { SeededRandom } from './SeededRandom';

/** Makes one change that a user could make to the records on `device`. */
export async function saveRandomEdit(device: Device, random: SeededRandom) {
  const { catalog, preferences, projects, writer } = device.stores;
  const projectId = random.selectItem(catalog.listIds('project'));
  if (!projectId) {
    return insertProject(device.stores);
  }
  const entry = random.selectItem(await loadLog(device, projectId));
  const now = device.services.clock.getCurrentTime();
  const takenAt = now - random.getInteger(DAY_MS);
  const name = `Bay ${random.getInteger(1_000_000)}`;
  const phase = buildUpsert(
    { kind: 'phase', id: projectId, projectId },
    { phase: 'curing', changedAt: takenAt },
  );
  const harvest = buildUpsert(
    { kind: 'harvest', id: projectId, projectId },
    {
      yieldAmount: 1 + random.getInteger(100),
      yieldUnit: 'kg',
      rating: 4,
      harvestedAt: now,
      enteredAt: now,
      isUndone: random.getBoolean(0.7),
    },
  );

  const saveEdit = random.selectWeightedItem<
    () => Promise<unknown> | undefined
  >([
    [2, () => insertProject(device.stores)],
    [4, () => projects.updateProject(projectId, { name })],
    [1, () => projects.deleteProject(projectId)],
    [2, () => preferences.saveSetting('pinnedProjectId', projectId)],
    [1, () => writer.saveEdits([phase])],
    [2, () => writer.saveEdits([harvest])],
    [8, () => insertReading(device, projectId, { takenAt })],
    [2, () => insertPhoto(device, projectId)],
    [4, () => entry && writer.saveEdits([buildUpsert(entry, { takenAt })])],
    [2, () => entry && writer.saveEdits([buildDeletion(entry)])],
  ]);
  return saveEdit();
}
