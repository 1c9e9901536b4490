import { insertProject } from '../../helpers/openStores';
import {
  EMAIL,
  insertPhoto,
  listProjectNames,
  loadEnvelopes,
  loadLog,
  openDevicePair,
  signIn,
  waitForIdle,
} from '../../helpers/syncDevices';

const OTHER_EMAIL = 'neighbour@example.com';

describe('sign-in to another account', () => {
  async function startAccountSwitch() {
    const pair = await openDevicePair();
    await insertPhoto(pair.phone, pair.projectId);
    await pair.phone.stores.session.signOut();
    await signIn(pair.phone, OTHER_EMAIL);
    return { ...pair, otherAccount: pair.server.findAccount(OTHER_EMAIL)! };
  }

  test('no record is pushed before the confirmation', async () => {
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

  test('copy does not propagate deletions from one account to the other', async () => {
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

  test('copy does not propagate the deletion of a log entry', async () => {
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

  test('remove erases this device only', async () => {
    const { phone, tablet, otherAccount } = await startAccountSwitch();

    await phone.stores.signIn.confirmAccountSwitch('remove');
    await waitForIdle();

    expect(listProjectNames(phone)).toEqual([]);
    expect(listProjectNames(tablet)).toEqual(['North bay']);
    expect(otherAccount.records).toEqual([]);
  });

  test('cancel keeps the previous owner', async () => {
    const { phone } = await startAccountSwitch();

    phone.stores.signIn.cancelAccountSwitch();

    expect(phone.stores.signIn.accountSwitch).toBeUndefined();
    expect(phone.stores.session.status).toBe('signedOut');
    expect(phone.stores.session.owner?.email).toBe(EMAIL);
  });
});
