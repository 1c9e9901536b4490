import { range } from 'd3-array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radiusScale, spacingScale } from '../../theme/metrics';
import type { ColorToken } from '../../theme/palettes';
import { usePalette } from '../../theme/ThemeContext';
import { clampValue } from '../../utils/clampValue';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  segmentCount?: number;
  color?: ColorToken;
}

export function ProgressBar({
  label,
  fraction,
  segmentCount = 1,
  color = 'primaryAction',
}: ProgressBarProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(clampValue(fraction, 0, 1) * 100)}
      style={styles.bar}
    >
      {range(segmentCount).map((index) => (
        <View
          key={index}
          style={[styles.segment, { backgroundColor: palette.mutedSurface }]}
        >
          <View
            style={{
              width: `${clampValue(fraction * segmentCount - index, 0, 1) * 100}%`,
              backgroundColor: palette[color],
            }}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacingScale.xs },
  segment: {
    flex: 1,
    flexDirection: 'row',
    height: 10,
    borderRadius: radiusScale.pill,
    overflow: 'hidden',
  },
});
