import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorToken } from '../../theme/palettes';
import { Typography } from './Typography';

interface LargeValueProps {
  value: string;
  unit: string;
  color?: ColorToken;
}

/** The headline figure of a card, followed by a smaller unit. */
export function LargeValue({
  value,
  unit,
  color,
}: LargeValueProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <Typography variant="display" color={color}>
        {value}
      </Typography>
      <Typography variant="metric" color={color}>
        {unit}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline' },
});
