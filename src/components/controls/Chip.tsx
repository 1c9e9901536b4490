import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { radiusScale, spacingScale } from '../../theme/metrics';
import { usePalette } from '../../theme/ThemeContext';
import type { IconName } from '../../types/icon';
import { Icon } from '../display/Icon';
import { Typography } from '../display/Typography';
import { PressableArea } from './PressableArea';

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  trailingIcon,
  accessibilityLabel = label,
  style,
}: ChipProps): ReactElement {
  const palette = usePalette();
  const color = isSelected ? 'cardSurface' : 'bodyText';
  return (
    <PressableArea
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={[
        styles.chip,
        {
          backgroundColor: isSelected ? palette.bodyText : palette.cardSurface,
          borderColor: isSelected ? palette.bodyText : palette.cardBorder,
        },
        style,
      ]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Typography variant="compactButton" color={color} style={styles.label}>
        {label}
      </Typography>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacingScale.xs,
    maxWidth: '100%',
    paddingHorizontal: spacingScale.md,
    borderWidth: 1,
    borderRadius: radiusScale.pill,
  },
  label: { flexShrink: 1, paddingHorizontal: spacingScale.xs / 2 },
});
