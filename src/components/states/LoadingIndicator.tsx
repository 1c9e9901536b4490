import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { spacingScale } from '../../theme/metrics';
import { usePalette } from '../../theme/ThemeContext';

export function LoadingIndicator({ label }: { label: string }): ReactElement {
  const palette = usePalette();
  return (
    <ActivityIndicator
      aria-label={label}
      size="large"
      color={palette.primaryAction}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { flexGrow: 1, padding: spacingScale.xl },
});
