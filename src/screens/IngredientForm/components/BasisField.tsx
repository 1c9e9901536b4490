import type { ReactElement } from 'react';
import { ChipGroup } from '../../../components/controls/ChipGroup';
import { Typography } from '../../../components/display/Typography';
import { FieldError } from '../../../components/forms/FieldError';
import { Card } from '../../../components/layout/Card';
import type { Basis } from '../../../domain/records/recipeSchemas';

const BASIS_LABEL = 'Your carbon and nitrogen are a share of';

const BASIS_OPTIONS: { value: Basis; label: string }[] = [
  { value: 'dryMatter', label: 'Dry matter' },
  { value: 'asWeighed', label: 'Wet weight' },
];

interface BasisFieldProps {
  value: Basis | null;
  onChange: (basis: Basis) => void;
  error?: string;
}

export function BasisField({
  value,
  onChange,
  error,
}: BasisFieldProps): ReactElement {
  return (
    <Card>
      <Typography variant="label">{BASIS_LABEL}</Typography>
      <ChipGroup
        label={BASIS_LABEL}
        options={BASIS_OPTIONS}
        isStretched
        value={value}
        onChange={onChange}
      />
      <FieldError error={error} />
      <Typography variant="caption" color="mutedText">
        Tables and lab reports usually use dry matter. Choose wet weight if
        yours says “as received” or “as is”.
      </Typography>
    </Card>
  );
}
