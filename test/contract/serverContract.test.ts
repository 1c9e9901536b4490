import { range } from 'd3-array';
import { v4 as createUuid } from 'uuid';
import { MemoryFileStore } from '../../dev/fakes/files/MemoryFileStore';
import { createFakeSyncServices } from '../../dev/fakes/sync/createFakeSyncServices';
import type {
  ApiClient,
  RecordEnvelope,
} from '../../src/services/sync/ApiClient';
import { createNodeApiClient } from '../helpers/createNodeApiClient';
import { startDevServer } from '../helpers/devServer';
import { waitUntil } from '../helpers/processes';

const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 1, 2, 3);
const TOMBSTONE = { deleted: true, body: null };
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

function buildRecord(fields: Partial<RecordEnvelope> = {}): RecordEnvelope {
  return {
    kind: 'reading',
    id: createUuid(),
    updatedAt: 1000,
    deleted: false,
    body: '{}',
    ...fields,
  };
}

function createEmail() {
  return `${createUuid()}@example.com`;
}

describe.each([
  ['the in-memory server', startMemoryBackend],
  ['the real server', startRealBackend],
])('%s', (_, startBackend) => {
  let backend: Backend;
  let api: ApiClient;
  let email: string;
  let token: string;
  let accountId: string;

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

  beforeAll(async () => {
    backend = await startBackend();
    api = backend.api;
  });

  afterAll(() => backend?.stopServer?.());

  beforeEach(async () => {
    email = createEmail();
    ({ token, accountId } = await signIn(email));
  });

  describe('sign-in', () => {
    test('an address has one account, whatever its case', async () => {
      expect(await signIn(email.toUpperCase())).toMatchObject({ accountId });
    });

    test('a malformed address is refused', async () => {
      await expect(api.requestCode('grower')).rejects.toMatchObject({
        status: 422,
        code: 'invalidRequest',
      });
    });

    test('a code works once', async () => {
      const code = await requestCode(email);
      await api.verifyCode(email, code);

      await expect(api.verifyCode(email, code)).rejects.toMatchObject({
        status: 400,
        code: 'expiredCode',
      });
    });

    test('a code expires after five wrong attempts', async () => {
      const code = await requestCode(email);
      const wrongCode = code === '000000' ? '000001' : '000000';
      for (let attempt = 0; attempt < 5; attempt += 1) {
        await expect(api.verifyCode(email, wrongCode)).rejects.toMatchObject({
          status: 400,
          code: 'wrongCode',
        });
      }

      await expect(api.verifyCode(email, code)).rejects.toMatchObject({
        code: 'expiredCode',
      });
    });

    test('deleting a session revokes only its token', async () => {
      const otherSession = await signIn(email);

      await api.deleteSession(token);

      await expect(api.pullRecords(token)).rejects.toMatchObject({
        status: 401,
      });
      await expect(api.pullRecords(otherSession.token)).resolves.toMatchObject({
        records: [],
      });
    });

    test('deleting an account revokes its tokens and erases its records', async () => {
      await pushAndPull(buildRecord());

      await api.deleteAccount((await signIn(email)).token);

      await expect(api.pullRecords(token)).rejects.toMatchObject({
        status: 401,
      });
      await expect(
        api.pullRecords((await signIn(email)).token),
      ).resolves.toMatchObject({ records: [] });
    });
  });

  describe('records', () => {
    test('a body of any kind is returned unchanged', async () => {
      const record = buildRecord({
        kind: 'soilTest',
        projectId: 'p',
        body: '{ "note": "🌱 \\u0000" }',
      });

      expect((await pushAndPull(record)).records).toEqual([record]);
    });

    test('another account receives none of the records', async () => {
      await pushAndPull(buildRecord());
      const otherSession = await signIn(createEmail());

      expect((await api.pullRecords(otherSession.token)).records).toEqual([]);
    });

    test.each([
      ['a later version', { updatedAt: 1001, body: '1' }],
      ['an earlier tombstone', { updatedAt: 999, ...TOMBSTONE }],
    ])('%s replaces the stored version', async (_, fields) => {
      const stored = buildRecord();
      const pushed = { ...stored, ...fields };

      expect((await pushAndPull(stored, pushed)).records).toEqual([pushed]);
    });

    test.each([
      ['an earlier version', {}, 999],
      ['a tie', {}, 1000],
      ['an edit of a tombstone', TOMBSTONE, 1001],
    ])(
      '%s loses, and the winner is delivered again',
      async (_, storedFields, updatedAt) => {
        const stored = buildRecord(storedFields);
        const { since } = await pushAndPull(stored);

        await pushAndPull({ ...stored, updatedAt, deleted: false, body: '1' });

        expect((await api.pullRecords(token, since)).records).toEqual([stored]);
      },
    );

    test('a repeated push delivers nothing new', async () => {
      const record = buildRecord();
      const { since } = await pushAndPull(record);

      await pushAndPull(record);

      expect(await api.pullRecords(token, since)).toEqual({
        records: [],
        since,
        hasMore: false,
      });
    });

    test('a project’s deletion drops its earlier and later children', async () => {
      const tombstone = buildRecord({ kind: 'project', ...TOMBSTONE });
      const buildChild = () => buildRecord({ projectId: tombstone.id });

      const page = await pushAndPull(buildChild(), tombstone, buildChild());

      expect(page.records).toEqual([tombstone]);
    });

    test('a body above 32 KiB is rejected without its batch', async () => {
      const accepted = buildRecord({ body: 'é'.repeat(16_384) });
      const oversized = buildRecord({ body: 'é'.repeat(16_385) });

      const rejected = await api.pushRecords(token, [oversized, accepted]);

      expect(rejected).toEqual([
        {
          kind: 'reading',
          id: oversized.id,
          status: 413,
          message: 'This entry is too long to sync. Shorten it.',
        },
      ]);
      expect((await api.pullRecords(token)).records).toEqual([accepted]);
    });

    test('a push of 1,001 records gets 413', async () => {
      const records = range(1001).map(() => buildRecord());

      await expect(api.pushRecords(token, records)).rejects.toMatchObject({
        status: 413,
      });
    });

    test('a page holds 1,000 records', async () => {
      const records = range(1000).map(() => buildRecord());
      const lastRecord = buildRecord();
      await api.pushRecords(token, records);

      const page = await pushAndPull(lastRecord);

      expect(page).toMatchObject({ records, hasMore: true });
      expect(await api.pullRecords(token, page.since)).toMatchObject({
        records: [lastRecord],
        hasMore: false,
      });
    });

    test('a cursor from another epoch gets 409', async () => {
      await expect(api.pullRecords(token, 'abc.0')).rejects.toMatchObject({
        status: 409,
        code: 'staleCursor',
      });
    });
  });

  describe('media', () => {
    test('an upload returns a reference, and its bytes can be downloaded', async () => {
      const { id } = await pushPhoto();

      expect(await uploadBytes(id, JPEG_BYTES)).toBe(`/media/${id}`);
      expect(await downloadBytes(id)).toEqual(JPEG_BYTES);
    });

    test('a repeated upload keeps the first bytes', async () => {
      const { id } = await pushPhoto();
      await uploadBytes(id, JPEG_BYTES);

      await uploadBytes(id, Uint8Array.of(...JPEG_BYTES, 4));

      expect(await downloadBytes(id)).toEqual(JPEG_BYTES);
    });

    test('an upload before its record gets 404', async () => {
      await expect(uploadBytes(createUuid(), JPEG_BYTES)).rejects.toMatchObject(
        { status: 404 },
      );
    });

    test('an upload that is not an image gets 415', async () => {
      const { id } = await pushPhoto();

      await expect(
        uploadBytes(id, Uint8Array.of(1, 2, 3)),
      ).rejects.toMatchObject({ status: 415 });
    });

    test('a download before the upload gets 404', async () => {
      const { id } = await pushPhoto();

      await expect(downloadBytes(id)).rejects.toMatchObject({ status: 404 });
    });

    test('a download after the deletion gets 404', async () => {
      const photo = await pushPhoto();
      await uploadBytes(photo.id, JPEG_BYTES);

      await pushAndPull({ ...photo, ...TOMBSTONE });

      await expect(downloadBytes(photo.id)).rejects.toMatchObject({
        status: 404,
      });
    });
  });

  describe('change hints', () => {
    test('a push sends a hint', async () => {
      expect(await countHints(() => pushAndPull(buildRecord()))).toBe(2);
    });

    test('an upload sends a hint', async () => {
      const { id } = await pushPhoto();

      expect(await countHints(() => uploadBytes(id, JPEG_BYTES))).toBe(2);
    });

    test('an account deletion sends a hint', async () => {
      expect(await countHints(() => api.deleteAccount(token))).toBe(2);
    });
  });

  test('the forecast needs no token', async () => {
    expect(await api.fetchForecast(51.5, -2.6)).toEqual({
      rainNext24hMm: 15,
      maxTempNext24hC: 18,
      minTempNext24hC: 9,
    });
  });
});
