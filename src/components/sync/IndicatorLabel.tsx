import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCompactWidth } from '../../hooks/layout/useIsCompactWidth';
import { spacingScale } from '../../theme/metrics';
import type { ColorToken } from '../../theme/palettes';
import type { IconName } from '../../types/icon';
import { Icon } from '../display/Icon';
import { Typography } from '../display/Typography';

interface IndicatorLabelProps {
  icon: IconName;
  label: string;
  color: ColorToken;
}

/** On a narrow screen, only the icon is drawn and `label` is only spoken. */
export function IndicatorLabel({
  icon,
  label,
  color,
}: IndicatorLabelProps): ReactElement {
  const isCompactWidth = useIsCompactWidth();
  return (
    <View accessible role="img" aria-label={label} style={styles.row}>
      <Icon name={icon} size={isCompactWidth ? 20 : 16} color={color} />
      {!isCompactWidth && (
        <Typography variant="caption" color={color}>
          {label}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.xs },
});
