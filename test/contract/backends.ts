import { v4 as createUuid } from 'uuid';
import { MemoryFileStore } from '../../dev/fakes/files/MemoryFileStore';
import { createFakeSyncServices } from '../../dev/fakes/sync/createFakeSyncServices';
import type {
  ApiClient,
  RecordEnvelope,
} from '../../src/services/sync/ApiClient';
import { createNodeApiClient } from '../helpers/server/createNodeApiClient';
import { startDevServer } from '../helpers/server/devServer';
import { waitUntil } from '../helpers/server/processes';

export const TOMBSTONE = { deleted: true, body: null };
const fileStore = new MemoryFileStore();

interface Backend {
  api: ApiClient;
  waitForCode(email: string): Promise<string>;
  stopServer?(): Promise<void>;
}

async function startMemoryBackend(): Promise<Backend> {
  const { api, server } = createFakeSyncServices(fileStore);
  return { api, waitForCode: async (email) => server.getLatestCode(email) };
}

async function startRealBackend(): Promise<Backend> {
  const server = await startDevServer();
  return { ...server, api: createNodeApiClient(server.url, fileStore) };
}

export function buildRecord(
  fields: Partial<RecordEnvelope> = {},
): RecordEnvelope {
  return {
    kind: 'reading',
    id: createUuid(),
    updatedAt: 1000,
    deleted: false,
    body: '{}',
    ...fields,
  };
}

/** Signs in to a new account, and returns requests that use its token. */
async function createSession(backend: Backend) {
  const { api } = backend;
  const email = `${createUuid()}@example.com`;
  const { token, accountId } = await signIn(email);

  async function requestCode(address: string) {
    await api.requestCode(address);
    return backend.waitForCode(address.toLowerCase());
  }

  async function signIn(address: string) {
    return api.verifyCode(address, await requestCode(address));
  }

  /** Pushes each record in its own request, and returns the first page. */
  async function pushAndPull(...records: RecordEnvelope[]) {
    for (const record of records) {
      expect(await api.pushRecords(token, [record])).toEqual([]);
    }
    return api.pullRecords(token);
  }

  async function uploadBytes(photoId: string, bytes: Uint8Array) {
    await fileStore.writeBytes('/cache/upload', bytes);
    return api.uploadPhoto(token, photoId, {
      path: '/cache/upload',
      mimeType: 'image/jpeg',
    });
  }

  async function downloadBytes(photoId: string) {
    await api.downloadPhoto(token, photoId, '/cache/download');
    return fileStore.readBytes('/cache/download');
  }

  async function pushPhoto() {
    const photo = buildRecord({ kind: 'photo' });
    await api.pushRecords(token, [photo]);
    return photo;
  }

  /** Returns the number of hints, including the one for the connection. */
  async function countHints(makeChange: () => Promise<unknown>) {
    let hintCount = 0;
    const unsubscribe = api.subscribeToChangeHints(
      token,
      () => (hintCount += 1),
    );
    try {
      await waitUntil(() => hintCount > 0, 'the socket connects');
      await makeChange();
      await waitUntil(() => hintCount > 1, 'a change hint arrives');
      return hintCount;
    } finally {
      unsubscribe();
    }
  }

  return {
    api,
    email,
    token,
    accountId,
    requestCode,
    signIn,
    pushAndPull,
    uploadBytes,
    downloadBytes,
    pushPhoto,
    countHints,
  };
}

/** Runs the tests of `defineTests` against the in-memory and the real server. */
export function describeEachBackend(
  defineTests: (openSession: () => ReturnType<typeof createSession>) => void,
) {
  describe.each([
    ['the in-memory server', startMemoryBackend],
    ['the real server', startRealBackend],
  ])('%s', (_, startBackend) => {
    let backend: Backend;

    beforeAll(async () => {
      backend = await startBackend();
    });

    afterAll(() => backend?.stopServer?.());

    defineTests(() => createSession(backend));
  });
}
