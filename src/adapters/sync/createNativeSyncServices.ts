import type { SyncServices } from '../../services/sync/SyncServices';
import { systemClock } from '../device/systemClock';
import { createHttpApiClient } from './createHttpApiClient';
import { createNetInfoConnectivity } from './createNetInfoConnectivity';
import { keychainTokenStore } from './keychainTokenStore';
import { nativeFileTransport } from './nativeFileTransport';

export function createNativeSyncServices(): SyncServices {
  return {
    api: createHttpApiClient({
      serverUrl: TILTH_SERVER_URL,
      clock: systemClock,
      fileTransport: nativeFileTransport,
    }),
    tokenStore: keychainTokenStore,
    connectivity: createNetInfoConnectivity(),
  };
}
