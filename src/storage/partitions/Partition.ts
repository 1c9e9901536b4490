import {
  getRecordKey,
  type RecordReference,
  type StoredRecord,
} from '../storedRecord';
import { adjustOutboxCounts, type PartitionHeader } from './partitionHeader';

/** Bounds the bytes that one save writes, whatever the partition's size. */
const MAX_RECORDS_PER_PAGE = 50;
/** At 3 UTF-8 bytes per character, keeps a stored value below 1 MB. */
const MAX_PAGE_TEXT_LENGTH = 300_000;

type Page = Map<string, StoredRecord>;

/** The in-memory working copy of a partition. Pages are loaded on demand. */
export class Partition {
  readonly header: PartitionHeader;
  private readonly pages = new Map<number, Page>();
  private readonly pageIndexByKey = new Map<string, number>();
  private readonly dirtyPageIndexes = new Set<number>();

  constructor(
    readonly id: string,
    storedHeader: PartitionHeader,
  ) {
    this.header = { ...storedHeader, outbox: { ...storedHeader.outbox } };
  }

  get loadedRecordCount(): number {
    return this.pageIndexByKey.size;
  }

  get isDirty(): boolean {
    return this.dirtyPageIndexes.size > 0;
  }

  isPageLoaded(pageIndex: number): boolean {
    return this.pages.has(pageIndex);
  }

  addLoadedPage(pageIndex: number, records: StoredRecord[]): void {
    const page: Page = new Map();
    for (const record of records) {
      const key = getRecordKey(record);
      page.set(key, record);
      this.pageIndexByKey.set(key, pageIndex);
    }
    this.pages.set(pageIndex, page);
  }

  /** Searches the loaded pages only. */
  findRecord(reference: RecordReference): StoredRecord | undefined {
    const key = getRecordKey(reference);
    const pageIndex = this.pageIndexByKey.get(key);
    return pageIndex === undefined
      ? undefined
      : this.getPage(pageIndex).get(key);
  }

  /** Lists the loaded pages only. */
  listRecords(): StoredRecord[] {
    const records: StoredRecord[] = [];
    for (let pageIndex = 0; pageIndex < this.header.pageCount; pageIndex += 1) {
      this.pages.get(pageIndex)?.forEach((record) => records.push(record));
    }
    return records;
  }

  /** Replaces the loaded record with the same key, or appends `record`. */
  putRecord(record: StoredRecord): void {
    const key = getRecordKey(record);
    const pageIndex = this.pageIndexByKey.get(key) ?? this.getAppendPageIndex();
    const page = this.getPage(pageIndex);
    const previous = page.get(key);
    if (previous) {
      adjustOutboxCounts(this.header.outbox, previous, -1);
    }
    adjustOutboxCounts(this.header.outbox, record, 1);
    page.set(key, record);
    this.pageIndexByKey.set(key, pageIndex);
    this.markPageDirty(pageIndex);
  }

  removeRecord(record: StoredRecord): void {
    const key = getRecordKey(record);
    const pageIndex = this.pageIndexByKey.get(key);
    if (pageIndex !== undefined) {
      adjustOutboxCounts(this.header.outbox, record, -1);
      this.getPage(pageIndex).delete(key);
      this.pageIndexByKey.delete(key);
      this.markPageDirty(pageIndex);
    }
  }

  markPageDirty(pageIndex: number): void {
    this.dirtyPageIndexes.add(pageIndex);
  }

  /** Returns the JSON text of each dirty page by index, and marks it clean. */
  flushDirtyPages(): Map<number, string> {
    const texts = new Map<number, string>();
    // Pages that `splitPage` adds to the set are visited by this loop too.
    for (const pageIndex of this.dirtyPageIndexes) {
      const page = this.getPage(pageIndex);
      let text = JSON.stringify(Array.from(page.values()));
      while (text.length > MAX_PAGE_TEXT_LENGTH && page.size > 1) {
        this.splitPage(page);
        text = JSON.stringify(Array.from(page.values()));
      }
      texts.set(pageIndex, text);
    }
    this.dirtyPageIndexes.clear();
    return texts;
  }

  private splitPage(page: Page): void {
    const movedRecords = Array.from(page.values()).slice(
      Math.floor(page.size / 2),
    );
    movedRecords.forEach((record) => page.delete(getRecordKey(record)));
    this.markPageDirty(this.appendPage(movedRecords));
  }

  private getAppendPageIndex(): number {
    const lastIndex = this.header.pageCount - 1;
    const hasCapacity =
      lastIndex >= 0 && this.getPage(lastIndex).size < MAX_RECORDS_PER_PAGE;
    return hasCapacity ? lastIndex : this.appendPage([]);
  }

  private appendPage(records: StoredRecord[]): number {
    const pageIndex = this.header.pageCount;
    this.header.pageCount += 1;
    this.addLoadedPage(pageIndex, records);
    return pageIndex;
  }

  private getPage(pageIndex: number): Page {
    const page = this.pages.get(pageIndex);
    if (!page) {
      throw new Error(
        `Page ${pageIndex} of partition ${this.id} is not loaded`,
      );
    }
    return page;
  }
}
