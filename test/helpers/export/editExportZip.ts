import { strToU8, unzipSync, zipSync } from 'fflate';
import { getRecordFileName } from '../../../src/domain/export/exportFormat';
import { openExportZip } from './openExportZip';

/** Replaces entries by name: bytes as they are, other values as JSON. Undefined removes. */
export function replaceEntries(
  zip: Uint8Array,
  entries: Record<string, unknown>,
) {
  const files = unzipSync(zip);
  for (const [name, value] of Object.entries(entries)) {
    if (value === undefined) {
      delete files[name];
    } else {
      files[name] = ArrayBuffer.isView(value)
        ? value
        : strToU8(JSON.stringify(value));
    }
  }
  return zipSync(files);
}

/** Adds one record file, and counts it in the manifest. */
export function appendRecord(zip: Uint8Array, record: { kind: string }) {
  const { manifest } = openExportZip(zip);
  const name = getRecordFileName(manifest.recordFileCount);
  manifest.recordFileCount += 1;
  manifest.recordCounts[record.kind] =
    (manifest.recordCounts[record.kind] ?? 0) + 1;
  return replaceEntries(zip, {
    'manifest.json': manifest,
    [name]: [{ updatedAt: 1, ...record }],
  });
}
