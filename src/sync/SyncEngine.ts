import type { AppServices } from '../services/AppServices';
import type { Credentials } from '../services/sync/ApiClient';
import type {
  RecordRepository,
  RepositoryChange,
} from '../storage/RecordRepository';
import { DiscardDetector, type DiscardedChange } from './DiscardDetector';
import type { PullHooks } from './PullHooks';
import { pushChanges } from './pushChanges';
import { type PullProgress, RecordPuller } from './RecordPuller';
import { RetryingTask, type TaskState } from './RetryingTask';
import type { SyncContext } from './SyncContext';
import { uploadPhotos } from './uploadPhotos';

export interface SyncListener {
  onStateChange: (state: TaskState) => void;
  onPullProgress: (progress: PullProgress) => void;
  onChangesDiscarded: (changes: DiscardedChange[]) => void;
}

/** Keeps the repository in sync with one account, for one session. */
export class SyncEngine {
  private readonly context: SyncContext;
  private readonly task: RetryingTask;
  private readonly puller: RecordPuller;
  private readonly discardDetector = new DiscardDetector();
  private readonly uploadFailureCountsById = new Map<string, number>();
  private unsubscribeFromChanges?: () => void;
  private unsubscribeFromHints?: () => void;
  private mayHaveMissedChanges = true;

  constructor(
    private readonly services: AppServices,
    repository: RecordRepository,
    credentials: Credentials,
    private readonly listener: SyncListener,
    pullHooks: PullHooks,
  ) {
    const { api, clock, fileStore } = services;
    const assertActive = (): void => this.assertActive();
    this.context = {
      ...credentials,
      api,
      clock,
      fileStore,
      repository,
      pullHooks,
      assertActive,
    };
    this.task = new RetryingTask(
      () => this.runSync(),
      clock,
      listener.onStateChange,
    );
    this.puller = new RecordPuller(
      this.context,
      this.discardDetector,
      listener.onPullProgress,
    );
  }

  startEngine(): void {
    this.unsubscribeFromChanges = this.context.repository.subscribeToChanges(
      (change) => this.handleChange(change),
    );
    this.resumeSync();
  }

  /** No request or write starts after this call. */
  stopEngine(): void {
    this.task.stopTask();
    this.unsubscribeFromChanges?.();
    this.unsubscribeFromHints?.();
  }

  /** Call after a suspension or a network change, which can break the socket. */
  resumeSync(): void {
    this.unsubscribeFromHints?.();
    this.unsubscribeFromHints = this.services.notifier.remoteRegister(
      this.context.token,
      () => void this.requestSync(),
    );
    this.mayHaveMissedChanges = true;
    void this.requestSync();
  }

  /** Resolves when sync has finished or is backing off, and never rejects. */
  requestSync(): Promise<void> {
    return this.task.requestRun();
  }

  private async runSync(): Promise<void> {
    // Pulling first reveals deletions while the changes that they discard are
    // still pending. It also stores a cursor before the first push; without
    // one, a server restore that loses the push would go undetected.
    if (this.mayHaveMissedChanges) {
      await this.puller.pullChanges();
    }
    this.mayHaveMissedChanges = true;
    do {
      await pushChanges(this.context, this.discardDetector);
    } while ((await this.puller.pullChanges()) === 'restarted');
    this.mayHaveMissedChanges = false;
    await uploadPhotos(
      this.context,
      this.uploadFailureCountsById,
      () => this.task.isRunRequested,
    );
  }

  private handleChange(change: RepositoryChange): void {
    if (change.origin === 'local') {
      void this.requestSync();
    } else if (change.origin === 'sync') {
      const changes = this.discardDetector.findDiscardedChanges(change);
      if (changes.length > 0) {
        this.listener.onChangesDiscarded(changes);
      }
    }
  }

  private assertActive(): void {
    if (this.task.isStopped) {
      throw new Error('SyncEngine has been stopped');
    }
  }
}
