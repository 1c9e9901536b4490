import { z } from 'zod';
import { CARE_TYPES, type CareType } from '../../types/care';
import type { Timestamp } from '../../types/compost';
import { noteFieldSchema } from '../forms/fieldSchemas';
import type { FormDefinition } from '../forms/formDefinition';
import {
  createEntryTimeSchema,
  type EntryFormContext,
} from '../log/entryForms';
import type { RecordBody } from '../records/recordKinds';

interface CareEventFormValues {
  performedAt: Timestamp | null;
  careType: CareType | null;
  note: string;
}

interface SymptomFormValues {
  observedAt: Timestamp | null;
  note: string;
}

export function defineCareEventForm(
  context: EntryFormContext,
  initial: Partial<RecordBody<'careEvent'>>,
): FormDefinition<CareEventFormValues, RecordBody<'careEvent'>> {
  return {
    initialValues: {
      performedAt: initial.performedAt ?? null,
      careType: initial.careType ?? null,
      note: initial.note ?? '',
    },
    schema: z.object({
      performedAt: createEntryTimeSchema(context, initial.performedAt),
      careType: z
        .enum(CARE_TYPES)
        .nullable()
        .pipe(z.enum(CARE_TYPES, 'Choose what you did.')),
      note: noteFieldSchema,
    }),
  };
}

export function defineSymptomForm(
  context: EntryFormContext,
  { observedAt, symptomId, isResolved, note }: RecordBody<'symptom'>,
): FormDefinition<SymptomFormValues, RecordBody<'symptom'>> {
  return {
    initialValues: { observedAt, note: note ?? '' },
    schema: z
      .object({
        observedAt: createEntryTimeSchema(context, observedAt),
        note: noteFieldSchema,
      })
      .transform((values) => ({ ...values, symptomId, isResolved })),
  };
}
