import { insertPhoto } from '../files';
import { insertProject, openStores } from '../openStores';
import { type Device, loadEnvelopes, waitForIdle } from '../syncDevices';

export async function exportZip({ stores, services }: Device) {
  await waitForIdle();
  await stores.dataExport.startExport();
  return services.sharer.sharedFiles.at(-1)!.bytes;
}

/** Stores one project with one reading that has a photo, and exports it. */
export async function createExportedProject(existingDevice?: Device) {
  const device = existingDevice ?? (await openStores());
  const projectId = await insertProject(device.stores);
  const photo = await insertPhoto(device.stores, projectId, { tempC: 61 });
  return { device, projectId, photo, zip: await exportZip(device) };
}

export async function selectZip(
  { stores, services }: Device,
  bytes: Uint8Array,
) {
  services.filePicker.file = { name: 'tilth-export.zip', bytes };
  await stores.restore.selectExport();
  return stores.restore.state;
}

/** Selects and confirms `bytes`, and waits for the sync that this starts. */
export async function restoreZip(device: Device, bytes: Uint8Array) {
  await waitForIdle();
  await selectZip(device, bytes);
  await device.stores.restore.applyExport();
  await waitForIdle();
  expect(device.stores.restore.state.status).toBe('restored');
  return device.stores.restore.state.summary;
}

/** Returns the device's records by key and its photo bytes by path. */
export async function loadUserData(device: Device) {
  await waitForIdle();
  const { fileStore } = device.services;
  const photos: Record<string, string> = {};
  for (const path of fileStore.listFilePaths(fileStore.documentDirectory)) {
    photos[path] = Buffer.from(await fileStore.readBytes(path)).toString(
      'base64',
    );
  }
  return { records: await loadEnvelopes(device), photos };
}

export function omitTombstones({
  records,
  photos,
}: Awaited<ReturnType<typeof loadUserData>>) {
  const entries = Object.entries(records).filter(
    ([, record]) => !record.deleted,
  );
  return { records: Object.fromEntries(entries), photos };
}
