import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { spacingScale } from '../../theme/metrics';
import { usePalette } from '../../theme/ThemeContext';
import { Typography } from '../display/Typography';
import { WrappingRow } from '../layout/WrappingRow';
import { buildMarkerPath, type ChartMarkers } from './chartMarkers';

const SYMBOL_SIZE = 10;

/** Names and counts each non-empty row of `markers`. */
export function ChartLegend({
  markers,
}: {
  markers: readonly ChartMarkers[];
}): ReactElement | null {
  const palette = usePalette();
  const rows = markers.filter(({ days }) => days.length > 0);
  if (rows.length === 0) {
    return null;
  }
  return (
    <WrappingRow style={styles.legend}>
      {rows.map(({ label, days, shape, color }) => (
        <View key={label} style={styles.item}>
          <Svg aria-hidden width={SYMBOL_SIZE} height={SYMBOL_SIZE}>
            <Path
              d={buildMarkerPath(
                { days: [0], shape },
                () => SYMBOL_SIZE / 2,
                SYMBOL_SIZE / 2,
              )}
              fill={palette[color]}
            />
          </Svg>
          <Typography variant="caption" color="mutedText">
            {`${label} ×${days.length}`}
          </Typography>
        </View>
      ))}
    </WrappingRow>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: spacingScale.lg, rowGap: 0 },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.xs },
});
