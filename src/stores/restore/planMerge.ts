import { group } from 'd3-array';
import { getPhotoPath } from '../../domain/photos/photoPaths';
import type { FileStore } from '../../services/files/FileStore';
import {
  CATALOG_PARTITION_ID,
  getRecordKey,
  type RecordReference,
  type StoredRecord,
} from '../../storage/storedRecord';
import type { CoreStores } from '../createCoreStores';
import type { PhotoCopy } from '../files/PhotoDirectory';
import { convertRecordIds, listIdConversions } from './recordCopies';
import { convertToPhoto, shouldStoreRecord } from './restoreRules';

const RECORDS_PER_YIELD = 2000;

export interface MergeSource {
  /** Holds the `photos/` of `records`. */
  directory: string;
  records: StoredRecord[];
}

export type MergeOutcome = 'added' | 'copied' | 'updated' | 'unchanged';

/** The changes for one root, which is a record without a parent, and its children. */
export interface MergePlan {
  /** Differs from the source's root if a copy or an original receives it. */
  root: RecordReference;
  /** The root's body in the source. */
  rootBody?: object | null;
  outcome: MergeOutcome;
  writes: StoredRecord[];
  photoCopies: PhotoCopy[];
  /** Source records that remain deleted. */
  deletedRecordCount: number;
}

/** Compares a source with the stored records. It writes nothing. */
class MergePlanner {
  private readonly fileStore: FileStore;
  private plannedRecordCount = 0;

  constructor(
    private readonly core: CoreStores,
    private readonly sourceDirectory: string,
    /** By record key. */
    private readonly catalog: Map<string, StoredRecord>,
  ) {
    this.fileStore = core.services.fileStore;
  }

  async planRoot(
    sourceRoot: RecordReference,
    sourceRecords: StoredRecord[],
  ): Promise<MergePlan> {
    const conversions = listIdConversions(sourceRoot, this.catalog);
    const root = {
      kind: sourceRoot.kind,
      id: conversions.at(-1)?.rootId ?? sourceRoot.id,
    };
    const log = await this.loadLog(root);
    const writes: StoredRecord[] = [];
    const photoCopies: PhotoCopy[] = [];
    let deletedRecordCount = 0;
    for (const sourceRecord of sourceRecords) {
      this.plannedRecordCount += 1;
      if (this.plannedRecordCount % RECORDS_PER_YIELD === 0) {
        await this.core.services.clock.yieldToEventLoop();
      }
      const record = conversions.reduce(convertRecordIds, sourceRecord);
      const key = getRecordKey(record);
      const stored = log.get(key) ?? this.catalog.get(key);
      if (stored?.deleted) {
        deletedRecordCount += 1;
        continue;
      }
      const photoCopy =
        record.kind === 'photo' &&
        (await this.planPhotoCopy(sourceRecord, record));
      if (photoCopy) {
        photoCopies.push(photoCopy);
      }
      if (photoCopy || shouldStoreRecord(record, stored)) {
        writes.push(record);
      }
    }

    let outcome: MergeOutcome = writes.length > 0 ? 'updated' : 'unchanged';
    if (!this.catalog.has(getRecordKey(root))) {
      outcome = conversions.length === 0 ? 'added' : 'copied';
    }
    const rootBody = sourceRecords.find(({ kind }) => kind === root.kind)?.body;
    return { root, rootBody, outcome, writes, photoCopies, deletedRecordCount };
  }

  private async loadLog(
    root: RecordReference,
  ): Promise<Map<string, StoredRecord>> {
    const { repository } = this.core.database;
    const records =
      root.kind === 'project' ? await repository.loadRecords(root.id) : [];
    return indexByKey(records);
  }

  /** Returns undefined unless the source has the file and this device does not. */
  private async planPhotoCopy(
    sourceRecord: StoredRecord,
    targetRecord: StoredRecord,
  ): Promise<PhotoCopy | undefined> {
    const source = convertToPhoto(sourceRecord);
    const target = convertToPhoto(targetRecord);
    if (!source || !target) {
      return undefined;
    }
    const sourcePath = getPhotoPath(this.sourceDirectory, source);
    const targetPath = getPhotoPath(this.fileStore.documentDirectory, target);
    const isRequired =
      !(await this.fileStore.hasPath(targetPath)) &&
      (await this.fileStore.hasPath(sourcePath));
    return isRequired ? { sourcePath, target } : undefined;
  }
}

function indexByKey(records: StoredRecord[]): Map<string, StoredRecord> {
  return new Map(records.map((record) => [getRecordKey(record), record]));
}

/** Returns one plan per root. `tombstones` count as if they were stored. */
export async function planMerge(
  core: CoreStores,
  { directory, records }: MergeSource,
  tombstones: StoredRecord[] = [],
): Promise<MergePlan[]> {
  const catalog =
    await core.database.repository.loadRecords(CATALOG_PARTITION_ID);
  const planner = new MergePlanner(
    core,
    directory,
    indexByKey([...catalog, ...tombstones]),
  );
  const recordsByProject = group(records, ({ kind, id, projectId }) =>
    kind === 'project' ? id : projectId,
  );
  const plans: MergePlan[] = [];
  for (const [id, members] of recordsByProject) {
    if (id !== undefined) {
      plans.push(await planner.planRoot({ kind: 'project', id }, members));
      continue;
    }
    for (const record of members) {
      plans.push(await planner.planRoot(record, [record]));
    }
  }
  return plans;
}
