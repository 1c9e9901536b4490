import { systemClock } from '../../../src/adapters/device/systemClock';
import { createHttpApiClient } from '../../../src/adapters/sync/createHttpApiClient';
import type { SyncServices } from '../../../src/services/sync/SyncServices';
import type { TokenStore } from '../../../src/services/sync/TokenStore';
import { createBlobTransport } from '../../fakes/sync/createBlobTransport';
import { FakeConnectivity } from '../../fakes/sync/FakeConnectivity';
import { browserFileStore } from '../files/browserFileStore';

const CREDENTIALS_KEY = 'tilth-credentials';

const browserTokenStore: TokenStore = {
  readCredentials: async () =>
    JSON.parse(localStorage.getItem(CREDENTIALS_KEY) ?? 'null') ?? undefined,
  writeCredentials: async (credentials) =>
    localStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials)),
  removeCredentials: async () => localStorage.removeItem(CREDENTIALS_KEY),
};

export function createPreviewSyncServices(): SyncServices {
  const connectivity = new FakeConnectivity(navigator.onLine);
  window.addEventListener('online', () => connectivity.setOnline(true));
  window.addEventListener('offline', () => connectivity.setOnline(false));
  return {
    api: createHttpApiClient({
      serverUrl: import.meta.env.VITE_SERVER_URL ?? 'http://127.0.0.1:8000',
      clock: systemClock,
      fileTransport: createBlobTransport(browserFileStore),
    }),
    tokenStore: browserTokenStore,
    connectivity,
  };
}
