import { reaction } from 'mobx';
import { MemoryTokenStore } from '../../../dev/fakes/sync/MemoryTokenStore';
import { createServerError } from '../../../dev/fakes/sync/serverErrors';
import { insertProject, openStores } from '../../helpers/openStores';
import {
  disconnectDevices,
  EMAIL,
  insertReading,
  listProjectNames,
  loadLog,
  openDevicePair,
  openSignedInDevice,
  reconnectDevices,
  restartDevice,
  signIn,
  waitForIdle,
} from '../../helpers/syncDevices';

describe('sign-in', () => {
  test('a device that never signs in sends no request', async () => {
    const { stores, services } = await openStores();

    await insertProject(stores);
    services.lifecycle.emitForeground();
    await waitForIdle();

    expect(stores.sync.status).toBe('off');
    expect(services.api.requestNames).toEqual([]);
  });

  test('the first sign-in adopts the local data', async () => {
    const { phone, server } = await openDevicePair();
    const newDevice = await openStores({ server });
    await insertProject(newDevice.stores, { name: 'South bay' });

    await signIn(newDevice);

    expect(listProjectNames(phone)).toEqual(['North bay', 'South bay']);
  });

  test('the first download reports the records received so far', async () => {
    const { phone, server, projectId } = await openDevicePair();
    await insertReading(phone, projectId);
    await insertReading(phone, projectId);
    server.pageSize = 1;
    const newDevice = await openStores({ server });
    const counts: unknown[] = [];
    reaction(
      () => newDevice.stores.sync.firstDownloadRecordCount,
      (count) => counts.push(count),
    );

    await signIn(newDevice);

    expect(counts).toEqual([0, 1, 2, undefined]);
  });

  test.each([
    ['wrongCode', 'wrongCode'],
    ['expiredCode', 'expiredCode'],
    ['rateLimited', 'rateLimited'],
    ['internalError', 'serverError'],
  ] as const)('error code %s fails with reason %s', async (code, reason) => {
    const device = await openStores();
    device.services.api.errors.verifyCode = createServerError(code);

    await expect(signIn(device)).rejects.toMatchObject({ reason });
  });

  test('a request without a network fails with reason offline', async () => {
    const device = await openStores();
    disconnectDevices(device);

    await expect(signIn(device)).rejects.toMatchObject({ reason: 'offline' });
  });
});

describe('launch', () => {
  test('the session is restored', async () => {
    const { stores } = await restartDevice(await openSignedInDevice());

    expect(stores.session.status).toBe('signedIn');
    expect(stores.session.owner?.email).toBe(EMAIL);
  });

  test('the token of an earlier installation is removed', async () => {
    const tokenStore = new MemoryTokenStore({ accountId: 'old', token: 'old' });

    await openStores({ tokenStore });
    await waitForIdle();

    expect(tokenStore.credentials).toBeUndefined();
  });

  test.each([
    ['no token', undefined],
    ['another account’s token', { accountId: 'other', token: 'other' }],
  ])('a keychain with %s asks for a new code', async (_, credentials) => {
    const device = await openSignedInDevice();
    device.services.tokenStore.credentials = credentials;

    const { stores, services } = await restartDevice(device);

    expect(stores.session.status).toBe('expired');
    expect(services.api.requestNames).toEqual([]);
  });
});

describe('sign-out', () => {
  test('the token is revoked and removed', async () => {
    const { stores, services } = await openSignedInDevice();
    const { token } = stores.session.credentials!;

    await stores.session.signOut();
    await waitForIdle();

    expect(services.tokenStore.credentials).toBeUndefined();
    expect(() => services.server.pullRecords(token)).toThrow('Sign in again');
  });

  test('pending changes wait for the next sign-in', async () => {
    const { phone, tablet, projectId } = await openDevicePair();
    disconnectDevices(phone);
    await insertReading(phone, projectId);
    await phone.stores.session.signOut();
    await reconnectDevices(phone);
    expect(await loadLog(tablet, projectId)).toHaveLength(0);

    await signIn(phone);

    expect(await loadLog(tablet, projectId)).toHaveLength(1);
  });
});
