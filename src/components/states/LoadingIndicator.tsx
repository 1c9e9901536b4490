import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { spacingScale } from '../../theme/metrics';
import { usePalette } from '../../theme/ThemeContext';
import { Typography } from '../display/Typography';

export function LoadingIndicator({ label }: { label: string }): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.container}>
      <ActivityIndicator
        accessible
        aria-label={label}
        size="large"
        color={palette.primaryAction}
      />
      <Typography aria-hidden color="mutedText" align="center">
        {`${label}…`}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacingScale.md,
    padding: spacingScale.xl,
  },
});
