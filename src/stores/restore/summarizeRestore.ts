import { sum } from 'd3-array';
import type { ExportManifest } from '../../domain/export/exportFormat';
import { getBodyName } from '../../storage/storedRecord';
import type { ExportContent } from './ExportReader';
import type { MergeOutcome, MergePlan } from './planMerge';

export interface RestoredItem {
  kind: string;
  name?: string;
  outcome: MergeOutcome;
}

/** What an export holds, and what restoring it changes on this device. */
export interface RestoreSummary {
  manifest: ExportManifest;
  /** The projects, recipes, ingredients and settings. */
  items: RestoredItem[];
  hasChanges: boolean;
  /** Log entries that were deleted since the export, and remain deleted. */
  deletedEntryCount: number;
  /** Records that this version cannot show. */
  unsupportedRecordCount: number;
}

export function summarizeRestore(
  { manifest, records }: ExportContent,
  plans: MergePlan[],
): RestoreSummary {
  return {
    manifest,
    items: plans.flatMap(({ root, rootBody, outcome }) =>
      rootBody ? { kind: root.kind, name: getBodyName(rootBody), outcome } : [],
    ),
    hasChanges: plans.some((plan) => plan.writes.length > 0),
    deletedEntryCount: sum(plans, (plan) => plan.deletedRecordCount),
    unsupportedRecordCount: records.filter((record) => !record.body).length,
  };
}
