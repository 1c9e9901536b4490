import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import {
  formatTemperature,
  formatTemperatureValue,
} from '../../domain/format/formatQuantities';
import { combineProbePoints } from '../../domain/log/probePoints';
import { useAppStores } from '../../hooks/useAppStores';
import { Chip } from '../controls/Chip';
import { LabeledField } from '../forms/LabeledField';
import { WrappingRow } from '../layout/WrappingRow';

interface ProbePointsFieldProps {
  value: number[];
  /** The point that is being typed. It counts towards the mean. */
  typedTempC?: number;
  onChange: (probeTempsC: number[]) => void;
}

/** Lists the points that were added, and renders nothing before the first. */
export const ProbePointsField = observer(function ProbePointsField({
  value,
  typedTempC,
  onChange,
}: ProbePointsFieldProps): ReactElement | null {
  const { format } = useAppStores().preferences;
  const { tempC, probeTempsC } = combineProbePoints(value, typedTempC);
  if (value.length === 0 || tempC === undefined) {
    return null;
  }
  return (
    <LabeledField
      label={
        probeTempsC
          ? `Average of ${probeTempsC.length} points: ${formatTemperature(tempC, format)}`
          : 'Move the probe and type the next point'
      }
    >
      <WrappingRow>
        {value.map((probeTempC, index) => (
          <Chip
            key={index}
            label={`${formatTemperatureValue(probeTempC, format)}°`}
            accessibilityLabel={`Remove probe point ${index + 1}, ${formatTemperature(probeTempC, format)}`}
            trailingIcon="close"
            onPress={() =>
              onChange(value.filter((_, otherIndex) => otherIndex !== index))
            }
          />
        ))}
      </WrappingRow>
    </LabeledField>
  );
});
