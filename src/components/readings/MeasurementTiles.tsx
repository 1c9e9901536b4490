import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FIRE_RISK_WARNING } from '../../data/guidanceText';
import type { Assessment } from '../../domain/assessment/assessProject';
import {
  getTargets,
  isFireTemperature,
  rateMoisture,
  rateTemperature,
  type Rating,
} from '../../domain/assessment/conditions';
import {
  formatDegrees,
  formatMoistureRange,
  formatTemperatureRange,
} from '../../domain/format/formatQuantities';
import { TEMPERATURE_UNITS } from '../../domain/format/units';
import {
  type MeasurementName,
  type ReadingFormDefinition,
  type ReadingFormValues,
  SQUEEZE_MOISTURE_PCT,
} from '../../domain/log/entryForms';
import type { SchemaForm } from '../../hooks/forms/useSchemaForm';
import { useIsCompactWidth } from '../../hooks/layout/useIsCompactWidth';
import { useAppStores } from '../../hooks/useAppStores';
import { spacingScale } from '../../theme/metrics';
import { MeasurementTile, type RatingLabel } from './MeasurementTile';

interface MeasurementTilesProps {
  assessment: Assessment;
  definition: ReadingFormDefinition;
  form: SchemaForm<ReadingFormValues>;
  activeField: keyof ReadingFormValues;
  onSelect: (name: MeasurementName) => void;
}

const FIRE_RISK_LABEL: RatingLabel = {
  status: 'problem',
  text: FIRE_RISK_WARNING,
};

function describeRating({ status, deviation }: Rating): RatingLabel {
  if (deviation === 0) {
    return { status, text: 'In range' };
  }
  return { status, text: deviation < 0 ? 'Below range' : 'Above range' };
}

export const MeasurementTiles = observer(function MeasurementTiles({
  assessment,
  definition,
  form,
  activeField,
  onSelect,
}: MeasurementTilesProps): ReactElement {
  const { format } = useAppStores().preferences;
  const temperatureLabel = useIsCompactWidth()
    ? 'Core temp.'
    : 'Core temperature';
  const { values } = form;
  const targets = getTargets(assessment.project);
  const { temperatureRangeC, moistureRangePct } = targets;
  const lastTemperature = assessment.conditions.temperature;
  const moistureText = values.squeezeLevel
    ? String(SQUEEZE_MOISTURE_PCT[values.squeezeLevel])
    : values.moisturePct;
  const tempC = definition.parseMeasurement('tempC', values.tempC);
  const moisturePct = definition.parseMeasurement('moisturePct', moistureText);
  const isFireRisk = [...values.probeTempsC, tempC].some(isFireTemperature);
  const temperatureRating =
    tempC !== undefined && temperatureRangeC
      ? describeRating(rateTemperature(tempC, targets))
      : undefined;

  return (
    <View style={styles.row}>
      <MeasurementTile
        label={
          values.probeTempsC.length > 0
            ? `Probe point ${values.probeTempsC.length + 1}`
            : temperatureLabel
        }
        text={values.tempC}
        unit={TEMPERATURE_UNITS[format.temperatureUnit].symbol}
        hint={
          lastTemperature
            ? `Last ${formatDegrees(lastTemperature.value, format)}`
            : temperatureRangeC &&
              `Aim ${formatTemperatureRange(temperatureRangeC, format)}`
        }
        rating={isFireRisk ? FIRE_RISK_LABEL : temperatureRating}
        hasError={form.getFieldProps('tempC').error !== undefined}
        isActive={activeField === 'tempC'}
        onPress={() => onSelect('tempC')}
        style={styles.temperature}
      />
      <MeasurementTile
        label="Moisture"
        text={moistureText}
        unit="%"
        hint={
          moistureRangePct && `Aim ${formatMoistureRange(moistureRangePct)}`
        }
        rating={
          moisturePct !== undefined && moistureRangePct
            ? describeRating(rateMoisture(moisturePct, targets))
            : undefined
        }
        hasError={form.getFieldProps('moisturePct').error !== undefined}
        isActive={activeField === 'moisturePct'}
        onPress={() => onSelect('moisturePct')}
        style={styles.moisture}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacingScale.sm },
  temperature: { flex: 4 },
  moisture: { flex: 3 },
});
