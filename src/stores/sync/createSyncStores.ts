import type { PullHooks } from '../../sync/PullHooks';
import type { CoreStores } from '../createCoreStores';
import type { PhotoFileStore } from '../files/PhotoFileStore';
import { connectPhotoDownloads } from './connectPhotoDownloads';
import { ErasureStore } from './ErasureStore';
import { persistDiscardedChanges } from './persistDiscardedChanges';
import { SessionStore } from './SessionStore';
import { SignInStore } from './SignInStore';
import { SyncStore } from './SyncStore';

export interface SyncStores {
  session: SessionStore;
  signIn: SignInStore;
  erasure: ErasureStore;
  sync: SyncStore;
}

export function createSyncStores(
  core: CoreStores,
  photoFiles: PhotoFileStore,
  pullHooks: PullHooks,
): SyncStores {
  const { services, database, catalog } = core;
  const { repository } = database;
  const session = new SessionStore(services, database);
  const sync = new SyncStore(services, database, catalog, session, pullHooks);
  const erasure = new ErasureStore(services, repository, session);
  const signIn = new SignInStore(services, repository, session, erasure);
  connectPhotoDownloads(photoFiles, services.api, session, sync);
  persistDiscardedChanges(sync, database);
  return { session, signIn, erasure, sync };
}
