import { z } from 'zod';
import type { Timestamp } from '../../types/compost';
import { formatCount } from '../../utils/formatCount';
import { type Countdown, isCountdownDue } from '../assessment/countdown';
import type { DisplayFormat } from '../format/displayFormat';
import { createDayCountField } from '../forms/fieldSchemas';
import type { FormDefinition } from '../forms/formDefinition';
import { PLANNED_DAYS_LIMITS } from '../limits';
import {
  createEntryTimeSchema,
  type EntryFormContext,
} from '../log/entryForms';
import type { RecordBody } from '../records/recordKinds';

interface PhaseFormValues {
  changedAt: Timestamp | null;
  plannedDays: string;
}

export type PhaseInput = Omit<RecordBody<'phase'>, 'phase'>;

export function definePhaseForm(
  context: EntryFormContext,
): FormDefinition<PhaseFormValues, PhaseInput> {
  const plannedDays = createDayCountField(context.format, PLANNED_DAYS_LIMITS);
  return {
    initialValues: { changedAt: null, plannedDays: plannedDays.initialText },
    schema: z.object({
      changedAt: createEntryTimeSchema(context),
      plannedDays: plannedDays.schema,
    }),
  };
}

export function definePlannedLengthForm(
  format: DisplayFormat,
  storedDays: number | undefined,
): FormDefinition<{ plannedDays: string }, { plannedDays?: number }> {
  const plannedDays = createDayCountField(
    format,
    PLANNED_DAYS_LIMITS,
    storedDays,
  );
  return {
    initialValues: { plannedDays: plannedDays.initialText },
    schema: z.object({ plannedDays: plannedDays.schema }),
  };
}

/** Returns the warning to confirm if a phase change would end a ferment early. */
export function describeEarlyChange(countdown: Countdown): string | undefined {
  if (countdown.kind === 'filling') {
    return 'The bucket is still filling, so its newest scraps haven’t fermented. They can rot and attract animals.';
  }
  return countdown.kind === 'ferment' && !isCountdownDue(countdown)
    ? `The ferment has ${formatCount(countdown.remainingDays, 'day')} to go. Scraps that are buried early can rot and attract animals.`
    : undefined;
}
