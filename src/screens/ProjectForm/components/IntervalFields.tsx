import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TextField } from '../../../components/forms/TextField';
import { WrappingRow } from '../../../components/layout/WrappingRow';
import { METHOD_PROFILES } from '../../../data/methodProfiles';
import type { ProjectFormValues } from '../../../domain/project/projectForm';
import { DEFAULT_READING_INTERVAL_DAYS } from '../../../domain/project/projectSchedule';
import type { SchemaForm } from '../../../hooks/forms/useSchemaForm';

interface IntervalFieldsProps {
  form: SchemaForm<ProjectFormValues>;
  hasTurnInterval: boolean;
}

/** A blank field keeps the default, which its placeholder shows. */
export function IntervalFields({
  form,
  hasTurnInterval,
}: IntervalFieldsProps): ReactElement {
  return (
    <WrappingRow style={styles.row}>
      {hasTurnInterval && (
        <TextField
          label="Turn every"
          placeholder={String(
            METHOD_PROFILES[form.values.method].turnIntervalDays,
          )}
          unit="days"
          inputMode="numeric"
          style={styles.field}
          {...form.getFieldProps('turnIntervalDays')}
        />
      )}
      <TextField
        label="Check every"
        placeholder={String(DEFAULT_READING_INTERVAL_DAYS)}
        unit="days"
        inputMode="numeric"
        style={styles.field}
        {...form.getFieldProps('readingIntervalDays')}
      />
    </WrappingRow>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  field: { flexGrow: 1, flexBasis: 130 },
});
