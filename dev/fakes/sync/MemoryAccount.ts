import { strToU8 } from 'fflate';
import { v4 as createUuid, validate as isUuid } from 'uuid';
import type {
  PullResponse,
  RecordEnvelope,
  RejectedRecord,
} from '../../../src/services/sync/ApiClient';
import { getRecordKey } from '../../../src/storage/storedRecord';
import { compareVersions } from '../../../src/sync/mergeRules';
import { createServerError } from './serverErrors';

const MAX_PUSH_RECORD_COUNT = 1000;
const MAX_PUSH_BYTE_COUNT = 2 * 1024 * 1024;
const MAX_BODY_BYTE_COUNT = 32 * 1024;
const MAX_PHOTO_BYTE_COUNT = 10 * 1024 * 1024;
const PHOTO_SIGNATURES = [
  [0xff, 0xd8, 0xff],
  [0x89, 0x50, 0x4e, 0x47],
];

export interface AccountBackup {
  lastSequence: number;
  /** By record key, in sequence order. */
  rows: Map<string, { sequence: number; record: RecordEnvelope }>;
  /** The bytes of each photo, by id. */
  media: Map<string, Uint8Array>;
}

function copyBackup({
  lastSequence,
  rows,
  media,
}: AccountBackup): AccountBackup {
  return { lastSequence, rows: new Map(rows), media: new Map(media) };
}

/** One account's records and media map, with the server's merge rules. */
export class MemoryAccount {
  readonly id = createUuid();
  private epoch = createUuid();
  private data: AccountBackup = {
    lastSequence: 0,
    rows: new Map(),
    media: new Map(),
  };

  get records(): RecordEnvelope[] {
    return Array.from(this.data.rows.values(), (row) => row.record);
  }

  get media(): ReadonlyMap<string, Uint8Array> {
    return this.data.media;
  }

  pushRecords(
    records: RecordEnvelope[],
    isStorageFull: boolean,
  ): RejectedRecord[] {
    if (
      records.length > MAX_PUSH_RECORD_COUNT ||
      strToU8(JSON.stringify({ records })).length > MAX_PUSH_BYTE_COUNT
    ) {
      throw createServerError('payloadTooLarge');
    }
    const rejected: RejectedRecord[] = [];
    for (const record of records) {
      const { kind, id, body } = record;
      if (body !== null && strToU8(body).length > MAX_BODY_BYTE_COUNT) {
        const message = 'This entry is too long to sync. Shorten it.';
        rejected.push({ kind, id, status: 413, message });
      } else if (body !== null && isStorageFull) {
        const { message } = createServerError('storageFull');
        rejected.push({ kind, id, status: 403, message });
      } else {
        this.mergeRecord(record);
      }
    }
    return rejected;
  }

  pullRecords(since: string | undefined, pageSize: number): PullResponse {
    const [epoch, sequence] = since?.split('.') ?? [this.epoch, '0'];
    if (epoch !== this.epoch) {
      throw createServerError('staleCursor');
    }
    const rows = Array.from(this.data.rows.values()).filter(
      (row) => row.sequence > Number(sequence),
    );
    const page = rows.slice(0, pageSize);
    return {
      records: page.map((row) => row.record),
      since: `${epoch}.${page.at(-1)?.sequence ?? sequence}`,
      hasMore: rows.length > page.length,
    };
  }

  /** Returns the photo's `cloudRef`. A repeated upload keeps the first bytes. */
  storePhoto(photoId: string, bytes: Uint8Array): string {
    if (!isUuid(photoId)) {
      throw createServerError('invalidRequest');
    }
    if (bytes.length > MAX_PHOTO_BYTE_COUNT) {
      throw createServerError('payloadTooLarge');
    }
    const isImage = PHOTO_SIGNATURES.some((signature) =>
      signature.every((byte, index) => bytes[index] === byte),
    );
    if (!isImage) {
      throw createServerError('unsupportedMediaType');
    }
    if (this.findRecord('photo', photoId)?.deleted !== false) {
      throw createServerError('notFound');
    }
    this.data.media.set(photoId, this.media.get(photoId) ?? bytes);
    return `/media/${photoId}`;
  }

  getPhoto(photoId: string): Uint8Array {
    const bytes = this.media.get(photoId);
    if (!bytes) {
      throw createServerError('notFound');
    }
    return bytes;
  }

  createBackup(): AccountBackup {
    return copyBackup(this.data);
  }

  restoreBackup(backup: AccountBackup): void {
    this.data = copyBackup(backup);
    this.epoch = createUuid();
  }

  /** If `pushed` is outdated, resequences the stored record for the next pull. */
  private mergeRecord(pushed: RecordEnvelope): void {
    const project = this.findRecord('project', pushed.projectId ?? '');
    const stored = this.findRecord(pushed.kind, pushed.id);
    if (project?.deleted) {
      this.appendRecord(project);
    } else if (!stored || compareVersions(pushed, stored) > 0) {
      this.appendRecord(pushed);
      this.purgeDeletedContent(pushed);
    } else if (
      pushed.updatedAt !== stored.updatedAt ||
      pushed.body !== stored.body
    ) {
      this.appendRecord(stored);
    }
  }

  private purgeDeletedContent({ kind, id, deleted }: RecordEnvelope): void {
    if (deleted && kind === 'photo') {
      this.data.media.delete(id);
    }
    if (deleted && kind === 'project') {
      for (const child of this.records.filter(
        (record) => record.projectId === id,
      )) {
        this.data.rows.delete(getRecordKey(child));
        this.data.media.delete(child.id);
      }
    }
  }

  private appendRecord(record: RecordEnvelope): void {
    const key = getRecordKey(record);
    this.data.lastSequence += 1;
    this.data.rows.delete(key);
    this.data.rows.set(key, { sequence: this.data.lastSequence, record });
  }

  private findRecord(kind: string, id: string): RecordEnvelope | undefined {
    return this.data.rows.get(getRecordKey({ kind, id }))?.record;
  }
}
