import { range } from 'd3-array';
import {
  createNetworkError,
  createServerError,
} from '../../dev/fakes/sync/serverErrors';
import { ApiError } from '../../src/services/sync/ApiError';
import { buildInsert } from '../../src/storage/RecordWriter';
import {
  type Device,
  insertReading,
  loadLog,
  openDevicePair,
  signIn,
  waitForIdle,
} from '../helpers/syncDevices';

async function insertNotes(
  { stores }: Device,
  projectId: string,
  notes: string[],
) {
  await stores.writer.saveEdits(
    notes.map((note, takenAt) =>
      buildInsert('reading', { takenAt, note }, projectId),
    ),
  );
  await waitForIdle();
}

async function advanceTime({ services }: Device, durationMs: number) {
  services.clock.advanceTime(durationMs);
  await waitForIdle();
}

afterEach(() => jest.restoreAllMocks());

describe('refusals', () => {
  test('only the refused record of a batch fails', async () => {
    const { phone, tablet, projectId } = await openDevicePair();

    await insertNotes(phone, projectId, ['x'.repeat(40_000), 'Short']);

    expect(await loadLog(phone, projectId)).toMatchObject([
      {
        syncState: 'failed',
        syncError: 'This entry is too long to sync. Shorten it.',
      },
      { syncState: 'synced' },
    ]);
    expect(await loadLog(tablet, projectId)).toMatchObject([{ note: 'Short' }]);
  });

  test('a refused record is sent again only on Retry', async () => {
    const { phone, tablet, server, projectId } = await openDevicePair();
    server.isStorageFull = true;
    await insertReading(phone, projectId);
    server.isStorageFull = false;
    await phone.stores.sync.requestSync();
    expect(phone.stores.sync.status).toBe('refused');

    await phone.stores.sync.retryRecords();

    expect(phone.stores.sync.status).toBe('synced');
    expect(await loadLog(tablet, projectId)).toHaveLength(1);
  });

  test('401 pauses sync and keeps pending changes for the next sign-in', async () => {
    const { phone, server, account, projectId } = await openDevicePair();
    server.revokeAllTokens();
    const reading = await insertReading(phone, projectId);
    expect(phone.stores.sync.status).toBe('paused');

    await signIn(phone);

    expect(account.records).toContainEqual(expect.objectContaining(reading));
  });

  test('413 halves the batch until it is accepted', async () => {
    const { phone, tablet, projectId } = await openDevicePair();
    const pushRecords = jest
      .spyOn(phone.services.api, 'pushRecords')
      .mockRejectedValueOnce(createServerError('payloadTooLarge'));

    await insertNotes(phone, projectId, ['a', 'b', 'c', 'd']);

    expect(pushRecords.mock.calls.map(([, batch]) => batch.length)).toEqual([
      4, 2, 2,
    ]);
    expect(await loadLog(tablet, projectId)).toHaveLength(4);
  });

  test.each([403, 413, 422])(
    '%i for every request fails the records',
    async (status) => {
      const { phone, projectId } = await openDevicePair();
      phone.services.api.errors.pushRecords = new ApiError('Proxy error', {
        status,
      });

      await insertNotes(phone, projectId, ['a', 'b']);

      const syncError = `The server didn’t accept this (error ${status}).`;
      expect(await phone.stores.sync.loadFailedRecords()).toMatchObject([
        { syncError },
        { syncError },
      ]);
    },
  );

  test.each([
    ['count', 2500, ''],
    ['size', 500, '堆'.repeat(2000)],
  ])(
    'batches stay within the server’s %s limit',
    async (_, recordCount, note) => {
      const { phone, tablet, server, projectId } = await openDevicePair();
      const pushRecords = jest.spyOn(server, 'pushRecords');

      await insertNotes(
        phone,
        projectId,
        range(recordCount).map(() => note),
      );

      expect(pushRecords).toHaveReturnedTimes(pushRecords.mock.calls.length);
      expect(await loadLog(tablet, projectId)).toHaveLength(recordCount);
    },
  );
});

describe('backoff', () => {
  test.each([
    ['a network error', createNetworkError(), 'offline'],
    ['408', new ApiError('Timeout', { status: 408 }), 'retrying'],
    ['429', createServerError('rateLimited'), 'retrying'],
    ['503', createServerError('databaseUnavailable'), 'retrying'],
  ])('a push is repeated after %s', async (_, error, expectedStatus) => {
    const { phone, tablet, projectId } = await openDevicePair();
    jest.spyOn(phone.services.api, 'pushRecords').mockRejectedValueOnce(error);
    await insertReading(phone, projectId);
    expect(phone.stores.sync.status).toBe(expectedStatus);

    await advanceTime(phone, 2000);

    expect(await loadLog(tablet, projectId)).toHaveLength(1);
  });

  test('not even a save starts a request before Retry-After has elapsed', async () => {
    const { phone, tablet, projectId } = await openDevicePair();
    jest
      .spyOn(phone.services.api, 'pushRecords')
      .mockRejectedValueOnce(createServerError('rateLimited', 60_000));
    await insertReading(phone, projectId);

    await advanceTime(phone, 59_999);
    await insertReading(phone, projectId);
    expect(await loadLog(tablet, projectId)).toHaveLength(0);

    await advanceTime(phone, 1);
    expect(await loadLog(tablet, projectId)).toHaveLength(2);
  });

  test('only the failed one of concurrent batches stays pending', async () => {
    const { phone, projectId } = await openDevicePair();
    const { api } = phone.services;
    api.beforeRequest = async () => {
      api.beforeRequest = undefined;
      throw createNetworkError();
    };

    await insertNotes(phone, projectId, range(1500).map(String));

    expect(phone.stores.sync.outbox.pendingCount).toBe(1000);
  });

  test('a return to the foreground skips the delay', async () => {
    const { phone, tablet, projectId } = await openDevicePair();
    jest
      .spyOn(phone.services.api, 'pushRecords')
      .mockRejectedValueOnce(createNetworkError());
    await insertReading(phone, projectId);

    phone.services.lifecycle.emitForeground();
    await waitForIdle();

    expect(await loadLog(tablet, projectId)).toHaveLength(1);
  });
});
