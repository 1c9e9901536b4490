import type { Credentials } from '../../../src/services/sync/ApiClient';
import type { TokenStore } from '../../../src/services/sync/TokenStore';

export class MemoryTokenStore implements TokenStore {
  constructor(public credentials?: Credentials) {}

  async readCredentials(): Promise<Credentials | undefined> {
    return this.credentials;
  }

  async writeCredentials(credentials: Credentials): Promise<void> {
    this.credentials = credentials;
  }

  async removeCredentials(): Promise<void> {
    this.credentials = undefined;
  }
}
