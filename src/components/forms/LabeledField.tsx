import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { spacingScale } from '../../theme/metrics';
import { Typography } from '../display/Typography';
import { FieldError } from './FieldError';

interface LabeledFieldProps {
  label: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function LabeledField({
  label,
  error,
  style,
  children,
}: LabeledFieldProps): ReactElement {
  return (
    <View style={[styles.field, style]}>
      <Typography variant="caption" color="mutedText">
        {label}
      </Typography>
      {children}
      <FieldError error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacingScale.xs },
});
