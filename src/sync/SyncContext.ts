import type { Clock } from '../services/Clock';
import type { FileStore } from '../services/files/FileStore';
import type { ApiClient, Credentials } from '../services/sync/ApiClient';
import type { RecordRepository } from '../storage/RecordRepository';
import type { PullHooks } from './PullHooks';

/** The credentials and dependencies of one session's sync steps. */
export interface SyncContext extends Credentials {
  api: ApiClient;
  clock: Clock;
  fileStore: FileStore;
  repository: RecordRepository;
  pullHooks: PullHooks;
  /**
   * Throws if the session has ended. Call it before each request and write,
   * so that no data is sent or stored after a sign-out or an erasure.
   */
  assertActive(): void;
}
