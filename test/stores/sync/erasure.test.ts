import { createServerError } from '../../../dev/fakes/sync/serverErrors';
import { insertProject, openStores } from '../../helpers/openStores';
import {
  disconnectDevices,
  EMAIL,
  insertPhoto,
  insertReading,
  listProjectNames,
  openDevicePair,
  reconnectDevices,
  restartDevice,
  signIn,
  waitForIdle,
} from '../../helpers/syncDevices';

test('the records, the token and the account are erased', async () => {
  const { phone, server } = await openDevicePair();

  expect(await phone.stores.erasure.deleteAllData()).toBe('erased');

  expect([...phone.services.storage.values].join()).not.toMatch(
    /North bay|grower@|accountId/i,
  );
  expect(phone.services.tokenStore.credentials).toBeUndefined();
  expect(server.findAccount(EMAIL)).toBeUndefined();
});

test('another device keeps its copy and loses its session', async () => {
  const { phone, tablet } = await openDevicePair();

  await phone.stores.erasure.deleteAllData();
  await waitForIdle();

  expect(listProjectNames(tablet)).toEqual(['North bay']);
  expect(tablet.stores.session.status).toBe('expired');
});

test('a device that never signed in is erased without a request', async () => {
  const device = await openStores();
  await insertProject(device.stores);

  expect(await device.stores.erasure.deleteAllData()).toBe('none');

  expect(listProjectNames(device)).toEqual([]);
  expect(device.services.api.requestNames).toEqual([]);
});

test('an offline erasure reaches the server after a restart', async () => {
  const { phone, server } = await openDevicePair();
  disconnectDevices(phone);
  await phone.stores.erasure.deleteAllData();
  const restarted = await restartDevice(phone);
  expect(restarted.stores.erasure.serverErasure).toBe('pending');

  await reconnectDevices(restarted);

  expect(restarted.stores.erasure.serverErasure).toBe('erased');
  expect(server.findAccount(EMAIL)).toBeUndefined();
});

test('a server error is retried after a delay', async () => {
  const { phone, server } = await openDevicePair();
  jest
    .spyOn(phone.services.api, 'deleteAccount')
    .mockRejectedValueOnce(createServerError('internalError'));
  expect(await phone.stores.erasure.deleteAllData()).toBe('pending');

  phone.services.clock.advanceTime(2000);
  await waitForIdle();

  expect(server.findAccount(EMAIL)).toBeUndefined();
});

test('a pending erasure completes before a new session starts', async () => {
  const { phone, server } = await openDevicePair();
  jest
    .spyOn(phone.services.api, 'deleteAccount')
    .mockRejectedValueOnce(createServerError('internalError'));
  expect(await phone.stores.erasure.deleteAllData()).toBe('pending');
  const id = await insertProject(phone.stores);

  await signIn(phone);
  phone.services.clock.advanceTime(2000);
  await waitForIdle();

  expect(server.findAccount(EMAIL)?.records).toMatchObject([{ id }]);
});

test('a pull in progress writes nothing after the erasure', async () => {
  const { phone, tablet } = await openDevicePair();
  const { api } = phone.services;
  api.beforeResponse = async () => {
    api.beforeResponse = undefined;
    await phone.stores.erasure.deleteAllData();
  };

  await insertProject(tablet.stores);
  await waitForIdle();

  expect(listProjectNames(await restartDevice(phone))).toEqual([]);
});

test('a signed-out device reports the server’s copy as unconfirmed', async () => {
  const { phone } = await openDevicePair();
  await phone.stores.session.signOut();

  expect(await phone.stores.erasure.deleteAllData()).toBe('unconfirmed');
});

test('a revoked token reports the server’s copy as unconfirmed', async () => {
  const { phone, server } = await openDevicePair();
  server.revokeAllTokens();

  expect(await phone.stores.erasure.deleteAllData()).toBe('unconfirmed');
});

test('signing in after a local erasure downloads everything again', async () => {
  const { phone } = await openDevicePair();
  await phone.stores.session.signOut();
  await phone.stores.erasure.deleteAllData();

  await signIn(phone);

  expect(listProjectNames(phone)).toEqual(['North bay']);
});

describe.each([1, 2, 3])(
  'an erasure that fails after %d writes',
  (writeCount) => {
    async function interruptErasure() {
      const pair = await openDevicePair();
      const { phone, projectId } = pair;
      await insertReading(phone, projectId, { note: 'Private' });
      await insertPhoto(phone, projectId);
      phone.services.storage.remainingWriteCount = writeCount;
      await expect(phone.stores.erasure.deleteAllData()).rejects.toThrow(
        'Simulated write failure',
      );
      await waitForIdle();
      phone.services.storage.remainingWriteCount = Infinity;
      return pair;
    }

    test('is completed by the next launch', async () => {
      const { phone } = await interruptErasure();

      const { services } = await restartDevice(phone);

      expect([...services.storage.values].join()).not.toMatch(
        /North bay|Private|grower@/,
      );
      expect(services.fileStore.listFilePaths()).toEqual([]);
    });

    test('sends nothing to another account', async () => {
      const { phone, server } = await interruptErasure();

      await signIn(phone, 'neighbour@example.com');

      expect(server.findAccount('neighbour@example.com')?.records).toEqual([]);
    });

    test('does not erase a project that is saved afterwards', async () => {
      const { phone } = await interruptErasure();

      await insertProject(phone.stores, { name: 'South bay' });

      expect(listProjectNames(await restartDevice(phone))).toEqual([
        'South bay',
      ]);
    });
  },
);
