import {
  buildEntryId,
  type ImportReceipt,
} from '../../domain/import/importReceipt';
import type { ImportPlan } from '../../domain/import/planImport';
import { buildUpsert, type RecordEdit } from '../../storage/RecordWriter';
import { type Steps, visitInSteps } from '../../utils/async/steps';

export function* buildImportEdits(
  { idPrefix, projectId, startChange }: ImportReceipt,
  { newReadings, turnTimes, updates }: ImportPlan,
): Steps<RecordEdit[]> {
  const edits: RecordEdit[] = [];
  yield* visitInSteps(newReadings, (fields) => {
    const id = buildEntryId(idPrefix, edits.length);
    edits.push({ kind: 'reading', id, projectId, fields, isNew: true });
  });
  yield* visitInSteps(turnTimes, (turnedAt) => {
    const id = buildEntryId(idPrefix, edits.length);
    edits.push({
      kind: 'turn',
      id,
      projectId,
      fields: { turnedAt },
      isNew: true,
    });
  });
  for (const { id, values } of updates) {
    edits.push(buildUpsert({ kind: 'reading', id, projectId }, values));
  }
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
