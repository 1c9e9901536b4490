import { setImmediate } from 'node:timers/promises';
import type { FakeServices } from '../../dev/fakes/createFakeServices';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { MemoryStorage } from '../../dev/fakes/MemoryStorage';
import { FakeConnectivity } from '../../dev/fakes/sync/FakeConnectivity';
import { MemoryTokenStore } from '../../dev/fakes/sync/MemoryTokenStore';
import { listPhotos } from '../../src/domain/photos/photoEntries';
import type { RecordBody } from '../../src/domain/records/recordKinds';
import type { RecordEnvelope } from '../../src/services/sync/ApiClient';
import { buildInsert } from '../../src/storage/RecordWriter';
import { getRecordKey } from '../../src/storage/storedRecord';
import { convertToEnvelope } from '../../src/sync/envelopes';
import { insertProject, openStores } from './openStores';

export const EMAIL = 'grower@example.com';

export type Device = Awaited<ReturnType<typeof openStores>>;

/** The fakes use only promises, so all started work ends within one macrotask. */
export function waitForIdle() {
  return setImmediate();
}

/** Requests a code, enters it and waits for the first sync. */
export async function signIn({ stores, services }: Device, email = EMAIL) {
  await waitForIdle();
  await stores.signIn.requestCode(email);
  const code = services.server.getLatestCode(email);
  const result = await stores.signIn.verifyCode(email, code);
  await waitForIdle();
  return result;
}

export async function openSignedInDevice(overrides?: Partial<FakeServices>) {
  const device = await openStores(overrides);
  await signIn(device);
  return device;
}

/** Returns two devices of one account that share one synced project. */
export async function openDevicePair() {
  const phone = await openSignedInDevice();
  const { server } = phone.services;
  const projectId = await insertProject(phone.stores);
  const tablet = await openSignedInDevice({ server });
  return {
    phone,
    tablet,
    server,
    account: server.findAccount(EMAIL)!,
    projectId,
  };
}

/** Launches a new app on a copy of the stored state, and isolates the old one. */
export async function restartDevice(
  { services }: Device,
  beforeSync?: (device: Device) => void,
) {
  const { server, fileStore, storage, tokenStore, connectivity, clock } =
    services;
  const overrides = {
    server,
    fileStore,
    storage: new MemoryStorage(new Map(storage.values)),
    tokenStore: new MemoryTokenStore(tokenStore.credentials),
    connectivity: new FakeConnectivity(connectivity.isOnline),
    clock: new FakeClock(clock.getCurrentTime()),
  };
  connectivity.setOnline(false);
  storage.remainingWriteCount = 0;
  const device = await openStores(overrides);
  beforeSync?.(device);
  await waitForIdle();
  return device;
}

export function disconnectDevices(...devices: Device[]) {
  devices.forEach(({ services }) => services.connectivity.setOnline(false));
}

/** Each device finishes its sync before the next one reconnects. */
export async function reconnectDevices(...devices: Device[]) {
  for (const { services } of devices) {
    await waitForIdle();
    services.connectivity.setOnline(true);
  }
  await waitForIdle();
}

/** Saves a reading, waits for the sync that it starts, and returns its key. */
export async function insertReading(
  { stores, services }: Device,
  projectId: string,
  fields: Partial<RecordBody<'reading'>> = {},
) {
  const body = {
    takenAt: services.clock.getCurrentTime(),
    tempC: 55,
    ...fields,
  };
  const edit = buildInsert('reading', body, projectId);
  await stores.writer.saveEdits([edit]);
  await waitForIdle();
  return { kind: 'reading', id: edit.id, projectId } as const;
}

export function loadLog({ stores }: Device, projectId: string) {
  return stores.database.repository.loadLog(projectId);
}

export function listProjectNames({ stores }: Device) {
  return stores.catalog.listEntities('project').map((project) => project.name);
}

/** Returns every stored record, tombstones included, by record key. */
export async function loadEnvelopes({ stores }: Device) {
  const { repository } = stores.database;
  const envelopes: Record<string, RecordEnvelope> = {};
  for (const partitionId of Array.from(repository.headers.keys())) {
    for (const record of await repository.loadRecords(partitionId)) {
      envelopes[getRecordKey(record)] = convertToEnvelope(record);
    }
  }
  return envelopes;
}

/** Saves a photo, waits for the sync that it starts, and returns its entry. */
export async function insertPhoto(device: Device, projectId: string) {
  const selection = await device.stores.photos.selectPhoto('camera');
  if (selection.status !== 'selected') {
    throw new Error(`selectPhoto returned status ${selection.status}`);
  }
  await device.stores.photos.addPhoto(projectId, selection.draft);
  await waitForIdle();
  return listPhotos(await loadLog(device, projectId)).at(-1)!;
}
