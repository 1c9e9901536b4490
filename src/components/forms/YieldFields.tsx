import type { ReactElement } from 'react';
import type { DisplayFormat } from '../../domain/format/displayFormat';
import {
  getYieldDisplayUnit,
  YIELD_UNIT_LABELS,
  YIELD_UNITS,
  type YieldUnit,
} from '../../domain/harvest/formatYield';
import { ChipGroup } from '../controls/ChipGroup';
import { DecimalField } from './DecimalField';
import type { TextFieldProps } from './TextField';

interface YieldFieldsProps {
  amountField: Omit<TextFieldProps, 'label'>;
  unitField: { value: YieldUnit; onChange: (value: YieldUnit) => void };
  format: DisplayFormat;
}

export function YieldFields({
  amountField,
  unitField,
  format,
}: YieldFieldsProps): ReactElement {
  return (
    <>
      <DecimalField
        label="Yield"
        placeholder="How much did you get?"
        unit={getYieldDisplayUnit(unitField.value, format).symbol}
        {...amountField}
      />
      <ChipGroup
        label="Unit"
        isStretched
        options={YIELD_UNITS.map((value) => ({
          value,
          label: `${YIELD_UNIT_LABELS[value]} (${getYieldDisplayUnit(value, format).symbol})`,
        }))}
        {...unitField}
      />
    </>
  );
}
