import { range } from 'd3-array';
import { BODY_SCHEMAS, isRecordKind } from '../../domain/records/recordKinds';
import { splitIntoChunks } from '../../utils/splitIntoChunks';
import { getDeviceValueKey } from '../DeviceValue';
import { ERASURE_MARKER_KEY } from '../erasureMarker';
import {
  DATA_LOSS_KEYS,
  type JsonStorage,
  MAX_KEYS_PER_CALL,
  QUARANTINE_PREFIX,
} from '../JsonStorage';
import { CATALOG_PARTITION_ID, type StoredRecord } from '../storedRecord';
import { SYNC_CHECKPOINT_NAME } from '../syncCheckpoint';
import { createEmptyHeader, type PartitionHeader } from './partitionHeader';

const HEADER_PREFIX = 'header/';
const PAGE_PREFIX = 'page/';

export interface PartitionWrite {
  partitionId: string;
  header: PartitionHeader;
  /** The page count of the header that is being replaced. */
  storedPageCount: number;
  pageTexts: Map<number, string>;
}

export interface LoadedPage {
  records: StoredRecord[];
  /** If true, some or all of the stored page's records were lost. */
  isDamaged: boolean;
}

function getPageKey(partitionId: string, pageIndex: number): string {
  return `${PAGE_PREFIX}${partitionId}/${pageIndex}`;
}

// Bodies were validated before they were stored. These structural checks
// detect damage at a fraction of the cost of parsing each record with zod.

function isHeader(value: unknown): value is PartitionHeader {
  const header = value as Partial<PartitionHeader> | null | undefined;
  return (
    Number.isInteger(header?.pageCount) &&
    Number.isInteger(header?.outbox?.pendingCount) &&
    Number.isInteger(header?.summary?.readingCount)
  );
}

function isPage(value: unknown): value is StoredRecord[] {
  return (
    Array.isArray(value) &&
    value.every(
      (record: Partial<StoredRecord> | null) =>
        typeof record?.kind === 'string' &&
        typeof record.id === 'string' &&
        typeof record.body === 'object',
    )
  );
}

function hasValidBody({ kind, body }: StoredRecord): boolean {
  return (
    body === null ||
    (isRecordKind(kind) && BODY_SCHEMAS[kind].safeParse(body).success)
  );
}

/** Maps partition headers and pages to storage keys. */
export class PartitionStorage {
  constructor(private readonly storage: JsonStorage) {}

  /**
   * Omits partitions that do not exist. A lost or unreadable header is replaced
   * by one with `summaryVersion` 0, which makes the caller rebuild it.
   */
  async readHeaders(
    partitionIds: string[],
  ): Promise<Map<string, PartitionHeader>> {
    const keys = partitionIds.map((id) => HEADER_PREFIX + id);
    const results = await this.storage.readValues(keys, isHeader);
    // A first page is stored with its header, so one without it shows a loss.
    const orphanedPageKeys = await this.storage.findStoredKeys(
      partitionIds
        .filter((_, index) => results[index]?.status === 'missing')
        .map((id) => getPageKey(id, 0)),
    );
    const headers = new Map<string, PartitionHeader>();
    for (const [index, partitionId] of partitionIds.entries()) {
      const result = results[index];
      if (result?.status === 'found') {
        headers.set(partitionId, result.value);
      } else if (
        result?.status === 'unreadable' ||
        orphanedPageKeys.has(getPageKey(partitionId, 0))
      ) {
        const pageKeys = await this.storage.listKeys(
          `${PAGE_PREFIX}${partitionId}/`,
        );
        headers.set(partitionId, {
          ...createEmptyHeader(),
          pageCount: pageKeys.length,
          summaryVersion: 0,
        });
      }
    }
    return headers;
  }

  /** Returns an empty page in place of each missing or unreadable one. */
  async readPages(
    partitionId: string,
    pageIndexes: number[],
  ): Promise<LoadedPage[]> {
    const keys = pageIndexes.map((index) => getPageKey(partitionId, index));
    const results = await this.storage.readValues(keys, isPage);
    if (results.some((result) => result.status === 'missing')) {
      await this.storage.recordDataLoss();
    }
    const pages: LoadedPage[] = [];
    for (const [index, key] of keys.entries()) {
      const result = results[index];
      if (result?.status !== 'found') {
        pages.push({ records: [], isDamaged: true });
      } else if (partitionId === CATALOG_PARTITION_ID) {
        // One invalid catalog record would otherwise break every screen.
        pages.push(await this.quarantineInvalidRecords(key, result.value));
      } else {
        pages.push({ records: result.value, isDamaged: false });
      }
    }
    return pages;
  }

  /** Makes all of `writes` visible, or none of them. */
  async writePartitions(writes: PartitionWrite[]): Promise<void> {
    const newPages: [string, string][] = [];
    const visibleEntries: [string, string][] = [];
    for (const { partitionId, header, storedPageCount, pageTexts } of writes) {
      visibleEntries.push([
        HEADER_PREFIX + partitionId,
        JSON.stringify(header),
      ]);
      for (const [pageIndex, text] of pageTexts) {
        const isVisible = pageIndex === 0 || pageIndex < storedPageCount;
        const target = isVisible ? visibleEntries : newPages;
        target.push([getPageKey(partitionId, pageIndex), text]);
      }
    }
    if (newPages.length + visibleEntries.length <= MAX_KEYS_PER_CALL) {
      return this.storage.writeTexts([...newPages, ...visibleEntries]);
    }
    // No stored header counts the new pages yet, so they can be written in
    // separate calls without a reader seeing a partial result.
    for (const chunk of splitIntoChunks(newPages, MAX_KEYS_PER_CALL)) {
      await this.storage.writeTexts(chunk);
    }
    return this.storage.writeTexts(visibleEntries);
  }

  /** Removes the header last, so that an interrupted removal is found again. */
  removePartition(partitionId: string, pageCount: number): Promise<void> {
    const pageKeys = range(pageCount).map((index) =>
      getPageKey(partitionId, index),
    );
    return this.storage.removeKeys([...pageKeys, HEADER_PREFIX + partitionId]);
  }

  /**
   * Also removes the values that describe the records. The erasure marker is
   * last, so that an interrupted removal is found again.
   */
  async removeAllPartitions(): Promise<void> {
    for (const prefix of [HEADER_PREFIX, PAGE_PREFIX, QUARANTINE_PREFIX]) {
      await this.storage.removeKeys(await this.storage.listKeys(prefix));
    }
    await this.storage.removeKeys([
      getDeviceValueKey(SYNC_CHECKPOINT_NAME),
      ...DATA_LOSS_KEYS,
      ERASURE_MARKER_KEY,
    ]);
  }

  private async quarantineInvalidRecords(
    pageKey: string,
    records: StoredRecord[],
  ): Promise<LoadedPage> {
    const invalidRecords = records.filter((record) => !hasValidBody(record));
    if (invalidRecords.length === 0) {
      return { records, isDamaged: false };
    }
    await this.storage.quarantineText(pageKey, JSON.stringify(invalidRecords));
    return { records: records.filter(hasValidBody), isDamaged: true };
  }
}
