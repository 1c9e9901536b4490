import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacingScale } from '../../theme/metrics';
import { Chip } from './Chip';

interface ChipGroupProps<Value> {
  /** Spoken by screen readers, and not shown. */
  label: string;
  options: readonly { value: Value; label: string }[];
  /** Null if nothing is selected. */
  value: Value | null;
  onChange: (value: Value) => void;
  isStretched?: boolean;
}

/** A single choice among a few short options. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  isStretched = false,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          style={isStretched && styles.stretched}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacingScale.sm },
  stretched: { flexGrow: 1 },
});
