import { range, sum } from 'd3-array';
import { LOG_SUMMARY_VERSION, summarizeLog } from '../../domain/log/logSummary';
import { getPhaseChangeTime } from '../../domain/project/project';
import type { Timestamp } from '../../types/compost';
import { CATALOG_PARTITION_ID, convertToEntity } from '../storedRecord';
import type { WriteProgress } from '../WriteProgress';
import { convertToLog } from './convertToLog';
import { Partition } from './Partition';
import {
  addRecordToHeader,
  createEmptyHeader,
  type PartitionHeader,
} from './partitionHeader';
import type { PartitionStorage, PartitionWrite } from './PartitionStorage';

const MAX_CACHED_RECORD_COUNT = 50_000;

/**
 * Holds the stored headers and the recently used partitions. The caller must
 * serialize all calls.
 */
export class PartitionCache {
  /** Each header as it was last read or committed. */
  readonly storedHeaders = new Map<string, PartitionHeader>();
  /** Least recently used first. */
  private readonly partitions = new Map<string, Partition>();
  private updatedHeaders = new Map<string, PartitionHeader>();

  constructor(private readonly storage: PartitionStorage) {}

  /** Returns the headers that were read or committed since the last call. */
  takeUpdatedHeaders(): Map<string, PartitionHeader> {
    const headers = this.updatedHeaders;
    this.updatedHeaders = new Map();
    return headers;
  }

  async loadHeaders(partitionIds: string[]): Promise<void> {
    const unknownIds = partitionIds.filter((id) => !this.storedHeaders.has(id));
    for (const [id, header] of await this.storage.readHeaders(unknownIds)) {
      if (header.summaryVersion === LOG_SUMMARY_VERSION) {
        this.setStoredHeader(id, header);
      } else {
        await this.rebuildHeader(new Partition(id, header));
      }
    }
  }

  /** Returns the partition with only the pages that were already cached. */
  async openPartition(id: string): Promise<Partition> {
    let partition = this.partitions.get(id);
    if (!partition) {
      await this.loadHeaders([id]);
      partition = new Partition(
        id,
        this.storedHeaders.get(id) ?? createEmptyHeader(),
      );
    }
    this.partitions.delete(id);
    this.partitions.set(id, partition);
    return partition;
  }

  /** Returns the partition with every page loaded. */
  async loadPartition(id: string): Promise<Partition> {
    const partition = await this.openPartition(id);
    await this.loadPages(partition);
    return partition;
  }

  async loadPages(partition: Partition, firstPageIndex = 0): Promise<void> {
    if (partition.isFullyLoaded) {
      return;
    }
    const damagedPageCount = await this.readPages(
      partition,
      range(firstPageIndex, partition.header.pageCount),
    );
    if (damagedPageCount > 0) {
      await this.rebuildHeader(partition);
    }
  }

  /**
   * Loads the last 1, 2, 4, ... pages, until `isSufficient` returns true or no
   * page remains. Returns the index of the first of those pages.
   */
  async loadLatestPages(
    partition: Partition,
    isSufficient: (firstPageIndex: number) => boolean,
  ): Promise<number> {
    for (let pageCount = 1; ; pageCount *= 2) {
      const firstPageIndex = Math.max(
        0,
        partition.header.pageCount - pageCount,
      );
      await this.loadPages(partition, firstPageIndex);
      if (firstPageIndex === 0 || isSufficient(firstPageIndex)) {
        return firstPageIndex;
      }
    }
  }

  async loadPhaseChangeTime(projectId: string): Promise<Timestamp | undefined> {
    const catalog = await this.loadPartition(CATALOG_PARTITION_ID);
    const record = catalog.findRecord({ kind: 'phase', id: projectId });
    return getPhaseChangeTime(convertToEntity<'phase'>(record));
  }

  /** Stores the headers and dirty pages of `partitions` in one atomic write. */
  async commitPartitions(
    partitions: Partition[],
    progress?: WriteProgress,
  ): Promise<void> {
    const writes: PartitionWrite[] = [];
    for (const partition of partitions) {
      // Precedes the copy of the header, because flushing can split a page.
      const pageTexts = new Map<number, string>();
      for (const page of partition.flushDirtyPages()) {
        pageTexts.set(page.pageIndex, page.text);
        await progress?.addSteps(page.recordCount);
      }
      writes.push({
        partitionId: partition.id,
        storedPageCount: this.storedHeaders.get(partition.id)?.pageCount ?? 0,
        pageTexts,
        header: { ...partition.header, outbox: { ...partition.header.outbox } },
      });
    }
    await this.storage.writePartitions(writes);
    for (const { partitionId, header } of writes) {
      this.setStoredHeader(partitionId, header);
    }
  }

  async removePartitions(ids: string[]): Promise<void> {
    for (const id of ids) {
      this.partitions.delete(id);
      this.storedHeaders.delete(id);
      this.updatedHeaders.delete(id);
    }
    for (const [id, header] of await this.storage.readHeaders(ids)) {
      await this.storage.removePartition(id, header.pageCount);
    }
  }

  /** Rolls back uncommitted changes: pages are read from storage again. */
  discardPartitions(): void {
    this.partitions.clear();
  }

  evictExcessPartitions(): void {
    let recordCount = sum(
      this.partitions.values(),
      (partition) => partition.loadedRecordCount,
    );
    for (const [id, partition] of this.partitions) {
      // The catalog and the most recently used log are never evicted.
      if (recordCount <= MAX_CACHED_RECORD_COUNT || this.partitions.size <= 2) {
        return;
      }
      if (id !== CATALOG_PARTITION_ID) {
        recordCount -= partition.loadedRecordCount;
        this.partitions.delete(id);
      }
    }
  }

  /** Keeps the readable records of each damaged page, and counts those pages. */
  private async readPages(
    partition: Partition,
    pageIndexes: number[],
  ): Promise<number> {
    const unloadedIndexes = pageIndexes.filter(
      (index) => !partition.isPageLoaded(index),
    );
    const pages = await this.storage.readPages(partition.id, unloadedIndexes);
    let damagedPageCount = 0;
    for (const [resultIndex, pageIndex] of unloadedIndexes.entries()) {
      const page = pages[resultIndex];
      partition.addLoadedPage(pageIndex, page?.records ?? []);
      if (page?.isDamaged) {
        partition.markPageDirty(pageIndex);
        damagedPageCount += 1;
      }
    }
    return damagedPageCount;
  }

  /** Commits `partition`, which must therefore hold no uncommitted records. */
  private async rebuildHeader(partition: Partition): Promise<void> {
    const { id, header } = partition;
    await this.readPages(partition, range(header.pageCount));
    Object.assign(header, createEmptyHeader(), { pageCount: header.pageCount });
    const records = partition.listRecords();
    records.forEach((record) => addRecordToHeader(header, record));
    if (id !== CATALOG_PARTITION_ID) {
      header.summary = summarizeLog(
        convertToLog(records),
        await this.loadPhaseChangeTime(id),
      );
    }
    await this.commitPartitions([partition]);
  }

  private setStoredHeader(id: string, header: PartitionHeader): void {
    this.storedHeaders.set(id, header);
    this.updatedHeaders.set(id, header);
  }
}
