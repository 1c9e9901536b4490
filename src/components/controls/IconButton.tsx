import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radiusScale } from '../../theme/metrics';
import { usePalette } from '../../theme/ThemeContext';
import type { IconName } from '../../types/icon';
import { Icon } from '../display/Icon';
import { PressableArea } from './PressableArea';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `tonal` matches the height of a footer's `ActionButton`. */
  emphasis?: 'plain' | 'primary' | 'tonal';
}

export function IconButton({
  icon,
  label,
  onPress,
  emphasis = 'plain',
}: IconButtonProps): ReactElement {
  const palette = usePalette();
  return (
    <PressableArea
      aria-label={label}
      onPress={onPress}
      style={[
        styles.button,
        emphasis === 'primary' && { backgroundColor: palette.primaryAction },
        emphasis === 'tonal' && [
          styles.tonal,
          { backgroundColor: palette.mutedSurface },
        ],
      ]}
    >
      <Icon
        name={icon}
        size={24}
        color={emphasis === 'primary' ? 'onPrimaryAction' : 'bodyText'}
      />
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radiusScale.pill,
  },
  tonal: { minWidth: 52, minHeight: 52, borderRadius: radiusScale.button },
});
