import NodeWebSocket from 'ws';
import type { MemoryFileStore } from '../../../dev/fakes/files/MemoryFileStore';
import { createBlobTransport } from '../../../dev/fakes/sync/createBlobTransport';
import { systemClock } from '../../../src/adapters/device/systemClock';
import { createHttpApiClient } from '../../../src/adapters/sync/createHttpApiClient';
import type { ApiClient } from '../../../src/services/sync/ApiClient';

/** The app's HTTP client, on Node's network stack. */
export function createNodeApiClient(
  serverUrl: string,
  fileStore: MemoryFileStore,
): ApiClient {
  return createHttpApiClient({
    serverUrl,
    clock: systemClock,
    fileTransport: createBlobTransport(fileStore),
    createSocket: (url) => new NodeWebSocket(url) as unknown as WebSocket,
  });
}
