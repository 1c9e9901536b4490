import type { ApiClient } from './ApiClient';
import type { Connectivity } from './Connectivity';
import type { TokenStore } from './TokenStore';

export interface SyncServices {
  api: ApiClient;
  tokenStore: TokenStore;
  connectivity: Connectivity;
}
