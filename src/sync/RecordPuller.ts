import type { PullResponse, RecordEnvelope } from '../services/sync/ApiClient';
import { hasStatus } from '../services/sync/ApiError';
import type { SyncCheckpoint } from '../storage/syncCheckpoint';
import type { Timestamp } from '../types/compost';
import type { DiscardDetector } from './DiscardDetector';
import { mergePulledRecord } from './mergeRules';
import { markAllPending, markUnknownUploadsPending } from './outbox';
import type { SyncContext } from './SyncContext';

export interface PullProgress {
  /** When a pull last reached the final page. Absent in a first download. */
  completedAt?: Timestamp;
  /** The records that the latest pull has received. */
  recordCount: number;
}

type PullStart = Omit<SyncCheckpoint, 'since'> & { since?: string };

/** Merges the server's changes, and maintains the sync checkpoint. */
export class RecordPuller {
  constructor(
    private readonly context: SyncContext,
    private readonly discardDetector: DiscardDetector,
    private readonly onProgress: (progress: PullProgress) => void,
  ) {}

  /** After `restarted`, the records that the server lacks are pending. */
  async pullChanges(): Promise<'continued' | 'restarted'> {
    const { repository, accountId } = this.context;
    const checkpoint = await repository.readSyncCheckpoint();
    const dataLossId = await repository.readDataLossId();
    const isKnownAccount = checkpoint?.accountId === accountId;
    if (isKnownAccount) {
      try {
        if (checkpoint.dataLossId !== dataLossId) {
          // The stored cursor is kept, because only it can reveal a restore.
          await this.mergePages(undefined);
          await markUnknownUploadsPending(this.context);
        }
        await this.advanceCheckpoint({ ...checkpoint, dataLossId });
        return 'continued';
      } catch (error) {
        if (!hasStatus(error, 409)) {
          throw error;
        }
      }
    }
    // An interruption repeats this step, since the checkpoint is replaced last.
    await markAllPending(
      this.context,
      isKnownAccount ? 'serverRestore' : 'newAccount',
    );
    await this.advanceCheckpoint({ accountId, dataLossId });
    return 'restarted';
  }

  private async advanceCheckpoint(start: PullStart): Promise<void> {
    const { repository, clock } = this.context;
    let recordCount = 0;
    this.onProgress({ completedAt: start.completedAt, recordCount });
    await this.mergePages(start.since, async ({ records, since, hasMore }) => {
      const completedAt = hasMore ? start.completedAt : clock.getCurrentTime();
      this.context.assertActive();
      await repository.writeSyncCheckpoint({ ...start, since, completedAt });
      recordCount += records.length;
      this.onProgress({ completedAt, recordCount });
    });
    this.discardDetector.confirmPushes();
    this.context.assertActive();
    await this.context.pullHooks.confirmPull();
  }

  private async mergePages(
    since: string | undefined,
    onPageStored?: (page: PullResponse) => Promise<void>,
  ): Promise<void> {
    let nextPage: Promise<PullResponse> | undefined = this.fetchPage(since);
    while (nextPage) {
      const page: PullResponse = await nextPage;
      // The next page downloads while this one is stored. Its rejection is
      // thrown by the `await` above, or is irrelevant if storing fails.
      nextPage = page.hasMore ? this.fetchPage(page.since) : undefined;
      if (nextPage) {
        nextPage.catch(() => undefined);
        // The request is sent asynchronously, and merging would delay it.
        await this.context.clock.yieldToEventLoop();
      }
      await this.mergeRecords(page.records);
      await onPageStored?.(page);
    }
  }

  private fetchPage(since: string | undefined): Promise<PullResponse> {
    this.context.assertActive();
    return this.context.api.pullRecords(this.context.token, since);
  }

  private async mergeRecords(envelopes: RecordEnvelope[]): Promise<void> {
    const { repository, pullHooks } = this.context;
    const tombstones = envelopes.filter((envelope) => envelope.deleted);
    if (tombstones.length > 0) {
      this.context.assertActive();
      await pullHooks.prepareDeletions(tombstones);
    }
    this.context.assertActive();
    return repository.writeRecords('sync', envelopes, (pulled, local) => {
      if (pulled.deleted && local) {
        this.discardDetector.trackDeletion(local);
      }
      return mergePulledRecord(pulled, local);
    });
  }
}
