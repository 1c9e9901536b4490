import { pickChangedFields } from '../../utils/pickChangedFields';
import type { RecordBody } from '../records/recordKinds';

type ReadingBody = RecordBody<'reading'>;

/** Like `pickChangedFields`, but a value and its source are picked together. */
export function pickReadingChanges(
  edited: ReadingBody,
  initial: ReadingBody,
): Partial<ReadingBody> {
  const changes = pickChangedFields(edited, initial);
  if ('tempC' in changes || 'probeTempsC' in changes) {
    changes.tempC = edited.tempC;
    changes.probeTempsC = edited.probeTempsC;
  }
  if ('moisturePct' in changes || 'squeezeLevel' in changes) {
    changes.moisturePct = edited.moisturePct;
    changes.squeezeLevel = edited.squeezeLevel;
  }
  return changes;
}
