import { UserFacingError } from '../domain/errors';
import type { LogEntry } from '../domain/log/logEntry';
import { SerialQueue } from '../utils/async/SerialQueue';
import { DeviceValue } from './DeviceValue';
import { ERASURE_MARKER, ERASURE_MARKER_KEY } from './erasureMarker';
import { checkFormatVersion } from './formatVersion';
import type { JsonStorage } from './JsonStorage';
import type { Partition } from './partitions/Partition';
import { PartitionCache } from './partitions/PartitionCache';
import type { PartitionHeader } from './partitions/partitionHeader';
import { PartitionStorage } from './partitions/PartitionStorage';
import { CATALOG_PARTITION_ID, type StoredRecord } from './storedRecord';
import {
  SYNC_CHECKPOINT_NAME,
  type SyncCheckpoint,
  syncCheckpointSchema,
} from './syncCheckpoint';
import { type ProgressReporter, WriteProgress } from './WriteProgress';
import {
  type DeletedProject,
  type RecordWrite,
  type WriteResolver,
  WriteTransaction,
} from './WriteTransaction';

export interface RepositoryChange {
  /** After `erase`, no record remains. */
  origin: 'load' | 'local' | 'sync' | 'erase';
  records: StoredRecord[];
  /** The children of these projects were removed without tombstones. */
  deletedProjects: DeletedProject[];
  headers: Map<string, PartitionHeader>;
}

type ChangeListener = (change: RepositoryChange) => void;

function listProjectIds(
  records: StoredRecord[],
  { deleted }: Pick<StoredRecord, 'deleted'>,
): string[] {
  return records
    .filter((record) => record.kind === 'project' && record.deleted === deleted)
    .map((record) => record.id);
}

/**
 * The device's record database. Operations run one at a time, and listeners
 * are notified of a change only after it is stored.
 */
export class RecordRepository {
  private readonly queue = new SerialQueue();
  private readonly listeners = new Set<ChangeListener>();
  private readonly partitionStorage: PartitionStorage;
  private readonly syncCheckpoint: DeviceValue<SyncCheckpoint>;
  private cache: PartitionCache;
  private isErasurePending = false;

  constructor(private readonly storage: JsonStorage) {
    this.partitionStorage = new PartitionStorage(storage);
    this.syncCheckpoint = new DeviceValue(
      storage,
      SYNC_CHECKPOINT_NAME,
      syncCheckpointSchema,
    );
    this.cache = new PartitionCache(this.partitionStorage);
  }

  /** The headers of the catalog and of each project's log, by partition id. */
  get headers(): ReadonlyMap<string, PartitionHeader> {
    return this.cache.storedHeaders;
  }

  /** Returns an unsubscriber. */
  subscribeToChanges(listener: ChangeListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Calls `listener` when all records are erased. Returns an unsubscriber. */
  subscribeToErasure(listener: () => void): () => void {
    return this.subscribeToChanges(({ origin }) => {
      if (origin === 'erase') {
        listener();
      }
    });
  }

  /** Loads the catalog and each project's header, but no log pages. */
  openDatabase(): Promise<void> {
    return this.runOperation(async () => {
      await checkFormatVersion(this.storage);
      if (await this.storage.hasKey(ERASURE_MARKER_KEY)) {
        await this.runErasure();
      }
      const catalog = await this.cache.loadPartition(CATALOG_PARTITION_ID);
      const records = catalog.listRecords();
      await this.cache.loadHeaders(listProjectIds(records, { deleted: false }));
      await this.removeDeletedLogs(listProjectIds(records, { deleted: true }));
      this.emitChange('load', records);
    });
  }

  /** Returns every record of a partition, including tombstones. */
  loadRecords(partitionId: string): Promise<StoredRecord[]> {
    return this.readPartition(partitionId, async (partition) => {
      await this.cache.loadPages(partition);
      return partition.listRecords();
    });
  }

  /** Returns a project's log entries, oldest first. */
  loadLog(projectId: string): Promise<readonly LogEntry[]> {
    return this.readPartition(projectId, async (partition) => {
      await this.cache.loadPages(partition);
      return partition.getSortedLog().listEntries();
    });
  }

  /** Reads pages newest first, until the header's pending count is reached. */
  loadPendingRecords(
    partitionId: string,
    stateField: 'syncState' | 'uploadState',
  ): Promise<StoredRecord[]> {
    const countField =
      stateField === 'syncState' ? 'pendingCount' : 'pendingUploadCount';
    return this.readPartition(partitionId, async (partition) => {
      const listPendingRecords = (pageIndex: number): StoredRecord[] =>
        partition
          .listRecords(pageIndex)
          .filter((record) => record[stateField] === 'pending');
      const firstPageIndex = await this.cache.loadLatestPages(
        partition,
        (pageIndex) =>
          listPendingRecords(pageIndex).length ===
          partition.header.outbox[countField],
      );
      return listPendingRecords(firstPageIndex);
    });
  }

  /**
   * Resolves each write against the stored record, and stores all results
   * atomically. `writes` must not refer to one record twice. A write to a
   * deleted project fails if `origin` is local, and is ignored otherwise.
   */
  writeRecords<Write extends RecordWrite>(
    origin: 'local' | 'sync',
    writes: readonly Write[],
    resolveWrite: WriteResolver<Write>,
    reportProgress?: ProgressReporter,
  ): Promise<void> {
    return this.runOperation(async () => {
      const catalog = await this.cache.loadPartition(CATALOG_PARTITION_ID);
      const transaction = new WriteTransaction(
        this.cache,
        catalog,
        resolveWrite,
        new WriteProgress(writes.length, reportProgress),
      );
      await transaction.applyWrites(writes);
      if (origin === 'local' && transaction.droppedWriteCount > 0) {
        throw new UserFacingError('This batch has been deleted.');
      }
      await transaction.commitChanges();
      const { writtenRecords, deletedProjects } = transaction;
      await this.removeDeletedLogs(
        deletedProjects.map((project) => project.projectId),
      );
      this.emitChange(origin, writtenRecords, deletedProjects);
    });
  }

  readSyncCheckpoint(): Promise<SyncCheckpoint | undefined> {
    return this.queue.runTask(() => this.syncCheckpoint.readValue());
  }

  writeSyncCheckpoint(checkpoint: SyncCheckpoint): Promise<void> {
    return this.queue.runTask(() => this.syncCheckpoint.writeValue(checkpoint));
  }

  /** Returns an id that changes each time that a stored value is lost. */
  readDataLossId(): Promise<string | undefined> {
    return this.queue.runTask(() => this.storage.readDataLossId());
  }

  /** Removes every record and quarantined value, leaving no tombstones. */
  async eraseAllRecords(): Promise<void> {
    await this.storage.writeTexts([ERASURE_MARKER]);
    await this.applyErasureMarker();
  }

  /** Like `eraseAllRecords`, for a caller that has stored `ERASURE_MARKER`. */
  applyErasureMarker(): Promise<void> {
    return this.queue.runTask(() => this.runErasure());
  }

  /** Removes every tombstone, and the sync checkpoint that this invalidates. */
  removeTombstones(): Promise<void> {
    return this.runOperation(async () => {
      await this.syncCheckpoint.removeValue();
      const catalog = await this.cache.loadPartition(CATALOG_PARTITION_ID);
      await this.cache.removePartitions(
        listProjectIds(catalog.listRecords(), { deleted: true }),
      );
      for (const partitionId of Array.from(this.headers.keys())) {
        const partition = await this.cache.loadPartition(partitionId);
        partition
          .listRecords()
          .filter((record) => record.deleted)
          .forEach((tombstone) => partition.removeRecord(tombstone));
        if (partition.isDirty) {
          await this.cache.commitPartitions([partition]);
        }
        this.cache.evictExcessPartitions();
      }
      this.emitChange('load');
    });
  }

  private readPartition<Items extends readonly unknown[]>(
    partitionId: string,
    readItems: (partition: Partition) => Promise<Items>,
  ): Promise<Items | []> {
    return this.runOperation(async () => {
      const catalog = await this.cache.loadPartition(CATALOG_PARTITION_ID);
      // A deleted project's log is still stored if its removal failed.
      if (catalog.findRecord({ kind: 'project', id: partitionId })?.deleted) {
        return [];
      }
      const items = await readItems(
        await this.cache.openPartition(partitionId),
      );
      // Loading a damaged page changes the header.
      this.emitChange('load');
      return items;
    });
  }

  private runErasure(): Promise<void> {
    this.isErasurePending = true;
    this.cache = new PartitionCache(this.partitionStorage);
    this.emitChange('erase');
    return this.finishPendingErasure();
  }

  private async finishPendingErasure(): Promise<void> {
    if (this.isErasurePending) {
      await this.partitionStorage.removeAllPartitions();
      this.isErasurePending = false;
    }
  }

  private async removeDeletedLogs(projectIds: string[]): Promise<void> {
    try {
      await this.cache.removePartitions(projectIds);
    } catch {
      // The tombstones already hide these logs, and each launch retries.
    }
  }

  private runOperation<Result>(
    operation: () => Promise<Result>,
  ): Promise<Result> {
    return this.queue.runTask(async () => {
      try {
        // While the marker is stored, the next launch would erase a new record.
        await this.finishPendingErasure();
        return await operation();
      } catch (error) {
        this.cache.discardPartitions();
        throw error;
      } finally {
        this.cache.evictExcessPartitions();
      }
    });
  }

  private emitChange(
    origin: RepositoryChange['origin'],
    records: StoredRecord[] = [],
    deletedProjects: DeletedProject[] = [],
  ): void {
    const headers = this.cache.takeUpdatedHeaders();
    if (origin === 'erase' || records.length > 0 || headers.size > 0) {
      const change = { origin, records, deletedProjects, headers };
      this.listeners.forEach((listener) => listener(change));
    }
  }
}
