import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { keychainTokenStore } from '../../../src/adapters/sync/keychainTokenStore';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const service = 'app.tilth.session';
const credentials = { accountId: 'account', token: 'token' };

test('the token is stored for this device only', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue({ service } as never);

  await keychainTokenStore.writeCredentials(credentials);

  expect(setGenericPassword).toHaveBeenCalledWith('account', 'token', {
    service,
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });
});

test('a write that the keychain declines is an error', async () => {
  jest.mocked(setGenericPassword).mockResolvedValue(false);

  await expect(
    keychainTokenStore.writeCredentials(credentials),
  ).rejects.toThrow(service);
});

test.each([
  [{ username: 'account', password: 'token' }, credentials],
  [false, undefined],
])('the item %j reads as %j', async (item, expected) => {
  jest.mocked(getGenericPassword).mockResolvedValue(item as never);

  expect(await keychainTokenStore.readCredentials()).toEqual(expected);
});

test('removal resets the same service', async () => {
  await keychainTokenStore.removeCredentials();

  expect(resetGenericPassword).toHaveBeenCalledWith({ service });
});
