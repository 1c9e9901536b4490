import { range } from 'd3-array';
import type { RecordReference, StoredRecord } from '../storedRecord';
import {
  addRecordToHeader,
  adjustOutboxCounts,
  type PartitionHeader,
} from './partitionHeader';
import { RecordIndex, type RecordLocation } from './RecordIndex';
import { SortedLog } from './SortedLog';

/** Bounds the bytes that one save writes, whatever the partition's size. */
const MAX_RECORDS_PER_PAGE = 50;
/** At 3 UTF-8 bytes per character, keeps a stored value below 1 MB. */
const MAX_PAGE_TEXT_LENGTH = 300_000;

interface SerializedPage {
  pageIndex: number;
  recordCount: number;
  text: string;
}

/** The in-memory working copy of a partition. Pages are loaded on demand. */
export class Partition {
  readonly header: PartitionHeader;
  loadedRecordCount = 0;
  private readonly pages = new Map<number, StoredRecord[]>();
  private readonly dirtyPageIndexes = new Set<number>();
  private readonly index = new RecordIndex(this.pages);
  private sortedLog?: SortedLog;

  constructor(
    readonly id: string,
    storedHeader: PartitionHeader,
  ) {
    this.header = { ...storedHeader, outbox: { ...storedHeader.outbox } };
  }

  get isDirty(): boolean {
    return this.dirtyPageIndexes.size > 0;
  }

  get isFullyLoaded(): boolean {
    return this.pages.size === this.header.pageCount;
  }

  isPageLoaded(pageIndex: number): boolean {
    return this.pages.has(pageIndex);
  }

  addLoadedPage(pageIndex: number, records: StoredRecord[]): void {
    this.pages.set(pageIndex, records);
    this.loadedRecordCount += records.length;
    this.index.trackRecords(pageIndex, 0);
  }

  /** Searches the loaded pages only. */
  findRecord(reference: RecordReference): StoredRecord | undefined {
    const location = this.findLocation(reference);
    return location && this.getPage(location.pageIndex)[location.recordIndex];
  }

  /** True if `findRecord` would return the same with every page loaded. */
  canResolveReference(reference: RecordReference): boolean {
    return (
      this.isFullyLoaded ||
      reference.id > this.header.maxRecordId ||
      this.findLocation(reference) !== undefined
    );
  }

  /** Lists the records of the loaded pages, from `firstPageIndex` onwards. */
  listRecords(firstPageIndex = 0): StoredRecord[] {
    const records: StoredRecord[] = [];
    for (const pageIndex of range(firstPageIndex, this.header.pageCount)) {
      records.push(...(this.pages.get(pageIndex) ?? []));
    }
    return records;
  }

  /** Requires a fully loaded log. Later writes keep the result current. */
  getSortedLog(): SortedLog {
    this.sortedLog ??= new SortedLog(this.listRecords());
    return this.sortedLog;
  }

  /** Replaces the loaded record with the same key, or appends `record`. */
  putRecord(record: StoredRecord): void {
    const location = this.findLocation(record);
    if (!location) {
      this.appendRecord(record);
      return;
    }
    const page = this.getPage(location.pageIndex);
    const previous = page[location.recordIndex];
    if (previous) {
      adjustOutboxCounts(this.header.outbox, previous, -1);
    }
    page[location.recordIndex] = record;
    this.trackWrite(record, location.pageIndex);
  }

  /** In a log, `record` must be a tombstone: the sorted log is not updated. */
  removeRecord(record: StoredRecord): void {
    const location = this.findLocation(record);
    if (location) {
      adjustOutboxCounts(this.header.outbox, record, -1);
      this.extractRecords(location.pageIndex, location.recordIndex, 1);
      this.markPageDirty(location.pageIndex);
    }
  }

  markPageDirty(pageIndex: number): void {
    this.dirtyPageIndexes.add(pageIndex);
  }

  /** Yields each dirty page as JSON text, and then marks all of them clean. */
  *flushDirtyPages(): Generator<SerializedPage> {
    // Pages that `splitPage` adds to the set are visited by this loop too.
    for (const pageIndex of this.dirtyPageIndexes) {
      const page = this.getPage(pageIndex);
      let text = JSON.stringify(page);
      while (text.length > MAX_PAGE_TEXT_LENGTH && page.length > 1) {
        this.splitPage(pageIndex);
        text = JSON.stringify(page);
      }
      yield { pageIndex, recordCount: page.length, text };
    }
    this.dirtyPageIndexes.clear();
  }

  private appendRecord(record: StoredRecord): void {
    const pageIndex = this.getAppendPageIndex();
    const page = this.getPage(pageIndex);
    page.push(record);
    this.loadedRecordCount += 1;
    this.index.trackRecords(pageIndex, page.length - 1);
    this.trackWrite(record, pageIndex);
  }

  private trackWrite(record: StoredRecord, pageIndex: number): void {
    addRecordToHeader(this.header, record);
    this.sortedLog?.putRecord(record);
    this.markPageDirty(pageIndex);
  }

  private findLocation(reference: RecordReference): RecordLocation | undefined {
    return reference.id > this.header.maxRecordId
      ? undefined
      : this.index.findLocation(reference);
  }

  /** Removes and returns `count` records of a page. */
  private extractRecords(
    pageIndex: number,
    startIndex: number,
    count: number,
  ): StoredRecord[] {
    this.index.invalidatePage(pageIndex);
    this.loadedRecordCount -= count;
    return this.getPage(pageIndex).splice(startIndex, count);
  }

  private splitPage(pageIndex: number): void {
    const { length } = this.getPage(pageIndex);
    const middleIndex = Math.floor(length / 2);
    const movedRecords = this.extractRecords(
      pageIndex,
      middleIndex,
      length - middleIndex,
    );
    this.markPageDirty(this.appendPage(movedRecords));
  }

  private getAppendPageIndex(): number {
    const lastIndex = this.header.pageCount - 1;
    const hasCapacity =
      lastIndex >= 0 && this.getPage(lastIndex).length < MAX_RECORDS_PER_PAGE;
    return hasCapacity ? lastIndex : this.appendPage([]);
  }

  private appendPage(records: StoredRecord[]): number {
    const pageIndex = this.header.pageCount;
    this.header.pageCount += 1;
    this.addLoadedPage(pageIndex, records);
    return pageIndex;
  }

  private getPage(pageIndex: number): StoredRecord[] {
    const page = this.pages.get(pageIndex);
    if (!page) {
      throw new Error(
        `Page ${pageIndex} of partition ${this.id} is not loaded`,
      );
    }
    return page;
  }
}
