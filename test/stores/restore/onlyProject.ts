import { loadPhotos } from '../../helpers/files';
import { loadLog, waitForIdle } from '../../helpers/syncDevices';

export function getOnlyProjectId({ stores }) {
  const projectIds = stores.catalog.listIds('project');
  expect(projectIds).toHaveLength(1);
  return projectIds[0];
}

export async function loadReadings(device) {
  const log = await loadLog(device, getOnlyProjectId(device));
  return log.filter((entry) => entry.kind === 'reading');
}

export async function deleteOnlyProject(device) {
  await device.stores.projects.deleteProject(getOnlyProjectId(device));
  await waitForIdle();
}

export async function requestOnlyPhoto(device) {
  const [photo] = await loadPhotos(device.stores, getOnlyProjectId(device));
  return device.stores.photoFiles.requestFile(photo);
}
