import { observer } from 'mobx-react-lite';
import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useRef,
  useState,
} from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import type { Assessment } from '../../domain/assessment/assessProject';
import { applyKeypadKey, type KeypadKey } from '../../domain/forms/keypadInput';
import type {
  MeasurementName,
  ReadingFormDefinition,
  ReadingFormValues,
} from '../../domain/log/entryForms';
import { supportsProbePoints } from '../../domain/log/probePoints';
import type { SchemaForm } from '../../hooks/forms/useSchemaForm';
import { useAppStores } from '../../hooks/useAppStores';
import { Chip } from '../controls/Chip';
import { EntryTimeChip } from '../forms/EntryTimeChip';
import { FieldError } from '../forms/FieldError';
import { TextField } from '../forms/TextField';
import { SheetLayout } from '../layout/SheetLayout';
import { WrappingRow } from '../layout/WrappingRow';
import { Keypad } from './Keypad';
import { MeasurementTiles } from './MeasurementTiles';
import { PhotoField } from './PhotoField';
import { ProbePointsField } from './ProbePointsField';
import { SqueezeTestPicker } from './SqueezeTestPicker';

const VALIDATED_FIELDS = ['takenAt', 'tempC', 'moisturePct', 'note'] as const;

interface ReadingSheetProps {
  title: string;
  subtitle: string;
  assessment: Assessment;
  definition: ReadingFormDefinition;
  form: SchemaForm<ReadingFormValues>;
  hasTurnOption: boolean;
  /** Puts the turn option directly below the tiles, where a small screen shows it. */
  isTurnFirst?: boolean;
  actions: ReactNode;
  /** Shown above the fields. */
  children?: ReactNode;
}

/** The fields and keypad of a reading. The caller decides how it is saved. */
export const ReadingSheet = observer(function ReadingSheet({
  title,
  subtitle,
  assessment,
  definition,
  form,
  hasTurnOption,
  isTurnFirst = false,
  actions,
  children,
}: ReadingSheetProps): ReactElement {
  const { decimalSeparator } = useAppStores().preferences.format;
  const { project } = assessment;
  const { values } = form;
  const [activeField, setActiveField] = useState<MeasurementName | 'note'>(
    'tempC',
  );
  // The first number typed in a selected field replaces its previous value.
  const isFirstKeyPress = useRef(true);
  const typedTempC = definition.parseMeasurement('tempC', values.tempC);
  const firstError = VALIDATED_FIELDS.map(
    (name) => form.getFieldProps(name).error,
  ).find(Boolean);

  // Sequential logging keeps the sheet mounted from one project to the next.
  useEffect(() => setActiveField('tempC'), [project.id]);

  function selectMeasurement(name: MeasurementName): void {
    Keyboard.dismiss();
    isFirstKeyPress.current = true;
    setActiveField(name);
  }

  function handleKeyPress(name: MeasurementName, key: KeypadKey): void {
    const replacesText =
      isFirstKeyPress.current && key !== 'backspace' && key !== 'sign';
    isFirstKeyPress.current = false;
    const text = applyKeypadKey(
      replacesText ? '' : values[name],
      key,
      decimalSeparator,
    );
    form.setValues(
      name === 'tempC'
        ? { tempC: text }
        : { moisturePct: text, squeezeLevel: null },
    );
  }

  function addProbePoint(): void {
    if (typedTempC === undefined) {
      // Marks the field as touched, which shows its error.
      form.getFieldProps('tempC').onBlur();
    } else {
      form.setValues({
        probeTempsC: [...values.probeTempsC, typedTempC],
        tempC: '',
      });
    }
  }

  const probeKey = {
    isDisabled: activeField !== 'tempC' || values.tempC === '',
    onPress: addProbePoint,
  };

  const squeezeTestPicker = (
    <SqueezeTestPicker
      method={project.method}
      value={values.squeezeLevel}
      onChange={(squeezeLevel) =>
        form.setValues({ squeezeLevel, moisturePct: '' })
      }
    />
  );
  const turnChip = hasTurnOption && (
    <Chip
      role="checkbox"
      label="Turned it too"
      icon={values.isTurned ? 'check' : 'shovel'}
      isSelected={values.isTurned}
      onPress={() => form.setValues({ isTurned: !values.isTurned })}
    />
  );

  return (
    <SheetLayout
      title={title}
      subtitle={subtitle}
      headerAction={
        <EntryTimeChip
          earliestDate={project.startedAt}
          {...form.getFieldProps('takenAt')}
        />
      }
      footer={
        <>
          {firstError !== undefined && (
            <ScrollView
              tabIndex={0}
              alwaysBounceVertical={false}
              style={styles.error}
            >
              <FieldError error={firstError} />
            </ScrollView>
          )}
          {activeField === 'note' ? (
            <TextField
              label="Note"
              placeholder="Smell, colour, what you added…"
              multiline
              autoFocus
              value={values.note}
              onChange={(note) => form.setValues({ note })}
            />
          ) : (
            <Keypad
              decimalSeparator={decimalSeparator}
              isSigned={activeField === 'tempC'}
              probeKey={
                supportsProbePoints(project.method) ? probeKey : undefined
              }
              onKeyPress={(key) => handleKeyPress(activeField, key)}
              onNext={() =>
                selectMeasurement(
                  activeField === 'tempC' ? 'moisturePct' : 'tempC',
                )
              }
            />
          )}
          {actions}
        </>
      }
    >
      {children}
      <MeasurementTiles
        assessment={assessment}
        definition={definition}
        form={form}
        activeField={activeField}
        onSelect={selectMeasurement}
      />
      <ProbePointsField
        value={values.probeTempsC}
        typedTempC={typedTempC}
        onChange={(probeTempsC) => form.setValues({ probeTempsC })}
      />
      {!isTurnFirst && squeezeTestPicker}
      <WrappingRow>
        {isTurnFirst && turnChip}
        <Chip
          label="Note"
          icon={values.note ? 'check' : 'note-text-outline'}
          isSelected={activeField === 'note'}
          onPress={() =>
            activeField === 'note'
              ? selectMeasurement('tempC')
              : setActiveField('note')
          }
        />
        <PhotoField
          value={values.photo}
          onChange={(photo) => form.setValues({ photo })}
        />
        {!isTurnFirst && turnChip}
      </WrappingRow>
      {isTurnFirst && squeezeTestPicker}
    </SheetLayout>
  );
});

const styles = StyleSheet.create({
  // With large text, a taller error would push the fields off the screen.
  error: { maxHeight: 76 },
});
