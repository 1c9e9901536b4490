import type { RecordEnvelope } from '../services/sync/ApiClient';

/** Lets another feature act during a pull. A rejection fails the pull. */
export interface PullHooks {
  /** Awaited before a page that holds `tombstones` is merged. */
  prepareDeletions(tombstones: RecordEnvelope[]): Promise<void>;
  /** Awaited after a pull has stored its final page. */
  confirmPull(): Promise<void>;
}
