import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Assessment } from '../../../domain/assessment/assessProject';
import {
  getTargets,
  rateMoisture,
  rateTemperature,
} from '../../../domain/assessment/conditions';
import {
  formatDegrees,
  formatMoistureRange,
  formatTemperatureRange,
} from '../../../domain/format/formatQuantities';
import { TEMPERATURE_UNITS } from '../../../domain/format/units';
import {
  type MeasurementName,
  type ReadingFormDefinition,
  type ReadingFormValues,
  SQUEEZE_MOISTURE_PCT,
} from '../../../domain/log/entryForms';
import { useAppStores } from '../../../hooks/useAppStores';
import type { SchemaForm } from '../../../hooks/useSchemaForm';
import { spacingScale } from '../../../theme/metrics';
import { MeasurementTile } from './MeasurementTile';

interface MeasurementTilesProps {
  assessment: Assessment;
  definition: ReadingFormDefinition;
  form: SchemaForm<ReadingFormValues>;
  activeField: keyof ReadingFormValues;
  onSelect: (name: MeasurementName) => void;
}

export const MeasurementTiles = observer(function MeasurementTiles({
  assessment,
  definition,
  form,
  activeField,
  onSelect,
}: MeasurementTilesProps): ReactElement {
  const { format } = useAppStores().preferences;
  const { values } = form;
  const targets = getTargets(assessment.project);
  const { temperatureRangeC, moistureRangePct } = targets;
  const lastTemperature = assessment.conditions.temperature;
  const moistureText = values.squeezeLevel
    ? String(SQUEEZE_MOISTURE_PCT[values.squeezeLevel])
    : values.moisturePct;
  const tempC = definition.parseMeasurement('tempC', values.tempC);
  const moisturePct = definition.parseMeasurement('moisturePct', moistureText);

  return (
    <View style={styles.row}>
      <MeasurementTile
        label={
          values.probeTempsC.length > 0
            ? `Probe point ${values.probeTempsC.length + 1}`
            : 'Core temperature'
        }
        text={values.tempC}
        unit={TEMPERATURE_UNITS[format.temperatureUnit].symbol}
        hint={
          lastTemperature
            ? `Last ${formatDegrees(lastTemperature.value, format)}`
            : temperatureRangeC &&
              `Aim ${formatTemperatureRange(temperatureRangeC, format)}`
        }
        rating={
          tempC !== undefined && temperatureRangeC
            ? rateTemperature(tempC, targets)
            : undefined
        }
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
            ? rateMoisture(moisturePct, targets)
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
