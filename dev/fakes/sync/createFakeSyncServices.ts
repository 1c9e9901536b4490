import type { SyncServices } from '../../../src/services/sync/SyncServices';
import type { MemoryFileStore } from '../files/MemoryFileStore';
import { FakeConnectivity } from './FakeConnectivity';
import { MemoryApiClient } from './MemoryApiClient';
import { MemoryServer } from './MemoryServer';
import { MemoryTokenStore } from './MemoryTokenStore';

export interface FakeSyncServices extends SyncServices {
  /** Devices that are given the same server can sync with each other. */
  server: MemoryServer;
  api: MemoryApiClient;
  tokenStore: MemoryTokenStore;
  connectivity: FakeConnectivity;
}

export function createFakeSyncServices(
  fileStore: MemoryFileStore,
  {
    server = new MemoryServer(),
    connectivity = new FakeConnectivity(),
    tokenStore = new MemoryTokenStore(),
    api = new MemoryApiClient(server, connectivity, fileStore),
  }: Partial<FakeSyncServices> = {},
): FakeSyncServices {
  return { server, api, tokenStore, connectivity };
}
