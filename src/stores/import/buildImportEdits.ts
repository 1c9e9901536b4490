import type { ImportedReading } from '../../domain/import/csvTypes';
import {
  buildReadingId,
  type ImportReceipt,
} from '../../domain/import/importReceipt';
import { buildUpsert, type RecordEdit } from '../../storage/RecordWriter';
import { type Steps, visitInSteps } from '../../utils/steps';

export function* buildImportEdits(
  { idPrefix, projectId, startChange }: ImportReceipt,
  readings: ImportedReading[],
): Steps<RecordEdit[]> {
  const edits: RecordEdit[] = [];
  yield* visitInSteps(readings, (fields) => {
    const id = buildReadingId(idPrefix, edits.length);
    edits.push({ kind: 'reading', id, projectId, fields, isNew: true });
  });
  if (startChange) {
    edits.push(
      buildUpsert(
        { kind: 'project', id: projectId },
        { startedAt: startChange.date },
      ),
    );
  }
  return edits;
}
