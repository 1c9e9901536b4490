import type { ReactElement } from 'react';
import { ChipGroup } from '../../../components/controls/ChipGroup';
import { TextField } from '../../../components/forms/TextField';
import { PHASE_TEXT } from '../../../data/phaseText';
import { formatCount } from '../../../utils/formatCount';

const DAYS_PER_WEEK = 7;

interface PlannedLengthFieldProps {
  phase: keyof typeof PHASE_TEXT;
  value: string;
  error?: string;
  onChange: (value: string) => void;
  onBlur: () => void;
}

export function PlannedLengthField({
  phase,
  ...field
}: PlannedLengthFieldProps): ReactElement {
  const { plannedDaysPlaceholder, plannedWeekOptions } = PHASE_TEXT[phase];
  return (
    <>
      <TextField
        label="Planned length"
        placeholder={plannedDaysPlaceholder}
        unit="days"
        inputMode="numeric"
        {...field}
      />
      <ChipGroup
        label="Common lengths"
        isStretched
        options={plannedWeekOptions.map((weekCount) => ({
          value: String(weekCount * DAYS_PER_WEEK),
          label: formatCount(weekCount, 'week'),
        }))}
        value={field.value}
        onChange={field.onChange}
      />
    </>
  );
}
