import { reaction } from 'mobx';
import { MemoryTokenStore } from '../../../dev/fakes/sync/MemoryTokenStore';
import { createServerError } from '../../../dev/fakes/sync/serverErrors';
import { insertProject, openStores } from '../../helpers/openStores';
import {
  disconnectDevices,
  EMAIL,
  insertPhoto,
  insertReading,
  listProjectNames,
  loadEnvelopes,
  loadLog,
  openDevicePair,
  openSignedInDevice,
  reconnectDevices,
  restartDevice,
  signIn,
  waitForIdle,
} from '../../helpers/syncDevices';

const OTHER_EMAIL = 'neighbour@example.com';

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

describe('sign-in to another account', () => {
  async function startAccountSwitch() {
    const pair = await openDevicePair();
    await insertPhoto(pair.phone, pair.projectId);
    await pair.phone.stores.session.signOut();
    await signIn(pair.phone, OTHER_EMAIL);
    return { ...pair, otherAccount: pair.server.findAccount(OTHER_EMAIL)! };
  }

  test('nothing moves before the answer', async () => {
    const { phone, otherAccount } = await startAccountSwitch();

    expect(phone.stores.signIn.accountSwitch).toMatchObject({
      email: OTHER_EMAIL,
      previousEmail: EMAIL,
    });
    expect(otherAccount.records).toEqual([]);
  });

  test('copy uploads the records and photos to it', async () => {
    const { phone, account, otherAccount } = await startAccountSwitch();

    await phone.stores.signIn.confirmAccountSwitch('copy');
    await waitForIdle();

    expect(otherAccount.records).toEqual(account.records);
    expect(otherAccount.media.size).toBe(1);
  });

  test('copy does not carry deletions from one account to the other', async () => {
    const { phone, tablet, projectId } = await startAccountSwitch();
    await phone.stores.signIn.confirmAccountSwitch('copy');
    await insertProject(phone.stores, { name: 'South bay' });
    await phone.stores.projects.deleteProject(projectId);
    await phone.stores.session.signOut();
    await signIn(phone);

    await phone.stores.signIn.confirmAccountSwitch('copy');
    await waitForIdle();

    expect(listProjectNames(tablet)).toEqual(['North bay', 'South bay']);
    expect(await loadEnvelopes(phone)).toEqual(await loadEnvelopes(tablet));
  });

  test('copy does not carry the deletion of a log entry', async () => {
    const { phone, tablet, projectId } = await startAccountSwitch();
    await phone.stores.signIn.confirmAccountSwitch('copy');
    await phone.stores.logs.deleteEntry((await loadLog(phone, projectId))[0]);
    await phone.stores.session.signOut();
    await signIn(phone);

    await phone.stores.signIn.confirmAccountSwitch('copy');
    await waitForIdle();

    expect(await loadLog(tablet, projectId)).toHaveLength(1);
  });

  test('a device with only settings and tombstones signs in and sends nothing', async () => {
    const { phone, server, projectId } = await openDevicePair();
    await phone.stores.preferences.saveSetting('reminderHour', 6);
    await phone.stores.projects.deleteProject(projectId);
    await phone.stores.session.signOut();

    expect(await signIn(phone, OTHER_EMAIL)).toBe('signedIn');

    expect(server.findAccount(OTHER_EMAIL)?.records).toEqual([]);
  });

  test('remove empties this device only', async () => {
    const { phone, tablet, otherAccount } = await startAccountSwitch();

    await phone.stores.signIn.confirmAccountSwitch('remove');
    await waitForIdle();

    expect(listProjectNames(phone)).toEqual([]);
    expect(listProjectNames(tablet)).toEqual(['North bay']);
    expect(otherAccount.records).toEqual([]);
  });

  test('cancel leaves the data with its owner', async () => {
    const { phone } = await startAccountSwitch();

    phone.stores.signIn.cancelAccountSwitch();

    expect(phone.stores.signIn.accountSwitch).toBeUndefined();
    expect(phone.stores.session.status).toBe('signedOut');
    expect(phone.stores.session.owner?.email).toBe(EMAIL);
  });
});
