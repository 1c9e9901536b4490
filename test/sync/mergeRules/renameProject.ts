import { type Device, waitForIdle } from '../../helpers/syncDevices';

export async function renameProject(
  device: Device,
  projectId: string,
  name: string,
) {
  await device.stores.projects.updateProject(projectId, { name });
  await waitForIdle();
}
