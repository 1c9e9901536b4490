import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radiusScale, spacingScale } from '../../theme/metrics';
import { Typography } from '../display/Typography';
import { Card } from '../layout/Card';

interface ChartTooltipProps {
  lines: string[];
  side: 'left' | 'right';
}

export function ChartTooltip({ lines, side }: ChartTooltipProps): ReactElement {
  return (
    <Card style={[styles.tooltip, { [side]: 0 }]}>
      {lines.map((text, index) => (
        <Typography key={index} variant="badge" numberOfLines={1}>
          {text}
        </Typography>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  tooltip: {
    position: 'absolute',
    top: 0,
    maxWidth: '70%',
    gap: 0,
    padding: spacingScale.sm,
    borderRadius: radiusScale.field,
    pointerEvents: 'none',
  },
});
