import type { Credentials } from './ApiClient';

/** Secure storage for one session token and the account that it belongs to. */
export interface TokenStore {
  readCredentials(): Promise<Credentials | undefined>;
  writeCredentials(credentials: Credentials): Promise<void>;
  removeCredentials(): Promise<void>;
}
