import { z } from 'zod';
import type { ProgressOptions } from '../../services/files/ZipArchiver';
import type { RecordEnvelope } from '../../services/sync/ApiClient';
import { DeviceValue } from '../../storage/DeviceValue';
import type { RecordRepository } from '../../storage/RecordRepository';
import {
  CATALOG_PARTITION_ID,
  getRecordKey,
  type StoredRecord,
} from '../../storage/storedRecord';
import { convertToRecord } from '../../sync/envelopes';
import type { PullHooks } from '../../sync/PullHooks';
import { SerialQueue } from '../../utils/async/SerialQueue';
import { throwIfAborted } from '../../utils/async/throwIfAborted';
import type { CoreStores } from '../createCoreStores';
import type { PhotoDirectory } from '../files/PhotoDirectory';
import { type MergePlan, type MergeSource, planMerge } from './planMerge';
import { isCopiedIfDeleted, shouldStoreRecord } from './restoreRules';

/** Copying a photo counts as this many records in the reported progress. */
const PHOTO_PROGRESS_WEIGHT = 100;

interface ApplyOptions {
  /** Called for each photo and record. Throwing undoes the whole write. */
  assertCanContinue: () => void;
  onProgress?: (fraction: number) => void;
}

/**
 * Stores restored records. Until a complete pull has followed, the server may
 * hold a deletion that this device has not seen, so the restored roots count
 * as unconfirmed, and a pulled deletion of one moves it to a copy.
 */
export class RestoreWriter implements PullHooks {
  private readonly repository: RecordRepository;
  private readonly unconfirmedKeys: DeviceValue<string[]>;
  // Keeps a pull from deleting or confirming a root while it is being restored.
  private readonly queue = new SerialQueue();

  constructor(
    private readonly core: CoreStores,
    private readonly photoDirectory: PhotoDirectory,
  ) {
    this.repository = core.database.repository;
    this.unconfirmedKeys = new DeviceValue(
      core.database.storage,
      'unconfirmedRestoreKeys',
      z.array(z.string()),
    );
    this.repository.subscribeToErasure(() => {
      // A key has no effect without its record, so a failure is harmless.
      this.clearUnconfirmedKeys().catch(() => undefined);
    });
  }

  /** Stores all of `source` or, on rejection, none of it. */
  restoreRecords(
    source: MergeSource,
    { signal, onProgress }: ProgressOptions,
  ): Promise<MergePlan[]> {
    return this.queue.runTask(async () => {
      const plans = await planMerge(this.core, source);
      await this.applyPlans(plans, [], {
        assertCanContinue: () => throwIfAborted(signal),
        onProgress,
      });
      return plans;
    });
  }

  prepareDeletions(tombstones: RecordEnvelope[]): Promise<void> {
    return this.queue.runTask(async () => {
      const keys = new Set(await this.unconfirmedKeys.readValue());
      const deletions = tombstones
        .filter(isCopiedIfDeleted)
        .map(convertToRecord);
      for (const tombstone of deletions) {
        if (keys.has(getRecordKey(tombstone))) {
          await this.moveToCopy(tombstone, deletions);
        }
      }
    });
  }

  confirmPull(): Promise<void> {
    return this.clearUnconfirmedKeys();
  }

  private clearUnconfirmedKeys(): Promise<void> {
    return this.queue.runTask(async () => {
      if (await this.unconfirmedKeys.readValue()) {
        await this.unconfirmedKeys.removeValue();
      }
    });
  }

  /** Stores `tombstone` and a copy of the records that it deletes, atomically. */
  private async moveToCopy(
    tombstone: StoredRecord,
    pulledTombstones: StoredRecord[],
  ): Promise<void> {
    let hasConcurrentEdit = false;
    const unsubscribe = this.repository.subscribeToChanges(({ origin }) => {
      hasConcurrentEdit ||= origin !== 'load';
    });
    try {
      const source = {
        directory: this.core.services.fileStore.documentDirectory,
        records: await this.loadAffectedRecords(tombstone),
      };
      const plans = await planMerge(this.core, source, pulledTombstones);
      await this.applyPlans(plans, [tombstone], {
        assertCanContinue() {
          if (hasConcurrentEdit) {
            // The copy would lack the edit. Sync retries the pull.
            throw new Error(`Records changed while copying ${tombstone.id}`);
          }
        },
      });
    } finally {
      unsubscribe();
    }
  }

  private async loadAffectedRecords({
    kind,
    id,
  }: StoredRecord): Promise<StoredRecord[]> {
    const catalog = await this.repository.loadRecords(CATALOG_PARTITION_ID);
    const log = kind === 'project' ? await this.repository.loadRecords(id) : [];
    return catalog
      .filter(
        (record) => !record.deleted && (record.projectId ?? record.id) === id,
      )
      .concat(log);
  }

  private async applyPlans(
    plans: MergePlan[],
    tombstones: StoredRecord[],
    { assertCanContinue, onProgress }: ApplyOptions,
  ): Promise<void> {
    const writes = tombstones.concat(...plans.map((plan) => plan.writes));
    const photoCopies = plans.flatMap((plan) => plan.photoCopies);
    if (writes.length === 0) {
      return;
    }
    const copiedPhotoIds = new Set(photoCopies.map(({ target }) => target.id));
    const totalWeight =
      writes.length + photoCopies.length * PHOTO_PROGRESS_WEIGHT;
    const { clock } = this.core.services;
    let copiedPhotoWeight = 0;

    function reportCopiedPhoto(): void {
      assertCanContinue();
      copiedPhotoWeight += PHOTO_PROGRESS_WEIGHT;
      onProgress?.(copiedPhotoWeight / totalWeight);
    }

    function reportWriteProgress(fraction: number): Promise<void> {
      onProgress?.(
        (copiedPhotoWeight + fraction * writes.length) / totalWeight,
      );
      return clock.yieldToEventLoop();
    }

    function resolveWrite(
      record: StoredRecord,
      stored: StoredRecord | undefined,
    ): StoredRecord | undefined {
      assertCanContinue();
      if (shouldStoreRecord(record, stored)) {
        return record;
      }
      // The device that took the photo may never have uploaded it.
      return stored?.body && copiedPhotoIds.has(stored.id)
        ? { ...stored, uploadState: 'pending' }
        : undefined;
    }

    await this.markUnconfirmed(plans);
    await this.photoDirectory.addFiles(
      photoCopies,
      () =>
        this.repository.writeRecords(
          'local',
          writes,
          resolveWrite,
          reportWriteProgress,
        ),
      reportCopiedPhoto,
    );
  }

  private async markUnconfirmed(plans: MergePlan[]): Promise<void> {
    const keys = new Set(await this.unconfirmedKeys.readValue());
    plans.forEach(({ root }) => keys.add(getRecordKey(root)));
    await this.unconfirmedKeys.writeValue(Array.from(keys));
  }
}
