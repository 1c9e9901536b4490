import { sum } from 'd3-array';
import {
  action,
  actionBound,
  compareShallow,
  computed,
  makeObservable,
  observable,
  observableRef,
  reaction,
} from 'mobx';
import type { AppServices } from '../../services/AppServices';
import { hasStatus, isNetworkError } from '../../services/sync/ApiError';
import type { OutboxCounts } from '../../storage/partitions/partitionHeader';
import type { RecordRepository } from '../../storage/RecordRepository';
import type { RecordReference, StoredRecord } from '../../storage/storedRecord';
import type { DiscardedChange } from '../../sync/DiscardDetector';
import { loadFailedRecords, requeueRecords } from '../../sync/outbox';
import type { PullHooks } from '../../sync/PullHooks';
import type { PullProgress } from '../../sync/RecordPuller';
import type { TaskState } from '../../sync/RetryingTask';
import { SyncEngine, type SyncListener } from '../../sync/SyncEngine';
import type { Timestamp } from '../../types/compost';
import type { CatalogStore } from '../CatalogStore';
import type { DatabaseStore } from '../DatabaseStore';
import type { SessionStore } from './SessionStore';

export type SyncStatus =
  /** Not signed in. */
  | 'off'
  /** The session has expired, and needs a new code. */
  | 'paused'
  /** The device has no network, or the server is unreachable. */
  | 'offline'
  | 'syncing'
  /** The server or the local storage failed, and a retry is scheduled. */
  | 'retrying'
  /** The server refused some records or photos, which wait for Retry. */
  | 'refused'
  | 'synced';

/** Runs a `SyncEngine` while the user is signed in, and exposes its state. */
export class SyncStore {
  isOnline = true;
  /** Local changes that deletions on other devices have discarded. */
  discardedChanges: DiscardedChange[] = [];
  private taskState: TaskState = { status: 'idle' };
  private pullProgress: PullProgress | undefined = undefined;
  private engine?: SyncEngine;
  private readonly repository: RecordRepository;

  constructor(
    private readonly services: AppServices,
    database: DatabaseStore,
    private readonly catalog: CatalogStore,
    private readonly session: SessionStore,
    private readonly pullHooks: PullHooks,
  ) {
    this.repository = database.repository;
    makeObservable<
      this,
      'taskState' | 'pullProgress' | 'replaceEngine' | 'handleConnectivity'
    >(this, {
      isOnline: observable,
      discardedChanges: observableRef,
      taskState: observableRef,
      pullProgress: observableRef,
      status: computed,
      outbox: computed({ equals: compareShallow }),
      firstDownloadRecordCount: computed,
      addDiscardedChanges: action,
      dismissDiscardedChanges: action,
      replaceEngine: actionBound,
      handleConnectivity: actionBound,
    });
    reaction(() => session.credentials, this.replaceEngine);
    // The pull restores the records of a quarantined value.
    reaction(
      () => database.unreadableValueCount,
      () => void this.requestSync(),
    );
    this.repository.subscribeToErasure(() => {
      this.dismissDiscardedChanges();
      this.replaceEngine();
    });
    services.connectivity.subscribeToConnectivity(this.handleConnectivity);
    services.lifecycle.subscribeToForeground(() => this.engine?.resumeSync());
  }

  get status(): SyncStatus {
    if (this.session.status !== 'signedIn') {
      return this.session.status === 'expired' ? 'paused' : 'off';
    }
    if (!this.isOnline) {
      return 'offline';
    }
    switch (this.taskState.status) {
      case 'running':
        return 'syncing';
      case 'backingOff':
        return isNetworkError(this.taskState.error) ? 'offline' : 'retrying';
      case 'idle':
        return this.outbox.failedCount + this.outbox.failedUploadCount > 0
          ? 'refused'
          : 'synced';
    }
  }

  /** The totals over all projects, whether or not the user is signed in. */
  get outbox(): OutboxCounts {
    const counts = Array.from(this.catalog.outboxCounts.values());
    return {
      pendingCount: sum(counts, (count) => count.pendingCount),
      failedCount: sum(counts, (count) => count.failedCount),
      pendingUploadCount: sum(counts, (count) => count.pendingUploadCount),
      failedUploadCount: sum(counts, (count) => count.failedUploadCount),
    };
  }

  get lastSyncedAt(): Timestamp | undefined {
    return this.pullProgress?.completedAt;
  }

  /** Present until the first download is complete. Its total is unknown. */
  get firstDownloadRecordCount(): number | undefined {
    return this.lastSyncedAt === undefined
      ? this.pullProgress?.recordCount
      : undefined;
  }

  /** Resolves when sync has finished or is backing off, and never rejects. */
  async requestSync(): Promise<void> {
    await this.engine?.requestSync();
  }

  /** Each record's `syncError` holds the server's message. */
  loadFailedRecords(): Promise<StoredRecord[]> {
    return loadFailedRecords(this.repository);
  }

  /** Sends refused records and photos again: `records`, or else all of them. */
  async retryRecords(records?: RecordReference[]): Promise<void> {
    await requeueRecords(
      this.repository,
      records ?? (await this.loadFailedRecords()),
    );
    await this.requestSync();
  }

  addDiscardedChanges(changes: DiscardedChange[]): void {
    this.discardedChanges = [...this.discardedChanges, ...changes];
  }

  dismissDiscardedChanges(): void {
    this.discardedChanges = [];
  }

  private replaceEngine(): void {
    const { credentials } = this.session;
    this.engine?.stopEngine();
    this.pullProgress = undefined;
    const listener: SyncListener = {
      onStateChange: action((state) => this.handleTaskState(state)),
      onPullProgress: action((progress) => {
        this.pullProgress = progress;
      }),
      onChangesDiscarded: (changes) => this.addDiscardedChanges(changes),
    };
    this.engine =
      credentials &&
      new SyncEngine(
        this.services,
        this.repository,
        credentials,
        listener,
        this.pullHooks,
      );
    this.engine?.startEngine();
  }

  private handleTaskState(state: TaskState): void {
    this.taskState = state;
    if (state.status === 'backingOff' && hasStatus(state.error, 401)) {
      this.session.expireSession();
    }
  }

  private handleConnectivity(isOnline: boolean): void {
    this.isOnline = isOnline;
    if (isOnline) {
      this.engine?.resumeSync();
    }
  }
}
