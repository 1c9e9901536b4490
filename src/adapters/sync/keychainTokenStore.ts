import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { TokenStore } from '../../services/sync/TokenStore';

const service = 'app.tilth.session';

export const keychainTokenStore: TokenStore = {
  async readCredentials() {
    const item = await getGenericPassword({ service });
    return item
      ? { accountId: item.username, token: item.password }
      : undefined;
  },

  async writeCredentials({ accountId, token }) {
    const result = await setGenericPassword(accountId, token, {
      service,
      // Keeps a backup from restoring the token to another device.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error(`The keychain did not store the item for ${service}`);
    }
  },

  async removeCredentials() {
    await resetGenericPassword({ service });
  },
};
