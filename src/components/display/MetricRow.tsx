import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacingScale } from '../../theme/metrics';
import { layoutStyles } from '../layout/layoutStyles';
import { WrappingRow } from '../layout/WrappingRow';
import { Typography } from './Typography';

export interface Metric {
  label: string;
  /** Undefined is shown as a dash. */
  value?: string;
}

interface MetricRowProps {
  metrics: Metric[];
  align?: 'left' | 'center';
  /** Wraps the figures into two columns of equal width. */
  isGrid?: boolean;
}

/** Several figures side by side, each above its label. */
export function MetricRow({
  metrics,
  align = 'left',
  isGrid = false,
}: MetricRowProps): ReactElement {
  return (
    <WrappingRow isJustified style={styles.row}>
      {metrics.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value ?? 'none'}`}
          style={[
            align === 'center' && layoutStyles.grow,
            isGrid && styles.cell,
          ]}
        >
          <Typography variant="metric" align={align}>
            {value ?? '–'}
          </Typography>
          <Typography variant="caption" color="mutedText" align={align}>
            {label}
          </Typography>
        </View>
      ))}
    </WrappingRow>
  );
}

const styles = StyleSheet.create({
  row: { alignSelf: 'stretch', columnGap: spacingScale.md },
  cell: { flexBasis: '45%' },
});
