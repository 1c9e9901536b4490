import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { spacingScale } from '../../theme/metrics';

interface WrappingRowProps {
  /** Moves the first and last child to opposite ends. */
  isJustified?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A row that continues on the next line on small screens and with large text. */
export function WrappingRow({
  isJustified = false,
  style,
  children,
}: WrappingRowProps): ReactElement {
  return (
    <View style={[styles.row, isJustified && styles.justified, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacingScale.sm,
  },
  justified: { justifyContent: 'space-between' },
});
